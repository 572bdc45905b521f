import { IMPORT_LIMITS } from '@fundbook/shared';
import { unzipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { looksLikeEntry } from '../reading/layout';
import { countWhere } from '../reading/ranking';
import {
  RowCollector,
  TOP_ROWS,
  UnreadableFile,
  chosenSheet,
  tidyText,
  type Cell,
  type Table,
} from './table';

/** Adds up the sizes that the archive declares. The reader gives no part more room than it declared. */
function unpackedBytes(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      total += Math.max(size, originalSize);
      return false;
    },
  });
  return total;
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return tidyText(String(value ?? ''));
  // A date is a float too, and midnight can come a moment early.
  return new Date(value.getTime() + 500).toJSON()?.slice(0, 10) ?? '#';
}

async function sheetsIn(bytes: Uint8Array) {
  try {
    if (unpackedBytes(bytes) > IMPORT_LIMITS.unpackedBytes) throw new UnreadableFile('unpacksTooLarge');
    const sheets = await readSheets(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      data,
      entries: countWhere(data.slice(0, TOP_ROWS), (cells) => looksLikeEntry(cells.map(toCell))),
    }));
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile('damaged');
  }
}

/** Reads the chosen sheet of an XLSX file, or else the first that is no cover or summary. */
export async function readWorkbook(bytes: Uint8Array, choice?: string | number | null): Promise<Table> {
  const sheets = await sheetsIn(bytes);
  const most = Math.max(...sheets.map(({ entries }) => entries));
  const { name, data } = chosenSheet(
    sheets,
    choice ?? sheets.findIndex(({ entries }) => entries * 2 > most || most === 0),
  );
  const collector = new RowCollector();
  data.forEach((cells, index) => collector.add(index + 1, cells.map(toCell)));
  return { rows: collector.rows, sheets: sheets.map((sheet) => sheet.name), sheet: name, encoding: null };
}
