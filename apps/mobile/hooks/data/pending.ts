import { counted } from '@fundbook/shared';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { dismissToast } from '@/context/toasts';
import { withDependents, type PendingChange } from '@/lib/sync/pending-change';
import { useAction } from '@/hooks/screen/actions';
import { useSynced } from './fund-view';

/** The device's queue, oldest first. */
export const usePendingChanges = (): PendingChange[] => useSynced(useAccount().sync.changes.getState);

/** The ways to settle a stuck change. Each also withdraws any Undo on show, which it makes out of date. */
export function useSettling(change: PendingChange, onDiscarded?: () => void) {
  const { outbox } = useAccount().sync;
  const receipts = withDependents(change, usePendingChanges()).filter(({ table }) => table === 'receipts');
  const added = receipts.filter(({ op }) => op === 'insert').length;
  const removed = receipts.length - added;

  async function discard() {
    // A conflict's banner has just shown all else that goes.
    const isPlain = change.status.state === 'conflict' && added === 0;
    const photos = added > 0 && change.table === 'entries' ? ` with ${counted(added, 'new receipt')}` : '';
    const question = {
      title: 'Discard this change?',
      message: `It exists only on this device, and will be gone for good${photos}.`,
    };
    if (!isPlain && !(await ask({ ...question, action: 'Discard for good', isDestructive: true }))) return;
    dismissToast();
    await outbox.discard(change);
    onDiscarded?.();
  }

  return {
    heldReceipts: { added, removed },
    retry: useAction(() => outbox.retry(change)).run,
    discard: useAction(discard).run,
    reapply: useAction(() => {
      dismissToast();
      return outbox.reapply(change.payload.entry.id);
    }).run,
  };
}
