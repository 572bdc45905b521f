import { personFinder, t } from '@fundbook/shared';
import { useController } from 'react-hook-form';
import { PickerField } from '@/components/ui';
import { usePeople, usePersonOptions } from '@/hooks/data/people';
import type { EntryFieldProps } from './field-props';

/** Lets a treasurer record someone else's payment. */
export function MemberField({ form, fund }: EntryFieldProps) {
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'memberId' });
  const options = usePersonOptions(fund.id);
  const personOf = personFinder(usePeople(fund.id));
  return (
    <PickerField
      label={t('Whose payment')}
      options={options}
      value={personOf(value)?.id ?? value}
      error={error?.message}
      onChange={(memberId) => {
        onChange(memberId);
        onBlur();
      }}
    />
  );
}
