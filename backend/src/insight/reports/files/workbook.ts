import { LIMITS, msg } from '@fundbook/shared';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { serialize } from 'node:v8';
import { Refusal } from '../../../common/errors';
import { Overrun, createThread } from '../../../common/thread';
import type { Cell, Sheet } from './sheet';

/** A sheet whose rows wait as bytes, which take little room and reach the thread without a pause. */
export type PackedSheet = Omit<Sheet, 'pieces'> & { pieces: Uint8Array[] };

const HEAP_MEGABYTES = 400;
const LARGE_BYTES = 512 * 1024;
/** Excel calls a file with a longer cell damaged. */
const LONGEST_CELL = 32_767;

const onThread = createThread<PackedSheet[], Uint8Array>(
  new URL('./workbook-thread.mjs', import.meta.url),
  HEAP_MEGABYTES,
);

export class TooLargeForWorkbook extends Refusal {
  constructor() {
    super(
      'too_large',
      msg(
        'A workbook holds at most {rows, number} rows, {megabytes} MB of text, and {characters, number} characters in a cell. Choose fewer dates, or export CSV.',
        { rows: LIMITS.workbookRows, megabytes: LIMITS.workbookBytes / 2 ** 20, characters: LONGEST_CELL },
      ),
    );
  }
}

const isTooLong = (cell: Cell) => typeof cell === 'string' && cell.length > LONGEST_CELL;

export async function packSheet(sheet: Sheet): Promise<PackedSheet> {
  const pieces: Uint8Array[] = [];
  let [count, size] = [0, 0];
  for await (const rows of sheet.pieces) {
    const bytes = serialize(rows);
    count += rows.length;
    size += bytes.length;
    if (count > LIMITS.workbookRows || size > LIMITS.workbookBytes || rows.flat().some(isTooLong))
      throw new TooLargeForWorkbook();
    pieces.push(bytes);
    await nextTurn();
  }
  return { ...sheet, pieces };
}

export async function makeWorkbook(sheets: PackedSheet[]): Promise<Buffer> {
  const size = sheets.flatMap(({ pieces }) => pieces).reduce((sum, { length }) => sum + length, 0);
  const bytes = await onThread(sheets, { isLarge: size > LARGE_BYTES }).catch((error: unknown) => {
    throw error instanceof Overrun ? new TooLargeForWorkbook() : error;
  });
  return Buffer.from(bytes);
}
