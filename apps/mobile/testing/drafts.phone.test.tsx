import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { deleteAccount, useSession } from '@/context/session';
import { killApp, openApp, openFund, press, type } from './app';
import { filesIn, pickedPhoto } from './photos';
import * as picker from './stand-ins/image-picker';

async function storedDrafts() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('.draft.'));
  return (await AsyncStorage.multiGet(keys)).map(([, json]) => JSON.parse(json));
}

async function beginEntryWithPhoto() {
  const opened = await openFund();
  await press('Add entry');
  await type('Amount', '86.40');
  picker.launchCameraAsync.mockResolvedValueOnce({ canceled: false, assets: [await pickedPhoto()] });
  await press('Camera');
  await waitFor(async () => expect(await storedDrafts()).toMatchObject([{ photoIds: [expect.any(String)] }]));
  return opened;
}

test('a draft and its photo outlast the app being killed, and go once the entry is saved', async () => {
  const { person, fund } = await beginEntryWithPhoto();
  await killApp();
  expect(filesIn(Paths.cache)).toEqual([]);

  openApp();
  await press('Continue');
  await screen.findByRole('button', { name: 'Remove receipt 1' });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('86.40');
  await press('Save');
  await waitFor(async () =>
    expect(await person.listAll(`/funds/${fund.id}/entries`)).toMatchObject([
      { amount: '86.40', receipts: [{ status: 'uploaded', width: 1600 }] },
    ]),
  );
  await waitFor(() => expect([...filesIn(Paths.document), ...filesIn(Paths.cache)]).toEqual([]));
  expect(await storedDrafts()).toEqual([]);
});

test('a draft and its photo go with the account', async () => {
  await beginEntryWithPhoto();
  await deleteAccount(useSession.getState().account.sync.api);
  expect(await storedDrafts()).toEqual([]);
  expect(filesIn(Paths.document)).toEqual([]);
});
