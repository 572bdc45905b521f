import {
  NO_CHARGES,
  chargesByPerson,
  duesAccountOf,
  duesCategoryIds,
  paidByPerson,
  sumsUpTo,
  type ChargeSources,
  type Day,
  type DuesAccount,
  type PersonCharges,
} from '@fundbook/shared';
import type { FundView } from './overlay';

const chargesMade = new WeakMap<ChargeSources, Map<string, PersonCharges>>();
const accountsMade = new WeakMap<PersonCharges, { today: Day; account: DuesAccount }>();

export const hasCharges = ({ duesPlans, charges }: ChargeSources) => duesPlans.length + charges.length > 0;

/**
 * Answers the function that gives anyone's account, with unsent payments counted. An account that has not
 * changed keeps its identity. Other `sources` show what a change would do.
 */
export function viewAccounts(
  { replica: { parts }, totals }: FundView,
  today: Day,
  sources: ChargeSources = parts,
): (personId: string) => DuesAccount {
  const byPerson = chargesMade.get(sources) ?? chargesByPerson(sources);
  chargesMade.set(sources, byPerson);
  const payments = sumsUpTo(totals, { dimension: 'payment', grain: 'all' }, today);
  const paidBy = paidByPerson(payments, duesCategoryIds(parts.categories));

  return (personId) => {
    const [charges = NO_CHARGES, paid = 0n] = [byPerson.get(personId), paidBy.get(personId)];
    const earlier = accountsMade.get(charges);
    if (earlier?.today === today && earlier.account.paid === paid) return earlier.account;
    const account = duesAccountOf(charges, paid, today);
    accountsMade.set(charges, { today, account });
    return account;
  };
}
