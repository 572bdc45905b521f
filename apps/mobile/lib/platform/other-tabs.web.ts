import type { TabChannel } from './device';

export function openTabChannel<T>(name: string, hear: (message: T) => void): TabChannel<T> {
  const channel = new BroadcastChannel(name);
  channel.onmessage = ({ data }) => hear(data);
  return {
    tell: (message) => channel.postMessage(message),
    // Left open for telling: a send that is in flight at sign-out still has its outcome to share.
    close: () => (channel.onmessage = null),
  };
}
