import { arrearsFileName, inLanguage, namesOfPeople, sumOf, t } from '@fundbook/shared';
import { Readable } from 'node:stream';
import type { Caller } from '../../common/services';
import { loadMemberFund } from '../../ledger/fund-access';
import { readArrears, todayBy } from '../../sharing/people/reads';
import { csvHeading, csvLines, type CsvFile } from './csv';

/** Credit has a column of its own, so that the arrears add up to what is owed. */
export function exportArrears(
  { db, userId, language, clock }: Caller,
  fundId: string,
  today = todayBy(clock),
): Promise<CsvFile> {
  return db.scan(async (tx) => {
    const fund = await loadMemberFund(tx, userId, fundId);
    const people = await readArrears(tx, fundId, today);
    const rows = people.flatMap(({ id, charged, paid, arrears, owingSince }) =>
      charged || paid
        ? { id, owingSince, figures: [charged, paid, ...(arrears > 0n ? [arrears, 0n] : [0n, -arrears])] }
        : [],
    );
    const totals = [0, 1, 2, 3].map((column) => sumOf(rows.map(({ figures }) => figures[column] ?? 0n)));
    const about = [fund.currency, today, fund.name];
    const text = inLanguage(language, () => {
      const names = namesOfPeople(people);
      return (
        csvHeading([
          t('Name'),
          t('Charged'),
          t('Paid'),
          t('Arrears'),
          t('Credit'),
          t('Owing since'),
          t('Currency'),
          t('As of'),
          t('Fund'),
        ]) +
        csvLines([
          ...rows.map(({ id, figures, owingSince }) => [
            names.get(id) ?? '',
            ...figures,
            owingSince,
            ...about,
          ]),
          [t('Total'), ...totals, null, ...about],
        ])
      );
    });
    const bytes = Buffer.from(text);
    return { name: arrearsFileName(fund.name, today), body: Readable.from(bytes), size: bytes.length };
  });
}
