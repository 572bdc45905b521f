import type { Phrase } from '@fundbook/shared';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../database/database';
import { isWorthAnotherTry } from '../database/outages';
import { Refusal } from '../errors';

const LONGEST_WAIT_MS = 3000;
const LOOK_AGAIN_MS = 40;

/** What was asked for is in the hands of a job, and can be had once that ends. */
export class Busy extends Refusal {
  constructor(
    readonly jobId: string,
    wording: Phrase,
  ) {
    super('unavailable', wording, { retryAfterSeconds: 2 });
  }
}

export async function isUnderWay({ direct }: Database, jobId: string): Promise<boolean> {
  return Boolean(await direct.selectFrom('jobs').select('id').where('id', '=', jobId).executeTakeFirst());
}

/** Does the work, again if a job that is in its way ends soon. Never call it inside a transaction. */
export async function patiently<T>(db: Database, work: () => Promise<T>): Promise<T> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  for (;;) {
    try {
      return await work();
    } catch (error) {
      if (isWorthAnotherTry(error)) continue;
      if (!(error instanceof Busy)) throw error;
      do {
        if (performance.now() > deadline) throw error;
        await sleep(LOOK_AGAIN_MS);
      } while (await isUnderWay(db, error.jobId));
    }
  }
}
