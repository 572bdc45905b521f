import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';
import { RECOUNT } from './recount';

const turnover = (kind: string) => `
  alter table funds add column ${kind} bigint not null default 0;
  update funds set ${kind} = (
    select coalesce(sum(amount), 0) from entries where "fundId" = funds.id and deleted = 0 and kind = '${kind}');
`;

const TABLES = `
  alter table events add column "requestHash" text;
  alter table events add column format integer not null default 1;
  alter table entries add column "nameKeys" text not null default '';

  drop table totals;
  create table totals (
    "fundId" text not null references funds (id) on delete cascade,
    dimension text not null,
    grain text not null,
    period text not null,
    key text not null,
    label text not null,
    "searchText" text not null,
    income bigint not null,
    expense bigint not null,
    "incomeCount" integer not null,
    "expenseCount" integer not null,
    primary key ("fundId", dimension, grain, period, key, label)
  ) without rowid;

  create table jobs (
    id text primary key,
    type text not null,
    state text not null
  );
`;

export function prepareForWriter(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, turnover('income') + turnover('expense') + TABLES + RECOUNT);
}
