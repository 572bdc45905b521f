import { shiftDay, toAmount } from '@fundbook/shared';
import fc from 'fast-check';

/** Days across two year ends, with the ends of months more likely. */
export const anyDay = fc.oneof(
  fc.integer({ min: 0, max: 520 }).map((days) => shiftDay('2025-11-01', days)),
  fc.constantFrom(
    '2025-12-31',
    '2026-01-01',
    '2026-04-30',
    '2026-12-01',
    '2026-12-31',
    '2027-01-01',
    '2027-01-06',
  ),
);

export const anyRange = fc
  .tuple(anyDay, anyDay, fc.boolean(), fc.boolean())
  .map(([a, b, hasFrom, hasTo]) => ({
    ...(hasFrom && { from: a < b ? a : b }),
    ...(hasTo && { to: a < b ? b : a }),
  }));

const anyLine = fc.record({
  product: fc.constantFrom('Bulb', ' bulb', 'Cable'),
  qty: fc.constantFrom('1', '0.5', '8.333'),
  unitPrice: fc.constantFrom('2.01', '49.5', '0.3333'),
});

/** `category` is an index into the fund's categories, or past their end for none. */
export const anyEntry = fc.record({
  kind: fc.constantFrom('income', 'expense'),
  amount: fc.oneof(fc.bigInt(1n, 100_000n), fc.bigInt(1n, 99_999_999_999_999n)).map(toAmount),
  date: anyDay,
  category: fc.integer({ min: 0, max: 8 }),
  beneficiary: fc.constantFrom(null, 'Ali', 'ALI ', 'Café'),
  lineItems: fc.oneof(fc.constant([]), fc.array(anyLine, { maxLength: 3 })),
});

/** The oracle: a plain sum, with none of the product's money code. */
export function plainTotals(entries) {
  const sum = (kind) =>
    entries.reduce(
      (total, entry) => total + (entry.kind === kind ? BigInt(entry.amount.replace('.', '')) : 0n),
      0n,
    );
  const [income, expense] = [sum('income'), sum('expense')];
  return { income: toAmount(income), expense: toAmount(expense), net: toAmount(income - expense) };
}
