import {
  calendarText,
  dateText,
  dayText,
  displayMoney,
  firstDayOf,
  localDayOf,
  shiftDay,
  t,
  toHundredths,
  type Day,
  type Hundredths,
  type Month,
} from '@fundbook/shared';

export { dayText, dotted, monthText, rangeText } from '@fundbook/shared';

/** A decimal string from the API, or hundredths. */
export type MoneyValue = string | Hundredths;

export const hundredthsOf = (value: MoneyValue): Hundredths =>
  typeof value === 'string' ? toHundredths(value) : value;

export function moneyText(value: MoneyValue, currency?: string, { signed = false } = {}): string {
  return displayMoney(hundredthsOf(value), { currency, signed });
}

/** Without the year, unless it is another one. */
export function shortDayText(day: Day, today: Day = localDayOf(new Date())): string {
  return day.slice(0, 4) === today.slice(0, 4)
    ? calendarText(day, { day: 'numeric', month: 'short' })
    : dayText(day);
}

export const shortMonthText = (month: Month) => calendarText(firstDayOf(month), { month: 'short' });

/** From 1 to 12. */
export const monthName = (month: number) =>
  calendarText(`2000-${String(month).padStart(2, '0')}-01`, { month: 'long' });

const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export const timeText = (instant: string) => dateText(new Date(instant), TIME);
export const instantText = (instant: string) =>
  dateText(new Date(instant), { day: 'numeric', month: 'short', year: 'numeric', ...TIME });

export function relativeDayText(day: Day, today: Day): string {
  if (day === today) return t('Today');
  return day === shiftDay(today, -1) ? t('Yesterday') : dayText(day);
}

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message ? error.message : t('Something went wrong. Try again.');
}
