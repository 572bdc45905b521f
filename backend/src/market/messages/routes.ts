import { conversationRoutes } from '@fundbook/shared';
import { markingRepeat, routesTagged, type Api } from '../../common/http/api';
import {
  countUnread,
  getConversation,
  listConversations,
  listMessages,
  markRead,
  openConversation,
  sendMessage,
} from './service';

export function serveMessages(api: Api): void {
  const on = routesTagged(api, 'Messages');
  on(conversationRoutes.list, ({ caller, query }) => listConversations(caller, query));
  on(conversationRoutes.open, async ({ caller, body }, reply) => {
    const { conversation, isNew } = await openConversation(caller, body.listingId);
    return markingRepeat(reply, { ...conversation, isRepeat: !isNew });
  });
  on(conversationRoutes.read, ({ caller, params }) => getConversation(caller, params.id));
  on(conversationRoutes.messages, ({ caller, params, query }) => listMessages(caller, params.id, query));
  on(conversationRoutes.markRead, ({ caller, params, body }) => markRead(caller, params.id, body.messageId));
  on(conversationRoutes.unread, ({ caller }) => countUnread(caller));
  on(conversationRoutes.send, async ({ caller, params, body }, reply) => {
    const { message, isNew } = await sendMessage(caller, params.id, body);
    return markingRepeat(reply, { ...message, isRepeat: !isNew });
  });
}
