import { t } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { absorbSecondTap } from '@/context/tap-shield';
import { dismissToast, toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { askForLastingStorage } from '@/lib/platform/lasting-storage';
import {
  countedChanges,
  isPhoto,
  isUnsent,
  isWorthRetrying,
  withDependents,
  type PendingChange,
} from '@/lib/sync/pending-change';
import { useSynced } from './fund-view';

/** The device's queue, oldest first. */
export const usePendingChanges = (): PendingChange[] => useSynced(useAccount().sync.changes.getState);

/** What the server does not have. A stuck change stands for those that it holds back. */
export function useQueue() {
  const changes = usePendingChanges();
  return {
    conflicts: changes.filter(({ status }) => status.state === 'conflict'),
    failed: changes.filter(({ status }) => status.state === 'failed'),
    unreadable: useStore(useAccount().sync.unreadable),
    waiting: countedChanges(changes).filter(isUnsent),
  };
}

/** Takes the place of a toast that has just confirmed the change. */
export const sayRefused = (message: string) =>
  toast(message, { label: t('See why'), run: () => router.navigate('/pending') });

/** Asks a browser to keep the queue, and answers whether it refused. Firefox asks the user, so not before there is need. */
export function useIsStorageAtRisk(isNeeded: boolean): boolean {
  const { data: isLasting } = useQuery({
    queryKey: ['lasting-storage'],
    queryFn: askForLastingStorage,
    enabled: isNeeded,
    staleTime: 'static',
    gcTime: Infinity,
  });
  return isNeeded && isLasting === false;
}

/** The next change then takes this one's place on the screen, where a second tap would settle it too. */
export async function confirmDiscarding(message: string, action = t('Discard for good')): Promise<boolean> {
  const isYes = await ask({ title: t('Discard this change?'), message, action, isDestructive: true });
  absorbSecondTap();
  return isYes;
}

/** The ways to settle a change. Each also withdraws any Undo on show, which it makes out of date. */
export function useSettling(change: PendingChange, onDiscarded?: () => void) {
  const { outbox } = useAccount().sync;
  const receipts = withDependents(change, usePendingChanges()).filter(({ table }) => table === 'receipts');
  const photos = receipts.filter(isPhoto);
  const count = photos.length;

  async function mayDiscard(): Promise<boolean> {
    if (isPhoto(change)) return confirmDiscarding(t('The receipt will be gone for good.'));
    // A conflict's banner has just shown all else that goes.
    if (change.status.state === 'conflict' && count === 0) return true;
    switch (await outbox.isOnServer(change)) {
      case 'yes':
        toast(t('The server has this change after all, so it was not discarded.'));
        return false;
      case 'unknown':
        return confirmDiscarding(
          t(
            'The server may have saved it, and cannot be asked now. If it has, the change stands. If not, it will be gone for good.',
          ),
          t('Discard from this device'),
        );
      case 'no':
        return confirmDiscarding(
          count > 0
            ? t(
                'It exists only on this device, and will be gone for good with {count, plural, one {# new receipt} other {# new receipts}}.',
                { count },
              )
            : t('It exists only on this device, and will be gone for good.'),
        );
    }
  }

  const { run, isBusy } = useAction((settle: () => Promise<void>) => {
    absorbSecondTap();
    dismissToast();
    return settle();
  });
  async function discard() {
    if (!(await mayDiscard())) return;
    await outbox.discard(change);
    onDiscarded?.();
  }
  return {
    photos,
    removals: receipts.length - count,
    retry: isWorthRetrying(change) ? () => run(() => outbox.retry(change)) : undefined,
    reapply: () => run(() => outbox.reapply(change.payload.entry.id)),
    discard: { run: () => run(discard), isBusy },
  };
}
