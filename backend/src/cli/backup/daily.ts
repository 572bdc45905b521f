import {
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  statfsSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { SetupError } from '../../common/errors';
import { flushFolder, mediaPath } from '../../common/media/directory-store';
import { dataPaths } from '../../config/data-dir';
import type { Settings } from '../../config/settings';
import { check } from '../check/check';
import type { Progress } from '../progress';
import { imagesInUse } from '../stored-images';
import { writeBackup } from './backup';
import { sealFile, withSqliteFile } from './files';
import { readManifest } from './manifest';

/** In a backup that can be restored, but whose books or images did not pass the check. */
const PROBLEMS = 'problems.txt';
/** What a backup leaves free for the entries of the day. */
const SPARE_BYTES = 100 * 2 ** 20;

export const utcDay = (instant: Date): string => instant.toISOString().slice(0, 10);

export const dailyFolder = (dataDir: string, day: string): string => join(dataPaths(dataDir).backups, day);

/** Those dated after today were made by a clock that was ahead, and count as the oldest. */
function newestFirst(dataDir: string, today: string): string[] {
  const days = readdirSync(dataPaths(dataDir).backups)
    .filter((name) => /^\d{4}-\d\d-\d\d$/.test(name))
    .sort()
    .reverse();
  return [...days.filter((day) => day <= today), ...days.filter((day) => day > today)].map((day) =>
    dailyFolder(dataDir, day),
  );
}

/** A backup must never be what fills the disk. */
async function requireRoom(dataDir: string, earlier: string | undefined): Promise<void> {
  const { database, media, backups } = dataPaths(dataDir);
  const sizeOf = (path: string) => statSync(path, { throwIfNoEntry: false })?.size ?? 0;
  let needed = SPARE_BYTES + sizeOf(database) + sizeOf(`${database}-wal`);
  await withSqliteFile(database, async (db) => {
    for await (const { key } of imagesInUse(db)) {
      if (!earlier || !existsSync(mediaPath(dataPaths(earlier).media, key)))
        needed += sizeOf(mediaPath(media, key));
    }
  });
  const { bavail, bsize } = statfsSync(backups);
  if (bavail * bsize < needed)
    throw new SetupError(
      `No backup was made: it needs ${Math.ceil(needed / 2 ** 20)} MB free in ${backups}.`,
    );
}

/** Checks the copy as if it were an installation. Answers what is wrong with its books, if anything is. */
async function problemsIn(
  folder: string,
  settings: Settings,
  progress: Progress,
): Promise<string | undefined> {
  const { lock, database } = dataPaths(folder);
  let problems;
  try {
    await check({ ...settings, dataDir: folder }, progress);
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    problems = error.message;
  }
  rmSync(lock);
  if ((await sealFile(database)) !== readManifest(folder).database)
    throw new SetupError('No backup was made: the copy did not read back as it was written.');
  return problems;
}

/** The newest one without problems stays, however old it is. */
function removeSurplus(folders: string[], kept: number): void {
  const sound = folders.find((folder) => !existsSync(join(folder, PROBLEMS)));
  for (const folder of folders.slice(kept)) if (folder !== sound) rmSync(folder, { recursive: true });
}

/** A backup gets its day's name only once it is whole and checked, and only then do older ones go. */
export async function dailyBackup(settings: Settings, today: string, progress: Progress): Promise<string> {
  const { dataDir, backupDays } = settings;
  const { backups } = dataPaths(dataDir);
  const [folder, unfinished] = [dailyFolder(dataDir, today), join(backups, '.unfinished')];
  // The backup of a server that was killed may still be writing for a moment.
  const draft = join(unfinished, String(process.pid));
  rmSync(unfinished, { recursive: true, force: true });
  mkdirSync(backups, { recursive: true, mode: 0o700 });
  const [earlier] = newestFirst(dataDir, today);
  await requireRoom(dataDir, earlier);
  try {
    await writeBackup(dataDir, draft, progress, earlier);
    const problems = await problemsIn(draft, settings, progress);
    if (problems) writeFileSync(join(draft, PROBLEMS), `${problems}\n`, { mode: 0o600, flush: true });
    renameSync(draft, folder);
    await flushFolder(backups);
    removeSurplus(newestFirst(dataDir, today), backupDays);
    if (problems) throw new SetupError(`${folder} was made, but did not pass its check. ${problems}`);
    return `Backed up to ${folder}, and checked the copy.`;
  } finally {
    rmSync(unfinished, { recursive: true, force: true });
  }
}
