import { DELETED_USER_NAME } from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { mediaPath } from '../../common/media/directory-store';
import { dataPaths } from '../../config/data-dir';
import { PASSWORD, imageForm } from '../../testing/client';
import { watchLive } from '../../testing/live-client';
import { serverForTests } from '../../testing/server';

const server = serverForTests();

/** Answers where the image is kept. */
async function attachReceipt(person, entry) {
  const image = sharp({ create: { width: 20, height: 20, channels: 3, background: 'white' } });
  const form = imageForm(await image.jpeg().toBuffer());
  const { storageKey } = await person.ok('POST', `/entries/${entry.id}/receipts`, form);
  return mediaPath(dataPaths(server.settings.dataDir).media, storageKey);
}

/** The tables, and the files in the data folder, that hold this text. */
async function placesHolding(text) {
  const { direct } = server.services.db;
  const places = [];
  for (const { name } of await direct.introspection.getTables()) {
    const rows = await direct.selectFrom(name).selectAll().execute();
    if (rows.some((row) => Object.values(row).join().includes(text))) places.push(name);
  }
  for (const file of await readdir(server.settings.dataDir, { withFileTypes: true })) {
    if (file.isFile() && (await readFile(join(server.settings.dataDir, file.name))).includes(text))
      places.push(file.name);
  }
  return places;
}

test('funds with no other member go, with everything in them', async () => {
  const [user, former] = [await server.signUp(), await server.signUp('Bilal')];
  const funds = [await user.createFund(), await user.createFund({ type: 'shared' })];
  await user.admit(funds[1], former);
  const note = randomUUID();
  const files = [
    await attachReceipt(user, await user.addEntry(funds[0], { note })),
    await attachReceipt(former, await former.addEntry(funds[1])),
  ];
  await former.ok('DELETE', `/funds/${funds[1].id}/members/${former.id}`);
  await user.ok('PATCH', `/funds/${funds[1].id}`, { status: 'archived' });
  const { code } = await user.ok('POST', `/funds/${funds[0].id}/invites`, { role: 'editor' });
  expect(files.map(existsSync)).toEqual([true, true]);

  expect((await user.delete('/account')).status).toBe(204);
  expect(files.map(existsSync)).toEqual([false, false]);
  for (const text of [note, ...funds.map(({ id }) => id)]) expect(await placesHolding(text)).toEqual([]);
  expect((await former.post(`/invites/${code}/join`)).body.error.code).toBe('invite_invalid');
});

test('owning funds with other members refuses it, naming them, until they are transferred', async () => {
  const [user, heir] = [await server.signUp(), await server.signUp('Bilal')];
  const personal = await user.createFund();
  const shared = [await user.createFund({ name: 'Mosque' }), await user.createFund({ name: 'Old roof' })];
  for (const fund of shared) await user.admit(fund, heir, 'viewer');
  await user.ok('PATCH', `/funds/${shared[1].id}`, { status: 'archived' });

  const { status, body } = await user.delete('/account');
  expect([status, body.error.code]).toEqual([409, 'transfer_required']);
  expect(body.funds).toHaveLength(2);
  for (const { id, name } of shared) {
    expect(body.funds).toContainEqual({ id, name });
    expect(body.error.message).toContain(name);
  }
  expect((await user.get(`/funds/${personal.id}`)).status).toBe(200);

  for (const { id } of shared) await user.ok('POST', `/funds/${id}/transfer`, { userId: heir.id });
  expect((await user.delete('/account')).status).toBe(204);
  const inherited = await heir.listAll('/funds');
  expect(inherited.map(({ role, memberCount }) => `${role} ${memberCount}`)).toEqual(['owner 1', 'owner 1']);
});

test('every sign-in ends at once, and the identifier is free again', async () => {
  const user = await server.signUp();
  const { identifier, recoveryCode, refreshToken } = user;
  const credentials = { identifier, password: PASSWORD };
  const elsewhere = await server.anonymous.ok('POST', '/auth/signin', credentials);
  const live = await watchLive(server.origin, elsewhere);

  await user.ok('DELETE', '/account');
  await live.closed;
  const attempts = await Promise.all([
    user.get('/account'),
    server.as(elsewhere.accessToken).get('/account'),
    server.anonymous.post('/auth/refresh', { refreshToken }),
    server.anonymous.post('/auth/signin', credentials),
    server.anonymous.post('/auth/recover', { ...credentials, recoveryCode }),
  ]);
  expect(attempts.map(({ status }) => status)).toEqual([401, 401, 401, 401, 401]);
  expect((await server.anonymous.ok('POST', '/auth/signup', credentials)).user.id).not.toBe(user.id);
});

test('entries in other funds stay under "Deleted user", and the name is left nowhere', async () => {
  const [firstName, name] = ['Zuleikha Earlier', 'Zuleikha Vanishing'];
  const [owner, user] = [await server.signUp(), await server.signUp(firstName)];
  const fund = await owner.createFund();
  await owner.admit(fund, user, 'viewer');
  await owner.ok('PATCH', `/funds/${fund.id}/members/${user.id}`, { role: 'editor' });
  const entry = await user.addEntry(fund);
  const receipt = await attachReceipt(user, entry);
  await user.ok('PATCH', '/account', { displayName: name });
  await user.ok('PATCH', `/entries/${entry.id}`, { version: 1, amount: '12.50' });
  await server.anonymous.post('/auth/signin', { identifier: user.identifier, password: 'a wrong guess' });
  expect(await placesHolding(name)).toContain('users');
  const live = await watchLive(server.origin, owner);

  await user.ok('DELETE', '/account');
  await live.heard({ type: 'fund', fundId: fund.id });
  live.socket.close();
  const inFund = (path) => owner.listAll(`/funds/${fund.id}/${path}`);
  expect(await owner.ok('GET', `/funds/${fund.id}`)).toMatchObject({ balance: '-12.50', memberCount: 1 });
  expect(await inFund('entries')).toMatchObject([
    { authorName: DELETED_USER_NAME, memberName: DELETED_USER_NAME },
  ]);
  expect(existsSync(receipt)).toBe(true);
  const history = await owner.listAll(`/entries/${entry.id}/history`);
  expect(history.map(({ editorName }) => editorName)).toEqual([DELETED_USER_NAME, DELETED_USER_NAME]);
  const namesInActivity = (await inFund('activity')).flatMap(({ actorId, actorName, names }) =>
    actorId === user.id ? actorName : (names[user.id] ?? []),
  );
  expect(new Set(namesInActivity)).toEqual(new Set([DELETED_USER_NAME]));
  expect(await inFund('members?former=true')).toMatchObject([{ displayName: DELETED_USER_NAME }]);
  const { rows } = await owner.ok('GET', `/funds/${fund.id}/reports?group=member`);
  expect(rows).toMatchObject([{ label: DELETED_USER_NAME, net: '-12.50' }]);
  expect(String(await owner.ok('GET', `/funds/${fund.id}/export`))).toContain(`,${DELETED_USER_NAME},`);

  for (const text of [firstName, name, user.identifier]) expect(await placesHolding(text)).toEqual([]);
});

test('someone who joins at the same moment either blocks the deletion or finds no fund', async () => {
  const joiner = await server.signUp('Bilal');
  for (let round = 0; round < 5; round++) {
    const user = await server.signUp();
    const fund = await user.createFund();
    const { code } = await user.ok('POST', `/funds/${fund.id}/invites`, { role: 'editor' });
    const answers = await Promise.all([user.delete('/account'), joiner.post(`/invites/${code}/join`)]);
    expect(['204 404', '409 200']).toContain(answers.map(({ status }) => status).join(' '));
  }
});

test('a name that an open snapshot still needed goes once it has closed', async () => {
  const name = 'Zuleikha Outlasted';
  const user = await server.signUp(name);
  await server.services.db.scan(async (tx) => {
    await tx.selectFrom('users').select('id').execute();
    await user.ok('DELETE', '/account');
  });
  await expect.poll(() => placesHolding(name), { timeout: 20_000 }).toEqual([]);
});
