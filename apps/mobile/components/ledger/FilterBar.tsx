import { t } from '@fundbook/shared';
import { Chip, Inline } from '@/components/ui';
import {
  CategoryFilter,
  DatesFilter,
  KindFilter,
  MemberFilter,
  PlaceFilter,
  type FilterProps,
} from './filters';
import { BeneficiaryFilter, ProductFilter } from './NameFilter';

const FILTERS = [
  KindFilter,
  CategoryFilter,
  MemberFilter,
  PlaceFilter,
  DatesFilter,
  BeneficiaryFilter,
  ProductFilter,
];

/** The fields that the chips have set. The search has a box of its own. */
export const chosenFields = (filter: FilterProps['filter']) =>
  Object.entries(filter).flatMap(([field, value]) => (value && field !== 'q' ? field : []));

export function FilterBar(props: FilterProps) {
  const chosen = chosenFields(props.filter);
  const clear = () => props.onChange(Object.fromEntries(chosen.map((field) => [field, undefined])));
  return (
    <Inline wrap gap="tight" role="group" aria-label={t('Filters')} style={{ flexShrink: 1 }}>
      {FILTERS.map((Filter, index) => (
        <Filter key={index} {...props} />
      ))}
      {chosen.length > 0 && <Chip acts icon="close" label={t('Clear')} onPress={clear} />}
    </Inline>
  );
}
