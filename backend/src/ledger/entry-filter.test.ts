import { matcherOf } from '@fundbook/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyEntry, anyRange, plainTotals } from '../testing/arbitraries';
import { addInBulk, serverForTests } from '../testing/server';

const server = serverForTests();

test('the server and a device find the same entries for any filter, and the totals are theirs', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  await addInBulk(server, owner, fund, fc.sample(anyEntry, { seed: 1, numRuns: 60 }));
  const all = await owner.listAll(`/funds/${fund.id}/entries`);
  const anyFilter = fc.record(
    {
      kind: fc.constantFrom('income', 'expense'),
      name: fc.constantFrom({ beneficiary: 'aLi' }, { beneficiary: 'Café' }, { withoutBeneficiary: true }),
      goods: fc.constantFrom({ product: 'BULB' }, { product: 'bul' }, { withoutProduct: true }),
      q: fc.constantFrom('cafe', 'bulb ali', '.0'),
    },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(
    anyFilter,
    fc.subarray(['kind', 'name', 'goods', 'q'], { maxLength: 2 }),
    anyRange,
    async (choices, used, range) => {
      const { name, goods, ...rest } = Object.fromEntries(
        Object.entries(choices).filter(([field]) => used.includes(field)),
      );
      const filter = { ...rest, ...name, ...goods, ...range };
      const expected = all.filter(matcherOf(filter));
      const query = new URLSearchParams(filter);
      expect(await owner.listAll(`/funds/${fund.id}/entries?${query}`)).toEqual(expected);
      expect(await owner.ok('GET', `/funds/${fund.id}/totals?${query}`)).toMatchObject({
        ...plainTotals(expected),
        count: expected.length,
      });
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 60 });
});

test('search finds every word in any order, however it was typed', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  const cases = [
    [{ beneficiary: "Miller's Yard" }, 'Miller’s'],
    [{ note: 'كيك' }, 'کیک'],
    [{ note: 'مدرسة' }, 'مدرسه'],
    [{ invoiceNo: '۴۷۱۲' }, '4712', '٤٧١٢'],
    [{ invoiceNo: 'A\u2013\u200f9' }, 'a-9'],
    [
      { note: 'boiler repair', amount: '1187.45' },
      'repair  boiler',
      '187.45',
      '187,45',
      '1,187.45',
      '١٨٧٫٤٥',
    ],
  ];
  for (const [fields, ...queries] of cases) {
    const { id } = await owner.addEntry(fund, fields);
    for (const q of queries)
      expect(await owner.listAll(`/funds/${fund.id}/entries?q=${encodeURIComponent(q)}`), q).toMatchObject([
        { id },
      ]);
  }
});

test('a report has one row for the spellings of a name, under a spelling that an entry still has', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  const names = ['Harbour Gas', 'Harbour  Gas', "Joe's", 'Joe’s', 'نور', 'نور\u200f', 'Grocer'];
  await addInBulk(
    server,
    owner,
    fund,
    names.map((beneficiary) => ({ beneficiary })),
  );
  for (const beneficiary of ['gROCER', 'GROCER'])
    await owner.ok('DELETE', `/entries/${(await owner.addEntry(fund, { beneficiary })).id}?version=1`);
  const { rows } = await owner.ok('GET', `/funds/${fund.id}/reports?group=beneficiary`);
  expect(rows.map(({ label, expense }) => [label, expense])).toEqual([
    ['Harbour Gas', '20.00'],
    ["Joe's", '20.00'],
    ['نور', '20.00'],
    ['Grocer', '10.00'],
  ]);
});
