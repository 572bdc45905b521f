import { caseless, lineShares, searchable, toHundredths, type EntryContent } from '@fundbook/shared';
import type { Dimension, Grain, TotalRow } from '../common/database/tables';

const PERIOD_LENGTHS: [Grain, number][] = [
  ['year', 4],
  ['month', 7],
  ['day', 10],
];

interface Part {
  dimension: Dimension;
  key: string;
  label?: string;
  amount: bigint;
}

function partsOf(entry: EntryContent): Part[] {
  const amount = toHundredths(entry.amount);
  const named = (dimension: Dimension, label: string, share = amount): Part => ({
    dimension,
    key: caseless(label),
    label,
    amount: share,
  });
  const shares = lineShares(entry.lineItems);
  const products = entry.lineItems.map((line, index) => named('product', line.product, shares[index]));
  return [
    { dimension: 'fund', key: '', amount },
    { dimension: 'category', key: entry.categoryId ?? '', amount },
    { dimension: 'member', key: entry.memberId, amount },
    named('beneficiary', entry.beneficiary ?? ''),
    ...(products.length > 0 ? products : [named('product', '')]),
  ];
}

/** Changes to one fund's kept totals, gathered so that each row is written once. */
export class Tally {
  private readonly byKey = new Map<string, TotalRow>();

  constructor(private readonly fundId: string) {}

  /** Counts an entry in (1) or out (-1) of every total that it belongs to. */
  count(entry: EntryContent, sign: 1 | -1): this {
    for (const { dimension, key, label = '', amount } of partsOf(entry)) {
      const searchText = label && searchable(label);
      for (const [grain, length] of PERIOD_LENGTHS) {
        const row = this.rowFor(dimension, grain, entry.date.slice(0, length), key);
        row[entry.kind] += sign > 0 ? amount : -amount;
        row[`${entry.kind}Count`] += sign;
        if (sign > 0) Object.assign(row, { label, searchText });
      }
    }
    return this;
  }

  get rows(): TotalRow[] {
    return [...this.byKey.values()];
  }

  private rowFor(dimension: Dimension, grain: Grain, period: string, key: string): TotalRow {
    const id = `${dimension} ${period} ${key}`;
    let row = this.byKey.get(id);
    if (!row) {
      const zero = { income: 0n, expense: 0n, incomeCount: 0, expenseCount: 0 };
      row = { fundId: this.fundId, dimension, grain, period, key, label: '', searchText: '', ...zero };
      this.byKey.set(id, row);
    }
    return row;
  }
}
