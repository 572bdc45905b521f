import {
  toAmount,
  type Entry,
  type EntryAsOf,
  type EntryListQuery,
  type EntryPage,
  type Page,
  type PageQuery,
} from '@fundbook/shared';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Reader } from '../../common/database/database';
import { containsText, pastCursor } from '../../common/database/expressions';
import { cursorNumber, cursorText, readCursor, toPage } from '../../common/paging';
import type { Caller } from '../../common/services';
import { matching, mayVisitManyRows } from '../../ledger/entry-filter';
import { loadEntry, selectEntries, withReceipts } from '../../ledger/entry-rows';
import { fundIdOf, loadMemberFund } from '../../ledger/fund-access';
import { totalsWithin } from '../../ledger/totals/kept-totals';

export async function pageOfEntries(
  tx: Reader,
  fundId: string,
  { cursor, limit, ...filter }: EntryListQuery,
): Promise<Page<Entry>> {
  const after = readCursor(cursor, z.tuple([cursorText, cursorNumber]));
  let entries = selectEntries(tx)
    .where(await matching(tx, fundId, filter))
    .orderBy('entries.date', 'desc')
    .orderBy('entries.position', 'desc')
    .limit(limit + 1);
  if (after) entries = entries.where(pastCursor(['entries.date', 'entries.position'], 'desc', after));
  const { items, nextCursor } = toPage(await entries.execute(), limit, (last) => [last.date, last.position]);
  return { items: await withReceipts(tx, items), nextCursor };
}

export function listEntries(
  { db, userId }: Caller,
  fundId: string,
  query: EntryListQuery,
): Promise<EntryPage> {
  return (mayVisitManyRows(query) ? db.scan : db.read)(async (tx) => {
    const { balance, revision } = await loadMemberFund(tx, userId, fundId);
    return { ...(await pageOfEntries(tx, fundId, query)), balance: toAmount(balance), revision };
  });
}

export function getEntry({ db, userId }: Caller, entryId: string): Promise<EntryAsOf> {
  return db.read(async (tx) => {
    const { revision } = await loadMemberFund(tx, userId, await fundIdOf(tx, 'entries', entryId), 'entry');
    return { ...(await loadEntry(tx, entryId)), revision };
  });
}

/** Past beneficiaries or products, the most used first. */
export function listPastNames(
  { db, userId }: Caller,
  fundId: string,
  of: 'beneficiary' | 'product',
  query: PageQuery & { q?: string },
) {
  const skipped = readCursor(query.cursor, cursorNumber.min(0)) ?? 0;
  return db.scan(async (tx): Promise<Page<{ name: string }>> => {
    await loadMemberFund(tx, userId, fundId);
    const rows = await totalsWithin(tx, fundId, of, {})
      .select((total) => total.fn.min('label').as('name'))
      .where('key', '!=', '')
      .where(containsText('searchText', query.q ?? ''))
      .groupBy('key')
      .orderBy(sql`sum("incomeCount" + "expenseCount")`, 'desc')
      .orderBy('key')
      .limit(query.limit + 1)
      .offset(skipped)
      .execute();
    return toPage(rows, query.limit, () => skipped + query.limit);
  });
}
