import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { importFile } from '../backend/src/testing/imports';
import { expect, test, today } from './support/fixtures';
import { balance, button, expectAccessible, group, radio, record, rows, shown, tab } from './support/screens';

let owner, fund;
test.beforeEach(async ({ signUp }) => {
  owner = await signUp();
  fund = await owner.createFund();
});

const lines = (page) => shown(page).getByTestId('report-row');
const total = (page) => shown(page).getByTestId('report-total');

async function choose(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await page.getByRole('radio', { name: new RegExp(`^\\W*${option}`) }).click();
}

async function chooseDates(page, dates) {
  await page.getByRole('button', { name: /^Dates: / }).click();
  for (const [label, day] of Object.entries(dates)) await page.getByLabel(label, { exact: true }).fill(day);
  await button(page, 'Apply').click();
}

async function exportFile(page, label) {
  await button(page, 'Export').click();
  await radio(page, 'CSV').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  await expect(page.getByRole('dialog')).toBeHidden();
  const text = await readFile(await download.path(), 'utf8');
  expect(text[0]).toBe('\ufeff');
  return { name: download.suggestedFilename(), rows: parse(text, { bom: true }) };
}

test('acceptance 9: a report by category has four rows that add up to the balance', async ({ open }) => {
  for (const [category, kind, amount] of [
    ['Sales', 'income', '500'],
    ['Food', 'expense', '120.50'],
    ['Utilities', 'expense', '30'],
  ])
    await owner.addEntry(fund, { kind, amount, categoryId: await owner.categoryId(fund, category) });
  await owner.addEntry(fund, { amount: '9.25' });

  const page = await open(owner, `/fund/${fund.id}`);
  await expect(balance(page)).toContainText('$340.25');
  await tab(page, 'Reports').click();
  await expect(lines(page)).toHaveCount(4);
  for (const line of [
    'Sales: income $500.00, expense $0.00, net $500.00',
    'Food: income $0.00, expense $120.50, net −$120.50',
    'Utilities: income $0.00, expense $30.00, net −$30.00',
    'Uncategorised: income $0.00, expense $9.25, net −$9.25',
  ])
    await expect(button(page, line)).toBeVisible();
  await expect(total(page)).toHaveText('Total+$500.00−$159.75+$340.25');
  await expect(page.getByRole('img', { name: /^Sales: income \$500/ }).locator('canvas')).toBeVisible();
  await expectAccessible(page);
});

test('the tab reports any fund, by any grouping and dates, and follows changes', async ({ open }) => {
  const shop = await owner.createFund({ name: 'Shop', currency: 'EUR' });
  await owner.addEntry(shop, { date: '2020-04-30', beneficiary: 'Ali', amount: '7' });
  await owner.addEntry(shop, { date: '2020-05-01', amount: '3' });
  const page = await open(owner);
  await tab(page, 'Reports').click();
  await choose(page, 'Fund', 'Home');
  await expect(shown(page).getByText('No entries in this period')).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'Fund', 'Shop');
  for (const [grouping, labels] of Object.entries({
    Beneficiary: ['Ali', 'None'],
    Member: ['Amina'],
    Product: ['No product'],
    Month: ['April 2020', 'May 2020'],
  })) {
    await choose(page, 'Group by', grouping);
    await expect(lines(page)).toHaveCount(labels.length);
    for (const label of labels) await expect(lines(page).filter({ hasText: label })).toBeVisible();
    await expect(total(page)).toContainText('−€10.00');
  }
  await chooseDates(page, { From: '2020-04-01', To: '2020-04-30' });
  await expect(total(page)).toContainText('−€7.00');
  await owner.addEntry(shop, { date: '2020-04-01', amount: '1' });
  await expect(total(page)).toContainText('−€8.00');

  await tab(page, 'Dashboard').click();
  await owner.addEntry(shop, { date: '2020-04-02', amount: '1' });
  await tab(page, 'Reports').click();
  await expect(total(page)).toContainText('−€9.00');
  await page.getByRole('button', { name: /^Dates: / }).click();
  await radio(page, 'This month').click();
  await expect(shown(page).getByText('No entries in this period')).toBeVisible();
});

test('with no fund the tab offers to create one', async ({ open, signUp }) => {
  const page = await open(await signUp(), '/reports');
  await button(page, 'Create fund').click();
  await expect(page).toHaveURL('/fund/new');
});

test('the report and its entries download as CSV', async ({ open }) => {
  await owner.addEntry(fund, { date: '2020-08-01', beneficiary: '=1+1', note: 'صيانة', amount: '5' });
  await owner.addEntry(fund, { date: '2020-07-31' });
  const page = await open(owner, `/fund/${fund.id}/reports`, { timezoneId: 'America/Los_Angeles' });
  await choose(page, 'Group by', 'Beneficiary');
  await chooseDates(page, { From: '2020-08-01' });

  expect(await exportFile(page, 'This report')).toEqual({
    name: 'Home-by-beneficiary-from-2020-08-01.csv',
    rows: [
      ['Beneficiary', 'Income', 'Expense', 'Net', 'Currency', 'From', 'To', 'Fund'],
      ["'=1+1", '0.00', '5.00', '-5.00', 'USD', '2020-08-01', '', 'Home'],
      ['Total', '0.00', '5.00', '-5.00', 'USD', '2020-08-01', '', 'Home'],
    ],
  });
  const { name, rows } = await exportFile(page, 'Its entries');
  expect(name).toBe('Home-entries-from-2020-08-01.csv');
  expect(rows.slice(1)).toEqual([expect.arrayContaining(['2020-08-01', '-5.00', "'=1+1", 'صيانة'])]);

  await page.route('**/export?*', (route) => route.abort());
  await button(page, 'Export').click();
  await expectAccessible(page);
  await button(page, 'Its entries').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Cannot reach the server');
});

test('a report counts unsent changes', async ({ open }) => {
  await owner.addEntry(fund);
  const page = await open(owner, `/fund/${fund.id}/reports`);
  await expect(shown(page).locator('canvas')).toBeVisible();
  await tab(page, 'Entries').click();
  await page.context().setOffline(true);
  await record(page, { Amount: '5' });
  await tab(page, 'Reports').click();
  await expect(total(page)).toContainText('−$15.00');
  await total(page).click();
  await expect(rows(page)).toHaveCount(2);
});

test('the tab stays on its fund when that is archived', async ({ open }) => {
  await owner.createFund({ name: 'Shop' });
  const page = await open(owner, '/reports');
  await button(page, 'Fund: Home').click();
  await owner.ok('PATCH', `/funds/${fund.id}`, { status: 'archived' });
  await expect(page.getByRole('radio', { name: /Home.*Archived/ })).toBeChecked();
});

test('large amounts fit a small phone, and only the rows in view are drawn', async ({ open }) => {
  const rupiah = await owner.createFund({ currency: 'IDR' });
  for (let entry = 0; entry < 10; entry++) {
    const line = (_, index) => ({ product: `Part ${entry}-${index}`, qty: '1', unitPrice: '625000' });
    await owner.addEntry(rupiah, { lineItems: Array.from({ length: 200 }, line) });
  }
  const page = await open(owner, `/fund/${rupiah.id}/reports`, { viewport: { width: 320, height: 640 } });
  await choose(page, 'Group by', 'Product');
  await expect(lines(page).first()).toContainText('Part');
  expect(await lines(page).count()).toBeLessThan(50);
  const figures = total(page).getByText(/−IDR\s1,250,000,000/);
  await expect(figures).toHaveCount(2);
  for (const figure of await figures.all()) {
    const { x, width, height } = await figure.boundingBox();
    expect([x >= 16, x + width <= 305, height >= 14]).toEqual([true, true, true]);
  }
});

test('a financial year stands beside the one before, with quantities and prices', async ({ open }) => {
  const year = Number(today().slice(0, 4)) - (today().slice(5) < '04' ? 1 : 0);
  const buy = (date, product, qty, unitPrice) =>
    owner.addEntry(fund, { date, lineItems: [{ product, qty, unitPrice }] });
  await buy(`${year}-03-31`, 'Tea', '2', '2');
  await buy(`${year - 1}-04-01`, 'Cups', '1', '4');
  await buy(`${year}-04-01`, 'Tea', '3', '2');
  const page = await open(owner, `/fund/${fund.id}/edit`);
  await choose(page, 'Financial year starts in', 'April');
  await button(page, 'Save').click();
  await tab(page, 'Reports').click();
  await choose(page, 'Group by', 'Product');
  await page.getByRole('checkbox', { name: 'Compare with the period before' }).click();
  await expect(button(page, 'Dates: This financial year')).toBeVisible();
  await buy(`${year}-04-01`, 'Tea', '1', '4');
  await expect(lines(page).filter({ hasText: 'Tea' })).toHaveText(
    'Tea4 bought, average $2.50−$10.00−$4.00−$6.00',
  );
  await expect(lines(page).filter({ hasText: 'Cups' })).toHaveText('Cups$0.00−$4.00+$4.00');
  await expect(group(page, 'Comparison')).toContainText('Expense$10.00Up 25% from $8.00');
  await expectAccessible(page);
});

test('all funds stand side by side, and a long report is read as it is scrolled', async ({ open }) => {
  const [shop, trip] = [
    await owner.createFund({ name: 'Shop' }),
    await owner.createFund({ name: 'Trip', currency: 'EUR' }),
  ];
  const purchases = Array.from({ length: 700 }, (_, index) => `2020-01-20,Seller ${index + 1},-${index + 1}`);
  await importFile(owner, shop, ['Date,Payee,Amount', ...purchases]);
  await owner.addEntry(trip, { amount: '7' });
  const page = await open(owner, '/reports?group=beneficiary');
  await choose(page, 'Fund', 'All funds');
  await owner.addEntry(fund, { kind: 'income', amount: '350' });
  await expect(group(page, 'USD').getByTestId('report-total')).toContainText(
    '+$350.00−$245,350.00−$245,000.00',
  );
  await expect(group(page, 'EUR').getByTestId('report-total')).toContainText('−€7.00');
  await expectAccessible(page);

  await lines(page).filter({ hasText: 'Shop' }).click();
  await expect(lines(page).filter({ hasText: 'Seller 700' })).toBeVisible();
  await owner.addEntry(shop, { beneficiary: 'Seller 2', amount: '1000' });
  await expect(button(page, 'Seller 2: income $0.00, expense $1,002.00, net −$1,002.00')).toBeVisible();
  await total(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByRole('button', { name: /^Seller 1: / })).toBeVisible({ timeout: 1000 });
  }).toPass();
});
