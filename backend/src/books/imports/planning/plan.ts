import {
  isClosed,
  searchable,
  sumOf,
  toAmount,
  toHundredths,
  type Day,
  type EntryKind,
  type Reading,
  type ReadingPatch,
} from '@fundbook/shared';
import { createHash } from 'node:crypto';
import { readTable } from '../cells/file';
import type { Doubt } from '../reading/doubts';
import { hasEntry, isNew, netOfRow, setAside, type EntryFileRow, type FileRow } from '../reading/file-row';
import { interpret } from '../reading/interpret';
import { groupBy } from '../reading/ranking';
import type { Archive, Books } from './books';
import { followHabits } from './habits';
import { markKnownRows } from './matching';
import { checkPlaces, namesToMake, resolveNames } from './names';
import { dateOpenings, offerOpenings, rowsBeforeOpenings } from './openings';
import { isAdded, type Plan } from './plan-schema';
import { closingBalanceOf, runsNewestFirst } from './running-balance';
import { findOccurrences, recordAsOccurrence } from './scheduled';

export interface PlanRequest {
  importId: string;
  bytes: Uint8Array;
  chosen: ReadingPatch;
  today: Day;
  books: Books;
}

/** Two rows of one move are added as one. A side whose other is not in the file stands alone. */
function linkMoves(rows: EntryFileRow[]): void {
  const sides = rows.flatMap(({ entry }) => (entry.nature === 'move' && entry.otherSide ? entry : []));
  const alike = groupBy(sides, ({ date, amount, note, kind, placeName, otherSide }) =>
    JSON.stringify([
      date,
      amount,
      note,
      kind === 'expense' ? [placeName, otherSide] : [otherSide, placeName],
    ]),
  );
  for (const group of alike.values()) {
    const arriving = group.filter(({ kind }) => kind === 'income');
    for (const [index, out] of group.filter(({ kind }) => kind === 'expense').entries()) {
      const other = arriving[index];
      if (other && other.placeId !== out.placeId)
        [out.otherPlaceId, other.otherPlaceId] = [other.placeId, out.placeId];
    }
  }
}

function outcomeOf(rows: FileRow[], added: EntryFileRow[]): Pick<Plan, 'counts' | 'adding'> {
  const counts = { new: 0, duplicate: 0, similar: 0, unreadable: 0, skipped: 0 };
  for (const { status } of rows) counts[status]++;
  const total = (kind: EntryKind) =>
    toAmount(
      sumOf(
        added.map(({ entry }) => (entry.kind === kind && !entry.nature ? toHundredths(entry.amount) : 0n)),
      ),
    );
  const days = [...new Set(added.map(({ entry }) => entry.date))].sort();
  const [from = null, to = null] = [days[0], days.at(-1)];
  return {
    counts,
    adding: { count: added.length, income: total('income'), expense: total('expense'), from, to },
  };
}

function digestOf(added: EntryFileRow[], rest: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(rest));
  for (const { line, entry } of added)
    hash.update(
      `${line} ${entry.date} ${entry.kind} ${entry.amount} ${entry.placeId} ${entry.occurrence?.date}\n`,
    );
  return hash.digest('base64url');
}

/** Reads a file, and judges each row against the books. It writes nothing. */
export async function planImport({ importId, bytes, chosen, today, books }: PlanRequest, archive: Archive) {
  const table = await readTable(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), chosen);
  const people = new Set(books.people.map(({ name }) => searchable(name)));
  const file = await interpret(table, {
    chosen,
    today,
    people,
    currency: books.currency,
    lessonsFor: archive.lessons,
  });
  const { rows, isOwnExport } = file;
  const usualPlace = [...books.places, ...books.people].find(
    ({ id, retired }) => id === file.lessons.placeId && !retired,
  );
  const placeId = chosen.placeId ?? usualPlace?.id ?? books.fundId;

  const entries = rows.filter(hasEntry);
  const isNewestFirst = runsNewestFirst(entries.filter(({ entry }) => entry.date));
  if (isNewestFirst) entries.reverse();
  dateOpenings(entries);
  resolveNames(entries, books, { importId, placeId, isOwnExport });
  // Skipped rows are matched too, or skipping one would make its twin the duplicate.
  await markKnownRows(entries.filter(isNew), archive, books);
  const skipLines = new Set(chosen.skipLines);
  for (const row of entries) if (skipLines.has(row.line)) setAside(row, { code: 'byUser' });
  offerOpenings(entries, books, isOwnExport);

  const stillAdded = () => entries.filter((row) => isAdded(row, chosen));
  checkPlaces(stillAdded(), books);
  for (const row of stillAdded())
    if (isClosed(books, row.entry.date)) setAside(row, { code: 'closed', day: books.closedThrough ?? '' });
  for (const row of rows)
    if (row.status === 'unreadable' && (chosen.skipUnreadable || skipLines.has(row.line)))
      row.status = 'skipped';

  const added = stillAdded();
  const matches = findOccurrences(added, books);
  if (chosen.scheduled !== 'add') for (const match of matches) recordAsOccurrence(match, books);
  if (!isOwnExport && added.length > 0) followHabits(added, await archive.habits(), books);
  linkMoves(added);
  const outcome = outcomeOf(rows, added);
  const names = namesToMake(added, books);
  const earlier = rowsBeforeOpenings(added, books);
  const inside = chosen.beforeOpening === 'inside' ? earlier : [];

  const doubts: Doubt[] = [...file.doubts, ...names.doubts];
  if (outcome.counts.similar > 0 && !chosen.similar)
    doubts.push({ type: 'similar', count: outcome.counts.similar });
  if (earlier[0] && !chosen.beforeOpening) {
    const count = earlier.reduce((sum, place) => sum + place.count, 0);
    doubts.push({ type: 'beforeOpening', count, day: books.countedOn.get(earlier[0].placeId) ?? '' });
  }
  const { similar = null, beforeOpening = null, skipUnreadable = false } = chosen;
  const { sheet, sheets, encoding } = table;
  const reading: Reading = {
    ...file.reading,
    similar,
    beforeOpening,
    skipUnreadable,
    scheduled: chosen.scheduled,
    skipLines: [...skipLines],
    sheet,
    encoding,
    placeId,
  };
  const plan: Plan = {
    ...outcome,
    reading,
    doubts,
    sheets,
    inside,
    isNewestFirst,
    scheduledCount: matches.length,
    makes: names.makes,
    lessons: { ...file.lessons, placeId },
    fileColumns: file.fileColumns,
    net: toAmount(sumOf(added.map(netOfRow)) - sumOf(inside.map(({ net }) => toHundredths(net)))),
    closing: closingBalanceOf(entries.filter(({ entry }) => entry.date)),
    digest: digestOf(added, inside),
  };
  return { plan, rows, headings: file.headings };
}
