import { data } from 'currency-codes';
import { translatedCurrencyNames } from './language';

export interface Currency {
  code: string;
  name: string;
  countries: string[];
}

/** ISO 4217's codes for "no currency" and "testing". */
const NOT_MONEY = ['XXX', 'XTS'];

/** Issued after the `currency-codes` package last copied ISO 4217. */
const NEWER: Currency[] = [
  { code: 'XCG', name: 'Caribbean Guilder', countries: ['Curaçao', 'Sint Maarten'] },
];

export const CURRENCIES: Currency[] = data
  .filter(({ code }) => !NOT_MONEY.includes(code))
  .map(({ code, currency, countries }) => ({ code, name: currency, countries }))
  .concat(NEWER);

/** In the reader's language, which may have no name for a rare unit of account. */
export function currencyName({ code, name }: Currency): string | undefined {
  const translated = translatedCurrencyNames();
  return translated ? translated[code] : name;
}

const CODES = new Set(CURRENCIES.map(({ code }) => code));

export const isCurrencyCode = (code: string): boolean => CODES.has(code);
