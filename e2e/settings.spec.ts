import { PASSWORD, httpClient } from '../backend/src/testing/client';
import { expect, test } from './support/fixtures';
import {
  balance,
  button,
  expectAccessible,
  field,
  group,
  heading,
  record,
  shown,
  tab,
} from './support/screens';

let user;
test.beforeEach(async ({ signUp }) => void (user = await signUp()));

const row = (page, title) => shown(page).getByRole('button', { name: title });
const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function signIn(page, { identifier }) {
  await field(page, 'Username or email').fill(identifier);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

/** Ends on Settings, with one entry that the server has not received. */
async function openWithUnsentEntry(open, fund) {
  const page = await open(user, `/fund/${fund.id}`);
  await expect(balance(page)).toBeVisible();
  await page.route('**/api/funds/*/entries', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await record(page, { Amount: '77.70', Beneficiary: 'Locksmith' });
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  return page;
}

test('the profile and the currency can be changed', async ({ open }) => {
  const page = await open(user, '/settings');
  await expect(row(page, 'Plan')).toContainText('Free');
  await expectAccessible(page);
  await row(page, 'Profile').click();
  await field(page, 'Display name').fill('A');
  await button(page, 'Save').click();
  await expect(field(page, 'Display name')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Display name').fill('Amina Noor');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await page.getByRole('button', { name: /^Currency: / }).click();
  await field(page, 'Search').fill('rupiah');
  await page.getByRole('radio', { name: 'IDR' }).click();
  await button(page, 'Save').click();
  await expect(row(page, 'Profile')).toContainText('Amina Noor');
  await expect(row(page, 'Currency')).toContainText('IDR');
  expect(await user.ok('GET', '/account')).toMatchObject({
    displayName: 'Amina Noor',
    defaultCurrency: 'IDR',
  });
});

test('a new password and a new recovery code replace the old ones', async ({ open, server }) => {
  const page = await open(user, '/settings');
  await row(page, 'Change password').click();
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill('a newer password');
  await button(page, 'Save').click();
  await expect(page.getByText('This is not your current password')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(page.getByText('Your password was changed')).toBeVisible();
  expect((await user.get('/account')).status).toBe(401);

  await row(page, 'New recovery code').click();
  await field(page, 'Current password').fill('a newer password');
  await button(page, 'Replace code').click();
  const code = await group(page, 'Recovery code').getByText(/-/).textContent();
  await expectAccessible(page);
  await button(page, 'I have saved it').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  const recover = (recoveryCode) =>
    httpClient(server.origin).post('/auth/recover', {
      identifier: user.identifier,
      recoveryCode,
      password: PASSWORD,
    });
  expect((await recover(user.recoveryCode)).status).toBe(401);
  expect((await recover(code)).status).toBe(200);
});

test('sign out, then another account signs in: nothing of the first is shown or sent', async ({
  open,
  signUp,
}) => {
  const other = await signUp('Bilal');
  await user.createFund({ name: 'Private savings' });
  // The other account may write here, so a change sent in its name would be accepted.
  const shared = await user.createFund({ name: 'Mosque' });
  await user.admit(shared, other);
  const onServer = () => user.listAll(`/funds/${shared.id}/entries`);

  const page = await openWithUnsentEntry(open, shared);
  await expect(row(page, 'Unsent changes')).toContainText('1 change');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('stay on this device');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.unrouteAll();

  await signIn(page, other);
  await row(page, 'Mosque').click();
  await record(page, { Amount: '1' });
  await expect(balance(page)).toContainText('−$1.00');
  await expect.poll(onServer).toMatchObject([{ authorId: other.id, amount: '1.00' }]);
  await button(page, 'Back').click();
  await tab(page, 'Reports').click();
  await button(page, 'Settings').click();
  await expect(row(page, 'Profile')).toContainText('Bilal');
  await expect(page.locator('body')).not.toContainText(/Private savings|Locksmith|77\.70|Unsent changes/);
  expect(await storedText(page)).not.toMatch(new RegExp(`Private savings|${user.identifier}`));

  await button(page, 'Sign out').click();
  await signIn(page, user);
  await expect.poll(onServer).toContainEqual(expect.objectContaining({ authorId: user.id, amount: '77.70' }));
});

test('deleting the account waits for shared funds to be transferred, and asks for the name', async ({
  open,
  signUp,
}) => {
  const [home, shared] = [await user.createFund(), await user.createFund({ name: 'Mosque' })];
  const heir = await user.admit(shared, await signUp('Bilal'));
  const page = await openWithUnsentEntry(open, home);
  await button(page, 'Delete account').click();
  await expect(group(page, 'Deleted with all entries and receipts')).toContainText('Home');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await expectAccessible(page);
  await group(page, 'Transfer first').getByRole('button', { name: 'Mosque' }).click();
  await expect(page).toHaveURL(`/fund/${shared.id}/members`);
  await page.goBack();

  await user.ok('POST', `/funds/${shared.id}/transfer`, { userId: heir.id });
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('dialog')).toContainText('You also lose 1 unsent change.');
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await field(page, 'Type “Amina” to confirm').fill('Amina');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await user.get('/account')).status).toBe(401);
  expect(await storedText(page)).not.toMatch(/Amina|Locksmith|Mosque/);
});
