import {
  caseless,
  countOf,
  inLanguage,
  msg,
  t,
  type Category,
  type CategoryInput,
  type CategoryPatch,
  type Page,
  type PageQuery,
  type Sums,
} from '@fundbook/shared';
import { requireOpen } from '../../ledger/closing';
import { recordEvent } from '../../ledger/events';
import type { Reader, Writer } from '../../common/database/database';
import type { CategoryRow } from '../../common/database/tables';
import { Refusal, notFound } from '../../common/errors';
import { cursorNumber, mapPage, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { requirePermission, fundIdOf, lockFund, loadMemberFund } from '../../ledger/fund-access';
import { sumsByKey } from '../../ledger/totals/kept-totals';
import { clearCategoryJob } from './clearing-job';
import { setPaysDues } from '../../ledger/paying-dues';
import {
  categoriesOf,
  describe,
  insertCategory,
  newRow,
  requireFreeName,
  toFundCategory,
} from '../../ledger/categories';

const seeds = (): CategoryInput[] => [
  { name: t('Food'), kind: 'expense' },
  { name: t('Utilities'), kind: 'expense' },
  { name: t('Maintenance'), kind: 'expense' },
  { name: t('Salaries'), kind: 'both' },
  { name: t('Donations'), kind: 'both' },
  { name: t('Sales'), kind: 'income' },
  { name: t('Other'), kind: 'both' },
];

function toCategory(row: CategoryRow, sums?: Sums): Category {
  return { ...toFundCategory(row), entryCount: sums ? countOf(sums) : 0 };
}

/** Seeds take the positions below zero; later categories take the revision that added them. */
export async function seedCategories(tx: Writer, { language }: Caller, fundId: string): Promise<void> {
  await tx
    .insertInto('categories')
    .values(
      inLanguage(language, seeds).map((seed, index, { length }) => newRow(fundId, seed, index - length)),
    )
    .execute();
}

export function listFundCategories(
  { db, userId }: Caller,
  fundId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Category>> {
  const after = readCursor(cursor, cursorNumber);
  return db.read(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    let rows = categoriesOf(tx, fundId)
      .orderBy('position')
      .limit(limit + 1);
    if (after !== undefined) rows = rows.where('position', '>', after);
    const sums = await sumsByKey(tx, fundId, 'category');
    return mapPage(
      toPage(await rows.execute(), limit, (last) => last.position),
      (row) => toCategory(row, sums.get(row.id)),
    );
  });
}

export function addCategory(caller: Caller, fundId: string, input: CategoryInput): Promise<Category> {
  async function read(tx: Reader, id: string) {
    await loadMemberFund(tx, caller.userId, fundId);
    const row = await categoriesOf(tx, fundId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('category'));
    return toCategory(row, (await sumsByKey(tx, fundId, 'category')).get(id));
  }
  return createOnce(caller, read, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('addCategory', fund);
    if (input.paysDues) requirePermission('changeDues', fund);
    return insertCategory(tx, fund, input);
  });
}

async function lockCategory(tx: Writer, caller: Caller, id: string) {
  const fund = await lockFund(tx, caller, await fundIdOf(tx, 'categories', id), 'category');
  const all = await categoriesOf(tx, fund.id).execute();
  const category = all.find((row) => row.id === id);
  if (!category) throw notFound('category');
  requirePermission('changeCategory', fund);
  return { fund, category, others: all.filter((row) => row !== category) };
}

export function editCategory(caller: Caller, id: string, patch: CategoryPatch): Promise<Category> {
  return caller.db.write(async (tx) => {
    const { fund, category, others } = await lockCategory(tx, caller, id);
    const { name = category.name, kind = category.kind, paysDues = category.paysDues === 1 } = patch;
    requireFreeName(others, name);
    if (name !== category.name || kind !== category.kind) {
      await tx
        .updateTable('categories')
        .set({ name, kind, nameKey: caseless(name) })
        .where('id', '=', id)
        .execute();
      await recordEvent(tx, fund, {
        type: 'category_changed',
        category: { name, kind },
        previous: describe(category),
      });
    }
    const edited = { ...category, name, kind };
    await setPaysDues(tx, fund, edited, paysDues);
    return { ...toCategory(edited, (await sumsByKey(tx, fund.id, 'category')).get(id)), paysDues };
  });
}

export async function removeCategory(caller: Caller, id: string): Promise<void> {
  const jobId = await caller.db.write(async (tx) => {
    const { fund, category } = await lockCategory(tx, caller, id);
    if (category.paysDues)
      throw new Refusal('invalid', msg('Income in this category counts as dues, so it cannot be deleted.'));
    const { closedThrough: to } = fund;
    if (to && (await sumsByKey(tx, fund.id, 'category', { to })).has(id))
      requireOpen(fund, to, { because: msg('This category has entries there, so it cannot be deleted.') });
    await tx.updateTable('categories').set({ nameKey: null }).where('id', '=', id).execute();
    await recordEvent(tx, fund, { type: 'category_deleted', category: describe(category), previous: null });
    return clearCategoryJob.add(tx, { fundId: fund.id, categoryId: id });
  });
  await clearCategoryJob.advance(caller, jobId);
}
