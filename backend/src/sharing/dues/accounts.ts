import {
  chargesByPerson,
  duesAccountOf,
  monthOf,
  paidByPerson,
  paymentKey,
  shareCharges,
  type Day,
  type DuesAccount,
} from '@fundbook/shared';
import { readDuesCategoryIds } from '../../ledger/paying-dues';
import type { Reader } from '../../common/database/database';
import { sumsThrough } from '../../ledger/totals/kept-totals';
import { readCharges, toFundCharge } from './charge-rows';
import { readPlans, toFundPlan } from './plan-rows';
import { readShareTotals } from './share-totals';

/** Answers the function that gives the account of each of these people, at most a page of them, or of anyone. */
export async function readDuesAccounts(
  tx: Reader,
  fundId: string,
  today: Day,
  personIds?: string[],
): Promise<(personId: string) => DuesAccount> {
  const sources = {
    duesPlans: (await readPlans(tx, fundId, { personIds })).map(toFundPlan),
    charges: (await readCharges(tx, fundId, { personIds })).map(toFundCharge),
  };
  const categoryIds = await readDuesCategoryIds(tx, fundId);
  const keys = personIds?.flatMap((personId) =>
    categoryIds.map((categoryId) => paymentKey(categoryId, personId)),
  );
  const paid = paidByPerson(await sumsThrough(tx, fundId, 'payment', { keys, to: today }), categoryIds);
  const shares = await readShareTotals(tx, fundId, personIds);
  function accounts() {
    const charges = chargesByPerson(sources, shareCharges(shares));
    return (personId: string) => duesAccountOf(charges.get(personId), paid.get(personId), today);
  }
  if (shares.length === 0) return accounts();

  // Shares are read by the month. Their days matter only in this one, and in that in which someone began to owe.
  const sharerIds = [...new Set(shares.map(({ key }) => key))];
  shares.push(...(await readShareTotals(tx, fundId, sharerIds, monthOf(today))));
  const roughly = accounts();
  const since = sharerIds.map((id) => monthOf(roughly(id).owingSince ?? today));
  for (const month of new Set(since)) {
    const owing = sharerIds.filter((_, index) => since[index] === month);
    if (month !== monthOf(today)) shares.push(...(await readShareTotals(tx, fundId, owing, month)));
  }
  return accounts();
}
