import {
  ENTRY_EVENT_TYPES,
  naturalKey,
  type ChargeSources,
  type Day,
  type FundPerson,
  type Hundredths,
} from '@fundbook/shared';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import { readPeople } from '../../ledger/people';
import { readDuesAccounts } from '../dues/accounts';
import { readChargeSources } from '../dues/sources';

/** Where someone stands in a list: by what they owe, the most first, and then by name. */
export interface Rank {
  owed: Hundredths;
  nameKey: string;
}
type Ranked = Rank & { person: FundPerson };

export function compareRanks(a: Rank, b: Rank): number {
  if (a.owed !== b.owed) return a.owed > b.owed ? -1 : 1;
  return a.nameKey < b.nameKey ? -1 : Number(a.nameKey > b.nameKey);
}

/** What an order is made from, apart from payments and shares. No entry changes it. */
interface Register {
  revision: number;
  byName: Ranked[];
  sources?: ChargeSources;
}

/** A rank must fit in a cursor. */
const KEY_LENGTH = 300;
const PEOPLE_KEPT = 6000;
const MOST_EVENTS_CHECKED = 2000;
const registers = new LRUCache<string, Register>({
  maxSize: PEOPLE_KEPT,
  sizeCalculation: ({ byName }) => byName.length + 1,
});

async function isCurrent(tx: Reader, fund: FundRow, { revision }: Register): Promise<boolean> {
  if (revision > fund.revision || fund.revision - revision > MOST_EVENTS_CHECKED) return false;
  const other = tx
    .selectFrom('events')
    .select('revision')
    .where('fundId', '=', fund.id)
    .where('revision', '>', revision)
    .where('type', 'not in', ENTRY_EVENT_TYPES)
    .limit(1);
  return !(await other.executeTakeFirst());
}

async function readRegister(tx: Reader, fund: FundRow): Promise<Register> {
  const { id, revision } = fund;
  let known = registers.get(id);
  if (!known || !(await isCurrent(tx, fund, known))) {
    const people = (await readPeople(tx, id)).map((person) => ({
      person,
      owed: 0n,
      nameKey: `${naturalKey(person.name).slice(0, KEY_LENGTH)}\t${person.id}`,
    }));
    known = { revision, byName: people.sort(compareRanks) };
  }
  const register = { ...known, revision };
  registers.set(id, register);
  return register;
}

/** A fund's people by name, or by their arrears on a day. `tx` must be a read, since what it sees is kept. */
export async function rankPeople(tx: Reader, fund: FundRow, arrearsOn?: Day): Promise<Ranked[]> {
  const register = await readRegister(tx, fund);
  if (!arrearsOn) return register.byName;
  register.sources ??= await readChargeSources(tx, fund.id);
  const accountOf = await readDuesAccounts(tx, fund.id, arrearsOn, undefined, register.sources);
  return register.byName
    .map(({ person, nameKey }) => ({ person, nameKey, owed: accountOf(person.id).arrears }))
    .sort(compareRanks);
}
