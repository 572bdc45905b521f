import { activityRoutes } from '@fundbook/shared';
import { useAccount } from '@/context/account';
import { fundKey } from '@/lib/sync/queries';
import { usePaged } from './paged';

/** Who did what in a fund, newest first. With `within`, one line and all that it stands for. */
export function useActivity(fundId: string, within?: number) {
  const { api } = useAccount().sync;
  return usePaged(fundKey(fundId, 'activity', within), (query) =>
    api.call(activityRoutes.ofFund, { params: { id: fundId }, query: { ...query, within } }),
  );
}
