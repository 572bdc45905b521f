import { msg } from '@fundbook/shared';
import { Refusal } from '../../../common/errors';
import type { Download } from './sheet';

/** Each unfinished export holds a file on disk. */
export const EXPORTS_PER_USER = 4;

/**
 * Answers the function through which exports that grow with a fund are made: one at a time, so that a database
 * connection stays free for searches.
 */
export function createExportLine() {
  let lastInLine: Promise<unknown> = Promise.resolve();
  const unfinished = new Set<{ userId: string }>();

  return (userId: string, make: () => Promise<Download>): Promise<Download> => {
    if ([...unfinished].filter((slot) => slot.userId === userId).length >= EXPORTS_PER_USER) {
      const message = msg('Too many exports at once: the limit is {most}. Wait for one to finish.', {
        most: EXPORTS_PER_USER,
      });
      throw new Refusal('rate_limited', message, { retryAfterSeconds: 10 });
    }
    const slot = { userId };
    const release = () => unfinished.delete(slot);
    unfinished.add(slot);
    const turn = lastInLine.then(make);
    lastInLine = turn.then(({ body }) => void body.once('close', release), release);
    return turn;
  };
}

export interface Turn {
  inLine: ReturnType<typeof createExportLine>;
  /** Throws once the reader has gone. */
  requireWanted(): void;
}
