import { LIMITS, caseless, msg, type CategoryInput } from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import type { Reader, Writer } from '../common/database/database';
import type { CategoryRow } from '../common/database/tables';
import { Refusal, invalidField } from '../common/errors';
import { recordEvent } from './events';
import type { LockedFund } from './fund-access';

export function newRow(
  fundId: string,
  { name, kind, paysDues }: CategoryInput,
  position: number,
): CategoryRow {
  return {
    id: randomUUID(),
    fundId,
    name,
    nameKey: caseless(name),
    kind,
    paysDues: paysDues ? 1 : 0,
    position,
  };
}

export const describe = ({ name, kind }: CategoryRow) => ({ name, kind });
export const toFundCategory = (row: CategoryRow) => ({ ...row, paysDues: row.paysDues === 1 });

export function categoriesOf(tx: Reader, fundId: string) {
  return tx
    .selectFrom('categories')
    .selectAll()
    .where('fundId', '=', fundId)
    .where('nameKey', 'is not', null);
}

export function requireFreeName(others: CategoryRow[], name: string): void {
  if (!others.some(({ nameKey }) => nameKey === caseless(name))) return;
  const message = msg('This fund already has a category with this name');
  throw new Refusal('taken', message, { fields: { name: message } });
}

/** Answers the new category's id. */
export async function insertCategory(
  tx: Writer,
  fund: LockedFund,
  input: CategoryInput,
  id: string = randomUUID(),
): Promise<string> {
  const others = await categoriesOf(tx, fund.id).execute();
  requireFreeName(others, input.name);
  if (others.length >= LIMITS.categories)
    throw invalidField('name', msg('A fund can have at most {most} categories', { most: LIMITS.categories }));
  const row = { ...newRow(fund.id, input, fund.revision + 1), id };
  await tx.insertInto('categories').values(row).execute();
  await recordEvent(tx, fund, { type: 'category_added', category: describe(row), previous: null });
  return row.id;
}
