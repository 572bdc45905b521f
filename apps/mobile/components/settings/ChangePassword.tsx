import { accountRoutes, passwordChangeInput, t } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { PasswordInput } from '@/components/auth/PasswordInput';
import { Button, Failure, OfflineNote, Screen, Text } from '@/components/ui';
import { toast } from '@/context/toasts';
import { useSubmit } from '@/hooks/screen/actions';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { goBack, useDiscardGuard } from '@/hooks/screen/navigation';

export function ChangePassword() {
  const api = useCarefulApi();
  const form = useForm({
    resolver: zodResolver(passwordChangeInput),
    defaultValues: { currentPassword: '', password: '' },
  });
  const leave = useDiscardGuard(form.formState.isDirty);
  const { submit, isBusy, failure } = useSubmit(form, async (input) => {
    await api.call(accountRoutes.changePassword, { body: input });
    leave(() => goBack('/settings'));
    toast(t('Your password was changed'));
  });
  return (
    <Screen
      kind="form"
      title={t('Change password')}
      parent="/settings"
      footer={<Button label={t('Save')} needsServer busy={isBusy} onPress={submit} />}
    >
      <OfflineNote />
      <Text tone="secondary">{t('Your other devices will be signed out.')}</Text>
      <PasswordInput control={form.control} name="currentPassword" label={t('Current password')} />
      <PasswordInput
        control={form.control}
        name="password"
        label={t('New password')}
        isNew
        onSubmit={submit}
      />
      <Failure message={failure} />
    </Screen>
  );
}
