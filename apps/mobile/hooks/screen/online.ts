import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (notify: () => void) => onlineManager.subscribe(notify);

/** Whether the server answered last time. */
export const useIsOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
