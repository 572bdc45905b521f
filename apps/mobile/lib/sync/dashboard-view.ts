import {
  LATEST_ENTRIES,
  NO_FLOW,
  addFlows,
  caseless,
  flowFromAmounts,
  flowToAmounts,
  flowsByMonth,
  isInRange,
  latestFirst,
  monthOf,
  netOf,
  restOfMonth,
  sameDaysLastMonth,
  summariseCurrencies,
  toAmount,
  toHundredths,
  type CurrencySummary,
  type Dashboard,
  type DashboardFund,
  type Day,
  type DayRange,
  type Flow,
  type Hundredths,
} from '@fundbook/shared';
import { missingFrom, movementsOf, overlayEntries, shiftOf, type Movement, type ShownEntry } from './overlay';
import { isUnsent, type PendingChange } from './pending-change';

export type ShownFund = DashboardFund & {
  thisMonth: Flow;
  /** The changes on their way to the server, and what they add to the balance. */
  waiting: { count: number; net: Hundredths };
};

export type ShownCurrency = CurrencySummary & {
  /**
   * This month up to a day, less last month up to `lastMonth.to`. Null if last month had nothing by then, or
   * the figures were read in an earlier month and the device has been offline since.
   */
  comparison: (Flow & { lastMonth: { from: Day; to: Day } }) | null;
  /** This month's expense by category name, largest first. */
  spending: { name: string | null; expense: Hundredths }[];
};

export interface DashboardView {
  funds: ShownFund[];
  currencies: ShownCurrency[];
  latest: ShownEntry[];
}

function showFund(fund: DashboardFund, missing: PendingChange[], today: Day): ShownFund {
  const flows = flowsByMonth([fund]);
  for (const { entry, flow } of movementsOf(missing)) {
    flows.set(monthOf(entry.date), addFlows(flows.get(monthOf(entry.date)) ?? NO_FLOW, flow));
  }
  const unsent = missing.filter(isUnsent);
  return {
    ...fund,
    balance: toAmount(toHundredths(fund.balance) + netOf(shiftOf(missing))),
    currencyFixed: fund.currencyFixed || missing.length > 0,
    months: [...flows].map(([month, flow]) => ({ month, ...flowToAmounts(flow) })),
    thisMonth: flows.get(monthOf(today)) ?? NO_FLOW,
    waiting: { count: unsent.length, net: netOf(shiftOf(unsent)) },
  };
}

function comparisonOf(dashboard: Dashboard, { currency, month }: CurrencySummary, movements: Movement[]) {
  function flowWithin(days: DayRange, totals: Dashboard['lastMonthToDate']): Flow {
    const read = totals.find((row) => row.currency === currency);
    const moved = movements.filter(({ entry }) => isInRange(entry.date, days));
    return moved.reduce((sum, { flow }) => addFlows(sum, flow), read ? flowFromAmounts(read) : NO_FLOW);
  }
  const lastMonth = sameDaysLastMonth(dashboard.today);
  const before = flowWithin(lastMonth, dashboard.lastMonthToDate);
  if (before.income + before.expense === 0n) return null;
  const toCome = flowWithin(restOfMonth(dashboard.today), dashboard.restOfMonth);
  const step = (kind: keyof Flow) => toHundredths(month[kind]) - toCome[kind] - before[kind];
  return { lastMonth, income: step('income'), expense: step('expense') };
}

function spendingOf(dashboard: Dashboard, currency: string, movements: Movement[], today: Day) {
  const byName = new Map<string, ShownCurrency['spending'][number]>();
  function add(name: string | null, expense: Hundredths) {
    const row = byName.get(caseless(name ?? '')) ?? { name, expense: 0n };
    byName.set(caseless(name ?? ''), { ...row, expense: row.expense + expense });
  }
  for (const row of dashboard.spending) {
    if (row.currency === currency && row.month === monthOf(today)) add(row.name, toHundredths(row.expense));
  }
  for (const { entry, flow } of movements) {
    if (monthOf(entry.date) === monthOf(today)) add(entry.categoryName, flow.expense);
  }
  return [...byName.values()]
    .filter(({ expense }) => expense > 0n)
    .sort((a, b) => Number(b.expense - a.expense));
}

/**
 * The server's dashboard with the device's changes laid over it, for the device's own day. Fund detail reads
 * its balance from here too, so the two cannot disagree.
 */
export function viewDashboard(
  dashboard: Dashboard,
  changes: PendingChange[],
  today: Day,
  preferredCurrency: string,
): DashboardView {
  const parts = dashboard.funds.map((fund) => ({
    fund,
    missing: missingFrom(changes, fund.id, fund.revision),
  }));
  const active = parts.filter(({ fund }) => fund.status === 'active');
  const funds = parts.map(({ fund, missing }) => showFund(fund, missing, today));

  const currencies = summariseCurrencies(funds, today, preferredCurrency).map((summary) => {
    const { currency } = summary;
    const movements = movementsOf(
      active.flatMap(({ fund, missing }) => (fund.currency === currency ? missing : [])),
    );
    const comparison =
      monthOf(dashboard.today) === monthOf(today) ? comparisonOf(dashboard, summary, movements) : null;
    return { ...summary, comparison, spending: spendingOf(dashboard, currency, movements, today) };
  });

  const latest = overlayEntries(
    dashboard.latest,
    active.flatMap(({ missing }) => missing),
  )
    .filter((entry) => !entry.deleted)
    .sort(latestFirst)
    .slice(0, LATEST_ENTRIES);
  return { funds, currencies, latest };
}
