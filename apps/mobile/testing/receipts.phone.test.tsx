import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import sharp from 'sharp';
import { killApp, openApp, openFund, press, type } from './app';
import { filesIn, pickedPhoto } from './photos';
import * as picker from './stand-ins/image-picker';
import { setNetwork } from './stand-ins/net-info';

test('the camera asks on first need and a refusal leads to the settings; the gallery never asks, and takes HEIC', async () => {
  const note = /not allowed to use the camera/;
  const { person, fund } = await openFund();
  await press('Add entry');
  await type('Amount', '8');
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  picker.requestCameraPermissionsAsync.mockResolvedValueOnce(picker.DENIED);
  await press('Camera');
  await screen.findByText(note);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  const heic = await pickedPhoto({ width: 200, height: 150, format: 'heic' });
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [heic] });
  await press('Gallery');
  await screen.findByRole('button', { name: 'Remove receipt 1' });
  expect(screen.queryByText(note)).toBeNull();
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  picker.launchCameraAsync.mockRejectedValueOnce(picker.STORAGE_REFUSED);
  await press('Camera');
  await screen.findByText(note);

  await press('Save');
  await waitFor(async () =>
    expect(await person.listAll(`/funds/${fund.id}/entries`)).toMatchObject([
      { receipts: [{ status: 'uploaded', width: 200, height: 150 }] },
    ]),
  );
});

test('a photo taken offline waits encrypted, and reaches the server after a restart', async () => {
  const { person, fund } = await openFund();
  setNetwork(false);
  await press('Add entry');
  await type('Amount', '120.50');
  picker.launchCameraAsync.mockResolvedValueOnce({ canceled: false, assets: [await pickedPhoto()] });
  await press('Camera');
  await screen.findByRole('button', { name: 'Remove receipt 1' });
  await press('Save');
  await screen.findAllByText(/Offline – will sync/);
  await waitFor(() => expect(filesIn(Paths.cache)).toEqual([]));
  expect(filesIn(Paths.document)).toHaveLength(1);

  await killApp();
  setNetwork(true);
  openApp();
  await waitFor(() => expect(filesIn(Paths.document)).toEqual([]));
  const [entry, ...others] = await person.listAll(`/funds/${fund.id}/entries`);
  expect(others).toEqual([]);
  expect(entry).toMatchObject({ amount: '120.50', receipts: [{ status: 'uploaded' }] });
  const image = await person.ok('GET', `/receipts/${entry.receipts[0].id}`);
  expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 });
});
