import {
  NO_FLOW,
  accountLines,
  netOf,
  sharesWithAmounts,
  sumOf,
  toHundredths,
  type AccountLine,
  type DatedCharge,
  type Day,
  type DayRange,
  type EntryFilter,
  type Hundredths,
} from '@fundbook/shared';
import { sql } from 'kysely';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import { matching } from '../../ledger/entry-filter';
import { decodeRow } from '../../ledger/entry-rows';
import { readDuesCategoryIds } from '../../ledger/paying-dues';
import { loadPerson } from '../../ledger/people';
import { sumsThrough } from '../../ledger/totals/kept-totals';
import { readDuesAccounts } from '../../sharing/dues/accounts';
import { categoryNames } from '../reports/names';

export interface Payment {
  date: Day;
  paid: Hundredths;
  /** That of its slip. */
  number: number;
  category: string | undefined;
}

/** It is handed to the person, so it holds no note, no beneficiary and nobody else's name. */
export interface PersonFigures {
  fund: Pick<FundRow, 'name' | 'currency'>;
  today: Day;
  name: string;
  range: DayRange;
  /** Oldest first. */
  lines: AccountLine<Payment>[];
  broughtForward: Hundredths;
  arrears: Hundredths;
  owingSince: Day | null;
  /** Their income that pays no dues, such as gifts. */
  otherPayments: Payment[];
  pocket: Hundredths;
  /** Older lines were left out. */
  isCut: boolean;
}

interface Asked extends DayRange {
  personId: string;
  today: Day;
  mostLines: number;
}

/** It ends today at the latest, since what is charged later is not owed yet. */
export async function readPersonFigures(tx: Reader, fund: FundRow, asked: Asked): Promise<PersonFigures> {
  const { today, mostLines } = asked;
  const { id, name } = await loadPerson(tx, fund.id, asked.personId);
  const to = asked.to && asked.to < today ? asked.to : today;
  const range = { from: asked.from && asked.from > to ? to : asked.from, to };
  const categories = await categoryNames(tx, fund.id);
  const duesCategoryIds = await readDuesCategoryIds(tx, fund.id);
  const { charges, arrears, owingSince } = (await readDuesAccounts(tx, fund.id, to, [id]))(id);

  const newest = tx
    .selectFrom('entries')
    .orderBy('date', 'desc')
    .orderBy('position', 'desc')
    .limit(mostLines + 1);
  const inRange = (filter: EntryFilter) => matching(tx, fund.id, { ...filter, ...range });
  async function readPayments(among: 'in' | 'not in'): Promise<Payment[]> {
    if (among === 'in' && duesCategoryIds.length === 0) return [];
    const rows = await newest
      .select(['date', 'amount as paid', 'position as number', 'categoryId'])
      .where(await inRange({ memberId: id, kind: 'income' }))
      .$if(duesCategoryIds.length > 0, (query) =>
        query.where(sql`coalesce("categoryId", '')`, among, duesCategoryIds),
      )
      .execute();
    return rows.map((row) => ({ ...row, category: categories.get(row.categoryId ?? '') }));
  }

  // The account sums shares by the month, so their lines come from the entries.
  const shared = await newest
    .selectAll()
    .where(await inRange({ sharedBy: id }))
    .execute();
  const shares = shared
    .reverse()
    .map(decodeRow)
    .map((entry): DatedCharge => ({
      isShare: true,
      sourceId: entry.id,
      date: entry.date,
      label: categories.get(entry.categoryId ?? '') ?? '',
      amount: toHundredths(sharesWithAmounts(entry).find(({ personId }) => personId === id)?.amount ?? '0'),
    }));
  const all = accountLines(
    [...charges.list(range).filter(({ isShare }) => !isShare), ...shares],
    await readPayments('in'),
    arrears,
  );
  const lines = all.slice(0, mostLines).reverse();
  const others = await readPayments('not in');
  const pockets = await sumsThrough(tx, fund.id, 'place', { keys: [id], to });

  return {
    ...{ fund, today, name, range, lines, arrears, owingSince },
    broughtForward: arrears - sumOf(lines.map(({ change }) => change)),
    otherPayments: others.slice(0, mostLines).reverse(),
    pocket: netOf(pockets.get(id) ?? NO_FLOW),
    isCut: Math.max(all.length, others.length) > mostLines,
  };
}
