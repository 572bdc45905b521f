// Finds the rows that are a schedule's waiting occurrences, which would otherwise be recorded a second time.
import { occurrencesOf, personFinder, searchable, shiftDay, type Occurrence } from '@fundbook/shared';
import type { EntryFileRow, RowEntry } from '../reading/file-row';
import { groupBy } from '../reading/ranking';
import type { Books } from './books';
import { SIMILAR_DAYS } from './pairing';

/** How far from its day a payment may lie, if the row bears its beneficiary's name. */
const DAYS_IF_NAMED = { bill: 60, repeating: 14 };

export interface Match {
  row: EntryFileRow;
  occurrence: Occurrence;
}

const slotOf = ({ kind, amount }: Pick<RowEntry, 'kind' | 'amount'>, day: string) =>
  `${day} ${kind} ${amount}`;

/** Each row and each occurrence is in one match at most. Those with the name go first, and then the nearest. */
export function findOccurrences(rows: EntryFileRow[], books: Books): Match[] {
  const schedules = books.schedules.filter(({ entry }) => !entry.otherSide);
  const ordinary = schedules.length > 0 ? rows.filter(({ entry }) => !entry.nature) : [];
  const days = [...new Set(ordinary.map(({ entry }) => entry.date))].sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return [];

  const slots = groupBy(ordinary, ({ entry }) => slotOf(entry, entry.date));
  const sums = new Set(ordinary.map(({ entry }) => slotOf(entry, '')));
  const window = { from: shiftDay(first, -DAYS_IF_NAMED.bill), to: shiftDay(last, DAYS_IF_NAMED.bill) };
  const waiting = new Set(
    occurrencesOf(schedules, window).filter(({ entry }) => sums.has(slotOf(entry, ''))),
  );
  const now = (id: string) => personFinder(books.people)(id)?.id ?? id;
  const matches = new Map<EntryFileRow, Occurrence>();

  function pair(
    reachOf: (one: Occurrence) => number,
    fits: (row: RowEntry, one: Occurrence) => boolean,
  ): void {
    for (let apart = 0; apart <= DAYS_IF_NAMED.bill; apart++) {
      for (const one of [...waiting].filter((each) => apart <= reachOf(each))) {
        const row = [apart, -apart]
          .flatMap((shift) => slots.get(slotOf(one.entry, shiftDay(one.date, shift))) ?? [])
          .find((near) => !matches.has(near) && fits(near.entry, one));
        if (!row) continue;
        matches.set(row, one);
        waiting.delete(one);
      }
    }
  }
  const isTheirs = ({ memberId }: RowEntry, { entry }: Occurrence) =>
    !memberId || memberId === now(entry.memberId);
  pair(
    ({ schedule, entry }) =>
      entry.beneficiary ? DAYS_IF_NAMED[schedule.every === 'once' ? 'bill' : 'repeating'] : -1,
    (row, one) =>
      isTheirs(row, one) &&
      searchable(`${row.beneficiary ?? ''} ${row.note ?? ''}`).includes(
        searchable(one.entry.beneficiary ?? ''),
      ),
  );
  pair(
    () => SIMILAR_DAYS,
    (row, one) => isTheirs(row, one) && row.placeId === now(one.entry.placeId),
  );
  return [...matches].map(([row, occurrence]) => ({ row, occurrence }));
}

/** The row keeps its own date and text, and takes from the schedule what a bank does not know. */
export function recordAsOccurrence(
  { row, occurrence: { scheduleId, date, entry } }: Match,
  books: Books,
): void {
  const personOf = personFinder(books.people);
  const [category, person] = [
    books.categories.find(({ id }) => id === entry.categoryId),
    personOf(entry.memberId),
  ];
  const own = row.entry;
  if (category && !own.categoryId) ({ id: own.categoryId, name: own.categoryName } = category);
  if (person && !own.memberId) own.memberId = person.id;
  if (entry.shares.length > 0 && entry.shares.every(({ personId }) => personOf(personId)))
    own.shares ??= entry.shares.map((share) => ({ ...share, name: personOf(share.personId)?.name ?? '' }));
  own.invoiceNo ??= entry.invoiceNo ?? undefined;
  own.occurrence = { scheduleId, date };
  row.reason = { code: 'scheduled', day: date, value: entry.beneficiary ?? category?.name };
}
