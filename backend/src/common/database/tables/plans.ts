import type { BudgetTerms, FundSchedule, OccurrenceKey, ScheduleProblem } from '@fundbook/shared';

export interface ScheduleRow extends Pick<
  FundSchedule,
  'id' | 'fundId' | 'authorId' | 'every' | 'startsOn' | 'endsOn' | 'timeZone'
> {
  /** JSON, as `waiting` is. */
  entry: string;
  waiting: string;
  automatic: 0 | 1;
  paused: 0 | 1;
  recordedThrough: string | null;
  /** One with nothing left to record is over. A deleted one keeps its row, for the taps that are still on their way. */
  status: 'open' | 'over' | 'deleted';
  /** When the timer is next to look at it. */
  dueAt: string | null;
  problem: ScheduleProblem | null;
  refusedThrough: string | null;
  position: number;
}

/** A day of a schedule that has been recorded, or with no `entryId` skipped. */
export interface OccurrenceRow extends OccurrenceKey {
  fundId: string;
  entryId: string | null;
  actorId: string;
  /** That of its run, in case it comes to wait again. */
  amount: string | null;
}

export interface BudgetRow extends Omit<BudgetTerms, 'amount'> {
  id: string;
  fundId: string;
  amount: bigint;
  /** JSON. */
  formerAmounts: string;
  position: number;
}
