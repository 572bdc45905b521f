import {
  REPORT_NONE_LABELS,
  balancesAfter,
  flowFromAmounts,
  flowToAmounts,
  namesOfPeople,
  netOfSteps,
  reportAfter,
  sumAmounts,
  toAmount,
  toHundredths,
  totalsAfter,
  type FundParts,
  type Report,
  type ReportAmounts,
  type ReportAsOf,
  type ReportGroup,
  type ReportQuery,
} from '@fundbook/shared';
import { hasMoreOnServer, stepsOfLedger } from './ledger';
import { stepsAfter, type FundView } from './overlay';

export interface ShownReport extends Report {
  /** What the rows that have not been read add up to, if there are any. */
  rest?: ReportAmounts;
}

const NAMES: Partial<Record<ReportGroup, (parts: FundParts) => Map<string, string>>> = {
  category: ({ categories }) => new Map(categories.map(({ id, name }) => [id, name])),
  member: ({ people }) => namesOfPeople(people),
};

/** A change may belong to a row that was not read, whose sum is unknown. It then counts in the rest. */
function startOfReport(rows: Report['rows'], read: ReportAsOf, totals: ReportAmounts) {
  const keys = new Set(read.rows.map(({ key }) => key));
  const known = rows.filter(({ key }) => keys.has(key));
  const [all, listed] = [flowFromAmounts(totals), flowFromAmounts(sumAmounts(known))];
  const rest = flowToAmounts({ income: all.income - listed.income, expense: all.expense - listed.expense });
  return { rows: known, totals, rest };
}

/** The server's report brought up to date. Without one, the device adds it up itself if it holds all since the range began. */
export function viewReport(
  view: FundView,
  query: ReportQuery,
  read: ReportAsOf | undefined,
): ShownReport | undefined {
  const names = {
    byId: NAMES[query.group]?.(view.replica.parts),
    none: REPORT_NONE_LABELS[query.group] ?? '',
  };
  const fromThen = { from: query.from };
  const holdsAll = !hasMoreOnServer(view.replica, fromThen);
  const lacked = read && stepsAfter(view, read.revision);
  if (lacked && !(holdsAll && read.nextCursor)) {
    const report = reportAfter(read.rows, lacked, query, names);
    return {
      ...(read.nextCursor
        ? startOfReport(report.rows, read, totalsAfter(read.totals, lacked, query))
        : report),
      balances: balancesAfter(read.balances, lacked, query),
    };
  }
  if (!holdsAll) return undefined;
  const steps = stepsOfLedger(view, fromThen);
  const before = toAmount(toHundredths(view.fund.balance) - netOfSteps(steps));
  const balances = balancesAfter({ opening: before, moved: '0', closing: before }, steps, query);
  return { ...reportAfter([], steps, query, names), balances };
}
