import { CompiledQuery } from 'kysely';
import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/server';
import { matching } from '../../ledger/entry-filter';
import { openingRowsOf } from '../../ledger/entry-rows';

const server = serverForTests();
const dates = { from: '2024-01-01', to: '2026-12-31' };

async function planOf(query) {
  const { sql, parameters } = query.compile();
  const { rows } = await server.services.db.direct.executeQuery(
    CompiledQuery.raw(`explain query plan ${sql}`, parameters),
  );
  return rows.map(({ detail }) => detail);
}
async function entries(filter) {
  const { direct } = server.services.db;
  return direct.selectFrom('entries').where(await matching(direct, 'fund', filter));
}

test.each([
  [{}, 'PRIMARY KEY'],
  [dates, 'PRIMARY KEY'],
  [{ q: 'roof', kind: 'income' }, 'PRIMARY KEY'],
  [{ categoryId: 'food' }, 'INDEX entries_by_category'],
  [{ categoryId: 'none' }, 'INDEX entries_by_category'],
  [{ categoryId: 'food', ...dates }, 'INDEX entries_by_category'],
  [{ memberId: 'amina' }, 'INDEX entries_by_member'],
  [{ memberId: 'amina', ...dates }, 'INDEX entries_by_member'],
  [{ memberId: 'amina', categoryId: 'food' }, 'INDEX entries_by_member'],
  [{ placeId: 'cash', ...dates }, 'INDEX entries_by_place'],
  [{ placeId: 'fund' }, 'PRIMARY KEY'],
])('a page filtered by %j is read in order from the %s', async (filter, index) => {
  const page = (await entries(filter))
    .selectAll()
    .orderBy('date', 'desc')
    .orderBy('position', 'desc')
    .limit(51);
  expect(await planOf(page)).toEqual([expect.stringContaining(`SEARCH entries USING ${index} (`)]);
});

test("a member's amounts in a category are read from the index alone", async () => {
  const amounts = (await entries({ memberId: 'amina', categoryId: 'food' })).select(['kind', 'amount']);
  expect(await planOf(amounts)).toEqual([expect.stringContaining('COVERING INDEX entries_by_member')]);
});

test("a fund's starting balances are found without reading its other entries", async () => {
  const { direct } = server.services.db;
  let node;
  const spy = {
    transformQuery: (query) => (node = query.node),
    transformResult: async ({ result }) => result,
  };
  await openingRowsOf(direct.withPlugin(spy), ['fund']);
  const plan = await planOf({ compile: () => direct.getExecutor().compileQuery(node, {}) });
  expect(plan[0]).toContain('INDEX entries_opening');
});
