import { buyPremium, publishListing } from '../backend/src/testing/market';
import { expect, test } from './support/fixtures';
import { balance, button, expectAccessible, field, group, heading, radio, shown } from './support/screens';

async function subscribe(page) {
  await button(page, 'Subscribe').click();
  await button(page, 'Confirm purchase').click();
}

test('acceptance 10: a fourth fund opens Subscription, and can be created after a purchase', async ({
  open,
  signUp,
}) => {
  const person = await signUp();
  for (const name of ['Home', 'Shop', 'Garden']) await person.createFund({ name });
  const page = await open(person, '/fund/new');
  await field(page, 'Name').fill('Fourth');
  await button(page, 'Save').click();

  await expect(heading(page, 'Subscription')).toBeVisible();
  await expect(shown(page)).toContainText(/room for 3 active funds.*no money is charged/);
  await expect(group(page, 'Free')).toContainText('Your plan');
  await expectAccessible(page);
  await subscribe(page);

  await expect(field(page, 'Name')).toHaveValue('Fourth');
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('$0.00');
  expect(await person.listAll('/funds')).toHaveLength(4);
});

test('a second listing and a promotion each go through Subscription', async ({ open, signUp }) => {
  const provider = await signUp();
  await publishListing(provider);
  const page = await open(provider, '/service/mine');
  await button(page, 'Promote').click();
  await expect(shown(page)).toContainText('Promoting a listing needs Premium.');
  await button(page, 'Back').click();

  await button(page, 'New service').click();
  await field(page, 'Title').fill('Second trade');
  await field(page, 'Description').fill('Something else that I can do well.');
  await button(page, 'Publish').click();
  await expect(shown(page)).toContainText('room for 1 published listing');
  await subscribe(page);
  await expect(field(page, 'Title')).toHaveValue('Second trade');
  await button(page, 'Publish').click();

  const card = shown(page).getByTestId('listing').filter({ hasText: 'Second trade' });
  await button(card, 'Promote').click();
  await expect(card).toContainText(/Published.*Promoted.*Shown first until/);
  expect(await provider.listAll('/listings?mine=true')).toHaveLength(2);
});

test('a cancelled purchase and an empty restore leave the plan alone, and say so', async ({
  open,
  signUp,
}) => {
  const person = await signUp();
  const page = await open(person, '/subscription');
  await button(page, 'Subscribe').click();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('status')).toContainText('Purchase cancelled. Your plan has not changed.');
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('status')).toContainText('no active purchase to restore');
  expect(await person.ok('GET', '/account')).toMatchObject({ plan: 'free', premiumUntil: null });

  await buyPremium(person);
  await expect(group(page, 'Premium')).toContainText(/Your plan.*Yours until/);
});

test('a refused purchase leaves the plan alone, and says why', async ({ open, signUp }) => {
  const person = await signUp();
  for (let years = 0; years < 10; years++) await buyPremium(person, 'premium-year');
  const before = await person.ok('GET', '/account');
  const page = await open(person, '/subscription');
  await radio(page, '1 year · $29.99').click();
  await button(page, 'Extend Premium').click();
  await button(page, 'Confirm purchase').click();
  await expect(shown(page).getByRole('alert')).toContainText(/refused.*has not changed.*at most 10 years/);
  expect(await person.ok('GET', '/account')).toEqual(before);
});
