import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '../../common/clock';
import type { Services } from '../../common/services';
import type { Settings } from '../../config/settings';
import { dailyFolder, utcDay } from './daily';

export const DAILY_BACKUP_COMMAND = 'daily-backup';
/** The build makes one file of the whole command. */
const PROGRAM = fileURLToPath(import.meta.url);
const AFTER_FAILURE_MS = 60 * MINUTE_MS;

/** Has the backup's process give way to the server, and end when that does. */
export function stayBehindServer(): void {
  setPriority(constants.priority.PRIORITY_LOW);
  process.once('disconnect', () => process.exit(1));
  process.channel?.unref();
}

/** In a process of its own, because checking a large database takes minutes of unbroken work. */
async function runBackup({ dataDir }: Settings, day: string, signal: AbortSignal): Promise<string> {
  signal.throwIfAborted();
  const env = { ...process.env, DATA_DIR: dataDir };
  const child = fork(PROGRAM, [DAILY_BACKUP_COMMAND, day], { env, execArgv: [], silent: true });
  const end = () => child.kill();
  signal.addEventListener('abort', end);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  const [code] = await once(child, 'close').finally(() => signal.removeEventListener('abort', end));
  if (code !== 0) throw new Error(output.trim());
  return output.trim();
}

/** Makes a backup whenever the day has none and there is an account to lose. Answers the function that stops it. */
export function keepDailyBackups({ db, clock, log }: Services, settings: Settings): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function backUpIfDue(): Promise<void> {
    const day = utcDay(clock());
    if (existsSync(dailyFolder(settings.dataDir, day))) return;
    if (!(await db.direct.selectFrom('users').select('id').limit(1).executeTakeFirst())) return;
    log.info(await runBackup(settings, day, signal));
  }

  async function work(): Promise<void> {
    while (!signal.aborted) {
      let pauseMs = MINUTE_MS;
      await backUpIfDue().catch((err: unknown) => {
        if (!signal.aborted) log.error({ err }, 'the daily backup failed');
        pauseMs = AFTER_FAILURE_MS;
      });
      await sleep(pauseMs, undefined, { signal }).catch(() => {});
    }
  }

  const working = db.engine === 'sqlite' && settings.backupDays > 0 ? work() : undefined;
  return async () => {
    stopping.abort();
    await working;
  };
}
