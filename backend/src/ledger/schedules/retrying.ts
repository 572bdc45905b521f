import type { Writer } from '../../common/database/database';

/** Unarchiving, reopening, a role given back, and a place or person back in use. */
export const MAY_FREE_SCHEDULES =
  /^(fund_changed|books_reopened|role_|ownership_|member_(joined|added)|place_changed|person_|people_merged)/;

/** Has the timer look again at once at the fund's automatic schedules that it could not record. */
export async function retryRefusedSchedules(tx: Writer, fund: { id: string; now: string }): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('schedules')
    .set({ dueAt: fund.now })
    .where('fundId', '=', fund.id)
    .where('status', '=', 'open')
    .where('problem', 'is not', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows) tx.announce({ type: 'job' });
}
