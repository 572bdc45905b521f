import * as z from 'zod';
import { labels, msg } from '../language';
import { LIMITS } from '../limits';
import {
  choiceField,
  dayRangeFields,
  flagField,
  flowSchema,
  moneySchema,
  pageQuery,
  rangeInOrder,
  wholeNumberField,
} from './fields';

export const REPORT_GROUPS = ['category', 'beneficiary', 'member', 'product', 'month'] as const;
const SHEET_FORMATS = ['xlsx', 'csv'] as const;

export const sheetStyleQuery = z.object({
  format: choiceField(SHEET_FORMATS).optional(),
  decimalMark: choiceField(['.', ',']).optional().meta({ description: 'Of a CSV file. A point by default' }),
  delimiter: choiceField([',', ';'])
    .optional()
    .meta({ description: 'Of a CSV file. By default a comma, or a semicolon beside decimal commas' }),
});

const jsonOrSheet = { ...sheetStyleQuery.shape, format: choiceField(['json', ...SHEET_FORMATS]).optional() };

/** What the Reports screen keeps in its address. */
export const reportChoices = z
  .object({
    group: choiceField(REPORT_GROUPS).default('category'),
    ...dayRangeFields,
    compare: flagField.optional().meta({ description: 'Gives a file columns for the period before' }),
  })
  .check(rangeInOrder);

export const reportQuery = reportChoices.safeExtend({
  ...jsonOrSheet,
  cursor: pageQuery.shape.cursor,
  limit: wholeNumberField(1, LIMITS.reportRows).default(LIMITS.reportRows),
});

export const fundsReportQuery = z.object({ ...dayRangeFields, ...jsonOrSheet }).check(rangeInOrder);

const qtySchema = z.string().nullable().optional();

export const reportSchema = z.object({
  rows: z.array(
    flowSchema.extend({
      /** Null for the entries that have no category, beneficiary or product. */
      key: z.string().nullable(),
      label: z.string(),
      count: z.int(),
      qty: qtySchema.meta({ description: 'Of a product: sold and bought together' }),
      incomeQty: qtySchema,
      expenseQty: qtySchema,
    }),
  ),
  /** Of all rows, on every page. */
  totals: flowSchema,
  /** opening + income − expense + moved = closing. `opening` holds the starting balances inside the range too. */
  balances: z.object({ opening: moneySchema, moved: moneySchema, closing: moneySchema }),
  nextCursor: z.string().nullable(),
  revision: z.int(),
});

export const fundsReportSchema = z.object({
  currencies: z.array(
    z.object({
      currency: z.string(),
      rows: z.array(flowSchema.extend({ key: z.string(), label: z.string() })),
      totals: flowSchema,
    }),
  ),
});

export type SheetStyle = z.output<typeof sheetStyleQuery>;
export type SheetFormat = (typeof SHEET_FORMATS)[number];
export type ReportChoices = z.output<typeof reportChoices>;
export type ReportQuery = Omit<ReportChoices, 'compare'>;
export type ReportGroup = ReportQuery['group'];
export type ReportAsOf = z.infer<typeof reportSchema>;
export type Report = Omit<ReportAsOf, 'revision' | 'nextCursor'>;
export type Balances = Report['balances'];
export type ReportAmounts = Report['totals'];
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
