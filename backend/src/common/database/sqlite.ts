import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { EventEmitter } from 'node:events';
import { asWriter, readSnapshot, type Database, type Reader, type Signal, type Signals } from './database';
import { waitingForLocks } from './outages';
import { connectSqlite } from './sqlite-connection.mjs';
import { sqliteDriver, threadRunner, type SqliteRunner } from './sqlite-driver';

export const IN_MEMORY = ':memory:';

/** SQLite can undo schema changes, so a migration that fails leaves nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

function kyselyOn(runners: SqliteRunner[]): Reader {
  return new Kysely({
    dialect: {
      createAdapter: () => new TransactionalAdapter(),
      createDriver: () => sqliteDriver(runners),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

export function openSqlite(file: string): Database {
  const signals: Signals = new EventEmitter();
  const main = kyselyOn([connectSqlite(file, { readonly: false })]);
  // One more thread than a user can occupy. Each starts only when those before it are busy.
  const scanners = file === IN_MEMORY ? main : kyselyOn([file, file, file].map(threadRunner));
  const writing = main.transaction().setAccessMode('read write');
  const whenUnlocked = waitingForLocks();

  return {
    engine: 'sqlite',
    signals,
    direct: main,
    read: readSnapshot(main),
    scan: readSnapshot(scanners),
    async write(work) {
      const announced: Signal[] = [];
      const result = await whenUnlocked(() =>
        writing.execute((tx) => work(asWriter(tx, 'sqlite', announced))),
      );
      for (const signal of announced) signals.emit('signal', signal);
      return result;
    },
    async close() {
      await scanners.destroy();
      await main.destroy();
    },
  };
}
