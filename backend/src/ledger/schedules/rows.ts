import {
  nextOccurrence,
  plannedEntrySchema,
  runsSchema,
  type FundSchedule,
  type ScheduleTerms,
} from '@fundbook/shared';
import { readByEach } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import type { ScheduleRow } from '../../common/database/tables';
import { startOfDayIn } from '../../common/time-zones';
import { loadReceipts } from '../entry-rows';

export type StoredSchedule = FundSchedule & Pick<ScheduleRow, 'status' | 'recordedThrough' | 'position'>;

export function termsOf({
  entry,
  every,
  startsOn,
  endsOn,
  automatic,
  timeZone,
  paused,
}: ScheduleTerms): ScheduleTerms {
  return { entry, every, startsOn, endsOn, automatic, timeZone, paused };
}

/** Until it is recorded, a bill's receipts have its id for their `entryId`. */
export async function decodeSchedules(tx: Reader, rows: ScheduleRow[]): Promise<StoredSchedule[]> {
  const receiptsOf = await loadReceipts(tx, rows);
  return rows.map(({ problem, refusedThrough: through, ...row }) => ({
    ...row,
    refusal: problem && through ? { problem, through } : null,
    entry: plannedEntrySchema.parse(JSON.parse(row.entry)),
    waiting: runsSchema.parse(JSON.parse(row.waiting)),
    automatic: row.automatic === 1,
    paused: row.paused === 1,
    receipts: receiptsOf(row.id),
  }));
}

export const openSchedulesOf = (tx: Reader, fundId: string) =>
  tx.selectFrom('schedules').where('fundId', '=', fundId).where('status', '=', 'open');

export async function readSchedules(tx: Reader, fundId: string): Promise<StoredSchedule[]> {
  return decodeSchedules(tx, await openSchedulesOf(tx, fundId).selectAll().orderBy('position').execute());
}

/** Those that are over or deleted too. */
export async function schedulesById(tx: Reader, ids: string[]): Promise<StoredSchedule[]> {
  const read = (some: string[]) => tx.selectFrom('schedules').selectAll().where('id', 'in', some).execute();
  return decodeSchedules(tx, await readByEach(ids, read));
}

/** When an automatic schedule's first waiting day, from `from` on, begins. */
export function dueAtOf(schedule: FundSchedule, from?: string): string | null {
  const next = schedule.automatic && !schedule.paused && nextOccurrence(schedule, from);
  return next ? startOfDayIn(schedule.timeZone, next.date) : null;
}

export async function saveSchedule(
  tx: Writer,
  schedule: StoredSchedule,
  dueAt = dueAtOf(schedule),
): Promise<void> {
  const { id, fundId, authorId, entry, waiting, automatic, paused, recordedThrough, position } = schedule;
  const row: ScheduleRow = {
    ...termsOf(schedule),
    ...{ id, fundId, authorId, recordedThrough, position, dueAt },
    entry: JSON.stringify(entry),
    waiting: JSON.stringify(waiting),
    automatic: automatic ? 1 : 0,
    paused: paused ? 1 : 0,
    problem: schedule.refusal?.problem ?? null,
    refusedThrough: schedule.refusal?.through ?? null,
    status: schedule.status === 'deleted' ? 'deleted' : paused || waiting.length > 0 ? 'open' : 'over',
  };
  await tx
    .insertInto('schedules')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}
