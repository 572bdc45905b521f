import { divideRounded, fromScaled, toScaled } from './decimal';

/** Money in code and storage: whole hundredths. On the wire it is a decimal string. */
export type Hundredths = bigint;

export const PLACES = { amount: 2, qty: 3, unitPrice: 4 } as const;

export const toHundredths = (amount: string): Hundredths => toScaled(amount, PLACES.amount);
export const toAmount = (hundredths: Hundredths): string => fromScaled(hundredths, PLACES.amount);

export const sumOf = (values: bigint[]): bigint => values.reduce((sum, value) => sum + value, 0n);

export interface Flow {
  income: Hundredths;
  expense: Hundredths;
}

export const NO_FLOW: Flow = { income: 0n, expense: 0n };

export function flowOf(kind: keyof Flow, amount: Hundredths): Flow {
  return { ...NO_FLOW, [kind]: amount };
}

export function addFlows(a: Flow, b: Flow): Flow {
  return { income: a.income + b.income, expense: a.expense + b.expense };
}

export const netOf = (flow: Flow): Hundredths => flow.income - flow.expense;

export function flowToAmounts(flow: Flow): { income: string; expense: string; net: string } {
  return { income: toAmount(flow.income), expense: toAmount(flow.expense), net: toAmount(netOf(flow)) };
}

export function flowFromAmounts(amounts: { income: string; expense: string }): Flow {
  return { income: toHundredths(amounts.income), expense: toHundredths(amounts.expense) };
}

interface PricedLine {
  qty: string;
  unitPrice: string;
}

const LINE_UNITS_PER_HUNDREDTH = 10n ** BigInt(PLACES.qty + PLACES.unitPrice - PLACES.amount);

/** Each line's step in the rounded running total, so the shares add up to the amount exactly. */
export function lineShares(lines: PricedLine[]): Hundredths[] {
  let exact = 0n;
  let rounded = 0n;
  return lines.map(({ qty, unitPrice }) => {
    const before = rounded;
    exact += toScaled(qty, PLACES.qty) * toScaled(unitPrice, PLACES.unitPrice);
    rounded = divideRounded(exact, LINE_UNITS_PER_HUNDREDTH);
    return rounded - before;
  });
}

export const linesTotal = (lines: PricedLine[]): Hundredths => sumOf(lineShares(lines));
