import * as z from 'zod';
import { fundEventSchema } from './events';
import { instantSchema, pageQuery, wholeNumberField } from './fields';

export const activitySchema = z.object({
  id: z.string(),
  revision: z.int(),
  at: instantSchema,
  actorId: z.string(),
  actorName: z.string(),
  /** A newer server may tell of events that this release does not know. */
  event: fundEventSchema.or(z.object({ type: z.string() })),
  /** The display name of each user whom the event mentions, by id. */
  names: z.record(z.string(), z.string()),
});

export const activityQuery = pageQuery.extend({
  within: wholeNumberField(1, 2 ** 31 - 1)
    .optional()
    .meta({ description: 'The revision of a line that stands for many events: lists it, and then those' }),
});

export type ActivityQuery = z.output<typeof activityQuery>;
export type Activity = z.infer<typeof activitySchema>;
