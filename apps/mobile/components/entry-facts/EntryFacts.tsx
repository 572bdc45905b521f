import { t, type EntryContent } from '@fundbook/shared';
import { Fact } from '@/components/ui';
import type { NameOf } from '@/hooks/data/people';
import { useFundParts, usePlaceOf } from '@/hooks/data/places';
import { ENTRY_FIELDS, FIELD_NAMES, beneficiaryLabel, type EntryWording } from './wording';

interface EntryFactsProps {
  entry: EntryWording & { fundId: string };
  nameOf: NameOf;
  withLines?: boolean;
  withMember?: boolean;
}

/** The fields that an entry has, after the kind and amount that head it. */
export function EntryFacts({ entry, nameOf, withLines = false, withMember = true }: EntryFactsProps) {
  const placeOf = usePlaceOf(entry.fundId);
  const hasOtherPlaces = (useFundParts(entry.fundId)?.places.length ?? 0) > 1;
  const isOrdinary = entry.nature === 'ordinary';
  const isShown: Partial<Record<keyof EntryContent, boolean>> = {
    kind: false,
    amount: false,
    lineItems: withLines,
    shares: withLines,
    nature: false,
    date: entry.date !== '',
    categoryId: isOrdinary,
    memberId: withMember && isOrdinary,
    placeId: hasOtherPlaces || entry.placeId !== entry.fundId || entry.otherSide?.fundId === entry.fundId,
  };
  const [from, to] = [t('From|where money leaves'), t('To|where money arrives')];
  const ends = entry.kind === 'expense' ? { placeId: from, otherSide: to } : { placeId: to, otherSide: from };
  const labels: Partial<Record<keyof EntryContent, string>> = entry.otherSide
    ? ends
    : { beneficiary: beneficiaryLabel(entry.kind) };
  return FIELD_NAMES.filter((field) => isShown[field] ?? true).map((field) => (
    <Fact
      key={field}
      label={labels[field] ?? ENTRY_FIELDS[field].label}
      value={ENTRY_FIELDS[field].of(entry, nameOf, placeOf)}
    />
  ));
}
