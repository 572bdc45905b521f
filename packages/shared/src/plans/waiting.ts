// A schedule's waiting days are kept as runs, so they stay small however many have been recorded.
import { isInRange, shiftDay, type Day } from '../dates';
import { Recurrence } from '../recurrence';
import type { EntryContent } from '../schemas/entry';
import type { FundSchedule, OccurrenceKey, Run } from '../schemas/schedule';

export interface Occurrence extends OccurrenceKey {
  schedule: FundSchedule;
  /** What recording it adds. */
  entry: EntryContent;
}

interface Window {
  from?: Day | undefined;
  to?: Day | undefined;
  /** Of each schedule. */
  most?: number;
}

export function daysOfRun(
  run: Omit<Run, 'amount'>,
  { from = run.from, to = run.to, most = Infinity }: Window = {},
): Day[] {
  const range = { from: from > run.from ? from : run.from, to: to < run.to ? to : run.to };
  if (run.every === 'once') return isInRange(run.startsOn, range) ? [run.startsOn] : [];
  const days = new Recurrence(run.startsOn, run.every);
  const first = days.countBefore(range.from);
  const length = Math.min(most, days.countThrough(range.to) - first);
  return Array.from({ length }, (_, index) => days.dayAt(first + index));
}

export const holdsDays = (run: Run): boolean => daysOfRun(run, { most: 1 }).length > 0;

export const runHolding = (waiting: Run[], day: Day): Run | undefined =>
  waiting.find((run) => isInRange(day, run) && holdsDays({ ...run, from: day, to: day }));

export function withoutDay(waiting: Run[], day: Day): Run[] {
  return waiting.flatMap((run) =>
    isInRange(day, run)
      ? [
          { ...run, to: shiftDay(day, -1) },
          { ...run, from: shiftDay(day, 1) },
        ].filter(holdsDays)
      : run,
  );
}

export function withDay(waiting: Run[], day: Day, amount: Run['amount']): Run[] {
  const single: Run = { every: 'once', startsOn: day, from: day, to: day, amount };
  return [...withoutDay(waiting, day), single].sort((a, b) => (a.from < b.from ? -1 : 1));
}

export const oldestFirst = (a: OccurrenceKey, b: OccurrenceKey): number =>
  a.date + a.scheduleId < b.date + b.scheduleId ? -1 : 1;

/** Those that are neither recorded nor skipped, oldest first. */
export function occurrencesOf(schedules: FundSchedule[], window: Window): Occurrence[] {
  const ofSchedule = (schedule: FundSchedule) =>
    schedule.waiting.flatMap((run) => {
      const { entry, id: scheduleId } = schedule;
      const due = run.amount && run.amount !== entry.amount ? { amount: run.amount, lineItems: [] } : {};
      return daysOfRun(run, window).map((date) => ({
        scheduleId,
        date,
        schedule,
        entry: { ...entry, ...due, date },
      }));
    });
  return schedules.flatMap((schedule) => ofSchedule(schedule).slice(0, window.most)).sort(oldestFirst);
}

export const nextOccurrence = (schedule: FundSchedule, from?: Day): Occurrence | undefined =>
  occurrencesOf([schedule], { from, most: 1 })[0];

export const occurrenceOn = (schedule: FundSchedule, day: Day): Occurrence | undefined =>
  occurrencesOf([schedule], { from: day, to: day })[0];
