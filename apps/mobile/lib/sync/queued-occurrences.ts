import { runHolding, withDay, withoutDay, type FundSchedule, type OccurrenceKey } from '@fundbook/shared';
import type { PendingChange } from './pending-change';

export const occurrenceOf = ({ table, payload }: PendingChange): OccurrenceKey | undefined =>
  table === 'receipts' ? undefined : payload.occurrence;

/**
 * Plays the queue on schedules as the server will. An entry for an occurrence that someone else has settled is
 * bound to be refused, so it is `overtaken`, and must not count beside theirs.
 */
export function playOnSchedules(schedules: FundSchedule[], changes: PendingChange[]) {
  const overtaken = new Set<PendingChange>();
  if (!changes.some(occurrenceOf)) return { schedules, overtaken };
  const byId = new Map(schedules.map((schedule) => [schedule.id, schedule]));
  for (const change of changes) {
    const { scheduleId, date } = occurrenceOf(change) ?? {};
    if (!scheduleId || !date) continue;
    const schedule = byId.get(scheduleId);
    if (schedule && change.op === 'delete')
      byId.set(scheduleId, {
        ...schedule,
        waiting: withDay(schedule.waiting, date, change.payload.entry.amount),
      });
    else if (schedule && runHolding(schedule.waiting, date))
      byId.set(scheduleId, { ...schedule, waiting: withoutDay(schedule.waiting, date) });
    else overtaken.add(change);
  }
  return { schedules: [...byId.values()], overtaken };
}
