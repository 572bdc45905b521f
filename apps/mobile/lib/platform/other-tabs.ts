import type { TabChannel } from './device';

/** A phone runs one copy of the app, so there is nobody to tell. */
export function openTabChannel<T>(_name: string, _hear: (message: T) => void): TabChannel<T> {
  return { tell: () => {}, close: () => {} };
}
