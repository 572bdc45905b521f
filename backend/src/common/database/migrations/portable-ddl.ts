import { sql, type Kysely } from 'kysely';
import type { Engine } from '../database';

/**
 * Runs statements written in the SQL that both databases share. On PostgreSQL, text is made to compare by
 * its bytes as it does on SQLite, and `without rowid`, which stores a table in key order, is left out.
 */
export async function runPortableDdl(db: Kysely<unknown>, engine: Engine, script: string): Promise<void> {
  const ddl =
    engine === 'sqlite'
      ? script
      : script.replace(/ text\b/g, ' text collate "C"').replaceAll(' without rowid', '');
  for (const statement of ddl.split(';').filter((part) => part.trim())) await sql.raw(statement).execute(db);
}
