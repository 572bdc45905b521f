import { fromScaled, toScaled } from './decimal';
import { PLACES, sumOf, toAmount, toHundredths, type Hundredths } from './money';
import type { Share, ShareWithAmount } from './schemas/share';

interface Split {
  amount: string;
  shares: Share[];
}

export const SPLIT_WAYS = ['equal', 'weight', 'exact'] as const;
export type SplitWay = (typeof SPLIT_WAYS)[number];

const unitsOf = (weight: string) => toScaled(weight, PLACES.qty);

/** The cents left over go to the largest remainders, then in list order, so the parts add up to the amount. */
export function splitAmounts({ amount, shares }: Split): Hundredths[] {
  if (shares.length === 0) return [];
  const whole = toHundredths(amount);
  const weights = shares.map(({ weight }) => unitsOf(weight));
  const all = sumOf(weights);
  const parts = weights.map((weight, index) => ({
    index,
    cents: (whole * weight) / all,
    remainder: (whole * weight) % all,
  }));
  const leftOver = Number(whole - sumOf(parts.map(({ cents }) => cents)));
  const inLine = [...parts].sort((a, b) => Number(b.remainder - a.remainder) || a.index - b.index);
  for (const part of inLine.slice(0, leftOver)) part.cents++;
  return parts.map(({ cents }) => cents);
}

export function sharesWithAmounts(split: Split): ShareWithAmount[] {
  const amounts = splitAmounts(split);
  return split.shares.map(({ personId, weight }, index) => ({
    personId,
    weight,
    amount: toAmount(amounts[index] ?? 0n),
  }));
}

export const equalShares = (personIds: string[]): Share[] =>
  personIds.map((personId) => ({ personId, weight: '1' }));

/** Exact shares are weights that are the amounts themselves. Out of 100 they are likelier to be percentages. */
export function splitWayOf(split: Split): SplitWay {
  if (split.shares.every(({ weight }) => weight === '1')) return 'equal';
  const isExact = sharesWithAmounts(split).every(({ weight, amount }) => unitsOf(weight) === unitsOf(amount));
  return isExact && split.amount !== '100.00' ? 'exact' : 'weight';
}

function summedByPerson(shares: ShareWithAmount[], figure: 'weight' | 'amount'): Share[] {
  const sums = new Map<string, bigint>();
  for (const share of shares)
    sums.set(share.personId, (sums.get(share.personId) ?? 0n) + unitsOf(share[figure]));
  return [...sums].map(([personId, units]) => ({ personId, weight: fromScaled(units, PLACES.qty, 0) }));
}

/**
 * The shares under the ids that their people have now. Two that a merge made one person's are added up, and
 * become exact if rounding would otherwise move a cent. It is the same list if there is nothing to do.
 */
export function sharesUnder(ownIdOf: (personId: string) => string, split: Split): Share[] {
  const ids = split.shares.map(({ personId }) => personId);
  if (ids.every((id, index) => ownIdOf(id) === id && ids.indexOf(id) === index)) return split.shares;
  const renamed = sharesWithAmounts(split).map((share) => ({ ...share, personId: ownIdOf(share.personId) }));
  const [weighted, exact] = [summedByPerson(renamed, 'weight'), summedByPerson(renamed, 'amount')];
  const amountsOf = (shares: Share[]) => splitAmounts({ amount: split.amount, shares }).join();
  return amountsOf(weighted) === amountsOf(exact) ? weighted : exact.filter(({ weight }) => weight !== '0');
}
