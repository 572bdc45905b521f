import { inLanguage, sharesWithAmounts, signedHundredths, t } from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import type { EntryRow, FundRow } from '../../common/database/tables';
import type { Caller } from '../../common/services';
import { decodeRow } from '../../ledger/entry-rows';
import {
  PLAIN_COLUMNS,
  SHEET_COLUMNS,
  SHEET_WORDS,
  linesToCell,
  namedToCell,
  pocketName,
  type SheetColumn,
} from '../../ledger/entry-sheet';
import { fundsOf } from '../../ledger/fund-access';
import { readFundPlaces } from '../../ledger/places';
import type { Cell } from './files/sheet';
import { categoryNames, memberNames } from './names';

/** A total keeps its row after its entries are deleted, so this holds for those too. */
async function usesPlaces(tx: Reader, fundId: string): Promise<boolean> {
  const total = await tx
    .selectFrom('totals')
    .select('key')
    .where('fundId', '=', fundId)
    .where('dimension', 'in', ['place', 'opening', 'move'])
    .where('grain', '=', 'year')
    .where((row) => row('dimension', '!=', 'place').or('key', '!=', fundId))
    .limit(1)
    .executeTakeFirst();
  return total !== undefined;
}

async function usesShares(tx: Reader, fundId: string): Promise<boolean> {
  const totals = tx
    .selectFrom('totals')
    .select('key')
    .where('fundId', '=', fundId)
    .where('dimension', '=', 'share');
  return (await totals.limit(1).executeTakeFirst()) !== undefined;
}

async function columnsOf(tx: Reader, fundId: string) {
  if (await usesShares(tx, fundId)) return SHEET_COLUMNS;
  return (await usesPlaces(tx, fundId)) ? SHEET_COLUMNS.filter(([name]) => name !== 'shares') : PLAIN_COLUMNS;
}

/** The titles of a fund's sheet, and each entry's cells. A fund with no use for places or shares has no columns for them. */
export async function loadSheet(
  tx: Reader,
  fund: FundRow,
  { userId, language }: Pick<Caller, 'userId' | 'language'>,
) {
  const categories = await categoryNames(tx, fund.id);
  const people = await memberNames(tx, fund.id, language);
  const places = new Map((await readFundPlaces(tx, fund.id)).map(({ id, name }) => [id, name]));
  const words = inLanguage(
    language,
    () => new Map(Object.entries(SHEET_WORDS).map(([key, word]) => [key, word()])),
  );
  const ownFunds = new Map((await fundsOf(tx, userId).execute()).map(({ id, name }) => [id, name]));
  const anotherFund = inLanguage(language, () => t('Another fund'));
  for (const [id, name] of people)
    places.set(
      id,
      inLanguage(language, () => pocketName(name)),
    );
  const columns = await columnsOf(tx, fund.id);

  function cellsOf(row: EntryRow): Cell[] {
    const entry = decodeRow(row);
    const { otherSide } = entry;
    const cells: Record<SheetColumn, Cell | undefined> = {
      id: entry.id,
      beneficiary: entry.beneficiary,
      invoiceNo: entry.invoiceNo,
      note: entry.note,
      date: { day: entry.date },
      kind: words.get(entry.kind),
      amount: signedHundredths(entry),
      currency: fund.currency,
      category: categories.get(entry.categoryId ?? ''),
      member: people.get(entry.memberId),
      lineItems: linesToCell(entry.lineItems),
      shares: namedToCell(
        sharesWithAmounts(entry).map(({ personId, amount }) => ({
          name: people.get(personId) ?? '',
          value: amount,
        })),
      ),
      author: people.get(entry.authorId),
      nature: words.get(entry.nature),
      place: places.get(entry.placeId),
      otherSide:
        otherSide &&
        (otherSide.fundId === fund.id
          ? places.get(otherSide.placeId)
          : (ownFunds.get(otherSide.fundId) ?? anotherFund)),
    };
    return columns.map(([name]) => cells[name] ?? null);
  }
  return { titles: inLanguage(language, () => columns.map(([, title]) => title())), cellsOf };
}
