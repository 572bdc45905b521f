import { randomUUID } from 'node:crypto';
import { PASSWORD, httpClient } from '../backend/src/testing/client';
import { expect, test } from './support/fixtures';
import { balance, button, field, group, heading, shown } from './support/screens';
import { cedarCourt, memberRows, sheet, toast } from './support/sharing';

/** The server carries out every change, and its first reply to each never arrives. */
async function loseReplies(page) {
  const answered = new Set();
  await page.route(/\/api\/(?!feeds|auth\/refresh)/, async (route) => {
    const request = route.request();
    const change = [request.method(), request.url(), request.postData()].join();
    if (request.method() === 'GET' || answered.has(change)) return route.fallback();
    answered.add(change);
    await route.fetch();
    await route.abort();
  });
}

async function saveShownCode(page) {
  const code = await group(page, 'Recovery code').getByText(/-/).textContent();
  await button(page, 'I have saved it').click();
  await expect(group(page, 'Recovery code')).toBeHidden();
  return code;
}

test("with every reply lost once, an account's codes all work and its changes read as done", async ({
  open,
  server,
}) => {
  const identifier = randomUUID();
  const page = await open(null, '/sign-up', { prepare: loseReplies });
  await field(page, 'Username or email').fill(identifier);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').click();
  const firstCode = await saveShownCode(page);
  await button(page, 'Sign out').click();

  await button(page, 'Forgot your password?').click();
  await field(page, 'Username or email').fill(identifier);
  await field(page, 'Recovery code').fill(firstCode);
  await field(page, 'New password').fill('second password');
  await button(page, 'Reset password').click();
  await saveShownCode(page);
  await field(page, 'Display name').fill('Amina');
  await button(page, 'Continue').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();

  await page.goto('/account/password');
  await field(page, 'Current password').fill('second password');
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(toast(page)).toHaveText('Your password was changed');

  // The app ends before the new code is saved.
  await page.goto('/account/recovery-code');
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Replace code').click();
  await expect(group(page, 'Recovery code')).toBeVisible();
  await page.goto('/');
  await button(sheet(page, 'Make a recovery code'), 'Make a new code').click();
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Replace code').click();
  await saveShownCode(page);
  const signIn = () => httpClient(server.origin).post('/auth/signin', { identifier, password: PASSWORD });
  expect((await signIn()).body.user.recoveryCodeConfirmed).toBe(true);

  await page.goto('/account/delete');
  await button(page, 'Delete my account').click();
  await field(page, 'Type “Amina” to confirm').fill('Amina');
  await button(page, 'Delete for good').click();
  await expect(toast(page)).toHaveText('Your account was deleted');
  expect((await signIn()).status).toBe(401);
});

test('with every reply lost once, an invite, a join, a removal, a transfer and leaving each happen once', async ({
  open,
  signUp,
}) => {
  const { owner, fund, admit } = await cedarCourt(signUp);
  const [bilal] = [await signUp('Bilal'), await admit('Chen')];
  const page = await open(owner, `/fund/${fund.id}/members`, { prepare: loseReplies });
  await button(page, 'New invite').click();
  await button(page, 'Create invite').click();
  const code = await group(page, 'Viewer invite').getByTestId('invite-code').textContent();
  const bilalPage = await open(bilal, `/join/${code.replace(' ', '')}`, { prepare: loseReplies });
  await expect(group(bilalPage, 'Invite')).toContainText('You will join as a viewer');
  await button(bilalPage, 'Join').click();
  await expect(balance(bilalPage)).toBeVisible();

  await memberRows(page).filter({ hasText: 'Chen' }).click();
  await button(page, 'Remove from fund').click();
  await button(page, 'Remove').click();
  await button(sheet(page, 'Revoke 2 open invites?'), 'Keep open').click();

  await button(page, 'Leave fund').click();
  await button(page, 'Choose a new owner').click();
  await page.getByRole('radio', { name: 'Bilal' }).click();
  await button(page, 'Transfer').click();
  await expect(toast(bilalPage)).toHaveText('You are now the owner of Cedar Court.');
  await page.evaluate(() => {
    const note = () => (window.everShown += document.body.innerText);
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  await button(sheet(page, 'Leave Cedar Court?'), 'Leave').click();
  await expect(toast(page)).toHaveText('You left Cedar Court');
  await expect(shown(page)).toContainText('Create your first fund');
  expect(await page.evaluate(() => window.everShown)).not.toContain('no longer a member');
});
