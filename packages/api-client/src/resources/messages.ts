import type { Conversation, Message, MessageInput, Page } from '@fundbook/shared';
import type { Connection } from '../connection';
import { path, type PageRequest } from '../requests';

export const conversationsApi = (http: Connection) => ({
  list: (page: PageRequest) => http.get<Page<Conversation>>('/conversations', page),
  read: (id: string) => http.get<Conversation>(path`/conversations/${id}`),
  open: (listingId: string) => http.post<Conversation>('/conversations', { listingId }),
  messages: (id: string, page: PageRequest) =>
    http.get<Page<Message>>(path`/conversations/${id}/messages`, page),
  send: (id: string, input: MessageInput) => http.post<Message>(path`/conversations/${id}/messages`, input),
});
