import { msg, type Person } from '@fundbook/shared';
import * as z from 'zod';
import type { Writer } from '../../common/database/database';
import { invalidField } from '../../common/errors';
import type { Caller } from '../../common/services';
import { lockFund, lockFundRows, requirePermission, type LockedFund } from '../../ledger/fund-access';
import { defineHoldingJob } from '../../ledger/hold';
import { loadPerson, recordPersonEvent, type NamedPerson } from '../../ledger/people';
import { handOverCharges, handOverSomeEntries, requireMovable } from './history';
import { getPerson } from './reads';
import { chosenPerson, dropInvitesFor, isMember, updatePerson } from './rows';

/** Finishes a merge that is too large for one transaction. Nobody sees the fund until it is whole. */
export const mergePeopleJob = defineHoldingJob({
  type: 'merge-people',
  state: z.object({
    fundId: z.string(),
    fromId: z.string(),
    intoId: z.string(),
    sharedAfter: z.array(z.union([z.string(), z.int()])).optional(),
  }),
  async step(tx, merge) {
    await lockFundRows(tx, [merge.fundId]);
    return handOverSomeEntries(tx, merge);
  },
});

/** The last thing that its transaction does. Answers the job that must finish it, if any. */
export async function startMerge(
  tx: Writer,
  fund: LockedFund,
  from: NamedPerson,
  into: NamedPerson,
  event: 'people_merged' | 'person_claimed',
) {
  const [wasMember, staysMember] = [await isMember(tx, from), await isMember(tx, into)];
  if (wasMember && staysMember) throw invalidField('into', msg('Two members cannot be merged'));
  const merge = { fundId: fund.id, fromId: from.id, intoId: into.id };
  await requireMovable(tx, fund, merge);

  await tx
    .updateTable('people')
    .set({ status: 'merged', mergedInto: into.id })
    .where('fundId', '=', fund.id)
    .where((person) => person('id', '=', from.id).or('mergedInto', '=', from.id))
    .execute();
  await updatePerson(tx, into, {
    userId: wasMember ? from.userId : (into.userId ?? from.userId),
    status: from.status === 'active' ? 'active' : into.status,
  });
  for (const person of wasMember ? [from, into] : [from]) await dropInvitesFor(tx, person);
  await recordPersonEvent(tx, fund, event, [from.id, into.id]);

  await handOverCharges(tx, merge);
  const rest = await handOverSomeEntries(tx, merge);
  return rest ? mergePeopleJob.add(tx, rest) : undefined;
}

export async function mergePeople(
  caller: Caller,
  fundId: string,
  fromId: string,
  intoId: string,
): Promise<Person> {
  const jobId = await caller.db.write(async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('changePerson', fund);
    const from = await loadPerson(tx, fundId, fromId);
    const into = await chosenPerson(tx, fundId, intoId, 'into');
    if (from.id !== into.id) return startMerge(tx, fund, from, into, 'people_merged');
    // An id that was merged away means that this is a repeat.
    if (from.id === fromId) throw invalidField('into', msg('Choose someone else'));
    return undefined;
  });
  if (jobId) await mergePeopleJob.advance(caller, jobId, Infinity);
  return getPerson(caller, fundId, intoId);
}
