import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { samplePdf } from '../backend/src/testing/pdfs';
import { rowsIn } from '../backend/src/testing/workbooks';
import { importFile } from '../backend/src/testing/imports';
import { expect, test, today } from './support/fixtures';
import { button, expectAccessible, field, radio, rows, tab } from './support/screens';

let owner, fund;
test.beforeEach(async ({ signUp }) => {
  owner = await signUp();
  fund = await owner.createFund();
});

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  await expect(page.getByRole('dialog')).toBeHidden();
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

async function pickPdf(page, label, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/pdf' });
}

test('a workbook comes first, CSV has a German device’s separators, and both import back', async ({
  open,
  signUp,
}) => {
  await owner.addEntry(fund, { amount: '1250.50', invoiceNo: '00123', note: 'Fuel\n- diesel' });
  const viewer = await owner.admit(fund, await signUp('Bilal'), 'viewer');
  const page = await open(viewer, `/fund/${fund.id}/reports`, { locale: 'de-DE' });
  await button(page, 'Export').click();
  await expect(radio(page, 'Excel (XLSX)')).toBeChecked();
  await expect(button(page, 'Export everything')).toBeHidden();
  const workbook = await download(page, 'Its entries');
  expect(workbook.name).toBe('Home-entries.xlsx');
  expect((await rowsIn(workbook.bytes))[3]).toEqual(expect.arrayContaining([-1250.5, '00123']));

  await button(page, 'Export').click();
  await radio(page, 'CSV').click();
  const csv = await download(page, 'Its entries');
  expect(String(csv.bytes)).toContain('2027-01-05;expense;-1250,50;USD;;;Amina;00123;"Fuel\n- diesel";');
  for (const { bytes } of [workbook, csv])
    expect((await importFile(owner, await owner.createFund(), bytes)).balanceAfter).toBe('-1250.50');
});

test('a PDF is attached offline, opens as a download, and is in the archive', async ({ open }) => {
  const page = await open(owner, `/fund/${fund.id}`);
  await button(page, 'Add entry').first().click();
  await field(page, 'Amount').fill('12');
  await page.context().setOffline(true);
  await pickPdf(page, 'Attach a PDF', 'scan.pdf', samplePdf(5 * 2 ** 20));
  await expect(page.getByRole('alert')).toContainText('scan.pdf is too large');
  await pickPdf(page, 'Camera', 'page.pdf', Buffer.from('<script>alert(1)</script>'));
  await expect(page.getByRole('alert')).toContainText('page.pdf could not be read as a PDF');
  await pickPdf(page, 'Gallery', 'invoice.pdf', samplePdf());
  await expect(button(page, 'Receipt 1, a PDF')).toBeVisible();
  await button(page, 'Save').click();
  await rows(page).click();
  const saved = { name: 'Receipt-1.pdf', bytes: samplePdf() };
  expect(await download(page, 'Receipt 1, a PDF')).toEqual(saved);

  await page.context().setOffline(false);
  await expect
    .poll(() => owner.listAll(`/funds/${fund.id}/entries`))
    .toMatchObject([{ receipts: [{ contentType: 'application/pdf' }] }]);
  await page.reload();
  expect(await download(page, 'Receipt 1, a PDF')).toEqual(saved);
  await expectAccessible(page);

  await page.goto(`/fund/${fund.id}`);
  await tab(page, 'Reports').click();
  await button(page, 'Export').click();
  const refusals = [
    [429, 'rate_limited'],
    [401, 'unauthenticated'],
  ];
  await page.route('**/archive?*', (route) => {
    const [status, code] = refusals.shift() ?? [];
    return status
      ? route.fulfill({ status, json: { error: { code, message: 'Not now.' } } })
      : route.continue();
  });
  await button(page, 'Export everything').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Not now.');
  const archive = await download(page, 'Export everything');
  expect(archive.name).toBe(`Home-everything-${today()}.zip`);
  expect(Buffer.from(unzipSync(archive.bytes)[`receipts/${today()}-1.pdf`])).toEqual(samplePdf());
});
