import {
  inLanguage,
  namesOfPeople,
  t,
  toHundredths,
  type Day,
  type FundParts,
  type Interval,
  type Reconciliation,
} from '@fundbook/shared';
import type { Reader } from '../../../common/database/database';
import type { FundRow } from '../../../common/database/tables';
import type { Caller } from '../../../common/services';
import { pocketName } from '../../../ledger/entry-sheet';
import { readPlaces } from '../../../ledger/places';
import { arrearsSheet } from '../arrears';
import { dayCell, piecesOf, titled, type Cell, type Sheet } from '../files/sheet';
import { reportSheet } from '../report-files';

/** What stands beside a fund's entries. A list that the fund has no use for is left out. */
export async function bookSheets(
  tx: Reader,
  fund: FundRow,
  { people, duesPlans, charges, reconciliations }: FundParts & { reconciliations: Reconciliation[] },
  today: Day,
  language: Caller['language'],
): Promise<Sheet[]> {
  const places = await readPlaces(tx, fund.id);
  const lists = inLanguage(language, () => {
    const names = namesOfPeople(people);
    const intervals: Record<Interval, string> = {
      week: t('Weekly'),
      month: t('Monthly'),
      quarter: t('Quarterly'),
      year: t('Yearly'),
    };
    const list = (name: string, headings: string[], rows: Cell[][]): Sheet[] =>
      rows.length > 0
        ? [{ ...titled(fund.name, name, fund.currency), headings, pieces: piecesOf(rows, (cells) => cells) }]
        : [];
    const perPerson = ({ personIds, amount }: { personIds: string[]; amount: string }, ...rest: Cell[]) =>
      personIds.map((id): Cell[] => [names.get(id) ?? null, toHundredths(amount), ...rest]);
    return [
      ...list(
        t('Places'),
        [t('Place'), t('Balance')],
        places.map(({ name, isPocket, balance }) => [
          isPocket ? pocketName(name) : name,
          toHundredths(balance),
        ]),
      ),
      ...list(
        t('Reconciliations'),
        [t('Place'), t('Date'), t('Balance')],
        reconciliations.map(({ placeId, date, balance }) => [
          places.find(({ id }) => id === placeId)?.name ?? null,
          dayCell(date),
          toHundredths(balance),
        ]),
      ),
      ...list(
        t('Dues'),
        [t('Name'), t('Amount'), t('Dues'), t('How often'), t('From'), t('Dues end on')],
        duesPlans.flatMap(({ name, every, startsOn, endsOn, rates }) =>
          rates.flatMap((rate) =>
            perPerson(rate, name, intervals[every], dayCell(rate.from ?? startsOn), dayCell(endsOn)),
          ),
        ),
      ),
      ...list(
        t('One-off charges'),
        [t('Name'), t('Amount'), t('Description'), t('Date')],
        charges.flatMap(({ label, date, lines }) =>
          lines.flatMap((line) => perPerson(line, label, dayCell(date))),
        ),
      ),
    ];
  });
  return [
    await reportSheet(tx, fund, { group: 'category' }, language),
    await reportSheet(tx, fund, { group: 'month' }, language),
    ...(people.length > 1
      ? [
          await reportSheet(tx, fund, { group: 'member' }, language),
          await arrearsSheet(tx, fund, today, language),
        ]
      : []),
    ...lists,
  ];
}
