import { ENGLISH, LANGUAGE_NAMES, inLanguage } from './language';
import { caseless } from './text';

/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u0610-\u061a\u064b-\u065f]|\u0670|\u0640/g;
/** Strokes and ligatures that Unicode does not take apart, and the Arabic letters that keyboards spell two ways. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe',
  '\u0671': '\u0627', '\u06a9': '\u0643', '\u0649': '\u064a', '\u06cc': '\u064a',
  '\u0629': '\u0647', '\u06be': '\u0647', '\u06c1': '\u0647', '\u06d5': '\u0647',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const INVISIBLE = /\p{Cf}|[\ufe00-\ufe0f]/gu;
const APOSTROPHES = /[‘’‛ʼʻ′`´＇]/g;
const DASHES = /[\u2010-\u2015−]/g;
const ASCII = /^[ -~]*$/;
/** Each script's ten digits start at a code point that ends in 0 or in 6. */
const DIGITS_FROM_0 = /[٠-٩۰-۹๐-๙၀-၉]/g;
const DIGITS_FROM_6 = /[०-९০-৯૦-૯௦-௯]/g;

/** Equal for names that differ only in case, spacing, the style of apostrophes or invisible marks. */
export function nameKeyOf(name: string): string {
  const plain = name.replace(APOSTROPHES, "'");
  const folded = ASCII.test(plain) ? plain.trim().toLowerCase() : caseless(plain.replace(INVISIBLE, ''));
  return folded.replace(/\s+/g, ' ');
}

function plainLetters(text: string): string {
  return caseless(text.normalize('NFKD'))
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(DASHES, '-')
    .replace(DIGITS_FROM_0, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(DIGITS_FROM_6, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .normalize('NFC');
}

/** What search compares. It also ignores accents, letter variants, and the style of dashes, digits and numbers. */
export function searchable(text: string): string {
  const key = nameKeyOf(text);
  return (ASCII.test(key) ? key : plainLetters(key))
    .replace(/(\d)[.,٬](?=\d{3}(?!\d))/g, '$1')
    .replace(/(\d)[,٫](?=\d)/g, '$1.');
}

/** One text to search several fields in. No word can span two: none may hold this separator. */
export function searchableFields(fields: (string | null)[]): string {
  return fields.flatMap((field) => (field ? searchable(field) : [])).join('\u001f');
}

/** A search finds what holds each of these, in any order. */
export const searchWords = (query: string): string[] => searchable(query).split(' ').filter(Boolean);

export function holdsWords(searchText: string, words: string[]): boolean {
  return words.every((word) => searchText.includes(word));
}

/** A phrase of our own, in each language that someone may type it in. */
export const inEveryLanguage = (write: () => string): string[] =>
  [...LANGUAGE_NAMES.keys()].map((code) => inLanguage({ ...ENGLISH, code }, write));

/** Sorts as people expect, whatever their locale: "Flat 2" before "Flat 10". */
export const naturalKey = (name: string): string =>
  searchable(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
