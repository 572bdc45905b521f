import { MID_JANUARY, on } from './support/books';
import { expect, test } from './support/fixtures';
import {
  balance,
  button,
  expectAccessible,
  field,
  group,
  radio,
  record,
  rows,
  shown,
} from './support/screens';

const cards = (page) => shown(page).getByTestId('fund-card');

async function homeWithBooks(person) {
  const fund = await person.createFund();
  await person.addEntry(fund, { kind: 'income', amount: '1000', date: '2026-08-10' });
  await person.addEntry(fund, { amount: '100', date: '2026-12-15' });
  await person.addEntry(fund, { amount: '70', date: '2026-12-16' });
  await person.addEntry(fund, { kind: 'income', amount: '500', date: '2027-01-02' });
  await person.addEntry(fund, {
    amount: '120.50',
    date: '2027-01-05',
    beneficiary: 'Grocer',
    categoryId: await person.categoryId(fund, 'Food'),
  });
  return fund;
}

test('with no funds it offers to create or join one', async ({ open, signUp }) => {
  const page = await open(await signUp());
  await expect(shown(page)).toContainText('Create your first fund');
  await expect(button(page, 'Create fund')).toBeVisible();
  await expect(button(page, 'I have an invite code')).toBeVisible();
  await expect(button(page, 'Add entry')).toBeHidden();
});

test('one fund: the total, this month against last, the chart and where it went', async ({
  open,
  signUp,
}) => {
  const person = await signUp();
  await homeWithBooks(person);
  const page = await open(person, '/', MID_JANUARY);
  await expect(group(page, 'Total balance · USD')).toContainText('$1,209.50');
  await expect(group(page, 'Expense this month')).toContainText('−$120.50');
  await expect(cards(page)).toContainText('$1,209.50+$379.50 this month');
  await expect(shown(page)).toContainText(
    'up to Dec 15, 2026, income is $500.00 more and expense is $20.50 more',
  );
  await expect(group(page, 'Where it went')).toContainText('Food$120.50');

  const chart = group(page, 'Last 6 months');
  await expect(chart.locator('canvas')).toBeVisible();
  await expect(chart.getByTestId('axis-label')).toHaveText(['0', '500', '1k']);
  await expectAccessible(page);
  const { x, y, width } = await chart
    .getByRole('img', { name: /August 2026: income \$1,000\.00/ })
    .boundingBox();
  await page.mouse.move(x + 10, y + 50);
  await page.mouse.down();
  await expect(chart).toContainText('Income in Aug$1,000.00');
  await page.mouse.move(x + width * 0.75, y + 50, { steps: 4 });
  await page.mouse.up();
  await expect(chart).toContainText('Expense in Dec$170.00');
  await radio(page, 'Balance').click();
  await expect(chart).toContainText('Closing balance in Dec$830.00');

  await rows(page).filter({ hasText: 'Grocer' }).click();
  await expect(group(page, 'Details')).toContainText('Jan 5, 2027');
});

test('currencies are never added together, and huge figures fit a 320 pt screen', async ({
  open,
  signUp,
}) => {
  const person = await signUp();
  const archived = await person.createFund({ name: 'Old' });
  await person.addEntry(archived, { kind: 'income', amount: '999' });
  await person.ok('PATCH', `/funds/${archived.id}`, { status: 'archived' });
  const dong = await person.createFund({ name: 'صندوق صيانة المسجد الكبير في الحي الشرقي', currency: 'VND' });
  for (const amount of ['3000000000', '3000000000']) await person.addEntry(dong, { kind: 'income', amount });
  await person.addEntry(await person.createFund({ name: 'Toko', currency: 'IDR' }), {
    amount: '999999999999.99',
  });
  await person.addEntry(await person.createFund(), { kind: 'income', amount: '5' });

  const page = await open(person, '/', { ...MID_JANUARY, viewport: { width: 320, height: 640 } });
  await expect(page.getByRole('radiogroup', { name: 'Currency' }).getByRole('radio')).toHaveText([
    'USD · $5.00',
    '−IDR 999,999,999,999.99',
    'VND · ₫6,000,000,000',
  ]);
  await expect(group(page, 'Total balance · USD')).toContainText('$5.00');
  await page.getByRole('radio', { name: /IDR/ }).click();
  await expect(group(page, 'Expense this month')).toContainText('999,999,999,999.99');
  await expect(cards(page)).toHaveText([/₫6,000,000,000/, /Below zero/, /Home/]);
  await button(page, 'Archived funds (1)').click();
  await expect(cards(page).last()).toContainText('$999.00');
  await expectAccessible(page);

  const spillingFigures = () =>
    shown(page)
      .getByText(/\d,\d{3},\d{3}/)
      .evaluateAll((figures) =>
        figures
          .filter((figure) => {
            const [inner, outer] = [figure, figure.closest('[role=group], button, [role=radio]')].map((box) =>
              box.getBoundingClientRect(),
            );
            return inner.left < outer.left || inner.right > Math.min(outer.right, innerWidth);
          })
          .map((figure) => figure.textContent),
      );
  await expect.poll(spillingFigures).toEqual([]);
});

test('an entry dated ahead counts in the balance, and in nothing that speaks of today', async ({
  open,
  signUp,
}) => {
  const person = await signUp();
  await person.addEntry(await homeWithBooks(person), { amount: '2000', date: '2027-01-20' });
  const page = await open(person, '/', MID_JANUARY);
  await expect(group(page, 'Total balance · USD')).toContainText('−$790.50$1,209.50 as of today');
  await expect(group(page, 'Expense this month')).toContainText('−$120.50');
  await expect(rows(page).first()).toContainText('Grocer');
  await expect(shown(page)).toContainText('expense is $20.50 more');
  await expect(shown(page)).not.toContainText(/Below zero|2,000/);
});

test('three funds fit the top half, and a figure opens the entries of each', async ({ open, signUp }) => {
  const person = await signUp();
  await homeWithBooks(person);
  const page = await open(person, '/', MID_JANUARY);
  await button(page, 'December 2026').click();
  await expect(rows(page)).toHaveText([/−\$70\.00/, /−\$100\.00/]);
  await button(page, 'Back').click();

  const shop = await person.createFund({ name: 'Shop' });
  await person.createFund({ name: 'Trip' });
  await person.addEntry(shop, {
    amount: '9',
    date: '2027-01-03',
    categoryId: await person.categoryId(shop, 'Food'),
  });
  const third = await cards(page).nth(2).boundingBox();
  expect(third.y + third.height / 2).toBeLessThan(844 / 2);
  await button(page, 'Food $129.50').click();
  const shares = page.getByRole('dialog').getByRole('button', { name: /entr/ });
  await expect(shares).toHaveText([/Home1 entry−\$120\.50/, /Shop1 entry−\$9\.00/, /Trip0 entries/]);
  await shares.nth(1).click();
  await expect(rows(page)).toHaveText([/−\$9\.00/]);
});

test('figures that the server failed to update say so', async ({ open, signUp }) => {
  const person = await signUp();
  const fund = await homeWithBooks(person);
  const page = await open(person, '/', MID_JANUARY);
  await expect(cards(page)).toContainText('$1,209.50');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Grocer');
  await page.route('**/api/feed*', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('These figures could not be updated');
  await expectAccessible(page);
  // While it still fails, since the app also tries again by itself and the button would then go.
  await Promise.all([page.waitForRequest('**/api/feeds'), button(page, 'Retry').click()]);
  await page.unrouteAll();
  await person.addEntry(fund, { amount: '9.50' });
  await expect(cards(page)).toContainText('$1,200.00');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('until Skia can load, the figures show and the chart is told in words', async ({ open, signUp }) => {
  const person = await signUp();
  await homeWithBooks(person);
  async function prepare(page) {
    await MID_JANUARY.prepare(page);
    await page.route('**/*.wasm', (route) => route.abort());
  }
  const page = await open(person, '/', { prepare });
  await expect(group(page, 'Total balance · USD')).toContainText('$1,209.50');
  await expect(page.getByText('December 2026: income $0.00 and expense $170.00.')).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page)).toContainText('Offline');
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(shown(page).locator('canvas')).toBeVisible();
});

test('the month rolls over while the app is open', async ({ open, signUp }) => {
  const person = await signUp();
  await homeWithBooks(person);
  const page = await open(person, '/', on('2026-12-31T23:00:00Z'));
  await expect(group(page, 'Expense this month')).toContainText('−$170.00');
  await page.clock.fastForward('01:01:00');
  await expect(group(page, 'Expense this month')).toContainText('$0.00');
  await expect(group(page, 'Expense in Jan')).toBeVisible();
});

test('Add entry starts in the last-used writable fund of the currency shown, and the fund can be changed', async ({
  open,
  signUp,
}) => {
  const [person, neighbour] = [await signUp(), await signUp('Bilal')];
  await neighbour.admit(await neighbour.createFund({ name: 'Watched' }), person, 'viewer');
  await person.createFund({ name: 'Abroad', currency: 'EUR' });
  await person.createFund();
  const shop = await person.createFund({ name: 'Shop' });
  const page = await open(person);

  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('4');
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await button(page, 'Fund: Home').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Abroad/, /Home/, /Shop/]);
  await page.getByRole('radio', { name: 'Shop' }).click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await record(page, { Amount: '6' });
  await expect(balance(page)).toContainText('−$10.00');
  await expect.poll(() => person.listAll(`/funds/${shop.id}/entries`)).toHaveLength(2);
});
