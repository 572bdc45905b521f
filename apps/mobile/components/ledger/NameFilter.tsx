import { t } from '@fundbook/shared';
import { Loaded, PickerSheet } from '@/components/ui';
import { useReport } from '@/hooks/data/reports';
import { SheetOpener, type FilterProps } from './filters';
import { groupName } from './wording';

/** Null stands for the entries that have no name, and undefined for all. */
type Name = string | null | undefined;

interface NameFilterProps {
  fundId: string;
  group: 'beneficiary' | 'product';
  label: string;
  value: Name;
  onChange(name: Name): void;
}

function NameSheet({ fundId, group, label, ...picker }: NameFilterProps & { onClose(): void }) {
  const report = useReport(fundId, { group });
  const names = report.data?.rows.flatMap((row) => (row.key === null ? [] : row.label)) ?? [];
  const options = [null, ...names].map((name) => ({ value: name, label: groupName(group, name) }));
  return (
    <PickerSheet<Name>
      {...picker}
      title={label}
      options={[{ value: undefined, label: t('Any') }, ...options]}
    >
      <Loaded read={report}>{() => null}</Loaded>
    </PickerSheet>
  );
}

function NameFilter(props: NameFilterProps) {
  const { group, label, value } = props;
  const chosen =
    value === undefined ? undefined : t('{filter}: {name}', { filter: label, name: groupName(group, value) });
  return (
    <SheetOpener label={label} chosen={chosen} sheet={(close) => <NameSheet {...props} onClose={close} />} />
  );
}

export function BeneficiaryFilter({ fundId, filter, onChange }: FilterProps) {
  return (
    <NameFilter
      fundId={fundId}
      group="beneficiary"
      label={t('Beneficiary')}
      value={filter.withoutBeneficiary ? null : filter.beneficiary}
      onChange={(name) => onChange({ beneficiary: name ?? undefined, withoutBeneficiary: name === null })}
    />
  );
}

export function ProductFilter({ fundId, filter, onChange }: FilterProps) {
  return (
    <NameFilter
      fundId={fundId}
      group="product"
      label={t('Product')}
      value={filter.withoutProduct ? null : filter.product}
      onChange={(name) => onChange({ product: name ?? undefined, withoutProduct: name === null })}
    />
  );
}
