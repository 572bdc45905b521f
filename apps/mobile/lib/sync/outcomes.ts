import { editsBetween, type Entry } from '@fundbook/shared';
import type { ChangeStore } from './change-store';
import { isStuck, unsentChangesTo, type EntryChange, type PendingChange } from './pending-change';
import { reapplication } from './writes';

/** `revision` is the fund's at which the change took effect, or 0 if it had nothing to do. */
export function markApplied(store: ChangeStore, changeId: string, revision: number): Promise<void> {
  return store.update(changeId, { status: { state: 'applied', revision }, inDoubt: false });
}

/** The first changes of an entry's chain that someone else has made too, so that they leave nothing to decide. */
function madeElsewhere(chain: EntryChange[], server: Entry): EntryChange[] {
  const [seen, mine] = [chain[0]?.payload.before, chain.at(-1)?.payload.entry];
  if (seen && mine && reapplication(server, seen, mine).length === 0) return chain;
  // Later changes can follow only from the very version that they name, and must not undo another's deletion.
  const isServers = ({ payload: { entry } }: EntryChange) =>
    entry.version === server.version &&
    !entry.deleted &&
    !server.deleted &&
    Object.keys(editsBetween(server, entry)).length === 0;
  return chain.slice(0, chain.findIndex(isServers) + 1);
}

export async function markConflict(
  store: ChangeStore,
  change: PendingChange,
  serverEntry: Entry,
): Promise<void> {
  const needless = madeElsewhere(unsentChangesTo(serverEntry.id, store.all), serverEntry);
  // The last first, so that no screen counts a change without those that it was made on.
  if (needless.length > 0) await Promise.all(needless.reverse().map(({ id }) => markApplied(store, id, 0)));
  else await store.update(change.id, { status: { state: 'conflict', serverEntry }, inDoubt: false });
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

/** `overtaken` means that the user has changed the entry again meanwhile. */
export type Outcome = 'sent' | 'stuck' | 'waiting' | 'overtaken';

/** What becomes of an entry's unsent changes within this time. */
export function outcomeWithin(ms: number, store: ChangeStore, entryId: string): Promise<Outcome> {
  const lastId = unsentChangesTo(entryId, store.all).at(-1)?.id;
  return new Promise((resolve) => {
    const timer = setTimeout(() => finish('waiting'), ms);
    const unsubscribe = store.state.subscribe(check);
    function finish(outcome: Outcome) {
      clearTimeout(timer);
      unsubscribe();
      resolve(outcome);
    }
    function check() {
      const chain = unsentChangesTo(entryId, store.all);
      if (chain.length === 0) finish('sent');
      else if (chain.at(-1)?.id !== lastId) finish('overtaken');
      else if (chain.some(isStuck)) finish('stuck');
    }
    check();
  });
}
