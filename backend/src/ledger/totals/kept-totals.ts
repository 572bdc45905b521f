import {
  searchable,
  shiftDay,
  subtractSums,
  type Day,
  type DayRange,
  type Dimension,
  type Sums,
  type Tally,
  type Total,
  type TotalsRange,
} from '@fundbook/shared';
import { sql, type Expression } from 'kysely';
import { readByEach, statementChunks } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import { spansCovering, type Span } from './spans';

export const TOTAL_KEY = ['dimension', 'grain', 'period', 'key', 'label'] as const;

const added = <K extends keyof Sums>(column: K) =>
  sql<Sums[K]>`${sql.ref(`totals.${column}`)} + ${sql.ref(`excluded.${column}`)}`;

const MERGE = {
  income: added('income'),
  expense: added('expense'),
  incomeCount: added('incomeCount'),
  expenseCount: added('expenseCount'),
};

/** Adds each fund's tally to its kept totals. */
export async function addToTotals(tx: Writer, tallies: Map<string, Tally>): Promise<void> {
  const moved = [...tallies].flatMap(([fundId, { totals }]) =>
    totals
      .filter(
        ({ income, expense, incomeCount, expenseCount }) => income || expense || incomeCount || expenseCount,
      )
      .map((total) => ({ fundId, searchText: total.label && searchable(total.label), ...total })),
  );
  for (const rows of statementChunks(moved)) {
    await tx
      .insertInto('totals')
      .values(rows)
      .onConflict((conflict) => conflict.columns(['fundId', ...TOTAL_KEY]).doUpdateSet(MERGE))
      .execute();
  }
}

const summed = <K extends string>(column: K) => sql<bigint>`coalesce(sum(${sql.ref(column)}), 0)`.as(column);

/** Select these from kept totals, and read the row with `sumsOf`. */
export const SUMS = [
  summed('income'),
  summed('expense'),
  summed('incomeCount'),
  summed('expenseCount'),
] as const;

export function sumsOf({ income, expense, incomeCount, expenseCount }: Record<keyof Sums, bigint>): Sums {
  return { income, expense, incomeCount: Number(incomeCount), expenseCount: Number(expenseCount) };
}

/** A total whose entries have all gone keeps its row, at zero. */
const HAS_ENTRIES = sql<boolean>`"incomeCount" + "expenseCount" > 0`;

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

/** The sums of each key that has entries in the range. */
export async function sumsByKey(
  tx: Reader,
  fundId: string,
  dimension: Dimension,
  range: DayRange = {},
): Promise<Map<string, Sums>> {
  const rows = await totalsWithin(tx, fundId, dimension, range)
    .select(['key', ...SUMS])
    .groupBy('key')
    .execute();
  return new Map(rows.map((row) => [row.key, sumsOf(row)]));
}

/** The sums of a dimension that is kept for all time, for these keys or for all, less whatever lies after `to`. */
export async function sumsThrough(
  tx: Reader,
  fundId: string,
  dimension: 'member' | 'payment' | 'place',
  { keys, to }: { keys?: string[] | undefined; to?: Day },
): Promise<Map<string, Sums>> {
  const ever = tx
    .selectFrom('totals')
    .select(['key', 'income', 'expense', 'incomeCount', 'expenseCount'])
    .where('fundId', '=', fundId)
    .where('dimension', '=', dimension)
    .where('grain', '=', 'all')
    .where('period', '=', '');
  const rows = await (keys
    ? readByEach(keys, (some) => ever.where('key', 'in', some).execute())
    : ever.execute());
  const sums = new Map<string, Sums>(rows.map((row) => [row.key, row]));
  if (!to || sums.size === 0) return sums;
  for (const [key, later] of await sumsByKey(tx, fundId, dimension, { from: shiftDay(to, 1) })) {
    const all = sums.get(key);
    if (all) sums.set(key, subtractSums(all, later));
  }
  return sums;
}

/** Runs of several funds' totals, by fund. With `joinDays`, each run of days comes as one total a key. */
export async function readTotals(
  tx: Reader,
  fundIds: string[] | Expression<{ id: string }>,
  ranges: TotalsRange[],
  { joinDays = false } = {},
): Promise<Map<string, Total[]>> {
  const funds = Array.isArray(fundIds) ? sql`(${sql.join(fundIds)})` : fundIds;
  const runs = ranges.map(
    ({ dimension, grain, from = '', to = '9' }, index) => sql`
      select ${sql.lit(index)} as run, "fundId", key, min(period) as period, ${sql.join(SUMS)} from totals
      where "fundId" in ${funds} and dimension = ${dimension} and grain = ${grain}
        and period >= ${from} and period <= ${to} and ${HAS_ENTRIES}
      group by "fundId", ${sql.raw(joinDays && grain === 'day' ? 'key' : 'period, key')}`,
  );
  type Row = Record<keyof Sums, bigint> & {
    run: number | bigint;
    fundId: string;
    key: string;
    period: string;
  };
  const { rows } = await sql<Row>`${sql.join(runs, sql` union all `)}`.execute(tx);
  const byFund = new Map<string, Total[]>();
  for (const row of rows) {
    const range = ranges[Number(row.run)];
    if (!range) continue;
    const totals = byFund.get(row.fundId) ?? [];
    totals.push({
      dimension: range.dimension,
      grain: range.grain,
      period: row.period,
      key: row.key,
      label: '',
      ...sumsOf(row),
    });
    byFund.set(row.fundId, totals);
  }
  return byFund;
}
