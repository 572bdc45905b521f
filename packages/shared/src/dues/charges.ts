import { isInRange, type Day } from '../dates';
import { LIMITS } from '../limits';
import { toHundredths, type Hundredths } from '../money';
import { Recurrence, type Interval } from '../recurrence';
import type { FundCharge, FundPlan } from '../schemas/dues';
import { compareDays, earliestFirst } from './rates';

/** What someone should pay on one day. A negative amount is a waiver. */
export interface DatedCharge {
  /** Of the plan, the one-off charge or whatever else it comes from. */
  sourceId: string;
  label: string;
  date: Day;
  amount: Hundredths;
  /** For dues, the length of the period. */
  every?: Interval;
  /** It is a share of an expense, which is its source. */
  isShare?: true;
}

/** A plan's periods from `first` up to but not including `end`, all at one rate. */
interface Run {
  plan: FundPlan;
  days: Recurrence;
  first: number;
  end: number;
  amount: Hundredths;
}

/** The first index below `end` that passes a test which, once passed, stays so. Otherwise `end`. */
function firstPassing(start: number, end: number, passes: (index: number) => boolean): number {
  let [low, high] = [start, end];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

const earliest = (days: (Day | undefined)[]) => days.filter((day) => day !== undefined).sort()[0];

/** All that one person is charged. Dues are summed by the run, so ten years cost no more than one. */
export class PersonCharges {
  private readonly singles: DatedCharge[];
  /** For each single charge, the sums up to it. */
  private readonly sums: { date: Day; charged: Hundredths; waived: Hundredths }[] = [];

  constructor(
    private readonly runs: Run[] = [],
    singles: DatedCharge[] = [],
  ) {
    this.singles = [...singles].sort((a, b) => compareDays(a.date, b.date));
    let [charged, waived] = [0n, 0n];
    for (const { date, amount } of this.singles) {
      if (amount > 0n) charged += amount;
      else waived -= amount;
      this.sums.push({ date, charged, waived });
    }
  }

  /** Waivers are not taken off. */
  chargedThrough(day: Day): Hundredths {
    let sum = this.sumsThrough(day)?.charged ?? 0n;
    for (const { days, first, end, amount } of this.runs) {
      const count = Math.min(end, days.countThrough(day)) - first;
      if (count > 0) sum += amount * BigInt(count);
    }
    return sum;
  }

  waivedThrough(day: Day): Hundredths {
    return this.sumsThrough(day)?.waived ?? 0n;
  }

  /** The day of the oldest charge that this sum does not cover. */
  firstDayBeyond(cover: Hundredths): Day | undefined {
    const search = (first: number, end: number, dayAt: (index: number) => Day) => {
      const isBeyond = (index: number) => this.chargedThrough(dayAt(index)) > cover;
      return first < end && isBeyond(end - 1) ? dayAt(firstPassing(first, end, isBeyond)) : undefined;
    };
    return earliest([
      search(0, this.sums.length, (index) => this.sums[index]?.date ?? ''),
      ...this.runs.map(({ days, first, end }) => search(first, end, (index) => days.dayAt(index))),
    ]);
  }

  /** Each charge and waiver of a range, oldest first. */
  list({ from = LIMITS.firstDay, to }: { from?: Day; to: Day }): DatedCharge[] {
    const dues = this.runs.flatMap(({ plan, days, first, end, amount }) => {
      const start = Math.max(first, days.countBefore(from));
      const length = Math.min(end, days.countThrough(to)) - start;
      const terms = { sourceId: plan.id, label: plan.name, every: plan.every, amount };
      return Array.from({ length }, (_, index) => ({ ...terms, date: days.dayAt(start + index) }));
    });
    const singles = this.singles.filter(({ date }) => isInRange(date, { from, to }));
    return [...dues, ...singles].sort((a, b) => compareDays(a.date, b.date));
  }

  /**
   * The days on which these dues can first part from others: where a run stops, and where it starts. Two
   * calendars may agree for some periods, as 28 and 29 February do for up to seven years.
   */
  turningDays(): Day[] {
    return this.runs.flatMap(({ days, first, end }) => [
      ...Array.from({ length: Math.min(8, end - first) }, (_, index) => days.dayAt(first + index)),
      days.dayAt(end),
    ]);
  }

  private sumsThrough(day: Day) {
    const { sums } = this;
    const count = firstPassing(0, sums.length, (index) => (sums[index]?.date ?? '') > day);
    return count > 0 ? sums[count - 1] : undefined;
  }
}

export const NO_CHARGES = new PersonCharges();

export interface ChargeSources {
  duesPlans: FundPlan[];
  charges: FundCharge[];
}

/** The charges of everyone who has any. `others` come from any further source. */
export function chargesByPerson(
  { duesPlans, charges }: ChargeSources,
  others: (DatedCharge & { personId: string })[] = [],
): Map<string, PersonCharges> {
  const gathered = new Map<string, { runs: Run[]; singles: DatedCharge[] }>();
  function of(personId: string) {
    let own = gathered.get(personId);
    if (!own) gathered.set(personId, (own = { runs: [], singles: [] }));
    return own;
  }

  for (const plan of duesPlans) {
    const days = new Recurrence(plan.startsOn, plan.every);
    const end = days.countThrough(plan.endsOn ?? LIMITS.lastDay);
    for (const rate of earliestFirst(plan.rates)) {
      const first = rate.from ? Math.min(end, days.countBefore(rate.from)) : 0;
      const amount = toHundredths(rate.amount);
      for (const personId of rate.personIds) {
        const { runs } = of(personId);
        const before = runs.at(-1);
        if (before?.plan === plan) before.end = first;
        runs.push({ plan, days, first, end, amount });
      }
    }
  }
  for (const { id, label, date, lines } of charges) {
    for (const { amount, personIds } of lines) {
      const single = { sourceId: id, label, date, amount: toHundredths(amount) };
      for (const personId of personIds) of(personId).singles.push(single);
    }
  }
  for (const other of others) of(other.personId).singles.push(other);

  const isCharged = ({ first, end, amount }: Run) => first < end && amount > 0n;
  return new Map(
    [...gathered].map(([id, { runs, singles }]) => [id, new PersonCharges(runs.filter(isCharged), singles)]),
  );
}

/** The first day on which anyone's dues differ between two versions of a plan. */
export function firstDayChanged(before: FundPlan | undefined, after: FundPlan | undefined): Day | undefined {
  const under = (plan?: FundPlan) => chargesByPerson({ duesPlans: plan ? [plan] : [], charges: [] });
  const [olds, news] = [under(before), under(after)];
  return earliest(
    [...new Set([...olds.keys(), ...news.keys()])].map((id) => {
      const [old, next] = [olds.get(id) ?? NO_CHARGES, news.get(id) ?? NO_CHARGES];
      return [...new Set([...old.turningDays(), ...next.turningDays()])]
        .sort()
        .find((day) => old.chargedThrough(day) !== next.chargedThrough(day));
    }),
  );
}
