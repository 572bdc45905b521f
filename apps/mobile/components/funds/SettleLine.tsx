import { t } from '@fundbook/shared';
import { openSettleUp } from '@/components/dues/links';
import { debtText, debtTone } from '@/components/dues/OwnDebt';
import { Button, Inline, Text } from '@/components/ui';
import { useOwnDebt } from '@/hooks/data/positions';

/** Where the user stands in a fund that splits its expenses. */
export function SettleLine({ fund }: { fund: { id: string; currency: string } }) {
  const debt = useOwnDebt(fund.id);
  return (
    <Inline spread wrap>
      <Text variant="label" tone={debtTone(debt)}>
        {debtText(debt, fund.currency)}
      </Text>
      <Button kind="link" icon="handshake-o" label={t('Settle up')} onPress={() => openSettleUp(fund.id)} />
    </Inline>
  );
}
