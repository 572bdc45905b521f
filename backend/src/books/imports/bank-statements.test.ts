import { expect, test } from 'vitest';
import { duesFund } from '../../testing/dues';
import { importFile, previewOf } from '../../testing/imports';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
const HEADINGS = 'Date,Description,Paid in,Paid out';

async function association() {
  const books = await duesFund(server, ['Flat 1', 'Flat 2', 'Flat 12', 'May']);
  const { owner, fund, ids, setUp } = books;
  await setUp(ids.map((personId) => ({ personId, amount: '85' })));
  async function statusesOf(...lines) {
    const { id } = await previewOf(owner, fund, [HEADINGS, ...lines]);
    return (await owner.listAll(`/imports/${id}/rows`)).map(({ status }) => status);
  }
  return { ...books, statusesOf };
}

test('a payment that names a person is their dues, and is never taken for a neighbour’s', async () => {
  const { owner, fund, ids, pay, read, statusesOf } = await association();
  await pay(ids[1], '85', '2027-01-04');
  const lines = [
    '2027-01-04,FPS FLAT01 SERVICE CHG,85,',
    '2027-01-04,J SMITH FLAT 12,85,',
    '2027-01-06,FPS FLAT 2 SERVICE CHG,85,',
    '2027-01-07,FLAT 1 AND FLAT 2,170,',
    '2027-01-07,INTEREST SINCE MAY,3,',
  ];
  expect(await statusesOf(lines[0])).toEqual(['new']);
  await importFile(owner, fund, [HEADINGS, ...lines], { similar: 'skip' });
  const people = await Promise.all(ids.map((id) => read(id, '2027-01-31')));
  expect(people.map(({ paid }) => paid)).toEqual(['85.00', '85.00', '85.00', '0.00']);
  expect(await statusesOf(...lines)).not.toContain('new');
});

test('equal payments that the bank booked two days late are all recognised', async () => {
  const { owner, fund, statusesOf } = await association();
  for (const date of ['2027-01-01', '2027-01-03'])
    await owner.addEntry(fund, { kind: 'expense', amount: '45', date });
  expect(await statusesOf('2027-01-03,CARD,,45', '2027-01-05,CARD,,45', '2027-01-09,CARD,,45')).toEqual([
    'similar',
    'similar',
    'new',
  ]);
});

test('a cheque is known by its number, weeks after it was written', async () => {
  const { owner, fund, statusesOf } = await association();
  const cheque = { kind: 'expense', amount: '180', date: '2026-11-30' };
  await owner.addEntry(fund, { ...cheque, note: 'Chq 1041' });
  await owner.addEntry(fund, { ...cheque, invoiceNo: '1043' });
  expect(
    await statusesOf(...[1041, 1042, 1043].map((number) => `2027-01-06,CHEQUE NO. 00${number},,180`)),
  ).toEqual(['similar', 'new', 'similar']);
});

test('a new category stays one of expense despite a refund', async () => {
  const { owner, fund, at } = await association();
  await importFile(owner, fund, [
    'Date,Category,Amount',
    '2026-03-02,Insurance,-3120',
    '2026-04-17,Insurance,120',
    '2026-05-01,Fete,-300',
    '2026-05-02,Fete,280',
  ]);
  const categories = await owner.listAll(`${at}/categories`);
  expect(Object.fromEntries(categories.map(({ name, kind }) => [name, kind]))).toMatchObject({
    Insurance: 'expense',
    Fete: 'both',
  });
});
