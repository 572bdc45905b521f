import { monthOf, type EntryFilter, type Month } from '@fundbook/shared';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ADD_BUTTON_ROOM, ListHeading, PagedList } from '@/components/ui';
import { useLedger } from '@/hooks/data/entries';
import { useNameOf } from '@/hooks/data/people';
import { monthText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import type { LedgerLine } from '@/lib/sync/ledger';
import { EntryRow } from './EntryRow';

function withMonthHeaders(lines: LedgerLine[]): (Month | LedgerLine)[] {
  let current = '';
  return lines.flatMap((line) => {
    const month = monthOf(line.entry.date);
    if (month === current) return line;
    current = month;
    return [month, line];
  });
}

interface LedgerListProps {
  fund: ShownFund;
  filter: EntryFilter;
  header?: ReactNode;
  empty: ReactNode;
}

export function LedgerList({ fund, filter, header, empty }: LedgerListProps) {
  const ledger = useLedger(fund.id, filter);
  const nameOf = useNameOf(fund.id);
  const data = useMemo(() => ledger.data && withMonthHeaders(ledger.data), [ledger.data]);

  function renderItem({ item }: { item: Month | LedgerLine }) {
    if (typeof item === 'string') return <ListHeading>{monthText(item)}</ListHeading>;
    const { memberId, memberName } = item.entry;
    const isOnlyMember = fund.memberCount === 1 && memberId === fund.ownerId;
    return (
      <EntryRow
        {...item}
        currency={fund.currency}
        whose={isOnlyMember ? undefined : nameOf(memberId, memberName)}
      />
    );
  }

  return (
    <PagedList
      testID="ledger"
      read={{ ...ledger, data }}
      header={header}
      empty={empty}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.entry.id)}
      getItemType={(item) => typeof item}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_ROOM },
});
