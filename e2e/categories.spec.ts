import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, radio, shown } from './support/screens';

let owner, fund;
test.beforeEach(async ({ signUp }) => {
  owner = await signUp();
  fund = await owner.createFund();
});

const address = () => `/fund/${fund.id}/categories`;
const category = (page, name) => shown(page).getByRole('button', { name: new RegExp(`^${name}`) });

test('the owner adds and renames a category, and names stay unique', async ({ open }) => {
  const page = await open(owner, address());
  await expect(category(page, 'Sales')).toContainText('Income · 0 entries');
  await expectAccessible(page);
  await button(page, 'Add category').click();
  await field(page, 'Name').fill('food');
  await button(page, 'Save').click();
  await expect(page.getByText('This fund already has a category with this name')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Name').fill('Lift');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Lift');
  await button(page, 'Save').click();
  await expect(category(page, 'Lift')).toContainText('Income and expense');

  await category(page, 'Lift').click();
  await field(page, 'Name').fill('Roof');
  await radio(page, 'Expense').click();
  await button(page, 'Save').click();
  await expect(category(page, 'Roof')).toContainText('Expense · 0 entries');
  expect((await owner.listAll(`/funds/${fund.id}/categories`)).slice(7)).toMatchObject([
    { name: 'Roof', kind: 'expense' },
  ]);
});

test('deleting says how many entries become uncategorised', async ({ open }) => {
  const categoryId = await owner.categoryId(fund, 'Food');
  await owner.addEntry(fund, { categoryId });
  await owner.addEntry(fund, { categoryId });
  const page = await open(owner, address());
  await category(page, 'Food').click();
  await button(page, 'Delete category').click();
  await expect(page.getByText('2 entries become uncategorised.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Delete category').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Food was deleted')).toBeVisible();
  await expect(category(page, 'Food')).toHaveCount(0);
  expect(await owner.listAll(`/funds/${fund.id}/entries?categoryId=none`)).toHaveLength(2);
});

test('an editor only adds, and a viewer or an archived fund only shows them', async ({ open, signUp }) => {
  const member = await owner.admit(fund, await signUp('Bilal'));
  const page = await open(member, address());
  await button(page, 'Add category').click();
  await field(page, 'Name').fill('Lift');
  await button(page, 'Save').click();
  await expect(shown(page).getByText('Lift', { exact: true })).toBeVisible();
  await expect(shown(page).getByRole('button')).toHaveCount(1);

  await owner.ok('PATCH', `/funds/${fund.id}/members/${member.id}`, { role: 'viewer' });
  await expect(shown(page).getByRole('button')).toHaveCount(0);

  await owner.ok('PATCH', `/funds/${fund.id}`, { status: 'archived' });
  const ownersPage = await open(owner, address());
  await expect(shown(ownersPage).getByText('Lift', { exact: true })).toBeVisible();
  await expect(shown(ownersPage).getByText('This fund is archived')).toBeVisible();
  await expect(shown(ownersPage).getByRole('button')).toHaveCount(0);
});
