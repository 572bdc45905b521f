import { REPORT_GROUPS } from '@fundbook/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyEntry, anyRange, plainTotals } from '../../testing/arbitraries';
import { serverForTests } from '../../testing/server';

const server = serverForTests();

const report = (person, fund, query) =>
  person.ok('GET', `/funds/${fund.id}/reports?${new URLSearchParams(query)}`);
const netsOf = ({ rows }) => rows.map(({ label, net }) => [label, net]);

function scaled(decimal, places) {
  const [whole, fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(places, '0'));
}

/** An entry for each line, worth that line's step in the rounded running total. */
function splitByProduct(entry) {
  if (entry.lineItems.length === 0) return [[null, entry]];
  const roundedTotal = (lines) =>
    (lines.reduce((sum, line) => sum + scaled(line.qty, 3) * scaled(line.unitPrice, 4), 0n) + 50_000n) /
    100_000n;
  return entry.lineItems.map((line, index, lines) => {
    const share = roundedTotal(lines.slice(0, index + 1)) - roundedTotal(lines.slice(0, index));
    return [line.product.toLowerCase(), { ...entry, amount: String(share), qty: scaled(line.qty, 3) }];
  });
}

const KEYED = {
  category: (entry) => [[entry.categoryId, entry]],
  beneficiary: (entry) => [[entry.beneficiary?.toLowerCase() ?? null, entry]],
  member: (entry) => [[entry.memberId, entry]],
  product: splitByProduct,
  month: (entry) => [[entry.date.slice(0, 7), entry]],
};

function plainGrouping(entries, group) {
  const groups = new Map();
  for (const [key, part] of entries.flatMap(KEYED[group]))
    groups.set(key, [...(groups.get(key) ?? []), part]);
  return new Map([...groups].map(([key, parts]) => [key, plainTotals(parts)]));
}

test('for any entries and range, every grouping is a plain grouping with the same totals', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp('Bilal')];
  await server.grantPremium(owner);
  const anyRecord = fc.record({
    fields: anyEntry,
    isForOther: fc.boolean(),
    fate: fc.constantFrom('kept', 'kept', 'kept', 'deleted'),
    editedTo: fc.option(anyEntry, { freq: 2 }),
  });

  const property = fc.asyncProperty(
    fc.array(anyRecord, { maxLength: 25, size: 'max' }),
    fc.array(anyRange, { minLength: 4, maxLength: 4 }),
    async (records, ranges) => {
      const fund = await owner.createFund();
      await owner.admit(fund, other);
      const categories = await owner.listAll(`/funds/${fund.id}/categories`);
      const input = ({ category, ...fields }) => ({
        ...fields,
        categoryId: categories[category]?.id ?? null,
      });
      for (const { fields, isForOther, fate, editedTo } of records) {
        const { id } = await owner.addEntry(fund, {
          ...input(fields),
          memberId: isForOther ? other.id : null,
        });
        if (fate === 'deleted') await owner.ok('DELETE', `/entries/${id}?version=1`);
        else if (editedTo) await owner.ok('PATCH', `/entries/${id}`, { ...input(editedTo), version: 1 });
      }
      await owner.ok('DELETE', `/categories/${categories[0].id}`);
      const entries = await owner.listAll(`/funds/${fund.id}/entries`);
      const { balance } = await owner.ok('GET', `/funds/${fund.id}`);

      for (const group of REPORT_GROUPS) {
        expect((await report(other, fund, { group })).totals.net).toBe(balance);
        for (const range of [{}, ...ranges]) {
          const within = entries.filter(
            ({ date }) => date >= (range.from ?? '') && date <= (range.to ?? '9'),
          );
          const { rows, totals } = await report(other, fund, { group, ...range });
          const expected = plainGrouping(within, group);
          expect(totals).toEqual(plainTotals(within));
          expect(rows).toHaveLength(expected.size);
          for (const row of rows) expect(row).toMatchObject(expected.get(row.key));
          for (const row of group === 'product' ? rows.filter(({ key }) => key) : []) {
            const lines = within.flatMap(splitByProduct).filter(([key]) => key === row.key);
            const qtyOf = (kinds) =>
              lines.reduce((sum, [, line]) => sum + (kinds.test(line.kind) ? line.qty : 0n), 0n);
            expect([row.qty, row.incomeQty, row.expenseQty].map((qty) => scaled(qty, 3))).toEqual(
              [/./, /income/, /expense/].map(qtyOf),
            );
          }
        }
      }
    },
  );
  await fc.assert(property, { seed: 20270106, numRuns: 12, endOnFailure: true });
});

test('rows are named, and ordered by size or by month', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  const bilal = await owner.admit(fund, await server.signUp('Bilal'));
  await bilal.addEntry(fund, { kind: 'income', amount: '500', date: '2026-05-01' });
  await owner.addEntry(fund, {
    date: '2026-04-30',
    categoryId: await owner.categoryId(fund, 'Food'),
    beneficiary: 'Café',
    lineItems: [
      { product: 'Tea', qty: '2', unitPrice: '15.25' },
      { product: 'Discount', qty: '1', unitPrice: '-0.50' },
    ],
  });
  await bilal.ok('DELETE', `/funds/${fund.id}/members/${bilal.id}`);

  const nets = async (query) => netsOf(await report(owner, fund, query)).map((row) => row.join(' '));
  expect(await nets({})).toEqual(['Uncategorised 500.00', 'Food -30.00']);
  expect(await nets({ group: 'beneficiary' })).toEqual(['None 500.00', 'Café -30.00']);
  expect(await nets({ group: 'member' })).toEqual(['Bilal 500.00', 'Amina -30.00']);
  expect(await nets({ group: 'product' })).toEqual(['No product 500.00', 'Tea -30.50', 'Discount 0.50']);
  expect(await nets({ group: 'month' })).toEqual(['2026-04 -30.00', '2026-05 500.00']);
  expect(await nets({ from: '2026-04-01', to: '2026-04-30' })).toEqual(['Food -30.00']);
  expect(await report(owner, fund, { from: '2026-05-02' })).toEqual({
    rows: [],
    nextCursor: null,
    revision: 6,
    balances: { opening: '470.00', moved: '0.00', closing: '470.00' },
    totals: { income: '0.00', expense: '0.00', net: '0.00' },
  });
});

test('pages hold each row once, in order, and each has the whole totals', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  for (const [month, amount] of ['3', '9', '3', '1', '3'].entries())
    await owner.addEntry(fund, { beneficiary: `Shop ${month}`, amount, date: `2026-0${month + 1}-01` });
  for (const group of ['beneficiary', 'month']) {
    const whole = await report(owner, fund, { group });
    const pages = [await report(owner, fund, { group, limit: 2 })];
    while (pages.at(-1).nextCursor)
      pages.push(await report(owner, fund, { group, limit: 2, cursor: pages.at(-1).nextCursor }));
    expect(pages.map(({ rows, totals }) => [rows.length, totals.net])).toEqual([
      [2, '-19.00'],
      [2, '-19.00'],
      [1, '-19.00'],
    ]);
    expect(pages.flatMap(({ rows }) => rows)).toEqual(whole.rows);
  }
  for (const [field, value] of [
    ['limit', 10_001],
    ['cursor', 'LTE'],
  ])
    expect((await owner.get(`/funds/${fund.id}/reports?${field}=${value}`)).body.error.fields).toHaveProperty(
      field,
    );
});

test('an answer stops at 10,000 rows, and a file has them all', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  for (let entry = 0; entry < 51; entry++) {
    const line = (_, index) => ({ product: `Part ${entry}-${index}`, qty: '1', unitPrice: '1' });
    await owner.addEntry(fund, { lineItems: Array.from({ length: 200 }, line) });
  }
  const { rows, totals, nextCursor } = await report(owner, fund, { group: 'product' });
  expect([rows.length, totals.expense, nextCursor]).toEqual([10_000, '10200.00', expect.any(String)]);
  const file = String(await report(owner, fund, { group: 'product', format: 'csv' }));
  expect(new Set(file.match(/^Part [\d-]+/gm)).size).toBe(10_200);
});

test('quantities stay exact past 64 bits', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  const lineItems = Array(200).fill({ product: 'Sand', qty: '999999999999.001', unitPrice: '0.0001' });
  for (let entry = 0; entry < 50; entry++) await owner.addEntry(fund, { lineItems });
  expect((await report(owner, fund, { group: 'product' })).rows).toMatchObject([{ qty: '9999999999990010' }]);
});

test('all funds stand side by side, each currency apart, without moves or starting balances', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp('Bilal')];
  const shop = await owner.createFund({ name: 'shop', opening: { amount: '900', date: '2026-01-01' } });
  const trip = await owner.createFund({ name: 'Trip', currency: 'EUR' });
  const [block, hidden] = [await other.createFund({ name: 'Tower' }), await other.createFund()];
  await other.admit(block, owner, 'viewer');
  for (const fund of [block, hidden]) await other.addEntry(fund, { amount: '7' });
  await owner.addEntry(shop, { kind: 'income', amount: '50' });
  await owner.addEntry(shop, { date: '2026-12-31' });
  await owner.ok('POST', '/moves', {
    amount: '5',
    toAmount: '4',
    date: '2027-01-05',
    from: { fundId: shop.id },
    to: { fundId: trip.id },
  });

  const flow = (income, expense, net) => ({ income, expense, net });
  const nothing = flow('0.00', '0.00', '0.00');
  expect(await owner.ok('GET', '/reports?from=2027-01-01')).toEqual({
    currencies: [
      { currency: 'EUR', rows: [{ key: trip.id, label: 'Trip', ...nothing }], totals: nothing },
      {
        currency: 'USD',
        rows: [
          { key: shop.id, label: 'shop', ...flow('50.00', '0.00', '50.00') },
          { key: block.id, label: 'Tower', ...flow('0.00', '7.00', '-7.00') },
        ],
        totals: flow('50.00', '7.00', '43.00'),
      },
    ],
  });
  expect(String(await owner.ok('GET', '/reports?from=2027-01-01&format=csv'))).toContain(
    'Total,50.00,7.00,43.00,USD,890.00,-5.00,928.00,2027-01-01,\r\n',
  );
});

test('a fund has its own financial year, and Activity tells of a change', async () => {
  const owner = await server.signUp();
  const { id, yearStartMonth } = await owner.createFund();
  expect(yearStartMonth).toBe(1);
  for (const month of [0, 13, 1.5, null])
    expect((await owner.patch(`/funds/${id}`, { yearStartMonth: month })).body.error.fields).toHaveProperty(
      'yearStartMonth',
    );
  await owner.ok('PATCH', `/funds/${id}`, { yearStartMonth: 4 });
  const [{ event }] = await owner.listAll(`/funds/${id}/activity`);
  expect(event).toMatchObject({ fund: { yearStartMonth: 4 }, previous: { yearStartMonth: 1 } });
  expect(await owner.ok('PATCH', `/funds/${id}`, { name: 'Club' })).toMatchObject({ yearStartMonth: 4 });
});
