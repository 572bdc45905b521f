import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

const TABLES = `
  create table imports (
    id text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    "authorId" text not null,
    "fileName" text not null,
    "sizeBytes" integer not null,
    status text not null,
    "fileId" text,
    "rowsId" text,
    "headingsHash" text not null,
    "sinceRevision" integer not null,
    "lastRevision" integer not null,
    "firstDay" text,
    "lastDay" text,
    done integer not null,
    "balanceAfter" text not null,
    "createdAt" text not null,
    "updatedAt" text not null,
    failure text,
    corrections text not null,
    chosen text not null,
    plan text not null
  );
  create index imports_by_fund on imports ("fundId", "createdAt", id);
  create index imports_by_author on imports ("authorId", status);

  create table "importParts" (
    "fundId" text not null references funds (id) on delete cascade,
    "bundleId" text not null,
    position integer not null,
    "createdAt" text not null,
    statuses text not null,
    data text not null,
    primary key ("fundId", "bundleId", position)
  );
`;

export function addImports(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, TABLES);
}
