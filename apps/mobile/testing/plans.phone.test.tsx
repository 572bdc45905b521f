import { waitFor } from '@testing-library/react-native';
import { expectBalance, openFund, press, type } from './app';

test('a bill waits outside the balance until Record is pressed', async () => {
  const { person, fund } = await openFund();
  const waiting = () => person.listAll(`/funds/${fund.id}/upcoming`);
  await press('Add entry');
  await type('Amount', '45');
  await press('Not paid yet', 'checkbox');
  await press('Save');
  await expectBalance('$0.00');
  expect(await waiting()).toMatchObject([{ amount: '45.00' }]);

  await press('Record');
  await expectBalance('−$45.00');
  await waitFor(async () => expect(await waiting()).toEqual([]));
});
