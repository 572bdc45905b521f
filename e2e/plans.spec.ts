import { shiftDay } from '@fundbook/shared';
import { plainPhoto } from '../backend/src/testing/market';
import { BUDGET, occurrenceAt, plansOf } from '../backend/src/testing/plans';
import { expect, test, today } from './support/fixtures';
import { goOffline } from './support/offline';
import {
  attach,
  balance,
  button,
  expectAccessible,
  field,
  group,
  openPage,
  radio,
  record,
  rows,
  shown,
  tab,
} from './support/screens';

const tick = (page, name) => page.getByRole('checkbox', { name });
const list = (page, name) => page.getByRole('list', { name });
const waiting = (page) => group(page, 'Coming up').getByRole('listitem');
const inDays = (days) => shiftDay(today(), days);

test('rent repeats and a bill waits with its invoice, until they are recorded, changed, paused and ended', async ({
  signUp,
  open,
}) => {
  const owner = await signUp();
  const fund = await owner.createFund({ opening: { amount: '1000', date: inDays(-40) } });
  const page = await open(owner, `/fund/${fund.id}`);
  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('200');
  await field(page, 'Beneficiary').fill('Rent');
  await tick(page, 'Repeat').click();
  await radio(page, 'Weekly').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('$800.00');

  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('90');
  await field(page, 'Beneficiary').fill('Plumber');
  await attach(page, { 'invoice.jpeg': await plainPhoto() });
  await tick(page, 'Not paid yet').click();
  await button(page, 'Save').click();
  await button(page, 'Coming up · 5').click();
  await expect(balance(page)).toContainText('$800.00');
  await expect(group(page, 'Balance in 30 days')).toContainText('−$90.00');
  await expect(shown(page)).toContainText('would fall below zero');
  await expectAccessible(page);

  await waiting(page)
    .getByRole('button', { name: /Plumber/ })
    .click();
  await field(page, 'Amount').fill('95');
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('$705.00');
  await expect
    .poll(async () => (await owner.listAll(`/funds/${fund.id}/entries`))[0].receipts.length)
    .toBe(1);
  await button(waiting(page).first(), 'Skip').click();
  await expect(waiting(page)).toHaveCount(3);
  await button(page, 'Undo').click();
  await expect(waiting(page)).toHaveCount(4);

  await openPage(page, 'Plans');
  await group(page, 'Schedules').getByRole('button', { name: /Rent/ }).click();
  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('210');
  await button(page, 'Save').click();
  await group(page, 'Schedules')
    .getByRole('button', { name: /210\.00/ })
    .click();
  await expect(group(page, 'Expense')).toContainText('−$210.00');
  await expectAccessible(page);
  await button(page, 'Pause').click();
  await expect(group(page, 'Expense')).toContainText('Paused');
  await button(page, 'End schedule').click();
  await button(page.getByRole('dialog'), 'End schedule').click();
  await expect(shown(page)).toContainText('Nothing repeats yet');

  await tab(page, 'Entries').click();
  await rows(page).filter({ hasText: 'Plumber' }).click();
  await button(page, 'Not paid yet').click();
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('$800.00');
  await rows(page).filter({ hasText: 'Rent' }).click();
  await button(page, 'Repeat').click();
  await radio(page, 'Weekly').click();
  await radio(page, 'Automatic').click();
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('$800.00');
  expect(await plansOf(owner, fund).list()).toMatchObject([
    { every: 'once', receipts: [{}] },
    { every: 'week', automatic: true, nextOn: inDays(7) },
  ]);
});

test('a due bill asks those who can record it, and whoever taps second offline is told', async ({
  signUp,
  open,
}) => {
  const [owner, editor, viewer] = [await signUp(), await signUp('Bilal'), await signUp('Chen')];
  const fund = await owner.createFund({ opening: { amount: '5000', date: inDays(-40) } });
  await owner.admit(fund, editor);
  await owner.admit(fund, viewer, 'viewer');
  const bill = await plansOf(owner, fund).add({ every: 'once', startsOn: inDays(-1) });
  const theirs = await open(viewer, `/fund/${fund.id}`);
  await button(theirs, 'Coming up · 1').click();
  await expect(waiting(theirs)).toContainText('Due yesterday');
  await expect(button(theirs, 'Record')).toBeHidden();

  const page = await open(editor);
  await expect(list(page, 'Needs attention')).toContainText(/Lift service.*\$450\.00.*Due yesterday/);
  await expectAccessible(page);
  await goOffline(page, fund);
  await button(page, 'Record').click();
  await expect(list(page, 'Needs attention')).toBeHidden();
  await expect(shown(page)).toContainText('$4,550.00');

  await owner.ok('POST', occurrenceAt(bill, inDays(-1)));
  await expect(waiting(theirs)).toHaveCount(0);
  // A refusal straight after the tap is told in a toast instead.
  await expect(page.getByText(/^Recorded /)).toBeHidden();
  await page.context().setOffline(false);
  await expect(list(page, 'Needs attention')).toContainText('1 change was not saved');
  await expect(shown(page)).toContainText('$4,550.00');
  await button(page, 'See').click();
  await expect(shown(page)).toContainText(/Amina.* has already recorded this/);
});

test('a project starts with its target, and a proposed budget counts expense less refunds', async ({
  signUp,
  open,
}) => {
  const owner = await signUp();
  const fund = await owner.createFund({ name: 'Roof', type: 'project' });
  const categoryId = await owner.categoryId(fund, 'Maintenance');
  const page = await open(owner, `/fund/${fund.id}`);
  await button(page, 'Set a target').click();
  await field(page, 'Amount').fill('10,000');
  await button(page, 'Save').click();
  await record(page, { kind: 'Income', Amount: '2500' });
  await expect(shown(page)).toContainText(/\$7,500\.00.? to go/);

  const thisMonth = `${today().slice(0, 7)}-01`;
  await owner.addEntry(fund, { amount: '299.50', date: shiftDay(thisMonth, -1), categoryId });
  await owner.addEntry(fund, { amount: '340', date: today(), categoryId, beneficiary: 'Slates' });
  await openPage(page, 'Plans');
  await page.getByRole('button', { name: /Maintenance.*\$300\.00/ }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /\$40\.00.? over/ }).click();
  await rows(page).filter({ hasText: 'Slates' }).click();
  await button(page, 'Refund').click();
  await field(page, 'Amount').fill('55');
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveCount(2);

  await owner.ok('POST', `/funds/${fund.id}/budgets`, { ...BUDGET, every: 'once', startsOn: thisMonth });
  await page.goto(`/fund/${fund.id}/reports?from=${thisMonth}`);
  await expect(group(page, 'Against the budget')).toContainText(/\$15\.00.? left.*\$115\.00.? left/);
});
