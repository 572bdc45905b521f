import * as z from 'zod';
import { msg } from '../language';
import { LIMITS } from '../limits';
import { idField, moneySchema, qtyField } from './fields';

const shareSchema = z.object({ personId: z.string(), weight: z.string() });

export const sharesSchema = z.array(shareSchema);
export const sharesWithAmountsSchema = z.array(shareSchema.extend({ amount: moneySchema }));

export const sharesInput = z
  .array(z.unknown(), { error: msg('Send a list') })
  .max(LIMITS.sharers, {
    error: msg('At most {most, number} people can share an expense', { most: LIMITS.sharers }),
  })
  .pipe(z.array(z.object({ personId: idField, weight: qtyField })))
  .refine((shares) => new Set(shares.map(({ personId }) => personId)).size === shares.length, {
    error: msg('Someone is listed twice'),
    when: ({ issues }) => issues.length === 0,
  })
  .meta({
    description:
      'Splits an expense. Each has personId and weight. For exact shares, send the amounts as weights.',
  });

export type Share = z.infer<typeof shareSchema>;
export type ShareWithAmount = z.infer<typeof sharesWithAmountsSchema>[number];
