import * as z from 'zod';
import { labels, msg } from '../language';
import { LIMITS } from '../limits';
import { choiceField, flagField, instantSchema, optionalTextField, pageQuery, textField } from './fields';

export const LISTING_CATEGORIES = [
  'Repairs',
  'Cleaning',
  'Accounting',
  'Teaching',
  'Transport',
  'Catering',
  'Design',
  'Other',
] as const;

export const LISTING_CATEGORY_LABELS = labels<(typeof LISTING_CATEGORIES)[number]>({
  Repairs: msg('Repairs'),
  Cleaning: msg('Cleaning'),
  Accounting: msg('Accounting'),
  Teaching: msg('Teaching'),
  Transport: msg('Transport'),
  Catering: msg('Catering'),
  Design: msg('Design'),
  Other: msg('Other'),
});

const categoryField = choiceField(LISTING_CATEGORIES);
const statusField = choiceField(['draft', 'published', 'unpublished']);

export const listingSchema = z.object({
  id: z.string(),
  providerId: z.string(),
  providerName: z.string(),
  title: z.string(),
  category: categoryField,
  description: z.string(),
  contactMethod: z.string().nullable(),
  area: z.string().nullable(),
  imageKey: z.string().nullable(),
  status: statusField,
  /** `held` by reports until the operator restores it, or `removed` by the operator for good. */
  review: z.enum(['held', 'removed']).nullable(),
  /** It is held, and its provider has not unpublished it since. */
  returnsAfterReview: z.boolean(),
  /** The caller has reported it. Another report of theirs changes nothing. */
  reported: z.boolean(),
  /** By the server's clock. */
  promoted: z.boolean(),
  promotedUntil: instantSchema.nullable(),
  createdAt: instantSchema,
});
export const listingWithNewImageSchema = listingSchema.extend({ storageKey: z.string() });

export const listingInput = z.object({
  title: textField(5, 80),
  category: categoryField,
  description: textField(20, LIMITS.longText),
  contactMethod: optionalTextField(LIMITS.shortText),
  area: optionalTextField(LIMITS.shortText),
  status: statusField.optional(),
});
export const listingPatch = listingInput.partial();

export const listingQuery = pageQuery.extend({
  q: textField(0, LIMITS.shortText).optional(),
  category: categoryField.optional(),
  mine: flagField.optional(),
});

export type Listing = z.infer<typeof listingSchema>;
export type ListingCategory = Listing['category'];
export type ListingInput = z.output<typeof listingInput>;
export type ListingPatch = z.output<typeof listingPatch>;
export type ListingQuery = z.output<typeof listingQuery>;
export type ListingFilter = Omit<ListingQuery, 'cursor' | 'limit'>;

/** Why a listing cannot be published, for its provider. */
export const REVIEW_NOTICES = labels({
  held: msg('This listing was reported, and stays unpublished until it has been reviewed.'),
  removed: msg('This listing was removed after a review, and cannot be published again.'),
});
