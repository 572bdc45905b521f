import {
  LIMITS,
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
import { randomUUID } from 'node:crypto';
import { requireOpen } from '../../ledger/closing';
import { recordEvent } from '../../ledger/events';
import type { Reader, Writer } from '../../common/database/database';
import type { CategoryRow } from '../../common/database/tables';
import { Refusal, invalidField, notFound } from '../../common/errors';
import { cursorNumber, mapPage, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { requirePermission, fundIdOf, lockFund, loadMemberFund } from '../../ledger/fund-access';
import { sumsByKey } from '../../ledger/totals/kept-totals';
import { clearCategoryJob } from './clearing-job';

const seeds = (): CategoryInput[] => [
  { name: t('Food'), kind: 'expense' },
  { name: t('Utilities'), kind: 'expense' },
  { name: t('Maintenance'), kind: 'expense' },
  { name: t('Salaries'), kind: 'both' },
  { name: t('Donations'), kind: 'both' },
  { name: t('Sales'), kind: 'income' },
  { name: t('Other'), kind: 'both' },
];

function newRow(fundId: string, { name, kind }: CategoryInput, position: number): CategoryRow {
  return { id: randomUUID(), fundId, name, nameKey: caseless(name), kind, position };
}

function toCategory(row: CategoryRow, sums?: Sums): Category {
  return { ...row, entryCount: sums ? countOf(sums) : 0 };
}

const describe = ({ name, kind }: CategoryRow) => ({ name, kind });

export function categoriesOf(tx: Reader, fundId: string) {
  return tx
    .selectFrom('categories')
    .selectAll()
    .where('fundId', '=', fundId)
    .where('nameKey', 'is not', null);
}

function requireFreeName(others: CategoryRow[], name: string): void {
  if (!others.some(({ nameKey }) => nameKey === caseless(name))) return;
  const message = msg('This fund already has a category with this name');
  throw new Refusal('taken', message, { fields: { name: message } });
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
    const others = await categoriesOf(tx, fundId).execute();
    requireFreeName(others, input.name);
    if (others.length >= LIMITS.categories) {
      throw invalidField(
        'name',
        msg('A fund can have at most {most} categories', { most: LIMITS.categories }),
      );
    }
    const row = newRow(fundId, input, fund.revision + 1);
    await tx.insertInto('categories').values(row).execute();
    await recordEvent(tx, fund, { type: 'category_added', category: describe(row), previous: null });
    return row.id;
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
    const { name = category.name, kind = category.kind } = patch;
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
    return toCategory({ ...category, name, kind }, (await sumsByKey(tx, fund.id, 'category')).get(id));
  });
}

export async function removeCategory(caller: Caller, id: string): Promise<void> {
  const jobId = await caller.db.write(async (tx) => {
    const { fund, category } = await lockCategory(tx, caller, id);
    const { closedThrough: to } = fund;
    if (to && (await sumsByKey(tx, fund.id, 'category', { to })).has(id))
      requireOpen(fund, to, { because: msg('This category has entries there, so it cannot be deleted.') });
    await tx.updateTable('categories').set({ nameKey: null }).where('id', '=', id).execute();
    await recordEvent(tx, fund, { type: 'category_deleted', category: describe(category), previous: null });
    return clearCategoryJob.add(tx, { fundId: fund.id, categoryId: id });
  });
  await clearCategoryJob.advance(caller, jobId);
}
