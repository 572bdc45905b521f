import {
  isInRange,
  may,
  netOwed,
  problemOf,
  stopsAutomatic,
  sumOf,
  toHundredths,
  type Budget,
  type Day,
  type Fund,
  type Hundredths,
  type Occurrence,
  type Place,
} from '@fundbook/shared';
import { hasCharges, viewAccounts } from './dues-view';
import type { FundView } from './overlay';
import { viewPlaces } from './places-view';
import { viewBudgets, viewComingUp } from './plans-view';
import { viewShares } from './shares-view';

export type Concern = { fund: Fund } & (
  | { type: 'due'; occurrence: Occurrence; /** Of that schedule. */ count: number }
  | { type: 'shortfall'; date: Day; balance: Hundredths }
  | { type: 'arrears'; count: number; total: Hundredths; since: Day | undefined }
  | { type: 'repay'; pockets: Place[]; total: Hundredths }
  | { type: 'settle'; total: Hundredths }
  | { type: 'overspent'; budget: Budget; by: Hundredths }
);

const MOST_URGENT_FIRST: Concern['type'][] = ['due', 'shortfall', 'arrears', 'repay', 'settle', 'overspent'];

/** A move needs the right to record at both its ends. */
export function mayRecord({ schedule, entry }: Occurrence, views: FundView[]): boolean {
  const isWritable = (id: string) => views.some(({ fund }) => fund.id === id && may('addEntry', fund));
  return [schedule.fundId, entry.otherSide?.fundId ?? schedule.fundId].every(isWritable);
}

function lookingAhead(view: FundView, views: FundView[], today: Day): Concern[] {
  const { fund } = view;
  const around = { ...view.replica.parts, fund };
  const { occurrences, shortfall } = viewComingUp(view, views, today);
  const due = new Map<string, Concern & { type: 'due' }>();
  for (const occurrence of occurrences) {
    const { schedule, date } = occurrence;
    if (date > today || schedule.fundId !== fund.id || !mayRecord(occurrence, views)) continue;
    if (schedule.automatic && !schedule.paused && !stopsAutomatic(problemOf(schedule, date, around)))
      continue;
    const concern = due.get(schedule.id) ?? { type: 'due', fund, occurrence, count: 0 };
    due.set(schedule.id, { ...concern, count: concern.count + 1 });
  }
  return [...due.values(), ...(shortfall ? [{ type: 'shortfall', fund, ...shortfall } as const] : [])];
}

/** Where expenses are split, pockets are paid off by settling up, and shares alone are no arrears to chase. */
function debts(view: FundView, today: Day): Concern[] {
  const { fund, replica } = view;
  const [accountOf, isSplit] = [viewAccounts(view, today), viewShares(view).length > 0];
  const concerns: (Concern & { total: Hundredths })[] = [];
  const pockets = viewPlaces(view).filter(({ isPocket, balance }) => isPocket && toHundredths(balance) < 0n);
  if (hasCharges(replica.parts) || (isSplit && pockets.length === 0)) {
    const owing = replica.parts.people.map(({ id }) => accountOf(id)).filter(({ arrears }) => arrears > 0n);
    const [since] = owing.flatMap(({ owingSince }) => owingSince ?? []).sort();
    concerns.push({
      type: 'arrears',
      fund,
      count: owing.length,
      total: sumOf(owing.map(({ arrears }) => arrears)),
      since,
    });
  }
  const owed = pockets.map(({ id: personId, balance }) =>
    netOwed({ arrears: isSplit ? accountOf(personId).arrears : 0n, pocket: toHundredths(balance) }),
  );
  const total = -sumOf(owed.filter((net) => net < 0n));
  concerns.push(isSplit ? { type: 'settle', fund, total } : { type: 'repay', fund, pockets, total });
  return concerns.filter((concern) => concern.total > 0n);
}

function overspending(view: FundView, today: Day): Concern[] {
  return viewBudgets(view, today).flatMap((budget) => {
    const by = toHundredths(budget.actual) - toHundredths(budget.amount);
    const isRunning = isInRange(today, { from: budget.from, to: budget.to ?? undefined });
    return budget.kind === 'expense' && isRunning && by > 0n
      ? { type: 'overspent', fund: view.fund, budget, by }
      : [];
  });
}

/** These need no other fund, so a change to one fund leaves those of the rest as they were. */
const standing = new WeakMap<FundView, { today: Day; concerns: Concern[] }>();

function standingIn(view: FundView, today: Day): Concern[] {
  const earlier = standing.get(view);
  if (earlier?.today === today) return earlier.concerns;
  const concerns = [...debts(view, today), ...overspending(view, today)];
  standing.set(view, { today, concerns });
  return concerns;
}

const rankOf = (concern: Concern) =>
  `${MOST_URGENT_FIRST.indexOf(concern.type)} ${concern.type === 'due' ? concern.occurrence.date : ''}`;

/** What needs attention in the funds where the user can act on it. */
export function viewAttention(views: FundView[], today: Day): Concern[] {
  return views
    .filter(({ fund }) => may('addEntry', fund))
    .flatMap((view) => [...lookingAhead(view, views, today), ...standingIn(view, today)])
    .sort((a, b) => Number(rankOf(a) > rankOf(b)) - Number(rankOf(a) < rankOf(b)));
}
