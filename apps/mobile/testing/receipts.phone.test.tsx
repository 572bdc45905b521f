import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import sharp from 'sharp';
import { samplePdf } from '../../../backend/src/testing/pdfs';
import { killApp, openApp, openFund, press, type } from './app';
import { filesIn, pickedPhoto } from './photos';
import * as picker from './stand-ins/image-picker';
import { setNetwork } from './stand-ins/net-info';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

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

test('a PDF opens through the share sheet, waits encrypted, and arrives unchanged', async () => {
  const { person, fund } = await openFund();
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.pdf');
  copy.create({ intermediates: true });
  copy.write(new Uint8Array(samplePdf()));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name: 'invoice.pdf' }] });
  setNetwork(false);
  await press('Add entry');
  await type('Amount', '9');
  await press('Attach a PDF');
  await press('Receipt 1, a PDF');
  await waitFor(() => expect(shareAsync.mock.lastCall?.[1]).toMatchObject({ mimeType: 'application/pdf' }));
  await press('Save');
  await waitFor(() => expect([copy.exists, filesIn(Paths.document).length]).toEqual([false, 1]));
  expect(await filesIn(Paths.document)[0].text()).not.toContain('%PDF');

  setNetwork(true);
  await waitFor(() => expect(filesIn(Paths.document)).toEqual([]));
  const [{ receipts }] = await person.listAll(`/funds/${fund.id}/entries`);
  expect(String(await person.ok('GET', `/receipts/${receipts[0].id}`))).toBe(String(samplePdf()));
});
