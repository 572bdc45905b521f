import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

const LINKS = `
  create table links (
    id text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    "personId" text,
    secret text not null unique,
    "timeZone" text not null,
    revision integer not null,
    "createdAt" text not null
  ) without rowid;
  create index links_by_fund on links ("fundId", revision);
`;

export function addLinks(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, LINKS);
}
