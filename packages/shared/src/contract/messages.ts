import { idParams, pageOf, pageQuery } from '../schemas/fields';
import {
  conversationInput,
  conversationSchema,
  messageInput,
  messageSchema,
  readMarkInput,
  unreadSchema,
} from '../schemas/message';
import { NO_JSON, type Routes } from './route';

export const conversationRoutes = {
  list: {
    method: 'GET',
    path: '/conversations',
    summary: 'List your conversations, the latest first',
    query: pageQuery,
    reply: pageOf(conversationSchema),
  },
  open: {
    method: 'POST',
    path: '/conversations',
    summary: 'Open your conversation about a listing',
    body: conversationInput,
    creates: true,
    reply: conversationSchema,
  },
  read: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'Read a conversation',
    params: idParams,
    reply: conversationSchema,
  },
  messages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'List messages, the newest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(messageSchema),
  },
  send: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Send a message',
    params: idParams,
    body: messageInput,
    creates: true,
    reply: messageSchema,
  },
  markRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Mark a message as read, with all before it',
    params: idParams,
    body: readMarkInput,
    reply: NO_JSON,
  },
  unread: {
    method: 'GET',
    path: '/unread-messages',
    summary: 'Count your unread messages',
    reply: unreadSchema,
  },
} satisfies Routes;
