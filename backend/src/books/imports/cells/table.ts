import { IMPORT_LIMITS } from '@fundbook/shared';

/** A number is one that the file itself holds as a number, so no decimal mark applies to it. */
export type Cell = string | number;

export interface Row {
  /** Where it starts in the file, from 1. */
  line: number;
  cells: Cell[];
}

export interface Table {
  rows: Row[];
  sheets: string[];
  sheet: string | null;
  encoding: string | null;
  /** The format itself says that money out has a minus. */
  isSigned?: true;
}

export type FileFault =
  | 'empty'
  | 'damaged'
  | 'otherFormat'
  | 'oldWorkbook'
  | 'noSuchSheet'
  | 'noSuchEncoding'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'unpacksTooLarge'
  | 'tooHeavy';

/** The file as a whole cannot be read. */
export class UnreadableFile extends Error {
  constructor(readonly fault: FileFault) {
    super(fault);
  }
}

/** How far down the headings are looked for. Titles and totals get this much room beside the limit on rows. */
export const TOP_ROWS = 100;
const EMPTY_ROWS_LISTED = 1000;

export const cellAt = (cells: Cell[], column: number | null): Cell =>
  column === null ? '' : (cells[column] ?? '');

export const isEmpty = ({ cells }: Row): boolean => cells.length === 0;

/** Gathers rows within the limits, without the empty cells and rows at their ends. */
export class RowCollector {
  private readonly gathered: Row[] = [];
  private emptyRows = 0;

  add(line: number, all: Cell[]): void {
    const cells = all.slice(0, all.findLastIndex((cell) => cell !== '') + 1);
    if (cells.length > IMPORT_LIMITS.columns) throw new UnreadableFile('tooManyColumns');
    if (cells.length === 0) {
      if (this.emptyRows === EMPTY_ROWS_LISTED) return;
      this.emptyRows++;
    }
    this.gathered.push({ line, cells });
    if (this.gathered.length - this.emptyRows > IMPORT_LIMITS.rows + TOP_ROWS)
      throw new UnreadableFile('tooManyRows');
  }

  get rows(): Row[] {
    return this.gathered.slice(0, this.gathered.findLastIndex((row) => !isEmpty(row)) + 1);
  }
}

const UNSTORABLE = /[^\P{Cc}\t\r\n]|\p{Cs}/gu;

export const tidyText = (text: string): string => text.replace(UNSTORABLE, ' ').trim();

/** The sheet of this name, or at this index. */
export function chosenSheet<Sheet extends { name: string }>(sheets: Sheet[], choice: string | number): Sheet {
  const sheet = typeof choice === 'number' ? sheets[choice] : sheets.find(({ name }) => name === choice);
  if (!sheet) throw new UnreadableFile('noSuchSheet');
  return sheet;
}
