import { LIMITS } from '@fundbook/shared';
import Sqlite from 'better-sqlite3';
import { once } from 'node:events';
import { join } from 'node:path';
import pg from 'pg';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { DAY_MS } from '../../src/common/clock';
import { fairShares } from '../../src/common/database/fair-shares';
import { takeNextCommit } from '../../src/ledger/writer/next-commit';
import { PASSWORD, imageForm } from '../../src/testing/client';
import { attachPhoto } from '../../src/testing/installation';
import { openLive, watchLive } from '../../src/testing/live-client';
import { openRaw, requestHead } from '../../src/testing/raw-http';
import { addInBulk, serverForTests } from '../../src/testing/server';

const server = serverForTests();
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 20 });
const refusal = (limit) => ({ status: 429, body: { error: { message: expect.stringContaining(limit) } } });

/** Sends the start of a request, and reads nothing. */
async function stall(person, line, headers = {}, count = 1) {
  const { socket } = await openRaw(server.origin);
  onTestFinished(() => socket.destroy());
  socket
    .pause()
    .write(requestHead(line, { authorization: `Bearer ${person.accessToken}`, ...headers }).repeat(count));
  return socket;
}

/** Has another program hold SQLite's file, or the fund's row in PostgreSQL. Answers the function that lets go. */
async function lockFromOutside(fund) {
  const { dataDir, databaseUrl } = server.settings;
  if (!databaseUrl) {
    const file = new Sqlite(join(dataDir, 'fundbook.sqlite')).exec('begin immediate');
    return () => file.close();
  }
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`begin; select 1 from funds where id = '${fund.id}' for update`);
  return () => client.end();
}

test('writes wait for a lock that another program holds, and hold up nobody else', async () => {
  const [owner, other] = await times(2, () => server.signUp());
  const [fund, otherFund] = [await owner.createFund(), await other.createFund()];
  const editors = await times(8, async () => owner.admit(fund, await server.signUp()));
  const letGo = await lockFromOutside(fund);
  const writing = vi.spyOn(server.services.db, 'write');
  let answered = 0;
  const waiting = times(24, (index) =>
    (index < 8
      ? editors[index].addEntry(fund)
      : editors[index % 8].ok('POST', `/funds/${fund.id}/categories`, { name: `New ${index}` })
    ).then(() => answered++),
  );
  await eventually(() => expect(writing.mock.calls.length).toBeGreaterThan(16));
  writing.mockRestore();

  expect((await editors[0].ok('GET', `/funds/${fund.id}/entries`)).balance).toBe('0.00');
  if (server.settings.databaseUrl) await other.addEntry(otherFund);
  expect(answered).toBe(0);
  await letGo();
  await waiting;
  expect((await owner.ok('GET', `/funds/${fund.id}`)).balance).toBe('-80.00');
});

test("however many searches one user starts, another's is next", async () => {
  const shareOf = fairShares(server.services.db);
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const greedy = times(20, () => shareOf('greedy').scan(() => finished));
  const users = await shareOf('modest').scan((tx) => tx.selectFrom('users').selectAll().limit(0).execute());
  expect(users).toEqual([]);
  finish('done');
  expect(await greedy).toEqual(Array(20).fill('done'));
});

test("a commit takes only a share of one user's long entries, and everybody else's", () => {
  const request = (userId, lines) => ({
    caller: { userId },
    changes: [{ type: 'entry_added', input: { lineItems: Array(lines) } }],
  });
  const requests = [
    request('greedy', 200),
    request('greedy', 199),
    request('greedy', 0),
    request('modest', 0),
  ];
  const queue = [...requests];
  expect(takeNextCommit(queue)).toEqual([requests[0], requests[3]]);
  expect(queue).toEqual([requests[1], requests[2]]);
});

test('a reader who takes nothing is sent no more, until those connections end', async () => {
  const [owner, other] = await times(2, () => server.signUp());
  const fund = await owner.createFund();
  await owner.admit(fund, other);
  await addInBulk(server, owner, fund, Array(200).fill({ note: '😀'.repeat(2000) }));
  const path = `/funds/${fund.id}/entries?limit=200`;
  const socket = await stall(owner, `GET /api${path}`, {}, 30);

  await eventually(async () => expect(await owner.get(path)).toMatchObject(refusal('32 MB')));
  await owner.addEntry(fund);
  const { status, headers } = await other.get(path);
  expect([status, headers.get('content-encoding')]).toEqual([200, 'gzip']);
  socket.destroy();
  await eventually(() => owner.ok('GET', path));
});

test('a user has 500 unfinished requests, and stalled uploads hold up only their own', async () => {
  const [greedy, other] = await times(2, () => server.signUp());
  const [entry, otherEntry] = await Promise.all(
    [greedy, other].map(async (one) => one.addEntry(await one.createFund())),
  );
  const upload = { 'content-type': 'multipart/form-data; boundary=x', 'content-length': 5_000_000 };
  const sockets = await times(LIMITS.openRequests, () =>
    stall(greedy, `POST /api/entries/${entry.id}/receipts`, upload),
  );
  await eventually(async () => expect(await greedy.get('/funds')).toMatchObject(refusal('500')));
  await attachPhoto(other, otherEntry);
  for (const socket of sockets) socket.destroy();
  await eventually(() => greedy.ok('PATCH', '/account', { pad: 'x'.repeat(100_000) }));
});

test('a user has 32 live connections, and an address 200 that have not said who they are', async () => {
  const [greedy, other] = await times(2, () => server.signUp());
  const open = await times(LIMITS.liveConnections, () => watchLive(server.origin, greedy));
  expect(await (await openLive(server.origin, greedy.accessToken)).closed).toBe(1013);
  const quiet = await watchLive(server.origin, other);
  open[0].socket.close();
  await open[0].closed;
  const again = await watchLive(server.origin, greedy);

  // A job is no reason for strangers' devices to read everything again.
  const fund = await greedy.createFund();
  await greedy.ok('DELETE', `/funds/${fund.id}`);
  await quiet.heard({ fundId: (await other.createFund()).id });
  expect(quiet.messages.filter(({ type }) => type === 'ready')).toHaveLength(1);

  const connect = () =>
    new WebSocket(`${server.origin.replace('http', 'ws')}/api/live`).on('error', () => {});
  const silent = Array.from({ length: 201 }, connect);
  expect((await Promise.race(silent.map((socket) => once(socket, 'close'))))[0]).toBe(1013);
  for (const socket of [...silent, ...[...open, quiet, again].map(({ socket }) => socket)])
    socket.terminate();
});

test('a lock-out that began while the clock was ahead ends when it is put right', async () => {
  const { identifier } = await server.signUp();
  const signIn = async (password) =>
    (await server.anonymous.post('/auth/signin', { identifier, password })).status;
  server.advanceClock(365 * DAY_MS);
  await times(10, () => signIn('a guess'));
  expect(await signIn(PASSWORD)).toBe(429);
  server.advanceClock(-365 * DAY_MS);
  expect(await signIn(PASSWORD)).toBe(200);
});

test('an image that would take twice the memory has half the pixels', async () => {
  const owner = await server.signUp();
  const path = `/entries/${(await owner.addEntry(await owner.createFund())).id}/receipts`;
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .toColourspace('cmyk')
    .jpeg({ progressive: true })
    .toBuffer();
  await owner.ok('POST', path, imageForm(image));
  // Its header now says 6000 by 8000.
  image.write('17701f40', image.indexOf('ffc2', 0, 'hex') + 5, 'hex');
  expect((await owner.post(path, imageForm(image))).body.error.message).toContain('25 megapixels');
});
