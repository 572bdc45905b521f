import { LIMITS, msg, nameKeyOf, peopleByName, type FundPerson, type PersonEvent } from '@fundbook/shared';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { readByEach, statementChunks } from '../common/database/chunks';
import type { Reader, Writer } from '../common/database/database';
import type { PersonRow } from '../common/database/tables';
import { preparedQuery } from '../common/database/prepared';
import { invalidField, notFound } from '../common/errors';
import { recordEvent } from './events';
import type { LockedFund } from './fund-access';
import { nameOfUser } from './users';

export type NamedPerson = Pick<PersonRow, 'fundId' | 'id' | 'userId' | 'status'> & { name: string };

const NAMED_IN_AN_EVENT = 3;
const NAME = sql<string>`coalesce(people.name, ${nameOfUser('people.userId')})`;

/** The name of the person whom these columns name, or '' for nobody. */
export function nameOfPerson(fundIdColumn: string, idColumn: string) {
  return sql<string>`coalesce((
    select ${NAME} from people
    where people."fundId" = ${sql.ref(fundIdColumn)} and people.id = ${sql.ref(idColumn)}), '')`;
}

export function selectPeople(tx: Reader) {
  return tx
    .selectFrom('people')
    .select(['people.fundId', 'people.id', 'people.userId', 'people.status', NAME.as('name')]);
}

const peopleByAnyId = preparedQuery((tx, [fundIds = [], some = []]) =>
  selectPeople(tx)
    .innerJoin('people as asked', (join) =>
      join
        .onRef('people.fundId', '=', 'asked.fundId')
        .on('people.id', '=', sql<string>`coalesce(asked."mergedInto", asked.id)`),
    )
    .select('asked.id as askedId')
    .where('asked.fundId', 'in', fundIds)
    .where('asked.id', 'in', some)
    .where('people.status', '!=', 'deleted'),
);

/** The people whom these ids name. A user's id, and that of someone merged away, name the person they now are. */
export function peopleNamedBy(tx: Reader, fundIds: string[], ids: (string | null | undefined)[]) {
  return readByEach(ids, (some) => peopleByAnyId(tx, [fundIds, some]));
}

/** By the id that was asked for. */
export async function findPeople(
  tx: Reader,
  fundId: string,
  ids: string[],
): Promise<Map<string, NamedPerson>> {
  return new Map((await peopleNamedBy(tx, [fundId], ids)).map((person) => [person.askedId, person]));
}

export async function loadPerson(tx: Reader, fundId: string, id: string): Promise<NamedPerson> {
  const [person] = await peopleNamedBy(tx, [fundId], [id]);
  if (!person) throw notFound('person');
  return person;
}

/** The id that entries hold for whomever or whatever this id names. */
export async function ownIdOf(tx: Reader, fundId: string, id: string): Promise<string> {
  const row = await tx
    .selectFrom('people')
    .select('mergedInto')
    .where('fundId', '=', fundId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.mergedInto ?? id;
}

export async function readPeople(tx: Reader, fundId: string): Promise<FundPerson[]> {
  const rows = await selectPeople(tx)
    .select('mergedInto')
    .where('fundId', '=', fundId)
    .orderBy('id')
    .execute();
  const people = new Map<string, FundPerson>();
  for (const { id, name, userId, status } of rows) {
    if (status === 'active' || status === 'retired')
      people.set(id, { id, name, userId, retired: status === 'retired', aliases: [] });
  }
  for (const { id, mergedInto } of rows) if (mergedInto) people.get(mergedInto)?.aliases.push(id);
  return [...people.values()];
}

/** How an event names people: the first few by id, and how many there are. */
export function someOf(ids: string[]) {
  const distinct = [...new Set(ids)];
  return { personIds: distinct.slice(0, NAMED_IN_AN_EVENT), count: distinct.length };
}

export function recordPersonEvent(tx: Writer, fund: LockedFund, type: PersonEvent['type'], ids: string[]) {
  return recordEvent(tx, fund, { type, ...someOf(ids) });
}

/** A member is a person under their user's id, and goes by their account's name. */
export async function addPersonForUser(tx: Writer, fundId: string, userId: string): Promise<void> {
  await tx
    .insertInto('people')
    .values({ fundId, id: userId, userId, status: 'active' })
    .onConflict((conflict) => conflict.columns(['fundId', 'id']).doNothing())
    .execute();
}

export async function insertPeople(tx: Writer, fund: LockedFund, people: Pick<NamedPerson, 'id' | 'name'>[]) {
  if (people.length === 0) return;
  const all = people.map(({ id, name }) => ({ fundId: fund.id, id, name, status: 'active' as const }));
  for (const rows of statementChunks(all)) await tx.insertInto('people').values(rows).execute();
  await recordPersonEvent(
    tx,
    fund,
    'people_added',
    people.map(({ id }) => id),
  );
}

/** Adds people beside those `present`, and answers their ids by folded name. */
export async function addPeople(tx: Writer, fund: LockedFund, names: string[], present: FundPerson[]) {
  const added = new Map<string, Pick<NamedPerson, 'id' | 'name'>>();
  for (const name of names) {
    const key = nameKeyOf(name);
    if (!added.has(key)) added.set(key, { id: randomUUID(), name });
  }
  const ids = new Map([...added].map(([key, { id }]) => [key, id]));
  if (added.size === 0) return ids;
  if (present.length + added.size > LIMITS.people)
    throw invalidField('name', msg('A fund can have at most {most, number} people', { most: LIMITS.people }));
  await insertPeople(tx, fund, [...added.values()]);
  return ids;
}

/** The id of the person of each name, by folded name. Those whom the fund lacks are added. */
export async function findOrAddPeople(tx: Writer, fund: LockedFund, names: string[]) {
  const present = await readPeople(tx, fund.id);
  const known = peopleByName(present);
  const missing = names.filter((name) => !known.has(nameKeyOf(name)));
  const ids = await addPeople(tx, fund, missing, present);
  for (const [key, { id }] of known) ids.set(key, id);
  return ids;
}
