import { expect, test } from 'vitest';
import { chartedMonths, flowBarShapes } from './chart-bars';

const colors = { income: 'green', expense: 'red', strong: 'grey', faint: 'silver' };
const row = (income, expense, label = '') => ({ key: label, label, income, expense, net: '' });
const barsOf = (rows, ticks) =>
  flowBarShapes({ rows, ticks, colors }, { width: 104, height: 56 })
    .filter(({ type }) => type === 'bar')
    .map(({ color, at, width }) => [color, at.x, at.x + width]);

test('bars share one scale, and a discount points backwards', () => {
  expect(barsOf([row('80.00', '40.00'), row('0.00', '-20.00')], [-2000n, 8000n])).toEqual([
    ['green', 22, 102],
    ['red', 22, 62],
    ['red', 2, 22],
  ]);
});

test('a tiny amount shows, and zero does not', () => {
  expect(barsOf([row('1000000.00', '0.01')], [0n, 100_000_000n])[1]).toEqual(['red', 2, 4]);
  expect(barsOf([row('0.00', '0.00')], [0n])).toEqual([]);
});

test.each([
  ['between entries', ['2026-11', '2027-01'], {}, ['2026-11', '2026-12', '2027-01']],
  [
    'of the chosen dates, up to today',
    ['2027-02'],
    { from: '2027-01-01', to: '2027-12-31' },
    ['2027-01', '2027-02', '2027-03'],
  ],
  [
    'of dates that are yet to come',
    ['2027-06'],
    { from: '2027-05-01', to: '2027-12-31' },
    ['2027-05', '2027-06'],
  ],
])('a chart keeps the empty months %s', (_name, months, range, expected) => {
  const rows = months.map((month) => row('1.00', '0.00', month));
  expect(chartedMonths(rows, range, '2027-03-09')).toEqual(expected);
});

test('a chart of many years shows the latest 12 months', () => {
  const months = chartedMonths(
    [row('1.00', '0.00', '1990-01'), row('1.00', '0.00', '2026-12')],
    {},
    '2027-03-09',
  );
  expect([months[0], months.length]).toEqual(['2026-01', 12]);
});
