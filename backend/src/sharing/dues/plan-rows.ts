import {
  groupedLines,
  linesBetween,
  toAmount,
  toHundredths,
  type DuesPlan,
  type FundPlan,
  type Rate,
} from '@fundbook/shared';
import { statementChunks } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import type { Choice } from './lines';

export async function readPlans(tx: Reader, fundId: string, { ids, personIds }: Choice = {}) {
  const rows = await tx
    .selectFrom('duesPlans')
    .selectAll()
    .where('fundId', '=', fundId)
    .orderBy('position')
    .execute();
  const plans = new Map<string, DuesPlan & { position: number }>();
  for (const row of rows) if (!ids || ids.includes(row.id)) plans.set(row.id, { ...row, rates: [] });
  if (plans.size === 0) return [];
  let rates = tx
    .selectFrom('rates')
    .select(['planId', 'personId', 'holdsFrom', 'amount'])
    .where('fundId', '=', fundId)
    .orderBy('personId')
    .orderBy('planId')
    .orderBy('holdsFrom');
  if (ids) rates = rates.where('planId', 'in', ids);
  if (personIds) rates = rates.where('personId', 'in', personIds);
  for (const { planId, personId, holdsFrom, amount } of await rates.execute())
    plans.get(planId)?.rates.push({ personId, amount: toAmount(amount), from: holdsFrom || null });
  return [...plans.values()];
}

export const toFundPlan = (plan: DuesPlan): FundPlan => ({ ...plan, rates: groupedLines(plan.rates) });

/** Stores `rates` in place of those that the plan was read with. Answers the difference. */
export async function replaceRates(
  tx: Writer,
  { id: planId, fundId, rates: before }: DuesPlan,
  rates: Rate[],
) {
  const difference = linesBetween(before, rates);
  for (const { from, personIds } of groupedLines(
    difference.removed.map((rate) => ({ ...rate, amount: '' })),
  )) {
    for (const some of statementChunks(personIds)) {
      await tx
        .deleteFrom('rates')
        .where('fundId', '=', fundId)
        .where('personId', 'in', some)
        .where('planId', '=', planId)
        .where('holdsFrom', '=', from ?? '')
        .execute();
    }
  }
  for (const some of statementChunks(difference.set)) {
    await tx
      .insertInto('rates')
      .values(
        some.map(({ personId, from, amount }) => ({
          fundId,
          planId,
          personId,
          holdsFrom: from ?? '',
          amount: toHundredths(amount),
        })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['fundId', 'personId', 'planId', 'holdsFrom'])
          .doUpdateSet(({ ref }) => ({ amount: ref('excluded.amount') })),
      )
      .execute();
  }
  return difference;
}
