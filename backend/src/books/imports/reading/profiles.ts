import type { Hundredths } from '@fundbook/shared';
import { isEmpty, type Cell } from '../cells/table';
import { isFigure, likelyDecimalMarks, readFigure, signedValue } from './amounts';
import { isClearlyDay } from './dates';
import { readHeading } from './headings';
import { looksLikeEntry, type Layout } from './layout';
import { countWhere } from './ranking';

/** A column, as a sample of the rows shows it. */
export interface Profile {
  index: number;
  heading: Cell;
  rankAs: ReturnType<typeof readHeading>;
  /** Those that are not empty. */
  cells: Cell[];
  /** One for each row of the sample. */
  values: (Hundredths | undefined)[];
  isNumeric: boolean;
}

const ROWS_FROM_EACH_END = 150;

export const mostly = ({ cells }: Pick<Profile, 'cells'>, holds: (cell: Cell) => unknown): boolean =>
  cells.length > 0 && countWhere(cells, holds) * 2 >= cells.length;

/** Rows that follow each other, so that a running balance shows. */
function sampleOf({ body }: Layout): Cell[][] {
  const rows = body
    .filter(
      (row, index) =>
        !isEmpty(row) && (index < ROWS_FROM_EACH_END || index >= body.length - ROWS_FROM_EACH_END),
    )
    .map(({ cells }) => cells);
  const entries = rows.filter(looksLikeEntry);
  return entries.length > 0 ? entries : rows;
}

export function profileColumns(layout: Layout): Profile[] {
  const sample = sampleOf(layout);
  const width = layout.body.reduce((most, { cells }) => Math.max(most, cells.length), layout.headings.length);
  const figures = sample.flat().flatMap((cell) => readFigure(cell) ?? []);
  const [mark = '.', otherMark = mark] = likelyDecimalMarks(figures).marks;
  return Array.from({ length: width }, (_, index) => {
    const all = sample.map((row) => row[index] ?? '');
    const cells = all.filter((cell) => cell !== '');
    const heading = layout.headings[index] ?? '';
    return {
      index,
      heading,
      rankAs: readHeading(heading),
      cells,
      values: all.map((cell) => signedValue(cell, mark) ?? signedValue(cell, otherMark)),
      isNumeric: mostly({ cells }, (cell) => isFigure(cell) && !isClearlyDay(cell)),
    };
  });
}
