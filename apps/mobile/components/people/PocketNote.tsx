import { magnitude, netOwed, t } from '@fundbook/shared';
import { openSettleUp } from '@/components/dues/links';
import { Prompt } from '@/components/ui';
import { usePositions } from '@/hooks/data/positions';
import { moneyText } from '@/lib/i18n/format';

/** Arrears are half of the story for someone whose pocket is not zero. */
export function PocketNote({ fund, personId }: { fund: { id: string; currency: string }; personId: string }) {
  const position = usePositions(fund.id)?.(personId);
  if (!position?.pocket) return null;
  const debt = netOwed(position);
  const amount = moneyText(magnitude(debt), fund.currency);
  return (
    <Prompt
      message={
        debt < 0n
          ? t('With their pocket counted, they are owed {amount}.', { amount })
          : t('With their pocket counted, they owe {amount}.', { amount })
      }
      action={t('Settle up')}
      onPress={() => openSettleUp(fund.id)}
    />
  );
}
