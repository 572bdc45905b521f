import { useStore } from 'zustand';
import { useAccount } from '@/context/account';
import type { PendingChange } from '@/lib/sync/pending-change';

/** The device's queue, oldest first. */
export const usePendingChanges = (): PendingChange[] => useStore(useAccount().sync.changes);
