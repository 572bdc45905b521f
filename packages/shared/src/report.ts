import { isInRange, monthOf, type DayRange } from './dates';
import {
  NO_FLOW,
  addFlows,
  flowFromAmounts,
  flowOf,
  flowToAmounts,
  toAmount,
  toHundredths,
  type Flow,
} from './money';
import { entryNet, postingsOf, type CountedEntry, type Step } from './postings';
import { QUANTITY_UNITS, readQuantities, writeQuantities } from './quantities';
import type { Balances, Report, ReportAmounts, ReportQuery } from './schemas/report';

export interface ReportGroupSums extends Flow {
  /** '' for the entries that have no category, beneficiary or product. */
  key: string;
  label: string;
  count: number;
  /** Of a product, in thousandths. */
  quantities: Flow;
}

export interface ReportNames {
  /** For groups that are keyed by id. An id that is not here has gone, and counts as none. */
  byId?: Map<string, string> | undefined;
  /** The label of the group without a key. */
  none: string;
}

const byKey = (a: ReportGroupSums, b: ReportGroupSums) => (a.key < b.key ? -1 : 1);

function largestFirst(a: ReportGroupSums, b: ReportGroupSums): number {
  const [first, second] = [a.income + a.expense, b.income + b.expense];
  return first === second ? byKey(a, b) : first < second ? 1 : -1;
}

/** Joins the sums of each key into one row, and names and orders the rows. */
export function composeReport(
  sums: ReportGroupSums[],
  { group }: ReportQuery,
  { byId, none }: ReportNames,
): Omit<Report, 'balances'> {
  const joined = new Map<string, ReportGroupSums>();
  for (const part of sums) {
    const key = !byId || byId.has(part.key) ? part.key : '';
    const earlier = joined.get(key);
    const { income, expense } = earlier ? addFlows(earlier, part) : part;
    const label = earlier?.label ?? (key ? (byId?.get(key) ?? part.label) : none);
    const quantities = earlier ? addFlows(earlier.quantities, part.quantities) : part.quantities;
    joined.set(key, { key, label, income, expense, quantities, count: part.count + (earlier?.count ?? 0) });
  }
  const groups = [...joined.values()]
    .filter(({ count }) => count > 0)
    .sort(group === 'month' ? byKey : largestFirst);
  return {
    rows: groups.map((row) => ({
      key: row.key || null,
      label: row.label,
      count: row.count,
      ...flowToAmounts(row),
      ...(group === 'product' && writeQuantities(row.key ? row.quantities : undefined)),
    })),
    totals: flowToAmounts(groups.reduce<Flow>(addFlows, NO_FLOW)),
  };
}

/** A report as it is after these changes to its fund's entries. */
export function reportAfter(
  rows: Report['rows'],
  steps: Step[],
  query: ReportQuery,
  names: ReportNames,
): Omit<Report, 'balances'> {
  function sumsOf(entry: CountedEntry | null, count: 1 | -1): ReportGroupSums[] {
    if (!entry || !isInRange(entry.date, query)) return [];
    const month = query.group === 'month' ? monthOf(entry.date) : undefined;
    return postingsOf(entry).flatMap(({ dimension, key, label, kind, amount }) => {
      const unit = QUANTITY_UNITS[dimension];
      const flow = flowOf(kind, amount * (unit ?? 1n) * BigInt(count));
      if (unit)
        return query.group === 'product' ? { key, label, count: 0, ...NO_FLOW, quantities: flow } : [];
      if (dimension !== (month ? 'fund' : query.group)) return [];
      return { key: month ?? key, label: month ?? label, count, ...flow, quantities: NO_FLOW };
    });
  }
  const read = rows.map((row) => ({
    ...row,
    key: row.key ?? '',
    ...flowFromAmounts(row),
    quantities: readQuantities(row),
  }));
  const moved = steps.flatMap(({ before, after }) => [...sumsOf(after, 1), ...sumsOf(before, -1)]);
  return composeReport([...read, ...moved], query, names);
}

/** A range's income and expense as they are after these changes to its fund's entries. */
export function totalsAfter(totals: ReportAmounts, steps: Step[], range: DayRange): ReportAmounts {
  const flows = (entry: CountedEntry | null, sign: bigint) =>
    (entry && isInRange(entry.date, range) ? postingsOf(entry) : [])
      .filter(({ dimension }) => dimension === 'fund')
      .map(({ kind, amount }) => flowOf(kind, amount * sign));
  const moved = steps.flatMap(({ before, after }) => [...flows(before, -1n), ...flows(after, 1n)]);
  return flowToAmounts(moved.reduce(addFlows, flowFromAmounts(totals)));
}

/** A range's balances as they are after these changes to its fund's entries. */
export function balancesAfter(balances: Balances, steps: Step[], range: DayRange): Balances {
  const added = { opening: 0n, moved: 0n, closing: 0n };
  function count(entry: CountedEntry | null, sign: bigint): void {
    if (!entry || !isInRange(entry.date, { to: range.to })) return;
    const net = entryNet(entry) * sign;
    added.closing += net;
    if (entry.nature === 'opening' || !isInRange(entry.date, range)) added.opening += net;
    else if (entry.nature === 'move') added.moved += net;
  }
  for (const { before, after } of steps) {
    count(before, -1n);
    count(after, 1n);
  }
  const figure = (name: keyof Balances) => toAmount(toHundredths(balances[name]) + added[name]);
  return { opening: figure('opening'), moved: figure('moved'), closing: figure('closing') };
}
