import type { TabChannel } from './device';
import { newId } from './ids';

export function openTabChannel<T>(name: string, hear: (message: T) => void): TabChannel<T> {
  const channel = new BroadcastChannel(name);
  channel.onmessage = ({ data }) => hear(data);
  return {
    tell: (message) => channel.postMessage(message),
    // Left open for telling: a send that is in flight at sign-out still has its outcome to share.
    close: () => (channel.onmessage = null),
  };
}

const THIS_TAB = newId();

/** The mark is a lock, because the browser lets go of those when a tab dies. Only secure origins have them. */
export function markOpen(name: string): () => void {
  let end = () => {};
  const ended = new Promise<void>((resolve) => (end = resolve));
  if (isSecureContext) void navigator.locks.request(`${name} ${THIS_TAB}`, { mode: 'shared' }, () => ended);
  return end;
}

export async function isOpenInOtherTab(name: string): Promise<boolean> {
  const { held = [] } = isSecureContext ? await navigator.locks.query() : {};
  return held.some((lock) => lock.name?.startsWith(`${name} `) && !lock.name.endsWith(THIS_TAB));
}
