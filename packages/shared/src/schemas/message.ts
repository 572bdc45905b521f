import * as z from 'zod';
import { msg } from '../language';
import { LIMITS } from '../limits';
import { idField, instantSchema, textField } from './fields';

export const conversationSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  listingTitle: z.string(),
  seekerId: z.string(),
  seekerName: z.string(),
  providerId: z.string(),
  providerName: z.string(),
  /** One of the two has deleted their account. It can still be read. */
  closed: z.boolean(),
  /** The other person's messages that the caller has not read. */
  unreadCount: z.int(),
  lastMessageBody: z.string().nullable(),
  /** Until there is a message, when the conversation was opened. */
  lastMessageAt: instantSchema,
});
export const conversationInput = z.object({ listingId: idField });

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  body: z.string(),
  sentAt: instantSchema,
});
export const messageInput = z.object({
  /** Made by the device, so that a message sent again after a lost reply arrives once. */
  id: z.uuid({ error: msg('Use a UUID') }).optional(),
  body: textField(1, LIMITS.message),
});
export const readMarkInput = z.object({ messageId: idField });
export const unreadSchema = z.object({ count: z.int() });

export type Conversation = z.infer<typeof conversationSchema>;
export type Message = z.infer<typeof messageSchema>;
export type MessageInput = z.output<typeof messageInput>;

export const CLOSED_CONVERSATION = msg(
  'This person has deleted their account, so messages cannot reach them.',
);
