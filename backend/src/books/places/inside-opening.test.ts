import { beforeEach, expect, test } from 'vitest';
import { importFile } from '../../testing/imports';
import { booksOf, recordMove } from '../../testing/places';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
const EARLY = { date: '2026-12-10', beforeOpening: 'inside' };
const COUNTED = { Main: '100.00', Cash: '20.00' };

let owner, fund, books, cash;
beforeEach(async () => {
  owner = await server.signUp();
  fund = await owner.createFund({ opening: { amount: '100', date: '2027-01-01' } });
  books = booksOf(owner, fund);
  cash = await books.addPlace('Cash', { amount: '20', date: '2027-01-01' });
});

const add = (fields) => owner.addEntry(fund, { kind: 'expense', amount: '30', ...EARLY, ...fields });
const now = ({ id }) => owner.ok('GET', `/entries/${id}`);
async function amend(entry, what) {
  const [path, { version }] = [`/entries/${entry.id}`, await now(entry)];
  if (what === 'delete') await owner.ok('DELETE', `${path}?version=${version}`);
  else if (what === 'restore') await owner.ok('POST', `${path}/restore`, { version });
  else await owner.ok('PATCH', path, { version, ...what });
  return books.balances();
}
const together = async (entries, body) =>
  owner.ok('POST', `${books.at}/bulk-changes`, { entries: await Promise.all(entries.map(now)), ...body });
const undo = ({ revision }) => owner.ok('POST', `${books.at}/undo`, { revision });

test('what was counted stays when an entry inside it is corrected, deleted or restored', async () => {
  const entry = await add();
  const toCash = { placeId: cash.id, beforeOpening: 'inside' };
  const throughZero = { kind: 'income', amount: '100' };
  for (const what of [
    { amount: '3' },
    'delete',
    'restore',
    throughZero,
    'delete',
    'restore',
    toCash,
    'delete',
  ])
    expect(await amend(entry, what)).toEqual(COUNTED);
  const [out] = await recordMove(owner, '5', books.end(), books.end(cash), EARLY);
  for (const what of [{ amount: '8' }, { date: '2026-11-01' }, 'delete'])
    expect(await amend(out, what)).toEqual(COUNTED);
});

test('an entry that is on top, or is redated to after the count, moves the balance', async () => {
  const [inside, extra] = [await add(), await add({ amount: '4', beforeOpening: 'extra' })];
  expect((await amend(extra, { amount: '6' })).Main).toBe('94.00');
  expect((await amend(extra, 'delete')).Main).toBe('100.00');
  expect((await amend(inside, { date: '2027-01-02' })).Main).toBe('70.00');
  expect((await amend(inside, 'delete')).Main).toBe('100.00');
});

test('it stays through changes to many entries and their undo', async () => {
  const entries = [await add(), await add()];
  const deleted = await together(entries, { action: 'delete' });
  expect(await amend(entries[0], 'restore')).toEqual(COUNTED);
  await undo(deleted);
  expect(await books.balances()).toEqual(COUNTED);

  const moved = await together(entries, {
    action: 'edit',
    set: { placeId: cash.id },
    beforeOpening: 'extra',
  });
  expect(await books.balances()).toEqual({ Main: '100.00', Cash: '-40.00' });
  await undo(moved);
  expect(await books.balances()).toEqual(COUNTED);

  const emptied = await together(await owner.listAll(`${books.at}/entries`), { action: 'delete' });
  expect([emptied.balance, (await undo(emptied)).balance]).toEqual(['0.00', '120.00']);
});

test('it stays when imported rows are corrected, the import is undone and a row is restored', async () => {
  const rows = [
    'Date,Description,Amount',
    '2026-11-25,Dues,130',
    '2026-11-26,Lamp,-30',
    '2026-11-27,Bulb,-2',
  ];
  const { id } = await importFile(owner, fund, rows, { beforeOpening: 'inside' });
  const [bulb, lamp] = await owner.listAll(`${books.at}/entries?kind=expense`);
  expect([await amend(bulb, 'delete'), await amend(lamp, { amount: '3' })]).toEqual([COUNTED, COUNTED]);
  await owner.ok('POST', `/imports/${id}/undo`);
  expect([await books.balances(), await amend(lamp, 'restore')]).toEqual([COUNTED, COUNTED]);
});
