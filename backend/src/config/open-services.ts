import { randomBytes } from 'node:crypto';
import { destination, pino } from 'pino';
import type { Database } from '../common/database/database';
import { migrate } from '../common/database/migrate';
import { openPostgres } from '../common/database/postgres';
import { IN_MEMORY, openSqlite } from '../common/database/sqlite';
import { SetupError } from '../common/errors';
import { directoryMediaStore } from '../common/media/directory-store';
import { memoryMediaStore } from '../common/media/store';
import type { Services } from '../common/services';
import { RECOUNT_ID, recountJob } from '../ledger/totals/recount';
import { SIGNING_KEY_BYTES, dataPaths, requireSqliteFile, loadSigningKey, prepareDataDir } from './data-dir';
import { shareDataDir } from './data-lock';
import { isFromOlderRelease } from './release';
import type { Settings } from './settings';

const systemClock = () => new Date();

/** A driver's error can carry the failing row or the connection's password, so only these parts are logged. */
const describeError = ({ name, message, stack, code, cause }: NodeJS.ErrnoException) => ({
  type: name,
  message,
  code,
  stack,
  cause: cause instanceof Error ? cause.message : undefined,
});

export function createLog(level: Settings['logLevel']) {
  // A log on a full disk loses lines. It must neither end the server nor fill its memory.
  const stdout = destination({ dest: 1, sync: true, maxLength: 1024 * 1024 }).on('error', () => {});
  return pino({ level, serializers: { err: describeError } }, stdout);
}

async function closingOnFailure<T>(db: Database, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** `where` names the address, which can hold a password and is never shown. */
export function reachPostgres(url: string, log: Services['log'], where: string): Promise<Database> {
  return openPostgres(url, log).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot reach the PostgreSQL ${where}: ${error.message || error.code}`);
  });
}

async function connect({ dataDir, databaseUrl }: Settings, log: Services['log']): Promise<Database> {
  if (databaseUrl) return reachPostgres(databaseUrl, log, 'in DATABASE_URL');
  const release = shareDataDir(dataDir);
  const db = openSqlite(dataPaths(dataDir).database);
  return { ...db, close: () => db.close().finally(release) };
}

const withAllowance = (db: Database, bytesPerUser: number): Database => ({
  ...db,
  write: (work) => db.write((tx) => work(Object.assign(tx, { bytesPerUser }))),
});

/** Nobody is served until the totals are whole again. A kill loses only the step under way. */
async function finishUpgrade(services: Services): Promise<void> {
  while (!(await recountJob.advance(services, RECOUNT_ID, 1)))
    services.log.info('upgrading: adding up the entries');
}

/** Makes the data folder and the database if there are none, and brings the database up to date. */
export async function openServices(settings: Settings): Promise<Services> {
  const { dataDir, logLevel, isInviteOnly } = settings;
  const log = createLog(logLevel);
  prepareDataDir(dataDir);
  const db = withAllowance(await connect(settings, log), settings.bytesPerUser);
  return closingOnFailure(db, async () => {
    await migrate(db, (name) => log.info(`upgrading: ${name}`));
    const media = directoryMediaStore(dataPaths(dataDir).media);
    const services = {
      db,
      media,
      clock: systemClock,
      signingKey: loadSigningKey(dataDir),
      log,
      isInviteOnly,
    };
    await finishUpgrade(services);
    return services;
  });
}

/** For commands that work on an installation: a mistyped setting creates nothing, and nothing is migrated. */
export async function openExistingDatabase(settings: Settings): Promise<Database> {
  if (!settings.databaseUrl) requireSqliteFile(settings.dataDir);
  const db = await connect(settings, createLog(settings.logLevel));
  return closingOnFailure(db, async () => {
    const recount = db.direct.selectFrom('jobs').select('id').where('id', '=', RECOUNT_ID);
    if ((await isFromOlderRelease(db.direct)) || (await recount.executeTakeFirst())) {
      throw new SetupError('This database is from an older release. Start the server once to upgrade it.');
    }
    return db;
  });
}

/** It is given no folder and no database address, so it cannot touch real data. */
export async function openMemoryServices(logLevel: Settings['logLevel']): Promise<Services> {
  const db = openSqlite(IN_MEMORY);
  await migrate(db);
  return {
    db,
    media: memoryMediaStore(),
    clock: systemClock,
    signingKey: randomBytes(SIGNING_KEY_BYTES),
    log: createLog(logLevel),
  };
}
