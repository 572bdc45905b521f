import {
  LIMITS,
  activityRoutes,
  entryRoutes,
  isUnfiltered,
  type EntryFilter,
  type FundChanges,
} from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { hasMoreOnServer, viewLedger, viewTotals } from '@/lib/sync/ledger';
import { isStuck, unsentChangesTo } from '@/lib/sync/pending-change';
import { fundKey } from '@/lib/sync/queries';
import { useFeedState, useFundView, useServerFigures } from './fund-view';
import { usePaged } from './paged';
import { usePendingChanges } from './pending';

/** For queries whose answers go into the replica. Only a regrouping drops some of those. */
export const KEPT_IN_REPLICA = { changedBy: ({ totals }: FundChanges) => totals !== undefined };

/** A fund's entries with unsent changes laid over them. Keep `filter` the same object between renders. */
export function useLedger(fundId: string, filter: EntryFilter) {
  const { reader, refresher } = useAccount().sync;
  const view = useFundView(fundId);
  const lines = useMemo(() => view && viewLedger(view, filter), [view, filter]);
  const hasNextPage = view !== undefined && hasMoreOnServer(view.replica, filter);
  // Pages go into the replica. The query holds only how the last read went.
  const paging = useQuery({
    queryKey: fundKey(fundId, 'paging', filter),
    queryFn: () => reader.readNextPage(fundId, filter, 2 * LIMITS.pageSize).then(() => null),
    enabled: hasNextPage && (lines?.length ?? 0) < (isUnfiltered(filter) ? 1 : LIMITS.pageSize),
    meta: KEPT_IN_REPLICA,
  });
  const feed = useFeedState();
  return {
    data: lines?.length === 0 && hasNextPage ? undefined : lines,
    error: view ? (hasNextPage ? paging.error : null) : feed.error,
    hasNextPage: hasNextPage && lines?.length !== 0,
    refetch: () => refresher.fundChanged(fundId, { atOnce: true }),
    fetchNextPage: () => void paging.refetch({ cancelRefetch: false }),
  };
}

/** What the matching entries add up to. If the server cannot say, it is `isPartial`: only the entries held. */
export function useFilteredTotals(fundId: string, filter: EntryFilter) {
  const { api } = useAccount().sync;
  const view = useFundView(fundId);
  const request = () => api.call(entryRoutes.totals, { params: { id: fundId }, query: filter });
  const isOnServer = view !== undefined && hasMoreOnServer(view.replica, filter);
  const { data, error } = useServerFigures(fundId, ['totals', filter], request, isOnServer);
  const totals = useMemo(() => view && viewTotals(view, filter, data), [view, filter, data]);
  return totals?.isPartial && !error ? undefined : totals;
}

/** One entry as the user should see it. It opens at once, and offline, if any list has shown it. */
export function useEntry(fundId: string, entryId: string) {
  const { reader } = useAccount().sync;
  const view = useFundView(fundId);
  const changes = usePendingChanges();
  const unsent = unsentChangesTo(entryId, changes);
  const isOnServer = unsent[0]?.op !== 'insert';
  const shown = view?.entries.find(({ id }) => id === entryId);
  const { error, refetch } = useQuery({
    queryKey: fundKey(fundId, 'entry', entryId),
    queryFn: () => reader.readEntry(fundId, entryId).then(() => null),
    enabled: isOnServer && !shown,
    meta: KEPT_IN_REPLICA,
  });
  return {
    data: shown ?? unsent.at(-1)?.payload.entry,
    error,
    refetch,
    isOnServer,
    /** Receipts on the device that the entry does not list yet: on their way, failed, or just uploaded. */
    queuedReceipts: changes.filter(
      (change) =>
        change.table === 'receipts' &&
        change.op === 'insert' &&
        change.payload.entry.id === entryId &&
        (change.status.state !== 'applied' || change.status.revision > (view?.fund.revision ?? 0)),
    ),
    /** The changes that wait for the user's decision, if any do. */
    stuck: unsent.some(isStuck) ? unsent : [],
  };
}

export type EntryRead = ReturnType<typeof useEntry>;

export function useEntryHistory(fundId: string, entryId: string) {
  const { api } = useAccount().sync;
  return usePaged(
    fundKey(fundId, 'history', entryId),
    (query) => api.call(activityRoutes.ofEntry, { params: { id: entryId }, query }),
    { meta: { changedBy: ({ items }) => items.some(({ id }) => id === entryId) } },
  );
}
