import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database } from '../../common/database/database';
import { isLockedOut } from '../../common/database/outages';
import { Refusal } from '../../common/errors';
import type { Caller } from '../../common/services';
import type { EntryChange, WriteRequest, Written } from './changes';
import { takeNextCommit } from './next-commit';
import { writeBatch } from './writer';

interface Waiting extends WriteRequest {
  resolve(written: Written[]): void;
  reject(error: unknown): void;
}

const queues = new WeakMap<Database, Map<string, Waiting[]>>();

async function commit(db: Database, requests: Waiting[]): Promise<void> {
  let mayHaveCommitted = false;
  try {
    const outcomes = await db.write(async (tx) => {
      const decided = await writeBatch(tx, requests);
      mayHaveCommitted = true;
      return decided;
    });
    for (const [index, outcome] of outcomes.entries()) {
      if (outcome instanceof Refusal) requests[index]?.reject(outcome);
      else requests[index]?.resolve(outcome);
    }
  } catch (error) {
    if (mayHaveCommitted || requests.length === 1 || isLockedOut(error))
      return requests.forEach(({ reject }) => reject(error));
    // One request can fail the statements of all, so each gets a try of its own.
    await Promise.all(requests.map((request) => commit(db, [request])));
  }
}

/** Writes one request's changes, all or none. Requests that arrive together share a commit. Durable once it resolves. */
export function writeEntries(caller: Caller, changes: EntryChange[]): Promise<Written[]> {
  const db = caller.db.whole ?? caller.db;
  const byName = queues.get(db) ?? new Map<string, Waiting[]>();
  queues.set(db, byName);
  // SQLite has one writer in any case. On PostgreSQL a busy fund takes one connection and holds up no other fund.
  const name = db.engine === 'sqlite' ? '' : (changes[0]?.fundId ?? '');

  async function drain(queue: Waiting[]): Promise<void> {
    byName.set(name, queue);
    while (queue.length > 0) {
      await nextTurn();
      await commit(db, takeNextCommit(queue));
    }
    byName.delete(name);
  }

  return new Promise((resolve, reject) => {
    const request = { caller, changes, resolve, reject };
    if (changes.length === 0) resolve([]);
    else if (!byName.get(name)?.push(request)) void drain([request]);
  });
}
