import { budgetsOn, shiftDay, totalsCodec } from '@fundbook/shared';
import { expect, test } from 'vitest';
import { BUDGET } from '../../testing/plans';
import { addInBulk, serverForTests } from '../../testing/server';
import { sharedFund } from '../../testing/sharing';

const server = serverForTests();

async function newFund() {
  const { owner, fund, at } = await sharedFund(server);
  const [food, gifts] = await Promise.all(['Food', 'Donations'].map((name) => owner.categoryId(fund, name)));
  return {
    ...{ owner, at, food, gifts },
    add: (fields) => owner.ok('POST', `${at}/budgets`, { ...BUDGET, ...fields }),
    on: (today) => owner.listAll(`${at}/budgets?today=${today}`),
    record: (rows) =>
      addInBulk(
        server,
        owner,
        fund,
        rows.map(([date, kind, amount, categoryId]) => ({ date, kind, amount, categoryId })),
      ),
  };
}

test('a budget and the Dashboard count expense less refunds, and a target counts income without them', async () => {
  const { owner, food, gifts, add, on, record } = await newFund();
  await record([
    ['2027-01-31', 'expense', '7.00', food],
    ['2027-02-01', 'expense', '100.00', food],
    ['2027-02-03', 'income', '30.00', food],
    ['2027-02-04', 'income', '500.00', gifts],
    ['2027-02-05', 'expense', '20.00', gifts],
    ['2027-02-28', 'expense', '1.00', null],
  ]);
  await add({ categoryId: food });
  await add({ categoryId: gifts });
  await add({ every: 'year', startsOn: '2026-04-06' });
  await add({ kind: 'income', every: 'once' });
  expect((await on('2027-02-10')).map(({ from, to, actual }) => [from, to, actual])).toEqual([
    ['2027-02-01', '2027-02-28', '70.00'],
    ['2027-02-01', '2027-02-28', '20.00'],
    ['2026-04-06', '2027-04-05', '98.00'],
    ['2027-01-01', null, '500.00'],
  ]);
  expect((await owner.ok('GET', '/dashboard?today=2027-02-10')).currencies[0].spendingToDate).toEqual([
    { name: 'Food', expense: '70.00' },
    { name: 'Donations', expense: '20.00' },
  ]);
});

test("the totals that a device is sent give the server's figures, on that day and on any later one", async () => {
  const { owner, food, gifts, add, on, record } = await newFund();
  await record(
    Array.from({ length: 500 }, (_, n) => [
      shiftDay('2024-11-01', n * 3),
      n % 5 ? 'expense' : 'income',
      `${n + 1}.07`,
      [food, gifts, null][n % 3],
    ]),
  );
  for (const every of ['once', 'month', 'year']) {
    await add({ every, startsOn: '2024-12-31', categoryId: food });
    await add({ every, startsOn: '2025-04-06', endsOn: '2026-02-11', kind: 'income' });
    await add({ every, startsOn: '2026-03-09' });
    await add({ every, startsOn: '2027-06-01', endsOn: '2028-06-15' });
  }
  const [{ parts, totals }] = (await owner.ok('POST', '/feeds', { today: '2027-03-10' })).started;
  for (const today of ['2027-03-08', '2027-03-10', '2027-03-31', '2027-12-31', '2028-07-01'])
    expect(budgetsOn(today, parts.budgets, totalsCodec.decode(totals), parts.categories)).toEqual(
      await on(today),
    );
});

test('a new amount leaves past periods alone', async () => {
  const { owner, add, on } = await newFund();
  const { id } = await add();
  for (const [today, amount] of [
    ['2027-03-05', '45'],
    ['2027-03-20', '450'],
    ['2027-05-01', '500'],
  ])
    await owner.ok('PATCH', `/budgets/${id}?today=${today}`, { amount });
  const amountOn = async (day) => (await on(day))[0].amount;
  expect(await Promise.all(['2027-02-28', '2027-03-01', '2027-04-30', '2027-05-01'].map(amountOn))).toEqual([
    '400.00',
    '450.00',
    '450.00',
    '500.00',
  ]);
});

test('proposals spread the past year, or as much of it as the books have, and round up', async () => {
  const { owner, at, food, record } = await newFund();
  await record([
    ['2026-10-20', 'expense', '200.10', food],
    ['2026-12-31', 'expense', '130.00', food],
    ['2026-12-31', 'income', '30.00', food],
    ['2027-01-02', 'expense', '1100.00', food],
  ]);
  const proposedOn = async (today) =>
    (await owner.listAll(`${at}/budget-proposals?today=${today}`)).filter(({ categoryId }) => categoryId);
  expect(await proposedOn('2027-01-09')).toMatchObject([
    { from: '2026-10-01', actual: '300.10', month: '101.00', year: '1201.00' },
  ]);
  expect(await proposedOn('2027-11-09')).toMatchObject([
    { from: '2026-11-01', month: '100.00', year: '1200.00' },
  ]);
  expect(await proposedOn('2026-10-31')).toEqual([]);
});
