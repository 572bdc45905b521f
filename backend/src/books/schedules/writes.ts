import {
  LIMITS,
  msg,
  occurrencesOf,
  plannedEntrySchema,
  runsFrom,
  scheduleChangeBy,
  shiftDay,
  waitingAfter,
  type OccurrenceInput,
  type PlannedEntry,
  type Schedule,
  type ScheduleEvent,
  type ScheduleInput,
  type SchedulePatch,
  type ScheduleTerms,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Writer } from '../../common/database/database';
import { Refusal, invalidField, notFound } from '../../common/errors';
import { discardImages } from '../../common/media/store';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { dayIn } from '../../common/clock';
import { fundsLinkedTo } from '../../ledger/entry-rows';
import { recordEvent } from '../../ledger/events';
import { lockFund, lockFundRows, requirePermission, type LockedFund } from '../../ledger/fund-access';
import {
  openSchedulesOf,
  saveSchedule,
  schedulesById,
  termsOf,
  type StoredSchedule,
} from '../../ledger/schedules/rows';
import { countInFund } from '../../ledger/storage';
import { rehearse, writeWithin } from '../../ledger/writer/writer';
import { additionOf } from './changes';
import { loadSchedule } from './reads';

export function recordScheduleEvent(
  tx: Writer,
  fund: LockedFund,
  type: ScheduleEvent['type'],
  schedule: ScheduleTerms & { id: string },
  previous?: ScheduleTerms,
): Promise<number> {
  return recordEvent(tx, fund, {
    type,
    scheduleId: schedule.id,
    schedule: termsOf(schedule),
    previous: previous ? termsOf(previous) : null,
  });
}

function underEntry({ code, wording, particulars }: Refusal): Refusal {
  const named = Object.entries(particulars.fields ?? {}).map(
    ([field, text]) => [`entry.${field}`, text] as const,
  );
  return new Refusal(code, wording, {
    ...particulars,
    ...(named.length > 0 && { fields: Object.fromEntries(named) }),
  });
}

/** The entry as the writer would store it, so that a schedule meets an entry's rules when it is saved. */
async function plannedEntry(
  tx: Writer,
  caller: Caller,
  fundId: string,
  base: PlannedEntry | Pick<PlannedEntry, 'kind'>,
  edits: OccurrenceInput | undefined,
): Promise<PlannedEntry> {
  // Closed periods and starting balances concern single days, and are met when those are recorded.
  const change = additionOf(fundId, { ...base, date: LIMITS.lastDay }, edits);
  const [written] = await rehearse(tx, { caller, changes: [change], explain: underEntry });
  const entry = plannedEntrySchema.parse(written?.entry);
  return { ...entry, otherSide: entry.otherSide && { ...entry.otherSide, entryId: '' } };
}

async function store(tx: Writer, fund: LockedFund, schedule: StoredSchedule): Promise<void> {
  const { startsOn, endsOn, automatic, timeZone } = schedule;
  if (endsOn && endsOn < startsOn) throw invalidField('endsOn', msg('The end date is before the start date'));
  const most = LIMITS.missedOccurrences;
  const due = automatic ? occurrencesOf([schedule], { to: dayIn(timeZone, fund.now), most: most + 1 }) : [];
  if (due.length > most) {
    throw invalidField(
      'startsOn',
      msg('At most {most, number} missed occurrences can be recorded at once. Choose a later start.', {
        most,
      }),
    );
  }
  await saveSchedule(tx, schedule);
  if ((await openSchedulesOf(tx, fund.id).select('id').execute()).length > LIMITS.schedules)
    throw new Refusal(
      'invalid',
      msg('A fund can have at most {most, number} schedules.', { most: LIMITS.schedules }),
    );
  if (due.length > 0) tx.announce({ type: 'job' });
}

export function addSchedule(caller: Caller, fundId: string, input: ScheduleInput): Promise<Schedule> {
  const { insteadOf, endsOn = null, automatic = false, recordedThrough = null } = input;
  return createOnce(
    caller,
    (tx, id) => loadSchedule(tx, caller, id),
    async (tx) => {
      const linked = await fundsLinkedTo(tx, insteadOf ? [insteadOf.id] : []);
      await lockFundRows(tx, [fundId, input.entry.otherSide?.fundId ?? fundId, ...linked], [caller.userId]);
      const fund = await lockFund(tx, caller, fundId);
      requirePermission('addSchedule', fund);
      const entry = await plannedEntry(tx, caller, fundId, { kind: input.entry.kind }, input.entry);
      const terms = { ...termsOf({ ...input, entry, endsOn, automatic, paused: false }), id: randomUUID() };

      if (insteadOf) {
        const { id: entryId, version } = insteadOf;
        await writeWithin(tx, { caller, changes: [{ type: 'entry_deleted', fundId, entryId, version }] });
        await tx.updateTable('receipts').set({ entryId: terms.id }).where('entryId', '=', entryId).execute();
      }
      await store(tx, fund, {
        ...terms,
        fundId,
        authorId: caller.userId,
        recordedThrough,
        waiting: runsFrom(terms, recordedThrough ? shiftDay(recordedThrough, 1) : terms.startsOn),
        status: 'open',
        refusal: null,
        receipts: [],
        position: await recordScheduleEvent(tx, fund, 'schedule_added', terms),
      });
      return terms.id;
    },
  );
}

/** Locks a schedule's fund, with those that its move reaches now or is about to. */
export async function lockSchedule(tx: Writer, caller: Caller, id: string, otherFundId = '') {
  const [seen] = await schedulesById(tx, [id]);
  if (!seen) throw notFound('schedule');
  await lockFundRows(tx, [seen.fundId, seen.entry.otherSide?.fundId ?? '', otherFundId], [caller.userId]);
  const fund = await lockFund(tx, caller, seen.fundId, 'schedule');
  const [schedule] = await schedulesById(tx, [id]);
  if (!schedule || schedule.status === 'deleted') throw notFound('schedule');
  return { fund, schedule };
}

export function editSchedule(caller: Caller, id: string, patch: SchedulePatch): Promise<Schedule> {
  return caller.db.write(async (tx) => {
    const { fund, schedule: before } = await lockSchedule(tx, caller, id, patch.entry?.otherSide?.fundId);
    requirePermission(scheduleChangeBy(caller.userId, before), fund);
    // It is recorded with its author's rights, which nobody else may put to a new use.
    const takesOver = Object.keys(patch).some((field) => field !== 'paused' && field !== 'endsOn');
    const after = {
      ...before,
      ...patch,
      entry: takesOver ? await plannedEntry(tx, caller, fund.id, before.entry, patch.entry) : before.entry,
      authorId: takesOver ? caller.userId : before.authorId,
    };

    if (after.authorId !== before.authorId || !isDeepStrictEqual(termsOf(after), termsOf(before))) {
      const settled = await tx
        .selectFrom('occurrences')
        .select('date')
        .where('fundId', '=', fund.id)
        .where('scheduleId', '=', id)
        .execute();
      const past = { settled: settled.map(({ date }) => date), recordedThrough: before.recordedThrough };
      const waiting = waitingAfter(before, after, past, dayIn(after.timeZone, fund.now));
      await store(tx, fund, { ...after, waiting, refusal: null });
      await recordScheduleEvent(tx, fund, 'schedule_changed', after, before);
    }
    return loadSchedule(tx, caller, id);
  });
}

export async function removeSchedule(caller: Caller, id: string): Promise<void> {
  const { receipts } = await caller.db.write(async (tx) => {
    const { fund, schedule } = await lockSchedule(tx, caller, id);
    requirePermission(scheduleChangeBy(caller.userId, schedule), fund);
    await saveSchedule(tx, { ...schedule, status: 'deleted', waiting: [], refusal: null });
    await tx.deleteFrom('receipts').where('entryId', '=', id).execute();
    for (const { sizeBytes } of schedule.receipts) await countInFund(tx, fund.id, -sizeBytes);
    await recordScheduleEvent(tx, fund, 'schedule_deleted', schedule);
    return schedule;
  });
  await discardImages(
    caller,
    receipts.map(({ storageKey }) => storageKey),
  );
}
