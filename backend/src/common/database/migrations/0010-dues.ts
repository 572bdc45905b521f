import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';
import { RECOUNT } from './recount';

const DUES = `
  alter table categories add column "paysDues" integer not null default 0;
  alter table invites add column "personId" text;

  create table "duesPlans" (
    id text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    name text not null,
    "every" text not null,
    "startsOn" text not null,
    "endsOn" text,
    position integer not null
  ) without rowid;
  create index dues_plans_by_fund on "duesPlans" ("fundId", position);

  create table rates (
    "fundId" text not null,
    "personId" text not null,
    "planId" text not null references "duesPlans" (id) on delete cascade,
    "holdsFrom" text not null,
    amount bigint not null,
    primary key ("fundId", "personId", "planId", "holdsFrom")
  ) without rowid;
  create index rates_by_plan on rates ("planId");

  create table charges (
    id text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    label text not null,
    date text not null,
    position integer not null
  ) without rowid;
  create index charges_by_fund on charges ("fundId", date, position);

  create table "chargeLines" (
    "fundId" text not null,
    "personId" text not null,
    "chargeId" text not null references charges (id) on delete cascade,
    amount bigint not null,
    primary key ("fundId", "personId", "chargeId")
  ) without rowid;
  create index charge_lines_by_charge on "chargeLines" ("chargeId");
`;

export function addDues(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, DUES + RECOUNT);
}
