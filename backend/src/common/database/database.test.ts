import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/server';

const server = serverForTests();

test('money is exact under any name, and a column declared integer is a number', async () => {
  const owner = await server.signUp();
  await owner.addEntry(await owner.createFund(), { amount: '999999999999.99' });
  const query = server.services.db.direct.selectFrom('entries').groupBy(['amount', 'version']);
  const row = await query
    .select(['amount as paid', 'version as balance', sql`sum(amount) * 1001`.as('arrears')])
    .executeTakeFirst();
  expect(row).toEqual({ paid: 99_999_999_999_999n, balance: 1, arrears: 100_099_999_999_998_999n });
});
