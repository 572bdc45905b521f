import { budgetPeriodOn, type BudgetPeriod } from '../budget-periods';
import { shiftDay, type Day } from '../dates';
import { categoryRangesSince, sumsByKeyWithin } from '../held-totals';
import { NO_FLOW, sumOf, toAmount, type Flow, type Hundredths } from '../money';
import { lessRefunds } from '../refunds';
import type { Budget, BudgetTerms, FundBudget } from '../schemas/budget';
import type { Category } from '../schemas/category';
import { NO_SUMS, addSums, subtractSums, type Sums, type Total } from '../tally';

export type BudgetSubject = Pick<BudgetTerms, 'kind' | 'categoryId'>;
type Kinds = Pick<Category, 'id' | 'kind'>[];

export const isSameSubject = (a: BudgetSubject, b: BudgetSubject): boolean =>
  a.kind === b.kind && a.categoryId === b.categoryId;

/** What counts against a budget, of flows by category id. */
export function actualOf(
  { kind, categoryId }: BudgetSubject,
  flows: Map<string, Flow>,
  categories: Kinds,
): Hundredths {
  const flowOf = (id: string) => flows.get(id) ?? NO_FLOW;
  if (categoryId && kind === 'income') return flowOf(categoryId).income;
  const counted = (id: string) =>
    lessRefunds(flowOf(id), categories.find((one) => one.id === id)?.kind)[kind];
  return sumOf((categoryId ? [categoryId] : [...flows.keys()]).map(counted));
}

export const amountInForce = ({ amount, formerAmounts }: FundBudget, periodStart: Day): string =>
  formerAmounts.find(({ before }) => periodStart < before)?.amount ?? amount;

export function budgetWithActual(
  budget: FundBudget,
  period: BudgetPeriod,
  flows: Map<string, Flow>,
  categories: Kinds,
): Budget {
  const actual = toAmount(actualOf(budget, flows, categories));
  return { ...budget, ...period, amount: amountInForce(budget, period.from), actual };
}

function heldSumsIn(totals: Total[], { from, to }: BudgetPeriod): Map<string, Sums> {
  const byKey = new Map<string, Sums>();
  function count(since: Day, join: typeof addSums) {
    for (const range of categoryRangesSince(since))
      for (const [key, sums] of sumsByKeyWithin(totals, range))
        byKey.set(key, join(byKey.get(key) ?? NO_SUMS, sums));
  }
  count(from, addSums);
  if (to) count(shiftDay(to, 1), subtractSums);
  return byKey;
}

/** Each budget's progress in the period that holds today, from the totals that a device holds. */
export function budgetsOn(today: Day, budgets: FundBudget[], totals: Total[], categories: Kinds): Budget[] {
  const byPeriod = new Map<string, Map<string, Sums>>();
  return budgets.map((budget) => {
    const period = budgetPeriodOn(budget, today);
    const flows = byPeriod.get(period.from + period.to) ?? heldSumsIn(totals, period);
    byPeriod.set(period.from + period.to, flows);
    return budgetWithActual(budget, period, flows, categories);
  });
}
