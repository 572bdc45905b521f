import { ar, englishOn, expectWords } from './support/arabic';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, group, heading, radio, rows, shown } from './support/screens';

const ARABIC = { locale: 'ar' };

async function record(page, kind, amount) {
  await button(page, ar('Add entry')).click();
  await radio(page, ar(kind)).click();
  await field(page, ar('Amount')).fill(amount);
  await button(page, ar('Save')).click();
  await expect(field(page, ar('Amount'))).toBeHidden();
}

test('acceptance 1 to 3 in Arabic: a first fund, its balance, and line items', async ({ open, signUp }) => {
  const page = await open(await signUp('أمينة'), '/', ARABIC);
  await button(page, ar('Create fund')).click();
  await field(page, ar('Name')).fill('Home');
  await button(page, ar('Save')).click();
  await button(page, ar('Back')).click();
  const cards = shown(page).getByTestId('fund-card');
  await expect(cards).toHaveCount(1);
  await expectWords(cards).toMatch(/Home.*0\.00 US\$/);

  await cards.click();
  await record(page, 'Income', '500');
  await record(page, 'Expense', '١٢٠٫٥٠');
  await expectWords(group(page, ar('Balance'))).toContain('379.50 US$');
  await expectAccessible(page);
  await button(page, ar('Back')).click();
  await expectWords(cards).toContain('379.50 US$');

  await button(page, ar('Add entry')).click();
  for (const [add, qty, price] of [
    ['Add line items', '2', '15.25'],
    ['Add item', '1', '10'],
  ]) {
    await button(page, ar(add)).click();
    await field(page, ar('Product')).last().fill('مصباح');
    await field(page, ar('Quantity')).last().fill(qty);
    await field(page, ar('Unit price')).last().fill(price);
  }
  await expect(field(page, ar('Amount'))).toHaveValue('40.50');
  await expect(field(page, ar('Amount'))).not.toBeEditable();
  expect((await englishOn(page)).filter((text) => !text.includes('Home'))).toEqual([]);
});

test('acceptance 4 and 5 in Arabic: an editor joins and records, and a viewer cannot', async ({
  open,
  signUp,
}) => {
  const owner = await signUp('أمينة');
  const fund = await owner.createFund({ name: 'المسجد', type: 'shared' });
  const ownerPage = await open(owner, `/fund/${fund.id}/members`, {
    ...ARABIC,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(ownerPage, ar('New invite')).click();
  await radio(ownerPage, ar('Editor')).click();
  await button(ownerPage, ar('Create invite')).click();
  await button(ownerPage, ar('Copy')).click();
  const code = await ownerPage.evaluate(() => navigator.clipboard.readText());

  const page = await open(await signUp('بلال'), '/join', ARABIC);
  await field(page, ar('Invite code')).fill(code);
  await button(page, ar('Join')).click();
  await expect(heading(page, 'المسجد')).toBeVisible();
  await record(page, 'Expense', '75');
  await ownerPage.goto(`/fund/${fund.id}`);
  await expectWords(rows(ownerPage)).toMatch(/بلال.*−75\.00 US\$/);

  const viewer = await owner.admit(fund, await signUp('نور'), 'viewer');
  const viewerPage = await open(viewer, `/fund/${fund.id}`, ARABIC);
  await expect(rows(viewerPage)).toHaveCount(1);
  await expect(button(viewerPage, ar('Add entry'))).toHaveCount(0);
  await expect(viewer.addEntry(fund)).rejects.toThrow('403');
});

test('a chosen language mirrors the app, and starts offline with its digits', async ({ open, signUp }) => {
  const person = await signUp();
  await person.addEntry(await person.createFund(), { kind: 'income', amount: '1379.50' });
  const page = await open(person, '/', { serviceWorkers: 'allow' });
  const card = shown(page).getByTestId('fund-card');
  const nameAt = async () => (await card.getByText('Home').boundingBox()).x;
  expect(await nameAt()).toBeLessThan((await card.getByText('$1,379.50').first().boundingBox()).x);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Language and digits' }).click();
  await radio(page, 'العربية').click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await page.getByRole('button', { name: 'اللغة والأرقام' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '١٢٣' }).click();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.goto('/');
  await expectWords(card).toContain('١٬٣٧٩٫٥٠ US$');
  expect(await nameAt()).toBeGreaterThan((await card.getByText('١٬٣٧٩٫٥٠').first().boundingBox()).x);
});

test('Sign-in fetches a language only when it is chosen, and says so if it cannot', async ({ open }) => {
  const page = await open(null);
  await page.route('**/ar-*.js', (route) => route.abort());
  await page.getByRole('button', { name: 'العربية' }).click();
  await radio(page, 'العربية').click();
  await expect(page.getByRole('alert')).toContainText('This language could not be loaded');

  await page.unrouteAll();
  await radio(page, 'العربية').click();
  await field(page, 'اسم المستخدم أو البريد الإلكتروني').fill('مجهول');
  await field(page, 'كلمة المرور').fill('كلمة خاطئة');
  await button(page, 'تسجيل الدخول').click();
  await expect(page.getByRole('status').or(page.getByRole('alert')).first()).toContainText('كلمة المرور');
  expect(await englishOn(page)).toEqual([]);
});

test('a currency is found first by its own name, in either language', async ({ open, signUp }) => {
  const page = await open(await signUp(), '/fund/new', ARABIC);
  await page.getByRole('button', { name: 'دولار أمريكي' }).click();
  for (const name of ['euro', 'يورو']) {
    await field(page, ar('Search')).fill(name);
    await expectWords(page.getByRole('dialog').getByRole('radio').first()).toBe('EUR · يورو');
  }
});
