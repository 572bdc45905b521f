import { conversationRoutes, type Conversation } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useAccount } from '@/context/account';
import { newId } from '@/lib/platform/ids';
import { CONVERSATIONS_KEY } from '@/lib/sync/queries';
import { useReadOnReturn } from '@/hooks/screen/focus';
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
  return ({ seekerId, seekerName, providerName }) => (seekerId === user.id ? providerName : seekerName);
}

/** The same text tried again keeps its id, so it arrives once even if only the reply was lost. */
export function useSendMessage(conversationId: string) {
  const { api, refresher } = useAccount().sync;
  const unconfirmed = useRef<{ id: string; body: string }>(null);
  return async (body: string): Promise<void> => {
    if (unconfirmed.current?.body !== body) unconfirmed.current = { id: newId(), body };
    try {
      await api.call(conversationRoutes.send, { params: { id: conversationId }, body: unconfirmed.current });
      unconfirmed.current = null;
    } finally {
      void refresher.refresh({ queryKey: CONVERSATIONS_KEY }, { atOnce: true });
    }
  };
}
