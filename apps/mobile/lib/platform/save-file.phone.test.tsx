import { File } from 'expo-file-system';
import { downloadAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { forgetSavedFiles, saveFile, saveLargeFile } from './save-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system/legacy', () => ({ downloadAsync: jest.fn() }));

const BYTES = [0xef, 0xbb, 0xbf, 0xd8, 0xb5, 0x2c, 0x35];

async function share(name) {
  await saveFile(name, 'csv', new Uint8Array(BYTES).buffer);
  return new File(shareAsync.mock.lastCall[0]);
}

test('the share sheet gets a CSV file with the same bytes', async () => {
  const file = await share('Home-entries');
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/cache\/exports\/Home-entries\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  );
  expect([...(await file.bytes())]).toEqual(BYTES);
});

test('a file lasts until the next export or sign-out', async () => {
  const first = await share('first');
  await share('second');
  const again = await share('second');
  expect([first.exists, again.exists]).toEqual([false, true]);
  forgetSavedFiles();
  expect(again.exists).toBe(false);
});

test('a large file goes straight to disk, and only a refusal is read back', async () => {
  const answers = [];
  for (const [status, body] of [
    [401, 'no'],
    [200, 'PK'],
  ]) {
    downloadAsync.mockImplementationOnce(async (_url, uri) => {
      new File(uri).write(body);
      return { status, headers: {} };
    });
  }
  await saveLargeFile('Home', 'zip', async (receive) => {
    for (const authorization of ['old', 'new']) answers.push(await receive('/archive', { authorization }));
  });
  expect(answers.map(({ refusal }) => refusal?.length)).toEqual([2, undefined]);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(downloadAsync).toHaveBeenLastCalledWith('/archive', uri, { headers: { authorization: 'new' } });
  expect([await new File(uri).text(), mimeType]).toEqual(['PK', 'application/zip']);
});

test('a share sheet that cannot open is an error', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share is in progress'));
  await expect(share('Home-entries')).rejects.toThrow('Another share is in progress');
});
