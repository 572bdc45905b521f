// Node has no file locks, so an empty SQLite file lends its own. The system frees them however a process ends.
import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { SetupError } from '../common/errors';
import { dataPaths } from './data-dir';

type Release = () => void;

function lock(dataDir: string, statements: string, whenBusy: string): Release {
  const file = new Sqlite(dataPaths(dataDir).lock, { timeout: 0 });
  try {
    file.exec(statements);
  } catch (error) {
    file.close();
    throw error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY'
      ? new SetupError(whenBusy)
      : error;
  }
  return () => void file.close();
}

/** Held by every process that has the SQLite database open. */
export function shareDataDir(dataDir: string): Release {
  const release = lock(
    dataDir,
    'begin; select count(*) from sqlite_master',
    `A backup is being restored into ${dataDir}. Try again when that has finished.`,
  );
  if (!existsSync(dataPaths(dataDir).restoreMark)) return release;
  release();
  throw new SetupError(`A restore into ${dataDir} was cut short. Run it again, with --replace.`);
}

export function lockDataDir(dataDir: string): Release {
  return lock(
    dataDir,
    'pragma journal_mode = memory; begin exclusive',
    `A Fundbook server or command is using ${dataDir}. Stop it first.`,
  );
}
