import { beforeEach, expect, test } from 'vitest';
import { imageForm } from '../../testing/client';
import { plainPhoto } from '../../testing/market';
import { booksOf, moveOf, recordMove } from '../../testing/places';
import { serverForTests } from '../../testing/server';
import { outcome } from '../../testing/sharing';

const server = serverForTests();

let owner, fund, books, at, cash;
beforeEach(async () => {
  owner = await server.signUp();
  fund = await owner.createFund({ opening: { amount: '100', date: '2026-12-01' } });
  books = booksOf(owner, fund);
  ({ at } = books);
  cash = await books.addPlace('Cash');
});
const reconcile = (balance, entries, fields) =>
  owner.post(`${at}/reconciliations`, {
    placeId: fund.id,
    date: '2027-01-05',
    balance,
    entryIds: entries.map(({ id }) => id),
    ...fields,
  });

test('a reconciliation needs a difference of zero, and holds its entries until it is undone', async () => {
  const [opening, bill] = [await books.opening(), await owner.addEntry(fund)];
  const [out, into] = await recordMove(owner, '25', books.end(), books.end(cash));
  const off = await reconcile('77.50', [opening, bill]);
  expect(off).toMatchObject({ status: 400, body: { difference: '-12.50' } });
  expect(off.body.error.message).toContain('12.50');
  const first = (await reconcile('90', [opening, bill, bill])).body;
  const second = (await reconcile('65', [out])).body;
  expect([first.entryCount, second.entryCount]).toEqual([2, 1]);
  expect(await owner.listAll(`${at}/entries?unreconciled=true`)).toMatchObject([{ id: into.id }]);

  const edits = [{ amount: '9' }, { kind: 'income' }, { placeId: cash.id }];
  const refusals = await Promise.all([
    ...edits.map((edit) => owner.patch(`/entries/${bill.id}`, { version: 1, ...edit })),
    owner.delete(`/entries/${bill.id}?version=1`),
    owner.patch(`/entries/${into.id}`, { version: 1, amount: '1', alone: true }),
    owner.post(`${at}/entries`, { kind: 'income', amount: '1', date: '2026-11-01', beforeOpening: 'inside' }),
  ]);
  expect(refusals.map(outcome)).toEqual(Array(6).fill('403 entry_reconciled'));
  const { entry } = await owner.ok('PATCH', `/entries/${bill.id}`, { version: 1, note: 'Bulbs' });
  expect(entry.reconciliationId).toBe(first.id);

  const undo = async ({ id }) => outcome(await owner.delete(`/reconciliations/${id}`));
  expect([await undo(first), await undo(second), await undo(first)]).toEqual(['400 invalid', '204', '204']);
  await owner.ok('DELETE', `/entries/${bill.id}?version=2`);
});

test('only open entries of the place, up to the date, can be ticked, and a difference can be recorded', async () => {
  const opening = await books.opening();
  const deleted = (await owner.ok('DELETE', `/entries/${(await owner.addEntry(fund)).id}?version=1`)).entry;
  const wrong = [
    deleted,
    await owner.addEntry(fund, { placeId: cash.id }),
    await owner.addEntry(fund, { date: '2027-01-06' }),
    await owner.addEntry(await owner.createFund()),
  ];
  for (const entry of wrong)
    expect((await reconcile('90', [opening, entry])).body.error.fields).toHaveProperty('entryIds');

  const { id } = (await reconcile('98.75', [opening], { adjust: true })).body;
  expect(await owner.listAll(`${at}/entries?q=adjustment`)).toMatchObject([
    { kind: 'expense', amount: '1.25', date: '2027-01-05', reconciliationId: id },
  ]);
  expect((await reconcile('198.75', [opening])).body.error.fields).toHaveProperty('entryIds');
  expect((await reconcile('98.75', [], { date: '2027-01-04' })).body.error.fields).toHaveProperty('date');
  expect((await books.places())[0].reconciledThrough).toBe('2027-01-05');
});

test('closed books refuse every change on or before their day, until the owner reopens them', async () => {
  const categoryId = await owner.categoryId(fund, 'Food');
  const old = await owner.addEntry(fund, { date: '2026-12-31', categoryId });
  const [gone, recent] = [await owner.addEntry(fund, { date: '2026-12-30' }), await owner.addEntry(fund)];
  await owner.ok('DELETE', `/entries/${gone.id}?version=1`);
  expect((await books.close('2026-12-31')).closedThrough).toBe('2026-12-31');
  const receipt = await owner.ok('POST', `/entries/${old.id}/receipts`, imageForm(await plainPhoto()));

  const refusals = await Promise.all([
    owner.post(`${at}/entries`, { kind: 'income', amount: '1', date: '2026-12-31' }),
    owner.post('/moves', moveOf('1', books.end(), books.end(cash), { date: '2026-12-31' })),
    owner.patch(`/entries/${old.id}`, { version: 1, date: '2027-01-01' }),
    owner.patch(`/entries/${recent.id}`, { version: 1, date: '2026-12-31' }),
    owner.delete(`/entries/${old.id}?version=1`),
    owner.post(`/entries/${gone.id}/restore`, { version: 2 }),
    owner.delete(`/categories/${categoryId}`),
    owner.delete(`/receipts/${receipt.id}`),
  ]);
  expect(refusals.map(outcome)).toEqual(Array(8).fill('403 period_closed'));
  expect(refusals[0].body.error.message).toContain('Dec 31, 2026');
  await owner.ok('DELETE', `/categories/${await owner.categoryId(fund, 'Sales')}`);

  await books.close('2026-12-30');
  await owner.ok('DELETE', `/entries/${old.id}?version=1`);
  const types = (await owner.listAll(`${at}/activity`)).map(({ event }) => event.type);
  expect(types.filter((type) => type.startsWith('books_'))).toEqual(['books_reopened', 'books_closed']);
});
