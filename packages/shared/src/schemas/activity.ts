import * as z from 'zod';
import { fundEventSchema } from './events';
import { instantSchema } from './fields';

export const activitySchema = z.object({
  id: z.string(),
  at: instantSchema,
  actorId: z.string(),
  actorName: z.string(),
  event: fundEventSchema,
  /** The display name of each user whom the event mentions, by id. */
  names: z.record(z.string(), z.string()),
});
export type Activity = z.infer<typeof activitySchema>;
