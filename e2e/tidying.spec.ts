import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, openPage, radio, rows, shown } from './support/screens';

const bar = (page) => page.getByRole('toolbar', { name: 'Selected entries' });
const sheet = (page) => page.getByRole('dialog');

test('an editor selects by a long press, is told which entries cannot change, and undoes from Activity', async ({
  signUp,
  open,
}) => {
  const [owner, editor] = [await signUp(), await signUp('Bilal')];
  const fund = await owner.createFund({ type: 'shared' });
  await owner.admit(fund, editor);
  await owner.addEntry(fund, { beneficiary: 'Lift' });
  await editor.addEntry(fund, { beneficiary: 'Old bill', date: '2026-03-01' });
  for (const beneficiary of ['Bakery', 'Grocer']) await editor.addEntry(fund, { beneficiary });
  await owner.ok('PATCH', `/funds/${fund.id}`, { closedThrough: '2026-06-30' });

  const page = await open(editor, `/fund/${fund.id}`);
  await rows(page).first().click({ delay: 900 });
  await rows(page).nth(1).click();
  await expect(bar(page)).toContainText('2 selected');
  await expectAccessible(page);
  await button(bar(page), 'Select all').click();
  await button(bar(page), 'Category').click();
  await radio(sheet(page), 'Food').click();
  await expect(sheet(page)).toContainText(/only the owner can change: 1\s+In a closed period: 1/);
  await button(page, 'Go on with the other 2').click();
  const inFood = rows(page).filter({ hasText: 'Food' });
  await expect(inFood).toHaveCount(2);
  await expect(bar(page)).toBeHidden();

  await openPage(page, 'Activity');
  await page.getByRole('button', { name: /You changed 2 entries.*Category: Food/ }).click();
  await expect(shown(page).getByText('Category Uncategorised → Food')).toHaveCount(2);
  await button(page, 'Undo this').click();
  await expect(page.getByText('Undone')).toBeVisible();
  expect((await owner.ok('GET', `/funds/${fund.id}/totals?categoryId=none`)).count).toBe(4);
});

test('on a laptop, a beneficiary is merged into another, and ticked entries are deleted and brought back', async ({
  signUp,
  open,
}) => {
  const owner = await signUp();
  const fund = await owner.createFund();
  await Promise.all(Array.from({ length: 60 }, () => owner.addEntry(fund, { beneficiary: 'TESCO 4417' })));
  for (const beneficiary of ['Tesco', 'Garage']) await owner.addEntry(fund, { beneficiary });
  const count = async (query) => (await owner.ok('GET', `/funds/${fund.id}/totals?${query}`)).count;

  const page = await open(owner, `/fund/${fund.id}?beneficiary=TESCO 4417`, {
    viewport: { width: 1440, height: 900 },
  });
  await button(page, 'Rename or merge').click();
  await expect(sheet(page)).toContainText('Beneficiary of 60 entries');
  await field(page, 'Beneficiary').fill('tes');
  await button(sheet(page), 'Tesco').click();
  await button(page, 'Save').click();
  await expect(page.getByText('60 entries changed')).toBeVisible();
  expect(await count('beneficiary=Tesco')).toBe(61);

  await page.goto(`/fund/${fund.id}`);
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(bar(page)).toContainText('62 selected');
  await page.getByRole('checkbox', { name: 'Select Garage' }).click();
  await expectAccessible(page);
  await button(bar(page), 'Delete').click();
  await expect(rows(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect.poll(() => count('')).toBe(62);
});
