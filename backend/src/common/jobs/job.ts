import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type * as z from 'zod';
import type { Writer } from '../database/database';
import type { Services } from '../services';

export interface JobDefinition<State> {
  /** Stored, as the state is, so a later release must still know both. */
  type: string;
  state: z.ZodType<State>;
  /** Work outside the database, such as removing files. It may run more than once for a state. */
  beforeStep?(services: Services, state: State): Promise<void>;
  /** A few milliseconds of work. Answers the state to go on from, or null when all is done. */
  step(tx: Writer, state: State, services: Services): Promise<State | null>;
  /** The state to go on from when a step throws. Without one, the step is tried again later. */
  afterFailure?(state: State, error: unknown): State | undefined;
}

export interface JobType {
  type: string;
  /** Does up to this many steps, letting other requests in between. Answers whether the job is done. */
  advance(services: Services, id: string, steps?: number): Promise<boolean>;
}

/** A request does this many steps itself, so that an ordinary job is done when it answers. */
const STEPS_IN_A_REQUEST = 10;

/** Work that grows with a fund. It is recorded first, done in short transactions, and resumed after a restart. */
export function defineJob<State>(job: JobDefinition<State>) {
  const { type } = job;

  /** Any number of callers and processes may step one job. The one who finds its state unchanged does the step. */
  async function stepOnce(services: Services, id: string): Promise<'done' | 'more'> {
    const row = await services.db.direct
      .selectFrom('jobs')
      .select('state')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!row) return 'done';
    const state = job.state.parse(JSON.parse(row.state));
    await job.beforeStep?.(services, state);
    const moveOn = (step: (tx: Writer) => Promise<State | null>) =>
      services.db.write(async (tx) => {
        const own = tx.updateTable('jobs').where('id', '=', id);
        const { numUpdatedRows } = await own
          .set({ type })
          .where('state', '=', row.state)
          .executeTakeFirstOrThrow();
        if (!numUpdatedRows) return 'more';
        tx.jobId = id;
        const next = await step(tx);
        if (next) await own.set({ state: JSON.stringify(next) }).execute();
        else await tx.deleteFrom('jobs').where('id', '=', id).execute();
        return next ? 'more' : 'done';
      });
    return moveOn((tx) => job.step(tx, state, services)).catch((err: unknown) => {
      const instead = job.afterFailure?.(state, err);
      if (!instead) throw err;
      services.log.warn({ err, type }, 'a job could not go on');
      return moveOn(async () => instead);
    });
  }

  return {
    type,
    /** Records the job with the change that calls for it, and answers its id. */
    async add(tx: Writer, state: State): Promise<string> {
      const id = randomUUID();
      await tx
        .insertInto('jobs')
        .values({ id, type, state: JSON.stringify(state) })
        .execute();
      tx.announce({ type: 'job' });
      return id;
    },
    async advance(services: Services, id: string, steps = STEPS_IN_A_REQUEST): Promise<boolean> {
      for (let left = steps; left > 0; left--) {
        if ((await stepOnce(services, id)) === 'done') return true;
        await nextTurn();
      }
      return false;
    },
  };
}
