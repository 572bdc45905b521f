import { expect, test } from 'vitest';
import { caseless, distinctNames, searchable, textField } from './index';

test.each([
  ['Ремонт крыши', 'ремонт'],
  ['Café', 'cafe'],
  ['Straße', 'STRASSE'],
  ['İstanbul', 'istanbul'],
  ['Łódź', 'lodz'],
  ['صِيَانَة', 'صيانة'],
  ['ΟΔΟΣΤΡΩΜΑ', 'οδος'],
])('%s is found by %s', (text, query) => {
  expect(searchable(text)).toContain(searchable(query));
});

test('grouping ignores case and outer spaces, but not accents', () => {
  expect(caseless(' CAFÉ ')).toBe(caseless('cafe\u0301'));
  expect(caseless('Café')).not.toBe(caseless('Cafe'));
});

test('length counts characters, and unstorable ones are refused', () => {
  const accepted = ['😀😀', '😀😀😀', 'a\0', '\ud83d', 'a\udc00'].filter(
    (text) => textField(1, 2).safeParse(text).success,
  );
  expect(accepted).toEqual(['😀😀']);
});

test('namesakes are told apart', () => {
  const names = distinctNames([
    { userId: '3f2a-1', displayName: 'Sam' },
    { userId: '9b01-2', displayName: 'sam' },
    { userId: '77aa-3', displayName: 'Noor' },
  ]);
  expect([...names.values()]).toEqual(['Sam #3F2A', 'sam #9B01', 'Noor']);
});
