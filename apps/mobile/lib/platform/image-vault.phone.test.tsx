import { Directory, File, Paths } from 'expo-file-system';
import { emptyCache, filesIn, pickedPhoto } from '@/testing/photos';
import { secrets, setItemAsync } from '@/testing/stand-ins/secure-store';
import { dropLeftPhotoCopies, dropPhotoCopy, dropPickerCopies } from './photo-copies';

/** The vault after a start of the app: what is stored remains, and nothing in memory does. */
function startVault() {
  const lasting = {
    'expo-file-system': require('expo-file-system'),
    'expo-secure-store': require('expo-secure-store'),
  };
  let vault;
  jest.isolateModules(() => {
    for (const [name, module] of Object.entries(lasting)) jest.doMock(name, () => module);
    vault = require('./image-vault').imageVault;
  });
  return vault;
}

const contentOf = async ({ uri }) => Buffer.from(await new File(uri).bytes());
const sealed = (id) => new File(Paths.document, 'queued-receipts', id);
const smallPhoto = () => pickedPhoto({ width: 40, height: 30 });

beforeEach(() => {
  secrets.clear();
  setItemAsync.mockClear();
  emptyCache();
});

test('keeps an image encrypted, through an emptied cache and a restart', async () => {
  const photo = await smallPhoto();
  const plain = await contentOf(photo);
  await startVault().keep('a', photo.uri);
  expect((await contentOf(sealed('a'))).includes(plain.subarray(0, 16))).toBe(false);

  emptyCache();
  const vault = startVault();
  expect(await vault.upload('a', contentOf)).toEqual(plain);
  expect(Buffer.from(await vault.read('a'))).toEqual(plain);
});

test('makes its key once, also for images kept together', async () => {
  const { uri } = await smallPhoto();
  const vault = startVault();
  await Promise.all(['a', 'b', 'c'].map((id) => vault.keep(id, uri)));
  await startVault().keep('d', uri);
  expect(setItemAsync).toHaveBeenCalledTimes(1);
  expect(Buffer.from(secrets.get('fundbook.receipt-key'), 'base64')).toHaveLength(32);
});

test('never encrypts with a key that could not be stored', async () => {
  const photo = await smallPhoto();
  const vault = startVault();
  setItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
  await expect(vault.keep('a', photo.uri)).rejects.toThrow('locked');
  await vault.keep('a', photo.uri);
  expect(await startVault().upload('a', contentOf)).toEqual(await contentOf(photo));
});

test('leaves no plain copy after a failed upload, and nothing after a discard', async () => {
  const vault = startVault();
  await vault.keep('a', (await smallPhoto()).uri);
  emptyCache();
  await expect(vault.upload('a', () => Promise.reject(new Error('Offline')))).rejects.toThrow('Offline');
  expect(filesIn(Paths.cache)).toEqual([]);
  expect(sealed('a').exists).toBe(true);
  await vault.discard('a');
  await vault.discard('a');
  expect(sealed('a').exists).toBe(false);
});

test('drops the plain copies that an ended app left behind', async () => {
  const vault = startVault();
  const picked = await smallPhoto();
  await vault.keep('a', picked.uri);
  await new Promise((isSending) => vault.upload('a', () => new Promise(isSending)));
  expect(filesIn(Paths.cache)).toHaveLength(2);
  dropLeftPhotoCopies();
  // The picker's wait until the app knows whether one is a photo taken while it was ended.
  expect(filesIn(Paths.cache).map(({ uri }) => uri)).toEqual([picked.uri]);
  dropPickerCopies({ except: [] });
  expect(filesIn(Paths.cache)).toEqual([]);
  expect(sealed('a').exists).toBe(true);
});

test('never deletes a photo outside the cache', () => {
  const own = new File(new Directory(Paths.document, 'Pictures'), 'holiday.jpg');
  own.create({ intermediates: true });
  dropPhotoCopy(own.uri);
  expect(own.exists).toBe(true);
});
