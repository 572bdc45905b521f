import { randomBytes, randomUUID } from 'node:crypto';
import {
  chmodSync,
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { SetupError } from '../common/errors';

export const SIGNING_KEY_BYTES = 32;

export function dataPaths(dataDir: string) {
  return {
    database: join(dataDir, 'fundbook.sqlite'),
    media: join(dataDir, 'media'),
    signingKey: join(dataDir, 'signing.key'),
    backups: join(dataDir, 'backups'),
    lock: join(dataDir, 'in-use.lock'),
    /** Exists while a restore is swapping files. */
    restoreMark: join(dataDir, 'restore-unfinished'),
  };
}

/** Makes the folder if need be, and closes it to everyone but its owner. */
export function prepareDataDir(dataDir: string): void {
  mkdirSync(dataPaths(dataDir).media, { recursive: true, mode: 0o700 });
  chmodSync(dataDir, 0o700);
}

export function requireSqliteFile(dataDir: string): void {
  if (!statSync(dataPaths(dataDir).database, { throwIfNoEntry: false })?.size) {
    throw new SetupError(`There is no Fundbook database in ${dataDir}. Set DATA_DIR to the server's folder.`);
  }
}

export function loadSigningKey(dataDir: string): Buffer {
  const file = dataPaths(dataDir).signingKey;
  if (!existsSync(file)) {
    // Linking a finished file means that processes starting together agree on one whole key.
    const draft = `${file}.${randomUUID()}`;
    writeFileSync(draft, randomBytes(SIGNING_KEY_BYTES), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  const key = readFileSync(file);
  if (key.length < SIGNING_KEY_BYTES)
    throw new SetupError(`${file} is damaged. Delete it to have a new one made.`);
  return key;
}
