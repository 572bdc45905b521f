import { msg } from '@fundbook/shared';
import type { Writer } from '../common/database/database';
import type { FundRow } from '../common/database/tables';
import { Busy } from '../common/jobs/busy';
import { defineJob, type JobDefinition } from '../common/jobs/job';

/** Refuses, for now, funds that a job holds. `ownJobId` is the job that is asking, if one is. */
export function requireReleased<Fund extends Pick<FundRow, 'heldBy'>>(
  funds: Fund[],
  ownJobId?: string,
): Fund[] {
  const jobId = funds.find(({ heldBy }) => heldBy && heldBy !== ownJobId)?.heldBy;
  if (jobId) throw new Busy(jobId, msg('A large change to this fund is being saved. Try again shortly.'));
  return funds;
}

/**
 * A job that has its fund to itself from `add` to its last step, so that no member sees or changes the fund
 * half done. Only the job's own steps can lock the fund meanwhile.
 */
export function defineHoldingJob<State extends { fundId: string }>(definition: JobDefinition<State>) {
  const setHolder = (tx: Writer, fundId: string, heldBy: string | null) =>
    tx.updateTable('funds').set({ heldBy }).where('id', '=', fundId).execute();

  const job = defineJob<State>({
    ...definition,
    async step(tx, state, services) {
      const next = await definition.step(tx, state, services);
      if (next) return next;
      await setHolder(tx, state.fundId, null);
      tx.announce({ type: 'fund', fundId: state.fundId });
      // Other jobs may have been waiting for the fund.
      tx.announce({ type: 'job' });
      return null;
    },
  });

  return {
    ...job,
    /** Call it last in a transaction that has locked the fund. */
    async add(tx: Writer, state: State): Promise<string> {
      const jobId = await job.add(tx, state);
      await setHolder(tx, state.fundId, jobId);
      return jobId;
    },
  };
}
