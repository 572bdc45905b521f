import { divideRounded, fromScaled, magnitude, toScaled } from './decimal';
import { PLACES, type Flow } from './money';
import type { EntryKind } from './schemas/entry';
import type { ReportRow } from './schemas/report';
import type { Dimension } from './schemas/total';

/** Quantities are counted in thousandths. Whole millions have a total of their own, so that no sum outgrows 64 bits. */
export const MILLION = 10n ** BigInt(6 + PLACES.qty);

/** The thousandths that one stands for in these totals. */
export const QUANTITY_UNITS: Partial<Record<Dimension, bigint>> = { quantity: 1n, millions: MILLION };

/** What a line's quantity adds to each of them. */
export function quantityParts(qty: string): { dimension: Dimension; amount: bigint }[] {
  const thousandths = toScaled(qty, PLACES.qty);
  const rest = { dimension: 'quantity', amount: thousandths % MILLION } as const;
  return thousandths < MILLION ? [rest] : [rest, { dimension: 'millions', amount: thousandths / MILLION }];
}

type Quantities = Pick<ReportRow, 'qty' | 'incomeQty' | 'expenseQty'>;

/** Null for the entries that have no product. */
export function writeQuantities(flow: Flow | undefined): Quantities {
  const write = (thousandths: bigint) => fromScaled(thousandths, PLACES.qty, 0);
  return flow
    ? {
        qty: write(flow.income + flow.expense),
        incomeQty: write(flow.income),
        expenseQty: write(flow.expense),
      }
    : { qty: null, incomeQty: null, expenseQty: null };
}

export const readQuantities = ({ incomeQty, expenseQty }: Quantities): Flow => ({
  income: incomeQty ? toScaled(incomeQty, PLACES.qty) : 0n,
  expense: expenseQty ? toScaled(expenseQty, PLACES.qty) : 0n,
});

/**
 * How much of a product was sold (income) or bought (expense), and at what price on average. Amounts are
 * rounded to the cent, so only a price below 1 is given more than two decimals.
 */
export function tradeOf(row: ReportRow, kind: EntryKind): { qty: string; price: string } | undefined {
  const qty = row[`${kind}Qty`];
  const thousandths = readQuantities(row)[kind];
  if (!qty || thousandths <= 0n) return undefined;
  const places = magnitude(toScaled(row[kind], PLACES.qty)) < thousandths ? PLACES.unitPrice : PLACES.amount;
  const price = divideRounded(toScaled(row[kind], places + PLACES.qty), thousandths);
  return { qty, price: fromScaled(price, places, PLACES.amount) };
}
