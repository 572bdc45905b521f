import { reportQuery, t, type EntryFilter } from '@fundbook/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openEntries } from '@/components/ledger/links';
import { SyncStrip } from '@/components/sync/SyncStrip';
import {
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
  optionsOf,
  rangeName,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useReport } from '@/hooks/data/reports';
import { useAddressState } from '@/hooks/screen/address-state';
import { useIsWide } from '@/hooks/screen/layout';
import { useIsOnline } from '@/hooks/screen/online';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { ExportSheet } from './ExportSheet';
import { filterOf, labelled, within } from './report-rows';
import { ReportBalances } from './ReportBalances';
import { ReportChart } from './ReportChart';
import { ReportLine, ReportTotal, useReportTable } from './ReportTable';

const groupOptions = () =>
  optionsOf({
    category: t('Category'),
    beneficiary: t('Beneficiary'),
    member: t('Member'),
    product: t('Product'),
    month: t('Month'),
  });

/** With a `picker` of funds it is the app's tab; without, a fund's own. */
export function Reports({ fund, picker }: { fund: ShownFund; picker?: ReactNode }) {
  const [{ group, from, to }, changeQuery] = useAddressState(reportQuery);
  const query = { group, from, to };
  const [sheet, setSheet] = useState<'dates' | 'export' | null>(null);
  const { data: report, error, refetch } = useReport(fund.id, query);
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const dates = rangeName(query, useToday());
  const table = useReportTable(report?.totals, fund.currency);
  const read = { data: report?.rows, error, refetch, hasNextPage: false, fetchNextPage: refetch };
  const close = () => setSheet(null);
  const open = (filter: EntryFilter) => openEntries(fund.id, within(query, filter));

  const header = (
    <>
      <Inline wrap align="flex-start" style={styles.choices}>
        {picker && <Column style={isWide ? styles.choice : styles.wholeLine}>{picker}</Column>}
        <Column style={styles.choice}>
          <PickerField
            label={t('Group by')}
            options={groupOptions()}
            value={group}
            onChange={(chosen) => changeQuery({ group: chosen })}
          />
        </Column>
        <Column style={styles.choice}>
          <SelectField label={t('Dates')} value={dates} onPress={() => setSheet('dates')} />
        </Column>
      </Inline>
      {report && error && isOnline && <ReadFailure read={read} />}
      {report && <ReportBalances report={report} currency={fund.currency} onOpen={open} />}
      {report && report.rows.length > 0 && (
        <>
          <ReportChart rows={report.rows} query={query} currency={fund.currency} onOpen={open} />
          <ReportTotal totals={report.totals} {...table} onPress={() => open({})} />
        </>
      )}
    </>
  );

  return (
    <Screen
      list
      spreads
      title={t('Reports')}
      kind={picker ? 'tab' : 'page'}
      strip={<SyncStrip />}
      actions={
        <Button
          kind="link"
          icon="share-square-o"
          label={t('Export')}
          style={styles.export}
          onPress={() => setSheet('export')}
        />
      }
    >
      <PagedList
        read={read}
        header={header}
        empty={<Empty icon="calendar-o" message={t('No entries in this period')} />}
        keyExtractor={({ key }) => key ?? ''}
        renderItem={({ item }) => (
          <ReportLine row={labelled(item, group)} {...table} onPress={() => open(filterOf(item, query))} />
        )}
      />
      {sheet === 'dates' && <RangeSheet value={query} onChange={changeQuery} onClose={close} />}
      {sheet === 'export' && <ExportSheet fund={fund} query={query} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { rowGap: SPACE.cards },
  // Each starts at the width of its text, so that long dates get a line of their own and are not cut.
  choice: { flexGrow: 1, maxWidth: '100%' },
  wholeLine: { width: '100%' },
  export: { paddingHorizontal: SPACE.cards },
});
