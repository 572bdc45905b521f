import {
  REPORT_NONE_LABELS,
  balancesAfter,
  namesOfPeople,
  netOfSteps,
  reportAfter,
  toAmount,
  toHundredths,
  type FundParts,
  type Report,
  type ReportAsOf,
  type ReportGroup,
  type ReportQuery,
} from '@fundbook/shared';
import { hasMoreOnServer, stepsOfLedger } from './ledger';
import { stepsAfter, type FundView } from './overlay';

const NAMES: Partial<Record<ReportGroup, (parts: FundParts) => Map<string, string>>> = {
  category: ({ categories }) => new Map(categories.map(({ id, name }) => [id, name])),
  member: ({ people }) => namesOfPeople(people),
};

/** The server's report brought up to date. Without one, the device adds it up itself if it holds all since the range began. */
export function viewReport(
  view: FundView,
  query: ReportQuery,
  read: ReportAsOf | undefined,
): Report | undefined {
  const names = {
    byId: NAMES[query.group]?.(view.replica.parts),
    none: REPORT_NONE_LABELS[query.group] ?? '',
  };
  const lacked = read && stepsAfter(view, read.revision);
  if (lacked)
    return {
      ...reportAfter(read.rows, lacked, query, names),
      balances: balancesAfter(read.balances, lacked, query),
    };
  const fromThen = { from: query.from };
  if (hasMoreOnServer(view.replica, fromThen)) return undefined;
  const steps = stepsOfLedger(view, fromThen);
  const before = toAmount(toHundredths(view.fund.balance) - netOfSteps(steps));
  const balances = balancesAfter({ opening: before, moved: '0', closing: before }, steps, query);
  return { ...reportAfter([], steps, query, names), balances };
}
