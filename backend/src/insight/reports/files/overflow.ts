import { msg } from '@fundbook/shared';
import { promisify } from 'node:util';
import { deflateRaw, inflateRaw } from 'node:zlib';
import { Refusal } from '../../../common/errors';

/** Room for about two million entries. */
const MOST_BYTES_IN_ALL = 100 * 2 ** 20;
let bytesInAll = 0;

export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && /^E(NOSPC|DQUOT|FBIG)$/.test(String(error.code));

/** The part of an export that a full disk has no room for, compressed in memory. */
export class Overflow {
  private readonly pieces: Buffer[] = [];
  /** Before compression. */
  size = 0;

  async add(content: string | Uint8Array): Promise<void> {
    if (bytesInAll > MOST_BYTES_IN_ALL) {
      throw new Refusal(
        'unavailable',
        msg(
          'The server’s disk is full, and this export is too large to make without it. Choose a shorter range.',
        ),
      );
    }
    // A copy, because zlib answers a part of a much larger buffer.
    const piece = Buffer.from(await promisify(deflateRaw)(content));
    this.pieces.push(piece);
    this.size += Buffer.byteLength(content);
    bytesInAll += piece.length;
  }

  async *read(): AsyncGenerator<Buffer> {
    for (const piece of this.pieces) yield promisify(inflateRaw)(piece);
  }

  free(): void {
    for (const { length } of this.pieces.splice(0)) bytesInAll -= length;
  }
}
