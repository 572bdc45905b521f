import {
  LATEST_ENTRIES,
  composeDashboard,
  flowFromAmounts,
  latestFirst,
  sameDaysLastMonth,
  toHundredths,
  type CurrencySummary,
  type Dashboard,
  type DashboardFund,
  type Day,
  type Flow,
  type Hundredths,
} from '@fundbook/shared';
import type { FundView, ShownEntry } from './overlay';
import { shareTotalsOf } from './shares-view';

export type ShownFund = DashboardFund &
  Pick<FundView, 'waiting'> & {
    /** Up to today. */
    thisMonth: Flow;
    splitsExpenses: boolean;
  };

export type ShownCurrency = CurrencySummary & {
  /** This month up to today, less last month up to `lastMonth.to`. Null if last month had nothing by then. */
  comparison: (Flow & { lastMonth: { from: Day; to: Day } }) | null;
  /** This month's expense so far by category name, largest first. */
  spending: { name: string | null; expense: Hundredths }[];
};

export interface DashboardView {
  funds: ShownFund[];
  currencies: ShownCurrency[];
  latest: ShownEntry[];
}

function showCurrency(
  summary: CurrencySummary,
  { today, lastMonthToDate }: Omit<Dashboard, 'latest'>,
): ShownCurrency {
  const before = lastMonthToDate.find(({ currency }) => currency === summary.currency);
  const step = (kind: keyof Flow) =>
    toHundredths(summary.monthToDate[kind]) - toHundredths(before?.[kind] ?? '0');
  return {
    ...summary,
    comparison: before
      ? { lastMonth: sameDaysLastMonth(today), income: step('income'), expense: step('expense') }
      : null,
    spending: summary.spendingToDate.map(({ name, expense }) => ({ name, expense: toHundredths(expense) })),
  };
}

function latestOf({ fund, entries }: FundView, today: Day): ShownEntry[] {
  const latest: ShownEntry[] = [];
  for (const entry of fund.status === 'active' ? entries : []) {
    if (!entry.deleted && entry.date <= today && latest.push(entry) === LATEST_ENTRIES) break;
  }
  return latest;
}

/** Many screens ask for the same one. */
const made = new WeakMap<FundView[], { madeFor: string; dashboard: DashboardView }>();

export function viewDashboard(views: FundView[], today: Day, preferredCurrency: string): DashboardView {
  const madeFor = today + preferredCurrency;
  const earlier = made.get(views);
  if (earlier?.madeFor === madeFor) return earlier.dashboard;

  const figures = views.map(({ fund, totals, replica }) => ({
    fund,
    totals,
    categories: replica.parts.categories,
  }));
  const composed = composeDashboard(figures, today, preferredCurrency);
  const dashboard = {
    funds: views.flatMap((view, index) => {
      const fund = composed.funds[index];
      return fund
        ? {
            ...fund,
            waiting: view.waiting,
            splitsExpenses: shareTotalsOf(view).length > 0,
            thisMonth: flowFromAmounts(fund.monthToDate),
          }
        : [];
    }),
    currencies: composed.currencies.map((summary) => showCurrency(summary, composed)),
    latest: views
      .flatMap((view) => latestOf(view, today))
      .sort(latestFirst)
      .slice(0, LATEST_ENTRIES),
  };
  made.set(views, { madeFor, dashboard });
  return dashboard;
}
