import { randomUUID } from 'node:crypto';
import { publishListing, startThread } from '../backend/src/testing/market';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, heading, shown } from './support/screens';

const threads = (page) => shown(page).getByTestId('thread');
/** Newest first. */
const messages = (page) => shown(page).getByTestId('message');
const screenOf = (path) => `/thread/${path.split('/')[2]}`;

let provider, seeker, listing;
test.beforeEach(async ({ signUp }) => {
  [provider, seeker] = [await signUp('Amina'), await signUp('Bilal')];
  listing = await publishListing(provider, { description: randomUUID() });
});

async function send(page, body) {
  await field(page, 'Message').fill(body);
  await button(page, 'Send').click();
}

test('acceptance 11: a message to a provider shows in a new thread of theirs', async ({ open }) => {
  const providerPage = await open(provider, '/messages');
  await expect(shown(providerPage)).toContainText('No messages yet');

  const seekerPage = await open(seeker, '/services');
  await seekerPage.getByRole('searchbox').fill(listing.description);
  await expect(shown(seekerPage).getByTestId('listing')).toHaveCount(1);
  await shown(seekerPage).getByText(listing.description).click();
  await button(seekerPage, 'Message provider').click();
  await send(seekerPage, 'Hi');
  await expect(messages(seekerPage)).toHaveText([/^HiYou/]);
  await expect(field(seekerPage, 'Message')).toBeEmpty();

  await expect(threads(providerPage)).toHaveText([/Bilal.*Boiler repairs.*Hi.*1 unread/]);
  await expectAccessible(providerPage);
  const laptop = await open(provider, '/messages');
  await expect(threads(laptop)).toContainText('1 unread');
  await threads(providerPage).click();
  await expect(threads(laptop)).not.toContainText('unread');
  await expect(messages(providerPage)).toHaveText([/^HiBilal/]);
  await send(providerPage, 'How can I help?');
  await expect(messages(seekerPage)).toHaveText([/^How can I help\?Amina/, /^HiYou/]);
  await expectAccessible(seekerPage);
});

test('typed text outlasts a lost reply, the length limit and a step back', async ({ open }) => {
  const path = await startThread(seeker, listing);
  const page = await open(seeker, screenOf(path));
  const loseReply = async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  };
  await page.route(`**/api${path}`, loseReply);
  await send(page, 'Is Friday free?');
  await expect(shown(page).getByRole('alert')).toContainText('it may or may not be done');
  await expect(field(page, 'Message')).toHaveValue('Is Friday free?');
  await page.unroute(`**/api${path}`, loseReply);
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toBeEmpty();
  expect(await provider.listAll(path)).toMatchObject([{ body: 'Is Friday free?' }, { body: 'Hi' }]);

  await field(page, 'Message').fill('x'.repeat(1001));
  await expect(shown(page).getByRole('alert')).toHaveText('Use at most 1,000 characters');
  await expect(button(page, 'Send')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Message')).toHaveValue('x'.repeat(1001));
});

test('a long thread opens at its newest message and scrolls back to its first', async ({ open }) => {
  const path = await startThread(seeker, listing, 'The very first');
  for (let count = 1; count <= 110; count++) await provider.ok('POST', path, { body: `Reply ${count}` });
  const page = await open(seeker, screenOf(path));
  await expect(page.getByText('Reply 110')).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('The very first')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await send(page, 'Thanks');
  await expect(page.getByText('Thanks', { exact: true })).toBeInViewport();
});

test('a thread is closed to others, and read-only once the other account is deleted', async ({
  open,
  signUp,
}) => {
  const screen = screenOf(await startThread(seeker, listing));
  await expect(shown(await open(await signUp(), screen))).toContainText(
    'This conversation is not available.',
  );

  await provider.ok('DELETE', '/account');
  const page = await open(seeker, screen);
  await expect(heading(page, 'Deleted user')).toBeVisible();
  await expect(messages(page)).toHaveText([/^Hi/]);
  await expect(field(page, 'Message')).toBeHidden();
});
