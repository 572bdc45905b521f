import type { Listing, ListingQuery, Page } from '@fundbook/shared';
import * as z from 'zod';
import { instantFrom } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import { containsText, pastCursor } from '../../common/database/expressions';
import { cursorText, mapPage, readCursor, toPage } from '../../common/paging';
import type { Caller } from '../../common/services';
import { selectListings, toListing, viewListing } from './rows';

/**
 * Every page is ordered as of the first one's moment, so a promotion that starts or ends in between neither
 * repeats a listing nor skips one.
 */
const marketCursor = z.object({
  asOf: cursorText,
  pinned: z.boolean(),
  key: z.tuple([cursorText, cursorText]),
});

const promotedAt = (tx: Reader, moment: string) =>
  tx
    .selectFrom('promotions')
    .select('listingId')
    .where('endsAt', '>', moment)
    .where('startsAt', '<=', moment);

function newestMatching(tx: Reader, userId: string, { q, category, mine }: ListingQuery) {
  let listings = selectListings(tx, userId).orderBy('createdAt', 'desc').orderBy('id', 'desc');
  listings = mine ? listings.where('providerId', '=', userId) : listings.where('status', '=', 'published');
  if (category) listings = listings.where('category', '=', category);
  return q ? listings.where(containsText('searchText', q)) : listings;
}

/** The promoted listings and then the rest, each newest first. */
export function listListings({ db, userId, clock }: Caller, query: ListingQuery): Promise<Page<Listing>> {
  const after = readCursor(query.cursor, marketCursor);
  const now = instantFrom(clock);
  const asOf = after?.asOf ?? now;

  return (query.q ? db.scan : db.read)(async (tx) => {
    async function readPart(pinned: boolean, most: number) {
      let part = newestMatching(tx, userId, query).where(
        'id',
        pinned ? 'in' : 'not in',
        promotedAt(tx, asOf),
      );
      if (after?.pinned === pinned) part = part.where(pastCursor(['createdAt', 'id'], 'desc', after.key));
      return (await part.limit(most).execute()).map((row) => ({ row, pinned }));
    }
    const first = after?.pinned === false ? [] : await readPart(true, query.limit + 1);
    const rest = await readPart(false, query.limit + 1 - first.length);
    const page = toPage([...first, ...rest], query.limit, ({ row, pinned }) => ({
      asOf,
      pinned,
      key: [row.createdAt, row.id],
    }));
    return mapPage(page, ({ row }) => toListing(row, now));
  });
}

export const getListing = (caller: Caller, id: string) => viewListing(caller.db.direct, caller, id);
