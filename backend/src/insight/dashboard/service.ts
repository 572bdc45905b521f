import {
  LATEST_ENTRIES,
  latestFirst,
  monthOf,
  restOfMonth,
  sameDaysLastMonth,
  shiftMonth,
  summariseCurrencies,
  toAmount,
  type Dashboard,
  type DashboardFund,
  type Day,
  type Entry,
} from '@fundbook/shared';
import { sql } from 'kysely';
import { loadUser } from '../../ledger/users';
import { instantFrom } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import type { Dimension, Grain } from '../../common/database/tables';
import type { Caller } from '../../common/services';
import { selectEntries, withReceipts } from '../../ledger/entry-rows';
import { fundsOf } from '../../ledger/fund-access';
import { toFund } from '../../books/funds/service';
import { HAS_ENTRIES } from '../../ledger/totals/kept-totals';

const INCOME = sql<bigint>`sum(totals.income)`.as('income');
const EXPENSE = sql<bigint>`sum(totals.expense)`.as('expense');

/** Kept totals of all the user's funds from one period on. */
function totalsSince(tx: Reader, userId: string, dimension: Dimension, grain: Grain, period: string) {
  // A cross join makes SQLite start from the user's memberships.
  return tx
    .selectFrom('memberships')
    .crossJoin('funds')
    .crossJoin('totals')
    .whereRef('funds.id', '=', 'memberships.fundId')
    .whereRef('totals.fundId', '=', 'memberships.fundId')
    .where('memberships.userId', '=', userId)
    .where('memberships.leftAt', 'is', null)
    .where('totals.dimension', '=', dimension)
    .where('totals.grain', '=', grain)
    .where('totals.period', '>=', period)
    .where(HAS_ENTRIES);
}

async function fundsWithMonths(tx: Reader, userId: string, today: Day): Promise<DashboardFund[]> {
  const rows = await fundsOf(tx, userId).orderBy('funds.createdAt').orderBy('funds.id').execute();
  const funds = new Map(rows.map((row): [string, DashboardFund] => [row.id, { ...toFund(row), months: [] }]));
  const totals = await totalsSince(tx, userId, 'fund', 'month', shiftMonth(monthOf(today), -5))
    .select(['totals.fundId', 'period', 'income', 'expense'])
    .execute();
  for (const { fundId, period, income, expense } of totals) {
    funds.get(fundId)?.months.push({ month: period, income: toAmount(income), expense: toAmount(expense) });
  }
  return [...funds.values()];
}

async function flowsByCurrency(tx: Reader, userId: string, { from, to }: { from: Day; to: Day }) {
  const rows = await totalsSince(tx, userId, 'fund', 'day', from)
    .where('period', '<=', to)
    .where('funds.status', '=', 'active')
    .select(['currency', INCOME, EXPENSE])
    .groupBy('currency')
    .execute();
  return rows.map(({ currency, income, expense }) => ({
    currency,
    income: toAmount(income),
    expense: toAmount(expense),
  }));
}

async function spending(tx: Reader, userId: string, today: Day): Promise<Dashboard['spending']> {
  const rows = await totalsSince(tx, userId, 'category', 'month', monthOf(today))
    .leftJoin('categories', 'categories.id', 'totals.key')
    .where('funds.status', '=', 'active')
    .where('expenseCount', '>', 0)
    .select(['currency', 'period as month', sql<string | null>`min(categories.name)`.as('name'), EXPENSE])
    .groupBy(['currency', 'period', 'categories.nameKey'])
    .execute();
  return rows.map((row) => ({ ...row, expense: toAmount(row.expense) }));
}

/** Only the funds whose own newest entries are the latest can hold any of the latest. */
async function latestEntries(tx: Reader, userId: string): Promise<Entry[]> {
  const newest = sql<string>`(
    select date || "createdAt" from entries where "fundId" = funds.id and deleted = 0
    order by date desc, position desc limit 1)`;
  const funds = await fundsOf(tx, userId)
    .clearSelect()
    .select('funds.id')
    .where('funds.status', '=', 'active')
    .orderBy(newest, (order) => order.desc().nullsLast())
    .limit(LATEST_ENTRIES)
    .execute();
  const rows = [];
  for (const { id } of funds) {
    const ofFund = selectEntries(tx).where('fundId', '=', id).where('deleted', '=', 0);
    rows.push(
      ...(await ofFund.orderBy('date', 'desc').orderBy('position', 'desc').limit(LATEST_ENTRIES).execute()),
    );
  }
  return withReceipts(tx, rows.sort(latestFirst).slice(0, LATEST_ENTRIES));
}

export function getDashboard(
  { db, userId, clock }: Caller,
  today = instantFrom(clock).slice(0, 10),
): Promise<Dashboard> {
  return db.read(async (tx) => {
    const { defaultCurrency } = await loadUser(tx, userId);
    const funds = await fundsWithMonths(tx, userId, today);
    return {
      today,
      currencies: summariseCurrencies(funds, today, defaultCurrency),
      funds,
      lastMonthToDate: await flowsByCurrency(tx, userId, sameDaysLastMonth(today)),
      restOfMonth: await flowsByCurrency(tx, userId, restOfMonth(today)),
      spending: await spending(tx, userId, today),
      latest: await latestEntries(tx, userId),
    };
  });
}
