import { msg } from '@fundbook/shared';
import { mkdir, open, readFile, readdir, rm, stat, writeFile } from 'node:fs/promises';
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
  /** Holds an empty file for each key that is not confirmed yet. */
  const marks = join(root, '.unconfirmed');
  const confirm = (key: string) => rm(join(marks, key), { force: true });
  const remove = (key: string) => rm(mediaPath(root, key), { force: true }).then(() => confirm(key));
  return {
    // No temporary name is needed: the database refers to a file only after it is whole.
    async put(key, bytes) {
      const path = mediaPath(root, key);
      try {
        await mkdir(marks, { recursive: true, mode: 0o700 });
        await writeFile(join(marks, key), '', { mode: 0o600 });
        const isNewFolder = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await writeFile(path, bytes, { mode: 0o600, flush: true });
        await flushFolder(dirname(path));
        if (isNewFolder) await flushFolder(root);
      } catch (cause) {
        await remove(key).catch(() => {});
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
    remove,
    confirm,
    async unconfirmedBefore(timeMs) {
      const keys = [];
      for (const key of await readdir(marks).catch(() => [])) {
        const mark = await stat(join(marks, key)).catch(() => undefined);
        if (mark && mark.mtimeMs < timeMs) keys.push(key);
      }
      return keys;
    },
  };
}
