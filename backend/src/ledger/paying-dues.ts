import { inLanguage, isNamedDues, msg, t } from '@fundbook/shared';
import type { Reader, Writer } from '../common/database/database';
import type { CategoryRow } from '../common/database/tables';
import { Refusal, invalidField } from '../common/errors';
import type { Caller } from '../common/services';
import { requireOpen } from './closing';
import { recordEvent } from './events';
import type { LockedFund } from './fund-access';
import { sumsByKey } from './totals/kept-totals';
import { categoriesOf, describe, insertCategory } from './categories';

export async function readDuesCategoryIds(tx: Reader, fundId: string): Promise<string[]> {
  return (await categoriesOf(tx, fundId).where('paysDues', '=', 1).execute()).map(({ id }) => id);
}

async function hasChargedBy(tx: Reader, fundId: string, day: string): Promise<boolean> {
  const plans = tx
    .selectFrom('duesPlans')
    .select('id')
    .where('fundId', '=', fundId)
    .where('startsOn', '<=', day);
  const charges = tx.selectFrom('charges').select('id').where('fundId', '=', fundId).where('date', '<=', day);
  return (
    (await plans.unionAll(charges).limit(1).execute()).length > 0 ||
    (await sumsByKey(tx, fundId, 'share', { to: day })).size > 0
  );
}

/** The mark counts for all of a category's past, and so must not change the arrears of a closed period. */
export async function setPaysDues(
  tx: Writer,
  fund: LockedFund,
  category: CategoryRow,
  paysDues: boolean,
): Promise<void> {
  if (paysDues === (category.paysDues === 1)) return;
  const to = fund.closedThrough;
  if (to && (await hasChargedBy(tx, fund.id, to))) {
    const closed = (await sumsByKey(tx, fund.id, 'category', { to })).get(category.id);
    if (closed?.income)
      requireOpen(fund, to, { because: msg('This would change the arrears of that time.') });
  }
  await tx
    .updateTable('categories')
    .set({ paysDues: paysDues ? 1 : 0 })
    .where('id', '=', category.id)
    .execute();
  await recordEvent(tx, fund, {
    type: paysDues ? 'category_marked' : 'category_unmarked',
    category: describe(category),
    previous: null,
  });
}

/** A fund that charges needs a category for payments: the chosen one, a marked one, one called Dues, or a new one. Answers its id. */
export async function ensureDuesCategory(
  tx: Writer,
  { language }: Pick<Caller, 'language'>,
  fund: LockedFund,
  chosenId?: string,
): Promise<string> {
  const all = await categoriesOf(tx, fund.id).orderBy('position').execute();
  const chosen = all.find(({ id }) => id === chosenId);
  if (chosenId && !chosen) throw invalidField('categoryId', msg('Choose a category of this fund'));
  const category =
    chosen ?? all.find(({ paysDues }) => paysDues) ?? inLanguage(language, () => all.find(isNamedDues));
  if (!category)
    return insertCategory(tx, fund, {
      name: inLanguage(language, () => t('Dues')),
      kind: 'income',
      paysDues: true,
    });
  await setPaysDues(tx, fund, category, true);
  return category.id;
}

/** Shares are charges too. An expense stands even where no category can be had: settling up then tells why. */
export async function provideForShares(
  tx: Writer,
  caller: Pick<Caller, 'language'>,
  fund: LockedFund,
): Promise<void> {
  await ensureDuesCategory(tx, caller, fund).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
}
