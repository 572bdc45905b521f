import {
  FILE_NAMES,
  dayText,
  inLanguage,
  namesOfPeople,
  sumOf,
  t,
  type Day,
  type SheetStyle,
} from '@fundbook/shared';
import { todayBy } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import type { Caller } from '../../common/services';
import { loadMemberFund } from '../../ledger/fund-access';
import { readArrears } from '../../sharing/people/reads';
import { dayCell, piecesOf, titled, type Download, type Sheet } from './files/sheet';
import { sheetFile } from './files/sheet-file';

/** Credit has a column of its own, so that the arrears add up to what is owed. */
export async function arrearsSheet(
  tx: Reader,
  fund: FundRow,
  today: Day,
  language: Caller['language'],
): Promise<Sheet> {
  const people = await readArrears(tx, fund.id, today);
  const rows = people.flatMap(({ id, charged, paid, arrears, owingSince }) =>
    charged || paid
      ? { id, owingSince, figures: [charged, paid, ...(arrears > 0n ? [arrears, 0n] : [0n, -arrears])] }
      : [],
  );
  const totals = [0, 1, 2, 3].map((column) => sumOf(rows.map(({ figures }) => figures[column] ?? 0n)));
  return inLanguage(language, () => {
    const names = namesOfPeople(people);
    return {
      ...titled(fund.name, t('Arrears'), dayText(today), fund.currency),
      headings: [t('Name'), t('Charged'), t('Paid'), t('Arrears'), t('Credit'), t('Owing since')],
      pieces: piecesOf(rows, ({ id, figures, owingSince }) => [
        names.get(id) ?? '',
        ...figures,
        dayCell(owingSince),
      ]),
      totals: [[t('Total'), ...totals, null]],
      facts: [
        [t('Currency'), fund.currency],
        [t('As of'), dayCell(today)],
        [t('Fund'), fund.name],
      ],
    };
  });
}

export function exportArrears(
  { db, userId, language, clock }: Caller,
  fundId: string,
  { today = todayBy(clock), ...style }: SheetStyle & { today?: Day | undefined },
): Promise<Download> {
  return sheetFile(style, (take) =>
    db.scan(async (tx) => {
      const fund = await loadMemberFund(tx, userId, fundId);
      return take(FILE_NAMES.arrears(fund.name, today), await arrearsSheet(tx, fund, today, language));
    }),
  );
}
