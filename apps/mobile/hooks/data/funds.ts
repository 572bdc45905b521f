import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { FundbookApi } from '@fundbook/api-client';
import { useAccount } from '@/context/account';
import { viewDashboard } from '@/lib/sync/dashboard-view';
import { usePendingChanges } from './pending';
import { useToday } from '@/hooks/screen/today';

/** The user's funds and totals, with unsent changes counted. Every screen takes its funds from here. */
export function useDashboard() {
  const { user, sync } = useAccount();
  const { data, error, isFetching, refetch } = useQuery(sync.queries.dashboard);
  const changes = usePendingChanges();
  const today = useToday();
  const view = useMemo(
    () => data && viewDashboard(data, changes, today, user.defaultCurrency),
    [data, changes, today, user.defaultCurrency],
  );
  return { data: view, error, isFetching, refetch };
}

/** Keeps the dashboard current on every screen, and reads it again when the day turns. */
export function useDashboardUpdates(): void {
  const { sync } = useAccount();
  const today = useToday();
  const { data: readOn } = useQuery({ ...sync.queries.dashboard, select: (dashboard) => dashboard.today });
  useEffect(() => {
    if (readOn && readOn !== today)
      void sync.refresher.refresh({ queryKey: sync.queries.dashboard.queryKey });
  }, [readOn, today, sync]);
}

/** Makes a request that changes a fund, and resolves once the screens show its result. */
export function useFundChange() {
  const { sync } = useAccount();
  return async <T>(
    fundId: string | ((result: T) => string),
    request: (api: FundbookApi) => Promise<T>,
  ): Promise<T> => {
    const result = await request(sync.api);
    await sync.refresher.fundChanged(typeof fundId === 'string' ? fundId : fundId(result), { atOnce: true });
    return result;
  };
}
