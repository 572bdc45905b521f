import { profileInput } from '@fundbook/shared';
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
import { useEditProfile } from '@/hooks/data/account';
import { useSubmit } from '@/hooks/screen/actions';
import { useDiscardGuard } from '@/hooks/screen/navigation';

interface ProfileFormProps {
  screen: ScreenProps;
  start: { displayName: string; defaultCurrency: string };
  action: string;
  onSaved?(): void;
  children?: ReactNode;
}

export function ProfileForm({ screen, start, action, onSaved, children }: ProfileFormProps) {
  const editProfile = useEditProfile();
  const form = useForm({ resolver: zodResolver(profileInput), defaultValues: start });
  // Profile setup has no way back, and ends by itself once there is a name.
  const leave = useDiscardGuard(form.formState.isDirty && screen.kind === 'form');
  const { submit, isBusy, failure } = useSubmit(form, async (profile) => {
    await editProfile(profile);
    if (onSaved) leave(onSaved);
  });
  return (
    <Screen {...screen} footer={<Button label={action} busy={isBusy} needsServer onPress={submit} />}>
      <OfflineNote />
      <FormInput
        control={form.control}
        name="displayName"
        label="Display name"
        hint="What the other members of your funds see."
        autoComplete="name"
        onSubmitEditing={() => submit()}
      />
      <Controller
        control={form.control}
        name="defaultCurrency"
        render={({ field: { value, onChange } }) => (
          <CurrencyField hint="New funds start with this currency." {...{ value, onChange }} />
        )}
      />
      <Failure message={failure} />
      {children}
    </Screen>
  );
}
