import type { Activity, Dashboard, Day, Fund, FundInput, FundPatch, Page } from '@fundbook/shared';
import type { Connection } from '../connection';
import { path, type PageRequest } from '../requests';

export const fundsApi = (http: Connection) => ({
  dashboard: (today: Day) => http.get<Dashboard>('/dashboard', { today }),
  create: (input: FundInput) => http.post<Fund>('/funds', input),
  edit: (id: string, patch: FundPatch) => http.patch<Fund>(path`/funds/${id}`, patch),
  remove: (id: string) => http.delete(path`/funds/${id}`),
  activity: (id: string, page: PageRequest) => http.get<Page<Activity>>(path`/funds/${id}/activity`, page),
});
