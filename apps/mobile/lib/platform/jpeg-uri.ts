import { fromByteArray } from 'base64-js';

/** Shows an image that was fetched with a token, or decrypted, without writing it anywhere. */
export const jpegUri = (bytes: ArrayBuffer | Uint8Array) =>
  `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`;
