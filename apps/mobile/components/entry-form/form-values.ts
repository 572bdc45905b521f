import {
  entryInput,
  lineInput,
  linesTotal,
  newContent,
  readTypedNumber,
  toAmount,
  type Day,
  type EntryContent,
  type EntryKind,
  type Line,
} from '@fundbook/shared';
import * as z from 'zod';
import { typedDecimal } from '@/components/entry-facts/wording';
import { SEPARATORS } from '@/lib/i18n/locale';
import type { ReceiptEdits } from '@/lib/sync/outbox';

/** The Entry form's fields, as typed. */
export interface EntryFormValues {
  kind: EntryKind;
  amount: string;
  date: Day;
  categoryId: string | null;
  memberId: string;
  beneficiary: string;
  invoiceNo: string;
  note: string;
  lineItems: Line[];
  receipts: ReceiptEdits;
}

export interface EntryFormResult {
  content: EntryContent;
  receipts: ReceiptEdits;
}

export const BLANK_LINE: Line = { product: '', qty: '1', unitPrice: '' };

export function formValuesOf(
  entry: Partial<EntryContent> & Pick<EntryContent, 'date' | 'memberId'>,
): EntryFormValues {
  return {
    kind: entry.kind ?? 'expense',
    amount: typedDecimal(entry.amount ?? ''),
    date: entry.date,
    categoryId: entry.categoryId ?? null,
    memberId: entry.memberId,
    beneficiary: entry.beneficiary ?? '',
    invoiceNo: entry.invoiceNo ?? '',
    note: entry.note ?? '',
    lineItems: (entry.lineItems ?? []).map(({ product, qty, unitPrice }) => ({
      product,
      qty: typedDecimal(qty),
      unitPrice: typedDecimal(unitPrice),
    })),
    receipts: { added: [], removedIds: [] },
  };
}

/** A row that was added and left empty is no line item. */
const isFilled = (line: Line) => Boolean(line.product.trim() || line.unitPrice.trim());

function plainDecimal(typed: string, onProblem?: (message: string) => void): string {
  const number = readTypedNumber(typed, SEPARATORS);
  if (number.ok) return number.value;
  onProblem?.(typed.trim() ? number.message : 'Required');
  return '';
}

/** The amount that the rows typed so far come to, or null when there are no line items. */
export function amountFromLines(rows: Line[]): string | null {
  const lines = rows.filter(isFilled);
  if (lines.length === 0) return null;
  const priced = lines.flatMap(
    ({ qty, unitPrice }) =>
      lineInput
        .omit({ product: true })
        .safeParse({ qty: plainDecimal(qty), unitPrice: plainDecimal(unitPrice) }).data ?? [],
  );
  return toAmount(linesTotal(priced));
}

/** Reads the typed numbers, and leaves every rule to the schema that the server uses. */
export const entryFormSchema = z.custom<EntryFormValues>().transform((values, context): EntryFormResult => {
  const report = (path: PropertyKey[]) => (message: string) =>
    context.addIssue({ code: 'custom', path, message });
  const rows = [...values.lineItems.entries()].filter(([, line]) => isFilled(line));
  const lineItems = rows.map(([row, { product, qty, unitPrice }]) => ({
    product,
    qty: plainDecimal(qty, report(['lineItems', row, 'qty'])),
    unitPrice: plainDecimal(unitPrice, report(['lineItems', row, 'unitPrice'])),
  }));
  const amount =
    rows.length > 0 || !values.amount.trim() ? undefined : plainDecimal(values.amount, report(['amount']));
  if (!values.date) report(['date'])('Choose a date');

  const parsed = entryInput.safeParse({ ...values, amount, lineItems });
  if (parsed.success) return { content: newContent(parsed.data, values.memberId), receipts: values.receipts };
  for (const { path, message } of parsed.error.issues) {
    const [field, line, part] = path;
    if (field !== 'lineItems') report(path)(message);
    // What is wrong with the lines as a whole is shown at the amount that they make.
    else report(part ? [field, rows[Number(line)]?.[0] ?? 0, part] : ['amount'])(message);
  }
  return z.NEVER;
});
