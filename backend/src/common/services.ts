import type { Language } from '@fundbook/shared';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { MediaStore } from './media/store';

/** All that the rules need from the outside world. Tests and the demo pass their own. */
export interface Services {
  db: Database;
  media: MediaStore;
  clock: Clock;
  signingKey: Buffer;
  log: FastifyBaseLogger;
  /** After the first account, signing up takes an invite code. */
  isInviteOnly?: boolean;
}

/** A request that came with an Idempotency-Key. */
export interface KeyedRequest {
  key: string;
  /** The user's id, or null before sign-in. */
  sender: string | null;
  /** What a repeat must send again: the route, its parameters, and the body or the upload. */
  content: unknown[];
  isRepeat?: boolean;
}

/** A request from an address, signed in or not. */
export interface Visitor extends Services {
  address: string;
  /** For `inLanguage`. Work that no request began has none, and is in English. */
  language?: Language;
  keyed?: KeyedRequest;
}

export interface Caller extends Visitor {
  userId: string;
  sessionId: string;
}
