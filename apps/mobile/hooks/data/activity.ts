import { activityRoutes } from '@fundbook/shared';
import { useAccount } from '@/context/account';
import { fundKey } from '@/lib/sync/queries';
import { usePaged } from './paged';

/** Who did what in a fund, newest first. */
export function useActivity(fundId: string) {
  const { api } = useAccount().sync;
  return usePaged(fundKey(fundId, 'activity'), (query) =>
    api.call(activityRoutes.ofFund, { params: { id: fundId }, query }),
  );
}
