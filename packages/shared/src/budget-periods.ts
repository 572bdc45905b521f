import { shiftDay, type Day } from './dates';
import { Recurrence } from './recurrence';
import type { BudgetTerms } from './schemas/budget';

export type BudgetDates = Pick<BudgetTerms, 'every' | 'startsOn' | 'endsOn'>;

export interface BudgetPeriod {
  from: Day;
  to: Day | null;
}

/** The period that holds a day: the first one before the budget starts, and the last after it ends. */
export function budgetPeriodOn({ every, startsOn, endsOn }: BudgetDates, day: Day): BudgetPeriod {
  if (every === 'once') return { from: startsOn, to: endsOn };
  const periods = new Recurrence(startsOn, every);
  const index = Math.max(0, periods.indexOf(endsOn && endsOn < day ? endsOn : day));
  const to = shiftDay(periods.dayAt(index + 1), -1);
  return { from: periods.dayAt(index), to: endsOn && endsOn < to ? endsOn : to };
}
