import sharp from 'sharp';
import { imageForm } from '../backend/src/testing/client';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/offline';
import { attach, balance, button, expectAccessible, field, record, rows, shown } from './support/screens';

let owner, editor, fund;
test.beforeEach(async ({ signUp }) => {
  [owner, editor] = await Promise.all([signUp(), signUp('Bilal')]);
  await owner.admit((fund = await owner.createFund({ name: 'Cedar Court' })), editor);
});

const cards = (page) => shown(page).getByTestId('pending-change');
const strip = (page, name) => shown(page).getByRole('button', { name });
const openRow = (page, hasText) => rows(page).filter({ hasText }).click();
const setRole = (role) => owner.ok('PATCH', `/funds/${fund.id}/members/${editor.id}`, { role });
const entriesOf = ({ id }) => editor.listAll(`/funds/${id}/entries`);

async function openOffline(open, options) {
  const page = await open(editor, `/fund/${fund.id}`, options);
  await goOffline(page, fund);
  return page;
}

test('each conflict names its entry and what Re-apply does, and a double tap settles one', async ({
  open,
}) => {
  const names = ['Window', 'Roof', 'Gutter', 'Same'];
  const entries = [];
  for (const beneficiary of names) entries.push(await editor.addEntry(fund, { beneficiary }));
  const page = await openOffline(open);
  await openRow(page, 'Window');
  await button(page, 'Delete').click();
  for (const name of names.slice(1)) {
    await openRow(page, name);
    await button(page, 'Edit').click();
    await field(page, 'Amount').fill(name === 'Same' ? '20' : '15');
    await button(page, 'Save').click();
  }
  for (const { id } of entries) await owner.ok('PATCH', `/entries/${id}`, { version: 1, amount: '20' });
  await page.context().setOffline(false);

  await strip(page, /^3 changes need your attention$/).click();
  await expect(shown(page)).toContainText(
    /“Window” was changed.*?−\$20\.00 · Jan 5, 2027 · Cedar Court.*?Re-applying deletes the saved copy/,
  );
  await expectAccessible(page);
  await button(page, 'Discard').first().click();
  await expect(button(page, 'Re-apply')).toHaveCount(2);
  // The next banner has the same shape, so its button comes to lie under the second tap.
  await button(page, 'Re-apply').first().dblclick({ delay: 150 });
  await expect
    .poll(async () => (await entriesOf(fund)).map(({ amount }) => amount))
    .toEqual(['20.00', '20.00', '15.00', '20.00']);
  await expect(shown(page)).toContainText(/Conflicts · 1.*“Gutter”/);
});

test('failed changes are counted apart, and go to another fund or are all retried', async ({ open }) => {
  const own = await editor.createFund({ name: 'My own' });
  await editor.createFund({ name: 'Holiday', currency: 'EUR' });
  const page = await openOffline(open);
  for (const Beneficiary of ['Paint', 'Bulbs', 'Keys']) await record(page, { Amount: '10', Beneficiary });
  await setRole('viewer');
  await page.context().setOffline(false);
  await expect(balance(page)).toContainText('$0.00');
  await expect(strip(page, /^3 changes need your attention$/)).toBeVisible();
  await goOffline(page, own);

  await strip(page, /3 changes need/).click();
  await expect(cards(page)).toContainText(Array(3).fill('This entry does not count in any balance.'));
  await button(page, 'Add to another fund').first().click();
  await expect(page.getByRole('dialog')).not.toContainText(/Holiday|Cedar Court/);
  await page.getByRole('button', { name: /My own/ }).click();
  await button(page, 'Back').click();
  await strip(page, '2 changes need your attention · Offline – will sync · 1 change').click();

  await setRole('editor');
  await page.context().setOffline(false);
  await button(page, 'Retry all').click();
  await expect(shown(page)).toContainText('Everything has been sent.');
  expect(await entriesOf(own)).toMatchObject([{ beneficiary: 'Paint' }]);
  expect(await entriesOf(fund)).toMatchObject([{ beneficiary: 'Keys' }, { beneficiary: 'Bulbs' }]);
});

test('a deletion is restored offline, and a refused Undo says so', async ({ open }) => {
  await editor.addEntry(fund);
  const page = await openOffline(open);
  await rows(page).click();
  await button(page, 'Delete').click();
  await strip(page, /will sync/).click();
  await button(page, 'Restore').click();
  await expect(page.getByText('Restored on this device, and waiting to sync')).toBeVisible();
  await button(page, 'Back').click();
  await expect(balance(page)).toContainText('−$10.00');

  await page.context().setOffline(false);
  await expect.poll(() => entriesOf(fund)).toMatchObject([{ version: 3 }]);
  await rows(page).click();
  await button(page, 'Delete').click();
  await expect.poll(() => entriesOf(fund)).toEqual([]);
  await setRole('viewer');
  await button(page, 'Undo').click();
  await expect(page.getByText('The entry was not restored.')).toBeVisible();
  await button(page, 'See why').click();
  await expect(cards(page)).toContainText([/Restored entry.*You are a viewer/]);
});

test('a change that the server may have is not said to be gone for good', async ({ open }) => {
  const page = await open(editor, `/fund/${fund.id}`, { prepare: (page) => page.clock.install() });
  const json = { error: { code: 'internal', message: 'The server failed.' } };
  await page.route('**/api/funds/*/entries', (route) => route.fulfill({ status: 500, json }));
  await record(page, { Amount: '5' });
  await expect(async () => {
    await page.clock.fastForward(5000);
    expect(await strip(page, /needs your attention/).count()).toBe(1);
  }).toPass({ intervals: [200] });
  await strip(page, /needs your attention/).click();
  await page.context().setOffline(true);
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText('The server may have saved it');
  await button(page, 'Discard from this device').click();
  await expect(cards(page)).toHaveCount(0);
});

test('a queued photo can be zoomed and removed, and one past the fifth says so', async ({ open }) => {
  const wide = await sharp({ create: { width: 800, height: 200, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const { id } = await editor.addEntry(fund);
  const page = await openOffline(open);
  await rows(page).click();
  await button(page, 'Edit').click();
  await attach(page, { 'a.jpeg': wide, 'b.jpeg': wide, 'c.jpeg': wide });
  await expect(button(page, 'Receipt 3')).toBeVisible();
  await button(page, 'Save').click();
  await rows(page).click();

  await button(page, 'Receipt 1').click();
  await button(page, 'Zoom in').click();
  const clip = { x: 150, y: 420, width: 90, height: 60 };
  await expect
    .poll(async () => (await sharp(await page.screenshot({ clip })).stats()).channels[0].min)
    .toBeGreaterThan(240);
  await button(page, 'Close').click();
  await button(page, 'Remove receipt 3').click();
  await button(page, 'Discard for good').click();
  await expect(button(page, 'Receipt 3')).toBeHidden();

  for (let count = 0; count < 4; count++) await owner.ok('POST', `/entries/${id}/receipts`, imageForm(wide));
  await page.context().setOffline(false);
  await expect(shown(page)).toContainText(/(Uploaded.*){5}No room.*An entry holds at most 5 receipts/);
  await button(page, 'Edit').click();
  await expect(shown(page)).toContainText(/5 of 5.*No room.*1 receipt does not fit/);
  await button(page, 'Remove receipt 6').click();
  await button(page, 'Save').click();
  await expect(rows(page).getByRole('img', { name: '5 receipts' })).toBeVisible();
  await expect(strip(page, /attention/)).toBeHidden();
});

test('records that cannot be read are announced, and can be copied or discarded', async ({ open }) => {
  const page = await open(editor, `/fund/${fund.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  const records = ['{"format":1,"note":"Paint', '{"format":99}'].map((text, index) => [
    `fundbook.change.${editor.id}.odd${index}`,
    text,
  ]);
  await page.evaluate((pairs) => pairs.forEach((pair) => localStorage.setItem(...pair)), records);
  await page.reload();
  await strip(page, '2 saved changes cannot be read').click();
  await expectAccessible(page);

  const damaged = page.getByTestId('unreadable-change').filter({ hasText: 'Paint' });
  await button(damaged, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(records[0][1]);
  await button(damaged, 'Discard').click();
  await button(page, 'Discard for good').click();
  await expect(damaged).toBeHidden();
  await page.goto(`/fund/${fund.id}`);
  await expect(strip(page, '1 saved change cannot be read')).toBeVisible();
});
