import { ARCHIVED_DENIAL, entryFilterQuery, t } from '@fundbook/shared';
import { use, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { StaleNotice } from '@/components/fund-gate/StaleNotice';
import { FilterBar, chosenFields } from '@/components/ledger/FilterBar';
import { FilteredTotals } from '@/components/ledger/FilteredTotals';
import { LedgerList } from '@/components/ledger/LedgerList';
import { SearchBox } from '@/components/ledger/SearchBox';
import { Conflicts } from '@/components/sync/Conflicts';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Banner, Empty, IconButton, Screen } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { usePendingChanges } from '@/hooks/data/pending';
import { useAddressState } from '@/hooks/screen/address-state';
import { FrameContext, useIsWide } from '@/hooks/screen/layout';
import { themedStyles } from '@/hooks/screen/theme';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { EmptyFund } from './EmptyFund';
import { FundFigures } from './FundFigures';
import { PlaceStrip } from './PlaceStrip';
import { SettleLine } from './SettleLine';
import { LatePartsContext } from '@/components/ledger/late-parts';

export function FundDetail({ fund }: { fund: ShownFund }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const late = use(LatePartsContext);
  // Otherwise it was opened from a figure, and is about that figure.
  const isTab = use(FrameContext) !== null;
  const [filter, changeFilter] = useAddressState(entryFilterQuery);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  // The strip of places shows which of them is chosen.
  const hasChosen = chosenFields(filter).some((field) => field !== 'placeId' || !isTab);
  const isFiltered = hasChosen || Boolean(filter.q || filter.placeId);
  // Whatever narrows the list is on show.
  const showsSearch = isWide || isSearchOpen || Boolean(filter.q);
  const showsFilters = isWide || areFiltersOpen || hasChosen;

  function search(q: string | undefined, staysOpen = true) {
    setIsSearchOpen(staysOpen);
    changeFilter({ q });
  }

  const actions = !isWide && (
    <>
      <IconButton
        label={showsSearch ? t('Close search') : t('Search')}
        icon={showsSearch ? 'close' : 'search'}
        onPress={() => search(undefined, !showsSearch)}
      />
      <IconButton
        label={t('Filter')}
        icon="filter"
        aria-expanded={showsFilters}
        disabled={hasChosen}
        onPress={() => setAreFiltersOpen(!areFiltersOpen)}
      />
    </>
  );

  const isArchived = fund.status === 'archived';
  const hasConflicts = usePendingChanges().some(
    (change) => change.fund.id === fund.id && change.status.state === 'conflict',
  );
  const notices = (isArchived || hasConflicts) && (
    <>
      {isArchived && <Banner tone="warning" icon="archive" message={ARCHIVED_DENIAL.message} />}
      <Conflicts fundId={fund.id} />
    </>
  );
  const noMatch = filter.q
    ? t(
        'No beneficiary, note, invoice number, product or amount matches. For a category or a member, use its filter.',
      )
    : t('No entries match these filters.');

  return (
    <Screen
      list
      spreads
      title={fund.name}
      parent={`/fund/${fund.id}`}
      actions={actions}
      strip={<SyncStrip />}
    >
      <StaleNotice />
      <ScrollView
        style={styles.head}
        contentContainerStyle={styles.headContent}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        {!isWide && !showsSearch && (isTab || !isFiltered) && <FundFigures fund={fund} />}
        {isTab && late && (isWide || !showsSearch) && <late.FundTarget fund={fund} />}
        {isTab && (
          <PlaceStrip
            fund={fund}
            chosenId={filter.placeId}
            onChoose={(placeId) => changeFilter({ placeId })}
          />
        )}
        {isTab && fund.splitsExpenses && (isWide || !showsSearch) && <SettleLine fund={fund} />}
        <View style={isWide && styles.tools}>
          {showsSearch && (
            <View style={[styles.search, isWide && styles.wideSearch]}>
              <SearchBox value={filter.q} autoFocus={isSearchOpen} onChange={search} />
            </View>
          )}
          {showsFilters && <FilterBar fundId={fund.id} filter={filter} onChange={changeFilter} />}
        </View>
        {isFiltered && <FilteredTotals fund={fund} filter={filter} />}
      </ScrollView>
      <LedgerList
        fund={fund}
        filter={filter}
        header={notices}
        empty={isFiltered ? <Empty icon="search" message={noMatch} /> : <EmptyFund fund={fund} />}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  // With large text it scrolls, and leaves the rows their share.
  head: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
  },
  headContent: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.hair },
  tools: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.cards },
  search: { paddingVertical: SPACE.tight },
  wideSearch: { width: '30%', maxWidth: 280 },
}));
