import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../backend/src/testing/client';
import { expect, test } from './support/fixtures';
import { balance, button, expectAccessible, field, group, heading, record, shown } from './support/screens';

test('acceptance 1 and 2: a new user creates Home, records 500 in and 120.50 out, and sees 379.50', async ({
  open,
  server,
}) => {
  const page = await open(null);
  await expectAccessible(page);
  await button(page, 'Create account').click();
  await field(page, 'Username or email').fill(randomUUID());
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').click();
  await expect(group(page, 'Recovery code')).toContainText(/(\w{4}-){4}\w{4}/);
  await expectAccessible(page);
  await button(page, 'I have saved it').click();
  await field(page, 'Display name').fill('Amina');
  await button(page, 'Continue').click();

  await expect(page.getByText('Create your first fund')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create fund').click();
  await field(page, 'Name').fill('Home');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(heading(page, 'Home')).toBeVisible();
  await button(page, 'Back').click();
  const cards = shown(page).getByTestId('fund-card');
  await expect(cards).toHaveText([/Home.*\$0\.00/]);

  await cards.click();
  await record(page, { kind: 'Income', Amount: '500' });
  await record(page, { Amount: '120.50' });
  await expect(balance(page)).toContainText('$379.50');
  await expect(page.getByText(/waiting to sync/i)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(cards).toContainText('$379.50');

  await server.restart();
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key !== 'fundbook.user' && localStorage.removeItem(key)),
  );
  await page.reload();
  await expect(group(page, 'Total balance · USD')).toContainText('$379.50');
});

test("Profile setup starts with the device's currency, and finds another by country", async ({ open }) => {
  const page = await open(null, '/sign-up', { locale: 'de-CH' });
  await field(page, 'Username or email').fill(randomUUID());
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').click();
  await button(page, 'I have saved it').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 2 characters');
  await button(page, 'Currency: CHF · Swiss Franc').click();
  await field(page, 'Search').fill('indonesia');
  await expectAccessible(page);
  await page.getByRole('radio').click();
  await expect(button(page, 'Currency: IDR · Rupiah')).toBeVisible();
});

test('a failed sign-in shows a toast whose Retry signs in, and no script can read the tokens', async ({
  open,
  signUp,
}) => {
  const person = await signUp();
  const page = await open(null);
  await field(page, 'Username or email').fill(person.identifier);
  await field(page, 'Password').fill(PASSWORD);
  await page.route('**/auth/signin', (route) => route.abort(), { times: 1 });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('status')).toContainText('Cannot reach the server');
  await button(page, 'Retry').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toMatch(
    /token|refresh|eyJ/i,
  );
});

test('the recovery code resets a forgotten password, which ends the other sign-ins', async ({
  open,
  signUp,
}) => {
  const person = await signUp();
  const elsewhere = await open(person);
  await expect(heading(elsewhere, 'Dashboard')).toBeVisible();

  const page = await open(null);
  await button(page, 'Forgot your password?').click();
  await field(page, 'Username or email').fill(person.identifier);
  await field(page, 'Recovery code').fill(person.recoveryCode.toLowerCase());
  await field(page, 'New password').fill('a new password');
  await button(page, 'Reset password').click();
  await button(page, 'I have saved it').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(button(elsewhere, 'Sign in')).toBeVisible();
});

test('a recovery code that was never confirmed is brought up at the next start', async ({ open }) => {
  const page = await open(null, '/sign-up');
  await field(page, 'Username or email').fill(randomUUID());
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').click();
  await expect(group(page, 'Recovery code')).toBeVisible();
  await page.reload();
  await field(page, 'Display name').fill('Amina');
  await button(page, 'Continue').click();
  await expect(heading(page, 'Make a recovery code')).toBeVisible();
});

test('a Profile left open keeps what another device changed', async ({ open, signUp }) => {
  const person = await signUp();
  const page = await open(person, '/account/profile');
  await field(page, 'Display name').fill('Amina Noor');
  await person.ok('PATCH', '/account', { defaultCurrency: 'EUR' });
  await button(page, 'Save').click();
  await expect
    .poll(() => person.ok('GET', '/account'))
    .toMatchObject({ displayName: 'Amina Noor', defaultCurrency: 'EUR' });
});
