import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withFormulaGuards, withoutFormulaGuards } from '../../ledger/entry-sheet';
import { serverForTests } from '../../testing/server';

const server = serverForTests();

async function download(person, path) {
  const { status, body, headers } = await person.get(path);
  expect(status).toBe(200);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  return { text: body.toString(), headers, rows: parse(body, { bom: true, columns: true }) };
}

test('a report keeps text as text and amounts as numbers', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  await owner.addEntry(fund, { beneficiary: 'صيانة', kind: 'income', amount: '120.50' });
  await owner.addEntry(fund, { beneficiary: 'Ali, "Jr"', amount: '7' });
  await owner.addEntry(fund, { beneficiary: '=1+1', amount: '5' });
  await owner.addEntry(fund, { amount: '1' });

  const { text } = await download(
    owner,
    `/funds/${fund.id}/reports?group=beneficiary&format=csv&to=2027-12-31`,
  );
  expect(text.split('\r\n')).toEqual([
    '\ufeffBeneficiary,Income,Expense,Net,Currency,From,To,Fund',
    'صيانة,120.50,0.00,120.50,USD,,2027-12-31,Home',
    '"Ali, ""Jr""",0.00,7.00,-7.00,USD,,2027-12-31,Home',
    "'=1+1,0.00,5.00,-5.00,USD,,2027-12-31,Home",
    'None,0.00,1.00,-1.00,USD,,2027-12-31,Home',
    'Total,120.50,13.00,107.50,USD,,2027-12-31,Home',
    '',
  ]);
});

test('an export has every field of each entry, oldest first', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  const bilal = await owner.admit(fund, await server.signUp('Bilal'), 'viewer');
  const later = await owner.addEntry(fund, { kind: 'income', amount: '999999999999.99' });
  const earlier = await owner.addEntry(fund, {
    date: '2026-08-01',
    categoryId: await owner.categoryId(fund, 'Maintenance'),
    memberId: bilal.id,
    beneficiary: 'صيانة',
    invoiceNo: 'A-17',
    note: 'Two lines,\nand a "quote"',
    lineItems: [
      { product: 'Bulb', qty: '2', unitPrice: '15.25' },
      { product: 'Cable', qty: '1', unitPrice: '10' },
    ],
  });

  const { rows } = await download(bilal, `/funds/${fund.id}/export`);
  expect(rows).toEqual([
    {
      Date: '2026-08-01',
      Kind: 'expense',
      Amount: '-40.50',
      Currency: 'USD',
      Category: 'Maintenance',
      Beneficiary: 'صيانة',
      Member: 'Bilal',
      'Invoice number': 'A-17',
      Note: 'Two lines,\nand a "quote"',
      'Line items': 'Bulb: 2 × 15.25 | Cable: 1 × 10.00',
      'Recorded by': 'Amina',
      'Entry ID': earlier.id,
    },
    expect.objectContaining({ Amount: '999999999999.99', Category: '', 'Entry ID': later.id }),
  ]);
});

test('an export takes the filters of the entry list', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  const categoryId = await owner.categoryId(fund, 'Food');
  await owner.addEntry(fund, { note: 'Café', date: '2026-04-30', categoryId });
  await owner.addEntry(fund, { note: 'Dues', date: '2026-05-01', kind: 'income' });
  const gone = await owner.addEntry(fund, { note: 'Mistake' });
  await owner.ok('DELETE', `/entries/${gone.id}?version=1`);

  const notes = async (query) =>
    (await download(owner, `/funds/${fund.id}/export?${query}`)).rows.map((row) => row.Note);
  expect(await notes('')).toEqual(['Café', 'Dues']);
  expect(await notes('from=2026-04-01&to=2026-04-30')).toEqual(['Café']);
  expect(await notes('kind=income')).toEqual(['Dues']);
  expect(await notes('categoryId=none')).toEqual(['Dues']);
  expect(await notes('q=cafe')).toEqual(['Café']);
  expect(await notes('deleted=true')).toEqual(['Mistake']);
  expect(await notes('from=2030-01-01')).toEqual([]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-5.00', "'-5.00"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['＝1+1', "'＝1+1"],
  [' \t=1+1', "'=1+1"],
  ['\u200b =1+1', "'\u200b =1+1"],
])('%j is text in every column that a user can write', async (typed, cell) => {
  const owner = await server.signUp(typed);
  const fund = await owner.createFund();
  const category = await owner.ok('POST', `/funds/${fund.id}/categories`, { name: typed });
  const lineItems = [{ product: typed, qty: '1', unitPrice: '5' }];
  const texts = { beneficiary: typed, invoiceNo: typed, note: typed };
  await owner.addEntry(fund, { ...texts, categoryId: category.id, lineItems });

  const [row] = (await download(owner, `/funds/${fund.id}/export`)).rows;
  for (const column of ['Category', 'Beneficiary', 'Member', 'Invoice number', 'Note', 'Recorded by'])
    expect(row[column]).toBe(cell);
  expect(row).toMatchObject({ Amount: '-5.00', 'Line items': `${cell}: 1 × 5.00` });
  for (const group of ['category', 'beneficiary', 'member', 'product']) {
    const { rows } = await download(owner, `/funds/${fund.id}/reports?group=${group}&format=csv`);
    expect(Object.values(rows[0]).slice(0, 4)).toEqual([cell, '0.00', '5.00', '-5.00']);
  }
});

test.each([
  ['Fuel\n- diesel (20 l)\n+44 7700 900123; @Ali paid, -5 off', undefined],
  ['a;=1+1;"=2+2,=3\n=4', `a;'=1+1;'"=2+2,'=3\n'=4`],
  ['a;\t@SUM(A1)\n+3; b - c', `a;'\t@SUM(A1)\n'+3; b - c`],
  ["a\n-2+cmd|' /C calc'!A0", "a\n'-2+cmd|' /C calc'!A0"],
  ['a;-1&', "a;'-1&"],
])('inside %j, only what a spreadsheet with the other separator could run is guarded', async (note, cell) => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  await owner.addEntry(fund, { note });
  expect((await download(owner, `/funds/${fund.id}/export`)).rows[0].Note).toBe(cell ?? note);
});

test('taking the guards off gives back any text', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...`'"=-+@;,\n |(a`), maxLength: 12 });
  const property = fc.property(anyText, (text) => withoutFormulaGuards(withFormulaGuards(text)) === text);
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

test('decimal commas come with semicolons, in numbers and never in text', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  await owner.addEntry(fund, {
    invoiceNo: '1.5',
    lineItems: [{ product: 'Oil; 1.5 l', qty: '2.5', unitPrice: '500.2' }],
  });
  const line = async (path) => String(await owner.ok('GET', `/funds/${fund.id}/${path}`)).split('\r\n')[1];
  expect(await line('export?decimalMark=,')).toMatch(
    /^2027-01-05;expense;-1250,50;USD;;;Amina;1\.5;;"Oil; 1\.5 l/,
  );
  expect(await line('export?delimiter=;')).toMatch(/^2027-01-05;expense;-1250\.50;/);
  expect(await line('reports?group=product&format=csv&decimalMark=,')).toBe(
    '"Oil; 1.5 l";0,00;1250,50;-1250,50;2,5;500,20;;;USD;;;Home',
  );
});

test.each([
  ['Home', 'Home', 'Home'],
  ['a"; filename="../b.exe', 'a-filename-b-exe', 'a-filename-b-exe'],
  ['صيانة', '_____', 'صيانة'],
  ['🏠', 'Fund', 'Fund'],
])('a fund named %j names its files safely', async (name, plain, full) => {
  const owner = await server.signUp();
  const fund = await owner.createFund({ name });
  for (const [path, ending] of [
    ['export', 'entries'],
    ['reports?format=csv&to=2026-04-30', 'by-category-to-2026-04-30'],
  ]) {
    const { headers } = await download(owner, `/funds/${fund.id}/${path}`);
    expect(headers.get('content-disposition')).toBe(
      `attachment; filename="${plain}-${ending}.csv"; filename*=UTF-8''${encodeURIComponent(full)}-${ending}.csv`,
    );
  }
});

test('a refusal is an ordinary JSON error', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const { id } = await owner.createFund();
  for (const path of [`/funds/${id}/export?`, `/funds/${id}/reports?format=csv&`]) {
    expect((await stranger.get(path)).body.error.code).toBe('not_found');
    expect((await owner.get(`${path}from=2027-02-01&to=2027-01-01`)).body.error.fields).toHaveProperty('to');
  }
  expect((await owner.get(`/funds/${id}/reports?format=ods`)).body.error.fields).toHaveProperty('format');
});
