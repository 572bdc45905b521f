import { netOwed, personFinder, type Hundredths } from '@fundbook/shared';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { useToday } from '@/hooks/screen/today';
import { viewPositions } from '@/lib/sync/positions-view';
import { useFundView } from './fund-view';

/** The function that gives anyone's arrears and pocket. */
export function usePositions(fundId: string) {
  const view = useFundView(fundId);
  const today = useToday();
  return useMemo(() => view && viewPositions(view, today), [view, today]);
}

/** What the user must pay to be settled with a fund. Below zero they are owed. */
export function useOwnDebt(fundId: string): Hundredths {
  const own = personFinder(useFundView(fundId)?.replica.parts.people ?? [])(useAccount().user.id);
  const positionOf = usePositions(fundId);
  return own && positionOf ? netOwed(positionOf(own.id)) : 0n;
}
