import { may, t, type Member } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Column, PickerSheet, Sheet, Text } from '@/components/ui';
import { ROLE_LABELS } from '@/constants/labels';
import { SPACE } from '@/constants/theme';
import type { Membership } from './membership-actions';
import { useNameOf } from '@/hooks/data/people';
import type { ShownFund } from '@/lib/sync/dashboard-view';

interface LeaveFundProps {
  fund: ShownFund;
  members: Member[];
  membership: Membership;
}

/** A fund always has an owner, who is therefore shown the ways out that keep it so. */
export function LeaveFund({ fund, members, membership: { leave, transfer } }: LeaveFundProps) {
  const [step, setStep] = useState<'ways' | 'heir' | null>(null);
  const nameOf = useNameOf(fund.id);
  const heirs = members.filter(({ role }) => role !== 'owner');
  const { name } = fund;
  const close = () => setStep(null);
  function openFundForm() {
    close();
    router.push(`/fund/${fund.id}/edit`);
  }

  return (
    <Column style={{ padding: SPACE.gutter }}>
      <Button
        kind="dangerLink"
        icon="sign-out"
        label={t('Leave fund')}
        needsServer
        busy={leave.isBusy}
        onPress={fund.role === 'owner' ? () => setStep('ways') : leave.run}
      />
      {step === 'ways' && heirs.length === 0 && (
        <Sheet title={t('You are the only member')} onClose={close}>
          <Text tone="secondary">
            {t('Nobody can take over {name}. Delete it instead, or archive it to keep its books.', { name })}
          </Text>
          <Button label={t('Delete or archive')} onPress={openFundForm} />
        </Sheet>
      )}
      {step === 'ways' && heirs.length > 0 && (
        <Sheet title={t('A fund needs an owner')} onClose={close}>
          <Text tone="secondary">{t('To leave {name}, first transfer it to another member.', { name })}</Text>
          <Button icon="key" label={t('Choose a new owner')} onPress={() => setStep('heir')} />
          {may('editFund', fund) && (
            <Button kind="secondary" icon="archive" label={t('Archive it instead')} onPress={openFundForm} />
          )}
        </Sheet>
      )}
      {step === 'heir' && (
        <PickerSheet
          title={t('New owner')}
          options={heirs.map(({ userId, role }) => ({
            value: userId,
            label: nameOf(userId),
            detail: ROLE_LABELS[role],
          }))}
          value=""
          onChange={(userId) => void transfer.run(userId, { thenLeave: true })}
          onClose={close}
        />
      )}
    </Column>
  );
}
