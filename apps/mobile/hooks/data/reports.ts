import {
  LIMITS,
  compareRows,
  periodBefore,
  reportByFund,
  reportRoutes,
  type ComparedRow,
  type DayRange,
  type ReportChoices,
  type ReportQuery,
} from '@fundbook/shared';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '@/context/account';
import { hasMoreOnServer } from '@/lib/sync/ledger';
import type { FundView } from '@/lib/sync/overlay';
import { fundKey } from '@/lib/sync/queries';
import { viewReport } from '@/lib/sync/report-view';
import { useFeedState, useFiguresQuery, useFundView, useSynced } from './fund-view';

/** A longer list is read again from its start, so that all its rows are of one moment. */
const FIRST_ROWS = 500;
const MORE_ROWS = [2000, LIMITS.reportRows];

function useReportQuery() {
  const { api } = useAccount().sync;
  const figuresQuery = useFiguresQuery();
  return (fundId: string, view: FundView | undefined, query: ReportQuery, limit: number) =>
    figuresQuery(
      fundId,
      ['report', query, limit],
      () => api.call(reportRoutes.ofFund, { params: { id: fundId }, query: { ...query, limit } }),
      view !== undefined && hasMoreOnServer(view.replica, { from: query.from }),
    );
}

/** A report that follows every change to the fund, unsent ones too. */
export function useReport(
  fundId: string,
  { group, from, to }: ReportQuery,
  { limit = LIMITS.reportRows, isWanted = true }: { limit?: number; isWanted?: boolean } = {},
) {
  const { refresher } = useAccount().sync;
  const query = useMemo(() => ({ group, from, to }), [group, from, to]);
  const fundView = useFundView(fundId);
  const view = isWanted ? fundView : undefined;
  const read = useQuery({
    ...useReportQuery()(fundId, view, query, limit),
    // The shorter list stays while the longer one is read.
    placeholderData: (shorter, earlier) =>
      JSON.stringify(earlier?.queryKey.slice(0, -1)) === JSON.stringify(fundKey(fundId, 'report', query))
        ? shorter
        : undefined,
  });

  // Only the server can tell whether a change brings another row into the start of a long report.
  const revision = view?.fund.revision ?? 0;
  const isBehind = Boolean(read.data?.nextCursor && read.data.revision < revision);
  useEffect(() => {
    if (isBehind) void refresher.refresh({ queryKey: fundKey(fundId, 'report', query, limit), exact: true });
  }, [isBehind, revision, refresher, fundId, query, limit]);

  const feed = useFeedState();
  return {
    data: useMemo(() => view && viewReport(view, query, read.data), [view, query, read.data]),
    error: read.error ?? feed.error,
    refetch: () => refresher.fundChanged(fundId, { atOnce: true }),
  };
}

/** A report that grows as it is scrolled, with the period before beside it if that is chosen. */
export function usePagedReport(fundId: string, { group, from, to, compare }: ReportChoices) {
  const query = useMemo(() => ({ group, from, to }), [group, from, to]);
  const [grown, setGrown] = useState({ query, limit: FIRST_ROWS });
  const limit = grown.query === query ? grown.limit : FIRST_ROWS;
  const longer = MORE_ROWS.find((rows) => rows > limit);
  const earlier = compare ? periodBefore(query) : undefined;
  const now = useReport(fundId, query, { limit });
  const then = useReport(fundId, { group, ...earlier }, { isWanted: earlier !== undefined });
  const [report, before] = [now.data, then.data];
  const rows = useMemo((): ComparedRow[] | undefined => {
    if (!report || !before) return report?.rows;
    const lacks = { now: Boolean(report.rest), before: Boolean(before.rest) };
    return compareRows(report.rows, before.rows, query, lacks);
  }, [report, before, query]);
  const error = now.error ?? (earlier ? then.error : null);
  return {
    query,
    report,
    rows,
    earlier,
    before,
    error,
    refetch: now.refetch,
    hasNextPage: Boolean(report?.rest && longer),
    fetchNextPage: () => (error || !longer ? now.refetch() : setGrown({ query, limit: longer })),
  };
}

/** Every fund's figures for a range, each from its own report, so they too follow every change. */
export function useFundsReport({ from, to }: DayRange) {
  const { views, refresher } = useAccount().sync;
  const all = useSynced(views.all) ?? [];
  const query = { group: 'category', from, to } as const;
  const reportQuery = useReportQuery();
  const reads = useQueries({
    queries: all.map((view) => reportQuery(view.fund.id, view, query, FIRST_ROWS)),
  });
  const funds = all.flatMap((view, index) => {
    const report = viewReport(view, query, reads[index]?.data);
    return report ? { fund: view.fund, ...report } : [];
  });
  const feed = useFeedState();
  return {
    data: funds.length === all.length ? reportByFund(funds) : undefined,
    error: reads.find(({ error }) => error)?.error ?? feed.error,
    async refetch() {
      await feed.refetch();
      await refresher.refresh({ predicate: ({ queryKey }) => queryKey.includes('report') }, { atOnce: true });
    },
  };
}
