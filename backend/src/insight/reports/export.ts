import {
  csvFileName,
  inLanguage,
  msg,
  signedHundredths,
  t,
  type EntryFilter,
  type Line,
} from '@fundbook/shared';
import { pastCursor } from '../../common/database/expressions';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import { Refusal } from '../../common/errors';
import type { Caller } from '../../common/services';
import { matching } from '../../ledger/entry-filter';
import { decodeRow } from '../../ledger/entry-rows';
import { loadMemberFund } from '../../ledger/fund-access';
import { csvHeading, csvLines, type CsvFile } from './csv';
import { categoryNames, memberNames } from './names';
import { loadPlaceColumns } from './place-columns';
import { spool, type Append } from './spool';

const titles = () => [
  t('Date'),
  t('Kind'),
  t('Amount'),
  t('Currency'),
  t('Category'),
  t('Beneficiary'),
  t('Member'),
  t('Invoice number'),
  t('Note'),
  t('Line items'),
  t('Recorded by'),
  t('Entry ID'),
];
/** Other requests get their turn between pieces. */
const ENTRIES_PER_PIECE = 100;
/** Each unfinished export holds a file on disk. */
export const EXPORTS_PER_USER = 4;

function describeLines(lines: Line[]): string {
  return lines.map(({ product, qty, unitPrice }) => `${product}: ${qty} × ${unitPrice}`).join(' | ');
}

async function writeEntries(
  tx: Reader,
  fund: FundRow,
  filter: EntryFilter,
  { userId, language }: Pick<Caller, 'userId' | 'language'>,
  append: Append,
): Promise<void> {
  const categories = await categoryNames(tx, fund.id);
  const people = await memberNames(tx, fund.id, language);
  const kinds = inLanguage(language, () => ({
    income: t('income|a cell in a file'),
    expense: t('expense|a cell in a file'),
  }));
  const placeColumns = await loadPlaceColumns(tx, { userId, language }, fund.id, people);
  const entries = tx
    .selectFrom('entries')
    .selectAll()
    .where(await matching(tx, fund.id, filter))
    .orderBy('date')
    .orderBy('position')
    .limit(ENTRIES_PER_PIECE);

  // The cursor takes the place of `from`, or the database may seek to `from` again for every piece.
  const matchingAnyStart = await matching(tx, fund.id, { ...filter, from: undefined });

  await append(csvHeading([...inLanguage(language, titles), ...placeColumns.titles]));
  for (let piece = entries; ;) {
    const rows = await piece.execute();
    const cells = rows
      .map(decodeRow)
      .map((row) => [
        row.date,
        kinds[row.kind],
        signedHundredths(row),
        fund.currency,
        categories.get(row.categoryId ?? '') ?? null,
        row.beneficiary,
        people.get(row.memberId) ?? null,
        row.invoiceNo,
        row.note,
        describeLines(row.lineItems),
        people.get(row.authorId) ?? null,
        row.id,
        ...placeColumns.cellsOf(row),
      ]);
    await append(csvLines(cells));
    const last = rows[ENTRIES_PER_PIECE - 1];
    if (!last) return;
    piece = entries
      .clearWhere()
      .where(matchingAnyStart)
      .where(pastCursor(['date', 'position'], 'asc', [last.date, last.position]));
  }
}

/**
 * Exports entries, oldest first, from one snapshot. They go to disk before they are sent, so a slow reader
 * holds no database connection, and one export at a time, so a connection stays free for searches.
 */
export function createExporter() {
  let lastInLine: Promise<unknown> = Promise.resolve();
  const unfinished = new Set<{ userId: string }>();

  function takeSlot(userId: string): () => void {
    if ([...unfinished].filter((slot) => slot.userId === userId).length >= EXPORTS_PER_USER) {
      const message = msg('Too many exports at once: the limit is {most}. Wait for one to finish.', {
        most: EXPORTS_PER_USER,
      });
      throw new Refusal('rate_limited', message, { retryAfterSeconds: 10 });
    }
    const slot = { userId };
    unfinished.add(slot);
    return () => unfinished.delete(slot);
  }

  return async (
    { db, userId, language }: Caller,
    fundId: string,
    filter: EntryFilter,
    isWanted: () => boolean,
  ): Promise<CsvFile> => {
    await loadMemberFund(db.direct, userId, fundId);
    const release = takeSlot(userId);
    const turn = lastInLine.then(() =>
      spool((append) =>
        db.scan(async (tx) => {
          const fund = await loadMemberFund(tx, userId, fundId);
          await writeEntries(tx, fund, filter, { userId, language }, async (text) => {
            if (!isWanted()) throw new Refusal('invalid', msg('The download was cancelled.'));
            await append(text);
          });
          return csvFileName(fund.name, filter);
        }),
      ),
    );
    lastInLine = turn.then(({ body }) => void body.once('close', release), release);
    const { result: name, body, size } = await turn;
    return { name, body, size };
  };
}
