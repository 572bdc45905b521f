import { TOP_ROWS, isEmpty, type Cell, type Row } from '../cells/table';
import { isFigure } from './amounts';
import { isClearlyDay } from './dates';
import { readHeading } from './headings';
import { bestBy, countWhere } from './ranking';
import type { Meaning } from './vocabulary';

export interface Layout {
  /** Titles, and a bank's lines about the account. */
  above: Row[];
  /** Empty if the file has none. */
  headings: Cell[];
  body: Row[];
}

export function looksLikeEntry(cells: Cell[]): boolean {
  const date = cells.findIndex(isClearlyDay);
  return date >= 0 && cells.some((cell, index) => index !== date && isFigure(cell));
}

const filledIn = ({ cells }: Row) => countWhere(cells, (cell) => cell !== '');
const isAllWords = (row: Row) =>
  filledIn(row) >= 2 &&
  !row.cells.some((cell) => /\p{Nd}/u.test(String(cell)) && (isClearlyDay(cell) || isFigure(cell)));

const TELLING: Meaning[][] = [
  ['date'],
  ['amount', 'income', 'expense', 'paid'],
  ['description', 'beneficiary', 'note', 'category', 'member'],
];

function headingScore(row: Row): number {
  if (looksLikeEntry(row.cells)) return 0;
  const headings = row.cells.map(readHeading);
  const found = TELLING.map((meanings) =>
    headings.findLastIndex((rankOf) => meanings.some((meaning) => rankOf(meaning) !== undefined)),
  );
  const score = new Set(found.filter((index) => index >= 0)).size;
  return isAllWords(row) || score === TELLING.length ? score : 0;
}

/** In a language that we lack, the headings are the full row of words that the entries follow. */
function unknownHeadings(top: Row[]): Row | undefined {
  const entries = top.filter(({ cells }) => looksLikeEntry(cells));
  const usual = entries.map(filledIn).sort((a, b) => a - b)[entries.length >> 1] ?? 0;
  const first = entries.find((row) => filledIn(row) >= usual) ?? top[1];
  return top
    .slice(0, first && top.indexOf(first))
    .findLast((row) => isAllWords(row) && filledIn(row) >= usual);
}

export function findLayout(rows: Row[]): Layout {
  const top = rows.filter((row) => !isEmpty(row)).slice(0, TOP_ROWS);
  const best = bestBy(top, headingScore);
  const heading = best && headingScore(best) >= 2 ? best : unknownHeadings(top);
  if (!heading) return { above: [], headings: [], body: rows };
  const at = rows.indexOf(heading);
  return { above: rows.slice(0, at), headings: heading.cells, body: rows.slice(at + 1) };
}
