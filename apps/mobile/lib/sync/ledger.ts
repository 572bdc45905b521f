import {
  NO_FLOW,
  addFlows,
  entryNet,
  flowFromAmounts,
  flowOf,
  isUnfiltered,
  matcherOf,
  netOf,
  toHundredths,
  type CountedEntry,
  type EntryFilter,
  type EntryTotals,
  type Flow,
  type Hundredths,
  type Step,
} from '@fundbook/shared';
import { stepsAfter, type FundView, type ShownEntry } from './overlay';
import { endOfList, isUpTo, type Replica } from './replica';

export interface LedgerLine {
  entry: ShownEntry;
  /** The fund's balance after this entry. A filtered list has none, nor has an unsent entry past those held. */
  runningBalance: Hundredths | null;
}

/** Whether the server may have entries that match and that the replica lacks. */
export function hasMoreOnServer(replica: Replica, filter: EntryFilter): boolean {
  const end = endOfList(replica, filter);
  return end !== null && !(end && filter.from && end.date < filter.from);
}

/** The entries that match, as far as they are held with no gap, and then any unsent ones from further back. */
export function viewLedger({ replica, fund, entries }: FundView, filter: EntryFilter): LedgerLine[] {
  const end = endOfList(replica, filter);
  const matches = matcherOf(filter);
  const hasBalances = isUnfiltered(filter);
  let balance = toHundredths(fund.balance);
  const lines: LedgerLine[] = [];
  for (const entry of entries) {
    const isHeld = end !== undefined && isUpTo(end, entry);
    if (!(isHeld || entry.isWaiting) || !matches(entry)) continue;
    lines.push({ entry, runningBalance: hasBalances && isHeld ? balance : null });
    // Between the two sides of a move within the fund, it had neither more nor less.
    if (hasBalances && entry.otherSide?.fundId !== fund.id) balance -= entryNet(entry);
  }
  return lines;
}

/** The entries of a list as steps from nothing. */
export const stepsOfLedger = (view: FundView, filter: EntryFilter): Step[] =>
  viewLedger(view, filter).map(({ entry }) => ({ before: null, after: entry }));

/** The server's totals brought up to date, or without them those of the entries that are held. */
export function viewTotals(view: FundView, filter: EntryFilter, read: EntryTotals | undefined) {
  const lacked = read && stepsAfter(view, read.revision);
  const matches = matcherOf(filter);
  let flow: Flow = lacked ? flowFromAmounts(read) : NO_FLOW;
  let count = lacked ? read.count : 0;
  const nets = {
    opening: lacked ? toHundredths(read.opening) : 0n,
    move: lacked ? toHundredths(read.moved) : 0n,
  };
  function add(entry: CountedEntry | null, sign: 1 | -1) {
    if (!entry || !matches(entry)) return;
    const added = flowOf(entry.kind, toHundredths(entry.amount) * BigInt(sign));
    if (entry.nature === 'ordinary') flow = addFlows(flow, added);
    else nets[entry.nature] += netOf(added);
    count += sign;
  }
  for (const { before, after } of lacked ?? stepsOfLedger(view, filter)) {
    add(before, -1);
    add(after, 1);
  }
  return {
    ...flow,
    opening: nets.opening,
    moved: nets.move,
    count,
    isPartial: !lacked && hasMoreOnServer(view.replica, filter),
  };
}
