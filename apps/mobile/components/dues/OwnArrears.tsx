import { personFinder, t } from '@fundbook/shared';
import { Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useFundView } from '@/hooks/data/fund-view';
import { useToday } from '@/hooks/screen/today';
import { moneyText } from '@/lib/i18n/format';
import { hasCharges, viewAccounts } from '@/lib/sync/dues-view';

/** What the user owes a fund, if anything. */
export function OwnArrears({ fundId }: { fundId: string }) {
  const { user } = useAccount();
  const view = useFundView(fundId);
  const today = useToday();
  if (!view || !hasCharges(view.replica.parts)) return null;
  const { arrears } = viewAccounts(view, today)(personFinder(view.replica.parts.people)(user.id)?.id ?? '');
  return (
    arrears > 0n && (
      <Text variant="badge" tone="expense">
        {t('You owe {amount}', { amount: moneyText(arrears, view.fund.currency) })}
      </Text>
    )
  );
}
