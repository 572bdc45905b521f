import {
  chargesByPerson,
  duesAccountOf,
  monthOf,
  paidByPerson,
  paymentKey,
  shareCharges,
  type ChargeSources,
  type Day,
  type DuesAccount,
} from '@fundbook/shared';
import { readDuesCategoryIds } from '../../ledger/paying-dues';
import type { Reader } from '../../common/database/database';
import { sumsThrough } from '../../ledger/totals/kept-totals';
import { readShareTotals } from './share-totals';
import { readChargeSources } from './sources';

/** Answers the function that gives the account of each of these people, at most a page of them, or of anyone. */
export async function readDuesAccounts(
  tx: Reader,
  fundId: string,
  today: Day,
  personIds?: string[],
  knownSources?: ChargeSources,
): Promise<(personId: string) => DuesAccount> {
  const sources = knownSources ?? (await readChargeSources(tx, fundId, personIds));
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
