import * as z from 'zod';
import { fundChangesSchema } from './feed';

export const liveHelloSchema = z.object({
  type: z.literal('auth'),
  token: z.string().max(2000),
  /** Asks for small changes to come with the message that tells of them. */
  withChanges: z.boolean().default(false),
});

export const liveMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  /** Sent now and then, so that a device can tell a quiet connection from a dead one. */
  z.object({ type: z.literal('beat') }),
  z.object({
    type: z.literal('fund'),
    fundId: z.string(),
    balance: z.string(),
    revision: z.int(),
    changes: fundChangesSchema.optional(),
  }),
  z.object({ type: z.literal('removed'), fundId: z.string() }),
  z.object({ type: z.literal('message'), conversationId: z.string() }),
  z.object({ type: z.literal('account') }),
]);
export type LiveHello = z.infer<typeof liveHelloSchema>;
export type LiveMessage = z.infer<typeof liveMessageSchema>;

export const LIVE_BEAT_MS = 25_000;
/** The close code for a missing, refused or ended sign-in. */
export const LIVE_UNAUTHENTICATED = 4401;
