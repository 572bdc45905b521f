import { toAmount, type SheetStyle } from '@fundbook/shared';
import { stringify } from 'csv-stringify/sync';
import { withFormulaGuards } from '../../../ledger/entry-sheet';
import type { Cell, Sheet } from './sheet';
import type { Append } from './spool';

function csvLines(rows: Cell[][], { decimalMark = '.', delimiter }: SheetStyle): string {
  function written(cell: Cell): string {
    if (cell === null) return '';
    if (typeof cell === 'string') return withFormulaGuards(cell);
    if (typeof cell === 'bigint') return toAmount(cell).replace('.', decimalMark);
    return 'day' in cell ? cell.day : cell.decimal.replace('.', decimalMark);
  }
  return stringify(
    rows.map((cells) => cells.map(written)),
    {
      delimiter: delimiter ?? (decimalMark === ',' ? ';' : ','),
      record_delimiter: 'windows',
      quoted_match: /[;\t\r\n]/,
    },
  );
}

export async function writeCsv(sheet: Sheet, style: SheetStyle, append: Append): Promise<void> {
  const { headings, pieces, totals = [], facts = [] } = sheet;
  const same = facts.map(([, cell]) => cell);
  const lines = (rows: Cell[][]) =>
    csvLines(
      rows.map((cells) => cells.concat(same)),
      style,
    );
  // Without the byte-order mark, Excel does not read the file as UTF-8.
  await append(`\ufeff${csvLines([[...headings, ...facts.map(([heading]) => heading)]], style)}`);
  for await (const rows of pieces) await append(lines(rows));
  await append(lines(totals));
}
