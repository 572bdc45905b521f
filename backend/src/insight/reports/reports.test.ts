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
    return [line.product.toLowerCase(), { ...entry, amount: String(share) }];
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
    revision: 6,
    balances: { opening: '470.00', moved: '0.00', closing: '470.00' },
    totals: { income: '0.00', expense: '0.00', net: '0.00' },
  });
});
