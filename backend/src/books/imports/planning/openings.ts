import { sumOf, toAmount } from '@fundbook/shared';
import * as z from 'zod';
import { netOfRow, setAside, type EntryFileRow } from '../reading/file-row';
import { groupBy } from '../reading/ranking';
import type { Books } from './books';

const isOpening = ({ entry }: EntryFileRow) => entry.nature === 'opening';

export const firstDateOf = (rows: EntryFileRow[]): string =>
  rows.reduce((first, { entry: { date } }) => (date && (!first || date < first) ? date : first), '');

/** A balance brought forward with no date of its own is dated with the file's first entry. */
export function dateOpenings(rows: EntryFileRow[]): void {
  const first = firstDateOf(rows);
  for (const row of rows) {
    row.entry.date ||= first;
    if (!first) setAside(row, { code: 'noDate' });
  }
}

/** A place starts once. Any later balance brought forward only repeats what the entries before it add up to. */
export function offerOpenings(oldestFirst: EntryFileRow[], books: Books, isOwnExport: boolean): void {
  const firstInFile = firstDateOf(oldestFirst);
  const started = new Set(books.countedOn.keys());
  for (const row of oldestFirst.filter((row) => isOpening(row) && row.status === 'new')) {
    const { placeId = '', date } = row.entry;
    const isLate = date > firstInFile || date > (books.firstDays.get(placeId) ?? date);
    if (isLate && !isOwnExport) setAside(row, { code: 'carried' });
    else if (started.has(placeId)) setAside(row, { code: 'hasOpening' });
    else {
      started.add(placeId);
      row.reason = { code: 'opening' };
    }
  }
}

/** What the rows dated before a place's starting balance add up to. */
export const earlierSchema = z.object({
  placeId: z.string(),
  net: z.string(),
  from: z.string(),
  count: z.int(),
});
export type Earlier = z.infer<typeof earlierSchema>;

export function rowsBeforeOpenings(rows: EntryFileRow[], { countedOn }: Books): Earlier[] {
  const earlier = rows.filter(
    (row) => !isOpening(row) && row.entry.date < (countedOn.get(row.entry.placeId ?? '') ?? ''),
  );
  return [...groupBy(earlier, ({ entry }) => entry.placeId ?? '')].map(([placeId, inPlace]) => ({
    placeId,
    net: toAmount(sumOf(inPlace.map(netOfRow))),
    from: firstDateOf(inPlace),
    count: inPlace.length,
  }));
}
