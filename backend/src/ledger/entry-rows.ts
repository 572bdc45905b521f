import {
  FILE_TYPES,
  entrySearchText,
  linesSchema,
  nameKeyOf,
  numberedLines,
  otherSideSchema,
  sharesSchema,
  sharesWithAmounts,
  toAmount,
  toHundredths,
  type Entry,
  type EntryContent,
  type Receipt,
} from '@fundbook/shared';
import { sql, type SqlBool } from 'kysely';
import { readByEach } from '../common/database/chunks';
import type { Reader, Writer } from '../common/database/database';
import { containsLiteral } from '../common/database/expressions';
import type { EntryRow, ReceiptRow } from '../common/database/tables';
import { insertRows, preparedQuery, updating } from '../common/database/prepared';
import { notFound } from '../common/errors';
import { nameOfUser } from './users';
import { nameOfPerson } from './people';

/** How a folded name stands in an entry's `nameKeys`. No text can hold these two characters. */
export const nameKeyMark = (dimension: 'beneficiary' | 'product', key: string) =>
  `\u001e${dimension[0]}${key}\u001f`;

/** Whether this person has a share of an entry. The first condition lets the partial index apply. */
export const isSharedBy = (personId: string) =>
  sql<SqlBool>`(entries.shares != '[]' and ${containsLiteral('entries.shares', `"personId":${JSON.stringify(personId)}`)})`;

export function contentColumns(content: EntryContent) {
  const products = content.lineItems.length > 0 ? content.lineItems.map(({ product }) => product) : [''];
  return {
    ...content,
    amount: toHundredths(content.amount),
    lineItems: JSON.stringify(content.lineItems),
    shares: JSON.stringify(content.shares),
    otherSide: content.otherSide && JSON.stringify(content.otherSide),
    searchText: entrySearchText(content),
    nameKeys: [
      nameKeyMark('beneficiary', nameKeyOf(content.beneficiary ?? '')),
      ...products.map((name) => nameKeyMark('product', nameKeyOf(name))),
    ].join(''),
  };
}

export const readOtherSide = ({ otherSide }: Pick<EntryRow, 'otherSide'>) =>
  otherSide === null ? null : otherSideSchema.parse(JSON.parse(otherSide));

/** A row with its values as code uses them. This is what the kept totals count. */
export function decodeRow<Row extends EntryRow>(row: Row) {
  const lineItems = row.lineItems === '[]' ? [] : linesSchema.parse(JSON.parse(row.lineItems));
  const rest: Omit<Row, 'amount' | 'lineItems' | 'otherSide' | 'shares' | 'deleted'> = row;
  return {
    ...rest,
    amount: toAmount(row.amount),
    lineItems,
    otherSide: readOtherSide(row),
    shares: row.shares === '[]' ? [] : sharesSchema.parse(JSON.parse(row.shares)),
    deleted: row.deleted === 1,
  };
}

export function selectEntries(tx: Reader) {
  return tx
    .selectFrom('entries')
    .selectAll('entries')
    .select((entry) => [
      nameOfUser('entries.authorId').as('authorName'),
      nameOfPerson('entries.fundId', 'entries.memberId').as('memberName'),
      entry
        .selectFrom('categories')
        .select('name')
        .whereRef('categories.id', '=', 'entries.categoryId')
        .where('categories.nameKey', 'is not', null)
        .as('categoryName'),
    ]);
}

export type NamedEntryRow = EntryRow & Pick<Entry, 'authorName' | 'memberName' | 'categoryName'>;

export function toReceipt({
  id,
  entryId,
  storageKey,
  width,
  height,
  sizeBytes,
}: Omit<ReceiptRow, 'revision'>): Receipt {
  const contentType = storageKey.endsWith('.pdf') ? FILE_TYPES.pdf : FILE_TYPES.jpg;
  return { id, entryId, storageKey, contentType, width, height, sizeBytes, status: 'uploaded' };
}

export function toEntry(row: NamedEntryRow, receipts: Receipt[]): Entry {
  const entry = decodeRow(row);
  // A deleted category stays in its entries' rows until a job has cleared them.
  const categoryId = row.categoryName === null ? null : row.categoryId;
  return {
    ...entry,
    categoryId,
    lineItems: numberedLines(row.id, entry.lineItems),
    shares: sharesWithAmounts(entry),
    receipts,
  };
}

const receiptRows = preparedQuery((tx, [ids = []]) =>
  tx.selectFrom('receipts').selectAll().where('entryId', 'in', ids).orderBy('revision'),
);

/** Answers the function that gives each of these entries' receipts. */
export async function loadReceipts(tx: Reader, entries: { id: string }[]) {
  const rows = await readByEach(
    entries.map(({ id }) => id),
    (ids) => receiptRows(tx, [ids]),
  );
  const byEntry = new Map<string, Receipt[]>();
  for (const row of rows) byEntry.set(row.entryId, [...(byEntry.get(row.entryId) ?? []), toReceipt(row)]);
  return (entryId: string) => byEntry.get(entryId) ?? [];
}

export async function withReceipts(tx: Reader, rows: NamedEntryRow[]): Promise<Entry[]> {
  const receiptsOf = await loadReceipts(tx, rows);
  return rows.map((row) => toEntry(row, receiptsOf(row.id)));
}

const rowsById = preparedQuery((tx, [ids = []]) => selectEntries(tx).where('entries.id', 'in', ids));

export const entryRowsById = (tx: Reader, ids: (string | null | undefined)[]): Promise<NamedEntryRow[]> =>
  readByEach(ids, (some) => rowsById(tx, [some]));

/** These funds' starting balances, as `isStartingBalance` tells them. */
export const openingRowsOf = (tx: Reader, fundIds: string[]): Promise<NamedEntryRow[]> =>
  readByEach(fundIds, (some) =>
    selectEntries(tx)
      .where('entries.fundId', 'in', some)
      // Written out, so that the partial index applies.
      .where('nature', '=', sql.lit('opening'))
      .where((entry) => entry('deleted', '=', 0).or('countedOn', 'is not', null))
      .execute(),
  );

/** The funds that hold the other sides of any moves among these entries. It is safe to read before the lock. */
export async function fundsLinkedTo(tx: Reader, entryIds: string[]): Promise<string[]> {
  const sides = await readByEach(entryIds, (ids) =>
    tx
      .selectFrom('entries')
      .select('otherSide')
      .where('id', 'in', ids)
      .where('moveId', 'is not', null)
      .execute(),
  );
  return sides.flatMap((side) => readOtherSide(side)?.fundId ?? []);
}

export async function loadEntry(tx: Reader, entryId: string): Promise<Entry> {
  const [entry] = await withReceipts(tx, await entryRowsById(tx, [entryId]));
  if (!entry) throw notFound('entry');
  return entry;
}

/** Writes these columns of rows that exist, in one statement for many. */
export async function rewriteEntries(tx: Writer, entries: EntryRow[], columns: string[]): Promise<void> {
  await insertRows(tx, 'entries', entries, updating(['id'], columns));
}
