import {
  contentOf,
  countedOnAfter,
  editedContent,
  editsBetween,
  nameKeyOf,
  newContent,
  numberedLines,
  otherSideOf,
  sharesWithAmounts,
  type BeforeOpening,
  type Category,
  type Entry,
  type EntryContent,
  type Line,
  type MoveInput,
  type OccurrenceKey,
} from '@fundbook/shared';
import type { Write } from './pending-change';

/** What the user said when the change raised a question. */
export interface Answers {
  beforeOpening?: BeforeOpening | undefined;
  /** Changes this side of a move and unlinks the other. */
  alone?: boolean | undefined;
  /** The day of a schedule that a new entry records. */
  occurrence?: OccurrenceKey | undefined;
}

/** An entry's content, with the names to show for it until the server's copy arrives. */
export type NamedContent = EntryContent & Answers & Pick<Entry, 'categoryName' | 'memberName'>;

export interface Author {
  id: string;
  name: string;
}

function entryWith(base: Omit<Entry, keyof NamedContent>, content: NamedContent): Entry {
  const { categoryName, memberName } = content;
  const plain = contentOf(content);
  return {
    ...base,
    ...plain,
    categoryName,
    memberName,
    placeId: content.placeId || base.fundId,
    lineItems: numberedLines(base.id, content.lineItems),
    shares: sharesWithAmounts(plain),
  };
}

export function insertion(ids: { id: string; fundId: string }, author: Author, content: NamedContent): Write {
  const now = new Date();
  const base = {
    ...ids,
    authorId: author.id,
    authorName: author.name,
    receipts: [],
    moveId: content.otherSide && ids.id,
    reconciliationId: null,
    countedOn: null,
    version: 1,
    deleted: false,
    // Above any position that the server gives, so that it leads its day.
    position: now.getTime(),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  const { beforeOpening, occurrence } = content;
  const payload = { entry: entryWith(base, content), before: null, beforeOpening, occurrence };
  return { table: 'entries', op: 'insert', payload };
}

/** A new move, as the side that the money leaves by. */
export function moveContent(
  { from, to, toAmount = null, beforeOpening, ...fields }: MoveInput,
  author: Author,
  otherId: string,
): NamedContent {
  const content = newContent({ ...fields, kind: 'expense', placeId: from.placeId }, author.id);
  const otherSide = {
    entryId: otherId,
    fundId: to.fundId,
    placeId: to.placeId || to.fundId,
    amount: toAmount,
  };
  return {
    ...content,
    nature: 'move',
    otherSide,
    beforeOpening,
    categoryName: null,
    memberName: author.name,
  };
}

/**
 * The writes that take an entry to this content, or delete it. The server raises the version by exactly one
 * for each, so each can name the version of the one before it without waiting for an answer.
 */
export function amendments(
  start: Entry,
  goal: NamedContent | 'deleted',
  { alone, beforeOpening }: Answers = goal === 'deleted' ? {} : goal,
): Write[] {
  const writes: Write[] = [];
  let before = start;
  function step(op: 'update' | 'delete', next: Entry) {
    const marks = { moveId: alone ? null : next.moveId, countedOn: countedOnAfter(before, next) };
    const entry = { ...next, ...marks, version: before.version + 1 };
    writes.push({ table: 'entries', op, payload: { entry, before, beforeOpening } });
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

/** The same write, made to the other side of its move. */
export function fromOtherSide(write: Write): Write {
  if (write.table !== 'entries' || !write.payload.before) return write;
  const [entry, before] = [otherSideOf(write.payload.entry), otherSideOf(write.payload.before)];
  return entry && before ? { ...write, payload: { ...write.payload, entry, before } } : write;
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
export function reapplication(server: Entry, seen: Entry, mine: Entry, answers?: Answers): Write[] {
  return amendments(server, mine.deleted ? 'deleted' : reapplied(server, seen, mine), answers);
}

/** An entry as its author's own payment in another fund, which has other people and categories. */
export function contentForFund(entry: Entry, categories: Pick<Category, 'id' | 'name'>[]): NamedContent {
  const category = categories.find(({ name }) => nameKeyOf(name) === nameKeyOf(entry.categoryName ?? ''));
  return {
    ...contentOf(entry),
    nature: 'ordinary',
    placeId: '',
    otherSide: null,
    shares: [],
    memberId: entry.authorId,
    categoryId: category?.id ?? null,
    categoryName: category?.name ?? null,
    memberName: entry.authorName,
  };
}
