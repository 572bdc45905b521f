import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

const PLANS = `
  create table schedules (
    id text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    "authorId" text not null,
    entry text not null,
    "every" text not null,
    "startsOn" text not null,
    "endsOn" text,
    automatic integer not null,
    "timeZone" text not null,
    paused integer not null,
    "recordedThrough" text,
    waiting text not null,
    status text not null,
    "dueAt" text,
    problem text,
    "refusedThrough" text,
    position integer not null
  ) without rowid;
  create index schedules_by_fund on schedules ("fundId", status, position);
  create index schedules_by_time on schedules ("dueAt", id) where "dueAt" is not null;

  create table occurrences (
    "fundId" text not null references funds (id) on delete cascade,
    "scheduleId" text not null,
    date text not null,
    "entryId" text,
    "actorId" text not null,
    amount text,
    primary key ("fundId", "scheduleId", date)
  ) without rowid;
  create unique index occurrences_by_entry on occurrences ("entryId") where "entryId" is not null;

  create table budgets (
    id text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    kind text not null,
    "categoryId" text,
    name text,
    amount bigint not null,
    "formerAmounts" text not null,
    "every" text not null,
    "startsOn" text not null,
    "endsOn" text,
    position integer not null
  ) without rowid;
  create index budgets_by_fund on budgets ("fundId", position);
`;

export function addPlans(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, PLANS);
}
