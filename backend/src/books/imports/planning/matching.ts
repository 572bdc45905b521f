// Finds the rows that the books already have. Each entry matches one row at most.
import { personFinder, searchable, shiftDay, type Day } from '@fundbook/shared';
import { hash } from 'node:crypto';
import { isNew, type EntryFileRow, type RowEntry } from '../reading/file-row';
import { groupBy } from '../reading/ranking';
import type { Archive, Books, KnownEntry } from './books';

export const SIMILAR_DAYS = 3;
/** Nearest first. */
const DAYS_APART = [0, -1, 1, -2, 2, -SIMILAR_DAYS, SIMILAR_DAYS];

type Comparable = RowEntry | KnownEntry;

const moneyOf = ({ kind, amount }: Comparable) => `${kind} ${amount}`;
/** The same whether a text was put under beneficiary or under note. */
const textOf = ({ beneficiary, note }: Comparable) => searchable(`${beneficiary ?? ''} ${note ?? ''}`);
/** A key is held for every candidate, and whole ones would take as much memory as the entries. */
const shortKey = (parts: unknown[]) => hash('sha1', parts.join('\n'), 'base64');

/** Only those with the money of some row, so that a large fund is never held whole. */
async function readCandidates(rows: EntryFileRow[], archive: Archive, books: Books): Promise<KnownEntry[]> {
  const days = [...new Set(rows.map(({ entry }) => entry.date))].sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return [];
  const range = { from: shiftDay(first, -SIMILAR_DAYS), to: shiftDay(last, SIMILAR_DAYS) };
  const sums = new Set(rows.map(({ entry }) => moneyOf(entry)));
  const personOf = personFinder(books.people);
  const now = (id: string) => personOf(id)?.id ?? id;
  // Each entry comes with its own copy of texts that many share.
  const texts = new Map<string | null, string | null>();
  const once = (text: string | null) => texts.get(text) ?? texts.set(text, text).get(text);
  const candidates: KnownEntry[] = [];
  for (let page; (page = await archive.entries(range)).length > 0;) {
    for (const entry of page) {
      if (sums.has(moneyOf(entry)))
        candidates.push(
          Object.assign(entry, {
            date: once(entry.date),
            beneficiary: once(entry.beneficiary),
            memberId: now(entry.memberId),
            placeId: now(entry.placeId),
          }),
        );
    }
  }
  return candidates;
}

export async function markKnownRows(rows: EntryFileRow[], archive: Archive, books: Books): Promise<void> {
  const candidates = await readCandidates(rows, archive, books);
  if (candidates.length === 0) return;
  const used = new Set<string>();
  function take(group: KnownEntry[] = []): KnownEntry | undefined {
    for (let entry; (entry = group.pop());) if (!used.has(entry.id) && used.add(entry.id)) return entry;
    return undefined;
  }

  // A row that names a person or an invoice is only that person's, or that invoice's. Such rows choose first.
  for (const fields of [['memberId', 'invoiceNo'], ['memberId'], ['invoiceNo'], []] as const) {
    const naming = rows.filter(
      ({ entry }) =>
        fields.every((field) => entry[field]) &&
        Number(!!entry.memberId) + Number(!!entry.invoiceNo) === fields.length,
    );
    if (naming.length === 0) continue;
    const keyOf = (entry: Comparable) =>
      shortKey([
        entry.date,
        moneyOf(entry),
        entry.placeId,
        entry.nature === 'opening',
        ...fields.map((field) => entry[field]),
        textOf(entry),
      ]);
    const same = groupBy(candidates, keyOf);
    for (const row of naming) {
      const entry = take(same.get(keyOf(row.entry)));
      if (entry)
        Object.assign(row, {
          status: 'duplicate',
          reason: { code: entry.isFormer ? 'edited' : 'duplicate' },
        });
    }
  }

  const left = candidates.filter(
    ({ id, isFormer, nature }) => !used.has(id) && !isFormer && nature !== 'opening',
  );
  function markSimilar(keyOf: (entry: Comparable, day: Day) => string, daysApart: number[]): void {
    const groups = groupBy(left, (entry) => keyOf(entry, entry.date));
    for (const days of groups.size > 0 ? daysApart : []) {
      for (const [date, ofDay] of groupBy(rows.filter(isNew), ({ entry }) => entry.date)) {
        const day = shiftDay(date, days);
        for (const row of ofDay) {
          const entry = row.entry.nature !== 'opening' && take(groups.get(keyOf(row.entry, day)));
          if (!entry) continue;
          row.status = 'similar';
          row.reason = { code: 'similar', day, value: entry.beneficiary ?? undefined };
        }
      }
    }
  }
  markSimilar((entry, day) => `${day} ${moneyOf(entry)} ${entry.placeId}`, DAYS_APART);
  // The very same line in another place may be this one misfiled, or a second account's own fee.
  markSimilar((entry, day) => `${day} ${moneyOf(entry)} ${textOf(entry)}`, [0]);
}
