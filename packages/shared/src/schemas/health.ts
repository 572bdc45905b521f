import * as z from 'zod';

export const healthSchema = z.object({
  status: z.literal('ok'),
  demo: z.literal(true).optional(),
  /** `invite` where signing up takes an invite code. */
  signup: z.string().optional(),
});
export type Health = z.infer<typeof healthSchema>;
