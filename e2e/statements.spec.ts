import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test, today } from './support/fixtures';
import { BLOCKED_IN_PREVIEW, notePrinting } from './support/printing';
import { button, expectAccessible, field, openPage, shown } from './support/screens';

const preview = (page) => shown(page).frameLocator('iframe').getByRole('main');
const OPTIONS = { prepare: notePrinting, tolerate: BLOCKED_IN_PREVIEW };

async function court(signUp) {
  const owner = await signUp();
  const fund = await owner.createFund({ name: 'Cedar Court', type: 'shared' });
  const flat = await owner.ok('POST', `/funds/${fund.id}/people`, { name: 'Flat 12' });
  await owner.ok('POST', `/funds/${fund.id}/charges`, {
    label: 'Roof',
    date: today(),
    lines: [{ personId: flat.id, amount: '200' }],
  });
  await owner.addEntry(fund, { amount: '45', date: today(), beneficiary: 'Plumber' });
  return { owner, fund, flat };
}

test('a viewer previews a statement that follows the books, and prints it', async ({ open, signUp }) => {
  const { owner, fund } = await court(signUp);
  const page = await open(
    await owner.admit(fund, await signUp('Bilal'), 'viewer'),
    `/fund/${fund.id}`,
    OPTIONS,
  );
  await openPage(page, 'Statement');
  await expect(preview(page)).toContainText('Closing balance −$45.00');
  for (const name of ['Arrears', 'Every entry']) await page.getByRole('checkbox', { name }).click();
  await expect(preview(page)).toContainText(/Flat 12.*Plumber/);
  await owner.addEntry(fund, { amount: '5', date: today() });
  await expect(preview(page)).toContainText('Closing balance −$50.00');
  await button(page, 'Print or save as PDF').click();
  await expect.poll(() => page.evaluate(() => window.printed)).toMatch(/−\$50\.00.*Plumber/);

  await button(page, 'Whole fund').click();
  await page.getByRole('dialog').getByText('Flat 12').click();
  await expect(preview(page)).toContainText('Amount due $200.00');
  await preview(page).click();
  await page.keyboard.press('Control+p');
  await expect.poll(() => page.evaluate(() => window.printed)).toContain('Amount due');
  await page.goBack();
  await expect(button(page, 'Activity')).toBeVisible();
  await expect(button(page, 'Links')).toHaveCount(0);
});

test('a payment recorded offline gets its slip once it is sent, and a reminder carries a link', async ({
  open,
  signUp,
}) => {
  const { owner, fund, flat } = await court(signUp);
  const page = await open(owner, `/fund/${fund.id}/person/${flat.id}`, OPTIONS);
  await button(page, 'Remind').click();
  await button(page, 'Add a link to their statement').click();
  await expect(field(page, 'Message')).toHaveValue(/\/api\/view\/\w+$/);
  const theirs = await open(null, /http\S+/.exec(await field(page, 'Message').inputValue())[0]);
  await expect(shown(theirs)).toContainText('Amount due $200.00');
  await expectAccessible(theirs);
  await page.keyboard.press('Escape');

  await page.context().setOffline(true);
  await button(page, 'Record payment').click();
  await button(page, 'Save').click();
  await button(page, 'Payment slip').click();
  await expect(shown(page)).toContainText('The slip will be here once');
  await expect(button(page, 'Print or save as PDF')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(preview(page)).toContainText(/No\. \d+.*\$200\.00.*Received from Flat 12/, {
    timeout: 30_000,
  });

  const [entry] = await owner.listAll(`/funds/${fund.id}/entries?kind=income`);
  await owner.ok('DELETE', `/entries/${entry.id}?version=1`);
  await page.goto(`/fund/${fund.id}/entry/${entry.id}`);
  await button(page, 'Payment slip').click();
  await expect(preview(page)).toContainText('This slip is void');
});

test("a link's QR code opens the summary, past the app's service worker, until it is revoked", async ({
  open,
  signUp,
}) => {
  const { owner, fund } = await court(signUp);
  const page = await open(owner, `/fund/${fund.id}`, { ...OPTIONS, serviceWorkers: 'allow' });
  await openPage(page, 'Links');
  await button(page, 'Link to the summary').click();
  const picture = await preview(page).getByRole('img', { name: 'QR code' }).screenshot();
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const address = jsQR(new Uint8ClampedArray(data), info.width, info.height).data;

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const scanned = await page.context().newPage();
  const requests = [];
  scanned.on('request', (request) => requests.push(request.url()));
  await scanned.goto(address);
  await expect(shown(scanned)).toContainText('Closing balance −$45.00');
  expect(requests).toEqual([address]);
  await expectAccessible(scanned);

  await button(page, 'Revoke').click();
  await button(page.getByRole('dialog'), 'Revoke').click();
  await expect(shown(page)).toContainText('No links.');
  await expectAccessible(page);
  await scanned.reload();
  await expect(shown(scanned)).toContainText('This link does not work.');
});
