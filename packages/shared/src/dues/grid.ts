import { firstDayOf, monthOf, shiftDay, type Day } from '../dates';
import { LIMITS } from '../limits';
import type { Hundredths } from '../money';
import { INTERVALS, Recurrence } from '../recurrence';
import type { FundPlan } from '../schemas/dues';
import type { DuesAccount } from './arrears';
import type { ChargeSources } from './charges';
import { compareDays } from './rates';

export interface Period {
  from: Day;
  to: Day;
}

/** `ahead` is paid before it is due, and `coming` is neither due nor paid. */
export type PeriodState = 'none' | 'paid' | 'part' | 'due' | 'ahead' | 'coming';

export interface GridCell {
  state: PeriodState;
  /** The period's charges, and how much of them is paid, both less its waivers. */
  expected: Hundredths;
  collected: Hundredths;
  /** What would clear this period and all before it. */
  toClear: Hundredths;
}

/**
 * The periods of the most frequent plan that is running, or calendar months where there is no plan. `first` and
 * `last` are the indexes of the periods that charges can fall in, leaving out debts from before any plan.
 */
export function gridDays({ duesPlans, charges }: ChargeSources, today: Day) {
  const isIdle = ({ startsOn, endsOn }: FundPlan) => Number(startsOn > today || (endsOn ?? today) < today);
  const [plan] = [...duesPlans].sort(
    (a, b) =>
      isIdle(a) - isIdle(b) ||
      INTERVALS.indexOf(a.every) - INTERVALS.indexOf(b.every) ||
      compareDays(a.startsOn, b.startsOn),
  );
  const dates = charges.map(({ date }) => date);
  const [begins = today] = (plan ? duesPlans.map(({ startsOn }) => startsOn) : dates).sort();
  const ends = [...dates, ...duesPlans.map(({ endsOn }) => endsOn ?? LIMITS.lastDay)].sort().at(-1) ?? today;
  const days = new Recurrence(plan?.startsOn ?? firstDayOf(monthOf(begins)), plan?.every ?? 'month');
  return { days, first: days.indexOf(begins), last: days.indexOf(ends) };
}

/** `eve` is the day before it. */
export type GridPeriod = Period & { eve: Day };

export function periodAt(days: Recurrence, index: number): GridPeriod {
  const from = days.dayAt(index);
  return { eve: shiftDay(from, -1), from, to: shiftDay(days.dayAt(index + 1), -1) };
}

const atLeastZero = (value: bigint) => (value > 0n ? value : 0n);

/** A period holds all the charges dated in it, so a levy counts in its month. */
export function gridCell({ charges, cover }: DuesAccount, { eve, to }: GridPeriod, today: Day): GridCell {
  const earlier = charges.chargedThrough(eve);
  const soFar = to < today ? to : today;
  const isDue = charges.chargedThrough(soFar) > earlier;
  const last = isDue ? soFar : to;
  const charged = charges.chargedThrough(last) - earlier;
  const toClear = atLeastZero(earlier + charged - cover);
  const covered = atLeastZero(charged - toClear);
  const waived = charges.waivedThrough(last) - charges.waivedThrough(eve);

  function state(): PeriodState {
    if (charged === 0n) return 'none';
    if (covered === charged) return isDue ? 'paid' : 'ahead';
    if (!isDue) return 'coming';
    return covered > 0n ? 'part' : 'due';
  }
  return {
    state: state(),
    expected: atLeastZero(charged - waived),
    collected: atLeastZero(covered - waived),
    toClear,
  };
}
