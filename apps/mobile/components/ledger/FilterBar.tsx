import { NO_CATEGORY, UNCATEGORISED, type EntryFilter } from '@fundbook/shared';
import { useState } from 'react';
import { Chip, Inline, PickerSheet, RangeSheet, optionsOf, rangeName, type Option } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { useFundCategories } from '@/hooks/data/categories';
import { useNameOf, usePeople } from '@/hooks/data/people';
import { useToday } from '@/hooks/screen/today';

interface FilterBarProps {
  fundId: string;
  filter: EntryFilter;
  onChange(filter: EntryFilter): void;
}

export function FilterBar({ fundId, filter, onChange }: FilterBarProps) {
  const [open, setOpen] = useState<string>();
  const close = () => setOpen(undefined);
  const today = useToday();
  const categories = useFundCategories(fundId).data ?? [];
  const people = usePeople(fundId).data ?? [];
  const nameOf = useNameOf(fundId);
  const hasDates = Boolean(filter.from || filter.to);

  const pickers: { field: 'kind' | 'categoryId' | 'memberId'; label: string; options: Option<string>[] }[] = [
    { field: 'kind', label: 'Kind', options: optionsOf(KIND_LABELS) },
    {
      field: 'categoryId',
      label: 'Category',
      options: [
        ...categories.map(({ id, name }) => ({ value: id, label: name })),
        { value: NO_CATEGORY, label: UNCATEGORISED },
      ],
    },
    {
      field: 'memberId',
      label: 'Member',
      options: people.map(({ userId, leftAt }) => ({
        value: userId,
        label: nameOf(userId),
        detail: leftAt ? 'Former member' : undefined,
      })),
    },
  ];
  const picker = pickers.find(({ field }) => field === open);

  return (
    <Inline wrap gap="tight" role="group" aria-label="Filters">
      {Object.values(filter).some(Boolean) && (
        <Chip icon="close" label="Clear" onPress={() => onChange({})} />
      )}
      {pickers.map(({ field, label, options }) => {
        const chosen = options.find(({ value }) => value === filter[field]);
        return (
          options.length > 1 && (
            <Chip
              key={field}
              opens
              chosen={Boolean(filter[field])}
              label={chosen?.label ?? label}
              onPress={() => setOpen(field)}
            />
          )
        );
      })}
      <Chip
        opens
        chosen={hasDates}
        label={hasDates ? rangeName(filter, today) : 'Dates'}
        onPress={() => setOpen('dates')}
      />

      {picker && (
        <PickerSheet<string | undefined>
          title={picker.label}
          options={[{ value: undefined, label: 'Any' }, ...picker.options]}
          value={filter[picker.field]}
          onChange={(value) => onChange({ ...filter, [picker.field]: value })}
          onClose={close}
        />
      )}
      {open === 'dates' && (
        <RangeSheet value={filter} onChange={(range) => onChange({ ...filter, ...range })} onClose={close} />
      )}
    </Inline>
  );
}
