import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { ImageVault } from './device';
import { keychain } from './keychain';
import { UPLOADS_FOLDER, dropPhotoCopy } from './photo-copies';

const KEY_NAME = 'fundbook.receipt-key';
let key: Promise<AESEncryptionKey> | undefined;

async function loadOrMakeKey(): Promise<AESEncryptionKey> {
  const stored = await keychain.get(KEY_NAME);
  if (stored) return AESEncryptionKey.import(stored, 'base64');
  const made = await AESEncryptionKey.generate();
  await keychain.set(KEY_NAME, await made.encoded('base64'));
  return made;
}

/** Shared, so that images kept together cannot each make a key. */
function vaultKey(): Promise<AESEncryptionKey> {
  key ??= loadOrMakeKey();
  key.catch(() => (key = undefined));
  return key;
}

/** In the documents folder, which the system never purges. */
const sealedFile = (id: string) => new File(Paths.document, 'queued-receipts', id);

async function unseal(id: string): Promise<Uint8Array> {
  return aesDecryptAsync(AESSealedData.fromCombined(await sealedFile(id).bytes()), await vaultKey());
}

/** Answers the URI of a decrypted copy. Drop it after use. */
export async function plainCopyOf(id: string): Promise<string> {
  const bytes = await unseal(id);
  const plain = new File(Paths.cache, UPLOADS_FOLDER, `${id}.jpg`);
  plain.create({ intermediates: true, overwrite: true });
  plain.write(bytes);
  return plain.uri;
}

export const imageVault: ImageVault = {
  async keep(id, uri) {
    const sealed = await aesEncryptAsync(await new File(uri).bytes(), await vaultKey());
    const file = sealedFile(id);
    file.create({ intermediates: true, overwrite: true });
    file.write(await sealed.combined());
  },

  async upload(id, send) {
    // React Native uploads only from a file, so a plain copy lasts as long as the request.
    const uri = await plainCopyOf(id);
    try {
      // The server tells a file's kind from its bytes.
      return await send({ uri, name: 'receipt', type: 'application/octet-stream' });
    } finally {
      dropPhotoCopy(uri);
    }
  },

  read: unseal,

  async discard(id) {
    const file = sealedFile(id);
    if (file.exists) file.delete();
  },
};
