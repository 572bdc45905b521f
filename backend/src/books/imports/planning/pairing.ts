// Pairs rows with entries of the same money by their dates.
import type { Day } from '@fundbook/shared';
import type { EntryFileRow } from '../reading/file-row';
import { groupBy } from '../reading/ranking';
import type { KnownEntry } from './books';

export const SIMILAR_DAYS = 3;
const DAYS_APART = [0, -1, 1, -2, 2, -SIMILAR_DAYS, SIMILAR_DAYS];
const NEAREST_FIRST = DAYS_APART.map((days) => [days]);
const OLDEST_FIRST = [DAYS_APART.toSorted((a, b) => a - b)];

const dayNumber = (day: Day) => Date.parse(day) / 86_400_000;

export type Pairing = (rows: EntryFileRow[], entries: KnownEntry[]) => Map<EntryFileRow, KnownEntry>;

/** In each round, every row that is still alone takes an entry which is one of that round's distances away. */
function pairInRounds(rounds: number[][], rows: EntryFileRow[], entries: KnownEntry[]) {
  const byDay = groupBy(entries, ({ date }) => String(dayNumber(date)));
  const pairs = new Map<EntryFileRow, KnownEntry>();
  for (const distances of rounds) {
    for (const row of rows.filter((row) => !pairs.has(row))) {
      const day = dayNumber(row.entry.date);
      const entry = distances
        .map((days) => byDay.get(String(day + days)))
        .find((ofDay) => ofDay?.length)
        ?.pop();
      if (entry) pairs.set(row, entry);
    }
  }
  return pairs;
}

/** A bank books days late, so the nearest entry may be a later row's, and taking it would leave that row to count twice. */
export const pairNearby: Pairing = (rows, entries) => {
  const byDate = rows.toSorted((a, b) => dayNumber(a.entry.date) - dayNumber(b.entry.date));
  const nearest = pairInRounds(NEAREST_FIRST, byDate, entries);
  const most = pairInRounds(OLDEST_FIRST, byDate, entries);
  return most.size > nearest.size ? most : nearest;
};

export const pairAtAnyDistance: Pairing = (rows, entries) =>
  new Map(rows.flatMap((row, index) => (entries[index] ? [[row, entries[index]]] : [])));
