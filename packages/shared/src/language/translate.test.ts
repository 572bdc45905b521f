import { beforeAll, expect, test } from 'vitest';
import { distinctNames } from '../people';
import { alphabetical, inLanguage, labels, listText, loadCatalogue, msg, t, withoutDirectionMarks } from '.';

const ARABIC = { code: 'ar', locale: 'ar', digits: 'latn' };
const EGYPTIAN = { code: 'ar', locale: 'ar-EG', digits: 'arab' };
const left = (name) => t('You are no longer a member of {name}.', { name });

beforeAll(() => loadCatalogue('ar'));

test.each([
  [0, '0 حرف'],
  [1, 'حرفًا واحدًا'],
  [2, 'حرفين'],
  [3, '3 أحرف'],
  [11, '11 حرفًا'],
  [100, '100 حرف'],
])('Arabic has its own form for %i', (most, counted) => {
  const message = msg('Use at most {most, number} characters', { most });
  expect(inLanguage(ARABIC, message)).toBe(`استخدم ${counted} على الأكثر`);
  expect(message()).toBe(`Use at most ${most} characters`);
});

test("figures take the reader's digits, and a user's text stays as it was typed", () => {
  expect(inLanguage(EGYPTIAN, msg('Use at most {most, number} characters', { most: 2000 }))).toContain(
    '٢٬٠٠٠',
  );
  for (const name of ['Flat 12', 'شقة ١٢', String.raw`C:\x41\u0041`, '{name} # $& \ue000', 'Expense']) {
    expect(left(name)).toContain(name);
    expect(inLanguage(EGYPTIAN, () => left(name))).toContain(name);
  }
});

test('only text that runs against its sentence is isolated', () => {
  expect(left('Home')).toBe('You are no longer a member of Home.');
  expect(left('البيت')).toBe('You are no longer a member of \u200e\u2068البيت\u2069.');
  expect(inLanguage(ARABIC, () => left('البيت'))).toMatch(/ .?البيت.?\.$/);
  expect(inLanguage(ARABIC, () => left('Home 2'))).toContain('\u200f\u2068Home 2\u2069');
});

test('a language ends with the call, even one that throws', () => {
  const kinds = labels({ out: msg('Expense') });
  expect(inLanguage(ARABIC, () => kinds.out)).toBe('مصروف');
  expect(() => inLanguage(ARABIC, () => JSON.parse(''))).toThrow();
  expect({ ...kinds }).toEqual({ out: 'Expense' });
});

test('lists and their order follow the locale', () => {
  expect([[], ['A'], ['A', 'B', 'C']].map(listText)).toEqual(['', 'A', 'A, B and C']);
  expect(withoutDirectionMarks(inLanguage(ARABIC, () => listText(['علي', 'Sam', 'نور'])))).toBe(
    'علي، Sam ونور',
  );
  const sorted = () => alphabetical(['Zoo', 'Flat 10', 'Öl', 'boiler', 'Flat 2'], String).join();
  expect(sorted()).toBe('boiler,Flat 2,Flat 10,Öl,Zoo');
  expect(inLanguage({ code: 'en', locale: 'sv-SE', digits: 'latn' }, sorted)).toBe(
    'boiler,Flat 2,Flat 10,Zoo,Öl',
  );
});

test('nobody passes for the reader in Arabic, and a deleted user is called so in it', () => {
  const people = [
    { userId: '3f2a', displayName: 'أنت' },
    { userId: '9b01', displayName: 'Deleted user' },
  ];
  expect([...inLanguage(ARABIC, () => distinctNames(people)).values()]).toEqual([
    'أنت #3F2A',
    'مستخدم محذوف',
  ]);
});

test('a sentence that ends in an abbreviation has one full stop', () => {
  expect(left('Acme Ltd.')).toBe('You are no longer a member of Acme Ltd.');
  expect(withoutDirectionMarks(inLanguage(EGYPTIAN, () => left('ش.م.م.\u200f')))).toMatch(/ ش\.م\.م\.$/);
});
