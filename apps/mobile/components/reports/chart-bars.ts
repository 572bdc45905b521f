import {
  monthOf,
  shiftMonth,
  toHundredths,
  type Day,
  type DayRange,
  type Hundredths,
  type Month,
  type ReportRow,
} from '@fundbook/shared';
import { along, rule, type RuleColors, type Shape, type Size } from '@/components/charts/geometry';

export const KINDS = ['income', 'expense'] as const;
export const LATEST = 12;
const THICKNESS = 10;
/** From the middle of a row's income bar to that of its expense bar. */
export const BAR_PITCH = 17;
/** A small amount still shows beside a huge one. */
const SHORTEST = 2;

/** The latest months of a report by month, with those that have no entries. They run on to today at most. */
export function chartedMonths(rows: ReportRow[], { from, to }: DayRange, today: Day): Month[] {
  const ends = [from, to && (to < today ? to : today)].flatMap((day) =>
    day && day >= (from ?? '') ? monthOf(day) : [],
  );
  const known = [...rows.flatMap(({ key }) => key ?? []), ...ends].sort();
  const [first, last] = [known[0], known.at(-1)];
  if (!first || !last) return [];
  return Array.from({ length: LATEST }, (_, index) => shiftMonth(last, index + 1 - LATEST)).filter(
    (month) => month >= first,
  );
}

/** Without the rows in which nothing came in or went out. */
export function busiestFirst(rows: ReportRow[]): ReportRow[] {
  const turnover = (row: ReportRow) => toHundredths(row.income) + toHundredths(row.expense);
  return rows.filter(turnover).sort((a, b) => Number(turnover(b) - turnover(a)));
}

interface BarChart {
  rows: ReportRow[];
  ticks: Hundredths[];
  colors: RuleColors & { income: string; expense: string };
}

/** An income bar over an expense bar for each row, from a zero line. A discount points backwards. */
export function flowBarShapes({ rows, ticks, colors }: BarChart, { width, height }: Size): Shape[] {
  const xOf = (value: Hundredths) => SHORTEST + along(ticks, value) * (width - 2 * SHORTEST);
  const zero = xOf(0n);
  const bars = rows.flatMap((row, index) => {
    const kinds = KINDS.filter((kind) => toHundredths(row[kind]) !== 0n);
    return kinds.map((kind, place): Shape => {
      const value = toHundredths(row[kind]);
      const length = Math.max(Math.abs(xOf(value) - zero), SHORTEST);
      const middle = ((index + 0.5) * height) / rows.length + (place - (kinds.length - 1) / 2) * BAR_PITCH;
      const at = { x: value < 0n ? zero - length : zero, y: middle - THICKNESS / 2 };
      return { type: 'bar', at, width: length, height: THICKNESS, color: colors[kind] };
    });
  });
  return [
    ...ticks.map((tick) =>
      rule({ x: xOf(tick), y: 0 }, { x: xOf(tick), y: height }, tick ? colors.faint : colors.strong),
    ),
    ...bars,
  ];
}
