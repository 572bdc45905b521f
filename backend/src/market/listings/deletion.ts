import { instantFrom } from '../../common/clock';
import type { Writer } from '../../common/database/database';
import { discardImages } from '../../common/media/store';
import type { Caller } from '../../common/services';
import { lockUser } from '../../ledger/users';
import { dropReportedVersions, imagesFreedBy } from './reported-versions';
import { countImage, lockListing, lockVisibleListing, requireProvider, updateListing } from './rows';

/** Its row stays, for its threads. Any of its text may name its provider, so none is kept. */
const emptied = ({ clock }: Caller) =>
  ({
    title: '',
    description: '',
    searchText: '',
    contactMethod: null,
    area: null,
    imageKey: null,
    status: 'unpublished',
    deletedAt: instantFrom(clock),
  }) as const;

/** A review outlasts the listing, or deleting it would be the way to publish a copy. */
export async function deleteListing(caller: Caller, id: string): Promise<void> {
  const freed = await caller.db.write(async (tx) => {
    await lockUser(tx, caller.userId);
    const { review } = requireProvider(caller, await lockVisibleListing(tx, caller, id));
    await countImage(tx, id, 0);
    return imagesFreedBy(tx, id, async () => {
      await updateListing(tx, id, emptied(caller));
      if (!review) await dropReportedVersions(tx, id);
    });
  });
  await discardImages(caller, freed);
}

/** For an account that is being deleted. Answers the images to discard after the commit. */
export async function eraseListingsOf(tx: Writer, caller: Caller): Promise<string[]> {
  const listings = await tx
    .selectFrom('listings')
    .select('id')
    .where('providerId', '=', caller.userId)
    .where((listing) => listing('deletedAt', 'is', null).or('review', 'is not', null))
    .execute();
  const freed: string[] = [];
  for (const { id } of listings) {
    await lockListing(tx, id);
    const erase = async () => {
      await updateListing(tx, id, { ...emptied(caller), review: null });
      await dropReportedVersions(tx, id);
    };
    freed.push(...(await imagesFreedBy(tx, id, erase)));
  }
  return freed;
}
