import type { Entry } from '@fundbook/shared';
import { Fact } from '@/components/ui';
import { ENTRY_FIELDS } from './wording';
import type { NameOf } from '@/hooks/data/people';

const FIELDS = ['date', 'categoryId', 'beneficiary', 'invoiceNo', 'note', 'memberId'] as const;

export function EntryFacts({
  entry,
  nameOf,
  withLines,
}: {
  entry: Entry;
  nameOf: NameOf;
  withLines?: boolean;
}) {
  const fields = withLines ? [...FIELDS, 'lineItems' as const] : FIELDS;
  return fields.map((field) => (
    <Fact key={field} label={ENTRY_FIELDS[field].label} value={ENTRY_FIELDS[field].of(entry, nameOf)} />
  ));
}
