import sharp from 'sharp';
import { PASSWORD } from '../backend/src/testing/client';
import { expect, test, today } from './support/fixtures';
import {
  attach,
  balance,
  button,
  expectAccessible,
  field,
  group,
  heading,
  radio,
  rows,
  shown,
} from './support/screens';

let owner, fund;
test.beforeEach(async ({ signUp }) => {
  owner = await signUp();
  fund = await owner.createFund();
});
const onServer = ({ id } = fund) => owner.listAll(`/funds/${id}/entries`);
const chip = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
const newEntry = ({ id } = fund) => `/entry/new?fund=${id}`;
const photo = () =>
  sharp({ create: { width: 200, height: 100, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
const drafts = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage).flatMap((key) =>
      key.includes('.draft.') ? JSON.parse(localStorage[key]) : [],
    ),
  );

test('an expense with a category takes 3 taps and the digits, and a double tap on Save opens nothing', async ({
  open,
}) => {
  const page = await open(owner);
  await button(page, 'Add entry').click();
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('12.5');
  await chip(page, 'Food').click();
  await expect(shown(page)).not.toContainText('Whose payment');
  await button(page, 'Save').dblclick({ delay: 120 });
  await expect(page.getByRole('status')).toHaveText('Saved −$12.50');
  await expect.poll(onServer).toMatchObject([{ amount: '12.50', categoryName: 'Food' }]);
  await expect(page).toHaveURL(`/fund/${fund.id}`);
  expect(await drafts(page)).toEqual([]);
});

test('line items never replace the amount unseen, take discounts, and mark what is no number', async ({
  open,
}) => {
  const { id } = await owner.addEntry(fund, { amount: '86.40', date: today() });
  const page = await open(owner, `/fund/${fund.id}/entry/${id}/edit`);
  await button(page, 'Add line items').click();
  const [first, second] = [group(page, 'Item 1'), group(page, 'Item 2')];
  await field(first, 'Product').fill('Flour');
  for (const [label, wrong, right] of [
    ['Unit price', '-10%', '4'],
    ['Quantity', '2 kg', '2'],
  ]) {
    await field(first, label).fill(wrong);
    await expect(first.getByRole('alert')).toContainText('Enter a number');
    await expect(group(page, 'Total')).toHaveText('Expense—');
    await field(first, label).fill(right);
  }
  await button(page, 'Add item').click();
  await field(second, 'Product').fill('discount');
  await field(second, 'Unit price').fill('9');
  await expect(chip(second, 'Discount')).toBeChecked();

  await expect(field(page, 'Amount')).not.toBeInViewport();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The line items must add up to more than 0');
  await expect(page.getByRole('alert')).toBeInViewport();
  await field(second, 'Unit price').fill('5');
  await expect(page.getByRole('alert')).toBeHidden();

  await expect(group(page, 'Total')).toHaveText('Expense$3.00');
  await expect(page.getByText('The lines are $83.40 short of $86.40.')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Add as a line').click();
  await button(page, 'Save').click();
  await expect
    .poll(onServer)
    .toMatchObject([
      { amount: '86.40', lineItems: ['4.00', '-5.00', '83.40'].map((unitPrice) => ({ unitPrice })) },
    ]);
});

test('an edit begun on the Dashboard ends there, history names the changed line alone, and equal lines are equal', async ({
  open,
}) => {
  const lineItems = ['Apples', 'Pears', 'Plums'].map((product) => ({
    product,
    qty: '2.5',
    unitPrice: '3.99',
  }));
  await owner.addEntry(fund, { date: today(), lineItems });
  const page = await open(owner);
  await rows(page).click();
  await button(page, 'Edit').click();
  await field(group(page, 'Item 3'), 'Quantity').fill('1');
  await button(page, 'Save').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();

  await rows(page).click();
  await expect(group(page, 'Line items')).toContainText(/\$9\.98.*\$9\.98.*\$3\.99.*Rounding−\$0\.01/);
  await expect(group(page, 'History')).toContainText('Plums 2.5 × 3.99 → 1 × 3.99');
  await expect(group(page, 'History')).not.toContainText('Pears');
});

test('an address fills the form, and "Save and add another" asks whose the next payment is', async ({
  open,
  signUp,
}) => {
  const bilal = await owner.admit(fund, await signUp('Bilal'));
  const categoryId = await owner.categoryId(fund, 'Sales');
  const query = new URLSearchParams({
    kind: 'income',
    memberId: bilal.id,
    categoryId,
    amount: '350',
    date: '2026-05-04',
  });
  const page = await open(owner, `${newEntry()}&${query}`);
  await expect(chip(page, 'Sales')).toBeChecked();
  await radio(page, 'Expense').click();
  await expect(chip(page, 'Sales')).toBeHidden();
  await radio(page, 'Income').click();
  await button(page, 'Save and add another').click();
  await expect(page.getByRole('status')).toContainText('Saved +$350.00 for Bilal');
  await expect(button(page, 'Payment slip')).toBeVisible();

  await field(page, 'Amount').fill('300');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose whose payment this is');
  await button(page, 'Whose payment: Choose').click();
  await radio(page, 'You').click();
  await button(page, 'Save').click();
  const kept = { kind: 'income', categoryId, date: '2026-05-04' };
  await expect.poll(onServer).toMatchObject([
    { ...kept, amount: '300.00', memberId: owner.id },
    { ...kept, amount: '350.00', memberId: bilal.id },
  ]);
});

test('offline, a known beneficiary brings its category and a known product its price, but never over a choice', async ({
  open,
}) => {
  const shop = await owner.createFund({ name: 'Shop', type: 'business' });
  await owner.addEntry(shop, {
    beneficiary: 'Shell',
    categoryId: await owner.categoryId(shop, 'Maintenance'),
    lineItems: [{ product: 'Diesel', qty: '40', unitPrice: '1.729' }],
  });
  const page = await open(owner, newEntry(shop));
  await field(page, 'Product').fill('die');
  await expect(button(page, 'Diesel')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await button(page, 'Diesel').click();
  await expect(field(page, 'Unit price')).toHaveValue('1.729');

  await field(page, 'Beneficiary').fill('shell');
  await expect(chip(page, 'Maintenance')).toBeChecked();
  await field(page, 'Beneficiary').fill('shelly');
  await expect(chip(page, 'Maintenance')).not.toBeChecked();
  await chip(page, 'Food').click();
  await field(page, 'Beneficiary').fill('Shell');
  await button(page, 'Save').click();
  await page.context().setOffline(false);
  await expect
    .poll(() => onServer(shop))
    .toContainEqual(expect.objectContaining({ amount: '1.73', categoryName: 'Food' }));
});

test('the server knows the names that are older than the entries on the device', async ({ open }) => {
  await owner.addEntry(fund, {
    date: '2019-10-01',
    beneficiary: 'Chimney sweep',
    categoryId: await owner.categoryId(fund, 'Maintenance'),
    lineItems: [{ product: 'Flue brush', qty: '1', unitPrice: '18.50' }],
  });
  for (let batch = 0; batch < 21; batch++)
    await Promise.all(Array.from({ length: 25 }, () => owner.addEntry(fund, { date: today() })));
  const page = await open(owner, newEntry());
  await field(page, 'Beneficiary').fill('sweep');
  await button(page, 'Chimney sweep').click();
  await expect(chip(page, 'Maintenance')).toBeChecked();
  await button(page, 'Add line items').click();
  await field(page, 'Product').fill('flue brush');
  await expect(field(page, 'Unit price')).toHaveValue('18.50');
});

test('on a laptop the form follows Tab in its visual order, takes dropped and pasted receipts, and saves by key', async ({
  open,
}) => {
  const page = await open(owner, newEntry(), { viewport: { width: 1440, height: 900 } });
  await expect(chip(page, 'Food')).toBeVisible();
  await radio(page, 'Expense').focus();
  const stops = [];
  while (stops.at(-1)?.name !== 'Save' && stops.length < 30) {
    const focused = await page.evaluateHandle(() => document.activeElement);
    const { x, y, height } = await focused.boundingBox();
    stops.push({ name: await focused.getAttribute('aria-label'), x, y: Math.round(y + height / 2) });
    await page.keyboard.press('Tab');
  }
  expect(stops).toEqual(stops.toSorted((a, b) => a.y - b.y || a.x - b.x));

  for (const [index, type] of ['drop', 'paste'].entries()) {
    await field(page, 'Amount').evaluate(
      (input, [type, bytes]) => {
        const data = new DataTransfer();
        data.items.add(new File([new Uint8Array(bytes)], 'till.jpg', { type: 'image/jpeg' }));
        const options = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
        input.dispatchEvent(
          type === 'drop' ? new DragEvent(type, options) : new ClipboardEvent(type, options),
        );
      },
      [type, [...(await photo())]],
    );
    await expect(button(page, `Receipt ${index + 1}`)).toBeVisible();
    await expect(button(page, 'Save')).toBeEnabled();
  }
  await field(page, 'Amount').fill('7');
  await field(page, 'Note').pressSequentially('One\nTwo');
  await page.keyboard.press('Control+Shift+Enter');
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('8');
  await chip(page, 'Food').press('Space');
  await button(page, 'Invoice number').press('Enter');
  await page.keyboard.type('A-17\n');
  await expect.poll(onServer).toMatchObject([
    { amount: '8.00', categoryName: 'Food', invoiceNo: 'A-17', receipts: [] },
    { amount: '7.00', note: 'One\nTwo', receipts: [{ width: 200 }, { width: 200 }] },
  ]);
});

test('a draft with its photo outlasts the sign-in, for its own account alone', async ({ open, signUp }) => {
  const editor = await owner.admit(fund, await signUp('Bilal'));
  const page = await open(owner, newEntry());
  async function signIn({ identifier }) {
    await field(page, 'Username or email').fill(identifier);
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Sign in').click();
  }
  const endSignIn = (person) =>
    person.ok('POST', '/account/password', { currentPassword: PASSWORD, password: PASSWORD });
  await field(page, 'Amount').fill('86.40');
  await button(page, 'Invoice number').click();
  await page.keyboard.type('A-17');
  await attach(page, { 'till.jpeg': await photo() });
  await expect.poll(() => drafts(page)).toMatchObject([{ photoIds: [expect.any(String)] }]);

  await endSignIn(owner);
  await signIn(editor);
  await button(page, 'Add entry').click();
  await expect(chip(page, 'Food')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('');

  await endSignIn(editor);
  await signIn(owner);
  await button(page, 'Continue').click();
  await expect(field(page, 'Invoice number')).toHaveValue('A-17');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect.poll(onServer).toMatchObject([{ amount: '86.40', receipts: [{ width: 200 }] }]);
  expect(await drafts(page)).toEqual([]);
});

test("an edit's draft can be dropped, and still conflicts with what was saved meanwhile", async ({
  open,
}) => {
  const { id } = await owner.addEntry(fund, { amount: '10', date: today() });
  const page = await open(owner, `/fund/${fund.id}/entry/${id}/edit`);
  page.on('dialog', (dialog) => dialog.accept());
  await field(page, 'Amount').fill('99');
  await page.reload();
  await button(page, 'Start over').click();
  await expect(field(page, 'Amount')).toHaveValue('10.00');
  await expect.poll(() => drafts(page)).toEqual([]);

  await field(page, 'Amount').fill('11');
  await owner.ok('PATCH', `/entries/${id}`, { version: 1, amount: '20', note: 'Theirs' });
  await page.reload();
  await expect(field(page, 'Amount')).toHaveValue('11');
  await button(page, 'Save').click();
  await expect(balance(page)).toContainText('−$20.00');
  await button(page, 'Re-apply').click();
  await expect.poll(onServer).toMatchObject([{ amount: '11.00', note: 'Theirs' }]);
});

test('an entry that a filter hides is confirmed, the filter stays, and a discarded form leaves no draft', async ({
  open,
}) => {
  const shop = await owner.createFund({ name: 'Shop', type: 'business' });
  await owner.addEntry(shop, { kind: 'income', date: today() });
  const page = await open(owner, `/fund/${shop.id}?kind=income`);
  await button(page, 'Add entry').click();
  for (const [product, save] of [
    ['Flour', 'Save and add another'],
    ['Yeast', 'Save'],
  ]) {
    await expect(field(page, 'Product')).toHaveValue('');
    await field(page, 'Product').fill(product);
    await field(page, 'Unit price').fill('3');
    await button(page, save).click();
  }
  await expect(page.getByRole('status')).toHaveText('Saved −$3.00');
  await expect(page).toHaveURL(`/fund/${shop.id}?kind=income`);
  await expect.poll(() => onServer(shop)).toHaveLength(3);
  await expect(rows(page)).toHaveCount(1);

  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('9');
  await expect.poll(() => drafts(page)).toHaveLength(1);
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect.poll(() => drafts(page)).toEqual([]);
});

test('the form reads numbers by the currency of its fund', async ({ open }) => {
  const dinars = await owner.createFund({ name: 'Kuwait', currency: 'KWD' });
  const page = await open(owner, newEntry(dinars));
  await field(page, 'Amount').fill('4,500');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/4\.5.*4,?500|4,?500.*4\.5/);
  await field(page, 'Amount').fill('12.500');
  await button(page, 'Save').click();
  await expect.poll(() => onServer(dinars)).toMatchObject([{ amount: '12.50' }]);
});

test('a new fund whose reply is lost is made once', async ({ open }) => {
  const page = await open(owner, '/fund/new');
  await field(page, 'Name').fill('Shop');
  await page.route('**/api/funds', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.keyboard.press('Enter');
  await expect(balance(page)).toBeVisible();
  expect(await owner.listAll('/funds')).toHaveLength(2);
});

test('the Fund form sends only what was changed, also when it archives, and takes either apostrophe to delete', async ({
  open,
}) => {
  const page = await open(owner, `/fund/${fund.id}/edit`);
  await field(page, 'Description').fill('Closed in May');
  await owner.ok('PATCH', `/funds/${fund.id}`, { name: "Miller's Yard" });
  await button(page, 'Archive fund').click();
  await button(page, 'Archive').click();
  await expect
    .poll(() => owner.ok('GET', `/funds/${fund.id}`))
    .toMatchObject({ name: "Miller's Yard", description: 'Closed in May', status: 'archived' });

  await page.goto(`/fund/${fund.id}/edit`);
  await button(page, 'Delete fund').click();
  await page.getByRole('dialog').getByRole('textbox').fill('miller’s yard');
  await button(page, 'Delete for good').click();
  await expect.poll(() => owner.listAll('/funds')).toEqual([]);
});
