import { DATE_ORDERS, LIMITS, searchable, shiftDay, type DateOrder, type Day } from '@fundbook/shared';
import type { Cell } from '../cells/table';
import { allBestBy, countWhere } from './ranking';

/** The day that a cell means in each order in which it is one. */
export type DayReadings = Partial<Record<DateOrder, Day>>;

const LOCALES =
  'en en-GB de de-AT fr es pt it nl sv da nb pl cs sk hu ro tr ru uk el id fi he ja ar ar-SY ar-MA ar-DZ';
const LONGEST_DATE = 60;

const lettersOf = (text: string) => searchable(text).match(/\p{L}+/gu) ?? [];

function namesIn(options: Intl.DateTimeFormatOptions, part: string, dates: number[]): [string, number][] {
  return LOCALES.split(' ').flatMap((locale) => {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC', calendar: 'gregory' });
    return dates.flatMap((date, index) => {
      const name = format.formatToParts(date).find(({ type }) => type === part)?.value ?? '';
      const letters = lettersOf(name).join(' ');
      return letters ? [[letters, index + 1] satisfies [string, number]] : [];
    });
  });
}

/** Alone and beside a day, since many languages decline them. Where two languages clash, the earlier has the word. */
function monthNames(): Map<string, number> {
  const months = Array.from({ length: 12 }, (_, month) => Date.UTC(2001, month));
  const names = (['long', 'short'] as const).flatMap((month) => [
    ...namesIn({ month }, 'month', months),
    ...namesIn({ month, day: 'numeric' }, 'month', months),
  ]);
  return new Map([['mrz', 3], ['fev', 2], ['aou', 8], ...names.reverse()]);
}

const MONTHS = monthNames();
const WEEK = Array.from({ length: 7 }, (_, day) => Date.UTC(2001, 0, day + 1));
/** Weekdays, ordinals, and the words for "of" and "year". */
const FILLERS = new Set([
  ...(['long', 'short'] as const).flatMap((weekday) =>
    namesIn({ weekday }, 'weekday', WEEK).flatMap(([name]) => name.split(' ')),
  ),
  ...'st nd rd th er o of de del den at r г م'.split(' '),
]);

const TIME =
  /(?:[\s,t-]+\d{1,2}[:h]\d\d|\s\d\d\.\d\d\.\d\d$)[\d:.,]*\s*(?:[ap]\.?m\.?|[صم])?\s*(?:[a-z]{1,4})?\s*(?:[-+]\d[\d:]*)?$/;
/** What follows the day in 20270105120000[0:GMT]. */
const PACKED_TIME = /(?<=^\d{8})t?\d{6}(?:\.\d+)?(?:z|\[.*\])?$/;

function dayOf(yearText = '', monthText: string | number = '', dayText = ''): Day | undefined {
  if (![2, 4].includes(yearText.length) || dayText.length > 2 || String(monthText).length > 2)
    return undefined;
  const [written, month, day] = [Number(yearText), Number(monthText), Number(dayText)];
  // As POSIX reads two digits.
  const year = yearText.length === 4 ? written : written + (written < 69 ? 2000 : 1900);
  if (month < 1 || month > 12 || day < 1 || new Date(Date.UTC(year, month - 1, day)).getUTCDate() !== day)
    return undefined;
  const text = `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return text >= LIMITS.firstDay && text <= LIMITS.lastDay ? text : undefined;
}

const inAnyOrder = (day: Day | undefined): DayReadings => ({ dmy: day, mdy: day, ymd: day });

function fromNumbers([first = '', second, third]: string[]): DayReadings {
  if (first.length === 4) return inAnyOrder(dayOf(first, second, third));
  return {
    dmy: dayOf(third, second, first),
    mdy: dayOf(third, first, second),
    ymd: dayOf(first, second, third),
  };
}

function fromDigits(digits: string): DayReadings {
  const yearFirst = digits.length === 8 && dayOf(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  return yearFirst
    ? inAnyOrder(yearFirst)
    : fromNumbers([digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)]);
}

function fromMonthName(month: number, [first = '', second = '']: string[]): DayReadings {
  if (first.length === 4) return inAnyOrder(dayOf(first, month, second));
  return inAnyOrder(dayOf(second, month, first));
}

/** A spreadsheet's count of days, from 1954 to 2064. */
const SERIAL = /^[2-5]\d{4}(?:\.\d+)?$/;

/** Reads a date as people and banks write it. A time after it is dropped, and never moves the day. */
export function readDay(cell: Cell): DayReadings {
  if (String(cell).length > LONGEST_DATE) return {};
  // Folding would take "5,2027" for a decimal.
  const folded = searchable(
    String(cell)
      .replace(/^'/, '')
      .replace(/,(?=\d{4}\b)/, ' ')
      .replace(/^(\d{5})[.,]\d+$/, '$1'),
  );
  if (SERIAL.test(folded)) return inAnyOrder(shiftDay('1900-01-01', Number(folded) - 2));
  const text = folded
    .replace(PACKED_TIME, '')
    .replace(TIME, '')
    .replace(/(?<=\d)[年月日년월일]/g, ' ');
  if (/^(\d{6}|\d{8})$/.test(text)) return fromDigits(text);
  if (!/^[\p{L}\d][\p{L}\d\s.,/'،-]*$/u.test(text)) return {};

  const numbers = text.match(/\d+/g) ?? [];
  const words = text.match(/\p{L}+/gu) ?? [];
  if (numbers.length === 3) return words.every((word) => FILLERS.has(word)) ? fromNumbers(numbers) : {};
  // "Mar" is a month in one language and a weekday in another.
  const name =
    words.filter((word) => !FILLERS.has(word)).join(' ') || words.findLast((word) => MONTHS.has(word));
  const month = MONTHS.get(name ?? '');
  return month && numbers.length === 2 ? fromMonthName(month, numbers) : {};
}

export const isDay = (cell: Cell): boolean => Object.values(readDay(cell)).some(Boolean);

/** Leaves out what is as likely an amount or a reference: all bare numbers but 20270105. */
export const isClearlyDay = (cell: Cell): boolean =>
  (!/^[\d\s']+([.,]\d+)?$/.test(String(cell)) ||
    /^(19|20)\d{6}(\d{6})?$|^\d+ \d\d? \d+$/.test(String(cell))) &&
  isDay(cell);

function spanOf(readings: DayReadings[], order: DateOrder, ...more: Day[]): number {
  const days = [...more, ...readings.flatMap((reading) => reading[order] ?? [])].sort();
  return Date.parse(days.at(-1) ?? '') - Date.parse(days[0] ?? '');
}

/** Nearly any 15/01/27 could. It is worth asking if that brings the dates closer together or, with dashes, to now. */
function mayHaveYearFirst(dates: Map<Cell, DayReadings>, rival: DateOrder, today: Day): boolean {
  const readings = [...dates.values()];
  const isCloser = (...more: Day[]) => spanOf(readings, 'ymd', ...more) < spanOf(readings, rival, ...more);
  return isCloser() || (isCloser(today) && [...dates.keys()].some((cell) => String(cell).includes('-')));
}

/** The orders that read most of a file's dates. If there are several, they disagree about the `example`. */
export function likelyDateOrders(
  dates: Map<Cell, DayReadings>,
  today: Day,
): { orders: DateOrder[]; example?: Cell } {
  const readings = [...dates.values()];
  if (readings.every(({ dmy, mdy, ymd }) => dmy === mdy && mdy === ymd)) return { orders: ['ymd'] };
  const best = allBestBy(DATE_ORDERS, (order) => countWhere(readings, (reading) => reading[order]));
  const orders = best.filter(
    (order) =>
      order !== 'ymd' || best.every((rival) => rival === order || mayHaveYearFirst(dates, rival, today)),
  );
  const [example] =
    [...dates].find(([, reading]) => new Set(orders.map((order) => reading[order])).size > 1) ?? [];
  return example === undefined ? { orders: orders.slice(0, 1) } : { orders, example };
}
