import type { FundbookApi } from '@fundbook/api-client';
import {
  LIMITS,
  entryNet,
  entryRoutes,
  matchesFilter,
  netOf,
  newestFirst,
  toHundredths,
  type Entry,
  type EntryFilter,
  type EntryPage,
  type Hundredths,
} from '@fundbook/shared';
import { missingFrom, overlayEntries, shiftOf, type ShownEntry } from './overlay';
import type { PendingChange } from './pending-change';

/** A fund's newest entries that match a filter, with no gap, all as of one revision. */
export interface Ledger {
  revision: number;
  balance: string;
  entries: Entry[];
  /** Where the loaded part ends, or null when it is the whole list. A stored ledger has no cursor. */
  end: { date: string; position: number; cursor: string | null } | null;
}

function endOf({ items, nextCursor }: EntryPage): Ledger['end'] {
  const last = items.at(-1);
  return last && nextCursor ? { date: last.date, position: last.position, cursor: nextCursor } : null;
}

function within(ledger: Ledger, filter: EntryFilter) {
  return (entry: Entry) =>
    matchesFilter(entry, filter) && (!ledger.end || newestFirst(entry, ledger.end) <= 0);
}

function withChanged(ledger: Ledger, changed: Entry[], filter: EntryFilter): Entry[] {
  const ids = new Set(changed.map(({ id }) => id));
  return [...ledger.entries.filter(({ id }) => !ids.has(id)), ...changed.filter(within(ledger, filter))].sort(
    newestFirst,
  );
}

interface LedgerRequest {
  fundId: string;
  filter: EntryFilter;
  loaded: Ledger | undefined;
  wantsMore: boolean;
  /** Collects every entry that the server sends, in the list or not. */
  seen: Entry[];
}

/** Brings a ledger up to date by reading only what has changed, however many pages are loaded. */
export async function readLedger(
  { call }: FundbookApi,
  { fundId, filter, loaded, wantsMore, seen }: LedgerRequest,
): Promise<Ledger> {
  async function fromTheTop(): Promise<Ledger> {
    const wanted = (loaded?.entries.length ?? 0) + (wantsMore ? LIMITS.pageSize : 0);
    const limit = Math.min(Math.max(wanted, LIMITS.pageSize), LIMITS.largestPage);
    const page = await call(entryRoutes.list, { params: { id: fundId }, query: { ...filter, limit } });
    seen.push(...page.items);
    return { revision: page.revision, balance: page.balance, entries: page.items, end: endOf(page) };
  }
  if (!loaded || loaded.end?.cursor === null) return fromTheTop();

  let ledger = loaded;
  if (wantsMore && loaded.end) {
    const page = await call(entryRoutes.list, {
      params: { id: fundId },
      query: {
        ...filter,
        cursor: loaded.end.cursor,
        limit: 2 * LIMITS.pageSize,
      },
    });
    ledger = { ...loaded, entries: [...loaded.entries, ...page.items], end: endOf(page) };
    if (page.revision === loaded.revision) return ledger;
  }
  const { items, revision, balance } = await call(entryRoutes.changes, {
    params: { id: fundId },
    query: { since: loaded.revision },
  });
  seen.push(...(items ?? []));
  return items ? { ...ledger, revision, balance, entries: withChanged(ledger, items, filter) } : fromTheTop();
}

/** The part that is kept for starting offline. */
export function firstPageOf(ledger: Ledger): Ledger {
  const entries = ledger.entries.slice(0, LIMITS.pageSize);
  const last = entries.at(-1);
  if (!last || entries.length === ledger.entries.length) return ledger;
  return { ...ledger, entries, end: { date: last.date, position: last.position, cursor: null } };
}

export interface LedgerLine {
  entry: ShownEntry;
  /** The fund's balance after this entry. Filtered lists have none. */
  runningBalance: Hundredths | null;
}

export function viewLedger(
  ledger: Ledger,
  changes: PendingChange[],
  fundId: string,
  filter: EntryFilter,
): LedgerLine[] {
  const missing = missingFrom(changes, fundId, ledger.revision);
  const touched = new Set(missing.map(({ payload }) => payload.entry.id));
  const changed = overlayEntries(
    ledger.entries.filter(({ id }) => touched.has(id)),
    missing,
  );
  const isWhole = Object.values(filter).every((value) => !value);
  let balance = toHundredths(ledger.balance) + netOf(shiftOf(missing));
  return withChanged(ledger, changed, filter).map((entry) => {
    if (!isWhole) return { entry, runningBalance: null };
    const line = { entry, runningBalance: balance };
    balance -= entryNet(entry);
    return line;
  });
}
