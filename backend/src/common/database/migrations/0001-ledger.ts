import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

const ACCOUNTS = `
  create table users (
    id text primary key,
    identifier text unique,
    "passwordHash" text,
    "recoveryHash" text,
    "displayName" text,
    "defaultCurrency" text not null,
    "premiumUntil" text,
    "createdAt" text not null
  ) without rowid;

  create table sessions (
    id text primary key,
    "userId" text not null references users (id),
    "usedGeneration" integer not null,
    "expiresAt" text not null
  ) without rowid;
  create index sessions_by_user on sessions ("userId");

  create table "refreshTokens" (
    hash text primary key,
    "sessionId" text not null references sessions (id) on delete cascade,
    generation integer not null,
    "createdAt" text not null,
    "replacedAt" text
  ) without rowid;
  create index refresh_tokens_by_session on "refreshTokens" ("sessionId", "createdAt");

  create table attempts (
    key text primary key,
    count integer not null,
    "endsAt" text not null
  ) without rowid;
  create index attempts_by_end on attempts ("endsAt");
`;

const FUNDS = `
  create table funds (
    id text primary key,
    "ownerId" text not null references users (id),
    name text not null,
    type text not null,
    currency text not null,
    "currencyFixed" integer not null,
    description text,
    status text not null,
    balance bigint not null,
    revision integer not null,
    "memberCount" integer not null,
    "createdAt" text not null,
    "updatedAt" text not null
  ) without rowid;
  create index funds_by_owner on funds ("ownerId");

  create table memberships (
    "fundId" text not null references funds (id) on delete cascade,
    "userId" text not null references users (id),
    role text not null,
    "joinedAt" text not null,
    "leftAt" text,
    "removedAtRevision" integer,
    primary key ("fundId", "userId")
  ) without rowid;
  create index memberships_by_user on memberships ("userId");
  create unique index one_owner on memberships ("fundId") where role = 'owner';

  create table invites (
    code text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    role text not null,
    revision integer not null,
    "usedCount" integer not null,
    "expiresAt" text not null
  ) without rowid;
  create index invites_by_fund on invites ("fundId", revision);

  create table categories (
    id text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    name text not null,
    "nameKey" text,
    kind text not null,
    position integer not null,
    unique ("fundId", "nameKey")
  ) without rowid;
`;

const ENTRIES = `
  create table entries (
    "fundId" text not null references funds (id) on delete cascade,
    deleted integer not null,
    date text not null,
    position integer not null,
    id text not null unique,
    kind text not null,
    amount bigint not null check (amount > 0),
    "categoryId" text,
    "memberId" text not null,
    "searchText" text not null,
    "authorId" text not null,
    beneficiary text,
    "invoiceNo" text,
    note text,
    "lineItems" text not null,
    version integer not null,
    "createdAt" text not null,
    "updatedAt" text not null,
    primary key ("fundId", deleted, date, position)
  ) without rowid;
  create index entries_by_category on entries ("fundId", deleted, "categoryId", date, position);
  create index entries_by_member on entries ("fundId", deleted, "memberId", date, position, "categoryId", kind, amount);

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
    primary key ("fundId", dimension, grain, period, key)
  ) without rowid;

  create table events (
    "fundId" text not null references funds (id) on delete cascade,
    revision integer not null,
    type text not null,
    "actorId" text not null,
    "entryId" text,
    "idempotencyKey" text,
    detail text not null,
    at text not null,
    primary key ("fundId", revision)
  );
  create index events_by_entry on events ("entryId", revision);
  create unique index events_by_key on events ("actorId", "idempotencyKey") where "idempotencyKey" is not null;

  create table receipts (
    id text primary key,
    "fundId" text not null references funds (id) on delete cascade,
    "entryId" text not null,
    revision integer not null,
    "storageKey" text not null,
    width integer not null,
    height integer not null,
    "sizeBytes" integer not null
  ) without rowid;
  create index receipts_by_entry on receipts ("entryId", revision);
  create index receipts_by_fund on receipts ("fundId");
`;

/**
 * Without statistics SQLite takes a fund to hold a handful of entries, and reads them all in place of using
 * an index. Fixed ones, for large funds, give every installation the same plans. Each lists the table's rows,
 * then how many share the index's first column, its first two, and so on.
 */
const SQLITE_STATISTICS = `
  analyze sqlite_schema;
  insert into sqlite_stat1 (tbl, idx, stat) values
    ('entries', 'entries', '1000000 100000 100000 50 1'),
    ('entries', 'sqlite_autoindex_entries_1', '1000000 1'),
    ('entries', 'entries_by_category', '1000000 100000 100000 2000 2 1'),
    ('entries', 'entries_by_member', '1000000 100000 100000 1000 2 1 1 1 1');
  analyze sqlite_schema;
`;

export function createLedger(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(
    db,
    engine,
    ACCOUNTS + FUNDS + ENTRIES + (engine === 'sqlite' ? SQLITE_STATISTICS : ''),
  );
}
