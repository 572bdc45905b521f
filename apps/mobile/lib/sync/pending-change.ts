import type { Entry } from '@fundbook/shared';

/** Raise it, and convert the older records on loading, whenever the stored shape changes. */
export const QUEUE_FORMAT = 1;
export const MOST_ATTEMPTS = 5;

export type Status =
  | { state: 'waiting' }
  | { state: 'failed'; reason: string }
  | { state: 'conflict'; serverEntry: Entry }
  /** The server has it. It is kept until everything that the device shows is at least this new. */
  | { state: 'applied'; revision: number };

/** `entry` is the entry as the user means it to be; `before` is what they saw. A restore is an update. */
export type Write =
  | { table: 'entries'; op: 'insert' | 'update' | 'delete'; payload: { entry: Entry; before: Entry | null } }
  | { table: 'receipts'; op: 'insert'; payload: { entry: Entry } }
  | { table: 'receipts'; op: 'delete'; payload: { entry: Entry; receiptId: string } };

export interface FundLabel {
  id: string;
  name: string;
  currency: string;
}

export type PendingChange = Write & {
  format: typeof QUEUE_FORMAT;
  /** Also the request's idempotency key, and the name of a receipt's image in the vault. */
  id: string;
  order: number;
  /** Kept here so that the change can still be read once the fund is out of reach. */
  fund: FundLabel;
  status: Status;
  attempts: number;
  /** It was sent and no answer came, so the server may or may not have it. */
  inDoubt: boolean;
};

export type EntryChange = Extract<PendingChange, { table: 'entries' }>;

export const isEntryChange = (change: PendingChange): change is EntryChange => change.table === 'entries';
export const isUnsent = (change: PendingChange) => change.status.state !== 'applied';
export const isStuck = ({ status }: PendingChange) =>
  status.state === 'failed' || status.state === 'conflict';

/**
 * The changes that stand: applied, or on their way. A stuck change to an entry does not, and it holds back
 * the later changes to that entry, which were made on top of it.
 */
export function standing(changes: PendingChange[]): PendingChange[] {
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
    (other) => other.payload.entry.id === id && other.order >= change.order && isUnsent(other),
  );
}
