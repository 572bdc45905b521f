import {
  formerAmountsSchema,
  toAmount,
  toHundredths,
  type BudgetTerms,
  type FundBudget,
} from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import type { BudgetRow } from '../../common/database/tables';

export type StoredBudget = FundBudget & Pick<BudgetRow, 'position'>;

export function termsOf({
  kind,
  categoryId,
  name,
  amount,
  every,
  startsOn,
  endsOn,
}: BudgetTerms): BudgetTerms {
  return { kind, categoryId, name, amount, every, startsOn, endsOn };
}

export const toRow = (budget: StoredBudget): BudgetRow => ({
  ...budget,
  amount: toHundredths(budget.amount),
  formerAmounts: JSON.stringify(budget.formerAmounts),
});

export async function readBudgets(tx: Reader, fundId: string): Promise<StoredBudget[]> {
  const rows = await tx
    .selectFrom('budgets')
    .selectAll()
    .where('fundId', '=', fundId)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({
    ...row,
    amount: toAmount(row.amount),
    formerAmounts: formerAmountsSchema.parse(JSON.parse(row.formerAmounts)),
  }));
}
