import { msg } from '@fundbook/shared';
import type { Reader, Writer } from '../../common/database/database';
import type { PersonRow } from '../../common/database/tables';
import { invalidField } from '../../common/errors';
import { findMembership } from '../../ledger/fund-access';
import { findPeople, type NamedPerson } from '../../ledger/people';

type PersonKey = Pick<PersonRow, 'fundId' | 'id'>;

/** The person whom a field of a request names. */
export async function chosenPerson(
  tx: Reader,
  fundId: string,
  id: string,
  field: string,
): Promise<NamedPerson> {
  const person = (await findPeople(tx, fundId, [id])).get(id);
  if (!person) throw invalidField(field, msg('Choose a person in this fund'));
  return person;
}

export async function updatePerson(
  tx: Writer,
  { fundId, id }: PersonKey,
  changes: Partial<PersonRow>,
): Promise<void> {
  await tx.updateTable('people').set(changes).where('fundId', '=', fundId).where('id', '=', id).execute();
}

export async function isMember(tx: Reader, { fundId, userId }: NamedPerson): Promise<boolean> {
  return userId !== null && (await findMembership(tx, fundId, userId))?.leftAt === null;
}

export async function dropInvitesFor(tx: Writer, { fundId, id }: PersonKey): Promise<void> {
  await tx
    .deleteFrom('invites')
    .where('fundId', '=', fundId)
    .where('personId', '=', id)
    .where('usedCount', '=', 0)
    .execute();
}

/** A deleted account leaves no name, not even one that a fund gave it. */
export async function forgetNamesOf(tx: Writer, fundId: string, userId: string): Promise<void> {
  const own = tx.selectFrom('people').select('id').where('fundId', '=', fundId).where('userId', '=', userId);
  await tx
    .updateTable('people')
    .set({ name: null, userId })
    .where('fundId', '=', fundId)
    .where('name', 'is not', null)
    .where((person) => person('userId', '=', userId).or('mergedInto', 'in', own))
    .execute();
}
