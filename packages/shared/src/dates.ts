import { LIMITS } from './limits';

/** A calendar day, `YYYY-MM-DD`. It is never an instant, so no time zone can move it. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

export interface DayRange {
  from?: Day | undefined;
  to?: Day | undefined;
}

// Arithmetic runs in UTC, where every day exists and lasts 24 hours.
const utcDay = (year: number, month: number, day: number): Day =>
  new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);

function partsOf(dayOrMonth: string): [year: number, month: number, day: number] {
  const [year = 0, month = 1, day = 1] = dayOrMonth.split('-').map(Number);
  return [year, month, day];
}

/** The day that the device's own calendar shows at this instant. */
export function localDayOf(instant: Date): Day {
  return utcDay(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Local noon of a day or of a month's first day, for pickers and formatters that want a Date. */
export function localDateOf(dayOrMonth: Day | Month): Date {
  const [year, month, day] = partsOf(dayOrMonth);
  return new Date(year, month - 1, day, 12);
}

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;

export function lastDayOf(month: Month): Day {
  const [year, number] = partsOf(month);
  return utcDay(year, number + 1, 0);
}

export function shiftDay(start: Day, days: number): Day {
  const [year, month, day] = partsOf(start);
  return utcDay(year, month, day + days);
}

export function shiftMonth(start: Month, months: number): Month {
  const [year, month] = partsOf(start);
  return monthOf(utcDay(year, month + months, 1));
}

export function isInRange(day: Day, { from, to }: DayRange): boolean {
  return (!from || day >= from) && (!to || day <= to);
}

/** The twelve months from `startMonth` (1 to 12) that hold a day, or those `shift` years later. */
export function financialYear(day: Day, startMonth = 1, shift = 0): { from: Day; to: Day } {
  const [year, month] = partsOf(day);
  const first = year + shift - (month < startMonth ? 1 : 0);
  return { from: utcDay(first, startMonth, 1), to: utcDay(first + 1, startMonth, 0) };
}

/** What a range is compared with: as many whole months, or else days, just before it. An open range has none. */
export function periodBefore({ from, to }: DayRange): { from: Day; to: Day } | undefined {
  if (!from || !to || from <= LIMITS.firstDay) return undefined;
  const [[fromYear, fromMonth], [toYear, toMonth]] = [partsOf(from), partsOf(to)];
  const months = (toYear - fromYear) * 12 + toMonth - fromMonth + 1;
  const days = (Date.parse(to) - Date.parse(from)) / 86_400_000 + 1;
  const isWholeMonths = from === firstDayOf(monthOf(from)) && to === lastDayOf(monthOf(to));
  const start = isWholeMonths ? firstDayOf(shiftMonth(monthOf(from), -months)) : shiftDay(from, -days);
  return { from: start < LIMITS.firstDay ? LIMITS.firstDay : start, to: shiftDay(from, -1) };
}
