import { authRoutes, recoverInput, t } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button, Failure, FormInput, Text } from '@/components/ui';
import { startSession } from '@/context/session';
import { useSubmit } from '@/hooks/screen/actions';
import { useCarefulAuthApi } from '@/hooks/screen/careful-api';
import { AuthScreen, IDENTIFIER_INPUT } from './AuthScreen';
import { PasswordInput } from './PasswordInput';

export function Recover() {
  const api = useCarefulAuthApi();
  const form = useForm({
    resolver: zodResolver(recoverInput),
    defaultValues: { identifier: '', recoveryCode: '', password: '' },
  });
  const { submit, isBusy, failure } = useSubmit(form, async (input) =>
    startSession(await api.call(authRoutes.recover, { body: { ...input, willConfirm: true } })),
  );
  return (
    <AuthScreen title={t('Reset password')} parent="/sign-in">
      <Text tone="secondary">
        {t('Use the recovery code that you saved when you signed up. Your other devices will be signed out.')}
      </Text>
      <FormInput
        control={form.control}
        name="identifier"
        {...IDENTIFIER_INPUT}
        onSubmitEditing={() => form.setFocus('recoveryCode')}
      />
      <FormInput
        control={form.control}
        name="recoveryCode"
        label={t('Recovery code')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <PasswordInput
        control={form.control}
        name="password"
        label={t('New password')}
        isNew
        onSubmit={submit}
      />
      <Failure message={failure} />
      <Button label={t('Reset password')} busy={isBusy} onPress={submit} />
    </AuthScreen>
  );
}
