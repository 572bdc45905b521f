import { expect, test } from './support/fixtures';
import { button, expectAccessible } from './support/screens';

const CASH_BOOK = [
  'Cedar Court cash book',
  'Date;Details;Heading;In;Out;Balance',
  ';Brought forward;;;;100,00',
  '03/04/2026;Flat 2;Dues;50,00;;150,00',
  '05/04/2026;Lamp;Maintenance;;7,50;142,50',
  '06/04/2026;Paint;Maintenance;;tbc;',
].join('\n');

test('a new fund takes an old cash book, after a question and a correction, and gives it back', async ({
  signUp,
  open,
}) => {
  const owner = await signUp();
  const fund = await owner.createFund();
  const page = await open(owner, `/fund/${fund.id}`);
  await button(page, 'Import old books').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await choosing
  ).setFiles({ name: 'دفتر 2026.csv', mimeType: 'text/csv', buffer: Buffer.from(CASH_BOOK) });

  await expect(page.getByRole('group', { name: '1 row cannot be imported' })).toContainText(
    'Line 6: “tbc” is not an amount like the others.',
  );
  await expect(button(page, 'Import 3 entries')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'April 3, 2026').click();
  await button(page, 'Skip it').click();
  await button(page, 'Change how it is read').click();
  await page.getByRole('button', { name: /^Heading/ }).click();
  await page.getByRole('dialog').getByText('Category', { exact: true }).click();
  await expect(page.getByText('New categories')).toBeVisible();
  await expect(page.getByText(/It agrees with the file’s own balance: \$142\.50/)).toBeVisible();
  await button(page, 'Import 3 entries').click();
  await button(page, 'Show the entries').click();
  await expect(page.getByTestId('entry-row').filter({ hasText: 'Lamp', visible: true })).toContainText(
    '142.50',
  );

  const [lamp] = await owner.listAll(`/funds/${fund.id}/entries`);
  expect(lamp).toMatchObject({ date: '2026-04-05', categoryName: 'Maintenance' });
  await owner.ok('PATCH', `/entries/${lamp.id}`, { version: 1, note: 'Hall' });
  await page.goto(`/fund/${fund.id}/activity`);
  await page.getByText('دفتر 2026.csv').click();
  await button(page, 'Undo import').click();
  await expect(page.getByRole('dialog')).toContainText('1 of them has been edited since');
  await button(page.getByRole('dialog'), 'Undo import').click();
  await expect(page.getByText('This import was undone.')).toBeVisible();
  expect((await owner.ok('GET', `/funds/${fund.id}`)).balance).toBe('0.00');
});

test('on a laptop a file can be dropped, and cells pasted', async ({ signUp, open }) => {
  const owner = await signUp();
  const fund = await owner.createFund();
  const page = await open(owner, `/fund/${fund.id}`, { viewport: { width: 1440, height: 900 } });
  await button(page, 'Import').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['%PDF-1.7'], 'statement.pdf'));
    document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
  });
  await expect(page.getByText('Fundbook reads CSV, TSV, XLSX and OFX.')).toBeVisible();
  await page.evaluate(() => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', '14 Mar 2026\tDues\t50\n15 Mar 2026\tLamp\t(7.50)');
    document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await expect(page.getByTestId('balance-after')).toHaveText('$42.50');
  await button(page, 'Leave line 2 out').click();
  await button(page, 'Import 1 entry').click();
  await expect(page.getByText('1 entry was imported.')).toBeVisible();
  expect((await owner.ok('GET', `/funds/${fund.id}`)).balance).toBe('50.00');
});
