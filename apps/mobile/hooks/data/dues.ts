import {
  accountLines,
  duesCategoryIds,
  isPayment,
  toHundredths,
  type DuesAccount,
  type FundCharge,
  type FundPlan,
} from '@fundbook/shared';
import { useMemo } from 'react';
import { useToday } from '@/hooks/screen/today';
import { hasCharges, viewAccounts } from '@/lib/sync/dues-view';
import { endOfList } from '@/lib/sync/replica';
import { useLedger } from './entries';
import { useFundView } from './fund-view';
import { useFundParts } from './places';
import { shareTotalsOf } from '@/lib/sync/shares-view';

const NO_SOURCES: { duesPlans: FundPlan[]; charges: FundCharge[] } = { duesPlans: [], charges: [] };

/** A fund's dues plans and one-off charges. */
export const useChargeSources = (fundId: string) => useFundParts(fundId) ?? NO_SOURCES;

/** Until it has, a fund shows nothing of either. */
export function useHasPeopleOrDues(fundId: string): boolean {
  const parts = useFundParts(fundId);
  return parts !== undefined && (hasCharges(parts) || parts.people.some(({ id, userId }) => id !== userId));
}

/** The function that gives anyone's charges, payments and arrears. */
export function useDuesAccounts(fundId: string) {
  const view = useFundView(fundId);
  const today = useToday();
  return useMemo(() => view && viewAccounts(view, today), [view, today]);
}

export function useDuesCategories(fundId: string) {
  return useFundParts(fundId)?.categories.filter(({ paysDues }) => paysDues) ?? [];
}

/** A person's charges and payments, newest first, as far back as their payments and shares have been read. */
export function useAccountLines(fundId: string, personId: string, { charges, arrears }: DuesAccount) {
  const view = useFundView(fundId);
  const today = useToday();
  const categoryIds = duesCategoryIds(view?.replica.parts.categories ?? []);
  const filter = useMemo(() => ({ kind: 'income', memberId: personId }) as const, [personId]);
  const ledger = useLedger(fundId, filter);
  const hasShares = view && shareTotalsOf(view).some(({ key }) => key === personId);
  const ofShares = useMemo(
    () => (hasShares ? { sharedBy: personId } : filter),
    [hasShares, personId, filter],
  );
  const shared = useLedger(fundId, ofShares);

  const [paidEnd, sharedEnd] = [filter, ofShares].map((list) => view && endOfList(view.replica, list));
  const [shorter, end] =
    sharedEnd && sharedEnd.date > (paidEnd?.date ?? '') ? [shared, sharedEnd] : [ledger, paidEnd];
  const payments = (ledger.data ?? []).flatMap(({ entry }) =>
    isPayment(entry, categoryIds) ? { ...entry, paid: toHundredths(entry.amount) } : [],
  );
  const lines = accountLines(
    charges.list({ from: end?.date, to: today }),
    payments.filter(({ date }) => date <= today),
    arrears,
    // The last day that is held may be held in part.
  ).filter(({ date }) => !end || date > end.date);
  return {
    ...shorter,
    data: lines,
    hasNextPage: Boolean(end),
    coming: payments.filter(({ date }) => date > today),
  };
}
