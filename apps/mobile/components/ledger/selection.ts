import { LIMITS, entryRoutes, t, type EntryFilter } from '@fundbook/shared';
import { useCallback, useMemo, useState } from 'react';
import { useAccount } from '@/context/account';
import { useAction } from '@/hooks/screen/actions';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { hasMoreOnServer, viewLedger, type LedgerLine } from '@/lib/sync/ledger';

const NONE = new Set<string>();

export function requireWithinLimit(count: number): void {
  const most = LIMITS.entriesTogether;
  if (count > most)
    throw new Error(
      t(
        'At most {most, number} entries can be changed together, and these are {count, number}. Narrow them down, such as by date.',
        { most, count },
      ),
    );
}

/** The ticked entries of a list. They are forgotten when its filter changes, so none is ever ticked unseen. */
export function useSelection(fundId: string, filter: EntryFilter, lines: LedgerLine[] | undefined) {
  const { api, reader, views } = useAccount().sync;
  const list = JSON.stringify(filter);
  const [ticked, setTicked] = useState({ list, ids: NONE });
  if (ticked.list !== list) setTicked({ list, ids: NONE });
  const { ids } = ticked;
  const entries = useMemo(
    () => (ids.size > 0 && lines ? lines.flatMap(({ entry }) => (ids.has(entry.id) ? entry : [])) : []),
    [ids, lines],
  );

  const toggle = useCallback(
    (id: string) =>
      setTicked((now) => {
        const next = new Set(now.ids);
        return { ...now, ids: next.delete(id) ? next : next.add(id) };
      }),
    [],
  );

  /** Reads all that the filter finds first, so that each entry is changed from the version that the user could see. */
  const selectAll = useAction(async (onSelected?: () => void) => {
    function hasMore() {
      const view = views.of(fundId);
      return view && hasMoreOnServer(view.replica, filter);
    }
    if (hasMore())
      requireWithinLimit(
        (await api.call(entryRoutes.totals, { params: { id: fundId }, query: filter })).count,
      );
    while (hasMore()) await reader.readNextPage(fundId, filter, LIMITS.largestPage);
    const view = views.of(fundId);
    const all = view ? viewLedger(view, filter) : [];
    requireWithinLimit(all.length);
    setTicked({ list, ids: new Set(all.map(({ entry }) => entry.id)) });
    onSelected?.();
  });

  return {
    entries,
    has: (id: string) => ids.has(id),
    toggle,
    selectAll,
    clear: () => setTicked({ list, ids: NONE }),
  };
}

export interface SelectionBarProps {
  fund: ShownFund;
  filter: EntryFilter;
  selection: ReturnType<typeof useSelection>;
  isAllSelected: boolean;
}
