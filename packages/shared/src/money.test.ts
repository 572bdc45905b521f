import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  amountField,
  displayMoney,
  fromScaled,
  lineShares,
  linesTotal,
  toAmount,
  toHundredths,
} from './index';

test.each([
  [[['8.33', '49.50']], '412.34'],
  [[['0.5', '2.01']], '1.01'],
  [
    [
      ['2', '15.25'],
      ['1', '10'],
    ],
    '40.50',
  ],
  [
    [
      ['1', '0.004'],
      ['1', '0.004'],
    ],
    '0.01',
  ],
  [
    [
      ['1', '10'],
      ['0.5', '-2.01'],
    ],
    '9.00',
  ],
])('lines %j add up to %s', (lines, expected) => {
  expect(toAmount(linesTotal(lines.map(([qty, unitPrice]) => ({ qty, unitPrice }))))).toBe(expected);
});

test('shares add up to the exact sum, rounded once', () => {
  const line = fc.tuple(fc.bigInt(1n, 10n ** 9n), fc.bigInt(0n, 10n ** 12n));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 20 }), (lines) => {
      const exact = lines.reduce((sum, [qty, price]) => sum + qty * price, 0n);
      const shares = lineShares(
        lines.map(([qty, price]) => ({ qty: fromScaled(qty, 3), unitPrice: fromScaled(price, 4) })),
      );
      expect(shares.reduce((sum, share) => sum + share, 0n)).toBe((exact + 50_000n) / 100_000n);
    }),
    { seed: 2 },
  );
});

test('any value survives the wire', () => {
  fc.assert(
    fc.property(fc.bigInt(), (value) => toHundredths(toAmount(value)) === value),
    { seed: 3 },
  );
});

test('0.30 less 0.10 and 0.20 is an unsigned zero', () => {
  const zero = toHundredths('0.30') - toHundredths('0.10') - toHundredths('0.20');
  expect(toAmount(zero)).toBe('0.00');
  expect(displayMoney(zero, { locale: 'en-US', currency: 'USD', signed: true })).toBe('$0.00');
});

test.each([
  ['1500.00', 'en-US', 'JPY', '¥1,500'],
  ['1500.50', 'en-US', 'JPY', '¥1,500.50'],
  ['-120.50', 'en-US', 'USD', '−$120.50'],
  ['0.05', 'en-US', 'USD', '$0.05'],
  ['6000000000.00', 'en-US', 'VND', '₫6,000,000,000'],
  ['1234567.89', 'en-IN', 'INR', '₹12,34,567.89'],
  ['1234.56', 'de-DE', 'EUR', '1.234,56 €'],
  ['12.50', 'en-US', 'KWD', 'KWD 12.50'],
  ['1234.56', 'ar-EG', 'USD', '1,234.56 US$'],
  ['90071992547409931.07', 'en-US', 'USD', '$90,071,992,547,409,931.07'],
])('%s in %s and %s shows as %s', (amount, locale, currency, expected) => {
  expect(displayMoney(toHundredths(amount), { locale, currency }).replace(/\s/g, ' ')).toBe(expected);
});

test('a JSON number is an amount only where it is exactly one', () => {
  expect(amountField.parse(120.5)).toBe('120.50');
  expect([0.1 + 0.2, 1e21, 1.005, NaN].filter((number) => amountField.safeParse(number).success)).toEqual([]);
});
