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
import { DAY_MS } from '../../common/clock';

export interface Span {
  grain: Grain;
  first: string;
  last: string;
  isTakenOff?: true;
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
function spansCovering(range: DayRange, coarsest: 'year' | 'month' = 'year'): Span[] {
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

/** Roughly how many rows a span has: a longer period has more keys, but far from in proportion. */
function costOf({ grain, first, last }: Span): number {
  const days = (Date.parse(last) - Date.parse(first)) / DAY_MS;
  return grain === 'day' ? days + 1 : grain === 'month' ? 4 * (days / 30 + 1) : 10 * (days / 365 + 1);
}

/** Covers a range exactly. Where that reads fewer rows, it covers a whole month or year, and takes the excess off. */
export function cheapestSpans(range: DayRange, coarsest?: 'month'): Span[] {
  const { from = LIMITS.firstDay, to = LIMITS.lastDay } = range;
  if (from > to) return spansCovering(range);
  const excess = (first: string, last: string): Span[] =>
    first > last
      ? []
      : spansCovering({ from: first, to: last }, coarsest).map((span) => ({ ...span, isTakenOff: true }));
  const starts = [...new Set([from, firstDayOf(monthOf(from)), `${from.slice(0, 4)}-01-01`])];
  const ends = [...new Set([to, lastDayOf(monthOf(to)), `${to.slice(0, 4)}-12-31`])].map((end) => ({
    end,
    after: excess(shiftDay(to, 1), end),
  }));
  const choices = starts.flatMap((start) => {
    const before = excess(start, shiftDay(from, -1));
    return ends.map(({ end, after }) => {
      const spans = [...spansCovering({ from: start, to: end }, coarsest), ...before, ...after];
      return { spans, cost: spans.reduce((sum, span) => sum + costOf(span), 0) };
    });
  });
  return choices.reduce((best, next) => (next.cost < best.cost ? next : best)).spans;
}
