// Which way each row's money goes. A file's habits with signs are learnt once, from all its rows.
import type { Columns, EntryKind } from '@fundbook/shared';
import { cellAt, type Cell } from '../cells/table';
import { isZero, readFigure, type Figure } from './amounts';
import { countWhere } from './ranking';
import { kindNamed } from './vocabulary';

/** A cell of money that is not empty or zero. */
export interface Sum {
  cell: Cell;
  figure: Figure | undefined;
  /** What its column, or the kind beside it, says. */
  stated: EntryKind | undefined;
}

export const opposite = (kind: EntryKind): EntryKind => (kind === 'income' ? 'expense' : 'income');

/** CR and DR mean the same in a column of their own as behind the amount. */
export const isSideMark = (cell: Cell): boolean => /^[cd]r$/i.test(String(cell));

export function sumsIn(cells: Cell[], columns: Columns): Sum[] {
  const sums: Sum[] = [];
  function add(column: number | null, stated: EntryKind | undefined): void {
    const cell = cellAt(cells, column);
    const figure = readFigure(cell);
    if (cell !== '' && !(figure && isZero(figure))) sums.push({ cell, figure, stated });
  }
  const word = cellAt(cells, columns.kind);
  add(columns.amount, word ? kindNamed(word) : undefined);
  const [{ figure, stated } = {}] = sums;
  if (figure && !figure.sign && isSideMark(word)) figure.kind = stated;
  add(columns.income, 'income');
  add(columns.expense, 'expense');
  return sums;
}

export interface SignHabits {
  /** What a bare figure is, where the file shows it. */
  positiveIs: EntryKind | undefined;
  usesMinus: boolean;
  /** Whether a minus on a sum of this kind is only the file's way of writing it, and not a reversal. */
  writesMinus: Record<EntryKind, boolean>;
}

export function learnSigns(sums: Sum[]): SignHabits {
  const count = (kind: EntryKind, hasMinus: boolean) =>
    countWhere(sums, ({ stated, figure }) => stated === kind && figure && (figure.sign === '-') === hasMinus);
  const writesMinus = {
    expense: count('expense', true) >= Math.max(1, count('expense', false)),
    // As a card's statement has it: charges plain, and every payment with a minus.
    income: count('income', true) > 0 && count('income', false) === 0 && count('expense', false) > 0,
  };
  // A card's statement marks only the credits, with CR or a plus.
  const sides = new Set(sums.flatMap(({ figure }) => figure?.kind ?? (figure?.sign === '+' ? 'income' : [])));
  const usesMinus = sums.some(({ figure }) => figure?.sign === '-');
  const [side] = sides;
  if (side && sides.size === 1 && !usesMinus) return { writesMinus, usesMinus, positiveIs: opposite(side) };
  if (writesMinus.income && !writesMinus.expense) return { writesMinus, usesMinus, positiveIs: 'expense' };
  const isSigned = writesMinus.expense || sums.some(({ stated, figure }) => !stated && figure?.sign === '-');
  return { writesMinus, usesMinus, positiveIs: isSigned ? 'income' : undefined };
}

export function kindOf(
  { figure, stated }: Sum,
  { positiveIs, writesMinus, usesMinus }: SignHabits,
): EntryKind | undefined {
  if (figure?.kind) return figure.kind;
  const hasMinus = figure?.sign === '-';
  if (stated) return hasMinus && !writesMinus[stated] ? opposite(stated) : stated;
  if (figure?.sign === '+' && !usesMinus) return 'income';
  return positiveIs && hasMinus ? opposite(positiveIs) : positiveIs;
}
