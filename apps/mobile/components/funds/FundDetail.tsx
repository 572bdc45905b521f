import { LIMITS, may, type EntryFilter } from '@fundbook/shared';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { FilterBar } from '@/components/ledger/FilterBar';
import { FilteredTotals } from '@/components/ledger/FilteredTotals';
import { LedgerList } from '@/components/ledger/LedgerList';
import { Conflicts } from '@/components/sync/Conflicts';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { AddButton, Empty, IconButton, Input, Screen } from '@/components/ui';
import { useSettled } from '@/hooks/screen/settled';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { FundSummary } from './FundSummary';

export function FundDetail({ fund }: { fund: ShownFund }) {
  const [chosen, setChosen] = useState<EntryFilter>({});
  /** Null while the search box is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const q = useSettled(typed?.trim() || undefined);
  const filter = useMemo(() => ({ ...chosen, q }), [chosen, q]);
  const isFiltered = Object.values(filter).some(Boolean);
  const mayAdd = may('addEntry', fund);

  const header = (
    <>
      <Conflicts fundId={fund.id} />
      {typed === null ? (
        <FundSummary fund={fund} />
      ) : (
        <Input
          autoFocus
          hideLabel
          label="Search entries"
          placeholder="Beneficiary, note, invoice or product"
          inputMode="search"
          autoCorrect={false}
          maxLength={LIMITS.shortText}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <FilterBar fundId={fund.id} filter={chosen} onChange={setChosen} />
      {isFiltered && <FilteredTotals fund={fund} filter={filter} />}
    </>
  );
  const empty = isFiltered ? (
    <Empty
      icon="search"
      message={
        q
          ? 'No beneficiary, note, invoice number or product matches. For a category or a member, use its filter.'
          : 'No entries match these filters.'
      }
    />
  ) : (
    <Empty
      icon="file-text-o"
      message={mayAdd ? 'No entries yet. Tap + to record the first.' : 'No entries yet.'}
    />
  );

  return (
    <Screen
      list
      title={fund.name}
      actions={
        <>
          <IconButton
            label={typed === null ? 'Search' : 'Close search'}
            icon={typed === null ? 'search' : 'close'}
            onPress={() => setTyped(typed === null ? '' : null)}
          />
          {may('unarchive', fund) && (
            <IconButton
              label="Edit fund"
              icon="pencil"
              onPress={() => router.push(`/fund/${fund.id}/edit`)}
            />
          )}
        </>
      }
      strip={<SyncStrip />}
      floating={
        mayAdd && (
          <AddButton
            label="Add entry"
            onPress={() => router.push({ pathname: '/entry/new', params: { fund: fund.id } })}
          />
        )
      }
    >
      {/* A new list for the search, so that its box is in view however far the ledger was scrolled. */}
      <LedgerList key={String(typed === null)} fund={fund} filter={filter} header={header} empty={empty} />
    </Screen>
  );
}
