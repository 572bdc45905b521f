import { shareCharges, splitAmounts, type Entry, type ShareCharge } from '@fundbook/shared';
import type { FundView } from './overlay';

const NO_SHARES: ShareCharge[] = [];
const made = new WeakMap<FundView, ShareCharge[]>();

export const shareTotalsOf = ({ totals }: FundView) =>
  totals.filter(({ dimension, expenseCount }) => dimension === 'share' && expenseCount > 0);

function chargesOf(entry: Entry): ShareCharge[] {
  if (entry.deleted) return [];
  const amounts = splitAmounts(entry);
  const label = entry.beneficiary ?? entry.note?.split('\n')[0] ?? entry.categoryName ?? '';
  return entry.shares.map(({ personId }, index) => ({
    sourceId: entry.id,
    label,
    date: entry.date,
    isShare: true,
    personId,
    amount: amounts[index] ?? 0n,
  }));
}

/** Everyone's shares: one by one for the entries that are held, and summed for those that are not. */
export function viewShares(view: FundView): ShareCharge[] {
  let shares = made.get(view);
  if (!shares) {
    const totals = shareTotalsOf(view);
    shares = totals.length > 0 ? shareCharges(totals, view.entries.flatMap(chargesOf).reverse()) : NO_SHARES;
    made.set(view, shares);
  }
  return shares;
}
