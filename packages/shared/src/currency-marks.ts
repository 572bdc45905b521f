import { formats } from '@lingui/core';
import { isCurrencyCode } from './currencies';
import { LANGUAGE_NAMES, currentLanguage, withoutDirectionMarks } from './language';
import { FIGURE } from './money-display';

/** No cent sign, which would change the amount. */
const SYMBOL = '[$£-¥֏৳฿₠-⃀]';
/** A country's letters may come before a symbol ("US$"), but no others: "10k€" and "2M$" are multiples. */
const COMMON_MARK = new RegExp(
  `(?:US|CA|AU|NZ|HK|SG|MX|NT|CN|JP|^[A-Z]{1,2})?${SYMBOL}|\\b(?:Rp|Rs|RM|kr)\\.?|zł|[A-Z]{3}`,
  'gi',
);
/** The kwacha's "K" after a figure would be taken for thousands. */
const ALSO_A_MULTIPLE = /^[KMB]$/;

/** How a currency is written for this reader, in each of our languages, and in its own country. Longest first. */
function symbolsOf(currency: string): string[] {
  const tags = [currentLanguage().locale, ...LANGUAGE_NAMES.keys(), `en-${currency.slice(0, 2)}`];
  return [
    ...tags.map((tag) => formats.number(tag, 1, { style: 'currency', currency })),
    formats.number('en', 1, { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }),
  ]
    .map((shown) => withoutDirectionMarks(shown.replace(FIGURE, '').normalize('NFKC')).trim())
    .flatMap((symbol) => [symbol, symbol.replace(/\.$/, '')])
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
}

function withoutOwnSymbol(text: string, currency: string): string {
  const lower = text.toLowerCase();
  for (const symbol of symbolsOf(currency)) {
    const mark = symbol.toLowerCase();
    const rest = lower.startsWith(mark)
      ? text.slice(symbol.length)
      : lower.endsWith(mark) && !ALSO_A_MULTIPLE.test(symbol) && text.slice(0, -symbol.length);
    if (rest && !/\p{L}/u.test(rest)) return rest;
  }
  return text;
}

/** Takes the currency off either end of a typed amount that has no sign. Any other word is left in. */
export function withoutCurrency(typed: string, currency: string | undefined): string {
  const text = currency ? withoutOwnSymbol(typed, currency) : typed;
  return text.replace(COMMON_MARK, (mark, at: number) => {
    const isWord = /^[a-z]{3}$/i.test(mark) && !isCurrencyCode(mark.toUpperCase());
    const isBetweenDigits = /\d/.test(text.slice(0, at)) && /\d/.test(text.slice(at + mark.length));
    return isWord || isBetweenDigits ? mark : '';
  });
}
