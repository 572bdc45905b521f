import {
  COLUMN_ROLES,
  ENGLISH,
  LANGUAGE_NAMES,
  NO_COLUMNS,
  inLanguage,
  type Columns,
  type Phrase,
} from '@fundbook/shared';
import { SHEET_COLUMNS, pocketName } from '../../../ledger/entry-sheet';
import type { Cell } from '../cells/table';
import { wordsOf } from './vocabulary';

/** Their catalogues must be loaded. */
const inEachLanguage = (phrase: Phrase) =>
  [...LANGUAGE_NAMES.keys()].map((code) => inLanguage({ ...ENGLISH, code, locale: code }, phrase));

/** Answers whether a cell is this phrase in any of Fundbook's languages. */
export function inAnyLanguage(phrase: Phrase): (cell: Cell) => boolean {
  const spellings = inEachLanguage(phrase).map(wordsOf);
  return (cell) => spellings.includes(wordsOf(cell));
}

/** Answers the function that tells whose pocket a place's name says it is. */
export function pocketReader(): (place: string) => string | undefined {
  const frames = inEachLanguage(() => pocketName('@')).map((name) => name.split('@'));
  return (place) => {
    const [before = '', after] =
      frames.find(([start = '', end = '']) => place.startsWith(start) && place.endsWith(end)) ?? [];
    return after === undefined
      ? undefined
      : place.slice(before.length, place.length - after.length) || undefined;
  };
}

/** The columns of a file that Fundbook exported, in whatever order they now stand. */
export function columnsOfOwnExport(headings: Cell[]): Columns | undefined {
  const found = new Map<string, number>();
  for (const [name, title] of SHEET_COLUMNS) {
    const index = headings.findIndex(inAnyLanguage(title));
    if (index >= 0) found.set(name, index);
  }
  if (!['date', 'kind', 'amount', 'lineItems'].every((name) => found.has(name))) return undefined;
  const columns = { ...NO_COLUMNS };
  for (const role of COLUMN_ROLES) columns[role] = found.get(role) ?? null;
  return columns;
}
