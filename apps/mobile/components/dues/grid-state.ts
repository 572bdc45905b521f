import { NO_CHARGES, gridDays, periodAt, type ChargeSources, type Day } from '@fundbook/shared';
import { useMemo, useState } from 'react';
import { useDuesAccounts } from '@/hooks/data/dues';
import { usePeople } from '@/hooks/data/people';
import type { GridOrder } from './GridMenu';
import type { Payer } from './GridRow';
import { periodHeading, periodText } from './wording';

const owed = ({ account: { arrears } }: Payer) => (arrears > 0n ? arrears : 0n);

/** Everyone who has been charged or has paid. */
export function usePayers(fundId: string, order: GridOrder): Payer[] {
  const people = usePeople(fundId);
  const accountOf = useDuesAccounts(fundId);
  return useMemo(() => {
    const payers = people
      .flatMap((person) => (accountOf ? { person, account: accountOf(person.id) } : []))
      .filter(({ account }) => account.charges !== NO_CHARGES || account.paid > 0n);
    return order === 'name' ? payers : payers.sort((a, b) => Number(owed(b) - owed(a)));
  }, [people, accountOf, order]);
}

/** The periods on show: the chosen one, the next, and as many before it as fit. At first, today's is chosen. */
export function usePeriods(sources: ChargeSources, today: Day, columns: number) {
  const [stepsFromToday, setSteps] = useState(0);
  return useMemo(() => {
    const { days, first, last } = gridDays(sources, today);
    const chosen = Math.min(last, Math.max(0, days.countThrough(today) - 1)) + stepsFromToday;
    const start = Math.max(Math.min(first, chosen), chosen - Math.max(0, columns - 2));
    const periods = Array.from({ length: columns }, (_, column) => {
      const period = periodAt(days, start + column);
      const words = { text: periodText(period, days.every), heading: periodHeading(period, days.every) };
      return { ...period, ...words, isChosen: start + column === chosen };
    });
    return { periods, hasEarlier: chosen > first, step: (by: number) => setSteps(stepsFromToday + by) };
  }, [sources, today, columns, stepsFromToday]);
}
