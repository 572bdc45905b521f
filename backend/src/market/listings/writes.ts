import {
  FREE_PLAN,
  LIMITS,
  REVIEW_NOTICES,
  counted,
  searchableFields,
  type Listing,
  type ListingInput,
  type ListingPatch,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { isPremium, lockUser } from '../../ledger/users';
import { DAY_MS, instantFrom, type Clock } from '../../common/clock';
import type { Reader, Writer } from '../../common/database/database';
import type { UserRow } from '../../common/database/tables';
import { Refusal, invalidField } from '../../common/errors';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { requireProvider, lockVisibleListing, updateListing, viewListing } from './rows';

const searchTextOf = ({ title, description }: Pick<Listing, 'title' | 'description'>) =>
  searchableFields([title, description]);

/** `provider` must come from `lockUser` in this transaction. */
export async function hasRoomToPublish(tx: Writer, clock: Clock, provider: UserRow): Promise<boolean> {
  if (isPremium(provider, clock)) return true;
  const { published } = await tx
    .selectFrom('listings')
    .select(({ fn }) => fn.countAll<number>().filterWhere('status', '=', 'published').as('published'))
    .where('providerId', '=', provider.id)
    .executeTakeFirstOrThrow();
  return published < FREE_PLAN.publishedListings;
}

async function requireRoomToPublish(tx: Writer, clock: Clock, provider: UserRow): Promise<void> {
  if (await hasRoomToPublish(tx, clock, provider)) return;
  const room = counted(FREE_PLAN.publishedListings, 'published listing');
  throw new Refusal('plan_limit', `The free plan has room for ${room}.`);
}

function requireNoHold({ review }: Listing): void {
  if (review) throw new Refusal('listing_held', REVIEW_NOTICES[review]);
}

export function createListing(caller: Caller, input: ListingInput): Promise<Listing> {
  const { userId, clock } = caller;
  const read = (tx: Reader, id: string) => viewListing(tx, caller, id);
  return createOnce(caller, read, async (tx) => {
    const provider = await lockUser(tx, userId);
    const { status = 'draft' } = input;
    if (status === 'published') await requireRoomToPublish(tx, clock, provider);
    const id = randomUUID();
    await tx
      .insertInto('listings')
      .values({
        ...input,
        id,
        providerId: userId,
        status,
        searchText: searchTextOf(input),
        createdAt: instantFrom(clock),
      })
      .execute();
    return id;
  });
}

export function editListing(caller: Caller, id: string, patch: ListingPatch): Promise<Listing> {
  return caller.db.write(async (tx) => {
    const provider = await lockUser(tx, caller.userId);
    const listing = requireProvider(caller, await lockVisibleListing(tx, caller, id));
    if (patch.status === 'published' && listing.status !== 'published') {
      requireNoHold(listing);
      await requireRoomToPublish(tx, caller.clock, provider);
    }
    await updateListing(tx, id, { ...patch, searchText: searchTextOf({ ...listing, ...patch }) });
    return viewListing(tx, caller, id);
  });
}

/** Promoting a listing that is promoted already changes nothing. */
export function promoteListing(caller: Caller, id: string): Promise<Listing> {
  const { db, userId, clock } = caller;
  return db.write(async (tx) => {
    const provider = await lockUser(tx, userId);
    const listing = requireProvider(caller, await lockVisibleListing(tx, caller, id));
    requireNoHold(listing);
    if (!isPremium(provider, clock)) throw new Refusal('plan_limit', 'Promoting a listing needs Premium.');
    if (listing.status !== 'published') throw invalidField('status', 'Publish this listing to promote it');
    if (listing.promoted) return listing;
    const startsAt = instantFrom(clock);
    const endsAt = instantFrom(() => new Date(startsAt), LIMITS.promotionDays * DAY_MS);
    await tx.insertInto('promotions').values({ listingId: id, startsAt, endsAt }).execute();
    return viewListing(tx, caller, id);
  });
}

/**
 * Unpublishes a leaving user's listings and empties them, since any of their text may name the user. Answers
 * the images to discard after the commit.
 */
export async function eraseListingsOf(tx: Writer, providerId: string): Promise<string[]> {
  const listings = await tx
    .selectFrom('listings')
    .select('imageKey')
    .where('providerId', '=', providerId)
    .execute();
  await tx
    .updateTable('listings')
    .set({
      title: 'Deleted listing',
      description: '',
      searchText: '',
      contactMethod: null,
      area: null,
      imageKey: null,
      status: 'unpublished',
      review: null,
    })
    .where('providerId', '=', providerId)
    .execute();
  return listings.flatMap(({ imageKey }) => imageKey ?? []);
}
