import {
  linesTotal,
  magnitude,
  t,
  toAmount,
  unitPriceField,
  type Hundredths,
  type Line,
} from '@fundbook/shared';
import * as z from 'zod';
import { typedAmountField, typedDecimal, typedQuantityField } from '@/components/ui';

/** A line item as typed. A discount is marked, since a phone's number pad has no minus. */
export const lineValuesSchema = z.object({
  product: z.string(),
  qty: z.string(),
  unitPrice: z.string(),
  isDiscount: z.boolean(),
});

export type LineValues = z.infer<typeof lineValuesSchema>;

export const BLANK_LINE: LineValues = { product: '', qty: '1', unitPrice: '', isDiscount: false };

export const typedPriceField = (currency: string) => typedAmountField(currency, unitPriceField);

export function lineValuesOf({ product, qty, unitPrice }: Line): LineValues {
  return {
    product,
    qty: typedDecimal(qty),
    unitPrice: typedDecimal(unitPrice.replace('-', '')),
    isDiscount: unitPrice.startsWith('-'),
  };
}

/** The line that brings the others to the amount that was typed. */
export function remainderLine(remainder: Hundredths): LineValues {
  const isDiscount = remainder < 0n;
  const unitPrice = typedDecimal(toAmount(magnitude(remainder)));
  return { product: isDiscount ? t('Discount') : t('Other items'), qty: '1', unitPrice, isDiscount };
}

/** Reads a line's typed numbers. A minus typed on a discount does not turn it back. */
export function typedLineSchema(currency: string) {
  return lineValuesSchema
    .extend({ qty: typedQuantityField, unitPrice: typedPriceField(currency) })
    .transform(({ isDiscount, unitPrice, ...line }): Line => ({
      ...line,
      unitPrice: isDiscount ? `-${unitPrice.replace('-', '')}` : unitPrice,
    }));
}

/** A row that was added and left empty is no line item. */
export const isFilled = (line: LineValues) => Boolean(line.product.trim() || line.unitPrice.trim());

/** What the lines that have a price come to, or null while any of them cannot be read. */
export function typedLinesTotal(lines: LineValues[], currency: string): Hundredths | null {
  const priced = lines.filter(({ unitPrice }) => unitPrice.trim());
  const { data } = z.array(typedLineSchema(currency)).safeParse(priced);
  return data ? linesTotal(data) : null;
}
