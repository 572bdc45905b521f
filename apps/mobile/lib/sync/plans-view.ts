import {
  OUTLOOK_DAYS,
  budgetsOn,
  occurrencesOf,
  outlookOf,
  personFinder,
  shiftDay,
  type Budget,
  type Day,
  type Occurrence,
  type Outlook,
} from '@fundbook/shared';
import type { FundView } from './overlay';

export interface ComingUpView extends Outlook {
  /** Oldest first: all up to the outlook's last day, and the bills that are due after it. */
  occurrences: Occurrence[];
}

/** What waits in a fund, with the moves that the user's other funds are to make into it. */
export function viewComingUp(
  { fund, replica, totals, schedules }: FundView,
  views: FundView[],
  today: Day,
): ComingUpView {
  const arriving = views
    .filter((other) => other.fund.id !== fund.id && other.fund.status === 'active')
    .flatMap((other) => other.schedules.filter(({ entry }) => entry.otherSide?.fundId === fund.id));
  const to = shiftDay(today, OUTLOOK_DAYS);
  const bills = schedules.filter(({ every }) => every === 'once');
  const occurrences = [
    ...occurrencesOf([...schedules, ...arriving], { to }),
    ...occurrencesOf(bills, { from: shiftDay(to, 1) }),
  ];
  // People who pay from their pockets and split it are below zero until they settle, and short of nothing.
  const personOf = personFinder(replica.parts.people);
  const isAllShared =
    occurrences.length > 0 &&
    occurrences.every(({ entry }) => entry.shares.length > 0 && personOf(entry.placeId));
  return {
    ...outlookOf(fund, totals, occurrences, today),
    ...(isAllShared && { shortfall: null }),
    occurrences,
  };
}

export const viewBudgets = ({ replica: { parts }, totals }: FundView, today: Day): Budget[] =>
  budgetsOn(today, parts.budgets, totals, parts.categories);
