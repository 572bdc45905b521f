// Reports side by side: two periods of a fund, or all of someone's funds.
import { firstDayOf, lastDayOf, monthOf, periodBefore, shiftMonth, type Month } from './dates';
import { alphabetical } from './language';
import { NO_FLOW, addFlows, flowFromAmounts, flowToAmounts, sumOf, toAmount, toHundredths } from './money';
import type { Balances, Report, ReportAmounts, ReportQuery, ReportRow } from './schemas/report';

/** Without `before`, the row has nothing that it can be compared with. */
export type ComparedRow = ReportRow & { before?: ReportAmounts | undefined };

const NOTHING = flowToAmounts(NO_FLOW);

export const sumAmounts = (rows: ReportAmounts[]): ReportAmounts =>
  flowToAmounts(rows.map(flowFromAmounts).reduce(addFlows, NO_FLOW));

const monthNumber = (month: Month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7));

/** Each month of the period before, under the name of the month that has its place in this one. */
function monthsMovedUp(earlier: ReportRow[], { from = '', to = '' }: ReportQuery): ReportRow[] | undefined {
  const before = periodBefore({ from, to });
  if (!before || from !== firstDayOf(monthOf(from)) || to !== lastDayOf(monthOf(to))) return undefined;
  return earlier.map((row) => {
    const month = shiftMonth(row.key ?? '', monthNumber(from) - monthNumber(before.from));
    return { ...row, key: month, label: month };
  });
}

/**
 * Gives each row its amounts of the period before, and adds the rows that only that period has. `lacks` says
 * which of the two lists is only the start of its report, so that a missing row is not taken for zero.
 */
export function compareRows(
  rows: ReportRow[],
  rowsBefore: ReportRow[],
  query: ReportQuery,
  lacks: { now?: boolean; before?: boolean } = {},
): ComparedRow[] {
  const isByMonth = query.group === 'month';
  const earlier = isByMonth ? monthsMovedUp(rowsBefore, query) : rowsBefore;
  if (!earlier) return rows;
  const unmatched = new Map(earlier.map((row) => [row.key, row]));
  const compared = rows.map((row): ComparedRow => {
    const before = unmatched.get(row.key) ?? (lacks.before ? undefined : NOTHING);
    unmatched.delete(row.key);
    return { ...row, before };
  });
  for (const before of lacks.now ? [] : unmatched.values())
    compared.push({ key: before.key, label: before.label, ...NOTHING, before });
  return isByMonth ? compared.sort((a, b) => (a.label < b.label ? -1 : 1)) : compared;
}

export interface ReportedFund extends Pick<Report, 'totals' | 'balances'> {
  fund: { id: string; name: string; currency: string };
}

/** A table for each currency, since currencies are never converted. */
export function reportByFund(all: ReportedFund[]) {
  const inOrder = alphabetical(all, ({ fund }) => fund.name);
  return [...new Set(all.map(({ fund }) => fund.currency))].sort().map((currency) => {
    const rows = inOrder
      .filter(({ fund }) => fund.currency === currency)
      .map(({ fund, totals, balances }) => ({ key: fund.id, label: fund.name, ...totals, balances }));
    const sum = (name: keyof Balances) =>
      toAmount(sumOf(rows.map((row) => toHundredths(row.balances[name]))));
    const balances = { opening: sum('opening'), moved: sum('moved'), closing: sum('closing') };
    return { currency, rows, totals: sumAmounts(rows), balances };
  });
}

export type CurrencyReport = ReturnType<typeof reportByFund>[number];
