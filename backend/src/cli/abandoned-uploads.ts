import { MINUTE_MS } from '../common/clock';
import { discardImages } from '../common/media/store';
import type { Services } from '../common/services';
import { imagesInUse } from './stored-images';

/** Far longer than any request that is still storing a file. */
const HOUR_MS = 60 * MINUTE_MS;

/** Removes the files of uploads that a kill or a failed commit left with nothing referring to them. */
export async function removeAbandonedUploads(services: Services): Promise<void> {
  const { db, media, clock } = services;
  const doubtful = new Set(await media.unconfirmedBefore(clock().getTime() - HOUR_MS));
  if (doubtful.size === 0) return;
  await db.scan(async (tx) => {
    for await (const { key } of imagesInUse(tx)) if (doubtful.delete(key)) await media.confirm(key);
  });
  await discardImages(services, [...doubtful]);
}

export function keepRemovingAbandonedUploads(services: Services): void {
  const sweep = () =>
    removeAbandonedUploads(services).catch((err: unknown) =>
      services.log.warn({ err }, 'could not remove abandoned uploads'),
    );
  setInterval(sweep, HOUR_MS).unref();
  void sweep();
}
