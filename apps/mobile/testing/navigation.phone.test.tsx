import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';
import { toast } from '@/context/toasts';
import { openFund, press } from './app';

const PHONE = Dimensions.get('window');
const resize = (window) => act(() => Dimensions.set({ window }));
afterEach(() => resize(PHONE));

test('a fund’s tabs lead to its pages and figures, and Back leaves the fund', async () => {
  const { person, fund } = await openFund();
  await person.addEntry(fund, { beneficiary: 'Grocer' });
  await press('More', 'tab');
  await press('Categories');
  await screen.findByRole('heading', { name: 'Categories' });
  await press('Back');
  await screen.findByRole('button', { name: 'Edit fund' });
  await press('Reports', 'tab');
  await press(/^Uncategorised: income/);
  await screen.findByText('1 entry matches');
  await press('Back');
  await screen.findByRole('tab', { name: 'Reports', selected: true });
  await press('Back');
  await press('Settings');
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a tablet shows the entry beside the table', async () => {
  const { person, fund } = await openFund();
  await person.addEntry(fund, { beneficiary: 'Grocer' });
  resize({ ...PHONE, width: 1366, height: 1024, fontScale: 1 });
  await press(/Grocer/);
  await screen.findByRole('button', { name: 'Duplicate' });
  expect(screen.getByTestId('table-head')).toBeOnTheScreen();
  await press('Close');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Duplicate' })).toBeNull());
});

test('a toast stands above the keyboard', async () => {
  await openFund();
  const keyboard = (name) =>
    act(
      () =>
        void DeviceEventEmitter.emit(name, { endCoordinates: { screenY: PHONE.height - 300, height: 300 } }),
    );
  const bottom = () => StyleSheet.flatten(screen.getByTestId('toasts').props.style).bottom;
  act(() => toast('Saved'));
  keyboard('keyboardDidShow');
  expect(bottom()).toBeGreaterThan(300);
  keyboard('keyboardDidHide');
  expect(bottom()).toBeLessThan(150);
});
