import type { Day } from '../dates';
import { sumOf, toAmount, toHundredths } from '../money';
import type { Rate, RateChange } from '../schemas/dues';

interface Line {
  personId: string;
  amount: string;
  from?: Day | null;
}

/** Puts the people who pay alike together. */
export function groupedLines<T extends Line>(lines: T[]) {
  const groups = new Map<string, Omit<T, 'personId'> & { personIds: string[] }>();
  for (const line of lines) {
    const key = `${line.amount} ${line.from}`;
    const group = groups.get(key);
    if (group) group.personIds.push(line.personId);
    else {
      const { personId, ...terms } = line;
      groups.set(key, { ...terms, personIds: [personId] });
    }
  }
  return [...groups.values()];
}

export function ungroupedLines<T extends { personIds: string[] }>(groups: T[]) {
  return groups.flatMap(({ personIds, ...terms }) => personIds.map((personId) => ({ ...terms, personId })));
}

export const compareDays = (a: Day, b: Day): number => Number(a > b) - Number(a < b);

export const earliestFirst = <T extends Pick<Rate, 'from'>>(rates: T[]): T[] =>
  [...rates].sort((a, b) => compareDays(a.from ?? '', b.from ?? ''));

/** What each person who has had a rate pays on this day. */
export function ratesOn(rates: Rate[], day: Day): Map<string, string> {
  const begun = earliestFirst(rates).filter(({ from }) => !from || from <= day);
  return new Map(begun.map(({ personId, amount }) => [personId, amount]));
}

const slotOf = ({ personId, from }: Omit<Line, 'amount'>) => `${personId} ${from}`;

export function withRateChanges(rates: Rate[], changes: RateChange[]): Rate[] {
  const bySlot = new Map([...rates, ...changes].map((rate) => [slotOf(rate), rate]));
  return [...bySlot.values()].flatMap(({ amount, ...slot }) => (amount === null ? [] : { ...slot, amount }));
}

/** The lines to set and those to remove, to get from one list to the other. */
export function linesBetween<T extends Line>(before: T[], after: T[]): { set: T[]; removed: T[] } {
  const amounts = new Map(before.map((line) => [slotOf(line), line.amount]));
  const kept = new Set(after.map(slotOf));
  return {
    set: after.filter((line) => amounts.get(slotOf(line)) !== line.amount),
    removed: before.filter((line) => !kept.has(slotOf(line))),
  };
}

/** The rates of one person who, on every day, pays what all of these paid together. */
export function summedRates(rates: Rate[], personId: string): Rate[] {
  const inForce = new Map<string, bigint>();
  const sums = new Map<Day | null, string>();
  for (const rate of earliestFirst(rates)) {
    inForce.set(rate.personId, toHundredths(rate.amount));
    sums.set(rate.from, toAmount(sumOf([...inForce.values()])));
  }
  return [...sums].map(([from, amount]) => ({ personId, from, amount }));
}

/**
 * The changes after which someone pays nothing from this day on, whatever rises were to come. In a sale, their
 * successor pays those rates on top of any of their own.
 */
export function endingDues(rates: Rate[], personId: string, day: Day, successorId?: string): RateChange[] {
  const of = (...ids: string[]) => rates.filter((rate) => ids.includes(rate.personId));
  const isLater = ({ from }: Rate) => from !== null && from > day;
  const later = of(personId).filter(isLater);
  const isPaying = (ratesOn(of(personId), day).get(personId) ?? '0.00') !== '0.00';
  if (!isPaying && later.length === 0) return [];
  const stop = [{ personId, from: day, amount: '0.00' }, ...later.map((rate) => ({ ...rate, amount: null }))];
  if (!successorId) return stop;
  const together = summedRates(of(personId, successorId), successorId);
  const amount = ratesOn(together, day).get(successorId) ?? '0.00';
  return [...stop, { personId: successorId, from: day, amount }, ...together.filter(isLater)];
}
