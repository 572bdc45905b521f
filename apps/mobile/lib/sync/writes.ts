import {
  contentOf,
  editedContent,
  editsBetween,
  nameKeyOf,
  newContent,
  numberedLines,
  type Category,
  type Entry,
  type EntryContent,
  type Line,
} from '@fundbook/shared';
import type { Write } from './pending-change';

/** An entry's content, with the names to show for it until the server's copy arrives. */
export type NamedContent = EntryContent & Pick<Entry, 'categoryName' | 'memberName'>;

export interface Author {
  id: string;
  name: string;
}

function entryWith(base: Omit<Entry, keyof NamedContent>, content: NamedContent): Entry {
  const { categoryName, memberName } = content;
  return {
    ...base,
    ...contentOf(content),
    categoryName,
    memberName,
    lineItems: numberedLines(base.id, content.lineItems),
  };
}

export function insertion(ids: { id: string; fundId: string }, author: Author, content: NamedContent): Write {
  const now = new Date();
  const base = {
    ...ids,
    authorId: author.id,
    authorName: author.name,
    receipts: [],
    version: 1,
    deleted: false,
    // Above any position that the server gives, so that it leads its day.
    position: now.getTime(),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  return { table: 'entries', op: 'insert', payload: { entry: entryWith(base, content), before: null } };
}

/**
 * The writes that take an entry to this content, or delete it. The server raises the version by exactly one
 * for each, so each can name the version of the one before it without waiting for an answer.
 */
export function amendments(start: Entry, goal: NamedContent | 'deleted'): Write[] {
  const writes: Write[] = [];
  let before = start;
  function step(op: 'update' | 'delete', next: Entry) {
    const entry = { ...next, version: before.version + 1 };
    writes.push({ table: 'entries', op, payload: { entry, before } });
    before = entry;
  }
  if (goal === 'deleted') {
    if (!before.deleted) step('delete', { ...before, deleted: true });
    return writes;
  }
  if (before.deleted) step('update', { ...before, deleted: false });
  if (Object.keys(editsBetween(before, goal)).length > 0) step('update', entryWith(before, goal));
  return writes;
}

/** Corrections to the same products are merged cell by cell. Otherwise the user's list replaces the other. */
function mergedLines(server: Line[], seen: Line[], mine: Line[]): Line[] {
  const productsOf = (lines: Line[]) => JSON.stringify(lines.map(({ product }) => product));
  if (productsOf(server) !== productsOf(seen) || productsOf(mine) !== productsOf(seen)) return mine;
  return mine.map((line, row) => {
    const cell = (name: keyof Line) =>
      (line[name] === seen[row]?.[name] ? (server[row] ?? line) : line)[name];
    return { product: line.product, qty: cell('qty'), unitPrice: cell('unitPrice') };
  });
}

/** The server's copy, with only the fields that this user changed laid over it. */
export function reapplied(server: Entry, seen: Entry, mine: Entry): NamedContent {
  const edits = editsBetween(seen, mine);
  if (edits.lineItems) edits.lineItems = mergedLines(server.lineItems, seen.lineItems, edits.lineItems);
  // Line items that someone added meanwhile would silently overrule a typed amount.
  if (edits.amount && mine.lineItems.length === 0) edits.lineItems = [];
  return {
    ...editedContent(server, edits, server.authorId),
    categoryName: ('categoryId' in edits ? mine : server).categoryName,
    memberName: ('memberId' in edits ? mine : server).memberName,
  };
}

/** The writes that settle a conflict in the user's favour. */
export function reapplication(server: Entry, seen: Entry, mine: Entry): Write[] {
  return amendments(server, mine.deleted ? 'deleted' : reapplied(server, seen, mine));
}

/** An entry as its author's own payment in another fund, which has other people and categories. */
export function contentForFund(entry: Entry, categories: Pick<Category, 'id' | 'name'>[]): NamedContent {
  const { kind, amount, date, beneficiary, invoiceNo, note, lineItems } = entry;
  const category = categories.find(({ name }) => nameKeyOf(name) === nameKeyOf(entry.categoryName ?? ''));
  const kept = { kind, amount, date, beneficiary, invoiceNo, note, lineItems, categoryId: category?.id };
  return {
    ...newContent(kept, entry.authorId),
    categoryName: category?.name ?? null,
    memberName: entry.authorName,
  };
}
