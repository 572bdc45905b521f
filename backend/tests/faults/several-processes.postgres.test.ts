import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startThrowawayPostgres } from '../../../scripts/lib/throwaway-postgres.mjs';
import { PASSWORD, signUpPerson } from '../../src/testing/client';
import { attachPhoto, newInstallation } from '../../src/testing/installation';
import { watchLive } from '../../src/testing/live-client';

const ONE_IN = { kind: 'income', amount: '1.00', date: '2027-01-05' };
const PATIENTLY = { timeout: 60_000, interval: 50 };

/** Two servers, started at the same moment on an empty database and an empty folder. */
async function twoServers(settings = {}) {
  const site = await newInstallation(settings);
  const [first, second] = await Promise.all([site.start(), site.start()]);
  const owner = await signUpPerson(first.origin);
  return { site, first, second, owner, fund: await owner.createFund() };
}

test('two servers act as one: sign-ins, images, live changes, sign-outs and guesses', async () => {
  const { first, second, owner, fund } = await twoServers();
  const live = await watchLive(second.origin, owner);
  const receipt = await attachPhoto(owner, await owner.addEntry(fund));
  await live.heard({ fundId: fund.id, balance: '-10.00' });
  expect((await second.as(owner).get(`/receipts/${receipt.id}`)).status).toBe(200);

  await owner.ok('POST', '/auth/signout', { refreshToken: owner.refreshToken });
  expect(await live.closed).toBe(4401);
  expect((await second.as(owner).get('/account')).status).toBe(401);

  const guess = (_, index) =>
    [first, second][index % 2]
      .as()
      .post('/auth/signin', { identifier: owner.identifier, password: 'a guess' });
  const statuses = (await Promise.all(Array.from({ length: 14 }, guess))).map(({ status }) => status);
  expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
});

test('when one is killed during writes, the other takes them over, and each counts once', async () => {
  const { site, first, second, owner, fund } = await twoServers();
  const live = await watchLive(second.origin, owner);
  const path = `/funds/${fund.id}/entries`;
  let replies = 0;
  async function write(server) {
    for (let count = 0; count < 10; count++) {
      const entry = { ...ONE_IN, id: randomUUID() };
      const answer = await server
        .as(owner)
        .post(path, entry)
        .catch(() => second.as(owner).post(path, entry));
      expect([200, 201]).toContain(answer.status);
      if (server === first && ++replies === 8) first.child.kill('SIGKILL');
    }
  }
  // These share commits with the others, and must fail alone.
  async function keepFailing() {
    for (let count = 0; count < 10; count++)
      expect((await second.as(owner).post(path, { ...ONE_IN, memberId: 'nobody' })).status).toBe(400);
  }
  await Promise.all([...[first, first, first, second, second].map(write), keepFailing()]);
  await live.heard({ fundId: fund.id, balance: '50.00' });
  expect((await site.run('check')).stdout).toContain('50 entries and 0 images: no problems');
});

test('a server that was deaf for a while catches up on changes, removals and sign-outs', async () => {
  const { site, first, second, owner, fund } = await twoServers();
  const [removed, leaving] = [await signUpPerson(first.origin), await signUpPerson(first.origin)];
  await owner.admit(fund, removed);
  const [ownerLive, removedLive, leavingLive] = await Promise.all(
    [owner, removed, leaving].map((person) => watchLive(second.origin, person)),
  );

  // Frozen, it cannot reconnect before the changes are made, so it is sure to miss their signals.
  second.child.kill('SIGSTOP');
  await site.withDatabase((db) =>
    sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and query = 'listen fundbook'`.execute(db),
  );
  await owner.ok('DELETE', `/funds/${fund.id}/members/${removed.id}`);
  await owner.addEntry(fund);
  await leaving.ok('POST', '/auth/signout', { refreshToken: leaving.refreshToken });
  second.child.kill('SIGCONT');

  await ownerLive.heard({ fundId: fund.id, balance: '-10.00' });
  await removedLive.heard({ type: 'removed', fundId: fund.id });
  expect(removedLive.messages.map(({ balance }) => balance)).not.toContain('-10.00');
  expect(await leavingLive.closed).toBe(4401);
});

test('while PostgreSQL restarts the answer is 503, and then all works again by itself', async () => {
  const postgres = await startThrowawayPostgres();
  onTestFinished(postgres.remove);
  const DATABASE_URL = postgres.url.replace('@', ':secret-word@');
  const { site, first, second, owner, fund } = await twoServers({ DATABASE_URL });
  const live = await watchLive(second.origin, owner);
  const path = `/funds/${fund.id}/entries`;

  const unanswered = [];
  let saved = 0;
  let stopping;
  async function writeUntilRefused() {
    for (let count = 0; count < 5000; count++) {
      const entry = { ...ONE_IN, id: randomUUID() };
      const { status, body } = await owner.post(path, entry);
      if (status !== 201) return unanswered.push({ entry, status, code: body.error.code });
      if (++saved === 10) stopping = postgres.stop();
    }
  }
  await Promise.all(Array.from({ length: 4 }, writeUntilRefused));
  await stopping;
  const signIn = await second.as().post('/auth/signin', { identifier: owner.identifier, password: PASSWORD });
  const [health, lateStart] = [await first.as().get('/health'), await site.run('serve')];
  await postgres.start();

  expect(unanswered).toMatchObject(Array(4).fill({ status: 503, code: 'unavailable' }));
  expect([signIn.status, health.status]).toEqual([503, 200]);
  expect(lateStart).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Cannot reach the PostgreSQL'),
  });
  for (const { entry } of unanswered) await vi.waitFor(() => owner.ok('POST', path, entry), PATIENTLY);
  await live.heard({ fundId: fund.id, balance: `${saved + 4}.00` });
  expect(await site.run('check')).toMatchObject({ code: 0 });
  expect(first.output() + second.output() + lateStart.stderr).not.toContain('secret-word');
});

test("backup and restore point to PostgreSQL's own tools", async () => {
  const site = await newInstallation();
  for (const [command, tool] of [
    ['backup', 'pg_dump'],
    ['restore', 'pg_restore'],
  ]) {
    expect(await site.run(command, site.env.DATA_DIR)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(tool),
    });
  }
});
