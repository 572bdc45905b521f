import * as z from 'zod';
import { msg } from '../language';
import { LIMITS } from '../limits';
import {
  choiceField,
  currencyField,
  dayField,
  instantSchema,
  moneySchema,
  optionalTextField,
  textField,
} from './fields';
import { openingField } from './place';

export const FUND_TYPES = ['personal', 'household', 'business', 'project', 'shared'] as const;
export const roleSchema = choiceField(['owner', 'editor', 'viewer']);
const fundStatusSchema = choiceField(['active', 'archived']);

export const fundSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  type: z.enum(FUND_TYPES),
  currency: z.string(),
  /** True once the fund has had an entry. */
  currencyFixed: z.boolean(),
  description: z.string().nullable(),
  status: fundStatusSchema,
  /** Nothing dated on or before this day can change. */
  closedThrough: z.string().nullable(),
  /** The month, from 1 to 12, in which its financial year starts. */
  yearStartMonth: z.int().default(1),
  balance: moneySchema,
  /** Grows with every change to the fund or to anything in it. */
  revision: z.int(),
  role: roleSchema,
  memberCount: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

const MONTH = { error: msg('Choose a month from 1 to 12') };

const fundFields = z.object({
  name: textField(1, 60),
  type: choiceField(FUND_TYPES),
  currency: currencyField,
  description: optionalTextField(LIMITS.longText),
  yearStartMonth: z.int(MONTH).min(1, MONTH).max(12, MONTH).optional(),
});
export const fundInput = fundFields.extend({ opening: openingField });
export const fundPatch = fundFields
  .extend({ status: fundStatusSchema, closedThrough: dayField.nullable() })
  .partial();

export type Fund = z.infer<typeof fundSchema>;
export type FundType = Fund['type'];
export type FundStatus = Fund['status'];
export type Role = Fund['role'];
export type FundInput = z.output<typeof fundInput>;
export type FundPatch = z.output<typeof fundPatch>;
