import * as z from 'zod';
import { msg } from '../language';
import { LIMITS } from '../limits';
import { INTERVALS } from '../recurrence';
import { choiceField, dayField, idField, moneySchema, balanceField, textField } from './fields';
import { personEventSchema } from './person';

const planTermsSchema = z.object({
  name: z.string(),
  every: z.enum(INTERVALS),
  startsOn: z.string(),
  endsOn: z.string().nullable(),
});
const lineSchema = z.object({ personId: z.string(), amount: moneySchema });
const rateSchema = lineSchema.extend({ from: z.string().nullable() });
const chargeTermsSchema = z.object({ label: z.string(), date: z.string() });
const ids = { id: z.string(), fundId: z.string() };

export const duesPlanSchema = planTermsSchema.extend({ ...ids, rates: z.array(rateSchema) });
export const chargeSchema = chargeTermsSchema.extend({ ...ids, lines: z.array(lineSchema) });

/** In the feed, the people who pay alike are listed together. */
const alikeSchema = z.object({ amount: moneySchema, personIds: z.array(z.string()) });
export const fundPlanSchema = planTermsSchema.extend({
  id: ids.id,
  rates: z.array(alikeSchema.extend({ from: rateSchema.shape.from })),
});
export const fundChargeSchema = chargeTermsSchema.extend({ id: ids.id, lines: z.array(alikeSchema) });

export const rateAmountField = balanceField.refine((amount) => !amount.startsWith('-'), {
  error: msg('Must be 0 or more'),
});
const rateInput = z.object({
  personId: idField,
  amount: rateAmountField.meta({ description: '0 stops their dues' }),
  from: dayField.nullable().default(null).meta({ description: "By default the plan's start" }),
});
const LIST = { error: msg('Send a list') };
const paidInto = idField
  .optional()
  .meta({ description: 'The category of its payments, which is marked `paysDues`' });

export const endsAfterStart = z.refine<Pick<PlanTerms, 'startsOn'> & Partial<PlanTerms>>(
  ({ startsOn, endsOn }) => !endsOn || startsOn <= endsOn,
  { path: ['endsOn'], error: msg('The end date is before the start date') },
);

const planFields = z.object({
  name: textField(1, LIMITS.label),
  every: choiceField(INTERVALS),
  startsOn: dayField,
  endsOn: dayField.nullable().optional(),
  rates: z.array(rateInput, LIST),
});
export const duesPlanInput = planFields.extend({ categoryId: paidInto }).check(endsAfterStart);
export const duesPlanPatch = planFields.partial().extend({
  rateChanges: z
    .array(rateInput.extend({ amount: rateAmountField.nullable() }), LIST)
    .optional()
    .meta({
      description: 'Sets these rates and keeps the rest, where `rates` replaces all. Null removes one.',
    }),
});

const chargeLineInput = z.object({
  personId: idField,
  amount: balanceField
    .refine((amount) => amount !== '0.00', { error: msg('Must not be 0') })
    .meta({ description: 'Negative for a waiver' }),
});
const chargeFields = z.object({
  label: textField(1, LIMITS.shortText),
  date: dayField,
  lines: z.array(chargeLineInput, LIST).min(1, { error: msg('Choose at least one person') }),
});
export const chargeInput = chargeFields.extend({ categoryId: paidInto });
export const chargePatch = chargeFields.partial();

/** Names the first few of the people whose rates or lines it touched, and counts them all. */
const touching = personEventSchema.omit({ type: true });
export const duesEventSchema = touching.extend({
  type: z.enum(['dues_added', 'dues_changed', 'dues_deleted']),
  plan: planTermsSchema,
  previous: planTermsSchema.nullable(),
  /** What they were all given, where it is one rate. */
  rate: rateSchema.omit({ personId: true }).nullable(),
});
const chargeSnapshot = chargeTermsSchema.extend({ total: moneySchema });
export const chargeEventSchema = touching.extend({
  type: z.enum(['charge_added', 'charge_changed', 'charge_deleted']),
  charge: chargeSnapshot,
  previous: chargeSnapshot.nullable(),
});

export type PlanTerms = z.infer<typeof planTermsSchema>;
export type Rate = z.infer<typeof rateSchema>;
export type DuesPlan = z.infer<typeof duesPlanSchema>;
export type FundPlan = z.infer<typeof fundPlanSchema>;
export type DuesPlanInput = z.output<typeof duesPlanInput>;
export type DuesPlanPatch = z.output<typeof duesPlanPatch>;
export type RateChange = NonNullable<DuesPlanPatch['rateChanges']>[number];
export type ChargeLine = z.infer<typeof lineSchema>;
export type Charge = z.infer<typeof chargeSchema>;
export type FundCharge = z.infer<typeof fundChargeSchema>;
export type ChargeInput = z.output<typeof chargeInput>;
export type ChargePatch = z.output<typeof chargePatch>;
export type DuesEvent = z.infer<typeof duesEventSchema>;
export type ChargeEvent = z.infer<typeof chargeEventSchema>;
