import { may } from '@fundbook/shared';
import { useAccount } from '@/context/account';
import { lastFundOf } from '@/lib/platform/stored-value';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export const writableFunds = (funds: ShownFund[]) => funds.filter((fund) => may('addEntry', fund));

export function useLastFund() {
  const stored = lastFundOf(useAccount().user.id);
  return {
    remember: (fundId: string) => void stored.save(fundId).catch(() => {}),
    async among(funds: ShownFund[]): Promise<ShownFund | undefined> {
      const id = await stored.load();
      return funds.find((fund) => fund.id === id) ?? funds[0];
    },
  };
}
