import {
  displayMoney,
  localDateOf,
  shiftDay,
  toHundredths,
  type Day,
  type DayRange,
  type Hundredths,
  type Month,
} from '@fundbook/shared';
import { format } from 'date-fns/format';
import { LOCALE } from './locale';

/** A decimal string from the API, or hundredths. */
export type MoneyValue = string | Hundredths;

export const hundredthsOf = (value: MoneyValue): Hundredths =>
  typeof value === 'string' ? toHundredths(value) : value;

export function moneyText(value: MoneyValue, currency?: string, { signed = false } = {}): string {
  return displayMoney(hundredthsOf(value), { locale: LOCALE, currency, signed });
}

export const dayText = (day: Day) => format(localDateOf(day), 'd MMM yyyy');
export const shortDayText = (day: Day) => format(localDateOf(day), 'd MMM');
export const monthText = (month: Month) => format(localDateOf(month), 'MMMM yyyy');
export const shortMonthText = (month: Month) => format(localDateOf(month), 'MMM');
export const instantText = (instant: string) => format(new Date(instant), 'd MMM yyyy, HH:mm');

export function relativeDayText(day: Day, today: Day): string {
  if (day === today) return 'Today';
  return day === shiftDay(today, -1) ? 'Yesterday' : dayText(day);
}

export function rangeText({ from, to }: DayRange): string {
  if (from && to) return `${dayText(from)} – ${dayText(to)}`;
  if (from) return `From ${dayText(from)}`;
  return to ? `Until ${dayText(to)}` : 'All time';
}

/** Joins the parts that exist into one grey line. */
export const dotted = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';
}
