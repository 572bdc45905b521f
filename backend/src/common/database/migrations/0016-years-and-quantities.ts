import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';
import { RECOUNT } from './recount';

/** The recount gives products their quantities. */
const YEARS = `
  alter table funds add column "yearStartMonth" integer not null default 1;
  ${RECOUNT}
`;

export function addYearsAndQuantities(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, YEARS);
}
