import { localDayOf } from '@fundbook/shared';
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
  const read = (path) => httpClient(demo.origin, accessToken).ok('GET', path);
  const { funds, currencies } = await read('/dashboard');
  const inFund = (name, path) => read(`/funds/${funds.find((fund) => fund.name === name).id}${path}`);
  const itemsIn = async (name, path) => (await inFund(name, path)).items;
  expect(funds).toHaveLength(6);
  expect(currencies[0].months.slice(0, 5).map(({ income }) => income)).not.toContain('0.00');

  const [furthestBehind] = await itemsIn(
    'Cedar Court',
    `/people?order=arrears&today=${localDayOf(new Date())}`,
  );
  expect(furthestBehind).toMatchObject({ name: 'Flat 7 Novak', arrears: '600.00' });
  const [roof] = await itemsIn('Cedar Court', '/entries?q=roofing');
  expect(localDayOf(new Date(roof.createdAt))).toBe(roof.date);
  expect(await read(`/receipts/${roof.receipts[0].id}`)).toHaveLength(roof.receipts[0].sizeBytes);
  expect((await inFund('Cedar Court', '')).closedThrough > roof.date).toBe(true);
  expect((await itemsIn('مسجد النور', '/categories')).map(({ name }) => name).join()).not.toMatch(/[a-z]/);
  expect((await inFund('Our flat', '/settlement')).payments).toHaveLength(2);

  expect((await read('/listings')).items.map(({ promoted }) => promoted)).toEqual([true, false, false]);
  expect((await read('/conversations')).items).toHaveLength(1);
  expect(await readdir(storage.env.DATA_DIR)).toEqual([]);
});

test('a real server has no demo sign-in', async () => {
  expect((await realServer.anonymous.post('/auth/demo')).status).toBe(404);
  expect((await realServer.anonymous.get('/health')).body).toEqual({ status: 'ok' });
});
