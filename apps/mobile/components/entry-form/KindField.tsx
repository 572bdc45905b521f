import { t, type EntryKind } from '@fundbook/shared';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { Segments, optionsOf } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { useFundCategories } from '@/hooks/data/categories';
import type { EntryFieldProps } from './field-props';
import type { EntryFormValues } from './form-values';
import { suitsKind } from './habits';

type CategoryChoice = Pick<EntryFormValues, 'categoryId' | 'isCategoryChosen'>;

/** Each kind remembers its category, so none stays on where it does not suit, and switching back loses nothing. */
export function KindField({ form, fund }: EntryFieldProps) {
  const { value, onChange } = useController({ control: form.control, name: 'kind' }).field;
  const categories = useFundCategories(fund.id).data ?? [];
  const leftWith = useRef(new Map<EntryKind, CategoryChoice>());

  function switchTo(kind: EntryKind) {
    const { categoryId, isCategoryChosen } = form.getValues();
    const current = { categoryId, isCategoryChosen };
    leftWith.current.set(value, current);
    const earlier = leftWith.current.get(kind);
    const stillSuits = categories.some((category) => category.id === categoryId && suitsKind(category, kind));
    const next = earlier?.categoryId ? earlier : stillSuits ? current : undefined;
    form.setValue('categoryId', next?.categoryId ?? null);
    form.setValue('isCategoryChosen', next?.isCategoryChosen ?? false);
    onChange(kind);
  }

  return <Segments label={t('Kind')} options={optionsOf(KIND_LABELS)} value={value} onChange={switchTo} />;
}
