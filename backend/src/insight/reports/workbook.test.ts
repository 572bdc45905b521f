import { LIMITS } from '@fundbook/shared';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { serverForTests } from '../../testing/server';
import { rowsIn } from '../../testing/workbooks';

const server = serverForTests();
let owner, fund, at;
beforeEach(async () => {
  owner = await server.signUp();
  fund = await owner.createFund({ name: '=Cedar <Court>' });
  at = `/funds/${fund.id}`;
});

const rowsAt = async (path) => rowsIn(await owner.ok('GET', `${at}/${path}&format=xlsx`));
const xmlOf = (bytes) => strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']);

test('dates are dates, amounts are numbers, and text stays as it was typed', async () => {
  const typed = ['00123', '1/2', '1E5', '12345678901234567890', '=1+1', '</t>&_x0041_', 'صيانة 🏠'];
  for (const invoiceNo of typed)
    await owner.addEntry(fund, { invoiceNo, note: 'Fuel\n- diesel', amount: '999999999999.99' });

  const { body, headers } = await owner.get(`${at}/export?format=xlsx&from=2027-01-01&to=2027-12-31`);
  expect(headers.get('content-type')).toBe(
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  );
  expect(headers.get('content-disposition')).toContain(
    'Cedar-Court-entries-from-2027-01-01-to-2027-12-31.xlsx',
  );
  const [[title], [subtitle], headings, ...rows] = await rowsIn(body);
  expect([title, subtitle]).toEqual(['=Cedar <Court>', 'Entries · Jan 1, 2027 – Dec 31, 2027 · USD']);
  const columns = ['Date', 'Amount', 'Invoice number', 'Note'].map((name) => headings.indexOf(name));
  expect(rows.map((row) => columns.map((column) => row[column]))).toEqual(
    typed.map((text) => [new Date('2027-01-05'), -999999999999.99, text, 'Fuel\n- diesel']),
  );
  expect(xmlOf(body)).toMatch(/<pane ySplit="3"[^>]*state="frozen"/);
  expect(xmlOf(body)).not.toMatch(/<f>|rightToLeft="(1|true)"/);

  const arabic = (await owner.get(`${at}/export?format=xlsx`, { 'accept-language': 'ar' })).body;
  expect((await rowsIn(arabic))[2][0]).toBe('التاريخ');
  expect(xmlOf(arabic)).toMatch(/rightToLeft="(1|true)"/);
});

test('a report has the period before, quantities and prices, and leads from opening to closing', async () => {
  const add = (date, kind, product, qty, unitPrice) =>
    owner.addEntry(fund, { date, kind, lineItems: [{ product, qty, unitPrice }] });
  await add('2026-03-31', 'expense', 'Tea', '1', '2');
  await add('2025-04-01', 'expense', 'Cups', '1', '8');
  await add('2026-04-01', 'expense', 'Tea', '1.5', '2');
  await add('2026-05-01', 'expense', 'Tea', '3', '3');
  await add('2026-06-01', 'income', 'Tea', '400', '0.125');

  const [, [subtitle], ...rows] = await rowsAt(
    'reports?group=product&from=2026-04-01&to=2027-03-31&compare=true',
  );
  expect(subtitle).toBe('By product · Apr 1, 2026 – Mar 31, 2027 · USD · Before: Apr 1, 2025 – Mar 31, 2026');
  expect(rows.slice(1).map((row) => row.filter((cell) => cell !== null))).toEqual([
    ['Tea', 50, 12, 38, 0, 2, -2, 4.5, 2.67, 400, 0.125],
    ['Cups', 0, 0, 0, 0, 8, -8],
    ['Total', 50, 12, 38, 0, 10, -10],
    [],
    ['Opening balance', -10, 0],
    ['Income less expense', 38, -10],
    ['Moved', 0, 0],
    ['Closing balance', 28, -10],
  ]);
});

test('arrears are numbers, with the day since which each is owed', async () => {
  const { id: personId } = await owner.ok('POST', `${at}/people`, { name: '12' });
  await owner.ok('POST', `${at}/charges`, {
    label: 'Levy',
    date: '2026-02-10',
    lines: [{ personId, amount: '200' }],
  });
  const [, [subtitle], , ...rows] = await rowsAt('arrears?today=2026-04-15');
  expect([subtitle, ...rows]).toEqual([
    'Arrears · Apr 15, 2026 · USD',
    ['12', 200, 0, 200, 0, new Date('2026-02-10')],
    ['Total', 200, 0, 200, 0, null],
  ]);
});

test('a sum that a spreadsheet would round is written as text', async () => {
  for (let count = 0; count < 11; count++) await owner.addEntry(fund, { amount: '999999999999.99' });
  expect((await rowsAt('reports?group=category'))[4]).toEqual([
    'Total',
    0,
    '10999999999999.89',
    '-10999999999999.89',
  ]);
});

test.each([
  ['workbookRows', 2],
  ['workbookBytes', 5000],
])('past %s a workbook is refused, and CSV and the archive are not', async (limit, most) => {
  const real = LIMITS[limit];
  onTestFinished(() => void (LIMITS[limit] = real));
  LIMITS[limit] = most;
  for (const day of [1, 2, 3])
    await owner.addEntry(fund, { date: `2027-01-0${day}`, note: 'n'.repeat(2000) });
  expect((await owner.get(`${at}/export?format=xlsx`)).body.error).toEqual({
    code: 'too_large',
    message: expect.stringContaining('Choose fewer dates, or export CSV'),
  });
  expect(await rowsAt('export?from=2027-01-02')).toHaveLength(5);
  const files = unzipSync(await owner.ok('GET', `${at}/archive`));
  expect([strFromU8(files['entries.csv']).match(/^2027/gm).length, files['entries.xlsx']]).toEqual([
    3,
    undefined,
  ]);
});
