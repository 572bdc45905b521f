import { t } from '@fundbook/shared';
import { useController } from 'react-hook-form';
import { PickerField } from '@/components/ui';
import { useNameOf, usePeople } from '@/hooks/data/people';
import type { EntryFieldProps } from './field-props';

/** The people whose payment an entry can be: the members, and whoever it began with, if they have left. */
export function usePayers({ form, fund }: EntryFieldProps) {
  const first = form.formState.defaultValues?.memberId;
  return (usePeople(fund.id).data ?? []).filter(({ userId, leftAt }) => !leftAt || userId === first);
}

/** Lets a treasurer record someone else's payment. */
export function MemberField({ form, fund }: EntryFieldProps) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'memberId' });
  const nameOf = useNameOf(fund.id);
  return (
    <PickerField
      label={t('Whose payment')}
      options={usePayers({ form, fund }).map(({ userId }) => ({ value: userId, label: nameOf(userId) }))}
      error={error?.message}
      {...{ value, onChange }}
    />
  );
}
