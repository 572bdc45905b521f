// expo-crypto on Node's AES-GCM. Sealed data is nonce, ciphertext and tag, as on both phones.
import { createCipheriv, createDecipheriv, randomBytes, randomFillSync } from 'node:crypto';

const NONCE = 12;
const TAG = 16;

export const getRandomValues = (array) => randomFillSync(array);

export class AESEncryptionKey {
  constructor(readonly secret: Buffer) {}
  static generate = async () => new AESEncryptionKey(randomBytes(32));
  static import = async (text, encoding) => new AESEncryptionKey(Buffer.from(text, encoding));
  encoded = async (encoding) => this.secret.toString(encoding);
}

export class AESSealedData {
  constructor(readonly content: Uint8Array) {}
  static fromCombined = (bytes) => new AESSealedData(bytes);
  combined = async () => new Uint8Array(this.content);
}

export async function aesEncryptAsync(plain, { secret }) {
  const nonce = randomBytes(NONCE);
  const cipher = createCipheriv('aes-256-gcm', secret, nonce);
  return new AESSealedData(Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ content }, { secret }) {
  const cipher = createDecipheriv('aes-256-gcm', secret, content.subarray(0, NONCE));
  cipher.setAuthTag(content.subarray(-TAG));
  return new Uint8Array(Buffer.concat([cipher.update(content.subarray(NONCE, -TAG)), cipher.final()]));
}
