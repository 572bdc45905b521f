import * as z from 'zod';
import { toAmount, toHundredths } from '../money';

export const GRAINS = ['all', 'year', 'month', 'day'] as const;

/** A decimal string on the wire and in a device's storage, and hundredths in code. */
const hundredthsSchema = z.codec(z.string().regex(/^-?\d+\.\d\d$/), z.bigint(), {
  decode: toHundredths,
  encode: toAmount,
});

export const totalSchema = z.object({
  dimension: z.enum([
    'fund',
    'category',
    'member',
    'payment',
    'share',
    'beneficiary',
    'product',
    // Of a product, counted as `QUANTITY_UNITS` says and not in money.
    'quantity',
    'millions',
    'place',
    'opening',
    'move',
  ]),
  grain: z.enum(GRAINS),
  period: z.string(),
  key: z.string(),
  label: z.string(),
  income: hundredthsSchema.in,
  expense: hundredthsSchema.in,
  incomeCount: z.int(),
  expenseCount: z.int(),
});

/** Turns totals as they are sent into totals to count with, and back. */
export const totalsCodec = z.array(
  totalSchema.extend({ income: hundredthsSchema, expense: hundredthsSchema }),
);

export type Dimension = z.infer<typeof totalSchema>['dimension'];
export type Grain = (typeof GRAINS)[number];
