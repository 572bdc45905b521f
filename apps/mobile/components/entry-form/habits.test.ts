import { expect, test } from 'vitest';
import { categoryHabit, lastPrice, likeliestCategories, usualCategoryId } from './habits';

const entriesIn = (ids, kind = 'expense') => ids.map((categoryId) => ({ kind, categoryId }));

test('the likeliest categories are those used lately for this kind, then those used at all', () => {
  const categories = [
    ['other', 'both', 0],
    ['rent', 'expense', 0],
    ['gifts', 'both', 90],
    ['sales', 'income', 500],
    ['food', 'expense', 2],
    ['fuel', 'expense', 1],
  ].map(([id, kind, entryCount]) => ({ id, kind, entryCount }));
  const entries = [...entriesIn(['fuel', 'food', null, 'food']), ...entriesIn(['gifts'], 'income')];
  const ranked = (kind) => likeliestCategories(categories, entries, kind).map(({ id }) => id);
  expect(ranked('expense')).toEqual(['food', 'fuel', 'gifts', 'rent', 'other']);
  expect(ranked('income')).toEqual(['gifts', 'sales', 'other']);
});

test("a beneficiary's usual category outlasts one exception, and follows a change of habit", () => {
  expect(usualCategoryId(entriesIn(['gifts', null, null, null, 'food', 'food']))).toBe('food');
  expect(usualCategoryId(entriesIn([...Array(5).fill('fuel'), ...Array(80).fill('food')]))).toBe('fuel');
  expect(usualCategoryId(entriesIn([null]))).toBeUndefined();
});

test("collections are usually in cash and nobody's, whatever other categories and kinds do", () => {
  const entries = [
    ['income', 'gifts', 'bank', 'ali'],
    ['income', 'gifts', 'cash', 'none'],
    ['income', 'gifts', 'cash', 'none'],
    ...Array(3).fill(['expense', 'gifts', 'bank', 'ali']),
    ...Array(3).fill(['income', null, 'bank', 'ali']),
  ].map(([kind, categoryId, placeId, memberId]) => ({ kind, categoryId, placeId, memberId }));
  expect(categoryHabit(entries, 'income', 'gifts')).toEqual({ placeId: 'cash', memberId: 'none' });
  expect(categoryHabit(entries, 'income', null)).toEqual({});
});

test("a product's last price is the newest under its name, in any case", () => {
  const entries = [
    ['Bulb holder', '3.00'],
    ['bulb', '15.25'],
    ['Bulb', '14.00'],
  ].map(([product, unitPrice]) => ({ lineItems: [{ product, unitPrice }] }));
  expect(lastPrice(entries, 'BULB ')).toBe('15.25');
  expect(lastPrice(entries, 'Bul')).toBeUndefined();
});
