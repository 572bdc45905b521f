import type { QueryKey } from '@tanstack/react-query';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useAccount } from '@/context/account';

/** Covered screens stay mounted, so what the server does not push is read again when one comes back into view. */
export function useReadOnReturn(queryKey: QueryKey): void {
  const { refresher } = useAccount().sync;
  const wasShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasShown.current) void refresher.refresh({ queryKey }, { atOnce: true });
      wasShown.current = true;
    }, [refresher, queryKey]),
  );
}

/** For after a slow request: runs `leave`, unless the user has left this screen meanwhile. */
export function useLeaveWhenDone(leave: () => void): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) leave();
  };
}
