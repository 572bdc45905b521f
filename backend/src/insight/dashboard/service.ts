import {
  LATEST_ENTRIES,
  composeDashboard,
  dashboardRanges,
  latestFirst,
  type Dashboard,
  type Day,
  type Entry,
  type FundFigures,
} from '@fundbook/shared';
import { sql } from 'kysely';
import { toFund } from '../../books/funds/service';
import { instantFrom } from '../../common/clock';
import { readByEach } from '../../common/database/chunks';
import type { Reader } from '../../common/database/database';
import { preparedQuery } from '../../common/database/prepared';
import type { Caller } from '../../common/services';
import { selectEntries, withReceipts } from '../../ledger/entry-rows';
import { fundsOf } from '../../ledger/fund-access';
import { requireReleased } from '../../ledger/hold';
import { readTotals } from '../../ledger/totals/kept-totals';
import { loadUser } from '../../ledger/users';

const fundRows = preparedQuery((tx, [[userId = ''] = []]) =>
  fundsOf(tx, userId).orderBy('funds.createdAt').orderBy('funds.id'),
);
const categoryRows = preparedQuery((tx, [ids = []]) =>
  tx
    .selectFrom('categories')
    .select(['fundId', 'id', 'name', 'kind'])
    .where('id', 'in', ids)
    .where('nameKey', 'is not', null),
);

async function readFigures(tx: Reader, userId: string, today: Day): Promise<FundFigures[]> {
  const funds = requireReleased(await fundRows(tx, [[userId]]));
  const fundIds = funds.map(({ id }) => id);
  const totals = await readTotals(tx, fundIds, Object.values(dashboardRanges(today)), { joinDays: true });
  const spentOn = [...totals.values()]
    .flat()
    .map(({ dimension, key }) => (dimension === 'category' ? key : null));
  const categories = await readByEach(spentOn, (ids) => categoryRows(tx, [ids]));
  const figures = new Map(
    funds.map((fund): [string, FundFigures] => [
      fund.id,
      { fund: toFund(fund), totals: totals.get(fund.id) ?? [], categories: [] },
    ]),
  );
  for (const category of categories) figures.get(category.fundId)?.categories.push(category);
  return [...figures.values()];
}

/** Only the funds whose own newest entries are the latest can hold any of the latest. */
const fundsWithLatest = preparedQuery((tx, [[userId = '', today = ''] = []]) => {
  const newest = sql<string>`(
    select date || "createdAt" from entries where "fundId" = funds.id and deleted = 0 and date <= ${today}
    order by date desc, position desc limit 1)`;
  return fundsOf(tx, userId)
    .clearSelect()
    .select('funds.id')
    .where('funds.status', '=', 'active')
    .orderBy(newest, (order) => order.desc().nullsLast())
    .limit(LATEST_ENTRIES);
});

const latestRows = preparedQuery((tx, [[fundId = '', today = ''] = []]) =>
  selectEntries(tx)
    .where('fundId', '=', fundId)
    .where('deleted', '=', 0)
    .where('date', '<=', today)
    .orderBy('date', 'desc')
    .orderBy('position', 'desc')
    .limit(LATEST_ENTRIES),
);

async function latestEntries(tx: Reader, userId: string, today: Day): Promise<Entry[]> {
  const rows = [];
  for (const { id } of await fundsWithLatest(tx, [[userId, today]]))
    rows.push(...(await latestRows(tx, [[id, today]])));
  return withReceipts(tx, rows.sort(latestFirst).slice(0, LATEST_ENTRIES));
}

export function getDashboard(
  { db, userId, clock }: Caller,
  today = instantFrom(clock).slice(0, 10),
): Promise<Dashboard> {
  return db.read(async (tx) => {
    const { defaultCurrency } = await loadUser(tx, userId);
    const dashboard = composeDashboard(await readFigures(tx, userId, today), today, defaultCurrency);
    return { ...dashboard, latest: await latestEntries(tx, userId, today) };
  });
}
