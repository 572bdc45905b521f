import { firstDayOf, lastDayOf, monthOf, shiftDay, shiftMonth, type Day } from './dates';
import type { Dimension, Grain } from './schemas/total';
import { NO_SUMS, addSums, countOf, subtractSums, type Sums, type Total } from './tally';
import { budgetPeriodOn, type BudgetDates } from './budget-periods';

/** A run of totals. `from` and `to` are periods of its grain, and are included. */
export interface TotalsRange {
  dimension: Dimension;
  grain: Grain;
  from?: string;
  to?: string;
}

export const CHART_MONTHS = 6;
/** Travel can set a device's day back by this much. */
export const DAYS_SET_BACK = 2;

/** The runs that together hold each category's totals from a day on: days, then months, then years. */
export function categoryRangesSince(day: Day): (TotalsRange & { from: string })[] {
  const month = shiftMonth(monthOf(shiftDay(day, -1)), 1);
  const year = shiftMonth(month, 11).slice(0, 4);
  const ranges = [
    { dimension: 'category', grain: 'day', from: day, to: lastDayOf(shiftMonth(month, -1)) },
    { dimension: 'category', grain: 'month', from: month, to: shiftMonth(`${year}-01`, -1) },
  ] as const;
  return [
    ...ranges.filter(({ from, to }) => from <= to),
    { dimension: 'category', grain: 'year', from: year },
  ];
}

/** What budgets need of the time up to `day`. All that comes after it is held in any case, and so is every year. */
function budgetRanges(budgets: BudgetDates[], day: Day): TotalsRange[] {
  const lastUnheld: Partial<Record<Grain, string>> = { day, month: shiftMonth(monthOf(day), -1) };
  const edges = budgets
    .map((budget) => budgetPeriodOn(budget, day))
    .flatMap(({ from, to }) => (to ? [from, shiftDay(to, 1)] : from));
  // Of runs that end together the longest comes last, and stays.
  const byEnd = new Map<string, TotalsRange>();
  for (const range of [...new Set(edges)].sort().reverse().flatMap(categoryRangesSince)) {
    const [to = ''] = [range.to, lastUnheld[range.grain] ?? ''].sort();
    if (range.from <= to) byEnd.set(to, { ...range, to });
  }
  return [...byEnd.values()];
}

/** The kept totals that a device holds. They give its figures on this day and on every later one. */
export function heldRanges(today: Day, budgets: BudgetDates[]): TotalsRange[] {
  const day = shiftDay(today, -DAYS_SET_BACK);
  const month = monthOf(day);
  /** All time, and the days that may lie ahead, which `sumsUpTo` takes off. */
  const upToAnyDay = (dimension: Dimension, grain: Grain = 'all'): TotalsRange[] => [
    { dimension, grain },
    { dimension, grain: 'day', from: shiftDay(day, 1) },
  ];
  return [
    { dimension: 'fund', grain: 'month', from: shiftMonth(month, 1 - CHART_MONTHS) },
    { dimension: 'fund', grain: 'day', from: firstDayOf(shiftMonth(month, -1)) },
    { dimension: 'category', grain: 'month', from: month },
    ...upToAnyDay('category', 'year'),
    ...upToAnyDay('member'),
    ...upToAnyDay('payment'),
    { dimension: 'share', grain: 'month' },
    { dimension: 'share', grain: 'day', from: firstDayOf(shiftMonth(month, -1)) },
    { dimension: 'place', grain: 'month', from: shiftMonth(month, 1 - CHART_MONTHS) },
    ...upToAnyDay('place'),
    ...budgetRanges(budgets, day),
  ];
}

export function isWithin(total: Total, { dimension, grain, from, to }: TotalsRange): boolean {
  return (
    total.dimension === dimension &&
    total.grain === grain &&
    (!from || total.period >= from) &&
    (!to || total.period <= to)
  );
}

export function isHeldOn(today: Day, budgets: BudgetDates[]): (total: Total) => boolean {
  const ranges = heldRanges(today, budgets);
  return (total) => countOf(total) > 0 && ranges.some((range) => isWithin(total, range));
}

export function sumWithin(totals: Total[], range: TotalsRange): Sums {
  return totals.filter((total) => isWithin(total, range)).reduce<Sums>(addSums, NO_SUMS);
}

export function sumsByKeyWithin(totals: Total[], range: TotalsRange): Map<string, Sums> {
  const byKey = new Map<string, Sums>();
  for (const total of totals) {
    if (isWithin(total, range)) byKey.set(total.key, addSums(byKey.get(total.key) ?? NO_SUMS, total));
  }
  return byKey;
}

/** The sums of each key from the range's start up to today. The range has no end of its own. */
export function sumsUpTo(totals: Total[], range: Omit<TotalsRange, 'to'>, today: Day): Map<string, Sums> {
  const byKey = sumsByKeyWithin(totals, range);
  const ahead = sumsByKeyWithin(totals, {
    dimension: range.dimension,
    grain: 'day',
    from: shiftDay(today, 1),
  });
  for (const [key, sums] of ahead) byKey.set(key, subtractSums(byKey.get(key) ?? NO_SUMS, sums));
  return byKey;
}
