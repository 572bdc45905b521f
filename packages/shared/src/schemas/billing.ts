import * as z from 'zod';
import { userSchema } from './account';
import { idField, moneySchema, pageOf } from './fields';

export const planStateSchema = userSchema.pick({ plan: true, premiumUntil: true });

const offerSchema = z.object({
  id: z.string(),
  name: z.string(),
  days: z.int(),
  price: moneySchema,
  currency: z.string(),
});
export const offersSchema = pageOf(offerSchema).extend(planStateSchema.shape);
export const purchaseInput = z.object({ offerId: idField });

export type PlanState = z.infer<typeof planStateSchema>;
export type Offer = z.infer<typeof offerSchema>;
export type Offers = z.infer<typeof offersSchema>;
