import { screen } from '@testing-library/react-native';
import { newPerson, openApp, press, signIn, type } from './app';

async function record(kind, amount) {
  await press('Add entry');
  await press(kind, 'radio');
  await type('Amount', amount);
  await press('Save');
}

test('signs in, records 500 in and 120.50 out, and shows 379.50', async () => {
  const person = await newPerson();
  const fund = await person.createFund();
  openApp();
  await signIn(person);
  await record('Income', '500');
  await screen.findAllByText('$500.00');
  await record('Expense', '120.50');
  await screen.findAllByText('$379.50');
});
