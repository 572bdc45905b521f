import { randomUUID } from 'node:crypto';
import { Refusal } from '../errors';
import type { Services } from '../services';

/** Where images and PDFs live. Keys are made by the server, never by a user. */
export interface MediaStore {
  /** Durable once it resolves. */
  put(key: string, bytes: Buffer): Promise<void>;
  /** The database now refers to the file. */
  confirm(key: string): Promise<void>;
  /** The keys of files that were put before this time and never confirmed. */
  unconfirmedBefore(timeMs: number): Promise<string[]>;
  get(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
}

export function memoryMediaStore(): MediaStore {
  const files = new Map<string, Buffer>();
  return {
    put: async (key, bytes) => void files.set(key, bytes),
    // Nothing here outlasts a kill.
    confirm: async () => {},
    unconfirmedBefore: async () => [],
    get: async (key) => files.get(key),
    remove: async (key) => void files.delete(key),
  };
}

/** Removes images that nothing refers to any more. The change has committed, so a failure is only logged. */
export async function discardImages({ media, log }: Services, keys: string[]): Promise<void> {
  for (const key of keys) {
    await media.remove(key).catch((err: unknown) => log.error({ err, key }, 'could not remove an image'));
  }
}

interface CheckedFile {
  bytes: Buffer;
  ending: 'jpg' | 'pdf';
  width: number;
  height: number;
}

export type StoredFile = Pick<CheckedFile, 'width' | 'height'> & { storageKey: string; sizeBytes: number };

/** Stores a file, then lets `record` refer to it. The file goes again if `record` refuses, or answers with another. */
export async function storeFile<T extends { storageKey: string }>(
  services: Services,
  { bytes, ending, width, height }: CheckedFile,
  record: (file: StoredFile) => Promise<T>,
): Promise<T> {
  const storageKey = `${randomUUID()}.${ending}`;
  await services.media.put(storageKey, bytes);
  try {
    const recorded = await record({ storageKey, width, height, sizeBytes: bytes.length });
    if (recorded.storageKey !== storageKey) await discardImages(services, [storageKey]);
    else await services.media.confirm(storageKey);
    return recorded;
  } catch (error) {
    // After any other failure the commit may have happened, and a spare file is better than a lost one.
    if (error instanceof Refusal) await discardImages(services, [storageKey]);
    throw error;
  }
}
