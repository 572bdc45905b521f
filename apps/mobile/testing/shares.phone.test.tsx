import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { openFund, press, type } from './app';

test('splits an expense with someone who has no account, and settles it', async () => {
  const { person, fund } = await openFund();
  await person.ok('POST', `/funds/${fund.id}/people`, { name: 'Ben' });
  await press('Add entry');
  await type('Amount', '50');
  await press('Split');
  await press('Save');
  await screen.findByText('You are owed $25.00');
  await press('Settle up');
  await waitFor(() => expect(screen.getByRole('button', { name: /^Record/ })).toBeEnabled());
  await press(/^Record/);
  await press('Save');
  await screen.findByText('Everyone is settled up.');
});

test("selects by a long press, which Android's Back undoes, and deletes", async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const { person, fund } = await openFund();
  await person.addEntry(fund);
  fireEvent(await screen.findByTestId('entry-row'), 'longPress');
  await screen.findByText('1 selected');
  if (Platform.OS === 'android') {
    act(() => void expect(listening.mock.lastCall[1]()).toBe(true));
    expect(screen.queryByText('1 selected')).toBeNull();
    fireEvent(screen.getByTestId('entry-row'), 'longPress');
  }
  await press('Delete');
  await screen.findByText('1 entry deleted');
});
