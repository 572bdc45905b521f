import {
  beforeOpeningField,
  canBeSplit,
  contentOf,
  entryContentSchema,
  entryInput,
  newContent,
  t,
  toHundredths,
  type EntryContent,
  type Fund,
  type Hundredths,
} from '@fundbook/shared';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { typedAmountField, typedDecimal } from '@/components/ui';
import type { ReceiptEdits } from '@/lib/sync/outbox';
import type { Answers } from '@/lib/sync/writes';
import { putsFirst } from './fund-types';
import {
  BLANK_LINE,
  isFilled,
  lineValuesOf,
  lineValuesSchema,
  typedLineSchema,
  typedLinesTotal,
} from './line-values';
import { readSplit, splitValuesOf, splitValuesSchema } from './split-values';
import { NO_PLAN, planValuesSchema, type PlanValues } from './plan-values';

/** The Entry form's values: an entry's content with its numbers as typed, and what only the form needs. */
export const formValuesSchema = entryContentSchema.omit({ shares: true }).extend({
  split: splitValuesSchema.nullable(),
  lineItems: z.array(lineValuesSchema),
  fundId: z.string(),
  version: z.int(),
  /** Until the user has chosen a category, a known beneficiary may bring its own. */
  isCategoryChosen: z.boolean(),
  beforeOpening: beforeOpeningField.unwrap().nullable(),
  /** Of a move's other side. */
  otherCurrency: z.string(),
  plan: planValuesSchema,
  photos: z.array(z.string()),
  removedReceiptIds: z.array(z.string()),
});

export type EntryFormValues = z.infer<typeof formValuesSchema>;

export interface EntryFormResult {
  content: EntryContent & Answers;
  plan: PlanValues;
  receipts: ReceiptEdits;
  /** The version on which the edit was begun, which a draft remembers. */
  version: number;
}

export type EntryFormApi = UseFormReturn<EntryFormValues, unknown, EntryFormResult>;

/** `version` is that of the entry to edit, or 0 for a new one. */
export function formValuesOf(
  content: EntryContent,
  fund: Pick<Fund, 'id' | 'type'>,
  version = 0,
): EntryFormValues {
  const { otherSide, shares, ...plain } = contentOf(content);
  const opensWithLine = version === 0 && content.lineItems.length === 0 && putsFirst(fund, 'lineItems');
  return {
    ...plain,
    split: shares.length > 0 ? splitValuesOf(content) : null,
    amount: toHundredths(content.amount) > 0n ? typedDecimal(content.amount) : '',
    lineItems: opensWithLine ? [BLANK_LINE] : content.lineItems.map(lineValuesOf),
    otherSide: otherSide && { ...otherSide, amount: otherSide.amount && typedDecimal(otherSide.amount) },
    otherCurrency: '',
    beforeOpening: null,
    fundId: fund.id,
    version,
    isCategoryChosen: content.categoryId !== null,
    plan: NO_PLAN,
    photos: [],
    removedReceiptIds: [],
  };
}

export function typedHundredths(amount: string, currency: string): Hundredths | null {
  const { data } = typedAmountField(currency).safeParse(amount);
  return data ? toHundredths(data) : null;
}

/** What Save would store, or null while that cannot be told. */
export function totalOf(
  { amount, lineItems }: Pick<EntryFormValues, 'amount' | 'lineItems'>,
  currency: string,
): Hundredths | null {
  if (lineItems.some(isFilled)) return typedLinesTotal(lineItems, currency);
  return amount.trim() ? typedHundredths(amount, currency) : 0n;
}

/** Reads the typed numbers, and leaves every rule to the schema that the server uses. */
export function entryFormSchema(currency: string) {
  const [lineSchema, amountSchema] = [typedLineSchema(currency), typedAmountField(currency)];

  return z.custom<EntryFormValues>().transform((values, context): EntryFormResult => {
    const report = (path: PropertyKey[], message: string) =>
      context.addIssue({ code: 'custom', path, message });
    function read<T>(schema: z.ZodType<T>, typed: unknown, ...at: PropertyKey[]): T | undefined {
      const { data, error } = schema.safeParse(typed);
      for (const { path, message } of error?.issues ?? []) report([...at, ...path], message);
      return data;
    }

    const isOrdinary = values.nature === 'ordinary';
    const move = values.nature === 'move' && values.otherSide;
    const rows = [...values.lineItems.entries()].filter(([, line]) => isFilled(line));
    const lineItems = rows.map(([row, line]) => read(lineSchema, line, 'lineItems', row) ?? line);
    const isAmountTyped = rows.length === 0 && values.amount.trim() !== '';
    const amount = isAmountTyped ? read(amountSchema, values.amount, 'amount') : undefined;
    const { plan } = values;
    if (plan.every !== 'once' && plan.endsOn && plan.endsOn < values.date)
      report(['plan'], t('The end date is before the start date'));
    if (!values.date) report(['date'], t('Choose a date'));
    if (!values.memberId && isOrdinary) report(['memberId'], t('Choose whose payment this is'));

    const otherAmount =
      move && move.amount !== null
        ? read(typedAmountField(values.otherCurrency || currency), move.amount, 'otherSide', 'amount')
        : null;

    const split =
      values.split && canBeSplit(values)
        ? readSplit(values.split, totalOf(values, currency), currency)
        : undefined;
    if (split?.problem) report(['split'], split.problem);

    const { data, error } = entryInput.safeParse({
      ...values,
      shares: split?.shares,
      // What was typed before Move was chosen is out of sight.
      ...(move && values.version === 0 && { beneficiary: null, invoiceNo: null, categoryId: null }),
      amount,
      lineItems,
      memberId: values.memberId || undefined,
      nature: move ? undefined : values.nature,
      beforeOpening: values.beforeOpening ?? undefined,
    });
    for (const { path, message } of error?.issues ?? []) {
      const [field, line, part] = path;
      if (field === 'shares') report(['split'], message);
      else if (field !== 'lineItems') report(path, message);
      // What is wrong with the lines as a whole is shown at the amount that they make.
      else report(part ? [field, rows[Number(line)]?.[0] ?? 0, part] : ['amount'], message);
    }
    if (!data) return z.NEVER;
    return {
      content: {
        ...newContent(data, values.memberId),
        ...(move && { nature: 'move', otherSide: { ...move, amount: otherAmount ?? null } }),
        beforeOpening: data.beforeOpening,
      },
      plan,
      receipts: { added: values.photos, removedIds: values.removedReceiptIds },
      version: values.version,
    };
  });
}
