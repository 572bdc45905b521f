import { lastDayOf, monthOf, shiftDay, shiftMonth, type Day } from './dates';

export const INTERVALS = ['week', 'month', 'quarter', 'year'] as const;
export type Interval = (typeof INTERVALS)[number];

const MONTHS = { month: 1, quarter: 3, year: 12 };
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const monthNumber = (day: Day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/** Days that recur. Each is counted from the first, so the 31st gives 28 February and then 31 March. */
export class Recurrence {
  // Thousands of people ask about the same few days.
  private readonly days = new Map<number, Day>();
  private readonly counts = new Map<Day, number>();

  constructor(
    readonly startsOn: Day,
    readonly every: Interval,
  ) {}

  /** The first day has the index 0. */
  dayAt(index: number): Day {
    let day = this.days.get(index);
    if (!day) this.days.set(index, (day = this.findDay(index)));
    return day;
  }

  /** How many of the days are on or before this one. */
  countThrough(day: Day): number {
    let count = this.counts.get(day);
    if (count === undefined) this.counts.set(day, (count = Math.max(0, this.indexOf(day) + 1)));
    return count;
  }

  countBefore(day: Day): number {
    const count = this.countThrough(day);
    return count > 0 && this.dayAt(count - 1) === day ? count - 1 : count;
  }

  private findDay(index: number): Day {
    const { startsOn, every } = this;
    if (every === 'week') return shiftDay(startsOn, 7 * index);
    const month = shiftMonth(monthOf(startsOn), MONTHS[every] * index);
    const [same, last] = [month + startsOn.slice(7), lastDayOf(month)];
    return same < last ? same : last;
  }

  /** The index of the last day that is on or before this one. It is negative before the start. */
  indexOf(day: Day): number {
    const { startsOn, every } = this;
    const index = Math.floor(
      every === 'week'
        ? (Date.parse(day) - Date.parse(startsOn)) / WEEK_MS
        : (monthNumber(day) - monthNumber(startsOn)) / MONTHS[every],
    );
    return this.dayAt(index) <= day ? index : index - 1;
  }
}
