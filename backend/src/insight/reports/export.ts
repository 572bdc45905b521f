import {
  FILE_NAMES,
  LIMITS,
  inLanguage,
  isUnfiltered,
  rangeText,
  t,
  type EntryFilter,
  type SheetStyle,
} from '@fundbook/shared';
import { pastCursor } from '../../common/database/expressions';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import type { Caller } from '../../common/services';
import { matching } from '../../ledger/entry-filter';
import { loadMemberFund } from '../../ledger/fund-access';
import { titled, type Download, type Sheet } from './files/sheet';
import { sheetFile } from './files/sheet-file';
import type { Turn } from './files/turns';
import { TooLargeForWorkbook } from './files/workbook';
import { loadSheet } from './sheet-rows';

const ENTRIES_PER_PIECE = 250;

/** Oldest first. Its rows are read as they are taken, so take them inside the transaction. */
export async function entriesSheet(
  tx: Reader,
  fund: FundRow,
  filter: EntryFilter,
  reader: Pick<Caller, 'userId' | 'language'>,
  { requireWanted }: Turn,
): Promise<Sheet> {
  const { titles, cellsOf } = await loadSheet(tx, fund, reader);
  const entries = tx
    .selectFrom('entries')
    .selectAll()
    .where(await matching(tx, fund.id, filter))
    .orderBy('date')
    .orderBy('position')
    .limit(ENTRIES_PER_PIECE);

  // The cursor takes the place of `from`, or the database may seek to `from` again for every piece.
  const matchingAnyStart = await matching(tx, fund.id, { ...filter, from: undefined });

  async function* pieces() {
    for (let piece = entries; ;) {
      requireWanted();
      const rows = await piece.execute();
      yield rows.map(cellsOf);
      const last = rows[ENTRIES_PER_PIECE - 1];
      if (!last) return;
      piece = entries
        .clearWhere()
        .where(matchingAnyStart)
        .where(pastCursor(['date', 'position'], 'asc', [last.date, last.position]));
    }
  }
  const isWhole = isUnfiltered({ ...filter, from: undefined, to: undefined });
  return inLanguage(reader.language, () => ({
    ...titled(fund.name, isWhole ? t('Entries') : t('Filtered entries'), rangeText(filter), fund.currency),
    headings: titles,
    pieces: pieces(),
  }));
}

export async function fitsWorkbook(tx: Reader, fundId: string, filter: EntryFilter): Promise<boolean> {
  const spare = await tx
    .selectFrom('entries')
    .select('position')
    .where(await matching(tx, fundId, filter))
    .limit(1)
    .offset(LIMITS.workbookRows)
    .executeTakeFirst();
  return spare === undefined;
}

/** From one snapshot. The file is whole before it is sent, so a slow reader holds no database connection. */
export async function exportEntries(
  caller: Caller,
  fundId: string,
  { format, decimalMark, delimiter, ...filter }: EntryFilter & SheetStyle,
  turn: Turn,
): Promise<Download> {
  const { db, userId } = caller;
  await loadMemberFund(db.direct, userId, fundId);
  if (format === 'xlsx' && !(await db.scan((tx) => fitsWorkbook(tx, fundId, filter))))
    throw new TooLargeForWorkbook();
  return turn.inLine(userId, () =>
    sheetFile({ format, decimalMark, delimiter }, (take) =>
      db.scan(async (tx) => {
        const fund = await loadMemberFund(tx, userId, fundId);
        return take(
          FILE_NAMES.entries(fund.name, filter),
          await entriesSheet(tx, fund, filter, caller, turn),
        );
      }),
    ),
  );
}
