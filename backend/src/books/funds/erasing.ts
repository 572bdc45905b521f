import { sql } from 'kysely';
import * as z from 'zod';
import { statementChunks } from '../../common/database/chunks';
import type { Writer } from '../../common/database/database';
import { pastCursor } from '../../common/database/expressions';
import { emptyWriteAheadLog } from '../../common/database/write-ahead-log';
import { defineJob } from '../../common/jobs/job';
import { discardImages } from '../../common/media/store';
import { lockFundRows } from '../../ledger/fund-access';
import { TOTAL_KEY } from '../../ledger/totals/kept-totals';

/** The tables that grow with a fund, each with its key after `fundId`. The others go with the fund's own row. */
const LARGE_TABLES = {
  entries: ['deleted', 'date', 'position'],
  totals: [...TOTAL_KEY],
  events: ['revision'],
  occurrences: ['scheduleId', 'date'],
  schedules: ['status', 'position'],
  rates: ['personId', 'planId', 'holdsFrom'],
  chargeLines: ['personId', 'chargeId'],
  importParts: ['bundleId', 'position'],
};
const ROWS_PER_STEP = 250;
/** Each is up to half a megabyte. */
const IMPORT_PARTS_PER_STEP = 4;

/** Answers whether any are left. */
async function deleteSomeRows(tx: Writer, fundId: string, table: string, key: string[]): Promise<boolean> {
  const count = table === 'importParts' ? IMPORT_PARTS_PER_STEP : ROWS_PER_STEP;
  const rowsOfFund = sql`from ${sql.table(table)} where "fundId" = ${fundId}`;
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const {
    rows: [firstKept],
  } = await sql<
    Record<string, string | number>
  >`select ${columns} ${rowsOfFund} order by ${columns} limit 1 offset ${count}`.execute(tx);
  const isBefore = firstKept ? pastCursor(key, 'desc', Object.values(firstKept)) : sql`true`;
  await sql`delete ${rowsOfFund} and ${isBefore}`.execute(tx);
  return firstKept !== undefined;
}

/** Erases the deleted funds of one owner. A deleted fund is one with no member, which nobody can reach. */
export const eraseFundsJob = defineJob({
  type: 'erase-funds',
  state: z.object({ ownerId: z.string(), imageKeys: z.array(z.string()), isLastStep: z.boolean() }),
  async beforeStep(services, { imageKeys, isLastStep }) {
    await discardImages(services, imageKeys);
    if (isLastStep) await emptyWriteAheadLog(services);
  },
  async step(tx, { ownerId, isLastStep }) {
    if (isLastStep) return null;
    const fund = await tx
      .selectFrom('funds')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where('memberCount', '=', 0)
      .limit(1)
      .executeTakeFirst();
    if (!fund) return { ownerId, imageKeys: [], isLastStep: true };
    await lockFundRows(tx, [fund.id]);

    const someReceipts = tx
      .selectFrom('receipts')
      .select('id')
      .where('fundId', '=', fund.id)
      .limit(ROWS_PER_STEP);
    const receipts = await tx
      .deleteFrom('receipts')
      .where('id', 'in', someReceipts)
      .returning('storageKey')
      .execute();
    let hasMore = receipts.length === ROWS_PER_STEP;
    for (const [table, key] of Object.entries(LARGE_TABLES)) {
      if (await deleteSomeRows(tx, fund.id, table, key)) hasMore = true;
    }
    if (!hasMore) await tx.deleteFrom('funds').where('id', '=', fund.id).execute();
    return { ownerId, imageKeys: receipts.map(({ storageKey }) => storageKey), isLastStep: false };
  },
});

/** Puts locked funds out of everyone's reach at once. Answers the job that erases them, and these images too. */
export async function deleteFunds(
  tx: Writer,
  ownerId: string,
  fundIds: string[],
  imageKeys: string[] = [],
): Promise<string> {
  for (const ids of statementChunks(fundIds)) {
    await tx.deleteFrom('memberships').where('fundId', 'in', ids).execute();
    await tx.deleteFrom('invites').where('fundId', 'in', ids).execute();
    await tx
      .updateTable('funds')
      .set({ memberCount: 0, status: 'archived' })
      .where('id', 'in', ids)
      .execute();
  }
  for (const fundId of fundIds) tx.announce({ type: 'fund', fundId });
  return eraseFundsJob.add(tx, { ownerId, imageKeys, isLastStep: false });
}
