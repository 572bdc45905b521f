import { randomBytes } from 'node:crypto';
import { pino } from 'pino';
import type { Database } from '../common/database/database';
import { migrate } from '../common/database/migrate';
import { openPostgres } from '../common/database/postgres';
import { IN_MEMORY, openSqlite } from '../common/database/sqlite';
import { SetupError } from '../common/errors';
import { directoryMediaStore } from '../common/media/directory-store';
import { memoryMediaStore } from '../common/media/store';
import type { Services } from '../common/services';
import { SIGNING_KEY_BYTES, dataPaths, loadSigningKey, prepareDataDir } from './data-dir';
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

const createLog = (level: Settings['logLevel']) => pino({ level, serializers: { err: describeError } });

async function migrated(db: Database): Promise<Database> {
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

export async function openServices({ dataDir, databaseUrl, logLevel }: Settings): Promise<Services> {
  const log = createLog(logLevel);
  const paths = dataPaths(dataDir);
  prepareDataDir(dataDir);
  const signingKey = loadSigningKey(dataDir);
  const db = databaseUrl
    ? await openPostgres(databaseUrl, log).catch((error: NodeJS.ErrnoException) => {
        throw new SetupError(`Cannot reach the PostgreSQL in DATABASE_URL: ${error.message || error.code}`);
      })
    : openSqlite(paths.database);
  return {
    db: await migrated(db),
    media: directoryMediaStore(paths.media),
    clock: systemClock,
    signingKey,
    log,
  };
}

/** It is given no folder and no database address, so it cannot touch real data. */
export async function openMemoryServices(logLevel: Settings['logLevel']): Promise<Services> {
  return {
    db: await migrated(openSqlite(IN_MEMORY)),
    media: memoryMediaStore(),
    clock: systemClock,
    signingKey: randomBytes(SIGNING_KEY_BYTES),
    log: createLog(logLevel),
  };
}
