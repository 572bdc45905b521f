import { booksOf, recordMove } from '../backend/src/testing/places';
import { expect, test, today } from './support/fixtures';
import {
  balance,
  button,
  expectAccessible,
  field,
  group,
  openPage,
  radio,
  rows,
  shown,
  tab,
} from './support/screens';

const tick = (page, name) => page.getByRole('checkbox', { name });
const dateOf = (page, label = 'Date') => page.getByRole('textbox', { name: label, exact: true });
async function pick(page, label, name) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
}

test('a start, cash, a pocket, its repayment and an offline move to a reserve each count once', async ({
  signUp,
  open,
}) => {
  const [owner, member] = [await signUp(), await signUp('Bilal')];
  const reserve = await owner.createFund({ name: 'Reserve', currency: 'EUR' });
  const page = await open(owner, '/fund/new');
  await field(page, 'Name').fill('Cedar Court');
  await field(page, 'Starting balance').fill('8,400');
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('$8,400.00');
  const fund = (await owner.listAll('/funds'))[1];
  await owner.admit(fund, member);

  const theirs = await open(member, `/entry/new?fund=${fund.id}`);
  await field(theirs, 'Amount').fill('180');
  await field(theirs, 'Beneficiary').fill('Plumber');
  await expect(radio(theirs, 'Move')).toBeHidden();
  await tick(theirs, 'Paid from my pocket').click();
  await button(theirs, 'Save').click();
  await expect(tick(page, 'Bilal’s pocket')).toContainText('−$180.00');

  await openPage(page, 'Places');
  await button(page, 'Add a place').click();
  await field(page, 'Name').fill('Cash');
  await button(page, 'Save').click();
  await expect(group(page, 'Cash')).toBeVisible();
  await expectAccessible(page);
  await tab(page, 'Entries').click();
  await button(page, 'Add entry').click();
  await radio(page, 'Income').click();
  await field(page, 'Amount').fill('300');
  await pick(page, 'Paid into', 'Cash');
  await button(page, 'Save').click();

  await rows(page).filter({ hasText: 'Plumber' }).click();
  await button(page, 'Reimburse').click();
  await expect(field(page, 'Amount')).toHaveValue('180.00');
  await pick(page, 'From', 'Cash');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(group(page, 'Places')).toHaveText('Main$8,400.00Cash$120.00');

  await page.context().setOffline(true);
  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('5000');
  await radio(page, 'Move').click();
  await pick(page, 'To', 'Reserve');
  await field(page, 'Amount that arrives').fill('4600');
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('$3,520.00');
  await expect(page.getByTestId('this-month')).toContainText(/\+\$300\.00.*−\$180\.00/);
  await page.context().setOffline(false);
  await expect(rows(theirs).first()).toContainText('To Another fund');
  expect(await booksOf(owner, reserve).balance()).toBe('4600.00');

  await tab(page, 'Reports').click();
  await expect(group(page, 'Balances')).toContainText(/\$8,400\.00.*\+\$120\.00.*−\$5,000\.00.*\$3,520\.00/);
  await openPage(theirs, 'Activity');
  await expect(shown(theirs)).toContainText('Amina added a move');
  await expect(shown(theirs)).not.toContainText('Reserve');
});

test('an earlier entry is asked about, ticks outlast leaving, and a reconciled entry is held', async ({
  signUp,
  open,
}) => {
  const owner = await signUp();
  const fund = await owner.createFund({ opening: { amount: '100', date: '2025-03-01' } });
  await owner.addEntry(fund, { date: today(), beneficiary: 'Uncleared cheque' });
  const page = await open(owner, `/entry/new?fund=${fund.id}&amount=30&beneficiary=Bakery&date=2025-02-10`);
  await button(page, 'Save').click();
  await expect(page.getByText('Choose one of these')).toBeVisible();
  await radio(page, 'Already in the starting balance').click();
  await button(page, 'Save').click();
  await expect(rows(page).last()).toContainText(/Starting balance.*\$130\.00/);
  await expect(balance(page)).toContainText('$90.00');

  await openPage(page, 'Places');
  await button(page, 'Reconcile').click();
  await field(page, 'Statement balance').fill('98.50');
  await expect(group(page, 'Difference')).toContainText('−$31.50');
  await tick(page, 'Bakery').click();
  await expectAccessible(page);
  await page.reload();
  await expect(group(page, 'Difference')).toContainText('−$1.50');
  await button(page, 'Finish with an adjustment').click();
  await button(page, 'Record it and finish').click();
  await expect(page.getByText('Main is reconciled through')).toBeVisible();

  await page.goto(`/fund/${fund.id}`);
  await expect(balance(page)).toContainText('$88.50');
  await expect(page.getByRole('img', { name: 'Reconciled' })).toHaveCount(3);
  await rows(page).filter({ hasText: 'Bakery' }).click();
  await expect(button(page, 'Delete')).toBeHidden();
  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('31');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Reconciled' })).toBeVisible();
  await field(page, 'Amount').fill('30.00');

  await page.goto(`/fund/${fund.id}/reconcile`);
  await button(page, 'History').click();
  await button(page, 'Undo').click();
  await button(page.getByRole('dialog', { name: /^Undo the/ }), 'Undo').click();
  await expect(tick(page, 'Bakery')).toBeVisible();
});

test('closed books are marked, a late entry gets a new date, and a move can leave its closed side', async ({
  signUp,
  open,
}) => {
  const owner = await signUp();
  const [fund, other] = [await owner.createFund(), await owner.createFund({ name: 'Reserve' })];
  const [, into] = await recordMove(
    owner,
    '40',
    { fundId: fund.id },
    { fundId: other.id },
    { date: '2025-03-05' },
  );
  const late = await open(owner, `/entry/new?fund=${fund.id}&amount=7&date=2025-03-20`);
  await late.route('**/entries', (route) => route.abort());
  await button(late, 'Save').click();
  await expect(balance(late)).toContainText('−$47.00');

  const page = await open(owner, `/fund/${fund.id}/places`);
  await button(page, 'Close the books').click();
  await dateOf(page, 'Closed through').fill('2025-03-31');
  await button(page.getByRole('dialog'), 'Close the books').click();
  await expect(group(page, 'Closing')).toContainText('closed through Mar 31, 2025');
  await tab(page, 'Entries').click();
  await expect(shown(page)).toContainText(/March 2025.?Closed/);
  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('5');
  await dateOf(page).fill('2025-03-31');
  await button(page, 'Save').click();
  await expect(shown(page).getByRole('alert')).toHaveText('The books are closed through Mar 31, 2025.');
  await expect(field(page, 'Amount')).toHaveValue('5');

  await late.unroute('**/entries');
  await late.goto('/pending');
  await expect(dateOf(late, 'New date')).toHaveValue('2025-04-01');
  await button(late, 'Send with this date').click();
  await expect.poll(booksOf(owner, fund).balance).toBe('-47.00');

  await late.goto(`/fund/${other.id}/entry/${into.id}`);
  await button(late, 'Delete').click();
  await expect(late.getByRole('dialog')).toContainText('in a closed period of Home');
  await button(late, 'Change this side alone').click();
  await expect.poll(booksOf(owner, other).balance).toBe('0.00');
  expect(await booksOf(owner, fund).balance()).toBe('-47.00');
});

test('a transfer that was recorded as an expense becomes a move', async ({ signUp, open }) => {
  const owner = await signUp();
  const [fund, reserve] = [await owner.createFund(), await owner.createFund({ name: 'Reserve' })];
  await owner.addEntry(fund, { kind: 'expense', amount: '2000', beneficiary: 'Transfer', date: today() });
  const page = await open(owner, `/fund/${fund.id}`);
  await rows(page).click();
  await button(page, 'Make it a move').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.listAll(`/funds/${fund.id}/entries`))
    .toMatchObject([{ nature: 'move', amount: '2000.00', note: 'Transfer' }]);
  expect(await booksOf(owner, reserve).balance()).toBe('2000.00');
});
