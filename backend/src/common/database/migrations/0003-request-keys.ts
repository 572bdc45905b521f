import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

const REQUEST_KEYS = `
  create table "requestKeys" (
    key text primary key,
    "requestHash" text not null,
    "resultId" text,
    "expiresAt" text not null
  ) without rowid;
  create index request_keys_by_end on "requestKeys" ("expiresAt");
`;

// Profile setup follows the recovery code, so an account with no name may never have seen its code.
const RECOVERY = `
  alter table users add column "unconfirmedCodeAt" text;
  update users set "unconfirmedCodeAt" = "createdAt" where identifier is not null and "displayName" is null;
`;

export function addRequestKeys(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, REQUEST_KEYS + RECOVERY);
}
