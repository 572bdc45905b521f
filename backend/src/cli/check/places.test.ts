import { expect, test } from 'vitest';
import { signUpPerson } from '../../testing/client';
import { newInstallation } from '../../testing/installation';
import { booksOf, recordMove } from '../../testing/places';

test('half a move, a second starting balance, a lost place and a broken reconciliation are named', async () => {
  const site = await newInstallation();
  const server = await site.start();
  const owner = await signUpPerson(server.origin);
  const [fund, gone] = [
    await owner.createFund({ opening: { amount: '9', date: '2027-01-01' } }),
    await owner.createFund(),
  ];
  const books = booksOf(owner, fund);
  const cash = await books.addPlace('Cash');
  const [, into] = await recordMove(owner, '4', books.end(), books.end(cash));
  await recordMove(owner, '1', books.end(), { fundId: gone.id });
  await owner.ok('DELETE', `/funds/${gone.id}`);
  const bill = await owner.addEntry(fund);
  const statement = { placeId: fund.id, date: '2027-01-05', balance: '-10', entryIds: [bill.id] };
  await owner.ok('POST', `${books.at}/reconciliations`, statement);
  await server.stop();
  expect(await site.run('check')).toMatchObject({ code: 0 });

  await site.withDatabase(async (db) => {
    await db.updateTable('entries').set({ version: 2 }).where('id', '=', into.id).execute();
    await db
      .updateTable('entries')
      .set({ nature: 'opening', reconciliationId: null })
      .where('id', '=', bill.id)
      .execute();
    await db.deleteFrom('places').where('id', '=', cash.id).execute();
  });
  const { code, stdout, stderr } = await site.run('check');
  expect(code).toBe(1);
  for (const problem of [
    `the other side of move ${into.moveId} does not match it`,
    'a place has more than one starting balance',
    '4.00 of its balance is in no place',
    'the reconciliation of 2027-01-05 is off by -10.00',
  ])
    expect(stdout + stderr).toContain(problem);
});
