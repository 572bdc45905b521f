import { csvFileName, reportRoutes, type ReportQuery } from '@fundbook/shared';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { monthText } from '@/lib/i18n/format';
import { saveCsv } from '@/lib/platform/save-file';
import { hasMoreOnServer } from '@/lib/sync/ledger';
import type { FundLabel } from '@/lib/sync/pending-change';
import { viewReport } from '@/lib/sync/report-view';
import { useFeedState, useFundView, useServerFigures } from './fund-view';

/** A report that follows every change to the fund, unsent ones too. */
export function useReport(fundId: string, { group, from, to }: ReportQuery) {
  const { api, refresher } = useAccount().sync;
  const query = useMemo(() => ({ group, from, to }), [group, from, to]);
  const view = useFundView(fundId);
  const isOnServer = view !== undefined && hasMoreOnServer(view.replica, { from });
  const request = () => api.call(reportRoutes.ofFund, { params: { id: fundId }, query });
  const read = useServerFigures(fundId, ['report', query], request, isOnServer);
  const data = useMemo(() => {
    const report = view && viewReport(view, query, read.data);
    if (!report || query.group !== 'month') return report;
    return { ...report, rows: report.rows.map((row) => ({ ...row, label: monthText(row.label) })) };
  }, [view, query, read.data]);
  const feed = useFeedState();
  return {
    data,
    error: read.error ?? feed.error,
    refetch: () => refresher.fundChanged(fundId, { atOnce: true }),
  };
}

/** Hands the report, or the entries behind it, to the share sheet. */
export function useExport(fund: FundLabel, query: ReportQuery) {
  const { download } = useAccount().sync.api;
  const params = { id: fund.id };
  const range = { from: query.from, to: query.to };
  return {
    report: async () =>
      saveCsv(
        csvFileName(fund.name, query),
        await download(reportRoutes.ofFund, { params, query: { ...query, format: 'csv' } }),
      ),
    entries: async () =>
      saveCsv(
        csvFileName(fund.name, range),
        await download(reportRoutes.exportEntries, { params, query: range }),
      ),
  };
}
