import {
  msg,
  nameKeyOf,
  peopleByName,
  type FundPerson,
  type Person,
  type PersonPatch,
} from '@fundbook/shared';
import { todayBy } from '../../common/clock';
import type { Reader, Writer } from '../../common/database/database';
import { Refusal, invalidField } from '../../common/errors';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { loadMemberFund, lockFund, requirePermission, type LockedFund } from '../../ledger/fund-access';
import {
  addPeople,
  findOrAddPeople,
  loadPerson,
  readPeople,
  recordPersonEvent,
  type NamedPerson,
} from '../../ledger/people';
import { endDuesOf } from '../dues/plans';
import { hasHistory } from './history';
import { readPerson } from './reads';
import { chosenPerson, dropInvitesFor, isMember, updatePerson } from './rows';

/** Members name themselves, so only those with no account are held to this. */
function requireFreeName(others: FundPerson[], name: string): void {
  if (!peopleByName(others.filter(({ userId }) => !userId)).has(nameKeyOf(name))) return;
  const message = msg('This fund already has a person with this name');
  throw new Refusal('taken', message, { fields: { name: message } });
}

export function addPerson(caller: Caller, fundId: string, name: string): Promise<Person> {
  async function read(tx: Reader, id: string) {
    await loadMemberFund(tx, caller.userId, fundId);
    return readPerson(tx, fundId, id, todayBy(caller.clock));
  }
  return createOnce(caller, read, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('addPerson', fund);
    const present = await readPeople(tx, fundId);
    requireFreeName(present, name);
    const [id = ''] = (await addPeople(tx, fund, [name], present)).values();
    return id;
  });
}

export function addPeopleList(
  caller: Caller,
  fundId: string,
  names: string[],
): Promise<{ items: FundPerson[] }> {
  async function read(tx: Reader) {
    await loadMemberFund(tx, caller.userId, fundId);
    const byName = peopleByName(await readPeople(tx, fundId));
    return { items: names.flatMap((name) => byName.get(nameKeyOf(name)) ?? []) };
  }
  return createOnce(caller, read, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('addPerson', fund);
    await findOrAddPeople(tx, fund, names);
    return fundId;
  });
}

async function lockPerson(tx: Writer, caller: Caller, fundId: string, id: string) {
  const fund = await lockFund(tx, caller, fundId);
  requirePermission('changePerson', fund);
  return { fund, person: await loadPerson(tx, fundId, id) };
}

const EVENTS = { active: 'person_reinstated', retired: 'person_retired', deleted: 'person_deleted' } as const;

async function setStatus(tx: Writer, fund: LockedFund, person: NamedPerson, status: keyof typeof EVENTS) {
  if (status === person.status) return;
  if (status !== 'active') {
    if (await isMember(tx, person))
      throw new Refusal(
        'invalid',
        msg('“{name}” is a member. Remove them from the fund first.', { name: person.name }),
      );
    await dropInvitesFor(tx, person);
  }
  await updatePerson(tx, person, { status });
  await recordPersonEvent(tx, fund, EVENTS[status], [person.id]);
}

async function rename(tx: Writer, fund: LockedFund, person: NamedPerson, name: string | null): Promise<void> {
  if (name === person.name) return;
  if (name)
    requireFreeName(
      (await readPeople(tx, fund.id)).filter(({ id }) => id !== person.id),
      name,
    );
  else if (!person.userId) throw invalidField('name', msg('Required'));
  await updatePerson(tx, person, { name });
  if ((await loadPerson(tx, fund.id, person.id)).name !== person.name)
    await recordPersonEvent(tx, fund, 'person_renamed', [person.id]);
}

export function editPerson(caller: Caller, fundId: string, id: string, patch: PersonPatch): Promise<Person> {
  return caller.db.write(async (tx) => {
    const { fund, person } = await lockPerson(tx, caller, fundId, id);
    if (patch.name !== undefined) await rename(tx, fund, person, patch.name);
    if (patch.duesStopOn) {
      const successor = patch.successorId
        ? await chosenPerson(tx, fundId, patch.successorId, 'successorId')
        : undefined;
      if (successor?.id === person.id) throw invalidField('successorId', msg('Choose someone else'));
      await endDuesOf(tx, fund, person.id, patch.duesStopOn, successor?.id);
      if (successor) await setStatus(tx, fund, successor, 'active');
    }
    if (patch.retired !== undefined) await setStatus(tx, fund, person, patch.retired ? 'retired' : 'active');
    return readPerson(tx, fundId, person.id, todayBy(caller.clock));
  });
}

export function removePerson(caller: Caller, fundId: string, id: string): Promise<void> {
  return caller.db.write(async (tx) => {
    const { fund, person } = await lockPerson(tx, caller, fundId, id);
    await setStatus(tx, fund, person, (await hasHistory(tx, person)) ? 'retired' : 'deleted');
  });
}
