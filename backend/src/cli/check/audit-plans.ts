import { runHolding } from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import { decodeSchedules, dueAtOf, openSchedulesOf } from '../../ledger/schedules/rows';

/** No occurrence is both settled and waiting, each recorded one has its entry, and the timer knows of all that it should. */
export async function auditPlans(
  tx: Reader,
  fundId: string,
  report: (problem: string) => void,
): Promise<void> {
  const settled = tx.selectFrom('occurrences').select(['scheduleId', 'date']).where('fundId', '=', fundId);
  const rows = await openSchedulesOf(tx, fundId).selectAll().execute();
  for (const [index, schedule] of (await decodeSchedules(tx, rows)).entries()) {
    for (const { date } of await settled.where('scheduleId', '=', schedule.id).execute())
      if (runHolding(schedule.waiting, date))
        report(`schedule ${schedule.id} still waits for ${date}, which is settled`);
    if (dueAtOf(schedule) && !rows[index]?.dueAt)
      report(`schedule ${schedule.id} is automatic, but will never be run`);
  }

  const lost = settled
    .where('entryId', 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('entries').select('id').whereRef('entries.id', '=', 'occurrences.entryId'))),
    );
  for (const { scheduleId, date } of await lost.execute())
    report(`schedule ${scheduleId} was recorded for ${date}, but its entry is missing`);

  const astray = tx
    .selectFrom('budgets')
    .select('id')
    .where('fundId', '=', fundId)
    .where('categoryId', 'is not', null)
    .where('categoryId', 'not in', tx.selectFrom('categories').select('id').where('fundId', '=', fundId));
  for (const { id } of await astray.execute()) report(`budget ${id} names none of its categories`);
}
