import {
  chargesByPerson,
  duesAccountOf,
  paidByPerson,
  paymentKey,
  type Day,
  type DuesAccount,
} from '@fundbook/shared';
import { readDuesCategoryIds } from '../../books/categories/paying-dues';
import type { Reader } from '../../common/database/database';
import { sumsThrough } from '../../ledger/totals/kept-totals';
import { readCharges, toFundCharge } from './charge-rows';
import { readPlans, toFundPlan } from './plan-rows';

/** Answers the function that gives the account of each of these people, at most a page of them, or of anyone. */
export async function readDuesAccounts(
  tx: Reader,
  fundId: string,
  today: Day,
  personIds?: string[],
): Promise<(personId: string) => DuesAccount> {
  const charges = chargesByPerson({
    duesPlans: (await readPlans(tx, fundId, { personIds })).map(toFundPlan),
    charges: (await readCharges(tx, fundId, { personIds })).map(toFundCharge),
  });
  const categoryIds = await readDuesCategoryIds(tx, fundId);
  const keys = personIds?.flatMap((personId) =>
    categoryIds.map((categoryId) => paymentKey(categoryId, personId)),
  );
  const paid = paidByPerson(await sumsThrough(tx, fundId, 'payment', { keys, to: today }), categoryIds);
  return (personId) => duesAccountOf(charges.get(personId), paid.get(personId), today);
}
