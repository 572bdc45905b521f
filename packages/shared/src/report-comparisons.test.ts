import { expect, test } from 'vitest';
import { compareRows } from './report-comparisons';

const row = (key, net) => ({ key, label: key, income: net, expense: '0.00', net });
const nets = (rows) => rows.map(({ key, net, before }) => [key, net, before?.net]);
const YEAR = { from: '2026-04-01', to: '2027-03-31' };

test('a month stands beside the one that has its place in the period before', () => {
  const [now, before] = [[row('2027-01', '5.00')], [row('2025-04', '1.00'), row('2026-01', '2.00')]];
  expect(nets(compareRows(now, before, { group: 'month', ...YEAR }))).toEqual([
    ['2026-04', '0.00', '1.00'],
    ['2027-01', '5.00', '2.00'],
  ]);
  expect(compareRows(now, before, { group: 'month', ...YEAR, to: '2027-03-30' })).toEqual(now);
});

test('a row that is missing from the start of a long report is not taken for zero', () => {
  const compared = (lacks) =>
    nets(compareRows([row('a', '5.00')], [row('b', '1.00')], { group: 'product', ...YEAR }, lacks));
  expect(compared({ now: true })).toEqual([['a', '5.00', '0.00']]);
  expect(compared({ before: true })).toEqual([
    ['a', '5.00', undefined],
    ['b', '0.00', '1.00'],
  ]);
});
