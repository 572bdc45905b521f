import {
  actualOf,
  budgetPeriodOn,
  budgetWithActual,
  firstDayOf,
  monthOf,
  shiftDay,
  shiftMonth,
  toAmount,
  Recurrence,
  type Budget,
  type BudgetListQuery,
  type BudgetProposal,
  type Day,
  type FundBudget,
  type Hundredths,
  type Page,
} from '@fundbook/shared';
import { todayBy } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import { cursorNumber, readCursor, toPage } from '../../common/paging';
import type { Caller } from '../../common/services';
import { categoriesOf } from '../../ledger/categories';
import { loadMemberFund } from '../../ledger/fund-access';
import { sumsByKey } from '../../ledger/totals/kept-totals';
import { readBudgets } from './rows';

export async function withActuals(
  tx: Reader,
  fundId: string,
  budgets: FundBudget[],
  today: Day,
): Promise<Budget[]> {
  const categories = await categoriesOf(tx, fundId).execute();
  const byPeriod = new Map<string, Awaited<ReturnType<typeof sumsByKey>>>();
  const answers = [];
  for (const budget of budgets) {
    const { from, to } = budgetPeriodOn(budget, today);
    const flows =
      byPeriod.get(from + to) ?? (await sumsByKey(tx, fundId, 'category', { from, to: to ?? undefined }));
    byPeriod.set(from + to, flows);
    answers.push(budgetWithActual(budget, { from, to }, flows, categories));
  }
  return answers;
}

export function listBudgets(
  { db, userId, clock }: Caller,
  fundId: string,
  query: BudgetListQuery,
): Promise<Page<Budget>> {
  const after = readCursor(query.cursor, cursorNumber) ?? 0;
  return db.read(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    const budgets = (await readBudgets(tx, fundId)).filter(({ position }) => position > after);
    const page = toPage(budgets, query.limit, (last) => last.position);
    return { ...page, items: await withActuals(tx, fundId, page.items, query.today ?? todayBy(clock)) };
  });
}

const roundedUp = (sum: Hundredths, parts: bigint) =>
  toAmount(((sum + 100n * parts - 1n) / (100n * parts)) * 100n);

/** From the twelve months before this one, or as many of them as the books go back. Largest first. */
async function proposalsFor(tx: Reader, fundId: string, today: Day): Promise<BudgetProposal[]> {
  const to = shiftDay(firstDayOf(monthOf(today)), -1);
  const yearAgo = shiftMonth(monthOf(today), -12);
  const first = await tx
    .selectFrom('entries')
    .select('date')
    .where('fundId', '=', fundId)
    .where('deleted', '=', 0)
    .where('date', '<=', to)
    .where('nature', '=', 'ordinary')
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  if (!first) return [];
  const from = firstDayOf(monthOf(first.date) > yearAgo ? monthOf(first.date) : yearAgo);
  const months = BigInt(new Recurrence(from, 'month').countThrough(to));
  const flows = await sumsByKey(tx, fundId, 'category', { from, to });
  const categories = await categoriesOf(tx, fundId).orderBy('position').execute();

  return (['expense', 'income'] as const)
    .flatMap((kind) =>
      [
        null,
        ...categories.filter((one) => kind === 'expense' || one.kind !== 'expense').map(({ id }) => id),
      ].map((categoryId) => ({ kind, categoryId, sum: actualOf({ kind, categoryId }, flows, categories) })),
    )
    .filter(({ sum }) => sum > 0n)
    .sort((a, b) => Number(b.sum - a.sum))
    .map(({ sum, ...subject }) => ({
      ...subject,
      from,
      to,
      actual: toAmount(sum),
      month: roundedUp(sum, months),
      year: roundedUp(12n * sum, months),
    }));
}

export function listProposals(
  caller: Caller,
  fundId: string,
  query: BudgetListQuery,
): Promise<Page<BudgetProposal>> {
  const skipped = readCursor(query.cursor, cursorNumber.min(0)) ?? 0;
  return caller.db.read(async (tx) => {
    await loadMemberFund(tx, caller.userId, fundId);
    const proposals = await proposalsFor(tx, fundId, query.today ?? todayBy(caller.clock));
    return toPage(proposals.slice(skipped), query.limit, () => skipped + query.limit);
  });
}
