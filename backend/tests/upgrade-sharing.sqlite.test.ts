import Sqlite from 'better-sqlite3';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PASSWORD } from '../src/testing/client';
import { newInstallation } from '../src/testing/installation';
import { outcome } from '../src/testing/sharing';

test('codes from before a transfer or a departure under 0.1.0 are closed, who left is a person, and its listings are found anew', async () => {
  const site = await newInstallation();
  await cp(new URL('../../e2e/released/0.1.0/data', import.meta.url), site.env.DATA_DIR, { recursive: true });
  const old = new Sqlite(join(site.env.DATA_DIR, 'fundbook.sqlite'));
  const { fundId, userId, identifier } = old
    .prepare(`select * from memberships join users on id = "userId" where role = 'editor'`)
    .get();
  const at = '2027-01-06T00:00:00.000Z';
  const log = old.prepare(
    `insert into events ("fundId", revision, type, "actorId", detail, at) values (?, ?, ?, ?, ?, ?)`,
  );
  const invite = old.prepare(
    `insert into invites (code, "fundId", revision, role, "usedCount", "expiresAt") values (?, ?, ?, 'editor', 0, '2099')`,
  );
  for (const [type, revision] of Object.entries({ ownership_transferred: 101, member_left: 103 })) {
    log.run(
      fundId,
      revision,
      type,
      userId,
      JSON.stringify({ type, userId, role: 'editor', previousRole: null }),
      at,
    );
  }
  const codes = { AAAAAAAA: 100, BBBBBBBB: 102, CCCCCCCC: 104 };
  for (const [code, revision] of Object.entries(codes)) invite.run(code, fundId, revision);
  old.prepare(`update memberships set "leftAt" = ? where "userId" = ?`).run(at, userId);
  old.prepare(`update funds set revision = 104, "memberCount" = 1 where id = ?`).run(fundId);
  old.close();

  const server = await site.start();
  const enter = async (path, identifier) =>
    server.as(await server.as().ok('POST', path, { identifier, password: PASSWORD }));
  const [leaver, newcomer] = [
    await enter('/auth/signin', identifier),
    await enter('/auth/signup', 'newcomer'),
  ];
  const previews = (person) =>
    Promise.all(Object.keys(codes).map((code) => person.get(`/invites/${code}`).then(outcome)));
  expect(await previews(newcomer)).toEqual(['404 invite_invalid', '200', '200']);
  expect(await previews(leaver)).toEqual(['404 invite_invalid', '404 invite_invalid', '200']);

  await newcomer.ok('POST', '/invites/CCCCCCCC/join');
  const late = { kind: 'income', amount: '5', date: '2027-01-06', memberId: userId };
  expect((await newcomer.ok('POST', `/funds/${fundId}/entries`, late)).entry.memberId).toBe(userId);
  expect(await newcomer.ok('GET', `/funds/${fundId}/people/${userId}`)).toMatchObject({ id: userId, userId });

  await expect
    .poll(() => newcomer.ok('GET', '/listings?q=lifts+neighbour'))
    .toMatchObject({ items: [{ title: 'Lift repairs' }] });
  expect(await leaver.ok('GET', '/account')).toMatchObject({ recoveryCodeConfirmed: true });
});
