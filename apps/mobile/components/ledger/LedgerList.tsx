import { may, t, type EntryFilter } from '@fundbook/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { routeText } from '@/components/entry-facts/wording';
import { PagedList } from '@/components/ui';
import { useLedger } from '@/hooks/data/entries';
import { useNameOf, usePeople } from '@/hooks/data/people';
import { useFundParts, usePlaceOf } from '@/hooks/data/places';
import { useIsWide, usePaneWidth } from '@/hooks/screen/layout';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { columnsFor } from './columns';
import { EntryRow } from './EntryRow';
import { keyOf, withHeadings, type LedgerItem } from './ledger-items';
import { LedgerHeading, MonthHeading, UpcomingFold } from './LedgerHeadings';
import { TICK_ROOM, TableHead, TableRow } from './LedgerTable';
import { useRowKeys } from './row-keys';
import { useSelection } from './selection';
import { LatePartsContext } from './late-parts';

interface LedgerListProps {
  fund: ShownFund;
  filter: EntryFilter;
  header?: ReactNode;
  empty: ReactNode;
}

/** A fund's entries: rows on a phone, and a table where there is room. */
export function LedgerList({ fund, filter, header, empty }: LedgerListProps) {
  const ledger = useLedger(fund.id, filter);
  const nameOf = useNameOf(fund.id);
  const placeOf = usePlaceOf(fund.id);
  const hasPlaces = (useFundParts(fund.id)?.places.length ?? 0) > 1;
  const usesPlaces = hasPlaces || Boolean(ledger.data?.some(({ entry }) => entry.placeId !== fund.id));
  const today = useToday();
  const hasOthers = usePeople(fund.id).length > 1;
  const isFiltered = Object.values(filter).some(Boolean);
  const hasScheduled = (useFundParts(fund.id)?.schedules.length ?? 0) > 0 && !isFiltered;
  const late = use(LatePartsContext);
  const [isUnfolded = ledger.data?.length === 0, setIsUnfolded] = useState<boolean>();
  const selection = useSelection(fund.id, filter, ledger.data);
  const maySelect = may('changeOwnEntry', fund);
  const isSelecting = maySelect && selection.entries.length > 0;
  const isAllSelected = !ledger.hasNextPage && selection.entries.length === ledger.data?.length;
  if (!isUnfolded && (selection.entries[0]?.date ?? today) > today) setIsUnfolded(true);
  const items = useMemo(
    () => ledger.data && withHeadings(ledger.data, today, isFiltered || isUnfolded, hasScheduled),
    [ledger.data, today, isFiltered, isUnfolded, hasScheduled],
  );

  const isWide = useIsWide();
  const width = usePaneWidth() - (maySelect ? TICK_ROOM : 0);
  const columns = useMemo(
    () => (isWide ? columnsFor({ fund, hasOthers, usesPlaces, isFiltered }, width) : null),
    [isWide, fund, hasOthers, usesPlaces, isFiltered, width],
  );

  const list = useRef<FlashListRef<LedgerItem>>(null);
  const keyedRow = useRowKeys(list, items);
  const filterKey = JSON.stringify(filter);
  useEffect(() => list.current?.scrollToTop(), [filterKey]);

  function renderItem({ item }: { item: LedgerItem }) {
    if ('month' in item) return <MonthHeading fund={fund} month={item.month} />;
    if ('upcoming' in item) {
      if (isFiltered) return <LedgerHeading>{t('Coming up')}</LedgerHeading>;
      const fold = { isOpen: isUnfolded, onPress: () => setIsUnfolded(!isUnfolded) };
      return late ? (
        <late.ComingUp {...fold} fund={fund} />
      ) : (
        <UpcomingFold {...fold} count={fund.upcomingCount} />
      );
    }
    const { id, memberId, memberName, nature, placeId } = item.entry;
    const where = hasPlaces || placeId !== fund.id ? placeOf(item.entry) : undefined;
    const route = routeText(item.entry, placeOf);
    const whose = hasOthers && nature === 'ordinary' ? nameOf(memberId, memberName) : undefined;
    const ticking = maySelect && {
      onTick: selection.toggle,
      isTicked: isSelecting ? selection.has(id) : undefined,
    };
    const row = { ...item, ...ticking, ...keyedRow(id), currency: fund.currency, whose, where, route };
    return columns ? <TableRow {...row} columns={columns} /> : <EntryRow {...row} />;
  }

  return (
    <>
      {columns && items?.length !== 0 && (
        <TableHead
          columns={columns}
          isTicked={isAllSelected}
          onTick={maySelect ? (isAllSelected ? selection.clear : selection.selectAll.run) : undefined}
        />
      )}
      <PagedList
        ref={list}
        testID="ledger"
        read={{ ...ledger, data: items }}
        header={header}
        empty={empty}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={(item) => ('entry' in item ? 'entry' : 'heading')}
      />
      {maySelect && Boolean(ledger.data?.length) && late && (
        <late.SelectionBar {...{ fund, filter, selection, isAllSelected }} />
      )}
    </>
  );
}
