import { magnitude } from './decimal';
import { leftToRight } from './language';
import type { Hundredths } from './money';

export interface MoneyStyle {
  locale: string;
  /** Left out for a bare figure. */
  currency?: string;
  /** Puts "+" before a positive value. A negative one always has its minus. */
  signed?: boolean;
}

const DIRECTION_MARKS = /[\u200e\u200f\u061c]/g;
/** Hermes on iOS ignores `nu-latn`, and writes Arabic, Persian or Bengali digits with their own separators. */
const ANY_DIGIT = /\p{Nd}/gu;
const formats = new Map<string, Intl.NumberFormat>();

function currencyFormat(
  locale: string,
  currency: string | undefined,
  hasFraction: boolean,
): Intl.NumberFormat {
  const key = `${locale} ${currency} ${hasFraction}`;
  let format = formats.get(key);
  if (!format) {
    const latin = `${locale.split('-u-')[0]}-u-nu-latn`;
    const base: Intl.NumberFormatOptions = currency ? { style: 'currency', currency } : {};
    const usual = new Intl.NumberFormat(latin, base).resolvedOptions().maximumFractionDigits;
    const places = usual === 0 && !hasFraction ? 0 : 2;
    format = new Intl.NumberFormat(latin, {
      ...base,
      minimumFractionDigits: places,
      maximumFractionDigits: places,
    });
    formats.set(key, format);
  }
  return format;
}

/**
 * Intl only lays out a round number of the same length, and the real digits are then put in its place:
 * Hermes formats floats alone, and a float cannot hold every balance.
 */
export function displayMoney(value: Hundredths, { locale, currency, signed }: MoneyStyle): string {
  const digits = magnitude(value).toString().padStart(3, '0');
  const layout = currencyFormat(locale, currency, value % 100n !== 0n).format(
    Number(`1e${digits.length - 3}`),
  );
  let next = 0;
  const text = layout
    .replace(DIRECTION_MARKS, '')
    .replaceAll('٬', ',')
    .replace('٫', '.')
    .replace(ANY_DIGIT, () => digits.charAt(next++));
  const plus = signed && value > 0n ? '+' : '';
  return leftToRight((value < 0n ? '−' : plus) + text);
}
