import { MID_JANUARY, cedarBooks, rowsInView } from './support/books';
import { expect, test } from './support/fixtures';
import { balance, button, expectAccessible, field, heading, rows, shown, tab } from './support/screens';

const LAPTOP = { ...MID_JANUARY, viewport: { width: 1440, height: 900 } };
const panel = (page) => page.getByRole('complementary');
const sidebar = (page, name) => page.getByRole('navigation').getByRole('button', { name });
const row = (page, text) => rows(page).filter({ hasText: text });

let owner, viewer, fund, path;
test.beforeEach(async ({ signUp }) => {
  ({ owner, viewer, fund, path } = await cedarBooks(signUp));
});

test('a sidebar, a table of 15 rows, and the open entry beside it', async ({ open }) => {
  const home = await owner.createFund();
  const page = await open(owner, '/', LAPTOP);
  await expect(page.locator('canvas')).toBeVisible();
  await expectAccessible(page);
  await sidebar(page, 'Cedar Court').click();
  await expect(page).toHaveURL(path);
  await expect(shown(page).getByTestId('table-head')).toHaveText(/Date.*Category.*Member.*Amount.*Balance/);
  await row(page, 'Row 38.').click();
  await expect(panel(page)).toContainText('Row 38.');
  await expect.poll(() => rowsInView(page)).toBeGreaterThanOrEqual(15);
  await expectAccessible(page);

  await row(page, 'Row 36.').click();
  await owner.addEntry(fund, { date: '2027-01-06', beneficiary: 'From elsewhere' });
  await expect(row(page, 'From elsewhere')).toBeVisible();
  await expect(sidebar(page, 'Cedar Court')).toContainText('$50.00');
  await page.reload();
  await expect(panel(page)).toContainText('Row 36.');
  await expect(row(page, 'Row 36.')).toHaveAttribute('aria-current', 'true');

  await tab(page, 'Reports').click();
  await expect(panel(page)).toBeHidden();
  await expect(page).toHaveURL(`${path}/reports`);
  await expectAccessible(page);
  await sidebar(page, 'Home').click();
  await tab(page, 'Members').click();
  await expect(page).toHaveURL(`/fund/${home.id}/members`);
  for (const name of ['Services', 'Settings', 'Messages', 'Dashboard']) {
    await sidebar(page, name).click();
    await expect(heading(page, name)).toBeVisible();
  }
});

test('the keyboard moves through rows, searches and records, and Tab follows what shows', async ({
  open,
}) => {
  const page = await open(owner, path, LAPTOP);
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await expect(row(page, 'Row 40.')).toBeVisible();
  await owner.addEntry(fund, { date: '2027-01-06', beneficiary: 'From elsewhere' });
  await expect(row(page, 'From elsewhere')).toBeVisible();
  await button(page, 'Coming up · 1').focus();
  await press('Tab', 'Space');
  await expect(page.getByRole('checkbox', { name: 'Select From elsewhere' })).toBeChecked();
  await press('Escape', 'Tab');
  await expect(page.getByRole('toolbar')).toBeHidden();
  await expect(row(page, 'From elsewhere')).toBeFocused();
  await press('Tab', 'Tab', 'ArrowDown', 'Enter');
  await expect(panel(page)).toContainText('Row 39.');
  await press(...Array(25).fill('ArrowDown'), 'ArrowUp');
  await expect(panel(page)).toContainText('Row 15.');
  await press('Escape');
  await expect(panel(page)).toBeHidden();
  await expect(row(page, 'Row 15.')).toBeFocused();
  await expect(row(page, 'Row 15.')).toBeInViewport();

  await press('n');
  await expect(field(page, 'Amount')).toBeFocused();
  await press('7', 'Escape');
  await button(page, 'Keep editing').click();
  // What was typed outlives a change of layout.
  await page.setViewportSize({ width: 600, height: 900 });
  await expect(panel(page)).toBeHidden();
  await page.setViewportSize(LAPTOP.viewport);
  await field(panel(page), 'Amount').press('Enter');
  await expect(balance(page)).toContainText('$43.00');
  await expect(panel(page)).toBeHidden();

  await press('/', 'g', 'r', 'a', 'n');
  await expect(rows(page)).toHaveText([/Grant/]);
  await expect(page).toHaveURL(/\?q=gran$/);
});

test('a viewer has no way to add or edit, and a small laptop keeps the list beside the entry', async ({
  open,
}) => {
  const page = await open(viewer, path, { ...LAPTOP, viewport: { width: 900, height: 700 } });
  await expect(balance(page)).toBeVisible();
  await page.keyboard.press('n');
  await expect(page.getByRole('button', { name: /Add entry|Edit fund/ })).toBeHidden();
  await expect(page).toHaveURL(path);
  await row(page, 'Row 40.').click();
  await expect(panel(page)).toContainText('Row 40.');
  await expect.poll(() => rowsInView(page)).toBeGreaterThanOrEqual(5);
});
