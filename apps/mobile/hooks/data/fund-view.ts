import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/context/account';
import { useIsInView } from '@/hooks/screen/layout';
import type { FundView } from '@/lib/sync/overlay';
import { fundKey } from '@/lib/sync/queries';

const notSubscribed = () => () => {};

/** A value of the replicas or the queue. Any render reads it as it is now, and a covered screen causes none. */
export function useSynced<T>(read: () => T): T {
  const { views } = useAccount().sync;
  return useSyncExternalStore(useIsInView() ? views.subscribe : notSubscribed, read);
}

export function useFundView(fundId: string): FundView | undefined {
  const { views } = useAccount().sync;
  return useSynced(() => views.of(fundId));
}

/** Why the figures may be out of date, if they may, and the way to read them again. */
export function useFeedState() {
  const { feed } = useAccount().sync;
  return { error: useStore(feed.status, ({ error }) => error), refetch: () => feed.read().catch(() => {}) };
}

/** Something selected from a fund's view, in the shape of a read. Keep `select` the same between renders. */
export function useFromFund<T>(fundId: string, select: (view: FundView) => T) {
  const view = useFundView(fundId);
  return { data: useMemo(() => view && select(view), [view, select]), ...useFeedState() };
}

/** Answers the query for figures that only the server can add up. They are read once, and `stepsAfter` keeps them current. */
export function useFiguresQuery() {
  const { reader } = useAccount().sync;
  const isInView = useIsInView();
  return <T extends { revision: number }>(
    fundId: string,
    name: QueryKey,
    request: () => Promise<T>,
    isNeeded: boolean,
  ) => ({
    queryKey: fundKey(fundId, ...name),
    queryFn: () => reader.read(fundId, request),
    enabled: isInView && isNeeded,
    staleTime: Infinity,
    structuralSharing: false,
    meta: { changedBy: () => false },
  });
}

export function useServerFigures<T extends { revision: number }>(
  fundId: string,
  name: QueryKey,
  request: () => Promise<T>,
  isNeeded = true,
) {
  return useQuery(useFiguresQuery()(fundId, name, request, isNeeded));
}
