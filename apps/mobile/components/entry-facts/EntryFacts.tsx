import type { Entry, EntryContent } from '@fundbook/shared';
import { Fact } from '@/components/ui';
import type { NameOf } from '@/hooks/data/people';
import { ENTRY_FIELDS, FIELD_NAMES } from './wording';

interface EntryFactsProps {
  entry: Entry;
  nameOf: NameOf;
  withLines?: boolean;
  withMember?: boolean;
}

/** The fields that an entry has, after the kind and amount that head it. */
export function EntryFacts({ entry, nameOf, withLines = false, withMember = true }: EntryFactsProps) {
  const isShown: Partial<Record<keyof EntryContent, boolean>> = {
    kind: false,
    amount: false,
    lineItems: withLines,
    memberId: withMember,
  };
  return FIELD_NAMES.filter((field) => isShown[field] ?? true).map((field) => (
    <Fact key={field} label={ENTRY_FIELDS[field].label} value={ENTRY_FIELDS[field].of(entry, nameOf)} />
  ));
}
