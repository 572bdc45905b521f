import { expect, test } from './support/fixtures';
import {
  balance,
  button,
  expectAccessible,
  field,
  group,
  heading,
  radio,
  rows,
  shown,
  tab,
} from './support/screens';
import { cedarCourt, memberRows, sheet, toast } from './support/sharing';

let owner, fund, admit, invite;
test.beforeEach(async ({ signUp }) => void ({ owner, fund, admit, invite } = await cedarCourt(signUp)));
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function actOn(page, name, action) {
  await memberRows(page).filter({ hasText: name }).click();
  await button(sheet(page, name), action).click();
}

test('acceptance 5: a viewer has no add button, and a direct write is a 403', async ({ open }) => {
  const viewer = await admit('Vera', 'viewer');
  await owner.addEntry(fund);
  const page = await open(viewer, `/fund/${fund.id}`);
  await expect(rows(page)).toHaveCount(1);
  await expect(button(page, 'Add entry')).toHaveCount(0);
  const write = await viewer.post(`/funds/${fund.id}/entries`, {
    kind: 'income',
    amount: '5',
    date: '2027-01-05',
  });
  expect(write.status).toBe(403);

  await tab(page, 'Members').click();
  await expect(memberRows(page)).toHaveText([/You.*Viewer/, /Amina.*Owner/]);
  await expect(shown(page)).not.toContainText(/invite/i);
  await memberRows(page).last().click();
  await expect(sheet(page, 'Amina').getByRole('button', { name: /See entries$/ })).toHaveCount(2);
  await expect(
    sheet(page, 'Amina').getByRole('button').filter({ hasNotText: 'See entries' }),
  ).toHaveAccessibleName('Close');
});

test('a link to a screen that is not for you says why', async ({ open, signUp }) => {
  const [editor, viewer] = [await admit('Bilal'), await admit('Vera', 'viewer')];
  const entry = await owner.addEntry(fund);
  const cases = [
    [viewer, `/entry/new?fund=${fund.id}`, 'Only the owner and editors can add entries. You are a viewer'],
    [editor, `/fund/${fund.id}/edit`, /Only the owner can .*You are an editor/],
    [
      editor,
      `/fund/${fund.id}/entry/${entry.id}/edit`,
      'Only the owner can change an entry that someone else recorded',
    ],
    [await signUp(), `/fund/${fund.id}/members`, 'you are not a member of it'],
  ];
  for (const [person, path, reason] of cases)
    await expect(shown(await open(person, path))).toContainText(reason);
});

test("a treasurer records a member's dues, which count as that member's", async ({ open }) => {
  await admit('Bilal', 'viewer');
  const page = await open(owner, `/fund/${fund.id}`);
  await button(page, 'Add entry').click();
  await radio(page, 'Income').click();
  await field(page, 'Amount').fill('350');
  await button(page, 'Whose payment: You').click();
  await radio(page, 'Bilal').click();
  await button(page, 'Save').click();
  await rows(page).click();
  await expect(shown(page)).toContainText(/Member\s*Bilal.*Recorded by\s*You/);
  await button(page, 'Back').click();
  await tab(page, 'Members').click();
  await expect(memberRows(page)).toHaveText([/You.*No payments/, /Bilal.*\+\$350\.00/]);
});

test('a demotion and an archive take the add button away with no refresh', async ({ open }) => {
  const page = await open(await admit('Bilal'), `/fund/${fund.id}`);
  await expect(button(page, 'Add entry')).toBeVisible();
  const ownerPage = await open(owner, `/fund/${fund.id}/members`);
  await actOn(ownerPage, 'Bilal', 'Make a viewer');
  await expect(button(page, 'Add entry')).toHaveCount(0);
  await expect(memberRows(ownerPage).last()).toContainText('Viewer');
  await actOn(ownerPage, 'Bilal', 'Make an editor');
  await expect(button(page, 'Add entry')).toBeVisible();

  await owner.ok('PATCH', `/funds/${fund.id}`, { status: 'archived' });
  await expect(shown(page)).toContainText('This fund is archived');
  await expect(button(page, 'Add entry')).toHaveCount(0);
  await expect(button(ownerPage, 'New invite')).toHaveCount(0);
  await memberRows(ownerPage).last().click();
  await expect(sheet(ownerPage, 'Bilal').getByRole('button')).toHaveText([
    /./,
    /Paid in/,
    /Paid out/,
    /Transfer/,
    /Remove/,
  ]);
  await expectAccessible(ownerPage);
});

test('someone removed is told and keeps nothing, and the owner can close the codes', async ({ open }) => {
  const bilal = await admit('Bilal');
  await invite('viewer');
  await bilal.addEntry(fund, { beneficiary: 'Lift service' });
  const page = await open(bilal, `/fund/${fund.id}`);
  await expect.poll(() => stored(page)).toContain('Lift service');

  const ownerPage = await open(owner, `/fund/${fund.id}/members`);
  await actOn(ownerPage, 'Bilal', 'Remove from fund');
  await Promise.all([
    expect(toast(page)).toHaveText('You are no longer a member of Cedar Court.'),
    button(ownerPage, 'Remove').click(),
  ]);
  await expect(shown(page)).toContainText('This fund is not available');
  await expect.poll(() => stored(page)).not.toMatch(/Lift service|Cedar Court|Amina/);

  await button(sheet(ownerPage, 'Revoke 2 open invites?'), 'Revoke').click();
  await expect(ownerPage.getByTestId('invite-code')).toHaveCount(0);
  await expect(heading(ownerPage, 'Former members')).toBeVisible();
  await expect(memberRows(ownerPage).last()).toContainText(/Bilal.*−\$10\.00/);
});

test('namesakes are told apart in Members and in the ledger', async ({ open }) => {
  const sams = [await admit('Sam'), await admit('Sam')];
  for (const sam of sams) await sam.addEntry(fund);
  const page = await open(owner, `/fund/${fund.id}`);
  const tags = sams.map(({ id }) => `Sam #${id.slice(0, 4).toUpperCase()}`);
  await expect(rows(page)).toContainText(tags.toReversed());
  await tab(page, 'Members').click();
  await expect(memberRows(page)).toContainText(['You', ...tags]);
});

test('an owner who tries to leave is led through a transfer', async ({ open }) => {
  const heirPage = await open(await admit('Bilal', 'viewer'), `/fund/${fund.id}/members`);
  const page = await open(owner, `/fund/${fund.id}/members`);
  await button(page, 'Leave fund').click();
  await expect(button(page, 'Archive it instead')).toBeVisible();
  await button(page, 'Choose a new owner').click();
  await page.getByRole('radio', { name: 'Bilal' }).click();
  await button(page, 'Transfer').click();
  await expect(memberRows(heirPage)).toHaveText([/You.*Owner/, /Amina.*Editor/]);
  await expect(button(heirPage, 'New invite')).toBeVisible();
  await expect(group(heirPage, 'Viewer invite')).toHaveCount(0);
  await expect(page.getByTestId('invite-code')).toHaveCount(0);

  await button(sheet(page, 'Leave Cedar Court?'), 'Leave').click();
  await expect(shown(page)).toContainText('Create your first fund');
  await expect(heading(heirPage, 'Former members')).toBeVisible();

  await button(heirPage, 'Leave fund').click();
  await button(sheet(heirPage, 'You are the only member'), 'Delete or archive').click();
  await expect(button(heirPage, 'Delete fund')).toBeVisible();
});

test("another member's entry moves the balance and not the reader's place", async ({ open }) => {
  const bilal = await admit('Bilal');
  for (let number = 1; number <= 40; number++) await owner.addEntry(fund, { beneficiary: `Shop ${number}.` });
  const page = await open(owner, `/fund/${fund.id}`);
  await rows(page).first().hover();
  await page.mouse.wheel(0, 800);
  const row = rows(page).filter({ hasText: 'Shop 20.' });
  await expect(row).toBeInViewport();
  const { y } = await row.boundingBox();

  await bilal.addEntry(fund, { amount: '5.00' });
  await expect(balance(page)).toContainText('−$405.00');
  // The new row is out of sight. A later change to the watched row shows that the list has both.
  const [watched] = await owner.listAll(`/funds/${fund.id}/entries?q=Shop 20.`);
  await owner.ok('PATCH', `/entries/${watched.id}`, { version: 1, amount: '11.00' });
  await expect(row).toContainText('−$11.00');
  await expect.poll(async () => Math.abs((await row.boundingBox()).y - y)).toBeLessThan(2);
  await page.mouse.wheel(0, -5000);
  await expect(rows(page).filter({ hasText: 'Bilal' })).toBeInViewport();
});
