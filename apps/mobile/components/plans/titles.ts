import type { FundBudget, FundSchedule } from '@fundbook/shared';
import { routeText } from '@/components/entry-facts/wording';
import { useFundParts, usePlaceOf } from '@/hooks/data/places';
import { plannedTitle, subjectText } from './wording';

export function useScheduleTitle({ entry, fundId, startsOn: date }: FundSchedule): string {
  const [parts, placeOf] = [useFundParts(fundId), usePlaceOf(fundId)];
  return (
    (!entry.note && routeText({ ...entry, fundId, date }, placeOf)) || plannedTitle(entry, parts?.categories)
  );
}

export function useBudgetCategory({ fundId, categoryId }: Pick<FundBudget, 'fundId' | 'categoryId'>) {
  return useFundParts(fundId)?.categories.find(({ id }) => id === categoryId);
}

export function useBudgetTitle(budget: FundBudget): string {
  const category = useBudgetCategory(budget);
  return budget.name ?? subjectText(budget, category?.name);
}
