import { RequestFailure } from '@fundbook/api-client';
import { receiptRoutes } from '@fundbook/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { useSession } from '@/context/session';
import { SERVER, expectBalance, openFund, press, type } from './app';
import { requestedUrls } from './stand-ins/networking';
import { pressBack } from './stand-ins/system';

async function record(kind, amount) {
  await press('Add entry');
  await press(kind, 'radio');
  await type('Amount', amount);
  await press('Save');
}

test('records 500 in and 120.50 out, shows 379.50, and follows another device live', async () => {
  const { person, fund } = await openFund();
  await record('Income', '500');
  await expectBalance('$500.00');
  await record('Expense', '120.50');
  await expectBalance('$379.50');
  await waitFor(async () => expect((await person.ok('GET', `/funds/${fund.id}`)).balance).toBe('379.50'));

  await person.addEntry(fund, { amount: '9.50', beneficiary: 'Bakery' });
  await expectBalance('$370.00');
  await screen.findByText('Bakery');
  expect(requestedUrls.filter((url) => !url.startsWith(SERVER))).toEqual([]);
});

test("going back, by Android's button too, asks before typed input is thrown away", async () => {
  await openFund();
  await press('Add entry');
  await type('Amount', '12');
  if (Platform.OS === 'android') pressBack();
  else act(() => router.back());
  await press('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');

  await press('Cancel');
  await press('Discard');
  await expectBalance('$0.00');
});

test("reads the server's refusal where an image was asked for", async () => {
  await openFund();
  const reading = useSession
    .getState()
    .account.sync.api.download(receiptRoutes.file, { params: { id: crypto.randomUUID() } });
  await expect(reading).rejects.toThrow(RequestFailure);
  await expect(reading).rejects.toMatchObject({ code: 'not_found' });
});
