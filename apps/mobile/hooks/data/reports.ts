import { csvFileName, reportRoutes, type ReportQuery } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccount } from '@/context/account';
import { monthText } from '@/lib/i18n/format';
import { saveCsv } from '@/lib/platform/save-file';
import type { FundLabel } from '@/lib/sync/pending-change';
import { fundKey } from '@/lib/sync/queries';

export function useReport(fundId: string, query: ReportQuery) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: fundKey(fundId, 'report', query),
    async queryFn() {
      const report = await api.call(reportRoutes.ofFund, { params: { id: fundId }, query });
      if (query.group !== 'month') return report;
      return { ...report, rows: report.rows.map((row) => ({ ...row, label: monthText(row.label) })) };
    },
    // A tab stays mounted behind the others, and need not follow every change from there.
    enabled: useIsFocused(),
    structuralSharing: false,
  });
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
