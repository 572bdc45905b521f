import {
  NO_FLOW,
  holdsWords,
  naturalKey,
  netOf,
  personFinder,
  searchWords,
  searchable,
  toAmount,
  type Day,
  type FundPerson,
  type Page,
  type PeopleQuery,
  type Person,
} from '@fundbook/shared';
import * as z from 'zod';
import { instantFrom, type Clock } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import { notFound } from '../../common/errors';
import { mapPage, readCursor, toPage } from '../../common/paging';
import type { Caller } from '../../common/services';
import { loadMemberFund } from '../../ledger/fund-access';
import { readPeople } from '../../ledger/people';
import { sumsThrough } from '../../ledger/totals/kept-totals';
import { readDuesAccounts } from '../dues/accounts';

export const todayBy = (clock: Clock): Day => instantFrom(clock).slice(0, 10);

/** Answers the function that gives these people, or anyone, their figures. */
async function readFigures(tx: Reader, fundId: string, today: Day, people?: FundPerson[]) {
  const ids = people?.map(({ id }) => id);
  const accountOf = await readDuesAccounts(tx, fundId, today, ids);
  const pockets = await sumsThrough(tx, fundId, 'place', { keys: ids });
  return (person: FundPerson) => {
    const { charged, paid, arrears, owingSince } = accountOf(person.id);
    return {
      ...person,
      charged,
      paid,
      arrears,
      owingSince,
      pocket: netOf(pockets.get(person.id) ?? NO_FLOW),
    };
  };
}

type Figures = ReturnType<Awaited<ReturnType<typeof readFigures>>>;

function toPerson({ charged, paid, arrears, pocket, ...person }: Figures): Person {
  return {
    ...person,
    charged: toAmount(charged),
    paid: toAmount(paid),
    arrears: toAmount(arrears),
    pocket: toAmount(pocket),
  };
}

/** Where someone stands in a list: by what they owe, the most first, and then by name. */
type Rank = [arrears: bigint, name: string];
const cursorRank = z.tuple([
  z
    .string()
    .regex(/^-?\d+$/)
    .transform(BigInt),
  z.string(),
]);

function compareRanks([owedA, nameA]: Rank, [owedB, nameB]: Rank): number {
  if (owedA !== owedB) return owedA > owedB ? -1 : 1;
  return nameA < nameB ? -1 : Number(nameA > nameB);
}

function ranked<T extends FundPerson & { arrears?: bigint }>(people: T[]) {
  return people
    .map((person): { person: T; rank: Rank } => ({
      person,
      rank: [person.arrears ?? 0n, `${naturalKey(person.name)}\t${person.id}`],
    }))
    .sort((a, b) => compareRanks(a.rank, b.rank));
}

function pageOfPeople<T extends FundPerson>(people: T[], after: Rank | undefined, limit: number): Page<T> {
  const rest = ranked(people).filter(({ rank }) => !after || compareRanks(rank, after) > 0);
  return mapPage(
    toPage(rest, limit, ({ rank }) => rank.map(String)),
    ({ person }) => person,
  );
}

/** Everyone's figures, those who owe most first. */
export async function readArrears(tx: Reader, fundId: string, today: Day): Promise<Figures[]> {
  const people = (await readPeople(tx, fundId)).map(await readFigures(tx, fundId, today));
  return ranked(people).map(({ person }) => person);
}

export function listPeople(
  { db, userId, clock }: Caller,
  fundId: string,
  query: PeopleQuery,
): Promise<Page<Person>> {
  const { today = todayBy(clock), order, limit } = query;
  const after = readCursor(query.cursor, cursorRank);
  const words = searchWords(query.q ?? '');
  return (order === 'arrears' ? db.scan : db.read)(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    const people = (await readPeople(tx, fundId)).filter(
      ({ name }) => words.length === 0 || holdsWords(searchable(name), words),
    );
    if (order === 'arrears')
      return mapPage(pageOfPeople(people.map(await readFigures(tx, fundId, today)), after, limit), toPerson);
    const { items, nextCursor } = pageOfPeople(people, after, limit);
    if (items.length === 0) return { items: [], nextCursor };
    return { items: items.map(await readFigures(tx, fundId, today, items)).map(toPerson), nextCursor };
  });
}

export async function readPerson(tx: Reader, fundId: string, id: string, today: Day): Promise<Person> {
  const person = personFinder(await readPeople(tx, fundId))(id);
  if (!person) throw notFound('person');
  return toPerson((await readFigures(tx, fundId, today, [person]))(person));
}

export function getPerson({ db, userId, clock }: Caller, fundId: string, id: string, today = todayBy(clock)) {
  return db.read(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    return readPerson(tx, fundId, id, today);
  });
}
