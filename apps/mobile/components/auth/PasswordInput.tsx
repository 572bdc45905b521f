import { t } from '@fundbook/shared';
import { useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { FormInput, IconButton } from '@/components/ui';

interface PasswordInputProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  isNew?: boolean;
  onSubmit?(): unknown;
}

export function PasswordInput<Values extends FieldValues, Output>({
  isNew,
  onSubmit,
  ...field
}: PasswordInputProps<Values, Output>) {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormInput
      {...field}
      hint={isNew ? t('At least 8 characters.') : undefined}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      onSubmitEditing={() => onSubmit?.()}
      end={
        <IconButton
          label={isShown ? t('Hide') : t('Show')}
          icon={isShown ? 'eye-slash' : 'eye'}
          tone="muted"
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
