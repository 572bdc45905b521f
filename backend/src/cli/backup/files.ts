import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { createHash } from 'node:crypto';
import { createReadStream, existsSync, readdirSync } from 'node:fs';
import { chmod, copyFile, link, mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Reader } from '../../common/database/database';
import { flushFolder } from '../../common/media/directory-store';

export const hasContents = (folder: string) => existsSync(folder) && readdirSync(folder).length > 0;

/** Closes a new file to other users and makes it durable. Answers the SHA-256 of what was written. */
export async function sealFile(path: string): Promise<string> {
  await chmod(path, 0o600);
  const handle = await open(path, 'r+');
  await handle.sync().finally(() => handle.close());
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path, { highWaterMark: 1 << 20 })) hash.update(chunk);
  return hash.digest('hex');
}

/** Answers the copy's SHA-256, or undefined if there is no such file to copy. */
export async function copySealed(from: string, to: string): Promise<string | undefined> {
  await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  try {
    await copyFile(from, to);
  } catch (error) {
    if (existsSync(from)) throw error;
    return undefined;
  }
  return sealFile(to);
}

/** Gives a file a second name, unless it is damaged or the disk has no hard links. Answers whether it did. */
export async function linkIfIntact(from: string, to: string, checksum: string): Promise<boolean> {
  await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  const found = await link(from, to).then(
    () => sealFile(to),
    () => undefined,
  );
  if (found !== checksum) await rm(to, { force: true });
  return found === checksum;
}

export async function flushFolders(root: string): Promise<void> {
  for (const entry of readdirSync(root, { withFileTypes: true })) {
    if (entry.isDirectory()) await flushFolders(join(root, entry.name));
  }
  await flushFolder(root);
}

/** Opens a SQLite file as it is, with the driver's own connection for what SQL cannot do. */
export async function withSqliteFile<T>(
  path: string,
  work: (db: Reader, connection: Sqlite.Database) => Promise<T>,
): Promise<T> {
  const connection = new Sqlite(path, { fileMustExist: true, timeout: 10_000 });
  try {
    return await work(new Kysely({ dialect: new SqliteDialect({ database: connection }) }), connection);
  } finally {
    connection.close();
  }
}
