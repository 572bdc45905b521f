import {
  isRightToLeft,
  withoutDirectionMarks,
  type Day,
  type FileEnding,
  type Hundredths,
} from '@fundbook/shared';
import type { Readable } from 'node:stream';

/** A bigint is money, and a string is always text, whatever it looks like. */
export type Cell = string | Hundredths | { day: Day } | { decimal: string } | null;

/** A table that can be written as CSV or into a workbook. */
export interface Sheet {
  /** Of its tab. */
  name: string;
  /** The two lines over a workbook's table. */
  title: string;
  subtitle: string;
  isRightToLeft: boolean;
  headings: string[];
  /** Its rows. Other requests get their turn between pieces. */
  pieces: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
  totals?: Cell[][];
  /** Under a workbook's table. CSV has no room for them. */
  notes?: Cell[][];
  /** CSV has no titles, so it says the same in further columns. */
  facts?: [heading: string, cell: Cell][];
}

export interface Download {
  /** Without its ending. */
  name: string;
  ending: FileEnding;
  body: Readable;
  /** Unknown for a file that is made while it is sent. */
  size?: number;
}

/** Call it inside `inLanguage`. Spreadsheets draw direction marks as boxes. */
export const titled = (title: string, name: string, ...about: string[]) => ({
  name: withoutDirectionMarks(name),
  title,
  subtitle: withoutDirectionMarks([name, ...about].join(' · ')),
  isRightToLeft: isRightToLeft(),
});

export const dayCell = (day: Day | null | undefined): Cell => (day ? { day } : null);

const ROWS_PER_PIECE = 500;

export function* piecesOf<T>(items: T[], cellsOf: (item: T) => Cell[]): Generator<Cell[][]> {
  for (let start = 0; start < items.length; start += ROWS_PER_PIECE)
    yield items.slice(start, start + ROWS_PER_PIECE).map(cellsOf);
}
