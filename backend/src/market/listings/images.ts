import { lockUser } from '../../ledger/users';
import type { Reader } from '../../common/database/database';
import { notFound } from '../../common/errors';
import { loadImage, storeImage } from '../../common/media/images';
import { discardImages } from '../../common/media/store';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { getListing } from './reads';
import { imagesFreedBy } from './reported-versions';
import { countImage, requireProvider, lockVisibleListing, updateListing, viewListing } from './rows';

async function replaceImage(caller: Caller, id: string, imageKey: string | null, sizeBytes = 0) {
  let freed: string[] = [];
  const read = async (tx: Reader, storageKey: string) => ({
    ...(await viewListing(tx, caller, id)),
    storageKey,
  });
  const listing = await createOnce(caller, read, async (tx) => {
    await lockUser(tx, caller.userId);
    requireProvider(caller, await lockVisibleListing(tx, caller, id));
    await countImage(tx, id, sizeBytes);
    freed = await imagesFreedBy(tx, id, () => updateListing(tx, id, { imageKey }));
    return imageKey ?? '';
  });
  await discardImages(caller, freed);
  return listing;
}

/** `readUpload` runs only for the provider, so that nobody else costs a conversion. */
export async function setListingImage(caller: Caller, id: string, readUpload: () => Promise<Buffer>) {
  requireProvider(caller, await getListing(caller, id));
  return storeImage(caller, await readUpload(), ({ storageKey, sizeBytes }) =>
    replaceImage(caller, id, storageKey, sizeBytes),
  );
}

export async function removeListingImage(caller: Caller, id: string): Promise<void> {
  await replaceImage(caller, id, null);
}

export async function loadListingImage(caller: Caller, id: string): Promise<Buffer> {
  const { imageKey } = await getListing(caller, id);
  if (!imageKey) throw notFound('image');
  return loadImage(caller, imageKey);
}
