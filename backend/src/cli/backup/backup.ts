import { counted } from '@fundbook/shared';
import { chmodSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Reader } from '../../common/database/database';
import { SetupError } from '../../common/errors';
import { flushFolder, mediaPath } from '../../common/media/directory-store';
import { dataPaths, requireSqliteFile } from '../../config/data-dir';
import { shareDataDir } from '../../config/data-lock';
import { RELEASE, isFromOlderRelease } from '../../config/release';
import type { Settings } from '../../config/settings';
import type { Progress } from '../progress';
import { sqliteDamage } from '../sqlite-damage';
import { imagesInUse } from '../stored-images';
import { copySealed, flushFolders, hasContents, linkIfIntact, sealFile, withSqliteFile } from './files';
import { readManifest, writeManifest } from './manifest';

const MOST_SNAPSHOTS = 20;
const PAGES_PER_STEP = 4000;

const FOR_POSTGRES = `This server keeps its data in PostgreSQL, which has its own tool for backups:

  pg_dump --format=custom --file=fundbook.dump "$DATABASE_URL"

Copy DATA_DIR, which holds the images and the signing key, into one folder both before and after the dump.`;

type Paths = ReturnType<typeof dataPaths>;

interface Job {
  from: Paths;
  to: Paths;
  progress: Progress;
  /** Checksums of the images copied so far, by key. */
  copied: Map<string, string>;
  /** A backup on the same disk, whose images are shared instead of copied again. */
  earlier?: { media: string; checksums: Record<string, string> };
}

function imagesOf(earlier: string | undefined): Job['earlier'] {
  try {
    return earlier ? { media: dataPaths(earlier).media, checksums: readManifest(earlier).images } : undefined;
  } catch {
    // Damage to an old backup must not prevent a new one.
    return undefined;
  }
}

async function copyImage(key: string, { from, to, earlier }: Job): Promise<string | undefined> {
  const [target, checksum] = [mediaPath(to.media, key), earlier?.checksums[key]];
  if (earlier && checksum && (await linkIfIntact(mediaPath(earlier.media, key), target, checksum)))
    return checksum;
  return copySealed(mediaPath(from.media, key), target);
}

/**
 * Copies the images that one snapshot refers to, and answers those that the server has lost. Answers undefined
 * if one was deleted after the snapshot was taken, which only a newer snapshot can put right.
 */
async function copyImages(snapshot: Reader, latest: Reader, job: Job) {
  const { to, progress, copied } = job;
  const unused = new Set(copied.keys());
  const lost: string[] = [];
  let isStale = false;
  for await (const { owner, key, isStillUsed } of imagesInUse(snapshot)) {
    if (unused.delete(key)) continue;
    const checksum = await copyImage(key, job);
    if (checksum) copied.set(key, checksum);
    else if (await isStillUsed(latest)) lost.push(owner);
    else isStale = true;
    progress.show('Images copied', copied.size);
  }
  for (const key of unused) {
    rmSync(mediaPath(to.media, key));
    copied.delete(key);
  }
  return isStale ? undefined : lost;
}

/** The database is copied inside the transaction that listed the images, so both show the same moment. */
function copySnapshot(latest: Reader, target: string, job: Job): Promise<string[]> {
  return withSqliteFile(job.from.database, async (db, connection) => {
    for (let tries = 0; tries < MOST_SNAPSHOTS; tries++) {
      const lost = await db.transaction().execute(async (snapshot) => {
        const lost = await copyImages(snapshot, latest, job);
        if (!lost) return undefined;
        await connection.backup(target, {
          progress({ totalPages, remainingPages }) {
            job.progress.show('Database pages copied', totalPages - remainingPages, totalPages);
            return PAGES_PER_STEP;
          },
        });
        return lost;
      });
      if (lost) return lost;
    }
    throw new SetupError('Images kept being deleted while they were copied. No backup was made; try again.');
  });
}

async function fillFolder(folder: string, latest: Reader, job: Job): Promise<string[]> {
  const { from, to, progress, copied } = job;
  const createdAt = new Date().toISOString();
  const signingKey = await copySealed(from.signingKey, to.signingKey);
  if (!signingKey) throw new SetupError(`${from.signingKey} is missing. Start the server to have one made.`);

  const draft = `${to.database}.partial`;
  const lost = await copySnapshot(latest, draft, job);
  progress.announce('Checking the copy');
  const [damage] = await withSqliteFile(draft, sqliteDamage);
  if (damage) throw new SetupError(`The database is damaged, so no backup was made: ${damage}`);
  const database = await sealFile(draft);

  await flushFolders(folder);
  renameSync(draft, to.database);
  writeManifest(folder, {
    release: RELEASE,
    createdAt,
    database,
    signingKey,
    images: Object.fromEntries(copied),
  });
  await flushFolder(folder);
  await flushFolder(dirname(folder));
  return lost;
}

/** Runs `fill` on an empty folder, and leaves nothing behind if it fails. */
async function intoEmptyFolder<T>(folder: string, fill: () => Promise<T>): Promise<T> {
  if (hasContents(folder)) throw new SetupError(`${folder} is not empty. Name a new folder for each backup.`);
  const isNew = mkdirSync(folder, { recursive: true, mode: 0o700 }) !== undefined;
  chmodSync(folder, 0o700);
  // Of two backups started into one folder, the second fails here.
  mkdirSync(dataPaths(folder).media, { mode: 0o700 });
  try {
    return await fill();
  } catch (error) {
    for (const name of isNew ? [''] : readdirSync(folder)) rmSync(join(folder, name), { recursive: true });
    throw error;
  }
}

/** Answers how many images it holds, and the owners of those that the server has lost. */
export async function writeBackup(dataDir: string, folder: string, progress: Progress, earlier?: string) {
  requireSqliteFile(dataDir);
  const job: Job = {
    from: dataPaths(dataDir),
    to: dataPaths(folder),
    progress,
    copied: new Map(),
    earlier: imagesOf(earlier),
  };
  const release = shareDataDir(dataDir);
  const lost = await withSqliteFile(job.from.database, async (latest) => {
    // An older database is copied as it is: that is the backup to make before an upgrade.
    await isFromOlderRelease(latest);
    return intoEmptyFolder(folder, () => fillFolder(folder, latest, job));
  }).finally(release);
  return { images: job.copied.size, lost };
}

export async function backup({ dataDir, databaseUrl }: Settings, folder: string, progress: Progress) {
  if (databaseUrl) throw new SetupError(FOR_POSTGRES);
  const { images, lost } = await writeBackup(dataDir, folder, progress);
  const summary = `Backed up the database and ${counted(images, 'image')} to ${folder}.`;
  if (lost.length === 0) return summary;
  throw new SetupError(
    `${summary}\nIt can be restored, but lacks ${counted(lost.length, 'image')} that the server has lost. The check command lists them.`,
  );
}
