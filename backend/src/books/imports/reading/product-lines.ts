// A row of a till's or a sales book's list: one product, how many, and their total.
import { PLACES, entryInput, linesTotal, toAmount, toHundredths, type DecimalMark } from '@fundbook/shared';
import type { Cell } from '../cells/table';
import type { Reason, RowEntry } from './file-row';

function quantityIn(cell: Cell, decimalMark: DecimalMark): number {
  if (typeof cell === 'number') return cell;
  const thousands = decimalMark === '.' ? /[,\s](?=\d{3})/g : /[.\s](?=\d{3})/g;
  return Number(String(cell).replace(thousands, '').replace(',', '.') || 1);
}

/** The total is what was paid, so the unit price follows from it. */
export function withProductLine(
  entry: RowEntry,
  product: string,
  quantity: Cell,
  decimalMark: DecimalMark,
): RowEntry | Reason {
  const { kind, date, amount } = entry;
  const count = Math.abs(quantityIn(quantity, decimalMark));
  const linesOf = (...parts: [qty: number, unitPrice: string][]) =>
    entryInput.safeParse({
      kind,
      date,
      lineItems: parts.map(([qty, unitPrice]) => ({ product, qty: qty.toFixed(PLACES.qty), unitPrice })),
    }).data?.lineItems;
  const price = (Number(amount) / count).toFixed(PLACES.unitPrice);
  const even = linesOf([count, price]);
  if (even && linesTotal(even) === toHundredths(amount)) return { ...entry, lineItems: even };
  // No price gives this total, so the last unit takes what is left.
  const others = linesOf([count - 1, price]);
  const lineItems =
    others && linesOf([count - 1, price], [1, toAmount(toHundredths(amount) - linesTotal(others))]);
  return lineItems ? { ...entry, lineItems } : { code: 'badLines' };
}
