import { t } from '@fundbook/shared';
import { hasCode } from '@fundbook/api-client';
import { useEffect, useState } from 'react';
import { Banner, Button, Failure, Loaded, OfflineNote, Screen, Segments, Text } from '@/components/ui';
import { toast } from '@/context/toasts';
import { usePlanLimit } from '@/context/plan-limit';
import { useAction } from '@/hooks/screen/actions';
import { useBilling } from '@/hooks/data/billing';
import { useLeaveWhenDone } from '@/hooks/screen/focus';
import { goBack } from '@/hooks/screen/navigation';
import { dotted, instantText, messageOf, moneyText } from '@/lib/i18n/format';
import { Tiers } from './Tiers';

function purchaseFailure(error: unknown): string {
  // Without the server's answer there is no knowing whether it took the purchase.
  if (hasCode(error, 'unconfirmed', 'unreachable', 'internal', 'unavailable')) {
    return t('The purchase could not be confirmed. Tap Restore purchases to check your plan.');
  }
  return t('The purchase was refused, and your plan has not changed. {reason}', { reason: messageOf(error) });
}

/** Opens over the screen that met a limit, and goes back to it. */
export function Subscription() {
  const limit = usePlanLimit();
  useEffect(() => () => usePlanLimit.setState(null, true), []);
  const { offers, purchase, restore } = useBilling();
  const [chosenId, setChosenId] = useState<string>();
  const [failure, setFailure] = useState<string | null>(null);
  const back = useLeaveWhenDone(() => {
    goBack('/settings');
    limit?.resume?.();
  });
  const offerId = chosenId ?? offers.data?.items[0]?.id;
  const isPremium = offers.data?.plan === 'premium';

  function finish(premiumUntil: string) {
    toast(t('You have Premium until {time}.', { time: instantText(premiumUntil) }));
    back();
  }
  const buying = useAction(
    async (id: string) => {
      setFailure(null);
      const { isCancelled, premiumUntil } = await purchase(id);
      if (isCancelled) toast(t('Purchase cancelled. Your plan has not changed.'));
      else if (premiumUntil) finish(premiumUntil);
    },
    (error) => setFailure(purchaseFailure(error)),
  );
  const restoring = useAction(async () => {
    setFailure(null);
    const { plan, premiumUntil } = await restore();
    if (plan === 'premium' && premiumUntil) finish(premiumUntil);
    else toast(t('There is no active purchase to restore.'));
  });

  const footer = offers.data && offerId && (
    <>
      <Failure message={failure} />
      <Segments
        label={t('Length')}
        options={offers.data.items.map(({ id, name, price, currency }) => ({
          value: id,
          label: dotted(name, moneyText(price, currency)),
        }))}
        value={offerId}
        onChange={setChosenId}
      />
      <Button
        label={isPremium ? t('Extend Premium') : t('Subscribe')}
        needsServer
        busy={buying.isBusy}
        onPress={() => buying.run(offerId)}
      />
      <Text variant="meta" centred>
        {t('Sandbox: no money is charged.')}
      </Text>
    </>
  );

  return (
    <Screen title={t('Subscription')} parent="/settings" footer={footer}>
      <OfflineNote />
      {limit && !isPremium && <Banner icon="info-circle" message={limit.message} />}
      <Loaded read={offers} heights={[140, 180]}>
        {({ plan, premiumUntil }) => (
          <>
            <Tiers plan={plan} premiumUntil={premiumUntil} />
            <Button
              kind="link"
              label={t('Restore purchases')}
              needsServer
              busy={restoring.isBusy}
              onPress={restoring.run}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
