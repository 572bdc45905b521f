import type { DayRange, Flow } from '@fundbook/shared';
import { sql } from 'kysely';
import type { Reader, Writer } from '../../common/database/database';
import type { Dimension, TotalRow } from '../../common/database/tables';
import { spansCovering, type Span } from './spans';

const added = <T>(column: keyof TotalRow) =>
  sql<T>`${sql.ref(`totals.${column}`)} + ${sql.ref(`excluded.${column}`)}`;
/** The newest spelling wins. Counting an entry out brings none. */
const respelt = (column: keyof TotalRow) =>
  sql<string>`coalesce(nullif(${sql.ref(`excluded.${column}`)}, ''), ${sql.ref(`totals.${column}`)})`;

const MERGE = {
  label: respelt('label'),
  searchText: respelt('searchText'),
  income: added<bigint>('income'),
  expense: added<bigint>('expense'),
  incomeCount: added<number>('incomeCount'),
  expenseCount: added<number>('expenseCount'),
};
/** Stays under both databases' limit on parameters. */
const ROWS_PER_STATEMENT = 1000;

export async function addToTotals(tx: Writer, rows: TotalRow[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await tx
      .insertInto('totals')
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflict((conflict) =>
        conflict.columns(['fundId', 'dimension', 'grain', 'period', 'key']).doUpdateSet(MERGE),
      )
      .execute();
  }
}

export interface Sums extends Flow {
  incomeCount: number;
  expenseCount: number;
}

const summed = <K extends keyof Sums>(column: K) =>
  sql<Sums[K]>`coalesce(sum(${sql.ref(column)}), 0)`.as(column);

/** Select these from kept totals. */
export const FLOW_SUMS = [summed('income'), summed('expense')] as const;
export const SUMS = [...FLOW_SUMS, summed('incomeCount'), summed('expenseCount')] as const;

/** A total whose entries have all gone keeps its row, at zero. */
export const HAS_ENTRIES = sql<boolean>`"incomeCount" + "expenseCount" > 0`;

/** The kept totals that together cover a range, as a table to sum or group. */
export function totalsWithin(
  tx: Reader,
  fundId: string,
  dimension: Dimension,
  range: DayRange,
  coarsest?: 'month',
) {
  const rowsOf = ({ grain, first, last }: Span) =>
    tx
      .selectFrom('totals')
      .selectAll()
      .where('fundId', '=', fundId)
      .where('dimension', '=', dimension)
      .where('grain', '=', grain)
      .where('period', '>=', first)
      .where('period', '<=', last)
      .where(HAS_ENTRIES);
  // A union and not an OR, so that each span is one seek in the key on both databases.
  const spans = spansCovering(range, coarsest).map(rowsOf);
  return tx.selectFrom(spans.reduce((all, next) => all.unionAll(next)).as('totals'));
}

export function sumOfFund(tx: Reader, fundId: string, range: DayRange = {}): Promise<Sums> {
  return totalsWithin(tx, fundId, 'fund', range).select(SUMS).executeTakeFirstOrThrow();
}

/** All-time sums for each category or member that has entries, by id. */
export async function sumsByKey(
  tx: Reader,
  fundId: string,
  dimension: Dimension,
): Promise<Map<string, Sums>> {
  const rows = await totalsWithin(tx, fundId, dimension, {})
    .select(['key', ...SUMS])
    .groupBy('key')
    .execute();
  return new Map(rows.map((row) => [row.key, row]));
}

export async function moveTotalsToUncategorised(
  tx: Writer,
  fundId: string,
  categoryId: string,
): Promise<void> {
  const rows = await tx
    .deleteFrom('totals')
    .where('fundId', '=', fundId)
    .where('dimension', '=', 'category')
    .where('key', '=', categoryId)
    .returningAll()
    .execute();
  await addToTotals(
    tx,
    rows.map((row) => ({ ...row, key: '' })),
  );
}
