import * as z from 'zod';
import { LIMITS } from '../limits';
import { balanceField, dayField, idField, idParams, moneySchema, textField } from './fields';

/** A bank account or a cash box. A fund's first place has the fund's own id. */
export const fundPlaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  retired: z.boolean(),
  /** The date of its latest reconciliation. */
  reconciledThrough: z.string().nullable(),
});

/** A pocket has the id and the name of its person. */
export const placeSchema = fundPlaceSchema.extend({ isPocket: z.boolean(), balance: moneySchema });

const openingInput = z.object({ amount: balanceField, date: dayField });
export const openingField = openingInput
  .nullish()
  .meta({ description: 'Its starting balance; negative for an overdraft' });

const nameField = textField(1, LIMITS.label);
export const placeInput = z.object({ name: nameField, opening: openingField });
export const placePatch = z.object({ name: nameField, retired: z.boolean() }).partial();
export const placeParams = idParams.extend({ placeId: idField });

const placeSnapshot = fundPlaceSchema.pick({ name: true, retired: true });

export const placeEventSchema = z.object({
  type: z.enum(['place_added', 'place_changed', 'place_deleted']),
  place: placeSnapshot,
  previous: placeSnapshot.nullable(),
});

export type FundPlace = z.infer<typeof fundPlaceSchema>;
export type Place = z.infer<typeof placeSchema>;
export type OpeningInput = z.output<typeof openingInput>;
export type PlaceInput = z.output<typeof placeInput>;
export type PlacePatch = z.output<typeof placePatch>;
