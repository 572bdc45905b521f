import type { BudgetSubject, Category, Day, FundSchedule, Occurrence } from '@fundbook/shared';
import { router } from 'expo-router';
import { openEntries } from '@/components/ledger/links';

export const openSchedule = ({ fundId, id }: FundSchedule) =>
  router.push(`/fund/${fundId}/scheduled-entry/${id}`);

/** Opens the Entry form with an occurrence in it, to record it with changes. */
export const openOccurrence = ({ schedule: { fundId, id }, date }: Occurrence) =>
  router.push(`/fund/${fundId}/scheduled-entry/${id}/record?date=${date}`);

/** An expense category's list keeps its income, since those refunds are in the figure. */
export function openBudgetEntries(
  fundId: string,
  { kind, categoryId, from, to }: BudgetSubject & { from?: Day | undefined; to?: Day | null | undefined },
  category: Pick<Category, 'kind'> | undefined,
): void {
  const hasRefunds = kind === 'expense' && category?.kind === 'expense';
  openEntries(fundId, {
    kind: hasRefunds ? undefined : kind,
    categoryId: categoryId ?? undefined,
    from,
    to: to ?? undefined,
  });
}
