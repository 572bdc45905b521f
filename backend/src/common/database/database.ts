import type { LiveMessage } from '@fundbook/shared';
import type { Kysely } from 'kysely';
import type { EventEmitter } from 'node:events';
import type { Tables } from './tables';

/** What a committed write tells every server process. */
export type Signal =
  | { type: 'fund'; fundId: string }
  | { type: 'user'; userId: string; message: LiveMessage }
  | { type: 'sessions'; userId: string }
  | { type: 'job' }
  /** Signals may have been lost, as when the database restarts. */
  | { type: 'missed' };

export type Signals = EventEmitter<{ signal: [Signal] }>;
export type Engine = 'sqlite' | 'postgres';

/** A column declared `integer` is read as a number. Every other whole number, sums and counts too, is a bigint. */
export type Reader = Kysely<Tables>;

export type Writer = Reader & {
  engine: Engine;
  /** The job whose step this transaction is. */
  jobId?: string;
  /** What one user may store. There is no limit where it is 0 or absent. */
  bytesPerUser?: number;
  /** Sends the signal if, and after, this transaction commits. */
  announce(signal: Signal): void;
};

/**
 * Inside a transaction use only its own handle, await nothing but its queries, and catch none of their
 * errors: SQLite has one connection to share, and PostgreSQL aborts at the first error.
 */
export interface Database {
  engine: Engine;
  signals: Signals;
  /** Set on one user's share of the database. Work for several users goes through the whole. */
  whole?: Database;
  /** For a single query, outside any transaction. */
  direct: Reader;
  /** Several quick queries on one snapshot. */
  read<T>(work: (tx: Reader) => Promise<T>): Promise<T>;
  /** The same for queries that may visit many rows, where they hold up no other request. */
  scan<T>(work: (tx: Reader) => Promise<T>): Promise<T>;
  /** Durable once it resolves. */
  write<T>(work: (tx: Writer) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export function asWriter(tx: Reader, engine: Engine, announced: Signal[]): Writer {
  return Object.assign(tx, { engine, announce: (signal: Signal) => void announced.push(signal) });
}

export function readSnapshot(kysely: Reader): Database['read'] {
  return (work) =>
    kysely.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(work);
}
