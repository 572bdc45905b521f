import { UNCATEGORISED } from '@fundbook/shared';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip, Field, Inline, PickerSheet } from '@/components/ui';
import { useFundCategories } from '@/hooks/data/categories';
import type { EntryControl } from './control';

const CHIPS = 7;

/** Chips for the categories that suit the entry's kind. Tapping the chosen one clears it. */
export function CategoryField({ control, fundId }: { control: EntryControl; fundId: string }) {
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  const kind = useWatch({ control, name: 'kind' });
  const [isListOpen, setIsListOpen] = useState(false);
  const suited = (useFundCategories(fundId).data ?? []).filter(
    (category) => category.id === value || [kind, 'both'].includes(category.kind),
  );
  const mostUsed = [...suited].sort((a, b) => b.entryCount - a.entryCount).slice(0, CHIPS);
  const chips = suited.filter((category) => category.id === value || mostUsed.includes(category));
  if (suited.length === 0) return null;

  return (
    <Field label="Category">
      <Inline wrap gap="tight" role="group" aria-label="Category">
        {chips.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={id === value}
            chosen={id === value}
            label={name}
            onPress={() => onChange(id === value ? null : id)}
          />
        ))}
        {chips.length < suited.length && <Chip opens label="More" onPress={() => setIsListOpen(true)} />}
      </Inline>
      {isListOpen && (
        <PickerSheet<string | null>
          title="Category"
          options={[
            { value: null, label: UNCATEGORISED },
            ...suited.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={value}
          onChange={onChange}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Field>
  );
}
