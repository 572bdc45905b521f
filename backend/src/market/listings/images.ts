import { lockUser } from '../../ledger/users';
import { notFound } from '../../common/errors';
import { loadImage, storeImage } from '../../common/media/images';
import { discardImages } from '../../common/media/store';
import type { Caller } from '../../common/services';
import { getListing } from './reads';
import { requireProvider, lockVisibleListing, updateListing } from './rows';

async function replaceImage(caller: Caller, id: string, imageKey: string | null) {
  const before = await caller.db.write(async (tx) => {
    await lockUser(tx, caller.userId);
    const listing = requireProvider(caller, await lockVisibleListing(tx, caller, id));
    await updateListing(tx, id, { imageKey });
    return listing;
  });
  if (before.imageKey) await discardImages(caller, [before.imageKey]);
  return { ...before, imageKey };
}

/** `readUpload` runs only for the provider, so that nobody else costs a conversion. */
export async function setListingImage(caller: Caller, id: string, readUpload: () => Promise<Buffer>) {
  requireProvider(caller, await getListing(caller, id));
  return storeImage(caller, await readUpload(), async ({ storageKey }) => ({
    ...(await replaceImage(caller, id, storageKey)),
    storageKey,
  }));
}

export async function removeListingImage(caller: Caller, id: string): Promise<void> {
  await replaceImage(caller, id, null);
}

export async function loadListingImage(caller: Caller, id: string): Promise<Buffer> {
  const { imageKey } = await getListing(caller, id);
  if (!imageKey) throw notFound('image');
  return loadImage(caller, imageKey);
}
