import {
  FREE_PLAN,
  LIMITS,
  REVIEW_NOTICES,
  msg,
  type Listing,
  type ListingInput,
  type ListingPatch,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { bytesOf, countForUser } from '../../ledger/storage';
import { isPremium, lockUser } from '../../ledger/users';
import { DAY_MS, instantFrom, type Clock } from '../../common/clock';
import type { Reader, Writer } from '../../common/database/database';
import type { UserRow } from '../../common/database/tables';
import { Refusal, invalidField } from '../../common/errors';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { requireNoCopy } from './reported-versions';
import { requireProvider, lockVisibleListing, updateListing, viewListing } from './rows';
import { indexListings } from './search-text';

/** `provider` must come from `lockUser` in this transaction. */
export async function hasRoomToPublish(tx: Writer, clock: Clock, provider: UserRow): Promise<boolean> {
  if (isPremium(provider, clock)) return true;
  const { published } = await tx
    .selectFrom('listings')
    .select(({ fn }) => fn.countAll<bigint>().filterWhere('status', '=', 'published').as('published'))
    .where('providerId', '=', provider.id)
    .executeTakeFirstOrThrow();
  return published < FREE_PLAN.publishedListings;
}

async function requireRoomToPublish(tx: Writer, clock: Clock, provider: UserRow): Promise<void> {
  if (await hasRoomToPublish(tx, clock, provider)) return;
  const most = FREE_PLAN.publishedListings;
  throw new Refusal(
    'plan_limit',
    msg(
      'The free plan has room for {most, plural, one {# published listing} other {# published listings}}.',
      { most },
    ),
  );
}

async function requireFewListings(tx: Reader, providerId: string): Promise<void> {
  const { count } = await tx
    .selectFrom('listings')
    .select(({ fn }) => fn.countAll<bigint>().as('count'))
    .where('providerId', '=', providerId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  const most = LIMITS.listings;
  if (count >= most)
    throw new Refusal(
      'invalid',
      msg('You can have at most {most} listings, counting drafts. Delete one first.', { most }),
    );
}

function requireNoHold({ review }: Listing): void {
  if (review) throw new Refusal('listing_held', () => REVIEW_NOTICES[review]);
}

export function createListing(caller: Caller, input: ListingInput): Promise<Listing> {
  const { userId, clock } = caller;
  const read = (tx: Reader, id: string) => viewListing(tx, caller, id);
  return createOnce(caller, read, async (tx) => {
    const provider = await lockUser(tx, userId);
    await requireFewListings(tx, userId);
    await countForUser(tx, userId, 2 * bytesOf(input.title, input.description));
    const { status = 'draft' } = input;
    if (status === 'published') {
      await requireNoCopy(tx, userId, input);
      await requireRoomToPublish(tx, clock, provider);
    }
    const id = randomUUID();
    await tx
      .insertInto('listings')
      .values({
        ...input,
        id,
        providerId: userId,
        status,
        searchText: '',
        createdAt: instantFrom(clock),
      })
      .execute();
    await indexListings(tx, 'id', [id]);
    return id;
  });
}

export function editListing(caller: Caller, id: string, patch: ListingPatch): Promise<Listing> {
  return caller.db.write(async (tx) => {
    const provider = await lockUser(tx, caller.userId);
    const listing = requireProvider(caller, await lockVisibleListing(tx, caller, id));
    const edited = { ...listing, ...patch };
    if (edited.status === 'published') {
      requireNoHold(listing);
      await requireNoCopy(tx, provider.id, edited);
      if (listing.status !== 'published') await requireRoomToPublish(tx, caller.clock, provider);
    }
    const isWithdrawn = listing.review === 'held' && patch.status !== undefined;
    await updateListing(tx, id, {
      status: listing.status,
      ...patch,
      ...(isWithdrawn && { withdrawnAt: instantFrom(caller.clock) }),
    });
    await indexListings(tx, 'id', [id]);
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
    if (!isPremium(provider, clock))
      throw new Refusal('plan_limit', msg('Promoting a listing needs Premium.'));
    if (listing.status !== 'published')
      throw invalidField('status', msg('Publish this listing to promote it'));
    if (listing.promoted) return listing;
    const startsAt = instantFrom(clock);
    const endsAt = instantFrom(() => new Date(startsAt), LIMITS.promotionDays * DAY_MS);
    await tx.insertInto('promotions').values({ listingId: id, startsAt, endsAt }).execute();
    return viewListing(tx, caller, id);
  });
}
