import { PASSWORD } from '../backend/src/testing/client';
import { expect, test, today } from './support/fixtures';
import { goOffline, stored } from './support/offline';
import { balance, button, expectAccessible, field, group, record, rows, shown, tab } from './support/screens';

let owner, editor, fund;
test.beforeEach(async ({ signUp }) => {
  [owner, editor] = [await signUp(), await signUp('Bilal')];
  fund = await owner.createFund();
  await owner.admit(fund, editor);
});
const onServer = () => owner.listAll(`/funds/${fund.id}/entries`);

test('acceptance 8: an expense added offline shows with its badge, which clears once it has synced', async ({
  open,
}) => {
  const page = await open(owner, `/fund/${fund.id}`);
  await goOffline(page, fund);
  await record(page, { Amount: '64', Beneficiary: 'Hardware shop' });
  await expect(shown(page)).toContainText('Offline – will sync');
  await expect(rows(page)).toHaveText([/Hardware shop.*Waiting to sync/]);
  await expect(balance(page)).toContainText('−$64.00');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(shown(page).getByTestId('fund-card')).toContainText(/−\$64\.00.*1 waiting to sync/);
  await button(page, 'New fund').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(shown(page)).toContainText('This needs a connection');
  await button(page, 'Cancel').click();
  expect(await onServer()).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page)).not.toContainText(/Offline|waiting to sync/i);
  await expect(group(page, 'Total balance · USD')).toContainText('−$64.00');
  await expect(shown(page).locator('canvas')).toBeVisible();
  expect(await onServer()).toMatchObject([{ amount: '64.00' }]);
});

test('if the connection ends right after the first figures, entries can still be added and edited', async ({
  open,
}) => {
  const page = await open(owner, `/fund/${fund.id}`, {
    prepare: (page) => page.route(/\/web\/(?!index-).*\.js$/, (route) => route.abort()),
  });
  await expect(balance(page)).toContainText('$0.00');
  await page.context().setOffline(true);
  await record(page, { Amount: '5' });
  await rows(page).click();
  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('6');
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('−$6.00');

  await tab(page, 'Members').click();
  await expect(shown(page)).toContainText('This screen could not be loaded');
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(shown(page)).toContainText('Bilal');
  await expect.poll(onServer).toMatchObject([{ amount: '6.00' }]);
});

test('with no connection the app starts signed in, with a fund that was never opened', async ({ open }) => {
  await owner.addEntry(fund, { amount: '5', beneficiary: 'Baker' });
  await owner.addEntry(fund, { amount: '9', beneficiary: 'Mistake' });
  const page = await open(owner, '/', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await goOffline(page, fund);
  await page.reload();
  await shown(page).getByTestId('fund-card').click();

  await rows(page).filter({ hasText: 'Mistake' }).click();
  await button(page, 'Delete').click();
  await rows(page).click();
  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('6');
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await button(page, 'Whose payment: You').click();
  await page.getByRole('radio', { name: 'Bilal' }).click();
  await button(page, 'Save').click();
  await expect(balance(page)).toBeVisible();
  await page.reload();
  await expect(balance(page)).toContainText('−$6.00');

  await page.context().setOffline(false);
  await expect.poll(onServer).toMatchObject([{ amount: '6.00', categoryName: 'Food', memberName: 'Bilal' }]);
});

test("a conflict shows the user's copy beside the server's, and re-applying keeps both people's changes", async ({
  open,
}) => {
  const { id } = await editor.addEntry(fund, { amount: '10', beneficiary: 'Plumber', date: today() });
  const page = await open(editor, `/fund/${fund.id}`);
  await rows(page).click();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('Kitchen tap');
  await owner.ok('PATCH', `/entries/${id}`, { version: 1, amount: '20' });
  await expect(page.getByText('Amount 10.00 → 20.00')).toBeAttached();
  await page.context().setOffline(true);
  await button(page, 'Save').click();

  await expect(shown(page)).toContainText(/Amount20\.00\(not changed\)Note\(none\)Kitchen tap/);
  await expect(balance(page)).toContainText('−$20.00');
  await expectAccessible(page);
  await button(page, 'Re-apply').click();
  await page.context().setOffline(false);
  await expect.poll(onServer).toMatchObject([{ amount: '20.00', note: 'Kitchen tap' }]);
  await expect(button(page, 'Re-apply')).toBeHidden();
});

test('a refused change stops counting, and can be read, corrected and sent', async ({ open }) => {
  const setRole = (role) => owner.ok('PATCH', `/funds/${fund.id}/members/${editor.id}`, { role });
  const page = await open(editor, `/fund/${fund.id}`);
  await goOffline(page, fund);
  await record(page, { Amount: '30', Note: 'Paint for the hall' });
  await setRole('viewer');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: '1 change needs your attention' }).click();
  await expect(page.getByTestId('pending-change')).toContainText(/You are a viewer.*Paint for the hall/);
  await expectAccessible(page);
  await setRole('editor');
  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('31');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(balance(page)).toContainText('−$31.00');
  await expect.poll(onServer).toMatchObject([{ amount: '31.00', note: 'Paint for the hall' }]);
});

test('someone removed with the form open is told, and can still read what they typed', async ({ open }) => {
  const page = await open(editor, `/entry/new?fund=${fund.id}`);
  await field(page, 'Note').fill('Half a thought');
  await owner.ok('DELETE', `/funds/${fund.id}/members/${editor.id}`);
  await expect(page.getByRole('alert')).toHaveText('You are no longer a member of this fund.');
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(field(page, 'Note')).toHaveValue('Half a thought');
});

test('with storage full the form stays open and says so', async ({ open }) => {
  const page = await open(owner, `/entry/new?fund=${fund.id}`);
  await field(page, 'Amount').fill('3');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('could not be stored');
  await expect(field(page, 'Amount')).toHaveValue('3');
  expect(await onServer()).toEqual([]);
});

test('two tabs share one queue, and each change arrives once', async ({ open }) => {
  const one = await open(owner, `/fund/${fund.id}`);
  const two = await one.context().newPage();
  await two.goto(`/fund/${fund.id}`);
  await expect(balance(two)).toBeVisible();
  await goOffline(one, fund);
  await record(one, { Amount: '1' });
  await record(two, { Amount: '2' });
  for (const tab of [one, two]) await expect(balance(tab)).toContainText('−$3.00');

  await one.context().setOffline(false);
  for (const tab of [one, two]) {
    await expect(shown(tab)).not.toContainText(/waiting to sync/i);
    await expect(balance(tab)).toContainText('−$3.00');
  }
  expect(await onServer()).toHaveLength(2);
});

test('the queue outlasts an ended sign-in, and is sent at the next', async ({ open }) => {
  const page = await open(owner, `/fund/${fund.id}`);
  await goOffline(page, fund);
  await record(page, { Amount: '8' });
  await owner.ok('POST', '/account/password', { currentPassword: PASSWORD, password: 'a new password' });
  await page.context().setOffline(false);

  await field(page, 'Username or email').fill(owner.identifier);
  await field(page, 'Password').fill('a new password');
  expect(await onServer()).toEqual([]);
  await button(page, 'Sign in').click();
  await expect.poll(onServer).toMatchObject([{ amount: '8.00' }]);
});

test('after one dropped request the app finds by itself that it is online', async ({ open }) => {
  const page = await open(owner, '/fund/new');
  await field(page, 'Name').fill('Shop');
  await page.route('**/api/funds', (route) => route.abort(), { times: 1 });
  await page.waitForLoadState('networkidle');
  await button(page, 'Save').click();
  await expect(balance(page)).toBeVisible();
  await expect(shown(page)).not.toContainText('Offline');
});

test('signing out offline signs out the other tabs, and the server once it can be reached', async ({
  open,
}) => {
  const one = await open(owner, `/fund/${fund.id}`);
  const two = await one.context().newPage();
  await two.goto('/settings');
  await expect(button(two, 'Sign out')).toBeVisible();
  await goOffline(one, fund);
  await button(two, 'Sign out').click();
  await expect(button(one, 'Sign in')).toBeVisible();
  await one.context().setOffline(false);
  await expect.poll(() => one.context().cookies()).toEqual([]);
  expect(await stored(one)).not.toContain(fund.id);
});

test('discarding a failed new entry from its own screen leads back to the fund', async ({ open }) => {
  const page = await open(editor, `/fund/${fund.id}`);
  await goOffline(page, fund);
  await record(page, { Amount: '30' });
  await rows(page).click();
  await owner.ok('PATCH', `/funds/${fund.id}`, { currency: 'JPY' });
  await page.context().setOffline(false);
  await button(page, 'Discard').click();
  await button(page, 'Discard for good').click();
  await expect(balance(page)).toContainText('¥0');
  await expect(rows(page)).toHaveCount(0);
});

test('offline, a search narrows the entries that the device holds', async ({ open }) => {
  for (const beneficiary of ['Baker', 'Plumber']) await owner.addEntry(fund, { beneficiary });
  const page = await open(owner, `/fund/${fund.id}`);
  await goOffline(page, fund);
  await button(page, 'Search').click();
  await page.getByLabel('Search entries').fill('plumb');
  await expect(rows(page)).toHaveText([/Plumber/]);
});
