import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';
import { RECOUNT } from './recount';

/** The new indexes are partial, so that an ordinary entry in a fund's first place pays for none of them. */
const TABLES = `
  alter table funds add column "closedThrough" text;
  alter table funds add column "openedOn" text;

  create table places (
    id text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    name text not null,
    retired integer not null,
    position integer not null
  ) without rowid;
  create index places_by_fund on places ("fundId", position);
  insert into places (id, "fundId", name, retired, position) select id, id, 'Main', 0, 0 from funds;

  create table reconciliations (
    id text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    "placeId" text not null,
    revision integer not null,
    date text not null,
    balance bigint not null,
    "entryCount" integer not null,
    "authorId" text not null,
    "createdAt" text not null
  ) without rowid;
  create index reconciliations_by_place on reconciliations ("fundId", "placeId", revision);

  drop index entries_by_member;
  alter table entries add column nature text not null default 'ordinary';
  alter table entries add column "placeId" text not null default '';
  alter table entries add column "otherSide" text;
  alter table entries add column "moveId" text;
  alter table entries add column "countedOn" text;
  alter table entries add column "reconciliationId" text;
  update entries set "placeId" = "fundId";
  create index entries_by_member on entries ("fundId", deleted, "memberId", date, position, "categoryId", kind, amount, nature);
  create index entries_by_place on entries ("fundId", deleted, "placeId", date, position) where "placeId" != "fundId";
  create index entries_opening on entries ("fundId") where nature = 'opening';
  create index entries_reconciled on entries ("reconciliationId") where "reconciliationId" is not null;
`;

/** Fixed statistics, as for the first indexes. */
const SQLITE_STATISTICS = `
  insert into sqlite_stat1 (tbl, idx, stat) values
    ('entries', 'entries_by_member', '1000000 100000 100000 1000 2 1 1 1 1 1'),
    ('entries', 'entries_by_place', '300000 30000 30000 3000 2 1'),
    ('entries', 'entries_opening', '100 2'),
    ('entries', 'entries_reconciled', '500000 100');
  analyze sqlite_schema;
`;

export function addPlaces(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, TABLES + (engine === 'sqlite' ? SQLITE_STATISTICS : '') + RECOUNT);
}
