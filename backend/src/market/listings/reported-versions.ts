import { msg, searchable, type Listing } from '@fundbook/shared';
import type { Reader, Writer } from '../../common/database/database';
import { Refusal } from '../../common/errors';

type Wording = Pick<Listing, 'title' | 'description'>;

/** A listing that has this share of a reported one's words is a copy of it, whatever was added. */
const COPIED_SHARE = 0.75;

const wordsOf = ({ title, description }: Wording) =>
  new Set(searchable(`${title} ${description}`).match(/[\p{L}\p{M}\p{N}]+|\p{S}/gu));

function isCopy(candidate: Wording, reported: Wording): boolean {
  const [words, reportedWords] = [wordsOf(candidate), [...wordsOf(reported)]];
  const kept = reportedWords.filter((word) => words.has(word));
  return candidate.description === reported.description || kept.length / reportedWords.length >= COPIED_SHARE;
}

/** Refuses to show again, as another listing, what a review of this provider's has taken off the market. */
export async function requireNoCopy(tx: Reader, providerId: string, candidate: Wording): Promise<void> {
  const barred = await tx
    .selectFrom('listings')
    .innerJoin('reportedVersions as reported', 'reported.listingId', 'listings.id')
    .select(['reported.title', 'reported.description', 'review'])
    .where('providerId', '=', providerId)
    .where('review', 'is not', null)
    .execute();
  const original = barred.find((reported) => isCopy(candidate, reported));
  if (!original) return;
  throw new Refusal(
    'listing_held',
    original.review === 'held'
      ? msg(
          'This repeats a listing of yours that was reported. It can be published once that has been reviewed.',
        )
      : msg('This repeats a listing of yours that was removed after a review, so it cannot be published.'),
  );
}

export async function keepReportedVersion(tx: Writer, listing: Listing, reporterId: string): Promise<void> {
  const { id: listingId, title, category, description, contactMethod, area, imageKey } = listing;
  await tx
    .insertInto('reportedVersions')
    .values({ listingId, reporterId, title, category, description, contactMethod, area, imageKey })
    .execute();
}

export async function dropReportedVersions(tx: Writer, listingId: string): Promise<void> {
  await tx.deleteFrom('reportedVersions').where('listingId', '=', listingId).execute();
}

async function imagesOf(tx: Reader, listingId: string): Promise<string[]> {
  const rows = await tx
    .selectFrom('listings')
    .select('imageKey')
    .where('id', '=', listingId)
    .union(tx.selectFrom('reportedVersions').select('imageKey').where('listingId', '=', listingId))
    .execute();
  return rows.flatMap(({ imageKey }) => imageKey ?? []);
}

/** Changes a locked listing, and answers the images to discard after the commit. A reported one is kept. */
export async function imagesFreedBy(tx: Writer, listingId: string, change: () => Promise<unknown>) {
  const before = await imagesOf(tx, listingId);
  await change();
  const after = await imagesOf(tx, listingId);
  return before.filter((key) => !after.includes(key));
}
