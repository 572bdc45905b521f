import * as z from 'zod';

export const liveHelloSchema = z.object({ type: z.literal('auth'), token: z.string().max(2000) });

export type LiveMessage =
  | { type: 'ready' }
  /** Sent now and then, so that a device can tell a quiet connection from a dead one. */
  | { type: 'beat' }
  | { type: 'fund'; fundId: string; balance: string; revision: number }
  | { type: 'removed'; fundId: string }
  | { type: 'message'; conversationId: string }
  | { type: 'account' };

export const LIVE_BEAT_MS = 25_000;
/** The close code for a missing, refused or ended sign-in. */
export const LIVE_UNAUTHENTICATED = 4401;
