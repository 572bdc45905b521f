import type { Flow } from './money';
import { postingsOf, type CountedEntry, type Posting, type Step } from './postings';
import { GRAINS, type Dimension, type Grain } from './schemas/total';

export interface Sums extends Flow {
  incomeCount: number;
  expenseCount: number;
}

export const NO_SUMS: Sums = { income: 0n, expense: 0n, incomeCount: 0, expenseCount: 0 };

/** The postings of one key in one period. Each spelling of a name has its own, so it goes with its last entry. */
export interface Total extends Sums {
  dimension: Dimension;
  grain: Grain;
  /** `2027`, `2027-01` or `2027-01-06`, and empty for all time. */
  period: string;
  key: string;
  label: string;
}

const PERIOD_LENGTHS: Record<Grain, number> = { all: 0, year: 4, month: 7, day: 10 };
/** These have a key for each person, so adding up their years at every read would cost too much. */
const KEPT_FOR_ALL_TIME: Dimension[] = ['member', 'payment', 'place'];
const COUNTERS = { income: 'incomeCount', expense: 'expenseCount' } as const;

export const countOf = (sums: Sums): number => sums.incomeCount + sums.expenseCount;

export function addSums(a: Sums, b: Sums): Sums {
  return {
    income: a.income + b.income,
    expense: a.expense + b.expense,
    incomeCount: a.incomeCount + b.incomeCount,
    expenseCount: a.expenseCount + b.expenseCount,
  };
}

export function subtractSums(a: Sums, { income, expense, incomeCount, expenseCount }: Sums): Sums {
  return addSums(a, {
    income: -income,
    expense: -expense,
    incomeCount: -incomeCount,
    expenseCount: -expenseCount,
  });
}

/** Adds postings up by year, month and day. */
export class Tally {
  readonly totals: Total[];
  /** For each dimension, key and spelling, its totals by period. */
  private readonly series = new Map<string, Map<string, Total>>();

  constructor(start: Total[] = []) {
    this.totals = start.map((total) => ({ ...total }));
    for (const total of this.totals) this.seriesOf(total).set(total.period, total);
  }

  /** Counts an entry in (1) or out (-1). */
  count(entry: CountedEntry, sign: 1 | -1 = 1): this {
    for (const posting of postingsOf(entry)) {
      const { dimension, key, label, kind, amount } = posting;
      const byPeriod = this.seriesOf(posting);
      for (const grain of GRAINS) {
        if (grain === 'all' && !KEPT_FOR_ALL_TIME.includes(dimension)) continue;
        const period = entry.date.slice(0, PERIOD_LENGTHS[grain]);
        let total = byPeriod.get(period);
        if (!total) {
          total = { dimension, grain, period, key, label, ...NO_SUMS };
          byPeriod.set(period, total);
          this.totals.push(total);
        }
        total[kind] += sign > 0 ? amount : -amount;
        total[COUNTERS[kind]] += sign;
      }
    }
    return this;
  }

  follow(steps: Step[]): this {
    for (const { before, after } of steps) {
      if (before) this.count(before, -1);
      this.count(after);
    }
    return this;
  }

  private seriesOf({ dimension, key, label }: Posting | Total): Map<string, Total> {
    const id = `${dimension} ${label || key}`;
    let byPeriod = this.series.get(id);
    if (!byPeriod) this.series.set(id, (byPeriod = new Map()));
    return byPeriod;
  }
}
