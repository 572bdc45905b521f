import { LIMITS, msg } from '@fundbook/shared';
import type { Writer } from '../../common/database/database';
import type { ListingRow, UserRow } from '../../common/database/tables';
import { Refusal, SetupError } from '../../common/errors';
import { discardImages } from '../../common/media/store';
import type { Caller, Services } from '../../common/services';
import { lockUser, nameOfUser } from '../../ledger/users';
import { dropReportedVersions, imagesFreedBy, keepReportedVersion } from './reported-versions';
import { lockListing, lockVisibleListing, updateListing } from './rows';
import { hasRoomToPublish } from './writes';

/** A person's report counts once, also after a review has dismissed it. */
export function reportListing(caller: Caller, id: string): Promise<void> {
  const { db, userId } = caller;
  return db.write(async (tx) => {
    await lockUser(tx, userId);
    if (await hasReported(tx, userId, id)) return;
    const listing = await lockVisibleListing(tx, caller, id);
    if (listing.providerId === userId)
      throw new Refusal('forbidden', msg('You cannot report your own listing.'));
    await tx
      .insertInto('listingReports')
      .values({ listingId: id, reporterId: userId, dismissed: 0 })
      .execute();
    await keepReportedVersion(tx, listing, userId);
    const open = await reportsOf(tx, id).where('dismissed', '=', 0).execute();
    if (open.length >= LIMITS.reportsToHold) {
      await updateListing(tx, id, { status: 'unpublished', review: 'held', withdrawnAt: null });
    }
  });
}

const reportsOf = (tx: Writer, listingId: string) =>
  tx.selectFrom('listingReports').select('reporterId').where('listingId', '=', listingId);

/** Asked before the listing is looked for, since the report that is being repeated may have hidden it. */
const hasReported = async (tx: Writer, userId: string, listingId: string) =>
  Boolean(await reportsOf(tx, listingId).where('reporterId', '=', userId).executeTakeFirst());

/** What the reporters of each held listing saw, whatever its provider has changed since. */
export function listHeldVersions({ db }: Services) {
  return db.direct
    .selectFrom('listings')
    .innerJoin('reportedVersions as seen', 'seen.listingId', 'listings.id')
    .select(['id', 'createdAt', nameOfUser('listings.providerId').as('providerName')])
    .select([
      'seen.title',
      'seen.category',
      'seen.description',
      'seen.contactMethod',
      'seen.area',
      'seen.imageKey',
    ])
    .distinct()
    .where('review', '=', 'held')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

async function decide<T>(
  services: Services,
  id: string,
  decision: (tx: Writer, listing: ListingRow, provider: UserRow) => Promise<T>,
  clearReports: (tx: Writer) => Promise<unknown>,
): Promise<T> {
  const notHeld = () => new SetupError('No held listing has this id. Run `fundbook review` to list them.');
  const { result, freed } = await services.db.write(async (tx) => {
    const { providerId } = await tx
      .selectFrom('listings')
      .select('providerId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notHeld);
    const provider = await lockUser(tx, providerId, notHeld);
    const listing = await lockListing(tx, id);
    if (listing?.review !== 'held') throw notHeld();
    return {
      result: await decision(tx, listing, provider),
      freed: await imagesFreedBy(tx, id, () => clearReports(tx)),
    };
  });
  await discardImages(services, freed);
  return result;
}

/** Answers whether it is published again, or why not. */
export function restoreListing(
  services: Services,
  id: string,
): Promise<'published' | 'withdrawn' | 'noRoom'> {
  return decide(
    services,
    id,
    async (tx, { withdrawnAt, deletedAt, status }, provider) => {
      const hasRoom = await hasRoomToPublish(tx, services.clock, provider);
      const outcome = withdrawnAt || deletedAt ? 'withdrawn' : hasRoom ? 'published' : 'noRoom';
      await tx.updateTable('listingReports').set({ dismissed: 1 }).where('listingId', '=', id).execute();
      await updateListing(tx, id, { review: null, status: outcome === 'published' ? outcome : status });
      return outcome;
    },
    (tx) => dropReportedVersions(tx, id),
  );
}

/** Only its provider still sees it. The reported words are kept, to know a copy by. */
export function removeListing(services: Services, id: string): Promise<void> {
  return decide(
    services,
    id,
    (tx) => updateListing(tx, id, { review: 'removed' }),
    (tx) => tx.updateTable('reportedVersions').set({ imageKey: null }).where('listingId', '=', id).execute(),
  );
}
