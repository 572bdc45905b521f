import * as z from 'zod';
import { choiceField, dayRangeFields, flowSchema, rangeInOrder } from './fields';

export const REPORT_GROUPS = ['category', 'beneficiary', 'member', 'product', 'month'] as const;

export const reportQuery = z
  .object({ group: choiceField(REPORT_GROUPS).default('category'), ...dayRangeFields })
  .check(rangeInOrder);

export const reportSchema = z.object({
  /** `key` is null for the entries that have no category, beneficiary or product. */
  rows: z.array(flowSchema.extend({ key: z.string().nullable(), label: z.string() })),
  totals: flowSchema,
});

export type ReportQuery = z.output<typeof reportQuery>;
export type ReportGroup = ReportQuery['group'];
export type Report = z.infer<typeof reportSchema>;
