import type { Day } from './dates';
import { magnitude } from './decimal';
import { toAmount, type Hundredths } from './money';
import { entryNet, type Step } from './postings';
import type { Entry, EntryContent, EntrySnapshot } from './schemas/entry';

/** A sum with a sign, as an entry holds it. */
export function kindAndAmountOf(net: Hundredths): Pick<EntryContent, 'kind' | 'amount'> {
  return { kind: net < 0n ? 'expense' : 'income', amount: toAmount(magnitude(net)) };
}

/** One that was corrected to zero is deleted, since no entry is for nothing, and can still be corrected further. */
export const isStartingBalance = ({ nature, deleted, countedOn }: Entry): boolean =>
  nature === 'opening' && (!deleted || countedOn !== null);

/** A place's starting balance, among entries of its fund. */
export function openingOf<T extends Entry>(entries: T[], placeId: string): T | undefined {
  const own = entries.filter((entry) => entry.placeId === placeId && isStartingBalance(entry));
  return own.find(({ deleted }) => !deleted) ?? own[0];
}

type Placed = Pick<EntrySnapshot, 'date' | 'placeId' | 'nature'>;

/** Whether a change brings an entry to before this day, in a place where it was not before it already. */
export function comesBefore(day: Day, { before, after }: Step<Placed>): boolean {
  const wasBefore = before?.placeId === after.placeId && before.date < day;
  return after.nature !== 'opening' && after.date < day && !wasBefore;
}

/** The day on which the money was counted, however far the starting balance has been moved back since. */
export const dayCounted = ({ countedOn, date }: Entry): Day => countedOn ?? date;

/** The starting balance with an entry taken out of it, so that the two together are what was counted. */
export function openingWithout<T extends Entry>(opening: T, inside: EntryContent): T {
  const net = entryNet(opening) - entryNet(inside);
  return {
    ...opening,
    ...(net !== 0n && kindAndAmountOf(net)),
    deleted: net === 0n,
    date: inside.date < opening.date ? inside.date : opening.date,
    countedOn: dayCounted(opening),
    version: opening.version + 1,
  };
}

/** Someone who redates, moves, deletes or restores a starting balance states it afresh. */
export function countedOnAfter(before: Entry, after: Placed & { deleted: boolean }): Day | null {
  const isSame = (['date', 'placeId', 'nature', 'deleted'] as const).every(
    (field) => before[field] === after[field],
  );
  return isSame ? before.countedOn : null;
}
