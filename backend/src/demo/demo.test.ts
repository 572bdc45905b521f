import { readdir } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../testing/client';
import { spawnServer } from '../testing/process';
import { serverForTests } from '../testing/server';
import { emptyStorage } from '../testing/storage';

const realServer = serverForTests();

test('the demo serves a year of books and a market to its fixed user, and touches no storage that it is pointed at', async () => {
  const storage = await emptyStorage();
  const demo = await spawnServer({ ...storage.env, DATABASE_URL: 'postgres://127.0.0.1:1/none' }, 'demo');
  onTestFinished(() => demo.stop().then(storage.remove));

  const { accessToken } = await httpClient(demo.origin).ok('POST', '/auth/demo');
  const { funds, currencies } = await httpClient(demo.origin, accessToken).ok('GET', '/dashboard');
  expect(funds.map(({ name }) => name)).toContain('Cedar Court');
  expect(currencies[0].months.slice(0, 5).map(({ income }) => income)).not.toContain('0.00');
  const listings = await httpClient(demo.origin, accessToken).ok('GET', '/listings');
  expect(listings.items.map(({ promoted }) => promoted)).toEqual([true, false, false]);
  expect((await httpClient(demo.origin, accessToken).ok('GET', '/conversations')).items).toHaveLength(1);
  expect(await readdir(storage.env.DATA_DIR)).toEqual([]);
});

test('a real server has no demo sign-in', async () => {
  expect((await realServer.anonymous.post('/auth/demo')).status).toBe(404);
  expect((await realServer.anonymous.get('/health')).body).toEqual({ status: 'ok' });
});
