import { Tally, netOf } from '@fundbook/shared';
import type { Writer } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import { decodeRow } from '../entry-rows';
import { bytesOf, bytesOfEntry, plusBytes } from '../storage';
import { addToTotals } from '../totals/kept-totals';
import { reopenOccurrencesOf } from '../schedules/agenda';

const REVISIONS_PER_STEP = 500;

/**
 * Erases some of the latest revisions after `since`, and the entries that they added, as if they had never been.
 * Only for a job that has held the fund since then, and only added, so that nobody has seen them. Answers whether any are left.
 */
export async function takeBackLatest(tx: Writer, fund: FundRow, since: number): Promise<boolean> {
  const revision = Math.max(since, fund.revision - REVISIONS_PER_STEP);
  const events = await tx
    .deleteFrom('events')
    .where('fundId', '=', fund.id)
    .where('revision', '>', revision)
    .returning(['entryId', 'detail'])
    .execute();
  const ids = events.flatMap(({ entryId }) => entryId ?? []);
  await reopenOccurrencesOf(tx, ids, since);
  const rows =
    ids.length > 0 ? await tx.deleteFrom('entries').where('id', 'in', ids).returningAll().execute() : [];
  const [tally, flow] = [new Tally(), { income: fund.income, expense: fund.expense }];
  for (const row of rows) {
    tally.count(decodeRow(row), -1);
    flow[row.kind] -= row.amount;
  }
  const freed = [...rows.map(bytesOfEntry), ...events.map(({ detail }) => bytesOf(detail))];
  await addToTotals(tx, new Map([[fund.id, tally]]));
  await tx
    .updateTable('funds')
    .set({
      ...flow,
      balance: netOf(flow),
      revision,
      ...plusBytes(freed.reduce((sum, bytes) => sum - bytes, 0)),
    })
    .where('id', '=', fund.id)
    .execute();
  return revision > since;
}
