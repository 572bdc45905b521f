import { may, t, type Fund } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Card, Money, Row, Sheet, Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import { absorbSecondTap } from '@/context/tap-shield';
import { toast } from '@/context/toasts';
import { useSynced } from '@/hooks/data/fund-view';
import { useAction } from '@/hooks/screen/actions';
import type { PendingChange } from '@/lib/sync/pending-change';
import type { Replica } from '@/lib/sync/replica';

/** Records a refused new entry in a fund where the user still may. Only in its own currency: we never convert. */
export function OtherFundButton({ change, onSent }: { change: PendingChange; onSent?(): void }) {
  const { views, outbox } = useAccount().sync;
  const [isOpen, setIsOpen] = useState(false);
  const { currency } = change.fund;
  const takesIt = (fund: Fund) => fund.currency === currency && may('addEntry', fund);
  const choices = useSynced(views.all)?.filter(({ fund }) => takesIt(fund)) ?? [];

  const send = useAction(async (target: Replica) => {
    absorbSecondTap();
    setIsOpen(false);
    await outbox.redirect(change.payload.entry.id, target);
    toast(t('Added to {fund}', { fund: target.fund.name }));
    onSent?.();
  });
  function makeFund() {
    setIsOpen(false);
    router.push('/fund/new');
  }

  return (
    <>
      <Button kind="link" icon="book" label={t('Add to another fund')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('Add to another fund')} onClose={() => setIsOpen(false)}>
          <Text tone="secondary">
            {choices.length > 0
              ? t(
                  'It goes there with its receipts, as your own payment. It keeps its category if that fund has it.',
                )
              : t('You can record in no other fund in {currency}. Make one, then come back here.', {
                  currency,
                })}
          </Text>
          {choices.length > 0 ? (
            <Card flush>
              {choices.map(({ fund, replica }) => (
                <Row
                  key={fund.id}
                  title={fund.name}
                  end={<Money atEnd value={fund.balance} currency={currency} />}
                  onPress={() => send.run(replica)}
                />
              ))}
            </Card>
          ) : (
            <Button label={t('New fund')} onPress={makeFund} />
          )}
        </Sheet>
      )}
    </>
  );
}
