import type {
  AppliedKey,
  EntryAsOf,
  EntryChanges,
  EntryFilter,
  EntryHistory,
  EntryInput,
  EntryPage,
  EntryPatch,
  EntryTotals,
  EntryWrite,
  Page,
} from '@fundbook/shared';
import type { Connection } from '../connection';
import { keyed, path, type PageRequest } from '../requests';

export const entriesApi = (http: Connection) => ({
  list: (fundId: string, query: EntryFilter & PageRequest) =>
    http.get<EntryPage>(path`/funds/${fundId}/entries`, query),
  changesSince: (fundId: string, since: number) =>
    http.get<EntryChanges>(path`/funds/${fundId}/entry-changes`, { since }),
  totals: (fundId: string, filter: EntryFilter) =>
    http.get<EntryTotals>(path`/funds/${fundId}/totals`, filter),
  beneficiaries: (fundId: string, query: { q: string } & PageRequest) =>
    http.get<Page<{ name: string }>>(path`/funds/${fundId}/beneficiaries`, query),
  read: (id: string) => http.get<EntryAsOf>(path`/entries/${id}`),
  history: (id: string, page: PageRequest) =>
    http.get<Page<EntryHistory>>(path`/entries/${id}/history`, page),
  appliedKeys: (keys: string[]) => http.get<Page<AppliedKey>>('/applied-keys', { keys: keys.join(',') }),

  create: (fundId: string, data: EntryInput, key: string) =>
    http.request<EntryWrite>({ method: 'POST', url: path`/funds/${fundId}/entries`, data, ...keyed(key) }),
  edit: (id: string, data: EntryPatch, key: string) =>
    http.request<EntryWrite>({ method: 'PATCH', url: path`/entries/${id}`, data, ...keyed(key) }),
  remove: (id: string, version: number, key: string) =>
    http.request<EntryWrite>({
      method: 'DELETE',
      url: path`/entries/${id}`,
      params: { version },
      ...keyed(key),
    }),
  restore: (id: string, version: number, key: string) =>
    http.request<EntryWrite>({
      method: 'POST',
      url: path`/entries/${id}/restore`,
      data: { version },
      ...keyed(key),
    }),
});
