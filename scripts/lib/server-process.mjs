import { createInterface } from 'node:readline';

/**
 * Waits for a starting server to say where it listens. Answers nothing if it ends first.
 * @param {import('node:stream').Readable} output
 */
export async function announcedAddress(output) {
  for await (const line of createInterface({ input: output })) {
    const address = /running at (http\S+)/.exec(line)?.[1];
    if (address) return new URL(address);
  }
}
