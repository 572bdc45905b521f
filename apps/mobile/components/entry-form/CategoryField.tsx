import { t } from '@fundbook/shared';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip, Field, Inline, PickerSheet } from '@/components/ui';
import { useFundCategories } from '@/hooks/data/categories';
import { useHeldEntries } from '@/hooks/data/past-entries';
import { useCategoryHabit } from './category-habit';
import type { EntryFieldProps } from './field-props';
import { likeliestCategories, suitsKind } from './habits';

const CHIPS = 6;

/** The likeliest categories as chips, and all of them in a list. Tapping the chosen chip clears it. */
export function CategoryField({ form, fund }: EntryFieldProps) {
  const { control } = form;
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  const [kind, isChosen] = useWatch({ control, name: ['kind', 'isCategoryChosen'] });
  const [isListOpen, setIsListOpen] = useState(false);
  const categories = useFundCategories(fund.id).data ?? [];
  const likeliest = likeliestCategories(categories, useHeldEntries(fund.id), kind).slice(0, CHIPS);
  const chips = new Set([...likeliest, ...categories.filter(({ id }) => id === value)]);
  useCategoryHabit({ form, fund });
  if (categories.length === 0) return null;

  function choose(categoryId: string | null) {
    form.setValue('isCategoryChosen', true);
    onChange(categoryId);
  }

  const refunds = kind === 'income' ? categories.filter((category) => !suitsKind(category, kind)) : [];
  const options = [
    { value: null, label: t('Uncategorised') },
    ...categories
      .filter((category) => suitsKind(category, kind))
      .map(({ id, name }) => ({ value: id, label: name })),
    ...refunds.map(({ id, name }) => ({ value: id, label: name, detail: t('As a refund') })),
  ];

  return (
    <Field
      label={t('Category')}
      hint={
        refunds.some(({ id }) => id === value)
          ? t('A refund: budgets and the Dashboard take it off the spending.')
          : undefined
      }
    >
      <Inline wrap gap="tight" role="group" aria-label={t('Category')}>
        {[...chips].map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={id === value}
            chosen={id === value}
            label={name}
            // A tap on a category that the form put there agrees with it.
            onPress={() => choose(id === value && isChosen ? null : id)}
          />
        ))}
        <Chip opens label={t('All')} aria-label={t('All categories')} onPress={() => setIsListOpen(true)} />
      </Inline>
      {isListOpen && (
        <PickerSheet
          title={t('Category')}
          {...{ options, value }}
          onChange={choose}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Field>
  );
}
