import { MILLION, type Dimension, type ReportGroupSums, type ReportQuery } from '@fundbook/shared';
import { sql } from 'kysely';
import type { Reader } from '../../common/database/database';
import { preparedQuery } from '../../common/database/prepared';
import { totalsWithin } from '../../ledger/totals/kept-totals';

/** Some of a report's rows, counted from the largest. */
export interface Slice {
  offset: number;
  limit: number;
}

const groupRows = preparedQuery(
  (tx, [[fundId = ''] = []], { group, slice, ...range }: ReportQuery & { slice: Slice | undefined }) => {
    const isByMonth = group === 'month';
    const money = isByMonth ? 'fund' : group;
    const dimensions: Dimension[] = group === 'product' ? [money, 'quantity', 'millions'] : [money];
    const name = (column: 'key' | 'label') =>
      sql.raw<string>(isByMonth ? 'substr(period, 1, 7)' : column).as(column);
    const parts = dimensions.map((dimension) =>
      totalsWithin(tx, fundId, dimension, range, isByMonth ? 'month' : undefined).select([
        sql.lit(dimension).as('dimension'),
        name('key'),
        name('label'),
        'income',
        'expense',
        sql`"incomeCount" + "expenseCount"`.as('count'),
      ]),
    );
    const sum = (dimension: Dimension, figure: string) =>
      dimensions.includes(dimension)
        ? sql<bigint>`coalesce(sum(${sql.ref(`parts.${figure}`)}) filter (where dimension = ${sql.lit(dimension)}), 0)`
        : sql<bigint>`cast(0 as bigint)`;
    const groups = tx
      .selectFrom(parts.reduce((all, next) => all.unionAll(next)).as('parts'))
      .select([
        'key',
        sql<string>`coalesce(min(nullif(label, '')), '')`.as('label'),
        sum(money, 'income').as('income'),
        sum(money, 'expense').as('expense'),
        sum(money, 'count').as('count'),
        sum('quantity', 'income').as('sold'),
        sum('quantity', 'expense').as('bought'),
        sum('millions', 'income').as('millionsSold'),
        sum('millions', 'expense').as('millionsBought'),
      ])
      .groupBy('key')
      .having(sql<boolean>`${sum(money, 'count')} > 0`);
    const size = sql`${sum(money, 'income')} + ${sum(money, 'expense')}`;
    return slice
      ? groups.orderBy(size, 'desc').orderBy('key').limit(slice.limit).offset(slice.offset)
      : groups;
  },
);

export async function sumsOfGroups(
  tx: Reader,
  fundId: string,
  { group, from, to }: ReportQuery,
  slice?: Slice,
): Promise<ReportGroupSums[]> {
  const rows = await groupRows(tx, [[fundId]], { group, from, to, slice });
  return rows.map((row) => ({
    ...row,
    count: Number(row.count),
    quantities: {
      income: row.sold + row.millionsSold * MILLION,
      expense: row.bought + row.millionsBought * MILLION,
    },
  }));
}
