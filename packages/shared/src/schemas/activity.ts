import * as z from 'zod';
import { fundEventSchema } from './events';
import { instantSchema } from './fields';

export const activitySchema = z.object({
  id: z.string(),
  at: instantSchema,
  actorId: z.string(),
  actorName: z.string(),
  /** A newer server may tell of events that this release does not know. */
  event: fundEventSchema.or(z.object({ type: z.string() })),
  /** The display name of each user whom the event mentions, by id. */
  names: z.record(z.string(), z.string()),
});
export type Activity = z.infer<typeof activitySchema>;
