import { caseless, lineShares, searchable, toHundredths, type EntryContent } from '@fundbook/shared';
import type { Dimension, Grain, TotalRow } from '../../common/database/tables';

const PERIOD_LENGTHS: [Grain, number][] = [
  ['year', 4],
  ['month', 7],
  ['day', 10],
];

const COUNTERS = { income: 'incomeCount', expense: 'expenseCount' } as const;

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
  readonly rows: TotalRow[] = [];
  /** For each dimension and key, its rows by period. */
  private readonly series = new Map<string, Map<string, TotalRow>>();

  constructor(private readonly fundId: string) {}

  /** Counts an entry in (1) or out (-1) of every total that it belongs to. */
  count(entry: EntryContent, sign: 1 | -1): this {
    const periods = PERIOD_LENGTHS.map(([grain, length]) => ({ grain, period: entry.date.slice(0, length) }));
    const counter = COUNTERS[entry.kind];
    for (const part of partsOf(entry)) {
      const { label = '', amount } = part;
      const searchText = label && searchable(label);
      const byPeriod = this.seriesOf(part);
      for (const { grain, period } of periods) {
        const row = byPeriod.get(period) ?? this.startRow(byPeriod, part, grain, period);
        row[entry.kind] += sign > 0 ? amount : -amount;
        row[counter] += sign;
        if (sign < 0) continue;
        row.label = label;
        row.searchText = searchText;
      }
    }
    return this;
  }

  private seriesOf({ dimension, key }: Part): Map<string, TotalRow> {
    const id = `${dimension} ${key}`;
    let byPeriod = this.series.get(id);
    if (!byPeriod) this.series.set(id, (byPeriod = new Map()));
    return byPeriod;
  }

  private startRow(
    byPeriod: Map<string, TotalRow>,
    { dimension, key }: Part,
    grain: Grain,
    period: string,
  ): TotalRow {
    const row = {
      fundId: this.fundId,
      dimension,
      grain,
      period,
      key,
      label: '',
      searchText: '',
      income: 0n,
      expense: 0n,
      incomeCount: 0,
      expenseCount: 0,
    };
    byPeriod.set(period, row);
    this.rows.push(row);
    return row;
  }
}
