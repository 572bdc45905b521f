import type { SheetStyle } from '@fundbook/shared';
import { Readable } from 'node:stream';
import { writeCsv } from './csv';
import type { Download, Sheet } from './sheet';
import { spool } from './spool';
import { makeWorkbook, packSheet } from './workbook';

/** Lends a sheet for as long as its rows can be read, such as inside a transaction. */
type SheetSource = <T>(take: (fileName: string, sheet: Sheet) => Promise<T>) => Promise<T>;

export async function sheetFile(style: SheetStyle, lend: SheetSource): Promise<Download> {
  if (style.format === 'xlsx') {
    const { name, packed } = await lend(async (name, sheet) => ({ name, packed: await packSheet(sheet) }));
    const bytes = await makeWorkbook([packed]);
    return { name, ending: 'xlsx', body: Readable.from(bytes), size: bytes.length };
  }
  const { result, ...file } = await spool((append) =>
    lend((name, sheet) => writeCsv(sheet, style, append).then(() => name)),
  );
  return { name: result, ending: 'csv', ...file };
}
