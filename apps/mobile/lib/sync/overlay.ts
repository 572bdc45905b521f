import {
  Tally,
  netOfSteps,
  toAmount,
  toHundredths,
  type Entry,
  type Fund,
  type Hundredths,
  type Step,
  type Total,
} from '@fundbook/shared';
import { countedChanges, isUnsent, type PendingChange } from './pending-change';
import { canFollow, mergedEntries, renamerFor, type Replica } from './replica';

export type ShownEntry = Entry & {
  /** A change to it, or to its receipts, has not reached the server. */
  isWaiting?: boolean;
  /** Receipts that are on the device and not yet in `receipts`. */
  queuedReceipts?: number;
};

/** A replica with the queue laid over it. Every screen of a fund selects from this. */
export interface FundView {
  replica: Replica;
  fund: Fund;
  totals: Total[];
  entries: ShownEntry[];
  /** What the queue adds to the replica. */
  queuedSteps: Step<Entry>[];
  /** The changes on their way to the server, and what they add to the balance. */
  waiting: { count: number; net: Hundredths };
}

/** The entry after a change, or undefined if the change has nothing to add to it. */
function changedEntry(shown: ShownEntry | undefined, change: PendingChange): ShownEntry | undefined {
  const isWaiting = isUnsent(change) || shown?.isWaiting;
  if (change.table === 'entries') {
    const { entry } = change.payload;
    // The server's copy is as new: either it holds this change, or the change will meet a conflict.
    if (shown && shown.version >= entry.version) return undefined;
    const { receipts, position } = shown ?? entry;
    return { ...entry, receipts, position, isWaiting, queuedReceipts: shown?.queuedReceipts };
  }
  if (!shown) return undefined;
  if (change.op === 'insert') return { ...shown, isWaiting, queuedReceipts: (shown.queuedReceipts ?? 0) + 1 };
  return {
    ...shown,
    isWaiting,
    receipts: shown.receipts.filter(({ id }) => id !== change.payload.receiptId),
  };
}

/** Each change replaces the replica's own copy of its entry, so the result is a state that the fund can really have. */
function overlaid(replica: Replica, missing: PendingChange[]): FundView {
  const { fund, totals, entries } = replica;
  if (missing.length === 0)
    return { replica, fund, totals, entries, queuedSteps: [], waiting: { count: 0, net: 0n } };

  const queued = new Set(missing.map(({ payload }) => payload.entry.id));
  const shown = new Map<string, ShownEntry>(
    entries.flatMap((entry) => (queued.has(entry.id) ? [[entry.id, entry]] : [])),
  );
  const rename = renamerFor(replica.parts);
  const queuedSteps: (Step<Entry> & { isUnsent: boolean })[] = [];
  for (const change of missing) {
    const before = shown.get(change.payload.entry.id);
    // Without the server's copy there is nothing to count an edit against.
    const after = before || change.op === 'insert' ? changedEntry(before, change) : undefined;
    if (!after) continue;
    const named = rename(after);
    shown.set(named.id, named);
    if (change.table === 'entries')
      queuedSteps.push({ before: before ?? null, after: named, isUnsent: isUnsent(change) });
  }
  return {
    replica,
    fund: {
      ...fund,
      balance: toAmount(toHundredths(fund.balance) + netOfSteps(queuedSteps)),
      currencyFixed: true,
    },
    totals: new Tally(totals).follow(queuedSteps).totals,
    entries: mergedEntries(entries, [...shown.values()]),
    queuedSteps,
    waiting: {
      count: missing.filter(isUnsent).length,
      net: netOfSteps(queuedSteps.filter((step) => step.isUnsent)),
    },
  };
}

const isSameList = <T>(a: T[], b: T[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Answers the function that lays a queue over replicas. What has not changed keeps its identity. */
export function createViewer() {
  const made = new WeakMap<Replica, { missing: PendingChange[]; view: FundView }>();
  let last: { replicas: Replica[]; changes: PendingChange[]; views: FundView[] } | undefined;

  return (replicas: Replica[], changes: PendingChange[]): FundView[] => {
    if (last?.replicas === replicas && last.changes === changes) return last.views;
    const counted = countedChanges(changes);
    const views = replicas.map((replica) => {
      const { id, revision } = replica.fund;
      const missing = counted.filter(
        ({ fund, status }) => fund.id === id && (status.state !== 'applied' || status.revision > revision),
      );
      const earlier = made.get(replica);
      const view =
        earlier && isSameList(earlier.missing, missing) ? earlier.view : overlaid(replica, missing);
      made.set(replica, { missing, view });
      return view;
    });
    last = { replicas, changes, views: last && isSameList(last.views, views) ? last.views : views };
    return last.views;
  };
}

/** The steps, the queue's included, that a read made at this revision lacks. Undefined if it must be made again. */
export function stepsAfter({ replica, queuedSteps }: FundView, revision: number): Step[] | undefined {
  if (!canFollow(replica, revision)) return undefined;
  return [...replica.steps.filter((step) => step.revision > revision), ...queuedSteps];
}
