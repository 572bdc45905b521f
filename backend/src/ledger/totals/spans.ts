import {
  LIMITS,
  firstDayOf,
  lastDayOf,
  monthOf,
  shiftDay,
  shiftMonth,
  type DayRange,
  type Grain,
  type Month,
} from '@fundbook/shared';

export interface Span {
  grain: Grain;
  first: string;
  last: string;
}

const span = (grain: Grain, first: string, last: string): Span[] =>
  first <= last ? [{ grain, first, last }] : [];

function monthsAsYears(first: Month, last: Month): Span[] {
  const firstYear = shiftMonth(first, 11).slice(0, 4);
  const lastYear = shiftMonth(last, -11).slice(0, 4);
  if (firstYear > lastYear) return span('month', first, last);
  return [
    ...span('month', first, shiftMonth(`${firstYear}-01`, -1)),
    ...span('year', firstYear, lastYear),
    ...span('month', shiftMonth(`${lastYear}-12`, 1), last),
  ];
}

/** Covers a range exactly, with whole years and months where they fit and days at the ends: five spans at most. */
export function spansCovering(range: DayRange, coarsest: 'year' | 'month' = 'year'): Span[] {
  const { from = LIMITS.firstDay, to = LIMITS.lastDay } = range;
  const first = shiftMonth(monthOf(shiftDay(from, -1)), 1);
  const last = shiftMonth(monthOf(shiftDay(to, 1)), -1);
  if (first > last) return [{ grain: 'day', first: from, last: to }];
  return [
    ...span('day', from, shiftDay(firstDayOf(first), -1)),
    ...(coarsest === 'year' ? monthsAsYears(first, last) : span('month', first, last)),
    ...span('day', shiftDay(lastDayOf(last), 1), to),
  ];
}
