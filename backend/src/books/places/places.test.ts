import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { booksOf, recordMove } from '../../testing/places';
import { serverForTests } from '../../testing/server';
import { outcome, sharedFund } from '../../testing/sharing';

const server = serverForTests();
const EXPENSE = { kind: 'expense', amount: '30.00', date: '2026-12-10' };

let owner, editor, fund, books, at;
beforeEach(async () => {
  const shared = await sharedFund(server, 'editor');
  ({ owner, fund, at } = shared);
  [editor] = shared.members;
  books = booksOf(owner, fund);
});
const start = (amount, fields) =>
  owner.addEntry(fund, { kind: 'income', nature: 'opening', amount, date: '2027-01-01', ...fields });
const refusedFields = ({ status, body }) => [status, ...Object.keys(body.error?.fields ?? {})];

test('a start, dues in cash, a bill from a pocket, its repayment and a reserve each count once', async () => {
  const bank = await owner.ok('PATCH', `${at}/places/${fund.id}`, { name: 'Bank' });
  const cash = await books.addPlace('Cash');
  const reserve = await owner.createFund({ name: 'Reserve' });
  async function row() {
    const { Bank, Cash, 'Member 1': pocket = '0.00' } = await books.balances();
    const { income, expense } = (await books.report()).totals;
    return [Bank, Cash, pocket, await books.balance(), income, expense].map(Number);
  }

  await start('8400');
  expect(await row()).toEqual([8400, 0, 0, 8400, 0, 0]);
  await owner.addEntry(fund, { kind: 'income', amount: '300', placeId: cash.id });
  expect(await row()).toEqual([8400, 300, 0, 8700, 300, 0]);
  await editor.addEntry(fund, { amount: '180', placeId: editor.id });
  expect(await row()).toEqual([8400, 300, -180, 8520, 300, 180]);
  await recordMove(owner, '180', books.end(cash), books.end(editor));
  expect(await row()).toEqual([8400, 120, 0, 8520, 300, 180]);
  await recordMove(owner, '5000', books.end(bank), { fundId: reserve.id });
  expect(await row()).toEqual([3400, 120, 0, 3520, 300, 180]);

  expect((await books.places()).map(({ name }) => name)).toEqual(['Bank', 'Cash']);
  expect((await books.report()).balances).toEqual({
    opening: '8400.00',
    moved: '-5000.00',
    closing: '3520.00',
  });
  const { currencies } = await owner.ok('GET', '/dashboard?today=2027-01-04');
  expect(currencies[0]).toMatchObject({
    balance: '8520.00',
    balanceToday: '8400.00',
    month: { income: '300.00', expense: '180.00' },
  });
  expect(currencies[0].months.slice(-2).map(({ balance }) => balance)).toEqual(['0.00', '8520.00']);
});

test('a fund and a place can start with a balance, or an overdraft', async () => {
  const own = await owner.createFund({ opening: { amount: '50', date: '2027-01-01' } });
  expect(own.balance).toBe('50.00');
  expect((await books.addPlace('Card', { amount: '-20.5', date: '2027-01-01' })).balance).toBe('-20.50');
  expect(await books.opening()).toMatchObject({ kind: 'expense', amount: '20.50' });
  expect((await books.addPlace('Tin', { amount: '0', date: '2027-01-01' })).balance).toBe('0.00');
  expect(outcome(await owner.post(`${at}/places`, { name: ' card' }))).toBe('409 taken');
});

test('a place has one starting balance, whether it is added, turned into one, moved or restored', async () => {
  const categoryId = await owner.categoryId(fund, 'Other');
  const { id } = await owner.addEntry(fund, { kind: 'income', categoryId });
  const { entry } = await owner.ok('PATCH', `/entries/${id}`, { version: 1, nature: 'opening' });
  expect(entry).toMatchObject({ nature: 'opening', categoryId: null, placeId: fund.id });
  expect([(await books.report()).totals.income, await books.balance()]).toEqual(['0.00', '10.00']);

  const other = await start('5', { placeId: (await books.addPlace('Cash')).id });
  const refusals = [
    await owner.post(`${at}/entries`, { ...EXPENSE, nature: 'opening' }),
    await owner.patch(`/entries/${(await owner.addEntry(fund)).id}`, { version: 1, nature: 'opening' }),
    await owner.patch(`/entries/${other.id}`, { version: 1, placeId: null }),
  ];
  await owner.ok('DELETE', `/entries/${id}?version=2`);
  await start('7');
  refusals.push(await owner.post(`/entries/${id}/restore`, { version: 3 }));
  expect(refusals.map(refusedFields)).toEqual(Array(4).fill([400, 'nature']));
});

test('an entry dated before the starting balance is inside it or extra, as the user says', async () => {
  await start('100');
  expect(refusedFields(await owner.post(`${at}/entries`, EXPENSE))).toEqual([400, 'beforeOpening']);
  const extra = await owner.addEntry(fund, { ...EXPENSE, date: '2026-11-01', beforeOpening: 'extra' });
  await owner.ok('PATCH', `/entries/${extra.id}`, { version: 1, amount: '20' });
  expect(await books.balance()).toBe('80.00');

  const inside = (fields) => owner.addEntry(fund, { ...EXPENSE, beforeOpening: 'inside', ...fields });
  await inside();
  expect(await books.opening()).toMatchObject({ amount: '130.00', date: '2026-12-10' });
  // Later than the starting balance now is, and it takes that through zero.
  await inside({ kind: 'income', amount: '130', date: '2026-12-20' });
  expect(await books.opening()).toBeUndefined();
  await inside({ kind: 'income', amount: '5', date: '2026-12-05' });
  expect(await books.opening()).toMatchObject({ kind: 'expense', amount: '5.00', date: '2026-12-05' });
  expect(await books.balance()).toBe('80.00');

  const { id } = await inside({ date: '2027-01-01' });
  expect(await books.balance()).toBe('50.00');
  const redated = await owner.patch(`/entries/${id}`, { version: 1, date: '2026-12-01' });
  expect(refusedFields(redated)).toEqual([400, 'beforeOpening']);
  const byEditor = await editor.post(`${at}/entries`, { ...EXPENSE, beforeOpening: 'inside' });
  expect(outcome(byEditor)).toBe('403 forbidden');
});

test('a place that has had entries is retired and can be emptied, and an unused one is deleted', async () => {
  const [cash, spare] = [await books.addPlace('Cash'), await books.addPlace('Spare')];
  const { id } = await owner.addEntry(fund, { kind: 'income', placeId: cash.id });
  for (const place of [cash, spare]) await owner.ok('DELETE', `${at}/places/${place.id}`);
  expect(await books.places()).toMatchObject([
    { id: fund.id },
    { id: cash.id, retired: true, balance: '10.00' },
  ]);
  for (const place of [cash, spare]) {
    const answer = await owner.post(`${at}/entries`, { ...EXPENSE, placeId: place.id });
    expect(refusedFields(answer)).toEqual([400, 'placeId']);
  }
  await owner.ok('PATCH', `/entries/${id}`, { version: 1, amount: '12' });
  await recordMove(owner, '12', books.end(cash), books.end());
  expect(await books.balances()).toEqual({ Main: '12.00', Cash: '0.00' });
  expect(outcome(await owner.delete(`${at}/places/${fund.id}`))).toBe('400 invalid');
});

test('a key that took effect before there were places still counts once', async () => {
  const key = { 'idempotency-key': randomUUID() };
  const { entry } = (await owner.post(`${at}/entries`, EXPENSE, key)).body;
  const { direct } = server.services.db;
  const { detail } = await direct
    .selectFrom('events')
    .selectAll()
    .where('entryId', '=', entry.id)
    .executeTakeFirst();
  const newer = ['nature', 'placeId', 'otherSide', 'moveId', 'reconciliationId'];
  const released = JSON.stringify(JSON.parse(detail), (name, value) =>
    newer.includes(name) ? undefined : value,
  );
  await direct
    .updateTable('events')
    .set({ detail: released, requestHash: null })
    .where('entryId', '=', entry.id)
    .execute();

  for (const body of [EXPENSE, { ...EXPENSE, placeId: fund.id }])
    expect(outcome(await owner.post(`${at}/entries`, body, key))).toBe('200');
  const { steps } = await owner.ok('GET', `${at}/entry-changes?since=0`);
  expect(steps).toMatchObject([{ after: { nature: 'ordinary', placeId: fund.id } }]);
});
