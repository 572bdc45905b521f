import { loadCatalogue } from '@fundbook/shared';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { beforeAll, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readFile } from './testing/read-file';

beforeAll(() => loadCatalogue('ar'));

const BOTH = ['2026-03-14 +1250.00 Dues', '2026-03-15 -12.50 Café'];

// prettier-ignore
test.each([
  ['one signed column', 'Date,Description,Amount\n2026-03-14,Dues,1250\n2026-03-15,Café,-12.5'],
  ['no headings, and a running balance first', '14/03/26,1350.00,1250.00,Dues\n15/03/26,1337.50,-12.50,Café'],
  ['no headings, and two columns that a balance tells apart', '14.03.2026;Dues;1250;;1250\n15.03.2026;Café;;12,5;1237,5'],
  ['a bank’s lines above, and a total below', 'Konto;DE02 1203\nKontostand am;15.03.2026;1.237,50\n\nBuchungstag;Wertstellung;Empfänger;Soll;Haben;Saldo\n14.03.26;16.03.26;Dues;0,00;1.250,00;1.250,00\n15.03.26;16.03.26;Café;-12,50;0,00;1.237,50\nSumme;;;-12,50;1.250,00'],
  ['pasted cells with month names', 'When\tWhat\tIn\tOut\nSat, Mar 14th, 2026\tDues\t€1,250.00\t-\n15 mars 2026\tCafé\t-\t12.50 €\n\t\t1,250.00\t12.50'],
  ['brackets and times', 'Posted,Payee,Net\n3/14/2026 11:59 PM,Dues,"1,250.00"\n3/15/2026 00:05:00,Café,(12.50)'],
  ['a minus behind', "Datum|Text|Betrag\n20260314|Dues|1'250.--\n20260315|Café|12.50-"],
  ['CR alone', 'Date,Details,Amount\n14-MAR-26,Dues,1250.00 CR\n15-MAR-26,Café,12.50'],
  ['a kind beside the amount', 'Datum;Naam;Af Bij;Bedrag (EUR)\n2026-03-14T23:30:00-05:00;Dues;Bij;1250,00\n2026-03-15T00:10:00Z;Café;Af;12,50'],
  ['Arabic headings and digits', 'التاريخ,البيان,مدين,دائن\n١٤/٠٣/٢٠٢٦,Dues,,١٬٢٥٠\n١٥ آذار ٢٠٢٦,Café,١٢٫٥٠,'],
  ['day numbers and float noise', 'Date,Payee,Amount\n46095,Dues,1249.9999999999998\n46096.5,Café,-12.500000000000002'],
  ['headings again, and a payment that failed', 'Date,Payee,Amount,Status\n2026-03-14,Dues,1250,Done\nDate,Payee,Amount,Status\n2026-03-15,Café,-12.50,Declined\n2026-03-15,Café,-12.50,Done'],
  ['what was paid abroad beside what it cost', 'Date,Payee,Original amount,Currency,Amount (EUR)\n2026-03-14,Dues,,,1250\n2026-03-15,Café,-14.00,USD,-12.50'],
  ['a card that marks only credits, with one payment pending', 'Pending,Taxi,€9.00,\n14-Mar-2026,Dues,"€1,250.00",CR\n15-Mar-2026,Café,€12.50,'],
  ['a plus alone', '14 Mar 2026,Dues,+ 1250\n15 Mar 2026,Café,12.50\nEnd,of,statement'],
  ['the account’s own name beside the other party’s', 'Naam;Datum;Originalbetrag;Buchungsbetrag;Naam tegenpartij\nOur club;14.03.26;1400;1250;Dues\nOur club;15.03.26;-14;-12,5;Café'],
  ['no headings, and the balance before and after', '20260314\t0,00\t1250,00\t1250,00\tDues\n20260315\t1250,00\t1237,50\t-12,50\tCafé'],
  ['spaces after commas', 'Date, Payee, Amount\r2026-03-14, "Dues", "1,250.00"\r2026-03-15, Café, -12.50\r'],
])('%s', async (_, file) => {
  expect(await readFile(file)).toMatchObject({ entries: BOTH, faults: [], doubts: [] });
});

test.each(['utf-8', 'utf-16le', 'utf-16be', 'windows-1252'])('text in %s', async (encoding) => {
  const text = 'Date;Libellé;Débit;Crédit\r\n14/03/2026;Dues;;1 250,00\r\n15/03/2026;Café;12,50;\r\n';
  expect((await readFile(iconv.encode(text, encoding, { addBOM: true }))).entries).toEqual(BOTH);
});

test('a workbook is read past its cover, with its dates and computed amounts', async () => {
  const day = (text) => ({ value: new Date(text), type: Date, format: 'mm/dd/yyyy' });
  const data = [
    ['Cash book'],
    [],
    ['Date', 'Item', 'Amount'],
    [day('2026-03-04'), 'Noise', 0.1 + 0.2],
    [day('2026-03-05'), 'Third', -100 / 3],
    [day('2026-03-06'), 'Fils', 1.255],
  ];
  const file = await writeWorkbook([
    { sheet: 'Cover', data: [['Our books'], ['2026']] },
    { sheet: 'March', data },
  ]).toBuffer();
  expect(await readFile(file)).toMatchObject({
    entries: ['2026-03-04 +0.30 Noise', '2026-03-05 -33.33 Third'],
    faults: ['6 tooFine'],
    doubts: [],
  });
  await expect(readFile(file, { sheet: 'April' })).rejects.toThrow('noSuchSheet');
});

test('OFX, with open or closed fields, on one line or many', async () => {
  const open =
    'OFXHEADER:100\n\n<OFX><STMTRS><CURDEF>EUR\n<STMTTRN><DTPOSTED>20260314230000[-5:EST]\n<TRNAMT>1250,000\n<FITID>1\n<MEMO>\n<NAME>Dues</STMTTRN>\n';
  const closed =
    '<STMTTRN><DTPOSTED>20260315</DTPOSTED><TRNAMT>-12.50</TRNAMT><FITID>1</FITID><NAME><![CDATA[Caf]]>&#233;</NAME></STMTTRN></STMTRS></OFX>';
  expect((await readFile(open + closed)).entries).toEqual(BOTH);
  expect((await readFile((open + closed).replace('EUR', 'USD'))).faults).toEqual([
    '4 otherCurrency',
    '9 otherCurrency',
  ]);
});

// prettier-ignore
test.each([
  ['dateOrder', 'Date,Amount\n03/04/2026,-5\n05/04/2026,7', { dateOrder: 'mdy' }, '2026-03-04 -5.00'],
  ['dateOrder', 'Date,Amount\n26-03-14,-5\n26-04-02,7', { dateOrder: 'ymd' }, '2026-03-14 -5.00'],
  ['decimalMark', 'Date,Amount\n2026-03-04,-1.250\n2026-03-05,7', { decimalMark: ',' }, '2026-03-04 -1250.00'],
  ['positiveIs', 'Date,Amount\n2026-03-04,5\n2026-03-05,7', { positiveIs: 'income' }, '2026-03-04 +5.00'],
  ['guessedMoney', '2026-03-04,5.00,\n2026-03-05,,7.00', { columns: { income: 1, expense: 2 } }, '2026-03-04 +5.00'],
  ['noDateColumn', 'Payee,Amount\nShop,-5\nShop,7', undefined, undefined],
])('where the file does not decide %s, it is asked', async (doubt, file, answer, first) => {
  expect((await readFile(file)).doubts).toEqual([doubt]);
  if (answer) expect(await readFile(file, answer)).toMatchObject({ doubts: [], entries: [first, expect.anything()] });
});

test('a row that cannot be read names its line and its cause, and takes no other row with it', async () => {
  const { entries, faults } = await readFile(
    [
      'Date,Payee,Amount',
      '13/03/2026,"Two\nlines",-1.00',
      '14/03/2026,"Joe\'s" Diner,-2.00',
      '31/02/2026,Total Fuel,-3.00',
      '15/03/2026,Total Fuel,-4.00',
      ...['abc', '', '$5.00', '5k', '1,250.00', '"1,25"', '1e3', '9999999999999'].map(
        (amount) => `16/03/2026,Shop,${amount}`,
      ),
      ',Shop,-6.00',
    ].join('\n'),
  );
  expect(entries).toEqual([
    '2026-03-13 -1.00 Two lines',
    '2026-03-14 -2.00 "Joe\'s" Diner',
    '2026-03-15 -4.00 Total Fuel',
  ]);
  expect(faults.join()).toBe(
    '5 badDate,7 badAmount,8 noAmount,9 otherCurrency,10 badAmount,11 extraCells,12 badAmount,13 badAmount,14 tooLarge,15 noDate',
  );
});

test('income that cannot be read, or is missing where the balance moves, is never passed over', async () => {
  const file =
    'Date,Income,Expense,Balance\n2026-03-01,1.25E+03,,1250\n2026-03-02,,10,1240\n2026-03-03,,,1240\n2026-03-04,,,1300';
  expect((await readFile(file)).faults).toEqual(['2 badAmount', '5 noAmount']);
});

test('a minus among plain expenses is a refund, and both columns filled is a fault', async () => {
  const file = 'Date,Income,Expense\n2026-03-01,,10\n2026-03-02,,20\n2026-03-03,,-5\n2026-03-04,1,2';
  expect(await readFile(file)).toMatchObject({
    entries: ['2026-03-01 -10.00', '2026-03-02 -20.00', '2026-03-03 +5.00'],
    faults: ['5 twoAmounts'],
  });
});

test.each([
  ['empty', ' \n\n'],
  ['empty', 'Date,Amount\n'],
  ['otherFormat', '%PDF-1.7\n'],
  ['oldWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['damaged', zipSync({ 'notes.txt': new Uint8Array(9) })],
  ['tooManyColumns', 'a,'.repeat(201)],
  ['tooManyRows', '2026-03-04,-5\n'.repeat(100_001)],
])('a file is refused as %s', async (fault, file) => {
  await expect(readFile(file)).rejects.toThrow(fault);
});
