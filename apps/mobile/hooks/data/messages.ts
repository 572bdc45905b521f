import { conversationRoutes, shownName, type Conversation } from '@fundbook/shared';
import { focusManager, useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useAccount } from '@/context/account';
import { CONVERSATIONS_KEY } from '@/lib/sync/queries';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { useReadOnReturn } from '@/hooks/screen/focus';
import { useIsOnline } from '@/hooks/screen/online';
import { usePaged } from './paged';

export function useConversations() {
  const { api } = useAccount().sync;
  useReadOnReturn(CONVERSATIONS_KEY);
  return usePaged([...CONVERSATIONS_KEY, 'list'], (query) => api.call(conversationRoutes.list, { query }));
}

export function useConversation(id: string) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: [...CONVERSATIONS_KEY, 'one', id],
    queryFn: () => api.call(conversationRoutes.read, { params: { id } }),
  });
}

export function useMessages(id: string) {
  const { api } = useAccount().sync;
  return usePaged([...CONVERSATIONS_KEY, 'messages', id], (query) =>
    api.call(conversationRoutes.messages, { params: { id }, query }),
  );
}

/** Names the person at the other end. */
export function useOtherName(): (conversation: Conversation) => string {
  const { user } = useAccount();
  return ({ seekerId, seekerName, providerName }) =>
    shownName(seekerId === user.id ? providerName : seekerName);
}

export function useSendMessage(id: string) {
  const { refresher } = useAccount().sync;
  const api = useCarefulApi();
  return (body: string) =>
    api
      .call(conversationRoutes.send, { params: { id }, body: { body } })
      .finally(() => void refresher.refresh({ queryKey: CONVERSATIONS_KEY }, { atOnce: true }));
}

/** How many messages the user has not read, on any device. */
export function useUnreadCount(): number {
  const { api } = useAccount().sync;
  const { data } = useQuery({
    queryKey: [...CONVERSATIONS_KEY, 'unread'],
    queryFn: () => api.call(conversationRoutes.unread, {}),
    staleTime: Infinity,
  });
  return data?.count ?? 0;
}

const watchForeground = (notify: () => void) => focusManager.subscribe(notify);

/** Marks a thread as read up to the newest message that it shows, while the user is looking at it. */
export function useReadMark({ id, unreadCount }: Conversation, messageId: string | undefined): void {
  const { refresher } = useAccount().sync;
  const api = useCarefulApi();
  const isInFront = useSyncExternalStore(watchForeground, () => focusManager.isFocused());
  const canMark = [useIsFocused(), useIsOnline(), isInFront].every(Boolean);
  const { mutate } = useMutation({
    mutationFn: (messageId: string) =>
      api.call(conversationRoutes.markRead, { params: { id }, body: { messageId } }),
    onSuccess: () => refresher.refresh({ queryKey: CONVERSATIONS_KEY }),
  });
  useEffect(() => {
    if (canMark && messageId && unreadCount > 0) mutate(messageId);
  }, [canMark, messageId, unreadCount, mutate]);
}
