import { entryChangeBy, t } from '@fundbook/shared';
import { useState } from 'react';
import { FundGate } from '@/components/fund-gate/FundGate';
import { useAccount } from '@/context/account';
import type { EntryRead } from '@/hooks/data/entries';
import { sourceOf, type ReceiptSource } from '@/hooks/data/receipts';
import type { ShownEntry } from '@/lib/sync/overlay';
import type { FundLabel } from '@/lib/sync/pending-change';
import { EntryForm } from './EntryForm';
import { formValuesOf } from './form-values';
import type { SavedEntry } from './saving';

/** Edits an entry, or corrects a change to it that failed. */
export function EditEntry({ entry, read }: { entry: ShownEntry; read: EntryRead }) {
  const { user, sync } = useAccount();
  // Held from the opening: if someone else saves meanwhile, this edit must conflict and not overwrite.
  const [{ seen, recorded, isCorrection }] = useState({
    seen: read.stuck.at(-1)?.payload.entry ?? entry,
    recorded: read.stuck[0] ? (read.stuck[0].payload.before ?? undefined) : entry,
    isCorrection: read.stuck.length > 0,
  });
  const existingReceipts: ReceiptSource[] = [
    ...entry.receipts.map(sourceOf),
    ...read.queuedReceipts.map(({ id }) => ({ place: 'queue' as const, id })),
  ];

  const otherCurrency = sync.views.of(seen.otherSide?.fundId ?? '')?.fund.currency;

  function save(fund: FundLabel, { content, receipts, version }: SavedEntry) {
    if (isCorrection) return sync.outbox.revise(fund, seen, content, receipts);
    return sync.outbox.editEntry(fund, { ...seen, version }, content, receipts);
  }

  return (
    <FundGate keepsOpen fundId={seen.fundId} title={t('Edit entry')} action={entryChangeBy(user.id, seen)}>
      {(fund, lostBecause) => (
        <EntryForm
          {...{ fund, lostBecause, recorded, existingReceipts }}
          start={{
            ...formValuesOf(seen, fund, seen.version),
            otherCurrency: otherCurrency ?? (seen.otherSide?.amount ? '' : fund.currency),
          }}
          save={(saved) => save(fund, saved).then(() => seen.id)}
        />
      )}
    </FundGate>
  );
}
