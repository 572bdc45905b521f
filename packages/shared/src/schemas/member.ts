import * as z from 'zod';
import { flagField, instantSchema, moneySchema, pageQuery } from './fields';
import { roleSchema } from './fund';

export const memberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  role: roleSchema,
  joinedAt: instantSchema,
  leftAt: instantSchema.nullable(),
  /** The income and the expense recorded as this member's. */
  paidIn: moneySchema,
  paidOut: moneySchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberListQuery = pageQuery.extend({ former: flagField.default(false) });
export type MemberListQuery = z.output<typeof memberListQuery>;
