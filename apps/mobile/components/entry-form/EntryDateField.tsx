import { t } from '@fundbook/shared';
import { useController, useWatch } from 'react-hook-form';
import { DateField } from '@/components/ui';
import type { EntryFieldProps } from './field-props';

export function EntryDateField({ form: { control } }: EntryFieldProps) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'date' });
  const isUnpaid = useWatch({ control, name: 'plan.isUnpaid' });
  return (
    <DateField label={isUnpaid ? t('Due date') : t('Date')} error={error?.message} {...{ value, onChange }} />
  );
}
