import type { Signal } from '../database/database';
import type { Services } from '../services';
import { Busy } from './busy';
import type { JobType } from './job';

/** How soon a job is taken up after its step failed, or its process died. */
const LOOK_AGAIN_MS = 15_000;

/** Works through the recorded jobs in the background, a step of each in turn. Answers the function that stops it. */
export function runJobs(services: Services, types: JobType[]): () => Promise<void> {
  const { db, log } = services;
  let isStopped = false;
  let isDue = false;
  let working: Promise<void> | undefined;

  async function stepEach(): Promise<void> {
    for (const { id, type } of await db.direct.selectFrom('jobs').select(['id', 'type']).execute()) {
      if (isStopped) return;
      try {
        const job = types.find((known) => known.type === type);
        if (job && !(await job.advance(services, id, 1))) isDue = true;
      } catch (err) {
        if (!(err instanceof Busy)) log.error({ err, type }, 'a job failed, and will be tried again');
      }
    }
  }

  async function work(): Promise<void> {
    do {
      isDue = false;
      await stepEach().catch((err: unknown) => log.warn({ err }, 'could not read the jobs'));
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
