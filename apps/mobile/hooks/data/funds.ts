import type { FundbookApi } from '@fundbook/api-client';
import { useStore } from 'zustand';
import { useAccount } from '@/context/account';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { useToday } from '@/hooks/screen/today';
import { viewDashboard } from '@/lib/sync/dashboard-view';
import { useFeedState, useSynced } from './fund-view';

/** The user's funds and totals, with unsent changes counted. Every screen takes its funds from here. */
export function useDashboard() {
  const { user, sync } = useAccount();
  const views = useSynced(sync.views.all);
  const today = useToday();
  return {
    data: views && viewDashboard(views, today, user.defaultCurrency),
    isFetching: useStore(sync.feed.status, ({ isReading }) => isReading),
    ...useFeedState(),
  };
}

/** Makes a request that changes a fund, and resolves once the screens show its result. */
export function useFundChange() {
  const { sync } = useAccount();
  const api = useCarefulApi();
  return async <T>(
    fundId: string | ((result: T) => string),
    request: (api: FundbookApi) => Promise<T>,
  ): Promise<T> => {
    const result = await request(api);
    await sync.refresher.fundChanged(typeof fundId === 'string' ? fundId : fundId(result), { atOnce: true });
    return result;
  };
}
