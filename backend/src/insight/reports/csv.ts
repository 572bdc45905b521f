import { toAmount, type Hundredths } from '@fundbook/shared';
import { stringify } from 'csv-stringify/sync';
import type { Readable } from 'node:stream';

export interface CsvFile {
  name: string;
  body: Readable;
  size: number;
}

/** Money is a bigint and is written as a number. Every string is text. */
export type Cell = string | Hundredths | null;

/**
 * Where a spreadsheet could find the start of a formula, full-width signs included. Excel in many locales
 * splits at semicolons, and then ignores our quotes, so a cell can also start after one or after a line break.
 */
const BEFORE_FORMULA = /(^|[;\r\n])(?=(?:[\p{Zs}\p{Cf}"]|[^\P{Cc}\r\n])*[-=+@−－＝＋＠﹣﹦﹢﹫])/gu;

export function csvLines(rows: Cell[][]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { bigint: toAmount, string: (text) => text.replace(BEFORE_FORMULA, "$1'") },
  });
}

/** Without the byte-order mark, Excel does not read the file as UTF-8. */
export const csvHeading = (titles: string[]): string => `\ufeff${csvLines([titles])}`;
