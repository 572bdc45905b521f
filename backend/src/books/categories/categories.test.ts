import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/server';
import { outcome, race, sharedFund } from '../../testing/sharing';

const server = serverForTests();

test('a fund starts with seven categories, and new ones follow them', async () => {
  const { owner, at } = await sharedFund(server);
  await owner.ok('POST', `${at}/categories`, { name: 'Lift' });
  expect(
    (await owner.listAll(`${at}/categories?limit=3`)).map(({ name, kind }) => `${name} ${kind}`),
  ).toEqual([
    'Food expense',
    'Utilities expense',
    'Maintenance expense',
    'Salaries both',
    'Donations both',
    'Sales income',
    'Other both',
    'Lift both',
  ]);
});

test('names are unique in a fund, ignoring case, also when sent together', async () => {
  const { owner, fund, at } = await sharedFund(server);
  const add = (name) => owner.post(`${at}/categories`, { name });
  expect(await race([add('Ремонт'), add(' РЕМОНТ ')])).toEqual(['201', '409 taken']);
  const food = `/categories/${await owner.categoryId(fund, 'Food')}`;
  expect((await owner.patch(food, { name: 'sales' })).body.error.fields).toHaveProperty('name');
  expect(await owner.ok('PATCH', food, { name: 'FOOD' })).toMatchObject({ name: 'FOOD', kind: 'expense' });
  await owner.ok('DELETE', food);
  expect(outcome(await add('Food'))).toBe('201');
});

test('a rename shows on its entries, and its kind refuses none', async () => {
  const { owner, fund } = await sharedFund(server);
  const categoryId = await owner.categoryId(fund, 'Food');
  const { id } = await owner.addEntry(fund, { kind: 'income', categoryId });
  expect((await owner.ok('PATCH', `/categories/${categoryId}`, { name: 'Meals' })).entryCount).toBe(1);
  expect(await owner.ok('GET', `/entries/${id}`)).toMatchObject({ categoryName: 'Meals', version: 1 });
});

test('deleting one leaves its entries uncategorised at the same version: present, deleted and still queued', async () => {
  const { owner, fund, at } = await sharedFund(server);
  const categoryId = await owner.categoryId(fund, 'Food');
  const [kept, deleted] = [
    await owner.addEntry(fund, { categoryId }),
    await owner.addEntry(fund, { categoryId }),
  ];
  await owner.ok('DELETE', `/entries/${deleted.id}?version=1`);
  await owner.ok('DELETE', `/categories/${categoryId}`);

  expect(await owner.ok('GET', `/entries/${kept.id}`)).toMatchObject({ categoryId: null, version: 1 });
  expect(
    (await owner.ok('POST', `/entries/${deleted.id}/restore`, { version: 2 })).entry.categoryId,
  ).toBeNull();
  expect((await owner.addEntry(fund, { categoryId })).categoryId).toBeNull();
  expect((await owner.ok('GET', `${at}/reports?group=category`)).rows).toMatchObject([
    { label: 'Uncategorised', expense: '30.00' },
  ]);
  expect(outcome(await owner.patch(`/categories/${categoryId}`, { name: 'Back' }))).toBe('404 not_found');
});

test('the 501st is refused, naming the limit', async () => {
  const { owner, fund, at } = await sharedFund(server);
  const rows = Array.from({ length: 492 }, (_, n) => ({
    id: `${fund.id}${n}`,
    fundId: fund.id,
    name: `${n}`,
    nameKey: `${n}`,
    kind: 'both',
    position: -100 - n,
  }));
  await server.services.db.write((tx) => tx.insertInto('categories').values(rows).execute());
  expect(outcome(await owner.post(`${at}/categories`, { name: 'Last' }))).toBe('201');
  expect((await owner.post(`${at}/categories`, { name: 'Too many' })).body.error.message).toContain(
    'at most 500',
  );
});
