import { msg, type Listing } from '@fundbook/shared';
import type { InferResult } from 'kysely';
import { countForUser } from '../../ledger/storage';
import { nameOfUser } from '../../ledger/users';
import { instantFrom } from '../../common/clock';
import type { Reader, Writer } from '../../common/database/database';
import type { ListingRow } from '../../common/database/tables';
import { Refusal, notFound } from '../../common/errors';
import type { Caller } from '../../common/services';

export function selectListings(tx: Reader, readerId: string) {
  return tx
    .selectFrom('listings')
    .selectAll('listings')
    .select((listing) => [
      nameOfUser('listings.providerId').as('providerName'),
      listing
        .selectFrom('promotions')
        .select((promotion) => promotion.fn.max('endsAt').as('endsAt'))
        .whereRef('listingId', '=', 'listings.id')
        .as('promotedUntil'),
      listing
        .exists(
          listing
            .selectFrom('listingReports')
            .select('listingId')
            .whereRef('listingId', '=', 'listings.id')
            .where('reporterId', '=', readerId),
        )
        .as('reported'),
    ])
    .where('deletedAt', 'is', null);
}

export function toListing(row: InferResult<ReturnType<typeof selectListings>>[number], now: string): Listing {
  return {
    ...row,
    promoted: row.promotedUntil !== null && row.promotedUntil > now,
    reported: Boolean(row.reported),
    returnsAfterReview: row.review === 'held' && !row.withdrawnAt,
  };
}

/** To everyone but its provider, a listing that is not published does not exist. */
export async function viewListing(tx: Reader, { userId, clock }: Caller, id: string): Promise<Listing> {
  const row = await selectListings(tx, userId).where('id', '=', id).executeTakeFirst();
  if (!row || (row.status !== 'published' && row.providerId !== userId)) throw notFound('listing');
  return toListing(row, instantFrom(clock));
}

export function requireProvider({ userId }: Caller, listing: Listing): Listing {
  if (listing.providerId !== userId) {
    throw new Refusal('forbidden', msg('Only its provider can change a listing.'));
  }
  return listing;
}

export async function updateListing(tx: Writer, id: string, changes: Partial<ListingRow>): Promise<void> {
  await tx.updateTable('listings').set(changes).where('id', '=', id).execute();
}

/** Counts a locked listing's image in its provider's storage, in place of the one that it had. */
export async function countImage(tx: Writer, id: string, imageBytes: number): Promise<void> {
  const before = await tx
    .selectFrom('listings')
    .select(['providerId', 'imageBytes'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await tx.updateTable('listings').set({ imageBytes }).where('id', '=', id).execute();
  await countForUser(tx, before.providerId, imageBytes - before.imageBytes);
}

/** Locks the row, so that a hold cannot race an edit. Lock the user first, always. */
export async function lockListing(tx: Writer, id: string): Promise<ListingRow | undefined> {
  return tx
    .updateTable('listings')
    .set((row) => ({ createdAt: row.ref('createdAt') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function lockVisibleListing(tx: Writer, caller: Caller, id: string): Promise<Listing> {
  await lockListing(tx, id);
  return viewListing(tx, caller, id);
}
