// What budgets allow for any range of days, to stand beside that range's figures in a report or a statement.
import { budgetPeriodOn } from '../budget-periods';
import { lastDayOf, monthOf, shiftDay, type Day, type DayRange } from '../dates';
import { divideRounded } from '../decimal';
import { LIMITS } from '../limits';
import { sumOf, toHundredths, type Hundredths } from '../money';
import type { FundBudget } from '../schemas/budget';
import type { Category } from '../schemas/category';
import { amountInForce, isSameSubject, type BudgetSubject } from './budgets';

/** Divisible by the length of every month, so that each month weighs the same. */
const MONTH_WEIGHT = 377_580;

function weightBefore(day: Day): bigint {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  const days = Number(lastDayOf(monthOf(day)).slice(8));
  return BigInt((year * 12 + month) * MONTH_WEIGHT + ((date - 1) * MONTH_WEIGHT) / days);
}

const weightOf = (from: Day, to: Day) => weightBefore(shiftDay(to, 1)) - weightBefore(from);

/** The part of a budget that falls in a range, if any does. One that is once is never divided. */
function shareOf(budget: FundBudget, range: DayRange, today: Day) {
  const { startsOn, endsOn } = budget;
  const first = range.from && range.from > startsOn ? range.from : startsOn;
  const asked = range.to ?? budgetPeriodOn(budget, today).to ?? LIMITS.lastDay;
  const last = endsOn && endsOn < asked ? endsOn : asked;
  if (first > last) return undefined;
  if (budget.every === 'once') return { first, last, share: toHundredths(budget.amount) };

  let share = 0n;
  for (let day = first; day <= last;) {
    const period = budgetPeriodOn(budget, day);
    const end = period.to ?? last;
    const [part, whole] = [weightOf(day, end < last ? end : last), weightOf(period.from, end)];
    share += divideRounded(toHundredths(amountInForce(budget, period.from)) * part, whole);
    day = shiftDay(end, 1);
  }
  return { first, last, share };
}

export interface BudgetLine extends BudgetSubject {
  /** Null for all categories. */
  categoryName: string | null;
  budgeted: Hundredths;
  /** The part of the range that its budgets cover. */
  covers: DayRange;
}

/**
 * A line for each subject that has a budget in the range. A monthly and a
 * yearly budget of one subject are two views of the same money, so only the finer counts.
 */
export function budgetLines(
  { budgets, categories }: { budgets: FundBudget[]; categories: Pick<Category, 'id' | 'name'>[] },
  range: DayRange,
  today: Day,
): BudgetLine[] {
  return (['income', 'expense'] as const).flatMap((kind) =>
    [...categories, { id: null, name: null }].flatMap(({ id: categoryId, name: categoryName }) => {
      const subject = { kind, categoryId };
      const own = budgets.filter((budget) => isSameSubject(budget, subject));
      const sharesOf = (every: FundBudget['every']) =>
        own.flatMap((budget) => (budget.every === every ? (shareOf(budget, range, today) ?? []) : []));
      const monthly = sharesOf('month');
      const shares = [...(monthly.length > 0 ? monthly : sharesOf('year')), ...sharesOf('once')];
      if (shares.length === 0) return [];
      const days = shares.flatMap(({ first, last }) => [first, last]).sort();
      const covers = { from: days[0], to: days.includes(LIMITS.lastDay) ? undefined : days.at(-1) };
      return { ...subject, categoryName, covers, budgeted: sumOf(shares.map(({ share }) => share)) };
    }),
  );
}
