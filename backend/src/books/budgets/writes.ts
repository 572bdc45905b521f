import {
  LIMITS,
  amountInForce,
  budgetPeriodOn,
  msg,
  shiftDay,
  type Budget,
  type BudgetInput,
  type BudgetPatch,
  type BudgetTerms,
  type Day,
  type FundBudget,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { todayBy } from '../../common/clock';
import type { Reader, Writer } from '../../common/database/database';
import { Refusal, invalidField, notFound } from '../../common/errors';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { categoriesOf } from '../../ledger/categories';
import { recordEvent } from '../../ledger/events';
import { fundIdOf, loadMemberFund, lockFund, requirePermission } from '../../ledger/fund-access';
import { withActuals } from './reads';
import { readBudgets, termsOf, toRow } from './rows';

async function loadBudget(tx: Reader, fundId: string, id: string, today: Day): Promise<Budget> {
  const own = (await readBudgets(tx, fundId)).filter((budget) => budget.id === id);
  const [budget] = await withActuals(tx, fundId, own, today);
  if (!budget) throw notFound('budget');
  return budget;
}

async function requireSound(tx: Reader, fundId: string, { categoryId, startsOn, endsOn }: BudgetTerms) {
  if (endsOn && endsOn < startsOn) throw invalidField('endsOn', msg('The end date is before the start date'));
  if (categoryId && !(await categoriesOf(tx, fundId).where('id', '=', categoryId).executeTakeFirst()))
    throw invalidField('categoryId', msg('Choose a category of this fund'));
}

/** For Activity, with the category's name of the time. */
async function snapshotOf(tx: Reader, budget: BudgetTerms) {
  const category = await tx
    .selectFrom('categories')
    .select('name')
    .where('id', '=', budget.categoryId ?? '')
    .executeTakeFirst();
  return { ...termsOf(budget), categoryName: category?.name ?? null };
}

export function addBudget(
  caller: Caller,
  fundId: string,
  input: BudgetInput,
  today = todayBy(caller.clock),
): Promise<Budget> {
  const { categoryId = null, name = null, endsOn = null } = input;
  async function read(tx: Reader, id: string) {
    await loadMemberFund(tx, caller.userId, fundId);
    return loadBudget(tx, fundId, id, today);
  }
  return createOnce(caller, read, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('changeBudgets', fund);
    if ((await readBudgets(tx, fundId)).length >= LIMITS.budgets)
      throw new Refusal(
        'invalid',
        msg('A fund can have at most {most, number} budgets.', { most: LIMITS.budgets }),
      );
    const terms = termsOf({ ...input, categoryId, name, endsOn });
    await requireSound(tx, fundId, terms);

    const budget = await snapshotOf(tx, terms);
    const position = await recordEvent(tx, fund, { type: 'budget_added', budget, previous: null });
    const row = toRow({ ...terms, id: randomUUID(), fundId, formerAmounts: [], position });
    await tx.insertInto('budgets').values(row).execute();
    return row.id;
  });
}

async function lockBudget(tx: Writer, caller: Caller, id: string) {
  const fund = await lockFund(tx, caller, await fundIdOf(tx, 'budgets', id), 'budget');
  const budget = (await readBudgets(tx, fund.id)).find((one) => one.id === id);
  if (!budget) throw notFound('budget');
  requirePermission('changeBudgets', fund);
  return { fund, budget };
}

/** A new amount leaves past periods, and so their statements, as they were. Other periods start afresh. */
function formerAmountsAfter(before: FundBudget, after: BudgetTerms, today: Day): FundBudget['formerAmounts'] {
  if (after.every !== before.every || after.startsOn !== before.startsOn) return [];
  if (after.amount === before.amount) return before.formerAmounts;
  const { from } = budgetPeriodOn(after, today);
  if (from === after.startsOn) return [];
  const older = before.formerAmounts.filter((former) => former.before < from);
  return [...older, { before: from, amount: amountInForce(before, shiftDay(from, -1)) }];
}

export function editBudget(
  caller: Caller,
  id: string,
  patch: BudgetPatch,
  today = todayBy(caller.clock),
): Promise<Budget> {
  return caller.db.write(async (tx) => {
    const { fund, budget: before } = await lockBudget(tx, caller, id);
    const after = { ...before, ...patch };
    if (!isDeepStrictEqual(after, before)) {
      await requireSound(tx, fund.id, after);
      const row = toRow({ ...after, formerAmounts: formerAmountsAfter(before, after, today) });
      await tx.updateTable('budgets').set(row).where('id', '=', id).execute();
      const [budget, previous] = [await snapshotOf(tx, after), await snapshotOf(tx, before)];
      await recordEvent(tx, fund, { type: 'budget_changed', budget, previous });
    }
    return loadBudget(tx, fund.id, id, today);
  });
}

export function removeBudget(caller: Caller, id: string): Promise<void> {
  return caller.db.write(async (tx) => {
    const { fund, budget } = await lockBudget(tx, caller, id);
    await tx.deleteFrom('budgets').where('id', '=', id).execute();
    await recordEvent(tx, fund, {
      type: 'budget_deleted',
      budget: await snapshotOf(tx, budget),
      previous: null,
    });
  });
}
