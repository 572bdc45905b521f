import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { StringDecoder } from 'node:string_decoder';
import { Overflow, isDiskFull } from './overflow';

export type Append = (text: string) => Promise<void>;

/** Through one buffer: a file stream makes a new one for each read, and tens of megabytes of them pile up. */
async function* contentOf(file: FileHandle, overflow: Overflow): AsyncGenerator<string | Buffer> {
  const buffer = Buffer.alloc(64 * 1024);
  const decoder = new StringDecoder();
  for (let position = 0; ;) {
    const { bytesRead } = await file.read({ buffer, position });
    if (bytesRead === 0) return yield* overflow.read();
    position += bytesRead;
    yield decoder.write(buffer.subarray(0, bytesRead));
  }
}

/**
 * Collects text on disk, to be read back at any pace. The file loses its name before anything is written, so
 * nobody else can open it and even a crash leaves nothing behind. Read `body` to its end or destroy it.
 */
export async function spool<T>(fill: (append: Append) => Promise<T>) {
  const path = join(tmpdir(), `fundbook-export-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  const overflow = new Overflow();
  let onDisk = 0;
  const append: Append = async (text) => {
    if (overflow.size > 0) return overflow.add(text);
    try {
      await file.appendFile(text);
      onDisk += Buffer.byteLength(text);
    } catch (error) {
      if (!isDiskFull(error)) throw error;
      await file.truncate(onDisk);
      await overflow.add(text);
    }
  };
  const close = () => file.close().finally(() => overflow.free());
  try {
    await unlink(path);
    const result = await fill(append);
    const body = Readable.from(contentOf(file, overflow), { highWaterMark: 1 });
    body.once('close', () => void close().catch(() => {}));
    return { result, body, size: onDisk + overflow.size };
  } catch (error) {
    await close();
    throw error;
  }
}
