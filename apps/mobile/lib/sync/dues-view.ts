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
  type ShareCharge,
} from '@fundbook/shared';
import type { FundView } from './overlay';
import { viewShares } from './shares-view';

const chargesMade = new WeakMap<
  ChargeSources,
  { shares: ShareCharge[]; byPerson: Map<string, PersonCharges> }
>();
const accountsMade = new WeakMap<PersonCharges, { today: Day; account: DuesAccount }>();

export const hasCharges = ({ duesPlans, charges }: ChargeSources) => duesPlans.length + charges.length > 0;

/** The plans and charges as a change would leave them, and any category whose income it would count as payments. */
export type ProposedCharges = ChargeSources & { categoryId?: string | undefined };

/** Income up to today, by category and person. */
export const viewPayments = (view: FundView, today: Day) =>
  sumsUpTo(view.totals, { dimension: 'payment', grain: 'all' }, today);

/**
 * Answers the function that gives anyone's account, with unsent payments and shares counted. An account that has not
 * changed keeps its identity. Other `sources` show what a change would do.
 */
export function viewAccounts(
  view: FundView,
  today: Day,
  sources: ProposedCharges = view.replica.parts,
): (personId: string) => DuesAccount {
  const [shares, made] = [viewShares(view), chargesMade.get(sources)];
  const byPerson = made?.shares === shares ? made.byPerson : chargesByPerson(sources, shares);
  chargesMade.set(sources, { shares, byPerson });
  const categoryIds = duesCategoryIds(view.replica.parts.categories).concat(sources.categoryId ?? []);
  const paidBy = paidByPerson(viewPayments(view, today), categoryIds);

  return (personId) => {
    const [charges = NO_CHARGES, paid = 0n] = [byPerson.get(personId), paidBy.get(personId)];
    const earlier = accountsMade.get(charges);
    if (earlier?.today === today && earlier.account.paid === paid) return earlier.account;
    const account = duesAccountOf(charges, paid, today);
    accountsMade.set(charges, { today, account });
    return account;
  };
}
