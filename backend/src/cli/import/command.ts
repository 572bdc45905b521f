import {
  COLUMN_ROLES,
  DATE_ORDERS,
  FILE_TOO_LARGE,
  IMPORT_LIMITS,
  caseless,
  counted,
  readingPatch,
  type Import,
} from '@fundbook/shared';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { commitImport } from '../../books/imports/commits';
import { previewFile } from '../../books/imports/previews';
import { getImport, listImportRows } from '../../books/imports/reads';
import { removePreview } from '../../books/imports/storage/sweep';
import { importJob } from '../../books/imports/writing/import-job';
import { readFundPlaces } from '../../ledger/places';
import { Refusal, SetupError } from '../../common/errors';
import type { Caller, Services } from '../../common/services';
import { loadMemberFundEvenIfHeld } from '../../ledger/fund-access';
import { printResultOf, printable } from '../installation';
import type { Progress } from '../progress';
import { previewText } from './preview-text';

interface Options {
  fund: string;
  as?: string;
  place?: string;
  commit?: true;
}

const ROWS_SHOWN = 20;
/** SQLite has one writer, and a server beside this command needs its turns. */
const PAUSE_MS = 30;

function columnsIn(text: string) {
  const pairs = text.split(',').map((pair) => {
    const [, name, number] = /^(\w+)=([1-9]\d*|none)$/.exec(pair) ?? [];
    if (!COLUMN_ROLES.some((role) => role === name))
      throw new InvalidArgumentError(
        `Write them as date=1,note=none. The names are ${COLUMN_ROLES.join(', ')}.`,
      );
    return [name, number === 'none' ? null : Number(number) - 1];
  });
  return Object.fromEntries(pairs);
}

function linesIn(text: string): number[] {
  if (!/^\d{1,9}(,\d{1,9})*$/.test(text)) throw new InvalidArgumentError('Write them as 7,12.');
  return text.split(',').map(Number);
}

function theOneNamed<T extends { id: string; name: string }>(things: T[], asked: string, what: string): T {
  const [found, ...others] = things.filter(
    ({ id, name }) => id === asked || caseless(name) === caseless(asked),
  );
  if (!found) throw new SetupError(`No ${what} has the name or id "${asked}".`);
  if (others.length > 0)
    throw new SetupError(
      `More than one ${what} has this name. Give its id: ${[found, ...others].map(({ id }) => id).join(', ')}.`,
    );
  return found;
}

async function findTarget(services: Services, options: Options) {
  const { direct } = services.db;
  const funds = await direct
    .selectFrom('funds')
    .select(['id', 'name', 'ownerId'])
    .where('memberCount', '>', 0)
    .execute();
  const fund = theOneNamed(funds, options.fund, 'fund');
  const user =
    options.as &&
    (await direct
      .selectFrom('users')
      .select('id')
      .where('identifier', '=', caseless(options.as))
      .executeTakeFirstOrThrow(() => new SetupError(`No account signs in as "${options.as}".`)));
  const caller: Caller = { ...services, address: '', sessionId: '', userId: user ? user.id : fund.ownerId };
  const placeId = options.place
    ? theOneNamed(await readFundPlaces(direct, fund.id), options.place, 'place').id
    : undefined;
  return { caller, fundId: fund.id, placeId };
}

async function commitToTheEnd(caller: Caller, { id, fundId }: Import, progress: Progress): Promise<string> {
  let result = await commitImport(caller, id);
  const { heldBy } = await loadMemberFundEvenIfHeld(caller.db.direct, caller.userId, fundId);
  for (; result.progress; result = await getImport(caller, id)) {
    progress.show('Entries', result.progress.done, result.progress.total);
    await sleep(PAUSE_MS);
    await importJob.advance(caller, heldBy ?? '', 1);
  }
  progress.clear();
  if (result.failure) throw new SetupError(`Nothing was imported. ${result.failure}`);
  return `Imported ${counted(result.adding.count, 'entry', 'entries')}. The balance is ${result.balanceAfter} ${result.currency}.`;
}

async function importFile(
  services: Services,
  path: string,
  options: Options,
  progress: Progress,
): Promise<string> {
  const { caller, fundId, placeId } = await findTarget(services, options);
  if ((await stat(path)).size > IMPORT_LIMITS.bytes) throw new SetupError(FILE_TOO_LARGE());
  const chosen = readingPatch.safeParse({ ...options, placeId });
  if (chosen.error)
    throw new SetupError(
      chosen.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
    );
  const preview = await previewFile(
    caller,
    fundId,
    async () => ({ name: basename(path), bytes: await readFile(path) }),
    chosen.data,
  );
  try {
    const first = await listImportRows(caller, preview.id, { limit: ROWS_SHOWN });
    const faulty =
      first.nextCursor &&
      (await listImportRows(caller, preview.id, {
        limit: ROWS_SHOWN,
        status: 'unreadable',
        cursor: first.nextCursor,
      }));
    console.log(previewText(preview, [...first.items, ...(faulty ? faulty.items : [])]));
    return options.commit
      ? await commitToTheEnd(caller, preview, progress)
      : 'This is a preview. Add --commit to import it.';
  } finally {
    await removePreview(services, preview);
  }
}

export function addImportCommand(program: Command, progress: Progress): void {
  program
    .command('import')
    .description('preview a CSV, TSV, XLSX or OFX file as entries of a fund, and add them')
    .argument('<file>')
    .requiredOption('--fund <name or id>', 'the fund to import into')
    .option('--commit', 'add the entries; without it nothing changes')
    .option(
      '--as <identifier>',
      "the member who records them, by what they sign in with (default: the fund's owner)",
    )
    .option('--place <name>', 'where the money is')
    .option('--sheet <name>', "a workbook's sheet, or an OFX file's account")
    .option('--encoding <name>', 'such as windows-1256')
    .option('--columns <roles>', 'counted from 1, such as date=1,amount=3,note=none', columnsIn)
    .addOption(new Option('--date-order <order>', 'of day, month and year').choices(DATE_ORDERS))
    .addOption(new Option('--decimal-mark <mark>', 'in amounts').choices(['.', ',']))
    .addOption(new Option('--positive-is <kind>', 'an amount with no minus').choices(['income', 'expense']))
    .addOption(
      new Option('--similar <action>', 'rows with the amount of an entry within 3 days').choices([
        'add',
        'skip',
      ]),
    )
    .addOption(
      new Option('--before-opening <where>', 'rows dated before the starting balance').choices([
        'inside',
        'extra',
      ]),
    )
    .option('--skip-lines <lines>', 'such as 7,12', linesIn)
    .option('--skip-unreadable', 'leave out every row that cannot be imported')
    .action((path: string, options: Options) =>
      printResultOf((services) => importFile(services, path, options, progress)).catch((error: unknown) => {
        throw error instanceof Refusal ? new SetupError(printable(error.message)) : error;
      }),
    );
}
