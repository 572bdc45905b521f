import { firstDayOf, lastDayOf, monthOf, shiftDay, shiftMonth, type Day, type Month } from './dates';
import {
  NO_FLOW,
  addFlows,
  flowFromAmounts,
  flowToAmounts,
  netOf,
  sumOf,
  toAmount,
  toHundredths,
  type Flow,
} from './money';
import type { CurrencySummary, DashboardFund } from './schemas/dashboard';
import type { Entry } from './schemas/entry';

export const LATEST_ENTRIES = 5;

function chartMonths(today: Day): Month[] {
  return [-5, -4, -3, -2, -1, 0].map((back) => shiftMonth(monthOf(today), back));
}

/** Last month, up to today's day of the month or its own last day. */
export function sameDaysLastMonth(today: Day): { from: Day; to: Day } {
  const month = shiftMonth(monthOf(today), -1);
  const sameDay = month + today.slice(7);
  return { from: firstDayOf(month), to: sameDay < lastDayOf(month) ? sameDay : lastDayOf(month) };
}

/** Empty on a month's last day. */
export const restOfMonth = (today: Day) => ({ from: shiftDay(today, 1), to: lastDayOf(monthOf(today)) });

/** The order of entries from several funds, whose positions cannot be compared. */
export function latestFirst(
  a: Pick<Entry, 'date' | 'createdAt'>,
  b: Pick<Entry, 'date' | 'createdAt'>,
): number {
  const [first, second] = [a.date + a.createdAt, b.date + b.createdAt];
  return Number(first < second) - Number(first > second);
}

export function flowsByMonth(funds: DashboardFund[]): Map<Month, Flow> {
  const flows = new Map<Month, Flow>();
  for (const total of funds.flatMap((fund) => fund.months)) {
    flows.set(total.month, addFlows(flows.get(total.month) ?? NO_FLOW, flowFromAmounts(total)));
  }
  return flows;
}

function summarise(currency: string, funds: DashboardFund[], today: Day): CurrencySummary {
  const balance = sumOf(funds.map((fund) => toHundredths(fund.balance)));
  const flows = flowsByMonth(funds);
  const months = chartMonths(today).map((month) => {
    const { income, expense } = flowToAmounts(flows.get(month) ?? NO_FLOW);
    const since = sumOf([...flows].map(([later, flow]) => (later > month ? netOf(flow) : 0n)));
    return { month, income, expense, balance: toAmount(balance - since) };
  });
  return {
    currency,
    balance: toAmount(balance),
    month: flowToAmounts(flows.get(monthOf(today)) ?? NO_FLOW),
    months,
  };
}

/** One summary for each currency of the active funds, never converted, with the preferred one first. */
export function summariseCurrencies(
  funds: DashboardFund[],
  today: Day,
  preferred: string,
): CurrencySummary[] {
  const active = funds.filter((fund) => fund.status === 'active');
  return [...new Set(active.map((fund) => fund.currency))]
    .sort((a, b) => Number(b === preferred) - Number(a === preferred) || a.localeCompare(b))
    .map((currency) =>
      summarise(
        currency,
        active.filter((fund) => fund.currency === currency),
        today,
      ),
    );
}
