import { toAmount, type Hundredths } from '@fundbook/shared';
import { stringify } from 'csv-stringify/sync';
import type { Readable } from 'node:stream';
import { withFormulaGuards } from '../../ledger/entry-sheet';

export interface CsvFile {
  name: string;
  body: Readable;
  size: number;
}

/** Money is a bigint and is written as a number. Every string is text. */
export type Cell = string | Hundredths | null;

export function csvLines(rows: Cell[][]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { bigint: toAmount, string: withFormulaGuards },
  });
}

/** Without the byte-order mark, Excel does not read the file as UTF-8. */
export const csvHeading = (titles: string[]): string => `\ufeff${csvLines([titles])}`;
