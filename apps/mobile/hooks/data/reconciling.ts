import { LIMITS, reconciliationRoutes, type Day, type EntryFilter } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { hasMoreOnServer, viewLedger } from '@/lib/sync/ledger';
import { fundKey } from '@/lib/sync/queries';
import { KEPT_IN_REPLICA, useFilteredTotals } from './entries';
import { useFundView } from './fund-view';
import { usePaged } from './paged';

/** A place's reconciliations, latest first. */
export function useReconciliations(fundId: string, placeId: string) {
  const { api } = useAccount().sync;
  return usePaged(
    fundKey(fundId, 'reconciliations', placeId),
    (page) => api.call(reconciliationRoutes.list, { params: { id: fundId }, query: { ...page, placeId } }),
    // A reconciliation starts the replica afresh, and with it every read of the fund.
    { meta: { changedBy: () => false } },
  );
}

/** All of a place's unreconciled entries up to a day, oldest first, as a statement lists them. */
export function useUnreconciled(fundId: string, placeId: string, to: Day) {
  const { reader, views } = useAccount().sync;
  const view = useFundView(fundId);
  const filter = useMemo((): EntryFilter => ({ placeId, unreconciled: true, to }), [placeId, to]);
  const count = useFilteredTotals(fundId, filter)?.count;
  const isTooMany = count !== undefined && count > LIMITS.reconciledAtOnce;
  const isWhole = view !== undefined && !hasMoreOnServer(view.replica, filter);

  async function readAll() {
    for (let held; (held = views.of(fundId)) && hasMoreOnServer(held.replica, filter);)
      await reader.readNextPage(fundId, filter, LIMITS.largestPage);
    return null;
  }
  const { error, refetch } = useQuery({
    queryKey: fundKey(fundId, 'all-pages', filter),
    queryFn: readAll,
    enabled: !isWhole && count !== undefined && !isTooMany,
    meta: KEPT_IN_REPLICA,
  });
  const data = useMemo(() => {
    if (isTooMany) return [];
    return view && isWhole
      ? viewLedger(view, filter)
          .map(({ entry }) => entry)
          .reverse()
      : undefined;
  }, [view, filter, isWhole, isTooMany]);
  return { data, error, refetch, isTooMany };
}
