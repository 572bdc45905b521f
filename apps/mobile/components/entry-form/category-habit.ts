import { NO_PERSON } from '@fundbook/shared';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount } from '@/context/account';
import { useHeldEntries } from '@/hooks/data/past-entries';
import { useFundParts } from '@/hooks/data/places';
import type { EntryFieldProps } from './field-props';
import { categoryHabit } from './habits';

/** Gives a new entry's field its usual value when that changes, unless someone has chosen another. */
function useBrought({ form }: EntryFieldProps, name: 'placeId' | 'memberId', usual: string) {
  const last = useRef(usual);
  useEffect(() => {
    const [brought, values] = [last.current, form.getValues()];
    last.current = usual;
    const isUnchosen = values[name] === brought && !form.getFieldState(name).isTouched;
    if (usual !== brought && isUnchosen && values.version === 0 && values.nature === 'ordinary')
      form.setValue(name, usual, { shouldDirty: true });
  }, [form, name, usual]);
}

/** A category brings its usual place, and "No one in particular". A person or a pocket is never guessed. */
export function useCategoryHabit({ form, fund }: EntryFieldProps) {
  const userId = useAccount().user.id;
  const [kind, categoryId] = useWatch({ control: form.control, name: ['kind', 'categoryId'] });
  const { placeId, memberId } = categoryHabit(useHeldEntries(fund.id), kind, categoryId);
  const place = useFundParts(fund.id)?.places.find(
    ({ id, retired }) => id === placeId && id !== fund.id && !retired,
  );
  useBrought({ form, fund }, 'placeId', place?.id ?? '');
  useBrought({ form, fund }, 'memberId', memberId === NO_PERSON ? memberId : userId);
}
