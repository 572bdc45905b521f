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
import { todayBy } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import { notFound } from '../../common/errors';
import { readCursor, toPage } from '../../common/paging';
import type { Caller } from '../../common/services';
import { loadMemberFund } from '../../ledger/fund-access';
import { readPeople } from '../../ledger/people';
import { sumsThrough } from '../../ledger/totals/kept-totals';
import { readDuesAccounts } from '../dues/accounts';
import { compareRanks, rankPeople } from './ranking';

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

/** Everyone's figures, those who owe most first. */
export async function readArrears(tx: Reader, fundId: string, today: Day): Promise<Figures[]> {
  const people = (await readPeople(tx, fundId)).map(await readFigures(tx, fundId, today));
  const ranked = people.map((person) => ({ person, owed: person.arrears, nameKey: naturalKey(person.name) }));
  return ranked.sort(compareRanks).map(({ person }) => person);
}

const cursorRank = z.object({
  owed: z
    .string()
    .regex(/^-?\d+$/)
    .transform(BigInt),
  nameKey: z.string(),
});

export function listPeople(
  { db, userId, clock }: Caller,
  fundId: string,
  query: PeopleQuery,
): Promise<Page<Person>> {
  const { today = todayBy(clock), order, limit } = query;
  const after = readCursor(query.cursor, cursorRank);
  const words = searchWords(query.q ?? '');
  return (order === 'arrears' ? db.scan : db.read)(async (tx) => {
    const fund = await loadMemberFund(tx, userId, fundId);
    const rest = (await rankPeople(tx, fund, order === 'arrears' ? today : undefined))
      .filter((rank) => !after || compareRanks(rank, after) > 0)
      .filter(({ person }) => words.length === 0 || holdsWords(searchable(person.name), words));
    const { items, nextCursor } = toPage(rest, limit, ({ owed, nameKey }) => ({
      owed: String(owed),
      nameKey,
    }));
    const people = items.map(({ person }) => person);
    if (people.length === 0) return { items: [], nextCursor };
    return { items: people.map(await readFigures(tx, fundId, today, people)).map(toPerson), nextCursor };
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
