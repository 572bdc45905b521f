// Finds the rows that the books already have. Each entry matches one row at most.
import { personFinder, searchable, shiftDay } from '@fundbook/shared';
import { hash } from 'node:crypto';
import { isNew, type EntryFileRow, type RowEntry } from '../reading/file-row';
import { groupBy } from '../reading/ranking';
import type { Archive, Books, KnownEntry } from './books';
import { chequeNamedBy, chequeOfEntry, mentionFinder } from './mentions';
import { SIMILAR_DAYS, pairAtAnyDistance, pairNearby } from './pairing';

/** Banks honour a cheque for six months. */
const CHEQUE_DAYS = 183;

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
  const daysBack = rows.some(({ entry }) => chequeNamedBy(entry)) ? CHEQUE_DAYS : SIMILAR_DAYS;
  const range = { from: shiftDay(first, -daysBack), to: shiftDay(last, SIMILAR_DAYS) };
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
  const sums = new Set(left.map(moneyOf));
  const doubtful = rows.filter(({ entry }) => entry.nature !== 'opening' && sums.has(moneyOf(entry)));
  markSimilarRows(doubtful, left, books);
}

/** The surest likeness goes first, so that no row takes the entry which is plainly another's. */
function markSimilarRows(rows: EntryFileRow[], entries: KnownEntry[], { people }: Books): void {
  const left = new Set(entries);
  const mentionedIn = mentionFinder(people);
  const personIn = (entry: Comparable) => entry.memberId ?? mentionedIn(entry)?.id;
  // An entry is its author's unless it says otherwise, so only a person with no account is surely the payer.
  const payers = new Map(people.flatMap(({ id, name, userId }) => (userId ? [] : [[id, name]])));
  const inPlace = (entry: Comparable) => `${moneyOf(entry)} ${entry.placeId}`;
  const ofAnyone = (entry: Comparable) => (payers.has(personIn(entry) ?? '') ? '' : inPlace(entry));
  const sharing = (detailOf: (entry: Comparable) => string | undefined) => (entry: Comparable) => {
    const detail = detailOf(entry);
    return detail ? `${inPlace(entry)} ${detail}` : '';
  };

  /** An empty key matches nothing. */
  function mark(keyOfRow: (entry: Comparable) => string, keyOfEntry = keyOfRow, pair = pairNearby): void {
    const groups = groupBy([...left], keyOfEntry);
    for (const [key, alike] of groupBy(rows.filter(isNew), ({ entry }) => keyOfRow(entry))) {
      const group = key && groups.get(key);
      for (const [row, entry] of group ? pair(alike, group) : []) {
        left.delete(entry);
        const value = [entry.beneficiary, payers.get(entry.memberId)].filter(Boolean).join(' · ');
        row.status = 'similar';
        row.reason = { code: 'similar', day: entry.date, value: value || undefined };
      }
    }
  }
  mark(sharing(chequeNamedBy), sharing(chequeOfEntry), pairAtAnyDistance);
  mark(sharing(personIn));
  // One flat's payment is never its neighbour's.
  mark(inPlace, ofAnyone);
  mark(ofAnyone, inPlace);
  // The very same line in another place may be this one misfiled, or a second account's own fee.
  mark((entry) => `${entry.date} ${moneyOf(entry)} ${textOf(entry)}`);
}
