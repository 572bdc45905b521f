import {
  NO_FLOW,
  netOf,
  proposePayments,
  type Day,
  type FundPerson,
  type Position,
  type Settlement,
} from '@fundbook/shared';
import { todayBy } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import type { Caller } from '../../common/services';
import { loadMemberFund } from '../../ledger/fund-access';
import { readPeople } from '../../ledger/people';
import { sumsThrough } from '../../ledger/totals/kept-totals';
import { readDuesAccounts } from '../dues/accounts';

/** Pockets too are as of today, since the shares of a later expense are not yet due. */
export async function readPositions(
  tx: Reader,
  fundId: string,
  people: FundPerson[],
  today: Day,
): Promise<Position[]> {
  const accountOf = await readDuesAccounts(tx, fundId, today);
  const pockets = await sumsThrough(tx, fundId, 'place', { to: today });
  return people.map(({ id }) => ({
    personId: id,
    arrears: accountOf(id).arrears,
    pocket: netOf(pockets.get(id) ?? NO_FLOW),
  }));
}

export function proposeSettlement(
  { db, userId, clock }: Caller,
  fundId: string,
  today = todayBy(clock),
): Promise<Settlement> {
  return db.scan(async (tx) => {
    const { revision } = await loadMemberFund(tx, userId, fundId);
    const positions = await readPositions(tx, fundId, await readPeople(tx, fundId), today);
    return { payments: proposePayments(positions), revision };
  });
}
