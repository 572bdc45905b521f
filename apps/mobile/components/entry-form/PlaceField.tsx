import { personFinder, t } from '@fundbook/shared';
import { useEffect, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip, Field, Inline, PickerField } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useNameOf } from '@/hooks/data/people';
import { useFundParts, usePlaceOf } from '@/hooks/data/places';
import type { EntryFieldProps } from './field-props';
import { placeIdsOf } from './place-options';

/** A choice once the fund has two places. Before that, a fund of several people asks only about a pocket. */
export function PlaceField({ form, fund }: EntryFieldProps) {
  const { control, setValue, getValues } = form;
  const userId = useAccount().user.id;
  const parts = useFundParts(fund.id);
  const [placeOf, nameOf] = [usePlaceOf(fund.id), useNameOf(fund.id)];
  const [kind, nature, memberId] = useWatch({ control, name: ['kind', 'nature', 'memberId'] });
  const { field, fieldState } = useController({ control, name: 'placeId' });
  const value = field.value || fund.id;
  const error = fieldState.error?.message;

  const find = personFinder(parts?.people ?? []);
  // An expense comes out of its payer's pocket, and income goes into that of whoever records it.
  const holder = (kind === 'expense' && find(memberId)) || find(userId);
  const hasChoice = (parts?.places.filter(({ retired }) => !retired).length ?? 0) > 1;
  const lastHolderId = useRef(holder?.id);
  useEffect(() => {
    if (
      !hasChoice &&
      holder &&
      holder.id !== lastHolderId.current &&
      getValues('placeId') === lastHolderId.current
    )
      setValue('placeId', holder.id, { shouldDirty: true });
    lastHolderId.current = holder?.id;
  }, [holder, hasChoice, getValues, setValue]);

  const ids = parts ? placeIdsOf(parts, userId, [value, form.formState.defaultValues?.placeId]) : [];
  if (hasChoice || ![fund.id, holder?.id].includes(value)) {
    const forOrdinary = kind === 'expense' ? t('Paid from') : t('Paid into');
    return (
      <PickerField
        label={nature === 'ordinary' ? forOrdinary : t('Place')}
        options={ids.map((placeId) => ({ value: placeId, label: placeOf({ placeId }) }))}
        onChange={(placeId) => {
          field.onChange(placeId);
          field.onBlur();
        }}
        {...{ value, error }}
      />
    );
  }
  if (!holder || ids.length < 2 || nature !== 'ordinary') return null;

  const isInPocket = value === holder.id;
  const paidFrom =
    holder.userId === userId
      ? t('Paid from my pocket')
      : t('Paid from {name}’s pocket', { name: nameOf(holder.id) });
  return (
    <Field label={t('Place')} hideLabel error={error}>
      <Inline>
        <Chip
          role="checkbox"
          aria-checked={isInPocket}
          chosen={isInPocket}
          icon={isInPocket ? 'check-square' : 'square-o'}
          label={kind === 'expense' ? paidFrom : t('Collected into my pocket')}
          onPress={() => field.onChange(isInPocket ? fund.id : holder.id)}
        />
      </Inline>
    </Field>
  );
}
