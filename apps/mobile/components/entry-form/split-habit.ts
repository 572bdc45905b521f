// How a fund's next expense is likely to be split, from how its last ones were.
import {
  LIMITS,
  alphabetical,
  canBeSplit,
  equalShares,
  personFinder,
  splitWayOf,
  toHundredths,
  type EntryContent,
  type FundParts,
  type Share,
} from '@fundbook/shared';
import type { FundView } from '@/lib/sync/overlay';
import { viewPlaces } from '@/lib/sync/places-view';

const SPLITS_RECALLED = 6;
const EXPENSES_RECALLED = 3;

/** Exact amounts fit one bill only, so the next starts equal between the same people. */
export const reusableShares = (entry: EntryContent): Share[] =>
  splitWayOf(entry) === 'exact'
    ? equalShares(entry.shares.map(({ personId }) => personId))
    : entry.shares.map(({ personId, weight }) => ({ personId, weight }));

function presentIds({ people, members }: FundParts): string[] {
  const gone = new Set(members.flatMap(({ userId, leftAt }) => (leftAt ? userId : [])));
  return alphabetical(people, ({ name }) => name).flatMap(({ id, retired }) =>
    retired || gone.has(id) ? [] : id,
  );
}

/** The latest that has been used twice, so that one exception does not become the habit. Otherwise the latest. */
function mostUsual(splits: Share[][]): Share[] {
  const keys = splits.map((shares) =>
    shares
      .map(({ personId, weight }) => `${personId} ${weight}`)
      .sort()
      .join(),
  );
  return splits[keys.findIndex((key, index) => keys.indexOf(key) < index)] ?? splits[0] ?? [];
}

const expensesOf = ({ entries }: FundView) => entries.filter((entry) => !entry.deleted && canBeSplit(entry));

/** At first it is everyone, equally, and from the payer's pocket if the fund has no money of its own. */
export function usualSplit(view: FundView, payerId: string): { shares: Share[]; placeId: string } {
  const { parts } = view.replica;
  const personOf = personFinder(parts.people);
  const everyone = presentIds(parts);
  const splits = expensesOf(view)
    .filter(({ shares }) => shares.length > 0)
    .slice(0, SPLITS_RECALLED);
  const usual = mostUsual(splits.map(reusableShares)).filter(({ personId }) => everyone.includes(personId));
  const isFromPocket = splits[0]
    ? personOf(splits[0].placeId)
    : viewPlaces(view).every(({ isPocket, balance }) => isPocket || toHundredths(balance) === 0n);
  return {
    shares: usual.length > 0 || everyone.length > LIMITS.sharers ? usual : equalShares(everyone),
    placeId: (isFromPocket && personOf(payerId)?.id) || '',
  };
}

/** A new expense starts split once most of the latest ones were. */
export function habitualSplit(view: FundView | undefined, payerId: string) {
  const latest = view ? expensesOf(view).slice(0, EXPENSES_RECALLED) : [];
  const isHabit = 2 * latest.filter(({ shares }) => shares.length > 0).length > latest.length;
  return view && isHabit ? usualSplit(view, payerId) : undefined;
}
