import type { Services } from '../services';

/** Where images live. Keys are made by the server, never by a user. */
export interface MediaStore {
  /** Durable once it resolves. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
}

export function memoryMediaStore(): MediaStore {
  const files = new Map<string, Buffer>();
  return {
    put: async (key, bytes) => void files.set(key, bytes),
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
