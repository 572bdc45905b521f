import { isClosed, t, type Entry } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { DraftNote, Failure, FormKeys, Screen } from '@/components/ui';
import { useDraft } from '@/hooks/data/drafts';
import type { ReceiptSource } from '@/hooks/data/receipts';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { ClosedEntryFields } from './ClosedEntryFields';
import { EntryFields } from './EntryFields';
import { entryFormSchema, formValuesSchema, type EntryFormValues } from './form-values';
import { FundChoice } from './FundChoice';
import { useFormReceipts } from './ReceiptsField';
import { RemainderOffer, SaveBar } from './SaveBar';
import { useSaving, type SavedEntry } from './saving';
import { useIsOnline } from '@/hooks/screen/online';
import { isPlanned } from './plan-values';
import { PlanFields } from './PlanFields';

interface EntryFormProps {
  fund: ShownFund;
  start: EntryFormValues;
  /** Where it is not simply a new entry or an edit. */
  title?: string;
  /** The entry that is being changed, as the books have it. */
  recorded?: Entry | undefined;
  existingReceipts?: ReceiptSource[];
  /** Why the user can no longer save. */
  lostBecause: string | undefined;
  /** A new entry can go to another fund. */
  onFundChange?(fundId: string): void;
  save(entry: SavedEntry): Promise<string | void>;
}

export function EntryForm({
  fund,
  start,
  title,
  recorded,
  existingReceipts = [],
  lostBecause,
  onFundChange,
  save,
}: EntryFormProps) {
  const isNew = start.version === 0;
  // A closing that comes while the form is open must not hide what was typed.
  const [wasClosed] = useState(recorded && isClosed(fund, recorded.date));
  const resolver = useMemo(() => zodResolver(entryFormSchema(fund.currency)), [fund.currency]);
  const form = useForm({ resolver, defaultValues: start });
  const draft = useDraft(form, {
    shape: formValuesSchema,
    // A new entry keeps its day. An edit keeps its version, so that it still conflicts with a later one.
    keepsUnchanged: (name) => isNew || name === 'version',
    onReset: ({ fundId }) => onFundChange?.(fundId),
  });
  const lines = useFieldArray({ control: form.control, name: 'lineItems' });
  const receipts = useFormReceipts(form, existingReceipts);
  const { submit, isBusy, failure, savedCount } = useSaving({ form, fund, isNew, recorded, draft, save });

  const needsServer = useWatch({ control: form.control, name: 'plan', compute: isPlanned });
  const isOnline = useIsOnline();
  const disabled = Boolean(lostBecause) || (needsServer && (isBusy || !isOnline)) || receipts.picker.isBusy;
  const onSave = () => disabled || submit(false);
  const nature = useWatch({ control: form.control, name: 'nature' });
  const onSaveAndAdd = isNew && nature === 'ordinary' ? () => disabled || submit(true) : undefined;

  return (
    <FormKeys {...{ onSave, onSaveAndAdd }}>
      <Screen
        kind="form"
        title={
          title ?? (nature === 'opening' ? t('Starting balance') : isNew ? t('New entry') : t('Edit entry'))
        }
        parent={`/fund/${fund.id}`}
        actions={onFundChange && <FundChoice {...{ form, fund }} onChange={onFundChange} />}
        footer={
          <>
            <Failure message={lostBecause ?? failure} />
            <RemainderOffer {...{ form, fund, lines }} />
            <SaveBar {...{ form, fund, disabled, onSave, onSaveAndAdd }} />
          </>
        }
      >
        <DraftNote draft={draft} />
        {wasClosed ? (
          <ClosedEntryFields {...{ fund, receipts }} />
        ) : (
          <EntryFields key={savedCount} {...{ form, fund, isNew, recorded, lines, receipts, onSave }} />
        )}
        <PlanFields {...{ form, fund, isNew }} />
      </Screen>
    </FormKeys>
  );
}
