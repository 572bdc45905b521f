import { accountRoutes, passwordCheckInput, t } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { PasswordInput } from '@/components/auth/PasswordInput';
import { RecoveryCode } from '@/components/auth/RecoveryCode';
import { Button, Failure, OfflineNote, Screen, Text } from '@/components/ui';
import { useSubmit } from '@/hooks/screen/actions';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { goBack } from '@/hooks/screen/navigation';

export function NewRecoveryCode() {
  const screen = { kind: 'form', title: t('New recovery code'), parent: '/settings' } as const;
  const api = useCarefulApi();
  const [code, setCode] = useState<string>();
  const form = useForm({ resolver: zodResolver(passwordCheckInput), defaultValues: { currentPassword: '' } });
  const { submit, isBusy, failure } = useSubmit(form, async (input) =>
    setCode(
      (await api.call(accountRoutes.replaceRecoveryCode, { body: { ...input, willConfirm: true } }))
        .recoveryCode,
    ),
  );

  if (code) return <RecoveryCode screen={screen} code={code} onDone={() => goBack(screen.parent)} />;
  return (
    <Screen
      {...screen}
      footer={<Button label={t('Replace code')} needsServer busy={isBusy} onPress={submit} />}
    >
      <OfflineNote />
      <Text tone="secondary">
        {t(
          'A recovery code resets a forgotten password. Once you make a new one, the old one stops working.',
        )}
      </Text>
      <PasswordInput
        control={form.control}
        name="currentPassword"
        label={t('Current password')}
        onSubmit={submit}
      />
      <Failure message={failure} />
    </Screen>
  );
}
