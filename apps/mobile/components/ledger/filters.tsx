import { NO_CATEGORY, t, type EntryFilter, type EntryKind, type Nature } from '@fundbook/shared';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Chip, PickerSheet, RangeSheet, optionsOf, rangeName, type Option } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { toast } from '@/context/toasts';
import { useFundCategories } from '@/hooks/data/categories';
import { useFundView } from '@/hooks/data/fund-view';
import { useDashboard } from '@/hooks/data/funds';
import { usePersonOptions } from '@/hooks/data/people';
import { usePlaceOf, usePlaces } from '@/hooks/data/places';
import { useToday } from '@/hooks/screen/today';
import { groupName } from './wording';

export interface FilterProps {
  fundId: string;
  filter: EntryFilter;
  onChange(changes: EntryFilter): void;
}

interface SheetOpenerProps {
  label: string;
  /** The name of what is chosen, if anything is. */
  chosen: string | undefined;
  sheet(close: () => void): ReactNode;
}

export function SheetOpener({ label, chosen, sheet }: SheetOpenerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        opens
        numberOfLines={1}
        chosen={Boolean(chosen)}
        label={chosen ?? label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && sheet(() => setIsOpen(false))}
    </>
  );
}

interface ChoiceFilterProps<T> {
  label: string;
  options: Option<T>[];
  value: T | undefined;
  onChange(value: T | undefined): void;
}

/** A filter that picks one of a list. It stays away while there is nothing to choose between. */
export function ChoiceFilter<T>({ label, options, value, onChange }: ChoiceFilterProps<T>) {
  if (value === undefined && options.length < 2) return null;
  const chosen = options.find((option) => option.value === value)?.label ?? label;
  return (
    <SheetOpener
      label={label}
      chosen={value === undefined ? undefined : chosen}
      sheet={(close) => (
        <PickerSheet
          title={label}
          options={[{ value: undefined, label: t('Any') }, ...options]}
          {...{ value, onChange }}
          onClose={close}
        />
      )}
    />
  );
}

export function KindFilter({ fundId, filter: { kind, nature }, onChange }: FilterProps) {
  const hasOthers = useFundView(fundId)?.entries.some((entry) => entry.nature !== 'ordinary') || nature;
  const others = hasOthers ? optionsOf({ move: t('Move'), opening: t('Starting balance') }) : [];
  return (
    <ChoiceFilter<EntryKind | Nature>
      label={t('Kind')}
      options={[...optionsOf(KIND_LABELS), ...others]}
      value={nature ?? kind}
      onChange={(chosen) =>
        onChange(
          chosen === 'income' || chosen === 'expense'
            ? { kind: chosen, nature: undefined }
            : { kind: undefined, nature: chosen },
        )
      }
    />
  );
}

export function PlaceFilter({ fundId, filter: { placeId: value }, onChange }: FilterProps) {
  const placeOf = usePlaceOf(fundId);
  const ids = new Set([...usePlaces(fundId).map(({ id }) => id), ...(value ? [value] : [])]);
  const options = [...ids].map((placeId) => ({ value: placeId, label: placeOf({ placeId }) }));
  return (
    <ChoiceFilter label={t('Place')} {...{ options, value }} onChange={(placeId) => onChange({ placeId })} />
  );
}

export function CategoryFilter({ fundId, filter: { categoryId: value }, onChange }: FilterProps) {
  const { data: categories } = useFundCategories(fundId);
  const options = [...(categories ?? []), { id: NO_CATEGORY, name: null }].map(({ id, name }) => ({
    value: id,
    label: groupName('category', name),
  }));

  const isSettled = !useDashboard().isFetching && categories !== undefined;
  const isGone = isSettled && value !== undefined && !options.some((option) => option.value === value);
  const clear = useEffectEvent(() => {
    onChange({ categoryId: undefined });
    toast(t('That category was deleted, so its filter is off.'));
  });
  useEffect(() => {
    if (isGone) clear();
  }, [isGone]);

  return (
    <ChoiceFilter
      label={t('Category')}
      {...{ options, value }}
      onChange={(categoryId) => onChange({ categoryId })}
    />
  );
}

export function MemberFilter({ fundId, filter, onChange }: FilterProps) {
  const options = usePersonOptions(fundId);
  return (
    <ChoiceFilter
      label={t('Member')}
      options={options}
      value={filter.memberId}
      onChange={(memberId) => onChange({ memberId })}
    />
  );
}

export function DatesFilter({ fundId, filter, onChange }: FilterProps) {
  const yearStartMonth = useFundView(fundId)?.fund.yearStartMonth;
  const today = useToday();
  return (
    <SheetOpener
      label={t('Dates')}
      chosen={filter.from || filter.to ? rangeName(filter, today, yearStartMonth) : undefined}
      sheet={(close) => (
        <RangeSheet value={filter} yearStartMonth={yearStartMonth} onChange={onChange} onClose={close} />
      )}
    />
  );
}
