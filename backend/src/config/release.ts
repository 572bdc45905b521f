import { sql } from 'kysely';
import { version } from '../../../package.json';
import type { Reader } from '../common/database/database';
import { migrate } from '../common/database/migrate';
import { IN_MEMORY, openSqlite } from '../common/database/sqlite';
import { SetupError } from '../common/errors';

export const RELEASE: string = version;

export async function tableNames(tx: Reader): Promise<string[]> {
  return (await tx.introspection.getTables({ withInternalKyselyTables: true })).map(({ name }) => name);
}

async function migrationsRun(tx: Reader): Promise<string[]> {
  if (!(await tableNames(tx)).includes('kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(tx);
  return rows.map(({ name }) => name);
}

async function migrationsOfThisRelease(): Promise<string[]> {
  const fresh = openSqlite(IN_MEMORY);
  await migrate(fresh);
  return migrationsRun(fresh.direct).finally(fresh.close);
}

/** Changes nothing. Refuses a database that is not Fundbook's, or that this release cannot understand. */
export async function isFromOlderRelease(tx: Reader): Promise<boolean> {
  const [run, known] = [await migrationsRun(tx), await migrationsOfThisRelease()];
  if (run.length === 0) {
    throw new SetupError('This database holds no Fundbook data. Check DATA_DIR and DATABASE_URL.');
  }
  if (run.some((name) => !known.includes(name))) {
    throw new SetupError('This database was written by a newer release of Fundbook. Install that release.');
  }
  return run.length < known.length;
}
