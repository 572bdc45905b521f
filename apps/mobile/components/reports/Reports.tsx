import { REPORT_GROUP_NAMES, counted, type ReportQuery } from '@fundbook/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SyncStrip } from '@/components/sync/SyncStrip';
import {
  Banner,
  Button,
  Column,
  Empty,
  Inline,
  PagedList,
  PickerField,
  RangeSheet,
  ReadFailure,
  Screen,
  SelectField,
  Text,
  optionsOf,
  rangeName,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useIsOnline } from '@/hooks/screen/online';
import { usePendingChanges } from '@/hooks/data/pending';
import { useReport } from '@/hooks/data/reports';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { isEntryChange, isUnsent } from '@/lib/sync/pending-change';
import { ExportSheet } from './ExportSheet';
import { ReportChart } from './ReportChart';
import { ReportLine, ReportTotal, useIsStacked } from './ReportTable';

function UnsentNote({ fundId }: { fundId: string }) {
  const { length } = usePendingChanges().filter(
    (change) => change.fund.id === fundId && isEntryChange(change) && isUnsent(change),
  );
  if (length === 0) return null;
  const message = `This report does not count ${counted(length, 'unsent change')} on this device.`;
  return <Banner tone="warning" icon="clock-o" message={message} />;
}

/** With a `picker` of funds it is the tab; without, a page of one fund. */
export function Reports({ fund, picker }: { fund: ShownFund; picker?: ReactNode }) {
  const [query, setQuery] = useState<ReportQuery>({ group: 'category' });
  const [sheet, setSheet] = useState<'dates' | 'export' | null>(null);
  const { data: report, error, refetch } = useReport(fund.id, query);
  const isOnline = useIsOnline();
  const dates = rangeName(query, useToday());
  const { currency } = fund;
  const table = { currency, isStacked: useIsStacked(report?.totals, currency) };
  const read = { data: report?.rows, error, refetch, hasNextPage: false, fetchNextPage: refetch };
  const close = () => setSheet(null);

  const header = (
    <>
      {picker ?? (
        <Text variant="name" numberOfLines={2}>
          {fund.name}
        </Text>
      )}
      <Inline wrap align="flex-start" style={styles.choices}>
        <Column style={styles.choice}>
          <PickerField
            label="Group by"
            options={optionsOf(REPORT_GROUP_NAMES)}
            value={query.group}
            onChange={(group) => setQuery({ ...query, group })}
          />
        </Column>
        <Column style={styles.choice}>
          <SelectField label="Dates" value={dates} onPress={() => setSheet('dates')} />
        </Column>
      </Inline>
      <UnsentNote fundId={fund.id} />
      {report && error && isOnline && <ReadFailure read={read} />}
      {report && report.rows.length > 0 && (
        <>
          <ReportChart rows={report.rows} group={query.group} currency={currency} />
          <ReportTotal totals={report.totals} {...table} />
        </>
      )}
    </>
  );

  return (
    <Screen
      list
      title="Reports"
      kind={picker ? 'tab' : 'page'}
      parent={`/fund/${fund.id}`}
      strip={<SyncStrip />}
      actions={
        <Button
          kind="link"
          icon="share-square-o"
          label="Export"
          style={styles.export}
          onPress={() => setSheet('export')}
        />
      }
    >
      <PagedList
        read={read}
        header={header}
        empty={<Empty icon="calendar-o" message="No entries in this period" />}
        keyExtractor={({ key }) => key ?? ''}
        renderItem={({ item }) => <ReportLine row={item} {...table} />}
      />
      {sheet === 'dates' && (
        <RangeSheet value={query} onChange={(range) => setQuery({ ...query, ...range })} onClose={close} />
      )}
      {sheet === 'export' && <ExportSheet fund={fund} query={query} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { rowGap: SPACE.cards },
  // Each starts at the width of its text, so that long dates get a line of their own and are not cut.
  choice: { flexGrow: 1, maxWidth: '100%' },
  export: { paddingHorizontal: SPACE.cards },
});
