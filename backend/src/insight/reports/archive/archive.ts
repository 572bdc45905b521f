import {
  FILE_NAMES,
  dayText,
  fundSchema,
  inLanguage,
  reconciliationSchema,
  t,
  toAmount,
  withoutDirectionMarks,
  type Day,
  type FundParts,
  type SheetStyle,
} from '@fundbook/shared';
import { Readable } from 'node:stream';
import { toFund } from '../../../books/funds/service';
import type { Reader } from '../../../common/database/database';
import type { Caller } from '../../../common/services';
import { loadMemberFund, requirePermission } from '../../../ledger/fund-access';
import { todayBy } from '../../../common/clock';
import { entriesSheet, fitsWorkbook } from '../export';
import { writeCsv } from '../files/csv';
import type { Download, Sheet } from '../files/sheet';
import { spool, type Append } from '../files/spool';
import type { Turn } from '../files/turns';
import { TooLargeForWorkbook, makeWorkbook, packSheet, type PackedSheet } from '../files/workbook';
import { writeActivity } from './activity';
import { bookSheets } from './books';
import { readReceiptFiles, receiptsSheet } from './receipts';
import { zipOf, type ZipPart } from './zip';

/** Reads a fund's lists, as the feed gives them to devices. */
export type PartsReader = (tx: Reader, fundId: string) => Promise<FundParts>;

type ArchiveTurn = Turn & { readParts: PartsReader };
type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;

/** The other files hold all that the workbooks do, so one that would be too large is left out. */
function leaveOutIfTooLarge(error: unknown): undefined {
  if (!(error instanceof TooLargeForWorkbook)) throw error;
}

async function readReconciliations(tx: Reader, fundId: string) {
  const rows = await tx
    .selectFrom('reconciliations')
    .selectAll()
    .where('fundId', '=', fundId)
    .orderBy('revision')
    .execute();
  return rows.map((row) => reconciliationSchema.parse({ ...row, balance: toAmount(row.balance) }));
}

/** Reads all that the archive needs of the database. Each file is added to `files` as it is made. */
async function takeSnapshot(
  tx: Reader,
  caller: Caller,
  fundId: string,
  { today, ...style }: SheetStyle & { today: Day },
  turn: ArchiveTurn,
  files: ZipPart[],
) {
  const fund = await loadMemberFund(tx, caller.userId, fundId);
  requirePermission('exportEverything', fund);
  const lists = {
    ...(await turn.readParts(tx, fundId)),
    reconciliations: await readReconciliations(tx, fundId),
  };
  const receipts = await readReceiptFiles(tx, fundId);
  const entries = (deleted: boolean) => entriesSheet(tx, fund, { deleted }, caller, turn);

  const addText = async (name: string, fill: (append: Append) => Promise<void>) =>
    files.push([name, (await spool(fill)).body]);
  const addCsv = (name: string, sheet: Sheet) => addText(name, (append) => writeCsv(sheet, style, append));
  await addCsv('entries.csv', await entries(false));
  await addCsv('deleted-entries.csv', await entries(true));
  await addCsv('receipts.csv', receiptsSheet(fund, receipts, caller.language));
  await addText('activity.jsonl', (append) => writeActivity(tx, fundId, turn, append));
  await addText('fund.json', (append) =>
    append(JSON.stringify({ format: 1, fund: fundSchema.parse(toFund(fund)), ...lists }, null, 1)),
  );

  const pack = (sheets: Sheet[]) => Promise.all(sheets.map(packSheet)).catch(leaveOutIfTooLarge);
  const workbooks: Record<string, PackedSheet[] | undefined> = {
    'entries.xlsx': (await fitsWorkbook(tx, fundId, {})) ? await pack([await entries(false)]) : undefined,
    'books.xlsx': await pack(await bookSheets(tx, fund, lists, today, caller.language)),
  };
  return { fund, today, receipts, workbooks };
}

function readMe(
  { fund, today }: Pick<Snapshot, 'fund' | 'today'>,
  names: string[],
  missing: string[],
): string {
  const about = {
    'entries.xlsx': t('Every entry. Import it into a new fund to go on from here.'),
    'entries.csv': t('Every entry, as CSV. It can be imported too.'),
    'books.xlsx': t('Reports, places, reconciliations, dues and arrears.'),
    'receipts.csv': t('The entry of each file in the receipts folder.'),
    'deleted-entries.csv': t('Deleted entries, which count in no total.'),
    'activity.jsonl': t('Who changed what and when, for programs.'),
    'fund.json': t('The fund’s settings and lists, for programs.'),
  };
  const lines = [
    t('The books of {fund}, exported from Fundbook on {day}', { fund: fund.name, day: dayText(today) }),
    ...Object.entries(about).flatMap(([name, text]) => (names.includes(name) ? ['', name, `  ${text}`] : [])),
    ...(missing.length > 0 ? ['', t('The server no longer has these receipts:'), ...missing] : []),
  ];
  return `\ufeff${withoutDirectionMarks(lines.join('\r\n'))}\r\n`;
}

/** The books are one snapshot. Receipts never change, so they are read as the archive is sent. */
export async function exportArchive(
  caller: Caller,
  fundId: string,
  { today = todayBy(caller.clock), ...style }: SheetStyle & { today?: Day | undefined },
  turn: ArchiveTurn,
): Promise<Download> {
  const { db, userId, media, language } = caller;
  requirePermission('exportEverything', await loadMemberFund(db.direct, userId, fundId));
  const files: ZipPart[] = [];
  const closeFiles = () => files.forEach(([, content]) => content instanceof Readable && content.destroy());

  async function* parts({ receipts, ...snapshot }: Omit<Snapshot, 'workbooks'>): AsyncGenerator<ZipPart> {
    yield* files;
    const missing: string[] = [];
    for (const { path, storageKey } of receipts) {
      const bytes = await media.get(storageKey);
      if (bytes) yield [path, bytes];
      else missing.push(path);
    }
    const names = files.map(([name]) => name);
    yield ['README.txt', Buffer.from(inLanguage(language, () => readMe(snapshot, names, missing)))];
  }

  return turn.inLine(userId, async () => {
    try {
      const { workbooks, ...snapshot } = await db.scan((tx) =>
        takeSnapshot(tx, caller, fundId, { today, ...style }, turn, files),
      );
      for (const [name, sheets] of Object.entries(workbooks)) {
        const bytes = sheets && (await makeWorkbook(sheets).catch(leaveOutIfTooLarge));
        if (bytes) files.push([name, bytes]);
      }
      const body = zipOf(parts(snapshot)).once('close', closeFiles);
      return { name: FILE_NAMES.archive(snapshot.fund.name, today), ending: 'zip', body };
    } catch (error) {
      closeFiles();
      throw error;
    }
  });
}
