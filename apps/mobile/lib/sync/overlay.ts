import {
  NO_FLOW,
  addFlows,
  entryFlow,
  matchesFilter,
  type Entry,
  type EntryFilter,
  type Flow,
} from '@fundbook/shared';
import { isEntryChange, isUnsent, standing, type PendingChange } from './pending-change';

/** The changes that figures read at this revision of a fund do not include yet, and that must be laid over them. */
export function missingFrom(changes: PendingChange[], fundId: string, revision: number): PendingChange[] {
  return standing(changes).filter(
    ({ fund, status }) => fund.id === fundId && (status.state !== 'applied' || status.revision > revision),
  );
}

export interface Movement {
  entry: Entry;
  count: 1 | -1;
  flow: Flow;
}

/** Each change as an entry counted out and an entry counted in. Every overlaid figure is a sum of these. */
export function movementsOf(missing: PendingChange[]): Movement[] {
  return missing.filter(isEntryChange).flatMap(({ payload: { entry, before } }): Movement[] => {
    const added: Movement = { entry, count: 1, flow: entryFlow(entry) };
    if (!before) return [added];
    const { income, expense } = entryFlow(before);
    return [{ entry: before, count: -1, flow: { income: -income, expense: -expense } }, added];
  });
}

/** What the missing changes add to the totals of the entries that match. */
export function shiftOf(missing: PendingChange[], filter: EntryFilter = {}): Flow & { count: number } {
  const moved = movementsOf(missing).filter(({ entry }) => matchesFilter(entry, filter));
  const flow = moved.reduce((sum, movement) => addFlows(sum, movement.flow), NO_FLOW);
  return { ...flow, count: moved.reduce((sum, { count }) => sum + count, 0) };
}

export type ShownEntry = Entry & {
  /** A change to it, or to its receipts, has not reached the server. */
  isWaiting?: boolean;
  /** Receipts that are on the device and not yet in `receipts`. */
  queuedReceipts?: number;
};

/** The entries with the missing changes made to them, and those that the changes bring in. Not sorted. */
export function overlayEntries(entries: Entry[], missing: PendingChange[]): ShownEntry[] {
  if (missing.length === 0) return entries;
  const byId = new Map<string, ShownEntry>(entries.map((entry) => [entry.id, entry]));
  for (const change of missing) {
    const { entry } = change.payload;
    const shown = byId.get(entry.id);
    const isWaiting = isUnsent(change) || shown?.isWaiting;
    if (change.table === 'entries') {
      const { receipts, position } = shown ?? entry;
      byId.set(entry.id, { ...entry, receipts, position, isWaiting, queuedReceipts: shown?.queuedReceipts });
    } else if (shown && change.op === 'insert') {
      byId.set(entry.id, { ...shown, isWaiting, queuedReceipts: (shown.queuedReceipts ?? 0) + 1 });
    } else if (shown && change.op === 'delete') {
      const { receiptId } = change.payload;
      byId.set(entry.id, {
        ...shown,
        isWaiting,
        receipts: shown.receipts.filter(({ id }) => id !== receiptId),
      });
    }
  }
  return [...byId.values()];
}
