import { LIMITS, msg, type DayRange } from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import { invalidField } from '../../common/errors';
import { matching } from '../../ledger/entry-filter';
import { SUMS, sumsOf, totalsWithin } from '../../ledger/totals/kept-totals';

export const tooManyLines = (field: string) =>
  invalidField(
    field,
    msg('A statement lists at most {most, number} lines. Choose fewer days, or export the entries.', {
      most: LIMITS.statementLines,
    }),
  );

export async function countEntries(tx: Reader, fundId: string, range: DayRange): Promise<number> {
  const sums = sumsOf(await totalsWithin(tx, fundId, 'place', range).select(SUMS).executeTakeFirstOrThrow());
  return sums.incomeCount + sums.expenseCount;
}

/** Oldest first. Too many are refused before any is read. */
export async function readListedEntries(tx: Reader, fundId: string, range: DayRange) {
  if ((await countEntries(tx, fundId, range)) > LIMITS.statementLines) throw tooManyLines('entries');
  return tx
    .selectFrom('entries')
    .select(['fundId', 'position', 'date', 'kind', 'amount', 'nature', 'placeId', 'otherSide'])
    .select(['categoryId', 'memberId', 'beneficiary', 'invoiceNo', 'note'])
    .where(await matching(tx, fundId, range))
    .orderBy('date')
    .orderBy('position')
    .execute();
}

export type ListedEntry = Awaited<ReturnType<typeof readListedEntries>>[number];
