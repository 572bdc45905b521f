import { expect, test } from './support/fixtures';
import { balance, button, expectAccessible, field, group, radio, rows, shown, tab } from './support/screens';

test('three flatmates split, also offline, see what they owe and settle up, with no set-up', async ({
  signUp,
  open,
}) => {
  const [amina, ben, cy] = [await signUp(), await signUp('Ben'), await signUp('Cy')];
  const fund = await amina.createFund({ name: 'Flat', type: 'household' });
  for (const mate of [ben, cy]) await amina.admit(fund, mate);
  const [page, bens] = [await open(amina, `/fund/${fund.id}`), await open(ben)];

  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('100');
  await button(page, 'Split').click();
  await expect(group(page, 'Split')).toContainText(/33\.34.*33\.33.*33\.33/);
  await expect(page.getByRole('checkbox', { name: 'Paid from my pocket' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page)).toContainText('You are owed $66.66');
  await expect(bens.getByTestId('fund-card')).toContainText('You owe $33.33');

  await tab(page, 'Members').click();
  await expect(shown(page).getByTestId('member-row')).toHaveText([
    /You are owed \$66\.66/,
    /Owes \$33\.33/,
    /Owes \$33\.33/,
  ]);
  await tab(page, 'Entries').click();

  // The next expense starts split.
  await page.context().setOffline(true);
  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('30');
  await field(page, 'Beneficiary').fill('Pizza');
  await radio(page, 'Exactly').click();
  await field(page, 'Share (Ben)').fill('12.50');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: '$17.50 left to share' })).toBeVisible();
  await field(page, 'Share (You)').fill('17.5');
  await button(page, 'Save').click();
  await button(page, 'Settle up').click();
  await expect(group(page, 'Who pays whom')).toContainText('Ben pays you$45.83');
  await expect(button(page, 'Record 2 payments')).toBeDisabled();
  await group(page, 'Where everyone stands').getByRole('button', { name: /Ben/ }).click();
  await expect(shown(page)).toContainText(/Share of Pizza.*\$12\.50Owes \$45\.83/);
  await button(page, 'Back').click();
  await page.context().setOffline(false);

  await bens.getByTestId('fund-card').filter({ hasText: 'You owe $45.83' }).click();
  await rows(bens).filter({ hasText: 'Pizza' }).click();
  await expect(group(bens, 'Split')).toContainText('Amina$17.50You$12.50');
  await button(bens, 'Settle up').click();
  await button(bens, 'Record: You pay Amina').click();
  await field(bens, 'Amount').fill('40');
  await button(bens, 'Save').click();

  await expect(group(page, 'Who pays whom')).toContainText('Ben pays you$5.83');
  await expectAccessible(page);
  await button(page, 'Record 2 payments').click();
  await button(page, 'Save').click();
  await expect(shown(page)).toContainText('Everyone is settled up.');
  await button(page, 'Back').click();
  await expect(balance(page)).toContainText('$0.00');
  expect((await amina.ok('GET', `/funds/${fund.id}/totals`)).expense).toBe('130.00');
});
