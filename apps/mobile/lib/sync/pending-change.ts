import type { PendingChange } from './change-format';

export type { PendingChange, Write } from './change-format';

export const MOST_ATTEMPTS = 5;

export type FundLabel = PendingChange['fund'];
export type EntryChange = Extract<PendingChange, { table: 'entries' }>;

export const isEntryChange = (change: PendingChange): change is EntryChange => change.table === 'entries';
export const isPhoto = ({ table, op }: PendingChange) => table === 'receipts' && op === 'insert';
export const isUnsent = ({ status }: PendingChange) =>
  status.state !== 'applied' && status.state !== 'parked';
export const isStuck = ({ status }: PendingChange) =>
  status.state === 'failed' || status.state === 'conflict';
/** A photo that its entry cannot take goes by itself once it can. */
export const isWorthRetrying = ({ status }: PendingChange) =>
  status.state === 'failed' &&
  status.needs !== 'unscheduling' &&
  status.cause !== 'entry_deleted' &&
  status.cause !== 'entry_full';

/** The entry that a change is made to, and the other side of a linked move. */
export function entryIdsOf({ payload: { entry } }: PendingChange): string[] {
  return entry.moveId && entry.otherSide ? [entry.id, entry.otherSide.entryId] : [entry.id];
}

export function touchesFund(change: PendingChange, fundId: string): boolean {
  const { moveId, otherSide } = change.payload.entry;
  return (
    change.fund.id === fundId || (isEntryChange(change) && moveId !== null && otherSide?.fundId === fundId)
  );
}

/**
 * The changes that count: applied, or on their way. A stuck change to an entry does not, and it holds back
 * the later changes to that entry, which were made on top of it.
 */
export function countedChanges(changes: PendingChange[]): PendingChange[] {
  const held = new Set<string>();
  return changes.filter((change) => {
    const entryId = change.payload.entry.id;
    if (isStuck(change) && isEntryChange(change)) held.add(entryId);
    return change.status.state === 'applied' || (change.status.state === 'waiting' && !held.has(entryId));
  });
}

/** An entry's changes that the server does not have, oldest first. The user resolves them as one. */
export function unsentChangesTo(entryId: string, changes: PendingChange[]): EntryChange[] {
  return changes
    .filter(isEntryChange)
    .filter((change) => isUnsent(change) && change.payload.entry.id === entryId);
}

/** A change with all that was made on top of it, which makes no sense without it. */
export function withDependents(change: PendingChange, changes: PendingChange[]): PendingChange[] {
  if (!isEntryChange(change)) return [change];
  const { id } = change.payload.entry;
  return changes.filter(
    (other) =>
      other.payload.entry.id === id && other.order >= change.order && other.status.state !== 'applied',
  );
}
