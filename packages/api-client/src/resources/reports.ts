import type { Report, ReportQuery } from '@fundbook/shared';
import type { Connection } from '../connection';
import { path } from '../requests';

export const reportsApi = (http: Connection) => ({
  read: (fundId: string, query: ReportQuery) => http.get<Report>(path`/funds/${fundId}/reports`, query),
});
