import {
  LIMITS,
  occurrencesOf,
  problemOf,
  shiftDay,
  stopsAutomatic,
  type FundSchedule,
  type ScheduleProblem,
} from '@fundbook/shared';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS, dayIn, instantFrom, type Clock } from '../../common/clock';
import type { Reader, Writer } from '../../common/database/database';
import { pastCursor } from '../../common/database/expressions';
import { Refusal } from '../../common/errors';
import { Busy } from '../../common/jobs/busy';
import type { Services } from '../../common/services';
import { recordEvent } from '../../ledger/events';
import { lockFundRows } from '../../ledger/fund-access';
import { dueAtOf, saveSchedule, schedulesById } from '../../ledger/schedules/rows';
import { writeBatch } from '../../ledger/writer/writer';
import { additionOf } from './changes';
import { readSurroundings } from './reads';

/** For what no event in its own fund frees, such as a move into a fund that was archived. */
const RETRY_MS = 60 * MINUTE_MS;
const PAGE = 200;

function problemIn({ code, particulars }: Refusal, { entry, fundId }: FundSchedule): ScheduleProblem {
  if (particulars.fields?.beforeOpening) return 'before_opening';
  const leavesFund = entry.otherSide && entry.otherSide.fundId !== fundId;
  return leavesFund && (code !== 'invalid' || !particulars.fields?.amount) ? 'other_fund' : 'refused';
}

/** Records what has fallen due, with its author's rights. What cannot be recorded waits, and holds up nothing else. */
async function catchUp(tx: Writer, clock: Clock, id: string): Promise<void> {
  const read = async () => (await schedulesById(tx, [id]))[0];
  const seen = await read();
  const funds = await lockFundRows(tx, seen ? [seen.fundId, seen.entry.otherSide?.fundId ?? ''] : []);
  const schedule = await read();
  const fund = funds.find((locked) => locked.id === schedule?.fundId);
  if (!fund || !schedule?.automatic || schedule.paused) return;

  const now = instantFrom(clock);
  const today = dayIn(schedule.timeZone, now);
  const around = await readSurroundings(tx, fund);
  const due = occurrencesOf([schedule], { to: today }).map((one) => ({
    ...one,
    problem: problemOf(schedule, one.date, around),
  }));
  const requests = due
    .filter(({ problem }) => !stopsAutomatic(problem))
    .slice(0, LIMITS.missedOccurrences)
    .map(({ entry, date }) => ({
      caller: { userId: schedule.authorId, clock },
      changes: [{ ...additionOf(fund.id, entry), occurrence: { scheduleId: id, date, isAutomatic: true } }],
    }));
  const outcomes = requests.length > 0 ? await writeBatch(tx, requests) : [];

  const refused = outcomes.find((outcome) => outcome instanceof Refusal);
  const problem = refused ? problemIn(refused, schedule) : due.map((one) => one.problem).find(stopsAutomatic);
  const left = (await read()) ?? schedule;
  const through = occurrencesOf([left], { to: today }).at(-1)?.date;
  const refusal = problem && through ? { problem, through } : null;
  const [retryAt, nextAt] = [
    instantFrom(clock, RETRY_MS),
    dueAtOf(left, refusal ? shiftDay(today, 1) : undefined),
  ];
  await saveSchedule(tx, { ...left, refusal }, refusal && (!nextAt || retryAt < nextAt) ? retryAt : nextAt);
  if (!isDeepStrictEqual(refusal, left.refusal))
    await recordEvent(tx, { ...fund, actorId: schedule.authorId, now }, { type: 'occurrences_changed' });
}

export function dueSchedules(tx: Reader, now: string) {
  return tx
    .selectFrom('schedules')
    .select(['id', 'dueAt'])
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .orderBy('id')
    .limit(PAGE);
}

/** One round of the timer. Any number of processes may run it at once. With nothing due it is one seek in an index. */
export async function recordDueOccurrences(
  { db, clock, log }: Services,
  isStopped = () => false,
): Promise<void> {
  const due = dueSchedules(db.direct, instantFrom(clock));
  for (let page = await due.execute(); page.length > 0;) {
    let reached: string[] = [];
    for (const { id, dueAt } of page) {
      if (isStopped()) return;
      await db
        .write((tx) => catchUp(tx, clock, id))
        .catch((err: unknown) => {
          // It stays due, so the next round tries again.
          if (!(err instanceof Busy)) log.error({ err }, 'a schedule failed, and will be tried again');
        });
      reached = [dueAt ?? '', id];
      await nextTurn();
    }
    page = await due.where(pastCursor(['dueAt', 'id'], 'asc', reached)).execute();
  }
}
