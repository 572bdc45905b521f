import type { EntryFilter, Report, ReportQuery } from '@fundbook/shared';
import type { Connection } from '../connection';
import { download, path } from '../requests';

export const reportsApi = (http: Connection) => ({
  read: (fundId: string, query: ReportQuery) => http.get<Report>(path`/funds/${fundId}/reports`, query),
  csv: (fundId: string, query: ReportQuery) =>
    http.request<ArrayBuffer>(download(path`/funds/${fundId}/reports`, { ...query, format: 'csv' })),
  entriesCsv: (fundId: string, filter: EntryFilter) =>
    http.request<ArrayBuffer>(download(path`/funds/${fundId}/export`, filter)),
});
