import { shiftDay, type Day } from '../dates';
import { LIMITS } from '../limits';
import type { FundSchedule, Run, ScheduleTerms } from '../schemas/schedule';
import { holdsDays, withoutDay } from './waiting';

const earlier = (a: Day, b: Day) => (a < b ? a : b);

/** All the days that these terms give, from one on. */
export function runsFrom({ every, startsOn, endsOn, paused }: ScheduleTerms, from: Day): Run[] {
  return paused
    ? []
    : [{ every, startsOn, from, to: endsOn ?? LIMITS.lastDay, amount: null }].filter(holdsDays);
}

export interface SchedulePast {
  /** The days that have been recorded or skipped. */
  settled: Day[];
  /** Its days up to this one were in the books before it was made. */
  recordedThrough: Day | null;
}

/**
 * What waits after a change. It holds from today, so what fell due earlier keeps its day and its amount. A bill,
 * and a schedule that has no past yet, are simply corrected.
 */
export function waitingAfter(
  before: FundSchedule,
  after: ScheduleTerms,
  { settled, recordedThrough }: SchedulePast,
  today: Day,
): Run[] {
  const hasPast = settled.length > 0 || recordedThrough !== null;
  const isBill = before.every === 'once' && after.every === 'once';
  if (isBill && settled.includes(before.startsOn)) return [];
  const isRedated = before.every !== after.every || before.startsOn !== after.startsOn;
  const keptThrough = shiftDay(isBill || (isRedated && !hasPast) ? LIMITS.firstDay : today, -1);

  const formerAmount = hasPast && after.entry.amount !== before.entry.amount ? before.entry.amount : null;
  const lastKept = earlier(keptThrough, after.endsOn ?? keptThrough);
  const kept = before.waiting
    .map((run) => ({ ...run, to: earlier(run.to, lastKept), amount: run.amount ?? formerAmount }))
    .filter(holdsDays);
  const from = shiftDay(recordedThrough && recordedThrough > keptThrough ? recordedThrough : keptThrough, 1);
  return [...kept, ...settled.reduce(withoutDay, runsFrom(after, from))];
}
