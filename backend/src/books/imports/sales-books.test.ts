import { expect, test } from 'vitest';
import { importFile, previewOf } from '../../testing/imports';
import { serverForTests } from '../../testing/server';

const server = serverForTests();

test('a list of sales gives the report by product, and adds nothing the second time', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund();
  const sales = [
    'Date,Item,Qty,Price,Total',
    '2027-01-04,Sourdough,3,4.20,12.60',
    '2027-01-04,Cheddar,0.375,18.00,6.75',
    '2027-01-05,Sourdough,3,4.20,10.00',
    '2027-01-05,Paper bag,"1,300",0.08,100.00',
    '2027-01-06,Sourdough,-1,4.20,-4.20',
  ];
  await importFile(owner, fund, sales);
  const { rows } = await owner.ok('GET', `/funds/${fund.id}/reports?group=product`);
  expect(rows).toMatchObject([
    { label: 'Paper bag', income: '100.00', incomeQty: '1300' },
    { label: 'Sourdough', income: '22.60', incomeQty: '6', expense: '4.20', expenseQty: '1' },
    { label: 'Cheddar', income: '6.75', incomeQty: '0.375' },
  ]);
  expect((await previewOf(owner, fund, sales)).adding.count).toBe(0);
});

test('a price beside a quantity is not taken for the total unasked', async () => {
  const owner = await server.signUp();
  const sales = ['Date,Product,Quantity,Price', '2027-01-04,Sourdough,3,4.20', '2027-01-05,Rye,2,-3.00'];
  const { questions } = await previewOf(owner, await owner.createFund(), sales);
  expect(questions.map(({ about }) => about)).toEqual(['columns']);
});
