import { everyPage, type FundbookApi } from '@fundbook/api-client';
import {
  categoryRoutes,
  dashboardRoutes,
  localDayOf,
  memberRoutes,
  type EntryFilter,
} from '@fundbook/shared';
import { hashKey, queryOptions, type Query } from '@tanstack/react-query';
import { readLedger, type Ledger } from './ledger';
import type { Sender } from './sender';

export const DASHBOARD_KEY = ['dashboard'] as const;
export const ACCOUNT_KEY = ['account'] as const;
/** Whatever starts with this is read again when a message arrives. */
export const CONVERSATIONS_KEY = ['conversations'] as const;

/** Whatever starts with a fund's key is read again when the fund changes, and goes when the fund is lost. */
export const fundKey = (fundId: string, ...parts: unknown[]) => ['fund', fundId, ...parts] as const;

/** The reads that the app keeps for use offline. `staleTime` is endless because changes are pushed. */
export function createQueries(api: FundbookApi, sender: Sender) {
  const wantingMore = new Set<string>();
  const pushed = { staleTime: Infinity };
  const kept = { ...pushed, gcTime: Infinity };

  const ledger = (fundId: string, filter: EntryFilter = {}) =>
    queryOptions({
      ...(hashKey([filter]) === hashKey([{}]) ? kept : pushed),
      queryKey: fundKey(fundId, 'ledger', filter),
      queryFn: ({ client, queryKey }): Promise<Ledger> => {
        const request = {
          fundId,
          filter,
          loaded: client.getQueryData<Ledger>(queryKey),
          wantsMore: wantingMore.delete(hashKey(queryKey)),
        };
        return sender.readExactly((seen) => readLedger(api, { ...request, seen }));
      },
      // Unchanged entries already keep their identity, and comparing thousands of them is slow.
      structuralSharing: false,
    });

  return {
    ledger,
    /** Has the ledger's next read add a page. Answers false if that has been asked for already. */
    wantMoreOf(fundId: string, filter: EntryFilter): boolean {
      const key = hashKey(ledger(fundId, filter).queryKey);
      return !wantingMore.has(key) && Boolean(wantingMore.add(key));
    },
    dashboard: queryOptions({
      ...kept,
      queryKey: DASHBOARD_KEY,
      queryFn: () =>
        sender.readExactly(() =>
          api.call(dashboardRoutes.read, { query: { today: localDayOf(new Date()) } }),
        ),
    }),
    categories: (fundId: string) =>
      queryOptions({
        ...kept,
        queryKey: fundKey(fundId, 'categories'),
        queryFn: () => everyPage((query) => api.call(categoryRoutes.list, { params: { id: fundId }, query })),
      }),
    /** Members, then former members. */
    people: (fundId: string) =>
      queryOptions({
        ...kept,
        queryKey: fundKey(fundId, 'people'),
        queryFn: async () =>
          (
            await Promise.all(
              [false, true].map((former) =>
                everyPage((page) =>
                  api.call(memberRoutes.list, { params: { id: fundId }, query: { ...page, former } }),
                ),
              ),
            )
          ).flat(),
      }),
  };
}

export type Queries = ReturnType<typeof createQueries>;

export function isKeptOffline({ queryKey: [root, , part, filter] }: Pick<Query, 'queryKey'>): boolean {
  if (root !== 'fund') return root === DASHBOARD_KEY[0];
  return (
    part === 'categories' || part === 'people' || (part === 'ledger' && hashKey([filter]) === hashKey([{}]))
  );
}

/** The fund's revision in a read that changes are laid over, such as a ledger. Other reads have none. */
export function revisionIn(data: unknown): number | undefined {
  return (data as { revision?: number } | undefined)?.revision;
}
