import { netOwed, personFinder, type Hundredths } from '@fundbook/shared';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { viewPositions } from '@/lib/sync/positions-view';
import { useFundView } from './fund-view';

/** The function that gives anyone's arrears and pocket. */
export function usePositions(fundId: string) {
  const view = useFundView(fundId);
  const today = useToday();
  return useMemo(() => view && viewPositions(view, today), [view, today]);
}

/** Where expenses are split, a pocket is set against its holder's shares. Elsewhere it is kept apart from dues. */
export function useNettedPockets(
  fund: Pick<ShownFund, 'id' | 'splitsExpenses'>,
): (personId: string) => Hundredths {
  const positionOf = usePositions(fund.id);
  return (personId) => (fund.splitsExpenses && positionOf ? positionOf(personId).pocket : 0n);
}

/** What the user must pay to be settled with a fund. Below zero they are owed. */
export function useOwnDebt(fundId: string): Hundredths {
  const own = personFinder(useFundView(fundId)?.replica.parts.people ?? [])(useAccount().user.id);
  const positionOf = usePositions(fundId);
  return own && positionOf ? netOwed(positionOf(own.id)) : 0n;
}
