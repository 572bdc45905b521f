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
import { sql } from 'kysely';
import { readByEach } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import type { TotalRow } from '../../common/database/tables';
import { insertRows, preparedQuery, updating } from '../../common/database/prepared';
import { cheapestSpans, type Span } from './spans';

export const TOTAL_KEY = ['dimension', 'grain', 'period', 'key', 'label'] as const;

const FIGURES = ['income', 'expense', 'incomeCount', 'expenseCount'] as const;
const ADDING = updating(
  ['fundId', ...TOTAL_KEY],
  FIGURES,
  (column) => `totals.${column} + excluded.${column}`,
);

/** Adds each fund's tally to its kept totals. */
export async function addToTotals(tx: Writer, tallies: Map<string, Tally>): Promise<void> {
  const moved = [...tallies].flatMap(([fundId, { totals }]) =>
    totals
      .filter(
        ({ income, expense, incomeCount, expenseCount }) => income || expense || incomeCount || expenseCount,
      )
      .map((total) => ({ fundId, searchText: total.label && searchable(total.label), ...total })),
  );
  await insertRows(tx, 'totals', moved, ADDING);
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

/** The kept totals that together cover a range, as a table to sum or group. Some are taken off, so a key's sums can be zero. */
export function totalsWithin(
  tx: Reader,
  fundId: string,
  dimension: Dimension,
  range: DayRange,
  coarsest?: 'month',
) {
  const rowsOf = ({ grain, first, last, isTakenOff }: Span) => {
    const figures = FIGURES.map((name) => `${isTakenOff ? '-' : ''}"${name}" as "${name}"`).join(', ');
    return sql`
      select period, key, label, "searchText", ${sql.raw(figures)} from totals
      where "fundId" = ${fundId} and dimension = ${dimension} and grain = ${grain}
        and period >= ${first} and period <= ${last} and ${HAS_ENTRIES}`;
  };
  // A union and not an OR, so that each span is one seek in the key on both databases.
  const spans = sql.join(cheapestSpans(range, coarsest).map(rowsOf), sql` union all `);
  return tx.selectFrom(sql<Omit<TotalRow, 'fundId' | 'dimension' | 'grain'>>`(${spans})`.as('totals'));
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
  return new Map(
    rows.filter((row) => row.incomeCount + row.expenseCount > 0n).map((row) => [row.key, sumsOf(row)]),
  );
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

type RunRow = Record<keyof Sums, bigint> & {
  run: number | bigint;
  fundId: string;
  key: string;
  period: string;
};

const runsOfTotals = preparedQuery((tx, [fundIds = []], runs: (TotalsRange & { isJoined: boolean })[]) => {
  const selects = runs.map(({ dimension, grain, from = '', to = '9', isJoined }, index) => {
    const figures = isJoined
      ? sql`min(period) as period, ${sql.join(SUMS)}`
      : sql`period, income, expense, "incomeCount", "expenseCount"`;
    return sql`
      select ${sql.lit(index)} as run, "fundId", key, ${figures} from totals
      where "fundId" in (${sql.join(fundIds)}) and dimension = ${dimension} and grain = ${grain}
        and period >= ${from} and period <= ${to} and ${HAS_ENTRIES} ${sql.raw(isJoined ? 'group by "fundId", key' : '')}`;
  });
  return { compile: () => sql<RunRow>`${sql.join(selects, sql` union all `)}`.compile(tx) };
});

/** Runs of several funds' totals, by fund. With `joinDays`, each run of days comes as one total a key. */
export async function readTotals(
  tx: Reader,
  fundIds: string[],
  ranges: TotalsRange[],
  { joinDays = false } = {},
): Promise<Map<string, Total[]>> {
  const runs = ranges.map((range) => ({ ...range, isJoined: joinDays && range.grain === 'day' }));
  const rows = await readByEach(fundIds, (ids) => runsOfTotals(tx, [ids], runs));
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
