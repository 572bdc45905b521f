import { msg } from '@fundbook/shared';
import type { Reader, Writer } from '../../common/database/database';
import { invalidField } from '../../common/errors';
import type { LockedFund } from '../../ledger/fund-access';
import { addPersonForUser, loadPerson } from '../../ledger/people';
import { startMerge } from './merging';
import { chosenPerson, dropInvitesFor, isMember, updatePerson } from './rows';

/** The own id of the person whom a personal invite is to be for. */
export async function personToInvite(tx: Reader, fundId: string, id: string): Promise<string> {
  const person = await chosenPerson(tx, fundId, id, 'personId');
  if (await isMember(tx, person)) throw invalidField('personId', msg('This person is already a member.'));
  return person.id;
}

/** Someone who returns is the person they were, unless another member has become that person since. */
export async function becomeOwnPerson(tx: Writer, fundId: string, userId: string): Promise<void> {
  await addPersonForUser(tx, fundId, userId);
  const person = await loadPerson(tx, fundId, userId);
  if (person.userId === userId || !(await isMember(tx, person))) {
    await updatePerson(tx, person, { userId, status: 'active' });
    await dropInvitesFor(tx, person);
  } else if (person.id !== userId) {
    await updatePerson(tx, { fundId, id: userId }, { userId, status: 'active', mergedInto: null });
  }
}

/** Makes a new member the person whom their invite was for. Do it last, since it may hold the fund. */
export async function becomeInvitedPerson(tx: Writer, fund: LockedFund, userId: string, personId: string) {
  const [own, invited] = [await loadPerson(tx, fund.id, userId), await loadPerson(tx, fund.id, personId)];
  if (own.id !== invited.id) await startMerge(tx, fund, own, invited, 'person_claimed');
}
