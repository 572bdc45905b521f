import { LIMITS, budgetRoutes, type Budget } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { useToday } from '@/hooks/screen/today';
import type { FundView } from '@/lib/sync/overlay';
import { viewBudgets, viewComingUp, type ComingUpView } from '@/lib/sync/plans-view';
import { fundKey } from '@/lib/sync/queries';
import { useFundView, useSynced } from './fund-view';

const NO_VIEWS: FundView[] = [];

export const useAllViews = (): FundView[] => useSynced(useAccount().sync.views.all) ?? NO_VIEWS;

export function useComingUp(fundId: string): ComingUpView | undefined {
  const [views, today] = [useAllViews(), useToday()];
  return useMemo(() => {
    const view = views.find(({ fund }) => fund.id === fundId);
    return view && viewComingUp(view, views, today);
  }, [views, fundId, today]);
}

export function useBudgets(fundId: string): Budget[] {
  const [view, today] = [useFundView(fundId), useToday()];
  return useMemo(() => (view ? viewBudgets(view, today) : []), [view, today]);
}

/** Only the server holds the past year by month, so offline there are none. */
export function useBudgetProposals(id: string) {
  const { api } = useAccount().sync;
  const query = { today: useToday(), limit: LIMITS.largestPage };
  const { data } = useQuery({
    queryKey: fundKey(id, 'budget-proposals', query),
    queryFn: () => api.call(budgetRoutes.proposals, { params: { id }, query }),
    meta: { changedBy: () => false },
  });
  return data?.items ?? [];
}
