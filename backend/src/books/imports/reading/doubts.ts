import { DATE_ORDERS } from '@fundbook/shared';
import * as z from 'zod';

/** What a file leaves open, with an example from it. It becomes a question in the reader's language. */
export const doubtSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['noDateColumn', 'noMoneyColumn']) }),
  z.object({ type: z.literal('guessedMoney'), income: z.int().nullable(), expense: z.int().nullable() }),
  z.object({ type: z.literal('tooMany'), role: z.enum(['category', 'member', 'place']), most: z.int() }),
  z.object({
    type: z.literal('dateOrder'),
    example: z.string(),
    readings: z.array(z.object({ order: z.enum(DATE_ORDERS), day: z.string().optional() })),
  }),
  z.object({ type: z.enum(['decimalMark', 'positiveIs']), example: z.string() }),
  z.object({ type: z.literal('similar'), count: z.int() }),
  z.object({ type: z.literal('beforeOpening'), count: z.int(), day: z.string() }),
]);

export type Doubt = z.infer<typeof doubtSchema>;
