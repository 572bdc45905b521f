import { hasCode } from '@fundbook/api-client';
import {
  activityRoutes,
  addFlows,
  entryRoutes,
  flowFromAmounts,
  matchesFilter,
  searchable,
  type Dashboard,
  type Entry,
  type EntryFilter,
} from '@fundbook/shared';
import { keepPreviousData, useQuery, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { viewLedger, type Ledger } from '@/lib/sync/ledger';
import { missingFrom, overlayEntries, shiftOf } from '@/lib/sync/overlay';
import { isStuck, unsentChangesTo } from '@/lib/sync/pending-change';
import { DASHBOARD_KEY, fundKey } from '@/lib/sync/queries';
import { usePaged } from './paged';
import { usePendingChanges } from './pending';
import { useSettled } from '@/hooks/screen/settled';

/** A fund's entries with unsent changes laid over them. Keep `filter` the same object between renders. */
export function useLedger(fundId: string, filter: EntryFilter) {
  const { sync } = useAccount();
  const options = sync.queries.ledger(fundId, filter);
  const { data: read, error } = useQuery(options);
  // With no connection, a filter narrows the entries that the device holds.
  const isStandIn = !read && !filter.deleted && hasCode(error, 'unreachable');
  const held = isStandIn ? sync.client.getQueryData(sync.queries.ledger(fundId).queryKey) : undefined;
  const ledger = useMemo(
    () => (held ? { ...held, entries: held.entries.filter((entry) => matchesFilter(entry, filter)) } : read),
    [held, read, filter],
  );
  const changes = usePendingChanges();
  const data = useMemo(
    () => ledger && viewLedger(ledger, changes, fundId, filter),
    [ledger, changes, fundId, filter],
  );
  return {
    data,
    error,
    hasNextPage: Boolean(ledger?.end),
    refetch: () => sync.refresher.fundChanged(fundId, { atOnce: true }),
    fetchNextPage() {
      if (sync.queries.wantMoreOf(fundId, filter))
        void sync.refresher.refresh({ queryKey: options.queryKey, exact: true }, { atOnce: true });
    },
  };
}

export function useFilteredTotals(fundId: string, filter: EntryFilter) {
  const { sync } = useAccount();
  const read = useQuery({
    queryKey: fundKey(fundId, 'totals', filter),
    queryFn: () =>
      sync.readExactly(() => sync.api.call(entryRoutes.totals, { params: { id: fundId }, query: filter })),
  });
  const changes = usePendingChanges();
  if (!read.data) return undefined;
  const shift = shiftOf(missingFrom(changes, fundId, read.data.revision), filter);
  return { ...addFlows(flowFromAmounts(read.data), shift), count: read.data.count + shift.count };
}

/** The entry in each list that the device holds, with that list's revision. */
function copiesInLists(client: QueryClient, fundId: string, entryId: string) {
  const dashboard = client.getQueryData<Dashboard>(DASHBOARD_KEY);
  const lists = [
    ...client
      .getQueriesData<Ledger>({ queryKey: fundKey(fundId, 'ledger') })
      .flatMap(([, ledger]) => ledger ?? []),
    {
      entries: dashboard?.latest ?? [],
      revision: dashboard?.funds.find(({ id }) => id === fundId)?.revision ?? 0,
    },
  ];
  return lists.flatMap(({ entries, revision }) =>
    entries.filter(({ id }) => id === entryId).map((entry) => ({ entry, revision })),
  );
}

/** One entry as the user should see it. It opens at once, and offline, from any list that holds it. */
export function useEntry(fundId: string, entryId: string) {
  const { sync } = useAccount();
  const changes = usePendingChanges();
  const unsent = unsentChangesTo(entryId, changes);
  const isOnServer = unsent[0]?.op !== 'insert';
  const {
    data: read,
    error,
    refetch,
  } = useQuery({
    queryKey: fundKey(fundId, 'entry', entryId),
    queryFn: () => sync.readExactly(() => sync.api.call(entryRoutes.read, { params: { id: entryId } })),
    enabled: isOnServer,
  });

  const copies: { entry: Entry; revision: number }[] = copiesInLists(sync.client, fundId, entryId);
  if (read) copies.push({ entry: read, revision: read.revision });
  const newest = copies.sort((a, b) => b.revision - a.revision)[0];
  const missing = missingFrom(changes, fundId, newest?.revision ?? -1).filter(
    ({ payload }) => payload.entry.id === entryId,
  );
  const shown = overlayEntries(newest ? [newest.entry] : [], missing)[0];
  return {
    data: shown ?? unsent.at(-1)?.payload.entry,
    error,
    refetch,
    isOnServer,
    /** Receipts on the device that the entry does not list yet: on their way, failed, or just uploaded. */
    queuedReceipts: changes.filter(
      (change) =>
        change.table === 'receipts' &&
        change.op === 'insert' &&
        change.payload.entry.id === entryId &&
        (change.status.state !== 'applied' || missing.includes(change)),
    ),
    /** The changes that wait for the user's decision, if any do. */
    stuck: unsent.some(isStuck) ? unsent : [],
  };
}

export type EntryRead = ReturnType<typeof useEntry>;

export function useEntryHistory(fundId: string, entryId: string) {
  const { api } = useAccount().sync;
  return usePaged(fundKey(fundId, 'history', entryId), (query) =>
    api.call(activityRoutes.ofEntry, { params: { id: entryId }, query }),
  );
}

const SUGGESTIONS = 4;

/** Past beneficiaries that hold the typed text. Offline they come from the entries on the device. */
export function useBeneficiaries(fundId: string, typed: string): string[] {
  const { sync } = useAccount();
  const q = useSettled(typed.trim());
  const { data } = useQuery({
    queryKey: fundKey(fundId, 'beneficiaries', q),
    queryFn: () =>
      sync.api.call(entryRoutes.beneficiaries, {
        params: { id: fundId },
        query: { q, limit: SUGGESTIONS + 1 },
      }),
    placeholderData: keepPreviousData,
  });
  const recent = sync.client.getQueryData(sync.queries.ledger(fundId).queryKey)?.entries.slice(0, 200) ?? [];
  const names = data
    ? data.items.map(({ name }) => name)
    : recent.flatMap(({ beneficiary }) => beneficiary ?? []);
  return [...new Set(names)]
    .filter((name) => name !== typed && searchable(name).includes(searchable(typed)))
    .slice(0, SUGGESTIONS);
}
