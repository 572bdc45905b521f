import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { PASSWORD } from '../backend/src/testing/client';
import { expect, test } from './support/fixtures';
import {
  balance,
  button,
  expectAccessible,
  field,
  group,
  heading,
  radio,
  record,
  rows,
  shown,
  tab,
} from './support/screens';
import { cedarCourt, memberRows, sheet, toast } from './support/sharing';

let owner, fund, admit, invite;
test.beforeEach(async ({ signUp }) => void ({ owner, fund, admit, invite } = await cedarCourt(signUp)));
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

test("acceptance 4: a second account joins by an editor's code, and the owner sees its entry", async ({
  open,
  signUp,
}) => {
  const ownerPage = await open(owner, `/fund/${fund.id}`, WITH_CLIPBOARD);
  await tab(ownerPage, 'Members').click();
  await button(ownerPage, 'New invite').click();
  await radio(ownerPage, 'Editor').click();
  await expectAccessible(ownerPage);
  await button(ownerPage, 'Create invite').click();
  const card = group(ownerPage, 'Editor invite');
  await expect(card).toContainText('Expires in 7 days · not used yet');
  await button(card, 'Copy').click();
  await expect(toast(ownerPage)).toHaveText('Code copied');
  const code = await clipboard(ownerPage);

  const page = await open(await signUp('Bilal'));
  await button(page, 'I have an invite code').click();
  await field(page, 'Invite code').fill(`${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  await expect(group(page, 'Invite')).toContainText(/Cedar Court.*You will join as an editor/);
  await expectAccessible(page);
  await button(page, 'Join').click();
  await expect(heading(page, 'Cedar Court')).toBeVisible();

  await expect(card).toContainText('used 1 time');
  await expect(memberRows(ownerPage)).toHaveText([/You.*Owner/, /Bilal.*Editor/]);
  await expectAccessible(ownerPage);
  await tab(ownerPage, 'Entries').click();
  await record(page, { Amount: '64', Beneficiary: 'Hardware shop' });
  await expect(rows(ownerPage)).toHaveText([/Hardware shop.*Bilal.*−\$64\.00/]);
  await expect(balance(ownerPage)).toContainText('−$64.00');
  await button(page, 'Back').click();
  await expect(shown(page).getByTestId('fund-card')).toContainText('Cedar Court');
});

test('acceptance 6: a code older than 7 days reads "Invite invalid or expired"', async ({
  open,
  signUp,
  server,
}) => {
  const code = await invite();
  const database = new Sqlite(join(server.dataDir, 'fundbook.sqlite'));
  database
    .prepare(
      `update invites set "expiresAt" = strftime('%FT%H:%M:%fZ', "expiresAt", '-7 days', '-1 minute') where code = ?`,
    )
    .run(code);
  database.close();

  const page = await open(await signUp('Bilal'), '/join');
  await field(page, 'Invite code').fill(code.slice(1));
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText('An invite code has 8 letters and digits');
  await field(page, 'Invite code').fill(code);
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText('Invite invalid or expired');
  await expect(group(page, 'Invite')).toHaveCount(0);
  await expectAccessible(page);
});

test('a shared link survives sign-up, a restart and Profile setup', async ({ open, server }) => {
  const code = await invite('viewer');
  const ownerPage = await open(owner, `/fund/${fund.id}/members`, WITH_CLIPBOARD);
  await ownerPage.evaluate(() => (navigator.share = undefined));
  await button(ownerPage, 'Share').click();
  await expect(toast(ownerPage)).toHaveText('Link copied');
  const link = await clipboard(ownerPage);
  expect(link).toBe(`${server.origin}/join/${code}`);

  const page = await open(null, link);
  await button(page, 'Create account').click();
  await field(page, 'Username or email').fill(randomUUID());
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').click();
  await button(page, 'I have saved it').click();
  await page.reload();
  await field(page, 'Display name').fill('Chen');
  await button(page, 'Continue').click();
  await expect(field(page, 'Invite code')).toHaveValue(code);
  await expect(group(page, 'Invite')).toContainText(/Cedar Court.*Viewer/);
  await button(page, 'Join').click();
  await expect(page.getByRole('status')).toHaveText('You are now a viewer in Cedar Court.');

  await page.goto('/');
  await expect(shown(page).getByTestId('fund-card')).toContainText('Cedar Court');
  await page.goto(link);
  await expect(group(page, 'Invite')).toContainText('You are already a member');
  await button(page, 'Open fund').click();
  await expect(heading(page, 'Cedar Court')).toBeVisible();
});

test("Share hands the link to the device's share sheet", async ({ open, server }) => {
  const code = await invite();
  const page = await open(owner, `/fund/${fund.id}/members`);
  await page.evaluate(() => void (navigator.share = async (data) => void (window.shared = data)));
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual({ text: 'Join Cedar Court on Fundbook as an editor:', url: `${server.origin}/join/${code}` });
});

test('a pasted link is previewed, and stops working once revoked', async ({ open, signUp, server }) => {
  const code = await invite();
  const page = await open(await signUp('Bilal'), '/join');
  await field(page, 'Invite code').fill(`Join us: ${server.origin}/join/${code}`);
  await expect(group(page, 'Invite')).toContainText('Cedar Court');

  const ownerPage = await open(owner, `/fund/${fund.id}/members`);
  await button(ownerPage, 'Revoke').click();
  await button(ownerPage.getByRole('dialog'), 'Revoke').click();
  await expect(group(ownerPage, 'Editor invite')).toHaveCount(0);
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText('Invite invalid or expired');
});

test('the owner adds someone from another fund, whose dashboard gains it', async ({ open }) => {
  const bilal = await admit('Bilal');
  const roof = await owner.createFund({ name: 'Roof' });
  const [page, bilalPage] = await Promise.all([open(owner, `/fund/${roof.id}/members`), open(bilal)]);
  await button(page, 'Add from another fund').click();
  await button(page, 'Person: Choose').click();
  await page.getByRole('radio', { name: /Bilal.*In Cedar Court/ }).click();
  await expectAccessible(page);
  await button(page, 'Add member').click();
  await expect(memberRows(page)).toHaveText([/You/, /Bilal.*Viewer/]);
  await expect(shown(bilalPage).getByTestId('fund-card').filter({ hasText: 'Roof' })).toBeVisible();
  await button(page, 'Add from another fund').click();
  await expect(sheet(page, 'Add from another fund')).toContainText('Send an invite instead');
});
