import { expect, test } from 'vitest';
import { charted, flowBarShapes } from './chart-bars';

const COLORS = { income: 'green', expense: 'red', rule: 'grey' };
const row = (income, expense, label = '') => ({ key: label, label, income, expense, net: '' });
const barsOf = (rows) =>
  flowBarShapes(rows, COLORS, { width: 104, height: 56 })
    .filter(({ type }) => type === 'bar')
    .map(({ color, at, width }) => [color, at.x, at.x + width]);

test('bars share one scale, and a discount points backwards', () => {
  expect(barsOf([row('80.00', '40.00'), row('0.00', '-20.00')])).toEqual([
    ['green', 22, 102],
    ['red', 22, 62],
    ['red', 2, 22],
  ]);
});

test('a tiny amount shows, and zero does not', () => {
  expect(barsOf([row('1000000.00', '0.01')])[1]).toEqual(['red', 2, 4]);
  expect(barsOf([row('0.00', '0.00')])).toEqual([]);
});

test('a chart that leaves rows out says so', () => {
  const rows = Array.from({ length: 13 }, (_, index) => row('1.00', '0.00', String(index)));
  expect(charted(rows, 'product')).toEqual({ rows: rows.slice(0, 6), title: 'Largest 6' });
  expect(charted(rows, 'month')).toEqual({ rows: rows.slice(1), title: 'Latest 12' });
});
