import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  CURRENCIES,
  DIGIT_STYLES,
  amountField,
  displayMoney,
  inLanguage,
  qtyField,
  readTypedNumber,
  readTypedQuantity,
  toAmount,
} from './index';

const DEVICES = {
  'en-US': { decimal: '.', group: ',' },
  'de-DE': { decimal: ',', group: '.' },
  'fr-FR': { decimal: ',', group: '\u202f' },
  'de-CH': { decimal: '.', group: '’' },
};

function read(typed, locale, currency = undefined) {
  const number = readTypedNumber(typed, DEVICES[locale], currency);
  if (!number.ok) return number.message;
  const parsed = amountField.safeParse(number.value);
  return parsed.success ? parsed.data : parsed.error.issues[0].message;
}

describe.each(Object.keys(DEVICES))('on a device set to %s', (locale) => {
  test.each([
    [['12,50', '12.5', ' 12.50 ', '１２．５', '+12.5'], '12.50'],
    [['1,234.56', '1.234,56', '1 234,56', "1'234.56", '1\u202f234,56', '١٬٢٣٤٫٥٦'], '1234.56'],
    [['1,23,456.50'], '123456.50'],
    [['١٢٣٫٥٠', '۱۲۳.۵', '१२३.५', '\u200f123.5'], '123.50'],
    [['$40', '40 €', 'US$ 40', 'R$40', '40 US$', '40 usd', 'Rp40', 'Rs. 40', '₹40', '40.', '40 zł'], '40.00'],
    [['1.250.000', '1,250,000', '1 250 000'], '1250000.00'],
    [['.5', ',5'], '0.50'],
    [['0', '-5', '−5', '-$5', '0,00'], 'Must be more than 0'],
    [
      [
        '1e3',
        '12..5',
        '',
        '$',
        '5k',
        '5 mil',
        '1,2,3',
        '12 50',
        '4$0',
        '1_000',
        '1.2.3,4',
        '10k€',
        '2M$',
        '50¢',
        '5²',
        '1½',
        '1,234.567,890',
      ],
      'Enter a number, such as 12.50',
    ],
    [['1'.repeat(46), '1000000000000'], 'Must be at most 999,999,999,999.99'],
  ])('%j reads as %s', (spellings, expected) => {
    expect(spellings.map((typed) => read(typed, locale))).toEqual(spellings.map(() => expected));
  });

  test('a leading zero marks decimals in a quantity', () => {
    expect(qtyField.parse(readTypedQuantity('0,250', DEVICES[locale]).value)).toBe('0.25');
  });

  test('whatever the app displays can be typed back', () => {
    fc.assert(
      fc.property(fc.bigInt(1n, 99_999_999_999_999n), (value) => {
        expect(read(displayMoney(value, { locale, currency: 'EUR' }), locale)).toBe(toAmount(value));
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['3.000', 'de-DE', '3000.00'],
  ['3,000', 'en-US', '3000.00'],
  ['3.000', 'en-US', 'Use at most 2 decimals'],
  ['463.872', 'en-US', 'Use at most 2 decimals'],
  ['3.000', 'fr-FR', '"3.000" could mean two numbers. Write 3000 or 3,00'],
])('%s on %s gives: %s', (typed, locale, expected) => {
  expect(read(typed, locale)).toBe(expected);
});

// Tunisia writes numbers as Germany does, and Kuwait as the United States.
test.each([
  ['4.500', 'TND', 'de-DE', '"4.500" could mean two numbers. Write 4500 or 4,50'],
  ['4,500', 'KWD', 'en-US', '"4,500" could mean two numbers. Write 4500 or 4.50'],
  ['٤،٥٠٠', 'JOD', 'en-US', '"4,500" could mean two numbers. Write 4500 or 4.50'],
  ['4,500', 'TND', 'de-DE', '4.50'],
  ['12.500', 'KWD', 'en-US', '12.50'],
  ['١٢٫٥٠٠ د.ك', 'KWD', 'en-US', '12.50'],
  ['1,250.750', 'BHD', 'en-US', '1250.75'],
  ['1,250,000', 'KWD', 'en-US', '1250000.00'],
  ['25,000', 'IQD', 'en-US', '25000.00'],
  ['12.505', 'KWD', 'en-US', 'Use at most 2 decimals'],
  ['12.500', 'USD', 'en-US', 'Use at most 2 decimals'],
  ['2 640,50 Kč', 'CZK', 'en-US', '2640.50'],
  ['Ksh 2,640.50', 'KES', 'en-US', '2640.50'],
  ['R 2 640,50', 'ZAR', 'en-US', '2640.50'],
  ['K5', 'ZMW', 'en-US', '5.00'],
  ['5K', 'ZMW', 'en-US', 'Enter a number, such as 12.50'],
  ['-10%', 'USD', 'en-US', 'Enter a number, such as 12.50'],
  ['-$-5', 'USD', 'en-US', 'Enter a number, such as 12.50'],
])('%s in %s on %s gives: %s', (typed, currency, locale, expected) => {
  expect(read(typed, locale, currency)).toBe(expected);
});

test.each([
  ['1.250', 'de-DE', { message: '"1.250" could mean two numbers. Write 1250 or 1,25' }],
  ['1,250', 'en-US', { message: '"1,250" could mean two numbers. Write 1250 or 1.25' }],
  ['1,250', 'de-DE', { value: '1.250' }],
  ['1 250', 'fr-FR', { value: '1250' }],
  ['2 kg', 'en-US', { message: 'Enter a number, such as 12.50' }],
  ['2 kgs', 'en-US', { message: 'Enter a number, such as 12.50' }],
])('the quantity %s on %s gives %j', (typed, locale, expected) => {
  expect(readTypedQuantity(typed, DEVICES[locale])).toMatchObject(expected);
});

test('a shown amount can be pasted back, in any currency, locale and digits', () => {
  const locales =
    'ar ar-EG ar-KW ar-MA ar-TN bg-BG bn-BD cs-CZ de-AT de-CH en-IN en-KE en-US en-ZA es-PE fa-IR fr-CH fr-SN he-IL hu-HU ja-JP my-MM pt-CV ru-RU sv-SE ur-PK';
  fc.assert(
    fc.property(
      fc.constantFrom(...locales.split(' ')),
      fc.constantFrom(...DIGIT_STYLES),
      fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
      fc.oneof(
        fc.bigInt(-(10n ** 14n), 10n ** 14n),
        fc.bigInt(1n, 999_999n).map((whole) => whole * 100n),
      ),
      (locale, digits, currency, value) =>
        inLanguage({ code: locale.startsWith('ar') ? 'ar' : 'en', locale, digits }, () => {
          const shown = displayMoney(value, { currency, signed: true });
          expect(readTypedNumber(shown, DEVICES['en-US'], currency)).toEqual({
            ok: true,
            value: toAmount(value),
          });
        }),
    ),
    { seed: 2, numRuns: 3000, examples: [['pt-CV', 'latn', 'CVE', 123_450n]] },
  );
});
