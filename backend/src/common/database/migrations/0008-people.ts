import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

const PEOPLE = `
  create table people (
    "fundId" text not null references funds (id) on delete cascade,
    id text not null,
    name text,
    "userId" text references users (id),
    status text not null,
    "mergedInto" text,
    primary key ("fundId", id)
  ) without rowid;

  insert into people ("fundId", id, "userId", status) select "fundId", "userId", "userId", 'active' from memberships;
`;

export function addPeople(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, PEOPLE);
}
