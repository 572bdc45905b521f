import { firstDayOf, lastDayOf, monthOf, shiftDay, shiftMonth, type Day } from './dates';
import { nameKeyOf } from './folding';
import {
  CHART_MONTHS,
  isWithin,
  sumWithin,
  sumsByKeyWithin,
  sumsUpTo,
  type TotalsRange,
} from './held-totals';
import {
  NO_FLOW,
  flowToAmounts,
  netOf,
  sumOf,
  toAmount,
  toHundredths,
  type Flow,
  type Hundredths,
} from './money';
import type { Category } from './schemas/category';
import type { CurrencySummary, Dashboard, DashboardFund } from './schemas/dashboard';
import type { Entry } from './schemas/entry';
import type { Fund } from './schemas/fund';
import { countOf, type Total } from './tally';
import { lessRefunds } from './refunds';

export const LATEST_ENTRIES = 5;

/** What the dashboard needs of one fund. */
export interface FundFigures {
  fund: Fund;
  totals: Total[];
  categories: Pick<Category, 'id' | 'name' | 'kind'>[];
}

/** Last month, up to today's day of the month or its own last day. */
export function sameDaysLastMonth(today: Day): { from: Day; to: Day } {
  const month = shiftMonth(monthOf(today), -1);
  const sameDay = month + today.slice(7);
  return { from: firstDayOf(month), to: sameDay < lastDayOf(month) ? sameDay : lastDayOf(month) };
}

/** The totals that the dashboard reads. It only adds up each run of days, so a run may come as one total a key. */
export function dashboardRanges(today: Day) {
  const [month, tomorrow] = [monthOf(today), shiftDay(today, 1)];
  return {
    months: { dimension: 'fund', grain: 'month', from: shiftMonth(month, 1 - CHART_MONTHS) },
    lastMonthToDate: { dimension: 'fund', grain: 'day', ...sameDaysLastMonth(today) },
    restOfMonth: { dimension: 'fund', grain: 'day', from: tomorrow, to: lastDayOf(month) },
    afterThisMonth: { dimension: 'fund', grain: 'day', from: firstDayOf(shiftMonth(month, 1)) },
    balances: { dimension: 'place', grain: 'month', from: shiftMonth(month, 2 - CHART_MONTHS) },
    balanceAhead: { dimension: 'place', grain: 'day', from: tomorrow },
    spending: { dimension: 'category', grain: 'month', from: month },
    spendingAhead: { dimension: 'category', grain: 'day', from: tomorrow },
  } satisfies Record<string, TotalsRange>;
}

/** The order of entries from several funds, whose positions cannot be compared. */
export function latestFirst(
  a: Pick<Entry, 'date' | 'createdAt'>,
  b: Pick<Entry, 'date' | 'createdAt'>,
): number {
  const [first, second] = [a.date + a.createdAt, b.date + b.createdAt];
  return Number(first < second) - Number(first > second);
}

function figuresToDate(totals: Total[], balance: Hundredths, today: Day) {
  const ahead = sumWithin(totals, { dimension: 'place', grain: 'day', from: shiftDay(today, 1) });
  const soFar = sumsUpTo(totals, { dimension: 'fund', grain: 'month', from: monthOf(today) }, today);
  return {
    balanceToday: toAmount(balance - netOf(ahead)),
    upcomingCount: countOf(ahead),
    monthToDate: flowToAmounts(soFar.get('') ?? NO_FLOW),
  };
}

/** Less refunds. Funds' categories of one name count as one. Largest first. */
function expenseByName(funds: FundFigures[], sumsOf: (totals: Total[]) => Iterable<[string, Flow]>) {
  const byName = new Map<string, { name: string | null; expense: Hundredths }>();
  for (const { totals, categories } of funds) {
    const byId = new Map(categories.map((category) => [category.id, category]));
    for (const [id, flow] of sumsOf(totals)) {
      const { name = null, kind } = byId.get(id) ?? {};
      const key = nameKeyOf(name ?? '');
      const row = byName.get(key) ?? { name, expense: 0n };
      row.expense += lessRefunds(flow, kind).expense;
      byName.set(key, row);
    }
  }
  return [...byName.values()]
    .filter(({ expense }) => expense > 0n)
    .sort((a, b) => Number(b.expense - a.expense))
    .map(({ name, expense }) => ({ name, expense: toAmount(expense) }));
}

function summarise(currency: string, funds: FundFigures[], totals: Total[], today: Day): CurrencySummary {
  const balance = sumOf(funds.map(({ fund }) => toHundredths(fund.balance)));
  const flowOver = (from: string, to?: string) =>
    sumWithin(totals, { dimension: 'fund', grain: 'month', from, to });
  const thisMonth = monthOf(today);
  const months = Array.from({ length: CHART_MONTHS }, (_, index) => {
    const month = shiftMonth(thisMonth, index + 1 - CHART_MONTHS);
    const { income, expense } = flowToAmounts(flowOver(month, month));
    const later = sumWithin(totals, { dimension: 'place', grain: 'month', from: shiftMonth(month, 1) });
    return { month, income, expense, balance: toAmount(balance - netOf(later)) };
  });
  const { spending } = dashboardRanges(today);
  return {
    currency,
    balance: toAmount(balance),
    ...figuresToDate(totals, balance, today),
    month: flowToAmounts(flowOver(thisMonth, thisMonth)),
    months,
    spendingToDate: expenseByName(funds, (own) => sumsUpTo(own, spending, today)),
  };
}

/** The server answers this from its kept totals, and a device shows it from its own. Currencies are never converted. */
export function composeDashboard(
  all: FundFigures[],
  today: Day,
  preferredCurrency: string,
): Omit<Dashboard, 'latest'> {
  const ranges = dashboardRanges(today);
  const active = all.filter(({ fund }) => fund.status === 'active');
  const groups = [...new Set(active.map(({ fund }) => fund.currency))]
    .sort((a, b) => Number(b === preferredCurrency) - Number(a === preferredCurrency) || a.localeCompare(b))
    .map((currency) => {
      const funds = active.filter(({ fund }) => fund.currency === currency);
      return { currency, funds, totals: funds.flatMap(({ totals }) => totals) };
    });

  const flowsWithin = (range: TotalsRange) =>
    groups.flatMap(({ currency, totals }) => {
      const sums = sumWithin(totals, range);
      return countOf(sums) > 0 ? { currency, ...flowToAmounts(sums) } : [];
    });
  const describe = ({ fund, totals }: FundFigures): DashboardFund => ({
    ...fund,
    ...figuresToDate(totals, toHundredths(fund.balance), today),
    months: totals
      .filter((total) => isWithin(total, ranges.months))
      .map((total) => ({ month: total.period, ...flowToAmounts(total) }))
      .sort((a, b) => (a.month < b.month ? -1 : 1)),
  });
  const spending = groups.flatMap(({ currency, funds, totals }) =>
    [
      ...new Set(totals.filter((total) => isWithin(total, ranges.spending)).map(({ period }) => period)),
    ].flatMap((month) => {
      const range = { ...ranges.spending, from: month, to: month };
      return expenseByName(funds, (own) => sumsByKeyWithin(own, range)).map((row) => ({
        currency,
        month,
        ...row,
      }));
    }),
  );
  return {
    today,
    currencies: groups.map(({ currency, funds, totals }) => summarise(currency, funds, totals, today)),
    funds: all.map(describe),
    lastMonthToDate: flowsWithin(ranges.lastMonthToDate),
    restOfMonth: flowsWithin(ranges.restOfMonth),
    spending,
  };
}
