import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { serverForTests } from '../../testing/server';
import { spool } from './files/spool';
import { EXPORTS_PER_USER } from './files/turns';

const server = serverForTests();
/** With their long notes, far more than a socket's buffers hold. */
const COUNT = 4000;
let owner, fund, ids;

beforeAll(async () => {
  owner = await server.signUp();
  fund = await owner.createFund();
  const { id } = await owner.addEntry(fund, { note: '€'.repeat(2000) });
  const { db } = server.services;
  const row = await db.direct.selectFrom('entries').selectAll().where('id', '=', id).executeTakeFirst();
  const copies = Array.from({ length: COUNT - 1 }, (_, index) => ({
    ...row,
    id: randomUUID(),
    position: 1000 + index,
  }));
  ids = [id, ...copies.map((copy) => copy.id)];
  while (copies.length > 0)
    await db.write((tx) => tx.insertInto('entries').values(copies.splice(0, 500)).execute());
});
afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

const exportPath = () => `/funds/${fund.id}/export`;
const idsIn = (csv) => String(csv).match(/[0-9a-f-]{36}(?=\r\n)/g);

function requestExport() {
  const headers = { authorization: `Bearer ${owner.accessToken}` };
  return get(`${server.origin}/api${exportPath()}`, { headers, agent: false }).on('error', () => {});
}
const startWithoutReading = async () => (await once(requestExport(), 'response'))[0];

/** Runs `meanwhile` in the next scan, after its first piece. Answers that scan, and counts its pieces. */
function interruptScan(meanwhile) {
  const { db } = server.services;
  const { scan } = db;
  const watched = { pieces: 0, scan: undefined };
  const plugin = {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (result.rows[0]?.note && ++watched.pieces === 1) await meanwhile();
      return result;
    },
  };
  vi.spyOn(db, 'scan').mockImplementationOnce(
    (work) => (watched.scan = scan((tx) => work(tx.withPlugin(plugin)))),
  );
  return watched;
}

test('an export is one snapshot, whatever is written meanwhile', async () => {
  const move = (id, version, date) => owner.ok('PATCH', `/entries/${id}`, { version, date });
  const watched = interruptScan(async () => {
    await move(ids[0], 1, '2027-02-01');
    await move(ids.at(-1), 1, '2026-01-01');
  });
  const { body } = await owner.get(`${exportPath()}?from=2026-01-01`);
  expect(idsIn(body)).toEqual(ids);
  expect(String(body).split(`,${'€'.repeat(2000)},`)).toHaveLength(COUNT + 1);
  expect(watched.pieces).toBeGreaterThan(1);
  await move(ids[0], 2, '2027-01-05');
  await move(ids.at(-1), 2, '2027-01-05');
});

test('slow readers hold no connection, and one user can have only a few', async () => {
  const readers = await Promise.all(Array.from({ length: EXPORTS_PER_USER }, startWithoutReading));
  expect((await owner.get(`/funds/${fund.id}/entries?q=nothing`)).body.items).toEqual([]);
  expect((await owner.get(exportPath())).body.error.code).toBe('rate_limited');
  const other = await owner.admit(fund, await server.signUp('Bilal'), 'viewer');
  expect((await other.get(exportPath())).status).toBe(200);

  readers.pop().destroy();
  await expect.poll(async () => (await owner.get(exportPath())).status, { timeout: 20_000 }).toBe(200);
  for (const reader of readers) expect(idsIn(await text(reader))).toHaveLength(COUNT);
});

test('an export stops when its reader has gone, and the next one runs', async () => {
  const connected = once(server.app.server, 'connection');
  const watched = interruptScan(async () => {
    const [socket] = await connected;
    request.destroy();
    await new Promise((resolve) => socket.once('close', resolve));
  });
  const request = requestExport();
  await expect(vi.waitUntil(() => watched.scan, { timeout: 20_000 })).rejects.toThrow('cancelled');
  expect(watched.pieces).toBe(1);
  expect(idsIn((await owner.get(exportPath())).body)).toHaveLength(COUNT);
});

test('a spooled file cannot be found on disk, even while it is written', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'fundbook-test-'));
  vi.stubEnv('TMPDIR', folder);
  const { body, size, result } = await spool(async (append) => {
    await append('صيانة');
    return readdir(folder);
  });
  expect([result, size, await text(body)]).toEqual([[], 10, 'صيانة']);
  await rm(folder, { recursive: true });
});
