import { isPdf, msg } from '@fundbook/shared';
import { Refusal } from '../errors';
import type { Caller } from '../services';
import { storeImage } from './images';
import { storeFile, type StoredFile } from './store';

/** A PDF is kept byte for byte, since it may be signed, and the server never opens it. It has no size in pixels. */
export async function storeImageOrPdf<T extends { storageKey: string }>(
  caller: Caller,
  bytes: Buffer,
  record: (file: StoredFile) => Promise<T>,
): Promise<T> {
  if (!isPdf(bytes)) return storeImage(caller, bytes, record);
  if (!bytes.includes('%%EOF'))
    throw new Refusal('unsupported_type', msg('This PDF is incomplete. Save or download it again.'));
  return storeFile(caller, { bytes, ending: 'pdf', width: 0, height: 0 }, record);
}
