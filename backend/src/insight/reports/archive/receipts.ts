import { fileWords, inLanguage, t } from '@fundbook/shared';
import { extname } from 'node:path';
import type { Reader } from '../../../common/database/database';
import type { FundRow } from '../../../common/database/tables';
import type { Caller } from '../../../common/services';
import { dayCell, piecesOf, titled, type Sheet } from '../files/sheet';

/**
 * Each with a name that sorts by date and says what it is for, such as "receipts/2027-01-05-Harbour-Gas-1.pdf".
 * An unpaid bill's has no entry yet, and its `entryId` is the bill's.
 */
export async function readReceiptFiles(tx: Reader, fundId: string) {
  const rows = await tx
    .selectFrom('receipts')
    .leftJoin('entries', 'entries.id', 'receipts.entryId')
    .select(['storageKey', 'entryId', 'date', 'kind', 'amount', 'beneficiary', 'deleted'])
    .where('receipts.fundId', '=', fundId)
    .orderBy('date')
    .orderBy('position')
    .orderBy('receipts.revision')
    .execute();
  // Numbered through each day, so that no two names are alike on a disk that ignores case or accents.
  let number = 0;
  return rows.map((row, index) => {
    number = row.date === rows[index - 1]?.date ? number + 1 : 1;
    const name = [row.date ?? 'unpaid-bill', fileWords(row.beneficiary ?? ''), number]
      .filter(Boolean)
      .join('-');
    return { ...row, path: `receipts/${row.deleted ? 'deleted/' : ''}${name}${extname(row.storageKey)}` };
  });
}

export type ReceiptFile = Awaited<ReturnType<typeof readReceiptFiles>>[number];

export const receiptsSheet = (fund: FundRow, files: ReceiptFile[], language: Caller['language']): Sheet =>
  inLanguage(language, () => ({
    ...titled(fund.name, t('Receipts')),
    headings: [t('File'), t('Date'), t('Amount'), t('Beneficiary'), t('Entry ID')],
    pieces: piecesOf(files, ({ path, date, kind, amount, beneficiary, entryId }) => [
      path,
      dayCell(date),
      amount && (kind === 'income' ? amount : -amount),
      beneficiary,
      entryId,
    ]),
  }));
