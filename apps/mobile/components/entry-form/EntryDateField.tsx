import { t } from '@fundbook/shared';
import { useController } from 'react-hook-form';
import { DateField } from '@/components/ui';
import type { EntryFieldProps } from './field-props';

export function EntryDateField({ form: { control } }: EntryFieldProps) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'date' });
  return <DateField label={t('Date')} error={error?.message} {...{ value, onChange }} />;
}
