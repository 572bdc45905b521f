import {
  conversationInput,
  conversationSchema,
  idParams,
  messageInput,
  messageSchema,
  pageOf,
  pageQuery,
} from '@fundbook/shared';
import { answers, creates, type Api } from '../common/http/api';
import { getConversation, listConversations, listMessages, openConversation, sendMessage } from './service';

const tags = ['Messages'];
const one = { tags, params: idParams };

export function messageRoutes(api: Api): void {
  api.get(
    '/conversations',
    {
      schema: {
        tags,
        summary: 'List your conversations, the latest first',
        querystring: pageQuery,
        response: answers(pageOf(conversationSchema)),
      },
    },
    ({ caller, query }) => listConversations(caller, query),
  );

  api.post(
    '/conversations',
    {
      schema: {
        tags,
        summary: 'Open your conversation about a listing',
        body: conversationInput,
        response: { ...answers(conversationSchema), ...creates(conversationSchema) },
      },
    },
    async ({ caller, body }, reply) => {
      const { conversation, isNew } = await openConversation(caller, body.listingId);
      return reply.code(isNew ? 201 : 200).send(conversation);
    },
  );

  api.get(
    '/conversations/:id',
    { schema: { ...one, summary: 'Read a conversation', response: answers(conversationSchema) } },
    ({ caller, params }) => getConversation(caller, params.id),
  );

  api.get(
    '/conversations/:id/messages',
    {
      schema: {
        ...one,
        summary: 'List messages, the newest first',
        querystring: pageQuery,
        response: answers(pageOf(messageSchema)),
      },
    },
    ({ caller, params, query }) => listMessages(caller, params.id, query),
  );

  api.post(
    '/conversations/:id/messages',
    {
      schema: {
        ...one,
        summary: 'Send a message',
        body: messageInput,
        response: { ...answers(messageSchema), ...creates(messageSchema) },
      },
    },
    async ({ caller, params, body }, reply) => {
      const { message, isNew } = await sendMessage(caller, params.id, body);
      return reply.code(isNew ? 201 : 200).send(message);
    },
  );
}
