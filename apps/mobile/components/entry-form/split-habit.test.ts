import { newContent } from '@fundbook/shared';
import { expect, test } from 'vitest';
import { habitualSplit, usualSplit } from './split-habit';

const people = ['a', 'b', 'c', 'gone'].map((id) => ({ id, name: id, aliases: [], retired: id === 'gone' }));
const sharesOf = (weights) =>
  Object.entries(weights).map(([personId, weight]) => ({ personId, weight: String(weight) }));

/** Newest first. */
const viewOf = (...splits) => ({
  replica: { parts: { people, members: [], places: [{ id: 'fund' }] } },
  totals: [],
  entries: splits.map((weights) =>
    newContent(
      { kind: 'expense', amount: '30.00', date: '2027-01-05', placeId: 'b', shares: sharesOf(weights) },
      'b',
    ),
  ),
});
const [ROOMS, PAIR] = [
  { a: 3, b: 2, c: 2 },
  { a: 1, b: 1 },
];

test.each([
  ['everyone at first', [], { a: 1, b: 1, c: 1 }],
  ['the last one', [{}, ROOMS, PAIR], ROOMS],
  ['unchanged by one exception', [PAIR, ROOMS, ROOMS], ROOMS],
  ['changed by two', [PAIR, PAIR, ROOMS, ROOMS, ROOMS], PAIR],
  ['equal after exact amounts', [{ a: 12.5, b: 17.5 }], PAIR],
  ['without those who have gone', [{ ...PAIR, gone: 1 }], PAIR],
])('the usual split is %s', (_, splits, usual) => {
  expect(usualSplit(viewOf(...splits), 'a')).toEqual({ shares: sharesOf(usual), placeId: 'a' });
});

test('an expense starts split only where most are', () => {
  expect(habitualSplit(viewOf({}, PAIR, PAIR), 'a')).toBeDefined();
  expect(habitualSplit(viewOf(PAIR, {}, {}), 'a')).toBeUndefined();
  expect(habitualSplit(viewOf(), 'a')).toBeUndefined();
});
