import { msg } from '@fundbook/shared';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Refusal } from '../errors';
import type { MediaStore } from './store';

/** Makes the names in a folder durable. Windows has no such call. */
export async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Files are spread over folders by their first two characters, so that no folder grows huge. */
export const mediaPath = (root: string, key: string): string => join(root, key.slice(0, 2), key);

export function directoryMediaStore(root: string): MediaStore {
  return {
    // No temporary name is needed: the database refers to a file only after it is whole.
    async put(key, bytes) {
      const path = mediaPath(root, key);
      try {
        const isNewFolder = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await writeFile(path, bytes, { mode: 0o600, flush: true });
        await flushFolder(dirname(path));
        if (isNewFolder) await flushFolder(root);
      } catch (cause) {
        await rm(path, { force: true }).catch(() => {});
        throw new Refusal('unavailable', msg('The server cannot store images just now. Try again later.'), {
          cause,
        });
      }
    },
    get: (key) =>
      readFile(mediaPath(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw new Refusal('unavailable', msg('The server cannot read images just now. Try again later.'), {
          cause: error,
        });
      }),
    remove: (key) => rm(mediaPath(root, key), { force: true }),
  };
}
