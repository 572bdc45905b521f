import { t } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { createSandboxBilling } from '@/lib/billing/billing-service';
import { ACCOUNT_KEY } from '@/lib/sync/queries';

const confirmInSandbox = () =>
  ask({
    title: t('Sandbox purchase'),
    message: t('This turns on Premium for your account. No money is charged.'),
    action: t('Confirm purchase'),
  });

export function useBilling() {
  const { sync } = useAccount();
  const billing = createSandboxBilling(useCarefulApi(), confirmInSandbox);
  const offers = useQuery({ queryKey: [...ACCOUNT_KEY, 'offers'], queryFn: billing.getOffers });

  const shownEverywhere = <T>(request: Promise<T>): Promise<T> =>
    request.finally(() => sync.refresher.refresh({ queryKey: ACCOUNT_KEY }, { atOnce: true }));
  return {
    offers,
    purchase: (offerId: string) => shownEverywhere(billing.purchase(offerId)),
    restore: () => shownEverywhere(billing.restore()),
  };
}
