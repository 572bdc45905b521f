import * as z from 'zod';
import type { DayRange } from '../dates';
import { labels, msg } from '../language';
import { choiceField, dayRangeFields, flowSchema, moneySchema, rangeInOrder } from './fields';

export const REPORT_GROUPS = ['category', 'beneficiary', 'member', 'product', 'month'] as const;

export const reportQuery = z
  .object({
    group: choiceField(REPORT_GROUPS).default('category'),
    format: choiceField(['json', 'csv']).optional(),
    ...dayRangeFields,
  })
  .check(rangeInOrder);

export const reportSchema = z.object({
  /** `key` is null for the entries that have no category, beneficiary or product. */
  rows: z.array(flowSchema.extend({ key: z.string().nullable(), label: z.string(), count: z.int() })),
  totals: flowSchema,
  /** opening + income − expense + moved = closing. `opening` holds the starting balances inside the range too. */
  balances: z.object({ opening: moneySchema, moved: moneySchema, closing: moneySchema }),
  revision: z.int(),
});

export type ReportQuery = Omit<z.output<typeof reportQuery>, 'format'>;
export type ReportGroup = ReportQuery['group'];
export type ReportAsOf = z.infer<typeof reportSchema>;
export type Report = Omit<ReportAsOf, 'revision'>;
export type Balances = Report['balances'];
export type ReportRow = Omit<Report['rows'][number], 'count'>;

export const REPORT_GROUP_NAMES: Record<ReportGroup, string> = labels({
  category: msg('Category'),
  beneficiary: msg('Beneficiary'),
  member: msg('Member'),
  product: msg('Product'),
  month: msg('Month'),
});

/** The label of the row for entries that have none. */
export const REPORT_NONE_LABELS: Partial<Record<ReportGroup, string>> = labels({
  category: msg('Uncategorised'),
  beneficiary: msg('None'),
  product: msg('No product'),
});

/** Keeps a file's name under 255 bytes in any script. */
const NAME_LETTERS = 40;

/**
 * Such as "Home-by-category-from-2027-01-01.csv", or "Home-entries.csv" without a group. Only letters and
 * digits of the fund's name are kept, so it is safe in a path and in a header.
 */
function fileName(fundName: string, ...parts: (string | undefined)[]): string {
  const letters = [...fundName].slice(0, NAME_LETTERS).join('');
  const words = letters.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Fund'];
  return `${[...words, ...parts].filter(Boolean).join('-')}.csv`;
}

export function csvFileName(fundName: string, { group, from, to }: DayRange & Partial<ReportQuery>): string {
  return fileName(fundName, group ? `by-${group}` : 'entries', from && `from-${from}`, to && `to-${to}`);
}

export const arrearsFileName = (fundName: string, today: string) => fileName(fundName, 'arrears', today);
