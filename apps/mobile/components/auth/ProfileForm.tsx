import { accountRoutes, profileInput, t } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import {
  Button,
  CurrencyField,
  Failure,
  FormInput,
  OfflineNote,
  Screen,
  type ScreenProps,
} from '@/components/ui';
import { useAccountChange } from '@/hooks/data/account';
import { useSubmit } from '@/hooks/screen/actions';
import { useChangedFields } from '@/hooks/screen/changed-fields';
import { useDiscardGuard } from '@/hooks/screen/navigation';

interface ProfileFormProps {
  screen: ScreenProps;
  start: { displayName: string; defaultCurrency: string };
  action: string;
  onSaved?(): void;
  children?: ReactNode;
}

export function ProfileForm({ screen, start, action, onSaved, children }: ProfileFormProps) {
  const changeAccount = useAccountChange();
  const form = useForm({ resolver: zodResolver(profileInput), defaultValues: start });
  const changedIn = useChangedFields(form);
  const isSetup = screen.kind !== 'form';
  // Profile setup has no way back, and ends by itself once there is a name.
  const leave = useDiscardGuard(form.formState.isDirty && !isSetup);
  const { submit, isBusy, failure } = useSubmit(form, async (profile) => {
    const body = isSetup ? profile : changedIn(profile);
    await changeAccount(({ call }) => call(accountRoutes.edit, { body }));
    if (onSaved) leave(onSaved);
  });
  return (
    <Screen {...screen} footer={<Button label={action} busy={isBusy} needsServer onPress={submit} />}>
      <OfflineNote />
      <FormInput
        control={form.control}
        name="displayName"
        label={t('Display name')}
        hint={t('What the other members of your funds see.')}
        autoComplete="name"
        onSubmitEditing={() => submit()}
      />
      <Controller
        control={form.control}
        name="defaultCurrency"
        render={({ field: { value, onChange } }) => (
          <CurrencyField hint={t('New funds start with this currency.')} {...{ value, onChange }} />
        )}
      />
      <Failure message={failure} />
      {children}
    </Screen>
  );
}
