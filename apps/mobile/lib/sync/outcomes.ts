import type { Entry } from '@fundbook/shared';
import type { ChangeStore } from './change-store';
import { unsentChangesTo, type PendingChange } from './pending-change';

/** `revision` is the fund's at which the change took effect, or 0 if it had nothing to do. */
export function markApplied(store: ChangeStore, changeId: string, revision: number): Promise<void> {
  return store.update(changeId, { status: { state: 'applied', revision }, inDoubt: false });
}

export function markConflict(store: ChangeStore, change: PendingChange, serverEntry: Entry): Promise<void> {
  const isAlone = unsentChangesTo(serverEntry.id, store.all).length === 1;
  // Two people deleted the same entry, so there is nothing to decide.
  if (isAlone && change.op === 'delete' && serverEntry.deleted) return markApplied(store, change.id, 0);
  return store.update(change.id, { status: { state: 'conflict', serverEntry }, inDoubt: false });
}

/**
 * A change to an older version than the server's is bound to conflict, so the user hears of it now. One in
 * doubt may itself have made that version, unless the server has just denied its key.
 */
export function markOutdatedChanges(
  store: ChangeStore,
  serverEntries: Entry[],
  deniedKeys: string[] = [],
): void {
  const queued = new Set(store.all.map(({ payload }) => payload.entry.id));
  for (const serverEntry of serverEntries.filter(({ id }) => queued.has(id))) {
    const [first] = unsentChangesTo(serverEntry.id, store.all);
    if (!first || first.status.state === 'failed' || (first.inDoubt && !deniedKeys.includes(first.id)))
      continue;
    const seen = first.status.state === 'conflict' ? first.status.serverEntry : first.payload.before;
    if (seen && serverEntry.version > seen.version) void markConflict(store, first, serverEntry);
  }
}
