import { PassThrough, Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export type ZipPart = [name: string, content: Readable | Buffer];

/** Takes each part only once the one before has been sent, so memory holds one at any pace of reading. */
export function zipOf(parts: AsyncIterable<ZipPart>): Readable {
  const zip = new ZipFile();
  const body = zip.outputStream.pipe(new PassThrough());
  const closed = new AbortController();
  body.once('close', () => closed.abort());
  const fail = (error: Error) => void body.destroy(error);

  async function fill(): Promise<void> {
    for await (const [name, content] of parts) {
      const bytes = new PassThrough();
      // Photos and workbooks are compressed already, but some programs cannot read a streamed part that is not.
      zip.addReadStream(bytes, name, { compressionLevel: 1 });
      await Promise.all([
        pipeline(Readable.from(content), bytes, { signal: closed.signal }),
        finished(bytes),
      ]);
    }
    zip.end();
  }
  zip.on('error', fail);
  fill().catch(fail);
  return body;
}
