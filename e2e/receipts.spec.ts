import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { attach, button, expectAccessible, field, rows, shown } from './support/screens';

let owner, fund;
test.beforeEach(async ({ signUp }) => {
  owner = await signUp();
  fund = await owner.createFund();
});

const canvas = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });
const receipts = async () => (await owner.listAll(`/funds/${fund.id}/entries`))[0]?.receipts ?? [];

async function openForm(open, options) {
  const page = await open(owner, `/entry/new?fund=${fund.id}`, options);
  await field(page, 'Amount').fill('12');
  return page;
}

test('acceptance 7: a 4000 × 3000 photo is resized on the device, and reaches uploaded', async ({ open }) => {
  const page = await openForm(open);
  await attach(page, { 'photo.jpeg': await canvas(4000, 3000).jpeg().toBuffer() });
  const preview = await button(page, 'Receipt 1').locator('img').elementHandle();
  await expect.poll(() => preview.evaluate((image) => image.naturalWidth)).toBe(1600);
  await button(page, 'Save').click();
  await expect(rows(page).getByRole('img', { name: '1 receipt' })).toBeVisible();
  await expect.poll(receipts).toMatchObject([{ width: 1600, height: 1200, status: 'uploaded' }]);

  await rows(page).click();
  await expect(shown(page)).toContainText('Uploaded');
  await expectAccessible(page);
  await button(page, 'Receipt 1').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Receipt 1' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await button(page, 'Edit').click();
  await button(page, 'Remove receipt 1').click();
  await button(page, 'Save').click();
  await expect.poll(receipts).toEqual([]);
});

test('a rotated photo arrives upright, a transparent one on white, and a broken one is reported', async ({
  open,
}) => {
  const page = await openForm(open);
  await attach(page, {
    'rotated.jpeg': await canvas(2000, 1500).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    'broken.jpeg': Buffer.from('not an image'),
    'clear.png': await canvas(800, 600, '#00000000').png().toBuffer(),
  });
  await expect(page.getByRole('alert')).toContainText('broken.jpeg could not be read');
  await button(page, 'Save').click();
  await expect.poll(receipts).toMatchObject([
    { width: 1200, height: 1600 },
    { width: 800, height: 600 },
  ]);
  const pixels = await sharp((await owner.get(`/receipts/${(await receipts())[1].id}`)).body)
    .raw()
    .toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('a sixth photo is left out, with a note', async ({ open }) => {
  const page = await openForm(open);
  const photo = await canvas(20, 20).jpeg().toBuffer();
  await attach(page, Object.fromEntries([1, 2, 3, 4, 5, 6].map((number) => [`${number}.jpeg`, photo])));
  await expect(shown(page)).toContainText('Receipts · 5 of 5');
  await expect(page.getByRole('alert')).toContainText('the rest were left out');
  await expect(button(page, 'Gallery')).toBeHidden();
});

test('a queued receipt outlasts a reload, shows pending and then failed, and uploads on Retry', async ({
  open,
}) => {
  const page = await openForm(open);
  let obstacle = () => 'The request hangs';
  await page.route('**/receipts', (route) => obstacle(route));
  await attach(page, { 'photo.jpeg': await canvas(200, 100).jpeg().toBuffer() });
  await button(page, 'Save').click();
  await rows(page).click();
  await expect(shown(page)).toContainText('Pending');

  obstacle = (route) => route.fulfill({ status: 413, body: 'Too large for this proxy' });
  await page.reload();
  await expect(shown(page)).toContainText('Failed');
  obstacle = (route) => route.continue();
  await button(page, 'Retry').click();
  await expect(shown(page)).toContainText('Uploaded');
  await expect.poll(receipts).toMatchObject([{ width: 200 }]);
});
