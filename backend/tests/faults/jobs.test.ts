import { expect, test } from 'vitest';
import { removeCategory } from '../../src/books/categories/service';
import { listEntries } from '../../src/books/entries/reads';
import { totalEntries } from '../../src/books/entries/totals';
import { editEntry } from '../../src/books/entries/writes';
import { deleteFund, listFunds } from '../../src/books/funds/service';
import { openServices } from '../../src/config/open-services';
import { readSettings } from '../../src/config/settings';
import { getReport } from '../../src/insight/reports/service';
import { signUpPerson } from '../../src/testing/client';
import { attachPhoto, newInstallation } from '../../src/testing/installation';
import { addInBulk, callerFor } from '../../src/testing/server';

const ENTRIES = 3000;

test('a deleted category and fund are gone at once, and a restart finishes the work that was left', async () => {
  const site = await newInstallation();
  const first = await site.start();
  const owner = await signUpPerson(first.origin);
  const [kept, doomed] = [await owner.createFund(), await owner.createFund()];
  const categoryId = await owner.categoryId(kept, 'Food');
  const { storageKey } = await attachPhoto(owner, await owner.addEntry(doomed));
  await first.stop();

  // With no server to run the jobs, they stop where a kill would have left them.
  const services = await openServices(readSettings({ ...site.env, LOG_LEVEL: 'silent' }));
  const caller = callerFor({ services }, owner);
  const rowsIn = async (table, column = 'id', value = undefined) =>
    (
      await services.db.direct
        .selectFrom(table)
        .select(column)
        .$if(Boolean(value), (rows) => rows.where(column, '=', value))
        .execute()
    ).length;
  try {
    await addInBulk({ services }, owner, kept, Array(ENTRIES).fill({ categoryId }));
    await addInBulk({ services }, owner, doomed, Array(ENTRIES).fill({}));
    await removeCategory(caller, categoryId);
    await deleteFund(caller, doomed.id);
    expect([await rowsIn('jobs'), await rowsIn('entries', 'categoryId', categoryId)]).toEqual([2, 500]);

    const lingering = await services.db.direct
      .selectFrom('entries')
      .select('id')
      .where('categoryId', '=', categoryId)
      .executeTakeFirst();
    expect(
      (await editEntry(caller, lingering.id, { version: 1, amount: '11.00' })).entry.categoryId,
    ).toBeNull();
    const figures = async () => [
      (await listFunds(caller, { limit: 50 })).items.length,
      (await getReport(caller, kept.id, { group: 'category' })).rows.map(({ key, net }) => [key, net]),
      (await totalEntries(caller, kept.id, { categoryId: 'none' })).count,
      (await listEntries(caller, kept.id, { categoryId: 'none', limit: 1 })).items.map((entry) => [
        entry.categoryId,
        entry.position,
      ]),
    ];
    const right = [1, [[null, '-30001.00']], ENTRIES, [[null, ENTRIES + 1]]];
    expect(await figures()).toEqual(right);
    expect((await site.run('check')).stdout).toContain('no problems');

    await site.start();
    await expect.poll(() => rowsIn('jobs'), { timeout: 60_000 }).toBe(0);
    expect([
      await rowsIn('entries'),
      await rowsIn('funds'),
      await rowsIn('entries', 'categoryId', categoryId),
    ]).toEqual([ENTRIES, 1, 0]);
    expect(await services.media.get(storageKey)).toBeUndefined();
    expect(await figures()).toEqual(right);
    expect((await site.run('check')).stdout).toContain('no problems');
  } finally {
    await services.db.close();
  }
});
