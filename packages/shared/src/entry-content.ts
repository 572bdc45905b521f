import { isInRange } from './dates';
import { NO_FLOW, flowOf, linesTotal, netOf, toAmount, toHundredths, type Flow } from './money';
import {
  NO_CATEGORY,
  type Entry,
  type EntryContent,
  type EntryEdits,
  type EntryFilter,
  type EntryInput,
  type EntrySnapshot,
  type Line,
} from './schemas/entry';
import { searchable, searchableFields } from './text';

export function contentOf(entry: EntryContent): EntryContent {
  const { kind, amount, date, categoryId, memberId, beneficiary, invoiceNo, note } = entry;
  const lineItems = entry.lineItems.map(({ product, qty, unitPrice }) => ({ product, qty, unitPrice }));
  return { kind, amount, date, categoryId, memberId, beneficiary, invoiceNo, note, lineItems };
}

export function snapshotOf(entry: EntrySnapshot): EntrySnapshot {
  const { categoryName, deleted, version } = entry;
  return { ...contentOf(entry), categoryName, deleted, version };
}

export function numberedLines(entryId: string, lines: Line[]): Entry['lineItems'] {
  return lines.map((line, index) => ({ ...line, id: `${entryId}:${index + 1}`, entryId }));
}

/** An absent field stays and null clears it. Line items, where there are any, decide the amount. */
export function editedContent(current: EntryContent, edits: EntryEdits, authorId: string): EntryContent {
  const given = Object.fromEntries(Object.entries(edits).filter(([, value]) => value !== undefined));
  const next = contentOf({ ...current, ...given, ...(edits.memberId === null && { memberId: authorId }) });
  return next.lineItems.length > 0 ? { ...next, amount: toAmount(linesTotal(next.lineItems)) } : next;
}

export function newContent(input: EntryInput, authorId: string): EntryContent {
  const blank = { amount: '0.00', categoryId: null, beneficiary: null, invoiceNo: null, note: null };
  return editedContent(
    { ...blank, kind: input.kind, date: input.date, memberId: authorId, lineItems: [] },
    input,
    authorId,
  );
}

/** The fields of `after` that differ from `before`. */
export function editsBetween(before: EntryContent, after: EntryContent): Partial<EntryContent> {
  const old: Record<string, unknown> = contentOf(before);
  return Object.fromEntries(
    Object.entries(contentOf(after)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(old[field]),
    ),
  );
}

type Counted = Pick<EntrySnapshot, 'kind' | 'amount' | 'deleted'>;

/** What an entry adds to its fund's totals: nothing once it is deleted. */
export function entryFlow(entry: Counted): Flow {
  return entry.deleted ? NO_FLOW : flowOf(entry.kind, toHundredths(entry.amount));
}

export const entryNet = (entry: Counted): bigint => netOf(entryFlow(entry));

export function entrySearchText(entry: EntryContent): string {
  const products = entry.lineItems.map((line) => line.product);
  return searchableFields([entry.beneficiary, entry.note, entry.invoiceNo, ...products]);
}

export function matchesFilter(entry: EntrySnapshot, filter: EntryFilter): boolean {
  return (
    entry.deleted === (filter.deleted ?? false) &&
    (!filter.kind || entry.kind === filter.kind) &&
    (!filter.categoryId || (entry.categoryId ?? NO_CATEGORY) === filter.categoryId) &&
    (!filter.memberId || entry.memberId === filter.memberId) &&
    isInRange(entry.date, filter) &&
    (!filter.q || entrySearchText(entry).includes(searchable(filter.q)))
  );
}

/** The order of every list of entries: by date, then by creation, newest first. */
export function newestFirst(
  a: Pick<Entry, 'date' | 'position'>,
  b: Pick<Entry, 'date' | 'position'>,
): number {
  if (a.date === b.date) return b.position - a.position;
  return a.date < b.date ? 1 : -1;
}
