// The thread that lays out workbooks.
import { toAmount } from '@fundbook/shared';
import { deserialize } from 'node:v8';
import { parentPort } from 'node:worker_threads';
import writeWorkbook, { type CellObject, type Row } from 'write-excel-file/node';
import type { Cell } from './sheet';
import type { PackedSheet } from './workbook';

/** A spreadsheet rounds a longer number, so that is written as text. */
const EXACT_DIGITS = 15;
const [NARROWEST, WIDEST] = [11, 44];
/** For a filter's button, and for digits being wider than the average letter. */
const SPARE_WIDTH = 4;

const HEADING = { fontWeight: 'bold', backgroundColor: '#eff6ff', bottomBorderStyle: 'thin' } as const;
const TOTAL = { fontWeight: 'bold', topBorderStyle: 'thin' } as const;

/** Marked as text, so that it stays text when someone edits it. */
const textCell = (value: string): CellObject =>
  value.includes('\n') ? { value, format: '@', wrap: true } : { value, format: '@' };

function numberCell(decimal: string): CellObject {
  if (decimal.replace(/\D/g, '').length > EXACT_DIGITS) return { ...textCell(decimal), align: 'right' };
  const places = decimal.split('.')[1]?.length;
  return { value: Number(decimal), format: places ? `#,##0.${'0'.repeat(places)}` : '#,##0' };
}

function toCell(cell: Cell): CellObject | null {
  if (cell === null || cell === '') return null;
  if (typeof cell === 'string') return textCell(cell);
  if (typeof cell === 'bigint') return numberCell(toAmount(cell));
  return 'day' in cell ? { value: new Date(cell.day), format: 'yyyy-mm-dd' } : numberCell(cell.decimal);
}

/** A figure too wide for its column would show as "###". */
function widthOf(cell: CellObject | null | undefined): number {
  const value = cell?.value;
  if (typeof value === 'number') return Math.ceil(value.toFixed().length * (4 / 3)) + 3;
  return typeof value === 'string' ? value.length : 0;
}

function layOut({
  name,
  title,
  subtitle,
  isRightToLeft,
  headings,
  pieces,
  totals = [],
  notes = [],
}: PackedSheet) {
  const cellsOf = (rows: Cell[][]) => rows.map((cells) => cells.map(toCell));
  const body = pieces.flatMap((bytes) => cellsOf(deserialize(bytes)));
  const [sums, under] = [cellsOf(totals), cellsOf(notes)];
  const table = [...body, ...sums, ...under];
  const holdsNumbers = (column: number) => table.some((cells) => typeof cells[column]?.value === 'number');
  const top: Row[] = [
    [{ ...textCell(title), fontWeight: 'bold', fontSize: 14 }],
    [{ ...textCell(subtitle), textColor: '#374151', height: 24, alignVertical: 'top' }],
    headings.map((value, column) => ({
      value,
      ...HEADING,
      // Indented, to stay clear of the filter's button.
      ...(holdsNumbers(column) && { align: 'right', indent: isRightToLeft ? 0 : 2 }),
    })),
  ];
  return {
    sheet: name,
    data: [
      ...top,
      ...body,
      ...sums.map((cells) => cells.map((cell) => ({ ...cell, ...TOTAL }))),
      ...(under.length > 0 ? [[], ...under] : []),
    ],
    columns: headings.map(({ length }, column) => {
      const longest = table.reduce((most, cells) => Math.max(most, widthOf(cells[column])), length + 2);
      return { width: Math.min(WIDEST, Math.max(NARROWEST, longest)) + SPARE_WIDTH };
    }),
    stickyRowsCount: top.length,
    autoFilter: body.length > 0 && {
      from: { row: top.length, column: 1 },
      to: { row: top.length + body.length, column: headings.length },
    },
    rightToLeft: isRightToLeft,
    orientation: 'landscape' as const,
  };
}

parentPort?.on('message', (sheets: PackedSheet[]) => {
  void writeWorkbook(sheets.map(layOut))
    .toBuffer()
    .then((bytes) => parentPort?.postMessage(bytes));
});
