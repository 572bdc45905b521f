import { counted } from '@fundbook/shared';
import { sql } from 'kysely';
import { randomInt } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Reader } from '../../common/database/database';
import { SetupError } from '../../common/errors';
import { flushFolder, mediaPath } from '../../common/media/directory-store';
import { dataPaths, prepareDataDir } from '../../config/data-dir';
import { lockDataDir } from '../../config/data-lock';
import { isFromOlderRelease } from '../../config/release';
import type { Settings } from '../../config/settings';
import type { Progress } from '../progress';
import { copySealed, flushFolders, hasContents, withSqliteFile } from './files';
import { MANIFEST, readManifest, type Manifest } from './manifest';

const FOR_POSTGRES = `This server keeps its data in PostgreSQL. Stop it, and load your dump into an empty database:

  pg_restore --single-transaction --no-owner --dbname="$DATABASE_URL" fundbook.dump
  psql "$DATABASE_URL" -c 'update funds set revision = revision + 1000000'

Then put back your copy of DATA_DIR, which holds the images and the signing key.`;

type Move = [from: string, to: string];

/**
 * Devices have seen revisions made after the backup. If those numbers came round again, a device would keep
 * entries that no longer exist. The leap is random so that restoring one backup twice repeats none either.
 */
async function skipLostRevisions(db: Reader): Promise<void> {
  await sql`pragma synchronous = full`.execute(db);
  await db
    .updateTable('funds')
    .set({ revision: sql`revision + ${randomInt(1_000_000, 2_000_000)}` })
    .execute();
}

/** Copies the backup next to its final place, and checks what arrived. */
async function stage(folder: string, manifest: Manifest, staging: string, progress: Progress): Promise<void> {
  const [from, to] = [dataPaths(folder), dataPaths(staging)];
  async function copyChecked(source: string, target: string, expected: string) {
    const checksum = await copySealed(source, target);
    if (checksum === expected) return;
    const fault = checksum ? 'damaged' : 'missing';
    throw new SetupError(`This backup cannot be used: ${source} is ${fault}. Nothing was changed.`);
  }

  rmSync(staging, { recursive: true, force: true });
  mkdirSync(to.media, { recursive: true, mode: 0o700 });
  await copyChecked(from.signingKey, to.signingKey, manifest.signingKey);
  const images = Object.entries(manifest.images);
  for (const [index, [key, checksum]] of images.entries()) {
    progress.show('Images copied', index, images.length);
    await copyChecked(mediaPath(from.media, key), mediaPath(to.media, key), checksum);
  }
  const tick = setInterval(() => progress.announce('Copying the database'), 2000);
  await copyChecked(from.database, to.database, manifest.database).finally(() => clearInterval(tick));
  await withSqliteFile(to.database, async (db) => {
    // The server upgrades an older database when it starts.
    await isFromOlderRelease(db);
    await skipLostRevisions(db);
  });
  await flushFolders(staging);
}

function movesBetween(from: string, to: string): Move[] {
  const { media, signingKey, database } = dataPaths(from);
  return [media, signingKey, database, `${database}-wal`, `${database}-shm`]
    .filter((path) => existsSync(path))
    .map((path) => [path, join(to, basename(path))]);
}

/** Makes all the moves or none. If the process dies between two, the mark keeps servers off the half-made folder. */
async function swap(dataDir: string, moves: Move[]): Promise<void> {
  const { restoreMark } = dataPaths(dataDir);
  const wasMarked = existsSync(restoreMark);
  writeFileSync(restoreMark, '');
  await flushFolder(dataDir);
  const made: Move[] = [];
  try {
    for (const move of moves) {
      renameSync(...move);
      made.unshift(move);
    }
  } catch (error) {
    for (const [from, to] of made) renameSync(to, from);
    if (!wasMarked) rmSync(restoreMark);
    throw error;
  }
  await flushFolder(dataDir);
  rmSync(restoreMark);
}

export async function restore(
  { dataDir, databaseUrl }: Settings,
  folder: string,
  { replace = false },
  progress: Progress,
): Promise<string> {
  if (databaseUrl) throw new SetupError(FOR_POSTGRES);
  const manifest = readManifest(folder);
  if (existsSync(join(dataDir, MANIFEST))) {
    throw new SetupError(`${dataDir} is itself a backup. Set DATA_DIR to the server's folder.`);
  }
  prepareDataDir(dataDir);
  const release = lockDataDir(dataDir);
  const staging = join(dataDir, 'restore-copy');
  try {
    const { database, media, restoreMark } = dataPaths(dataDir);
    const holdsData = existsSync(database) || hasContents(media) || existsSync(restoreMark);
    if (holdsData && !replace) {
      throw new SetupError(
        `${dataDir} already holds data. Add --replace to set it aside, or set DATA_DIR to a new folder.`,
      );
    }
    await stage(folder, manifest, staging, progress);
    const day = new Date().toISOString().slice(0, 10);
    const aside = mkdtempSync(holdsData ? join(dataDir, `replaced-${day}-`) : join(staging, 'unused-'));
    await swap(dataDir, [...movesBetween(dataDir, aside), ...movesBetween(staging, dataDir)]);

    const images = counted(Object.keys(manifest.images).length, 'image');
    const summary = `Restored the backup of ${manifest.createdAt}, with ${images}, into ${dataDir}.`;
    return holdsData ? `${summary}\nThe data that was there is now in ${aside}` : summary;
  } finally {
    rmSync(staging, { recursive: true, force: true });
    release();
  }
}
