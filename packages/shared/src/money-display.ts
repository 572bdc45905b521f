import { magnitude } from './decimal';
import {
  currentLanguage,
  figureTag,
  inChosenDigits,
  isRightToLeft,
  isolated,
  leftToRight,
  withoutDirectionMarks,
} from './language';
import type { Hundredths } from './money';

export interface MoneyStyle {
  /** By default the reader's. */
  locale?: string;
  /** Left out for a bare figure. */
  currency?: string;
  /** Puts "+" before a positive value. A negative one always has its minus. */
  signed?: boolean;
}

const ANY_DIGIT = /\p{Nd}/gu;
/** From the first digit to the last. */
export const FIGURE = /\p{Nd}(?:.*\p{Nd})?/u;
const formats = new Map<string, Intl.NumberFormat>();

function moneyFormat(tag: string, currency: string | undefined, places?: number): Intl.NumberFormat {
  const key = `${tag} ${currency} ${places}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(tag, {
      ...(currency && { style: 'currency', currency }),
      ...(places !== undefined && { minimumFractionDigits: places, maximumFractionDigits: places }),
    });
  formats.set(key, format);
  return format;
}

/** How many decimals people write in a currency: none in yen, and three in Kuwaiti dinars. */
export function writtenPlaces(currency: string): number {
  return moneyFormat('en', currency).format(1).replace(/\D/g, '').length - 1;
}

/** The figure is read first, then its currency. Western digits have their sign at the left, where they start. */
function fromTheRight(sign: string, text: string): string {
  const figure = sign + FIGURE.exec(text)?.[0];
  const symbol = text.replace(FIGURE, '').trim();
  const signed = currentLanguage().digits === 'latn' ? leftToRight(figure) : `\u200f${figure}`;
  return isolated(symbol ? `${signed}\u00a0${isolated(symbol)}` : signed);
}

/**
 * Intl only lays out a round number of the same length, and the real digits are then put in its place:
 * Hermes formats floats alone, and a float cannot hold every balance.
 */
export function displayMoney(
  value: Hundredths,
  { locale = currentLanguage().locale, currency, signed }: MoneyStyle = {},
): string {
  const digits = magnitude(value).toString().padStart(3, '0');
  const isWhole = currency && value % 100n === 0n && writtenPlaces(currency) === 0;
  const layout = moneyFormat(figureTag(locale), currency, isWhole ? 0 : 2).format(
    Number(`1e${digits.length - 3}`),
  );
  let next = 0;
  const text = inChosenDigits(withoutDirectionMarks(layout).replace(ANY_DIGIT, () => digits.charAt(next++)));
  const plus = signed && value > 0n ? '+' : '';
  const sign = value < 0n ? '−' : plus;
  return isRightToLeft() ? fromTheRight(sign, text) : leftToRight(sign + text);
}
