import { t, type Reconciliation } from '@fundbook/shared';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { BalanceInput, Button, Card, DateField, Inline, Text } from '@/components/ui';
import { dayText, moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { HistorySheet } from './HistorySheet';
import type { StatementForm } from './statement-form';

interface StatementCardProps {
  fund: ShownFund;
  form: StatementForm;
  last: Reconciliation | undefined;
}

export function StatementCard({ fund, form: { control }, last }: StatementCardProps) {
  const [showsHistory, setShowsHistory] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'date' });
  return (
    <Card>
      <DateField label={t('Statement date')} error={error?.message} {...{ value, onChange }} />
      <BalanceInput
        control={control}
        name="balance"
        currency={fund.currency}
        label={t('Statement balance')}
        hint={t('What the bank says, or the cash that you counted, at the end of that day.')}
      />
      {last && (
        <Inline spread>
          <Text variant="meta" style={{ flexShrink: 1 }}>
            {t('Last reconciled on {day}, at {amount}', {
              day: dayText(last.date),
              amount: moneyText(last.balance, fund.currency),
            })}
          </Text>
          <Button kind="link" label={t('History')} onPress={() => setShowsHistory(true)} />
        </Inline>
      )}
      {last && showsHistory && (
        <HistorySheet fund={fund} placeId={last.placeId} onClose={() => setShowsHistory(false)} />
      )}
    </Card>
  );
}
