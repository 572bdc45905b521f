import * as z from 'zod';

export const healthSchema = z.object({ status: z.literal('ok'), demo: z.literal(true).optional() });
export type Health = z.infer<typeof healthSchema>;
