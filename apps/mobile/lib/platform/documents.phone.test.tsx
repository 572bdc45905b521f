import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { documentOfText, pickDocument } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a picked file is sent under its own name, and its copy does not stay on the phone', async () => {
  const copy = new File(Paths.cache, 'A1B2.ofx');
  copy.create();
  copy.write('<OFX>');
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri, name: 'March.ofx' }] });
  const file = await pickDocument();
  expect(file.part).toMatchObject({ uri: copy.uri, name: 'March.ofx' });
  file.forget();
  expect(copy.exists).toBe(false);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickDocument()).toBeUndefined();
});

test('pasted cells are sent as a file', async () => {
  documentOfText('an earlier paste', 'Pasted cells');
  const { part } = documentOfText('2027-01-05\tخبز\t-3', 'Pasted cells');
  expect(await new File(part.uri).text()).toBe('2027-01-05\tخبز\t-3');
});
