import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

export type Append = (text: string) => Promise<void>;

/**
 * Collects text on disk, to be read back at any pace. The file loses its name before anything is written, so
 * nobody else can open it and even a crash leaves nothing behind. Read `body` to its end or destroy it.
 */
export async function spool<T>(fill: (append: Append) => Promise<T>) {
  const path = join(tmpdir(), `fundbook-export-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    const result = await fill((text) => file.appendFile(text));
    const { size } = await file.stat();
    const body: Readable = file.createReadStream({ start: 0 });
    return { result, body, size };
  } catch (error) {
    await file.close();
    throw error;
  }
}
