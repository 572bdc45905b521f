import type { Entry } from '@fundbook/shared';
import { NewEntry } from './NewEntry';

/** A transfer that was recorded as income or expense gives way to the move that it was. */
export function MoveFromEntry({ entry }: { entry: Entry }) {
  const { fundId, kind, amount, date, placeId } = entry;
  const note = [entry.beneficiary, entry.invoiceNo, entry.note].filter(Boolean).join('\n') || null;
  return (
    <NewEntry
      fundId={fundId}
      prefill={{ nature: 'move', kind, amount, date, placeId, note }}
      replaces={entry}
    />
  );
}
