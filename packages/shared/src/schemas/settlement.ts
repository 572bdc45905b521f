import * as z from 'zod';
import { msg } from '../language';
import { LIMITS } from '../limits';
import { beforeOpeningField } from './entry';
import { amountField, dayField, idField, moneySchema } from './fields';

const THE_FUND = { description: 'A person, or null for the fund' };
const paymentSchema = z.object({
  fromId: z.string().nullable().meta(THE_FUND),
  toId: z.string().nullable().meta(THE_FUND),
  amount: moneySchema,
});

export const settlementSchema = z.object({ payments: z.array(paymentSchema), revision: z.int() });

const paymentInput = z.object({
  fromId: idField.nullable().meta(THE_FUND),
  toId: idField.nullable().meta(THE_FUND),
  amount: amountField,
});

export const settlementInput = z.object({
  date: dayField,
  payments: z
    .array(z.unknown(), { error: msg('Send a list') })
    .max(LIMITS.entriesTogether, {
      error: msg('Record at most {most, number} payments at once.', { most: LIMITS.entriesTogether }),
    })
    .pipe(z.array(paymentInput))
    .meta({ description: 'Each has fromId, toId and amount, as in the proposal' }),
  today: dayField.optional().meta({ description: 'The day of the proposal; by default `date`' }),
  revision: z
    .int({ error: msg('Enter a whole number from {least}', { least: 0 }) })
    .optional()
    .meta({ description: "The proposal's. A payment that has been recorded since is refused" }),
  placeId: idField
    .optional()
    .meta({ description: 'Where the fund pays and is paid; by default its first place' }),
  beforeOpening: beforeOpeningField,
});

/** It stands in Activity for all the events after the revision `since`. */
export const settlementEventSchema = z.object({
  type: z.literal('settlement_recorded'),
  date: z.string(),
  payments: z.array(paymentSchema),
  since: z.int(),
});

export type SettlementPayment = z.infer<typeof paymentSchema>;
export type Settlement = z.infer<typeof settlementSchema>;
export type SettlementInput = z.output<typeof settlementInput>;
