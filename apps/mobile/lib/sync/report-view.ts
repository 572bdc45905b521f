import {
  REPORT_NONE_LABELS,
  namesOfPeople,
  reportAfter,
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

/** The server's report brought up to date. Without one, the device adds it up itself if it holds all of the range. */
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
  if (lacked) return reportAfter(read.rows, lacked, query, names);
  const range = { from: query.from, to: query.to };
  return hasMoreOnServer(view.replica, range)
    ? undefined
    : reportAfter([], stepsOfLedger(view, range), query, names);
}
