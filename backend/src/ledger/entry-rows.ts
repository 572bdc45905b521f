import {
  entrySearchText,
  numberedLines,
  toAmount,
  toHundredths,
  type Entry,
  type EntryContent,
  type Line,
  type Receipt,
} from '@fundbook/shared';
import { nameOfUser } from './users';
import type { Reader } from '../common/database/database';
import type { EntryRow, ReceiptRow } from '../common/database/tables';
import { notFound } from '../common/errors';

export function contentColumns(content: EntryContent) {
  return {
    ...content,
    amount: toHundredths(content.amount),
    lineItems: JSON.stringify(content.lineItems),
    searchText: entrySearchText(content),
  };
}

export function contentOfRow(row: EntryRow): EntryContent {
  const { kind, date, categoryId, memberId, beneficiary, invoiceNo, note } = row;
  const lineItems = JSON.parse(row.lineItems) as Line[];
  return {
    kind,
    amount: toAmount(row.amount),
    date,
    categoryId,
    memberId,
    beneficiary,
    invoiceNo,
    note,
    lineItems,
  };
}

export function selectEntries(tx: Reader) {
  return tx
    .selectFrom('entries')
    .selectAll('entries')
    .select((entry) => [
      nameOfUser('entries.authorId').as('authorName'),
      nameOfUser('entries.memberId').as('memberName'),
      entry
        .selectFrom('categories')
        .select('name')
        .whereRef('categories.id', '=', 'entries.categoryId')
        .as('categoryName'),
    ]);
}

export type NamedEntryRow = EntryRow & Pick<Entry, 'authorName' | 'memberName' | 'categoryName'>;

export function toReceipt({ id, entryId, storageKey, width, height, sizeBytes }: ReceiptRow): Receipt {
  return { id, entryId, storageKey, width, height, sizeBytes, status: 'uploaded' };
}

export function toEntry(row: NamedEntryRow, receipts: Receipt[]): Entry {
  const content = contentOfRow(row);
  return {
    ...row,
    ...content,
    lineItems: numberedLines(row.id, content.lineItems),
    deleted: row.deleted === 1,
    receipts,
  };
}

export async function withReceipts(tx: Reader, rows: NamedEntryRow[]): Promise<Entry[]> {
  if (rows.length === 0) return [];
  const found = await tx
    .selectFrom('receipts')
    .selectAll()
    .where(
      'entryId',
      'in',
      rows.map((row) => row.id),
    )
    .orderBy('revision')
    .execute();
  return rows.map((row) =>
    toEntry(row, found.filter((receipt) => receipt.entryId === row.id).map(toReceipt)),
  );
}

export async function loadEntry(tx: Reader, entryId: string): Promise<Entry> {
  const [entry] = await withReceipts(tx, await selectEntries(tx).where('entries.id', '=', entryId).execute());
  if (!entry) throw notFound('entry');
  return entry;
}
