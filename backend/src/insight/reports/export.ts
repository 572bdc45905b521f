import { csvFileName, msg, type EntryFilter } from '@fundbook/shared';
import { pastCursor } from '../../common/database/expressions';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import { Refusal } from '../../common/errors';
import type { Caller } from '../../common/services';
import { matching } from '../../ledger/entry-filter';
import { loadMemberFund } from '../../ledger/fund-access';
import { csvHeading, csvLines, type CsvFile } from './csv';
import { loadSheet } from './sheet-rows';
import { spool, type Append } from './spool';

/** Other requests get their turn between pieces. */
const ENTRIES_PER_PIECE = 100;
/** Each unfinished export holds a file on disk. */
export const EXPORTS_PER_USER = 4;

async function writeEntries(
  tx: Reader,
  fund: FundRow,
  filter: EntryFilter,
  reader: Pick<Caller, 'userId' | 'language'>,
  append: Append,
): Promise<void> {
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

  await append(csvHeading(titles));
  for (let piece = entries; ;) {
    const rows = await piece.execute();
    await append(csvLines(rows.map(cellsOf)));
    const last = rows[ENTRIES_PER_PIECE - 1];
    if (!last) return;
    piece = entries
      .clearWhere()
      .where(matchingAnyStart)
      .where(pastCursor(['date', 'position'], 'asc', [last.date, last.position]));
  }
}

/**
 * Exports entries, oldest first, from one snapshot. They go to disk before they are sent, so a slow reader
 * holds no database connection, and one export at a time, so a connection stays free for searches.
 */
export function createExporter() {
  let lastInLine: Promise<unknown> = Promise.resolve();
  const unfinished = new Set<{ userId: string }>();

  function takeSlot(userId: string): () => void {
    if ([...unfinished].filter((slot) => slot.userId === userId).length >= EXPORTS_PER_USER) {
      const message = msg('Too many exports at once: the limit is {most}. Wait for one to finish.', {
        most: EXPORTS_PER_USER,
      });
      throw new Refusal('rate_limited', message, { retryAfterSeconds: 10 });
    }
    const slot = { userId };
    unfinished.add(slot);
    return () => unfinished.delete(slot);
  }

  return async (
    { db, userId, language }: Caller,
    fundId: string,
    filter: EntryFilter,
    isWanted: () => boolean,
  ): Promise<CsvFile> => {
    await loadMemberFund(db.direct, userId, fundId);
    const release = takeSlot(userId);
    const turn = lastInLine.then(() =>
      spool((append) =>
        db.scan(async (tx) => {
          const fund = await loadMemberFund(tx, userId, fundId);
          await writeEntries(tx, fund, filter, { userId, language }, async (text) => {
            if (!isWanted()) throw new Refusal('invalid', msg('The download was cancelled.'));
            await append(text);
          });
          return csvFileName(fund.name, filter);
        }),
      ),
    );
    lastInLine = turn.then(({ body }) => void body.once('close', release), release);
    const { result: name, body, size } = await turn;
    return { name, body, size };
  };
}
