import { msg } from '@fundbook/shared';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { Refusal } from '../errors';
import { SORT_AGAIN } from './sqlite-connection.mjs';

const LONGEST_WAIT_MS = 10_000;
const TRY_AGAIN_MS = 10;
const RETRIES_AT_ONCE = 2;

const LOCKED_CODE = /^(SQLITE_BUSY|55P03)/;
/** Network errors, SQLite's for a full disk, and PostgreSQL's classes for a server that is away. */
const AWAY_CODE =
  /^(E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH)|SQLITE_(FULL|IOERR|READONLY)|08|25006|25P03|40|53|57P)/;
/** pg gives these no code. */
const AWAY_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

const codeOf = (error: unknown) => (error instanceof Error && 'code' in error ? String(error.code) : '');

export const isLockedOut = (error: unknown): boolean => LOCKED_CODE.test(codeOf(error));

export const isWorthAnotherTry = (error: unknown): boolean => codeOf(error) === SORT_AGAIN;

/** Whether the database failed for a cause that will pass, and that is no fault of the request. */
export function isOutage(error: unknown): boolean {
  return (
    isLockedOut(error) ||
    AWAY_CODE.test(codeOf(error)) ||
    (error instanceof Error && AWAY_MESSAGE.test(error.message))
  );
}

export const databaseAway = () =>
  new Refusal('unavailable', msg('The server cannot use its database just now. Try again shortly.'));

/**
 * Makes the function that runs a transaction again for as long as someone else has its lock. Between tries it
 * holds neither a connection nor the process, however many are waiting.
 */
export function waitingForLocks() {
  const retrying = pLimit(RETRIES_AT_ONCE);
  return async <T>(transaction: () => Promise<T>): Promise<T> => {
    const deadline = performance.now() + LONGEST_WAIT_MS;
    for (let attempt = transaction(); ; attempt = retrying(() => sleep(TRY_AGAIN_MS).then(transaction))) {
      try {
        return await attempt;
      } catch (error) {
        if (!isLockedOut(error) || performance.now() > deadline) throw error;
      }
    }
  };
}
