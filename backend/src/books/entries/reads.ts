import {
  LIMITS,
  NO_CATEGORY,
  flowOf,
  flowToAmounts,
  toAmount,
  type EntryAsOf,
  type EntryChanges,
  type EntryFilter,
  type EntryListQuery,
  type EntryPage,
  type EntryTotals,
  type Page,
  type PageQuery,
} from '@fundbook/shared';
import { expressionBuilder, sql } from 'kysely';
import * as z from 'zod';
import type { Reader } from '../../common/database/database';
import { containsText, pastCursor } from '../../common/database/expressions';
import type { FundRow, Tables } from '../../common/database/tables';
import { cursorNumber, cursorText, readCursor, toPage } from '../../common/paging';
import type { Caller } from '../../common/services';
import { fundIdOf, loadMemberFund } from '../../ledger/fund-access';
import { SUMS, sumOfFund, totalsWithin, type Sums } from '../../ledger/totals/kept-totals';
import { loadEntry, selectEntries, withReceipts } from '../../ledger/entry-rows';

const asOf = (fund: FundRow) => ({ balance: toAmount(fund.balance), revision: fund.revision });

/** The SQL twin of `matchesFilter`, which the app applies to its own unsent entries. */
export function matching(fundId: string, { kind, categoryId, memberId, from, to, q, deleted }: EntryFilter) {
  const entry = expressionBuilder<Tables, 'entries'>();
  const conditions = [
    entry('entries.fundId', '=', fundId),
    entry('entries.deleted', '=', deleted ? 1 : 0),
    kind && entry('entries.kind', '=', kind),
    categoryId === NO_CATEGORY
      ? entry('entries.categoryId', 'is', null)
      : categoryId && entry('entries.categoryId', '=', categoryId),
    memberId && entry('entries.memberId', '=', memberId),
    from && entry('entries.date', '>=', from),
    to && entry('entries.date', '<=', to),
    q && containsText('entries.searchText', q),
  ];
  return entry.and(conditions.filter((condition) => typeof condition === 'object'));
}

export function listEntries(
  { db, userId }: Caller,
  fundId: string,
  query: EntryListQuery,
): Promise<EntryPage> {
  const { cursor, limit, ...filter } = query;
  const after = readCursor(cursor, z.tuple([cursorText, cursorNumber]));
  const mayVisitManyRows = filter.q || filter.kind || (filter.categoryId && filter.memberId);
  return (mayVisitManyRows ? db.scan : db.read)(async (tx) => {
    const fund = await loadMemberFund(tx, userId, fundId);
    let entries = selectEntries(tx)
      .where(matching(fundId, filter))
      .orderBy('entries.date', 'desc')
      .orderBy('entries.position', 'desc')
      .limit(limit + 1);
    if (after) entries = entries.where(pastCursor(['entries.date', 'entries.position'], 'desc', after));
    const { items, nextCursor } = toPage(await entries.execute(), limit, (last) => [
      last.date,
      last.position,
    ]);
    return { items: await withReceipts(tx, items), nextCursor, ...asOf(fund) };
  });
}

export function getEntry({ db, userId }: Caller, entryId: string): Promise<EntryAsOf> {
  return db.read(async (tx) => {
    const { revision } = await loadMemberFund(tx, userId, await fundIdOf(tx, 'entries', entryId), 'entry');
    return { ...(await loadEntry(tx, entryId)), revision };
  });
}

/** The entries touched since a revision, so that a device can mend its list without reading it again. */
export function listEntryChanges(
  { db, userId }: Caller,
  fundId: string,
  since: number,
): Promise<EntryChanges> {
  return db.read(async (tx) => {
    const fund = await loadMemberFund(tx, userId, fundId);
    const readAgain = { items: null, ...asOf(fund) };
    // A revision from the future means that the server was restored from a backup.
    if (since > fund.revision || fund.revision - since > LIMITS.largestPage) return readAgain;
    const events = await tx
      .selectFrom('events')
      .select(['type', 'entryId'])
      .where('fundId', '=', fundId)
      .where('revision', '>', since)
      .execute();
    if (events.some(({ type }) => type === 'category_changed' || type === 'category_deleted'))
      return readAgain;
    const ids = events.flatMap(({ entryId }) => entryId ?? []);
    const rows = ids.length > 0 ? await selectEntries(tx).where('entries.id', 'in', ids).execute() : [];
    return { items: await withReceipts(tx, rows), ...asOf(fund) };
  });
}

function sumKeptTotals(tx: Reader, fundId: string, filter: EntryFilter): Promise<Sums> {
  const key = filter.categoryId ?? filter.memberId;
  if (!key) return sumOfFund(tx, fundId, filter);
  return totalsWithin(tx, fundId, filter.categoryId ? 'category' : 'member', filter)
    .select(SUMS)
    .where('key', '=', filter.categoryId === NO_CATEGORY ? '' : key)
    .executeTakeFirstOrThrow();
}

function sumEntries(tx: Reader, fundId: string, filter: EntryFilter): Promise<Sums> {
  const sumFor = (kind: string) => sql<bigint>`coalesce(sum(amount) filter (where kind = ${kind}), 0)`;
  const countFor = (kind: string) => sql<number>`count(*) filter (where kind = ${kind})`;
  return tx
    .selectFrom('entries')
    .select([
      sumFor('income').as('income'),
      sumFor('expense').as('expense'),
      countFor('income').as('incomeCount'),
      countFor('expense').as('expenseCount'),
    ])
    .where(matching(fundId, filter))
    .executeTakeFirstOrThrow();
}

export function totalEntries(
  { db, userId }: Caller,
  fundId: string,
  filter: EntryFilter,
): Promise<EntryTotals> {
  const { kind } = filter;
  const isKept = !filter.q && !filter.deleted && !(filter.categoryId && filter.memberId);
  return (isKept ? db.read : db.scan)(async (tx) => {
    const { revision } = await loadMemberFund(tx, userId, fundId);
    const sums = await (isKept ? sumKeptTotals : sumEntries)(tx, fundId, filter);
    const flow = kind ? flowOf(kind, sums[kind]) : sums;
    const count = kind ? sums[`${kind}Count`] : sums.incomeCount + sums.expenseCount;
    return { ...flowToAmounts(flow), count, revision };
  });
}

/** Past beneficiaries, the most used first. */
export function listBeneficiaries({ db, userId }: Caller, fundId: string, query: PageQuery & { q?: string }) {
  const skipped = readCursor(query.cursor, cursorNumber.min(0)) ?? 0;
  return db.scan(async (tx): Promise<Page<{ name: string }>> => {
    await loadMemberFund(tx, userId, fundId);
    const rows = await totalsWithin(tx, fundId, 'beneficiary', {})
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
