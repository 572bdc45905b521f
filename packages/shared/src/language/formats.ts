import { formats } from '@lingui/core';
import { firstDayOf, type Day, type DayRange, type Month } from '../dates';
import { figureTag, inChosenDigits } from './digits';
import { isolated } from './direction';
import { currentLanguage, wordsTag } from './language';
import { t } from './translate';

/** A count or a percentage. Money never passes through a float: see `displayMoney`. */
export function numberText(value: number, options?: Intl.NumberFormatOptions): string {
  return inChosenDigits(formats.number(figureTag(currentLanguage().locale), value, options));
}

/** The calendar is named both ways, since engines differ in which they heed, and Saudi Arabia's default is Hijri. */
export function dateText(date: Date, options: Intl.DateTimeFormatOptions): string {
  return inChosenDigits(
    formats.date(`${wordsTag()}-u-ca-gregory`, date, { ...options, calendar: 'gregory' }),
  );
}

/** In UTC, so that a formatter made before the device changed its time zone still gives the same day. */
export function calendarText(day: Day, options: Intl.DateTimeFormatOptions): string {
  return dateText(new Date(`${day}T12:00:00Z`), { ...options, timeZone: 'UTC' });
}

export const dayText = (day: Day) => calendarText(day, { day: 'numeric', month: 'short', year: 'numeric' });
export const monthText = (month: Month) =>
  calendarText(firstDayOf(month), { month: 'long', year: 'numeric' });

export function rangeText({ from, to }: DayRange): string {
  if (from && to) return t('{from} – {to}', { from: dayText(from), to: dayText(to) });
  if (from) return t('From {day}', { day: dayText(from) });
  return to ? t('Until {day}', { day: dayText(to) }) : t('All time');
}

/** Joins the parts that exist into one grey line. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? isolated(part) : [])).join(inChosenDigits(' · '));
}

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function listText(items: string[]): string {
  const names = items.map(isolated);
  const last = names.pop() ?? '';
  if (names.length === 0) return last;
  return names.join(t(', |between the items of a list')) + t(' and |before the last item of a list') + last;
}

/** A copy, in the alphabetical order of the reader's locale, with "Flat 2" before "Flat 10". */
export function alphabetical<T>(items: readonly T[], nameOf: (item: T) => string): T[] {
  const collator = new Intl.Collator(currentLanguage().locale, { numeric: true });
  return [...items].sort((a, b) => collator.compare(nameOf(a), nameOf(b)));
}
