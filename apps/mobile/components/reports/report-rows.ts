import {
  NO_CATEGORY,
  type DayRange,
  type EntryFilter,
  type ReportGroup,
  type ReportQuery,
  type ReportRow,
} from '@fundbook/shared';
import { daysOf } from '@/components/charts/MonthChart';
import { groupName } from '@/components/ledger/wording';

export function labelled(row: ReportRow, group: ReportGroup): ReportRow {
  if (group === 'month' || group === 'member') return row;
  return { ...row, label: groupName(group, row.key === null ? null : row.label) };
}

/** A filter kept inside the report's dates. */
export function within({ from, to }: DayRange, filter: EntryFilter): EntryFilter {
  const known = (...days: (string | undefined)[]) => days.filter(Boolean).sort();
  return { ...filter, from: known(from, filter.from).at(-1), to: known(to, filter.to)[0] };
}

/** The filter that finds a row's entries. */
export function filterOf({ key, label }: ReportRow, { group }: ReportQuery): EntryFilter {
  switch (group) {
    case 'category':
      return { categoryId: key ?? NO_CATEGORY };
    case 'member':
      return { memberId: key ?? undefined };
    case 'month':
      return key ? daysOf(key) : {};
    case 'beneficiary':
      return key === null ? { withoutBeneficiary: true } : { beneficiary: label };
    case 'product':
      return key === null ? { withoutProduct: true } : { product: label };
  }
}
