import { t, type BulkEdits, type Entry } from '@fundbook/shared';
import { suitsKind } from '@/components/entry-form/habits';
import { placeIdsOf } from '@/components/entry-form/place-options';
import { PickerSheet } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useFundCategories } from '@/hooks/data/categories';
import { usePersonOptions } from '@/hooks/data/people';
import { useFundParts, usePlaceOf } from '@/hooks/data/places';
import { BeneficiarySheet } from './BeneficiarySheet';

interface FieldSheetProps {
  fundId: string;
  field: keyof BulkEdits;
  entries: Entry[];
  onSet(set: BulkEdits): void;
  onClose(): void;
}

/** Asks for the value that the entries are all to have. */
export function FieldSheet({ fundId, field, entries, onSet, onClose }: FieldSheetProps) {
  const userId = useAccount().user.id;
  const [parts, placeOf, people] = [useFundParts(fundId), usePlaceOf(fundId), usePersonOptions(fundId)];
  const categories =
    useFundCategories(fundId).data?.filter((category) =>
      entries.some(({ kind }) => suitsKind(category, kind)),
    ) ?? [];
  const onChange = (value: string | null | undefined) => onSet({ [field]: value });
  if (field === 'beneficiary') return <BeneficiarySheet {...{ fundId, entries, onChange, onClose }} />;

  const picker = {
    categoryId: () => ({
      title: t('Category'),
      options: [
        ...categories.map(({ id, name }) => ({ value: id, label: name })),
        { value: null, label: t('Uncategorised') },
      ],
    }),
    memberId: () => ({ title: t('Whose payment'), options: people }),
    placeId: () => ({
      title: t('Place'),
      options: (parts ? placeIdsOf(parts, userId, []) : []).map((placeId) => ({
        value: placeId,
        label: placeOf({ placeId }),
      })),
    }),
  }[field]();
  const [common, ...others] = new Set(entries.map((entry) => entry[field]));
  return (
    <PickerSheet<string | null | undefined>
      {...picker}
      value={others.length === 0 ? common : undefined}
      {...{ onChange, onClose }}
    />
  );
}
