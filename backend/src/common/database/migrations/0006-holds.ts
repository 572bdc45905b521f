import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

export function addHolds(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, 'alter table funds add column "heldBy" text');
}
