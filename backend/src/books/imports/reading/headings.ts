import { isCurrencyCode } from '@fundbook/shared';
import type { Cell } from '../cells/table';
import { ASIDES, HEADINGS, wordsOf, type Meaning } from './vocabulary';

const LONGEST_HEADING = 80;
/** Any heading that is a phrase ranks before any that only holds one. */
const PARTIAL = 1000;

/** "PaidIn" and "paid_in" are "paid in". */
export const headingWords = (cell: Cell): string =>
  String(cell).length > LONGEST_HEADING ? '' : wordsOf(String(cell).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));

/** The currency in a heading such as "Amount (EUR)" or "Betrag in €". */
export function currencyInHeading(cell: Cell): string | undefined {
  const [, code = '', sign] =
    /(?<=\S[\s([_]+)([A-Z]{3})[\s)\]]*$|(\p{Sc})/u.exec(String(cell).slice(0, LONGEST_HEADING)) ?? [];
  return isCurrencyCode(code) ? code : sign;
}

/** A long word also counts at the end of a compound, as in "Transaktionsdatum", and a Chinese one anywhere. */
function holds(words: string, phrase: string): boolean {
  if (/\p{Script=Han}/u.test(phrase)) return words.includes(phrase);
  return ` ${words} `.includes(phrase.length >= 5 ? `${phrase} ` : ` ${phrase} `);
}

/** Answers how well a heading says each meaning: the lower the better, and undefined for not at all. */
export function readHeading(cell: Cell): (meaning: Meaning) => number | undefined {
  const currency = currencyInHeading(cell);
  const bare = headingWords(currency ? String(cell).replace(currency, '') : cell);
  const isKnown = (phrase: string) => Object.values(HEADINGS).some((phrases) => phrases.includes(phrase));
  const words =
    currency && !isKnown(bare) && !/[([]/.test(String(cell)) ? bare.replace(/ (in|en)$/, '') : bare;
  const isPhrase = isKnown(words);
  const isAside = ASIDES.some((aside) =>
    ` ${words} `.includes(aside.length >= 7 ? ` ${aside}` : ` ${aside} `),
  );

  return (meaning) => {
    const rank = HEADINGS[meaning].findIndex((phrase) =>
      isPhrase ? phrase === words : !isAside && holds(words, phrase),
    );
    return rank < 0 ? undefined : rank + (isPhrase ? 0 : PARTIAL);
  };
}

export const isWholeHeading = (rank: number | undefined): boolean => rank !== undefined && rank < PARTIAL;
