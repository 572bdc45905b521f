import { useController } from 'react-hook-form';
import { PickerField } from '@/components/ui';
import { useNameOf, usePeople } from '@/hooks/data/people';
import type { EntryControl } from './control';

/** Lets a treasurer record someone else's payment. A fund of one has nothing to ask. */
export function MemberField({ control, fundId }: { control: EntryControl; fundId: string }) {
  const { value, onChange } = useController({ control, name: 'memberId' }).field;
  const nameOf = useNameOf(fundId);
  const people = (usePeople(fundId).data ?? []).filter(({ userId, leftAt }) => !leftAt || userId === value);
  if (people.length < 2) return null;
  return (
    <PickerField
      label="Whose payment"
      options={people.map(({ userId }) => ({ value: userId, label: nameOf(userId) }))}
      {...{ value, onChange }}
    />
  );
}
