import { counted } from '@fundbook/shared';
import type Sqlite from 'better-sqlite3';
import { sql, type TableMetadata } from 'kysely';
import pg from 'pg';
import type { Reader } from '../../common/database/database';
import { migrate } from '../../common/database/migrate';
import { isOutage } from '../../common/database/outages';
import { SetupError } from '../../common/errors';
import { dataPaths } from '../../config/data-dir';
import { lockDataDir } from '../../config/data-lock';
import { createLog, openExistingDatabase, reachPostgres } from '../../config/open-services';
import { POSTGRES_URL, type Settings } from '../../config/settings';
import { withSqliteFile } from '../backup/files';
import { check } from '../check/check';
import type { Progress } from '../progress';
import { countRows, digestOf, insertPage, postgresPages, sqlitePages } from './rows';
import { tablesInOrder } from './tables';

/** Fundbook's own empty tables are no obstacle: a copy that was cut short leaves them. Migrations fill `jobs`. */
async function requireEmpty(target: Reader, ownTables: string[]): Promise<void> {
  for (const { name } of await tablesInOrder(target)) {
    const anyRow = sql`select 1 from ${sql.table(name)} limit 1`;
    if (!ownTables.includes(name) || (name !== 'jobs' && (await anyRow.execute(target)).rows.length > 0))
      throw new SetupError(`That database is not empty: it has "${name}". Nothing was copied.`);
  }
}

async function requireUnicode(target: Reader): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(target);
  if (rows[0]?.server_encoding !== 'UTF8')
    throw new SetupError('That database cannot hold every script. Make one with createdb --encoding=UTF8.');
}

/** Answers how many rows there are. */
async function copyAndCompare(
  source: Sqlite.Database,
  tx: Reader,
  tables: TableMetadata[],
  progress: Progress,
) {
  const total = tables.reduce((sum, table) => sum + countRows(source, table), 0);
  function counter(what: string) {
    let done = 0;
    return (rows: number) => progress.show(what, (done += rows), total);
  }
  const [copied, read, compared] = [
    counter('Rows copied'),
    counter('Rows read again'),
    counter('Rows compared'),
  ];

  for (const table of tables) {
    for (const page of sqlitePages(source, table)) {
      await insertPage(tx, table, page);
      copied(page.length);
    }
    // Without statistics, PostgreSQL plans for a table of a few rows.
    await sql`analyze ${sql.table(table.name)}`.execute(tx);
  }
  for (const table of tables) {
    const original = await digestOf(sqlitePages(source, table), read);
    if (original !== (await digestOf(postgresPages(tx, table), compared)))
      throw new SetupError(`The copy of "${table.name}" differs from the original, so nothing was kept.`);
  }
  return total;
}

async function copyInto(url: string, { dataDir, logLevel }: Settings, progress: Progress): Promise<string> {
  const target = await reachPostgres(url, createLog(logLevel), 'at that address');
  return withSqliteFile(dataPaths(dataDir).database, async (original, source) => {
    const ownTables = (await original.introspection.getTables()).map(({ name }) => name);
    await requireUnicode(target.direct);
    await requireEmpty(target.direct, ownTables);
    await migrate(target);
    const tables = await tablesInOrder(target.direct);
    const unknown = ownTables.find((own) => !tables.some(({ name }) => name === own));
    if (unknown) throw new SetupError(`The SQLite file has a table that is not Fundbook's: "${unknown}".`);

    const rows = await target.direct.transaction().execute(async (tx) => {
      await sql`lock table ${sql.join(tables.map(({ name }) => sql.table(name)))}`.execute(tx);
      await requireEmpty(tx, ownTables);
      await tx.deleteFrom('jobs').execute();
      return copyAndCompare(source, tx, tables, progress);
    });
    return `Copied ${counted(rows, 'row')} in ${counted(tables.length, 'table')}, and each is the same in both.`;
  }).finally(() => target.close());
}

function explain(error: unknown): never {
  const isPostgres = error instanceof pg.DatabaseError || (error instanceof Error && isOutage(error));
  throw isPostgres ? new SetupError(`The copy failed, and can be run again: ${error.message}`) : error;
}

/** Copies all or nothing, and leaves the SQLite file as it is. No server may write to it meanwhile. */
export async function copyTo(settings: Settings, url: string, progress: Progress): Promise<string> {
  if (!POSTGRES_URL.test(url)) throw new SetupError('The address must start with postgres://');
  await (await openExistingDatabase({ ...settings, databaseUrl: undefined })).close();
  const release = lockDataDir(settings.dataDir);
  const copied = await copyInto(url, settings, progress).catch(explain).finally(release);
  progress.clear();
  console.log(copied);
  const checked = await check({ ...settings, databaseUrl: url }, progress);
  return `${checked}\nNow start the server with DATABASE_URL set to that address, and the same DATA_DIR.`;
}
