import type { Day } from './dates';
import { magnitude } from './decimal';
import { toAmount, type Hundredths } from './money';
import { entryNet, type Step } from './postings';
import type { BeforeOpening, Entry, EntryContent, EntrySnapshot } from './schemas/entry';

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

/** The day on which one of these places' starting balances was counted, if this date lies before it. */
export function dayCountedAfter(date: Day, entries: Entry[], placeIds: string[]): Day | undefined {
  const openings = entries.filter(isStartingBalance);
  const days = placeIds.flatMap((placeId) => openingOf(openings, placeId) ?? []).map(dayCounted);
  return days.find((day) => date && date < day);
}

/** The starting balance with a sum taken out of it from a day on, so that the two together are what was counted. */
export function openingWithout<T extends Entry>(opening: T, taken: Hundredths, from: Day = opening.date): T {
  const net = entryNet(opening) - taken;
  return {
    ...opening,
    ...(net !== 0n && kindAndAmountOf(net)),
    deleted: net === 0n,
    date: from < opening.date ? from : opening.date,
    countedOn: dayCounted(opening),
    version: opening.version + 1,
  };
}

/** The undo of an import puts a starting balance back as it was, and its deleted entries are still inside it. */
function isInside(entry: Entry | null, opening: Entry): entry is Entry {
  if (!entry?.countedOn || entry.nature === 'opening' || entry.placeId !== opening.placeId) return false;
  return entry.countedOn === (entry.deleted ? dayCounted(opening) : opening.countedOn);
}

/** The day of the count that an entry is inside after a change. It stays inside while it stays before that day. */
export function countHolding(
  opening: Entry | undefined,
  step: { before: Entry | null; after: Placed },
  answer: BeforeOpening | undefined,
): Day | null {
  if (!opening) return null;
  const day = dayCounted(opening);
  const stays = isInside(step.before, opening) && step.after.date < day;
  return stays || (answer === 'inside' && comesBefore(day, step)) ? day : null;
}

/** The starting balances that a change corrects: whatever happens to the entries inside one, what was counted stays. */
export function openingsCorrectedBy<T extends Entry>(entries: T[], { before, after }: Step<Entry>): T[] {
  if (!before?.countedOn && !after.countedOn) return [];
  const others = entries.filter(({ id }) => id !== after.id);
  return [...new Set([before?.placeId ?? after.placeId, after.placeId])].flatMap((placeId) => {
    const opening = openingOf(others, placeId);
    if (!opening) return [];
    const netInside = (entry: Entry | null) => (isInside(entry, opening) ? entryNet(entry) : 0n);
    const isHeld =
      after.nature !== 'opening' && after.placeId === placeId && after.countedOn && !after.deleted;
    const taken = (isHeld ? entryNet(after) : 0n) - netInside(before);
    const corrected = openingWithout(opening, taken, isHeld ? after.date : opening.date);
    return taken === 0n && corrected.date === opening.date ? [] : corrected;
  });
}

/** Someone who redates, moves, deletes or restores a starting balance states it afresh. */
export function countedOnAfter(before: Entry, after: Placed & { deleted: boolean }): Day | null {
  const isSame = (['date', 'placeId', 'nature', 'deleted'] as const).every(
    (field) => before[field] === after[field],
  );
  return isSame ? before.countedOn : null;
}
