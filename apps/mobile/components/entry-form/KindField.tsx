import { t, type EntryKind } from '@fundbook/shared';
import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Segments, optionsOf } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { useFundCategories } from '@/hooks/data/categories';
import type { EntryFieldProps } from './field-props';
import type { EntryFormValues } from './form-values';
import { isFilled } from './line-values';
import { otherSideValues, useMoveEnds } from './move-ends';
import { suitsKind } from './habits';

type CategoryChoice = Pick<EntryFormValues, 'categoryId' | 'isCategoryChosen'>;

/** Each kind remembers its category, so none stays on where it does not suit, and switching back loses nothing. */
export function KindField({ form, fund, isNew }: EntryFieldProps & { isNew: boolean }) {
  const { value, onChange } = useController({ control: form.control, name: 'kind' }).field;
  const categories = useFundCategories(fund.id).data ?? [];
  const [nature, placeId, lines] = useWatch({
    control: form.control,
    name: ['nature', 'placeId', 'lineItems'],
  });
  const moveEnd = useMoveEnds(fund.id).likeliestFrom(placeId);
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

  function choose(choice: EntryKind | 'move') {
    form.setValue('nature', choice === 'move' ? 'move' : 'ordinary', { shouldDirty: true });
    if (choice !== 'move') return switchTo(choice);
    if (nature === 'move' || !moveEnd) return;
    const { otherSide, otherCurrency } = otherSideValues(fund, moveEnd);
    switchTo('expense');
    form.setValue('otherSide', otherSide);
    form.setValue('otherCurrency', otherCurrency);
  }

  if (nature === 'opening') {
    const options = optionsOf({ income: t('In credit'), expense: t('Overdrawn') });
    return <Segments label={t('Kind')} {...{ options, value, onChange }} />;
  }
  if (nature === 'move' && !isNew) return null;
  const offersMove = nature === 'move' || (isNew && moveEnd && !lines.some(isFilled));
  return (
    <Segments
      label={t('Kind')}
      options={[...optionsOf(KIND_LABELS), ...(offersMove ? optionsOf({ move: t('Move') }) : [])]}
      value={nature === 'move' ? nature : value}
      onChange={choose}
    />
  );
}
