import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amountField, displayMoney, qtyField, readTypedNumber, toAmount } from './index';

const DEVICES = {
  'en-US': { decimal: '.', group: ',' },
  'de-DE': { decimal: ',', group: '.' },
  'fr-FR': { decimal: ',', group: '\u202f' },
  'de-CH': { decimal: '.', group: '’' },
};

function read(typed, locale, field = amountField) {
  const number = readTypedNumber(typed, DEVICES[locale]);
  if (!number.ok) return number.message;
  const parsed = field.safeParse(number.value);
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
    expect(read('0,250', locale, qtyField)).toBe('0.25');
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
  ['3.000', 'fr-FR', '"3.000" could mean two numbers. Write 3000 or 3,000'],
])('%s on %s gives: %s', (typed, locale, expected) => {
  expect(read(typed, locale)).toBe(expected);
});
