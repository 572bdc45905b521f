import type { Signal } from '../database/database';
import type { Services } from '../services';
import { Busy } from './busy';
import type { JobType } from './job';

/** How soon a job is taken up after its step failed, or its process died. */
const LOOK_AGAIN_MS = 15_000;

/**
 * Does a round of work now, whenever a job is announced, and every few seconds. A round answers true to be followed by
 * another at once. Answers the function that stops it.
 */
export function runRounds(
  { db, log }: Services,
  round: (isStopped: () => boolean) => Promise<boolean | void>,
) {
  let isStopped = false;
  let isDue = false;
  let working: Promise<void> | undefined;

  async function work(): Promise<void> {
    do {
      isDue = false;
      const warn = (err: unknown) => log.warn({ err }, 'could not look for background work');
      if (await round(() => isStopped).catch(warn)) isDue = true;
    } while (isDue && !isStopped);
    working = undefined;
  }

  function wake(): void {
    isDue = true;
    working ??= work();
  }

  const hear = (signal: Signal) => signal.type === 'job' && wake();
  const timer = setInterval(wake, LOOK_AGAIN_MS);
  db.signals.on('signal', hear);
  wake();
  return async () => {
    isStopped = true;
    clearInterval(timer);
    db.signals.off('signal', hear);
    await working;
  };
}

/** Works through the recorded jobs in the background, a step of each in turn. Answers the function that stops it. */
export function runJobs(services: Services, types: JobType[]): () => Promise<void> {
  const { db, log } = services;
  return runRounds(services, async (isStopped) => {
    let hasMore = false;
    for (const { id, type } of await db.direct.selectFrom('jobs').select(['id', 'type']).execute()) {
      if (isStopped()) break;
      try {
        const job = types.find((known) => known.type === type);
        if (job && !(await job.advance(services, id, 1))) hasMore = true;
      } catch (err) {
        if (!(err instanceof Busy)) log.error({ err, type }, 'a job failed, and will be tried again');
      }
    }
    return hasMore;
  });
}
