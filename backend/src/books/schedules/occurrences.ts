import { occurrenceOn, type OccurrenceInput, type OccurrenceKey, type SkipEvent } from '@fundbook/shared';
import { notFound } from '../../common/errors';
import type { Caller } from '../../common/services';
import { recordEvent } from '../../ledger/events';
import { requirePermission } from '../../ledger/fund-access';
import { Agenda, reopenOccurrence } from '../../ledger/schedules/agenda';
import { schedulesById, termsOf } from '../../ledger/schedules/rows';
import type { Written } from '../../ledger/writer/changes';
import { writeOne } from '../entries/writes';
import { additionOf } from './changes';
import { lockSchedule } from './writes';

/** The writer decides whether it still waits, so it can be read before the lock. */
export async function recordOccurrence(
  caller: Caller,
  { scheduleId, date }: OccurrenceKey,
  asked: OccurrenceInput,
  key?: string,
): Promise<Written> {
  const [schedule] = await schedulesById(caller.db.direct, [scheduleId]);
  if (!schedule) throw notFound('schedule');
  const planned = occurrenceOn(schedule, date)?.entry ?? { ...schedule.entry, date };
  return writeOne(caller, {
    ...additionOf(schedule.fundId, planned, asked),
    key,
    occurrence: { scheduleId, date, asked },
  });
}

/** Skips an occurrence, or lets a skipped one wait again. Doing either twice changes nothing. */
export function changeSkip(caller: Caller, key: OccurrenceKey, type: SkipEvent['type']): Promise<void> {
  return caller.db.write(async (tx) => {
    const { fund, schedule } = await lockSchedule(tx, caller, key.scheduleId);
    requirePermission('addEntry', fund);
    const agenda = await Agenda.load(tx, [key]);
    const skipped = agenda.findSkipped(key);
    if (Boolean(skipped) === (type === 'occurrence_skipped')) return;

    if (skipped) await reopenOccurrence(tx, skipped);
    else {
      agenda.claim({ ...key, fundId: fund.id, entryId: null, actorId: fund.actorId, actorName: '' });
      await agenda.store(tx);
    }
    await recordEvent(tx, fund, { type, ...key, schedule: termsOf(schedule) });
  });
}
