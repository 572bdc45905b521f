import { counted } from '@fundbook/shared';
import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { dismissToast } from '@/context/toasts';
import { withDependents, type PendingChange } from '@/lib/sync/pending-change';
import { useAction } from '@/hooks/screen/actions';

const PROGRESS_GAP_MS = 400;

/**
 * The device's queue, oldest first. Any render reads it as it is now, but it causes few: none while the screen
 * is covered, and for the progress of sending only one now and then, so that a long queue drains unfelt.
 */
export function usePendingChanges(): PendingChange[] {
  const { changes } = useAccount().sync;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (render: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function show() {
        clearTimeout(timer);
        timer = undefined;
        if (navigation.isFocused()) render();
      }
      const stops = [
        navigation.addListener('focus', render),
        changes.subscribe((now, before) => {
          if (now.length === before.length) timer ??= setTimeout(show, PROGRESS_GAP_MS);
          else show();
        }),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [changes, navigation],
  );
  return useSyncExternalStore(subscribe, changes.getState);
}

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
