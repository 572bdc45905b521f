import {
  earliestFirst,
  groupedLines,
  linesBetween,
  toHundredths,
  ungroupedLines,
  type DuesPlan,
  type FundPlan,
  type Rate,
} from '@fundbook/shared';
import { statementChunks } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import { byPerson } from './lines';
import { readFundPlans, type Choice } from './sources';

export async function readPlans(tx: Reader, fundId: string, choice?: Choice) {
  const plans = await readFundPlans(tx, fundId, choice);
  return plans.map((plan) => ({
    ...plan,
    fundId,
    rates: earliestFirst(byPerson(ungroupedLines(plan.rates))),
  }));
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
