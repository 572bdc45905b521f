import * as z from 'zod';
import { categorySchema } from './category';
import { fundChargeSchema, fundPlanSchema } from './dues';
import { entrySchema, entrySnapshotSchema } from './entry';
import { dayField, exactTextField, idField, moneySchema, wholeNumberField } from './fields';
import { fundSchema } from './fund';
import { memberSchema } from './member';
import { fundPlaceSchema } from './place';
import { totalSchema } from './total';
import { fundPersonSchema } from './person';
import { fundBudgetSchema } from './budget';
import { fundScheduleSchema } from './schedule';

/** What a device holds of a fund beside its entries and totals. No entry changes these. */
export const fundPartsSchema = z.object({
  /** Former ones too. */
  members: z.array(memberSchema.omit({ paidIn: true, paidOut: true })),
  people: z.array(fundPersonSchema),
  duesPlans: z.array(fundPlanSchema),
  /** Newest first. */
  charges: z.array(fundChargeSchema),
  categories: z.array(categorySchema.omit({ entryCount: true })),
  places: z.array(fundPlaceSchema),
  /** Those that are paused or have something waiting. */
  schedules: z.array(fundScheduleSchema),
  budgets: z.array(fundBudgetSchema),
});

const appliedKeySchema = z.object({ key: z.string(), revision: z.int() });
const markerSchema = z.string().meta({ description: 'Send it back to read on from here' });

/** What has happened to a fund after the revision `since`. */
export const fundChangesSchema = z.object({
  fund: fundSchema,
  marker: markerSchema,
  since: z.int(),
  eventTypes: z.array(z.string()),
  /** The entries that were touched, as they are now. */
  items: z.array(entrySchema),
  steps: z.array(
    z.object({ revision: z.int(), before: entrySnapshotSchema.nullable(), after: entrySnapshotSchema }),
  ),
  /** Only those that changed. */
  parts: fundPartsSchema.partial(),
  /** Sent when the steps do not account for all that moved, as when a category is deleted. */
  totals: z.array(totalSchema).optional(),
  /** The reader's own changes among these. */
  applied: z.array(appliedKeySchema),
});

/** A fund as it is now, for a reader who holds none of it or is too far behind. */
const fundStartSchema = z.object({
  fund: fundSchema,
  marker: markerSchema,
  parts: fundPartsSchema,
  totals: z.array(totalSchema),
  /** The first page of its entries. */
  newest: z.object({ items: z.array(entrySchema), nextCursor: z.string().nullable() }),
  /** Its starting balances, those asked for by id, and the latest up to today where that page lacks them. */
  others: z.array(entrySchema),
});

export const FEED_LIMITS = { keys: 1000, entryIds: 4000 };

export const feedsInput = z.object({
  today: dayField,
  markers: z
    .array(exactTextField(1, 200))
    .default([])
    .meta({ description: 'One for each fund that you hold' }),
  keys: z
    .array(idField)
    .max(FEED_LIMITS.keys)
    .default([])
    .meta({ description: 'Idempotency keys to ask about' }),
  entryIds: z
    .array(idField)
    .max(FEED_LIMITS.entryIds)
    .default([])
    .meta({ description: 'Entries that a fund in `started` should come with' }),
});

/** From one snapshot. A fund that has not changed is left out. */
export const feedsSchema = z.object({
  changed: z.array(fundChangesSchema),
  started: z.array(fundStartSchema),
  /** The ids of the funds that the reader holds and is no member of. */
  gone: z.array(z.string()),
  /** Those of `keys` that have taken effect. */
  applied: z.array(appliedKeySchema),
  /** More funds are to be started. Ask again. */
  hasMore: z.boolean(),
});

export const entryChangesQuery = z.object({ since: wholeNumberField(0) });
export const entryChangesSchema = fundChangesSchema
  .omit({ totals: true })
  .partial()
  .extend({
    /** Null when the list should be read again. */
    items: z.array(entrySchema).nullable(),
    balance: moneySchema,
    revision: z.int(),
  });

export type FundParts = z.infer<typeof fundPartsSchema>;
export type AppliedKey = z.infer<typeof appliedKeySchema>;
export type FundChanges = z.infer<typeof fundChangesSchema>;
export type FundStart = z.infer<typeof fundStartSchema>;
export type FeedsInput = z.output<typeof feedsInput>;
export type Feeds = z.infer<typeof feedsSchema>;
export type EntryChanges = z.infer<typeof entryChangesSchema>;
