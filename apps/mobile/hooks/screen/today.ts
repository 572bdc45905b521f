import { localDayOf, type Day } from '@fundbook/shared';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const CHECK_MS = 20_000;

function subscribe(check: () => void) {
  const timer = setInterval(check, CHECK_MS);
  const unsubscribe = focusManager.subscribe(check);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The device's day. It rolls over while the app is open. */
export const useToday = (): Day => useSyncExternalStore(subscribe, () => localDayOf(new Date()));
