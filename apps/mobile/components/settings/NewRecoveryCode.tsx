import { accountRoutes, passwordCheckInput } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { PasswordInput } from '@/components/auth/PasswordInput';
import { RecoveryCodeCard } from '@/components/auth/RecoveryCodeCard';
import { Button, Failure, OfflineNote, Screen, Text } from '@/components/ui';
import { useSubmit } from '@/hooks/screen/actions';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { goBack } from '@/hooks/screen/navigation';

const SCREEN = { kind: 'form', title: 'New recovery code', parent: '/settings' } as const;

export function NewRecoveryCode() {
  const api = useCarefulApi();
  const [code, setCode] = useState<string>();
  const form = useForm({ resolver: zodResolver(passwordCheckInput), defaultValues: { currentPassword: '' } });
  const { submit, isBusy, failure } = useSubmit(form, async (input) =>
    setCode((await api.call(accountRoutes.replaceRecoveryCode, { body: input })).recoveryCode),
  );

  if (code) {
    return (
      <Screen {...SCREEN} footer={<Button label="I have saved it" onPress={() => goBack(SCREEN.parent)} />}>
        <RecoveryCodeCard code={code} />
      </Screen>
    );
  }
  return (
    <Screen {...SCREEN} footer={<Button label="Replace code" needsServer busy={isBusy} onPress={submit} />}>
      <OfflineNote />
      <Text tone="secondary">
        A recovery code resets a forgotten password. Once you make a new one, the old one stops working.
      </Text>
      <PasswordInput
        control={form.control}
        name="currentPassword"
        label="Current password"
        onSubmit={submit}
      />
      <Failure message={failure} />
    </Screen>
  );
}
