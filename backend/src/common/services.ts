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
}

/** A request from an address, signed in or not. */
export interface Visitor extends Services {
  address: string;
}

export interface Caller extends Visitor {
  userId: string;
  sessionId: string;
}
