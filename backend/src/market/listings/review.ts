import { LIMITS } from '@fundbook/shared';
import { lockUser } from '../../ledger/users';
import type { Writer } from '../../common/database/database';
import { Refusal, SetupError } from '../../common/errors';
import type { Caller, Services } from '../../common/services';
import { lockListing, selectListings, lockVisibleListing, updateListing } from './rows';
import { hasRoomToPublish } from './writes';

/** A person's report counts once, also after a review has dismissed it. */
export function reportListing(caller: Caller, id: string): Promise<void> {
  const { db, userId } = caller;
  return db.write(async (tx) => {
    await lockUser(tx, userId);
    const { providerId } = await lockVisibleListing(tx, caller, id);
    if (providerId === userId) throw new Refusal('forbidden', 'You cannot report your own listing.');
    await tx
      .insertInto('listingReports')
      .values({ listingId: id, reporterId: userId, dismissed: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const open = await tx
      .selectFrom('listingReports')
      .select('reporterId')
      .where('listingId', '=', id)
      .where('dismissed', '=', 0)
      .execute();
    if (open.length >= LIMITS.reportsToHold) {
      await updateListing(tx, id, { status: 'unpublished', review: 'held' });
    }
  });
}

export function listHeldListings({ db }: Services) {
  return selectListings(db.direct).where('review', '=', 'held').orderBy('createdAt').orderBy('id').execute();
}

/** Locks a held listing, and answers its provider. */
async function lockHeldListing(tx: Writer, id: string) {
  const notHeld = () => new SetupError('No held listing has this id. Run `fundbook review` to list them.');
  const { providerId } = await tx
    .selectFrom('listings')
    .select('providerId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notHeld);
  const provider = await lockUser(tx, providerId, notHeld);
  if ((await lockListing(tx, id))?.review !== 'held') throw notHeld();
  return provider;
}

/** Answers whether it is published again: its provider may have used the free plan's place meanwhile. */
export function restoreListing({ db, clock }: Services, id: string): Promise<boolean> {
  return db.write(async (tx) => {
    const hasRoom = await hasRoomToPublish(tx, clock, await lockHeldListing(tx, id));
    await tx.updateTable('listingReports').set({ dismissed: 1 }).where('listingId', '=', id).execute();
    await updateListing(tx, id, { review: null, status: hasRoom ? 'published' : 'unpublished' });
    return hasRoom;
  });
}

/** Only its provider still sees it, with the reason why it cannot be published. */
export function removeListing({ db }: Services, id: string): Promise<void> {
  return db.write(async (tx) => {
    await lockHeldListing(tx, id);
    await updateListing(tx, id, { review: 'removed' });
  });
}
