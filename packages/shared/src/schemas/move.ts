import * as z from 'zod';
import { msg } from '../language';
import { LIMITS } from '../limits';
import { beforeOpeningField, entryIdField, entrySchema, expectedCurrencyField, placeIdField } from './entry';
import { amountField, dayField, idField, optionalTextField } from './fields';

const moveEndInput = z.object(
  { fundId: idField, placeId: placeIdField, entryId: entryIdField, currency: expectedCurrencyField },
  { error: msg('Required') },
);

export const moveInput = z.object({
  amount: amountField,
  date: dayField,
  from: moveEndInput,
  to: moveEndInput,
  toAmount: amountField.nullish().meta({ description: 'What arrives. Needed between two currencies' }),
  note: optionalTextField(LIMITS.longText),
  beforeOpening: beforeOpeningField,
});

export const moveSchema = z.object({
  /** Out, then in. */
  entries: z.array(entrySchema),
  /** Of the fund that the money left. */
  revision: z.int(),
});

export type MoveInput = z.output<typeof moveInput>;
export type Move = z.infer<typeof moveSchema>;
