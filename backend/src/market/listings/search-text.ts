import { LISTING_CATEGORY_LABELS, inEveryLanguage, searchableFields } from '@fundbook/shared';
import * as z from 'zod';
import type { Writer } from '../../common/database/database';
import { defineJob } from '../../common/jobs/job';
import { updateListing } from './rows';

const LISTINGS_PER_STEP = 50;

/** Writes down, for search, all that these listings' cards show. Call it after any of that has changed. */
export async function indexListings(tx: Writer, by: 'id' | 'providerId', ids: string[]): Promise<void> {
  const listings = await tx
    .selectFrom('listings')
    .innerJoin('users', 'users.id', 'providerId')
    .select(['listings.id', 'title', 'category', 'area', 'description', 'displayName'])
    .where(`listings.${by}`, 'in', ids)
    .where('deletedAt', 'is', null)
    .execute();
  for (const { id, title, category, area, description, displayName } of listings) {
    const shown = [
      title,
      ...inEveryLanguage(() => LISTING_CATEGORY_LABELS[category]),
      area,
      displayName,
      description,
    ];
    await updateListing(tx, id, { searchText: searchableFields(shown) });
  }
}

/** A migration records this job when search changes, or a language is added. */
export const indexListingsJob = defineJob({
  type: 'index-listings',
  state: z.object({ after: z.string().default('') }),
  async step(tx, { after }) {
    const rows = await tx
      .selectFrom('listings')
      .select('id')
      .where('id', '>', after)
      .orderBy('id')
      .limit(LISTINGS_PER_STEP)
      .execute();
    const ids = rows.map(({ id }) => id);
    const last = ids.at(-1);
    if (!last) return null;
    await indexListings(tx, 'id', ids);
    return { after: last };
  },
});
