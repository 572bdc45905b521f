import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { forgetSavedFiles, saveCsv } from './save-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const BYTES = [0xef, 0xbb, 0xbf, 0xd8, 0xb5, 0x2c, 0x35];

async function share(name) {
  await saveCsv(name, new Uint8Array(BYTES).buffer);
  return new File(shareAsync.mock.lastCall[0]);
}

test('the share sheet gets a CSV file with the same bytes', async () => {
  const file = await share('Home-entries.csv');
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/cache\/exports\/Home-entries\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  );
  expect([...(await file.bytes())]).toEqual(BYTES);
});

test('a file lasts until the next export or sign-out', async () => {
  const first = await share('first.csv');
  await share('second.csv');
  const again = await share('second.csv');
  expect([first.exists, again.exists]).toEqual([false, true]);
  forgetSavedFiles();
  expect(again.exists).toBe(false);
});

test('a share sheet that cannot open is an error', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share is in progress'));
  await expect(share('Home-entries.csv')).rejects.toThrow('Another share is in progress');
});
