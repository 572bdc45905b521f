#!/usr/bin/env node
import { Command } from 'commander';
import { resolve } from 'node:path';
import { SetupError } from '../common/errors';
import { RELEASE } from '../config/release';
import { describeSettings, readSettings } from '../config/settings';
import { backup } from './backup/backup';
import { dailyBackup } from './backup/daily';
import { restore } from './backup/restore';
import { DAILY_BACKUP_COMMAND, stayBehindServer } from './backup/schedule';
import { check } from './check/check';
import { copyTo } from './copy/copy-to';
import { demo } from './demo';
import { addImportCommand } from './import/command';
import { NO_PROGRESS, createProgress } from './progress';
import { addReviewCommand } from './review';
import { serve } from './serve';

const settings = () => readSettings(process.env);
const progress = createProgress();
const summarise = async (run: Promise<string>) => console.log(await run.finally(progress.clear));

const program = new Command('fundbook')
  .description('The Fundbook server and the commands that look after its data.')
  .version(RELEASE)
  .addHelpText('after', ['\nSettings, from the environment:', ...describeSettings()].join('\n  '));

program
  .command('serve')
  .description('serve the API and the web app (the default)')
  .action(() => serve(settings()));

program
  .command('demo')
  .description('serve sample funds from memory, for a look around')
  .action(() => demo(settings()));

program
  .command('check')
  .description('recompute every balance and total, and look for missing images')
  .action(() => summarise(check(settings(), progress)));

program
  .command('backup')
  .description('copy the SQLite database, images and signing key, even while the server runs')
  .argument('<folder>', 'a new or empty folder')
  .action((folder: string) => summarise(backup(settings(), resolve(folder), progress)));

program
  .command('restore')
  .description('check a backup and put it into DATA_DIR, with the server stopped')
  .argument('<folder>', 'a folder made by the backup command')
  .option('--replace', 'set aside the data that DATA_DIR holds now')
  .action((folder: string, options: { replace?: true }) =>
    summarise(restore(settings(), resolve(folder), options, progress)),
  );
program
  .command('copy-to')
  .description('copy the SQLite database into an empty PostgreSQL one, with the server stopped')
  .argument('<postgres-url>', 'such as postgres://fundbook@127.0.0.1/fundbook')
  .action((url: string) => summarise(copyTo(settings(), url, progress)));

program
  .command(DAILY_BACKUP_COMMAND, { hidden: true })
  .argument('<day>')
  .hook('preAction', stayBehindServer)
  .action((day: string) => summarise(dailyBackup(settings(), day, NO_PROGRESS)));

addImportCommand(program, progress);
addReviewCommand(program);

/** A full disk or a damaged file is no fault in the program, so a stack would only hide the message. */
function messageForOperator(error: unknown): string | undefined {
  if (error instanceof SetupError) return error.message;
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  if (code?.startsWith('SQLITE_')) return `Cannot use the database: ${message} (${code})`;
  return syscall && message;
}

try {
  // Commander's own default command would take a mistyped command for an argument.
  await program.parseAsync(process.argv.length > 2 ? process.argv : [...process.argv, 'serve']);
} catch (error) {
  const message = messageForOperator(error);
  if (!message) throw error;
  console.error(message);
  process.exitCode = 1;
}
