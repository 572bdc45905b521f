import {
  countHolding,
  isStartingBalance,
  openingOf,
  openingsCorrectedBy,
  otherSideOf,
  type Entry,
  type Step,
} from '@fundbook/shared';
import { entryIdsOf, isUnsent, type EntryChange, type PendingChange } from './pending-change';
import { renamerFor, type Replica } from './replica';

export type ShownEntry = Entry & {
  /** A change to it, or to its receipts, has not reached the server. */
  isWaiting?: boolean;
  /** Receipts that are on the device and not yet in `receipts`. */
  queuedReceipts?: number;
};

function withReceiptChange(
  shown: ShownEntry,
  change: Extract<PendingChange, { table: 'receipts' }>,
): ShownEntry {
  const isWaiting = isUnsent(change) || shown.isWaiting;
  return change.op === 'insert'
    ? { ...shown, isWaiting, queuedReceipts: (shown.queuedReceipts ?? 0) + 1 }
    : { ...shown, isWaiting, receipts: shown.receipts.filter(({ id }) => id !== change.payload.receiptId) };
}

/** The server's copy of a move's side that is not held, as the side that is held tells it. */
function toldByOtherSide(replicas: Replica[], { otherSide }: Entry): Entry | undefined {
  const held =
    otherSide &&
    replicas
      .find(({ fund }) => fund.id === otherSide.fundId)
      ?.entries.find(({ id }) => id === otherSide.entryId);
  return held ? otherSideOf({ ...held, receipts: [] }) : undefined;
}

/**
 * Plays changes on one fund's entries as the server will. Each replaces the replica's own copy of its entry,
 * so the result is a state that the fund can really have.
 */
export function playQueue(replica: Replica, changes: PendingChange[], replicas: Replica[]) {
  const queued = new Set(changes.flatMap(entryIdsOf));
  const held = replica.entries.filter((entry) => queued.has(entry.id) || isStartingBalance(entry));
  const shown = new Map<string, ShownEntry>(held.map((entry) => [entry.id, entry]));
  const rename = renamerFor(replica.parts);
  const steps: (Step<Entry> & { isUnsent: boolean })[] = [];

  function step(before: ShownEntry | null, entry: Entry, change: EntryChange): Step<Entry> {
    const { receipts, position, reconciliationId } = before ?? { ...entry, reconciliationId: null };
    const marks = {
      isWaiting: isUnsent(change) || before?.isWaiting,
      queuedReceipts: before?.queuedReceipts,
    };
    const after = rename({ ...entry, receipts, position, reconciliationId, ...marks });
    shown.set(after.id, after);
    steps.push({ before, after, isUnsent: isUnsent(change) });
    return { before, after };
  }

  function playSide(entry: Entry, change: EntryChange): void {
    const isNew = change.op === 'insert';
    const before = shown.get(entry.id) ?? (isNew ? null : toldByOtherSide(replicas, entry));
    // Without the server's copy there is nothing to count an edit against.
    if (before === undefined) return;
    // The server's copy is as new: either it holds this change, or the change will meet a conflict.
    if (before && before.version >= entry.version) return;
    if (before && !before.moveId && entry.id !== change.payload.entry.id) return;

    const { beforeOpening } = change.payload;
    const mayBeInside = beforeOpening === 'inside' || before?.countedOn;
    const openings = mayBeInside
      ? [...shown.values()].filter((other) => isStartingBalance(other) && other.id !== entry.id)
      : [];
    const countedOn =
      entry.nature === 'opening'
        ? entry.countedOn
        : countHolding(openingOf(openings, entry.placeId), { before, after: entry }, beforeOpening);
    for (const corrected of openingsCorrectedBy(openings, step(before, { ...entry, countedOn }, change)))
      step(shown.get(corrected.id) ?? null, corrected, change);
  }

  for (const change of changes) {
    const { entry } = change.payload;
    if (change.table === 'skips') continue;
    if (change.table === 'receipts') {
      const holder = shown.get(entry.id);
      if (holder) shown.set(entry.id, withReceiptChange(holder, change));
      continue;
    }
    for (const side of [entry, otherSideOf(entry)])
      if (side?.fundId === replica.fund.id) playSide(side, change);
  }
  return { entries: [...shown.values()], steps };
}
