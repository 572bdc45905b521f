import type { TabChannel } from './device';

/** A phone runs one copy of the app, so there is nobody to tell. */
export function openTabChannel<T>(_name: string, _hear: (message: T) => void): TabChannel<T> {
  return { tell: () => {}, close: () => {} };
}

/** Tells other tabs that this one has something open. Answers what ends that. */
export function markOpen(_name: string): () => void {
  return () => {};
}

export const isOpenInOtherTab = async (_name: string): Promise<boolean> => false;
