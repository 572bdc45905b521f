import { randomUUID } from 'node:crypto';
import { buyPremium, draftListing, plainPhoto, publishListing } from '../backend/src/testing/market';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, heading, radio, shown } from './support/screens';

const cards = (page) => shown(page).getByTestId('listing');
const mine = (person) => person.listAll('/listings?mine=true');

async function pickPhoto(page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles({ name: 'van.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() });
  await expect(button(page, 'Service image')).toBeVisible();
}

test('a provider drafts, publishes, edits and unpublishes, and every list follows', async ({
  open,
  signUp,
}) => {
  const provider = await signUp();
  const title = `Van hire ${randomUUID().slice(0, 8)}`;
  const page = await open(provider, '/services');
  await page.getByRole('searchbox').fill(title);
  await expect(shown(page)).toContainText('No services match');
  await button(page, 'My services').click();
  await button(page, 'New service').click();

  await field(page, 'Title').fill('Van');
  await button(page, 'Save draft').click();
  await expect(shown(page).getByRole('alert')).toHaveText([/at least 5 /, /at least 20 /]);
  await field(page, 'Title').fill(title);
  await radio(page, 'Transport').click();
  await field(page, 'Description').fill('A van and a driver, by the hour.');
  await pickPhoto(page);
  await expectAccessible(page);
  await button(page, 'Save draft').click();
  await expect(cards(page)).toHaveText([/Transport.*Draft/]);
  expect(await mine(provider)).toMatchObject([{ status: 'draft', imageKey: expect.any(String) }]);

  await button(page, 'Publish').click();
  await expect(cards(page)).toHaveText([/Published/]);
  await expectAccessible(page);
  await button(page, 'Edit').click();
  await field(page, 'Area').fill('Harbour');
  await button(page, 'Remove image').click();
  await button(page, 'Save').click();
  await expect(cards(page)).toHaveText([/Harbour/]);
  expect(await mine(provider)).toMatchObject([{ status: 'published', imageKey: null }]);

  await button(page, 'Back').click();
  await cards(page).getByText(title).click();
  await button(page, 'Unpublish').click();
  await expect(shown(page)).toContainText('Unpublished');
  await expect(button(page, 'Message provider')).toBeHidden();
  await button(page, 'Back').click();
  await expect(shown(page)).toContainText('No services match');
});

test('a restart and a failed upload keep the photo, and trying again makes no second listing', async ({
  open,
  signUp,
}) => {
  const provider = await signUp();
  const page = await open(provider, '/service/new');
  await field(page, 'Title').fill('Window cleaning');
  await field(page, 'Description').fill('Inside and out, up to three floors.');
  await pickPhoto(page);
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('"photoIds":["');
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Window cleaning');
  await page.route('**/api/listings/*/image', (route) => route.abort());
  await button(page, 'Publish').click();
  await expect(shown(page).getByRole('alert')).toContainText('it may or may not be done');

  await page.unrouteAll();
  await button(page, 'Publish').click();
  await expect(cards(page)).toHaveText([/Window cleaning.*Published/]);
  expect(await mine(provider)).toMatchObject([{ imageKey: expect.any(String) }]);
});

test('the market pins promoted listings, filters, pages and shows new ones on return', async ({
  open,
  signUp,
}) => {
  const provider = await signUp();
  await buyPremium(provider);
  const description = randomUUID();
  await publishListing(provider, { title: 'Oldest of all', description });
  const { id } = await publishListing(provider, {
    title: 'Pinned lessons',
    category: 'Teaching',
    description,
  });
  for (let made = 0; made < 55; made++) await publishListing(provider, { description });
  await draftListing(provider, { title: 'Secret lessons', category: 'Teaching', description });
  await provider.ok('POST', `/listings/${id}/promote`);

  const page = await open(await signUp(), '/services');
  await expect(cards(page).first()).toContainText('Promoted');
  await expectAccessible(page);
  const searched = page.waitForResponse(new RegExp(`q=${description}`));
  await page.getByRole('searchbox').fill(description);
  await searched;
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Oldest of all')).toBeVisible({ timeout: 500 });
  }).toPass();

  await radio(page, 'Teaching').click();
  await expect(cards(page)).toHaveText([/Pinned lessons.*Promoted/]);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(heading(page, 'Messages')).toBeVisible();
  await publishListing(provider, { title: 'Newer lessons', category: 'Teaching', description });
  await page.getByRole('tab', { name: 'Services' }).click();
  await expect(cards(page).filter({ hasText: 'Newer lessons' })).toBeVisible();
});

test('the third report takes a listing down, and its provider is told why', async ({ open, signUp }) => {
  const provider = await signUp('Amina');
  const { id } = await publishListing(provider, { contactMethod: '555 0100' });
  for (const reporter of [await signUp(), await signUp()])
    await reporter.ok('POST', `/listings/${id}/reports`);

  const page = await open(await signUp(), `/service/${id}`);
  await expect(shown(page)).toContainText(/Provider.*Amina.*Contact.*555 0100/);
  await expectAccessible(page);
  await button(page, 'Report').click();
  await button(page, 'Send report').click();
  await expect(shown(page)).toContainText('This service is no longer listed.');

  const own = await open(provider, '/service/mine');
  await expect(cards(own)).toHaveText([/Held for review.*until it has been reviewed/]);
  await expect(button(own, 'Publish')).toBeHidden();
});

test('a report is made once, a listing can be deleted, and Services says when it is offline', async ({
  open,
  signUp,
}) => {
  const provider = await signUp();
  const { id } = await publishListing(provider);
  const page = await open(await signUp(), `/service/${id}`);
  await button(page, 'Report').click();
  await button(page, 'Send report').click();
  await expect(shown(page)).toContainText('You have already reported this listing.');
  await expect(button(page, 'Report')).toHaveCount(0);

  const own = await open(provider, '/services');
  await button(own, 'My services').click();
  await button(own, 'Delete').click();
  await button(own.getByRole('dialog'), 'Delete').click();
  await expect(shown(own)).toContainText('You offer no services yet');
  await button(own, 'Back').click();
  await own.context().setOffline(true);
  await expect(shown(own)).toContainText('You are offline');
});
