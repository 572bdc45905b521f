import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

const SHARES = `
  alter table entries add column shares text not null default '[]';
  create index entries_with_shares on entries ("fundId", deleted, date, position) where shares != '[]';
  create index settlements on events ("fundId", revision) where type = 'settlement_recorded';
`;

export function addShares(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, SHARES);
}
