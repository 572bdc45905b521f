import {
  REPORT_GROUP_NAMES,
  financialYear,
  periodBefore,
  reportChoices,
  t,
  type EntryFilter,
} from '@fundbook/shared';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openEntries } from '@/components/ledger/links';
import {
  Chip,
  Empty,
  Inline,
  Loading,
  PagedList,
  PickerField,
  ReadFailure,
  optionsOf,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { usePagedReport } from '@/hooks/data/reports';
import { useAddressState } from '@/hooks/screen/address-state';
import { useIsOnline } from '@/hooks/screen/online';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { ExportSheet } from './ExportSheet';
import { filterOf, labelled, tradeText, within } from './report-rows';
import { ReportBalances } from './ReportBalances';
import { ReportChart } from './ReportChart';
import { ReportComparison } from './ReportComparison';
import { ReportFields, ReportScreen } from './ReportFrame';
import { ReportLine, ReportTotal, useReportTable } from './ReportTable';
import { ReportBudgets } from '@/components/plans/ReportBudgets';

/** No name folds to this. */
const REST_KEY = ' rest';

/** With a `picker` of funds it is the app's tab; without, a fund's own. */
export function Reports({ fund, picker }: { fund: ShownFund; picker?: ReactNode }) {
  const { currency, yearStartMonth } = fund;
  const [choices, choose] = useAddressState(reportChoices);
  const { query, report, rows, earlier, before, ...paging } = usePagedReport(fund.id, choices);
  const isOnline = useIsOnline();
  const today = useToday();
  const total = report && { ...report.totals, before: before?.totals };
  const table = useReportTable(total, currency);
  const rest = report?.rest;
  const data = useMemo(
    () => (rows && rest ? [...rows, { key: REST_KEY, label: t('All other rows'), ...rest }] : rows),
    [rows, rest],
  );
  const read = { data, ...paging };
  const open = (filter: EntryFilter) => openEntries(fund.id, within(query, filter));

  function toggleComparison() {
    // Nothing lies before a range with an open end.
    const range = periodBefore(query) ? {} : financialYear(today, yearStartMonth);
    choose({ ...range, compare: !earlier });
  }

  const header = (
    <>
      <ReportFields
        fundPicker={picker}
        groupPicker={
          <PickerField
            label={t('Group by')}
            options={optionsOf(REPORT_GROUP_NAMES)}
            value={query.group}
            onChange={(group) => choose({ group })}
          />
        }
        range={query}
        yearStartMonth={yearStartMonth}
        onRange={choose}
      />
      <Inline style={styles.chips}>
        <Chip
          role="checkbox"
          aria-checked={Boolean(earlier)}
          chosen={Boolean(earlier)}
          icon={earlier ? 'check' : 'columns'}
          label={t('Compare with the period before')}
          onPress={toggleComparison}
        />
      </Inline>
      {report && read.error && (isOnline || (earlier && !before)) && <ReadFailure read={read} />}
      {report && earlier && !before && !read.error && <Loading heights={[112]} />}
      {report && earlier && before && (
        <ReportComparison
          now={report.totals}
          before={before.totals}
          {...{ earlier, currency }}
          onOpen={open}
        />
      )}
      {report && <ReportBalances report={report} currency={currency} onOpen={open} />}
      {query.group === 'category' && <ReportBudgets fund={fund} range={query} />}
      {report && report.rows.length > 0 && (
        <ReportChart rows={report.rows} query={query} currency={currency} onOpen={open} />
      )}
      {total && rows && rows.length > 0 && (
        <View style={styles.head}>
          <ReportTotal totals={total} {...table} onPress={() => open({})} />
        </View>
      )}
    </>
  );

  return (
    <ReportScreen
      kind={picker ? 'tab' : 'page'}
      exportSheet={(close) => <ExportSheet fund={fund} choices={choices} onClose={close} />}
    >
      <PagedList
        read={read}
        header={header}
        empty={<Empty icon="calendar-o" message={t('No entries in this period')} />}
        keyExtractor={({ key }) => key ?? ''}
        renderItem={({ item }) =>
          item.key === REST_KEY ? (
            <ReportLine
              row={item}
              detail={read.hasNextPage ? undefined : t('Export the report to see each of them.')}
              {...table}
            />
          ) : (
            <ReportLine
              row={labelled(item, query.group)}
              detail={tradeText(item, currency)}
              {...table}
              onPress={() => open(filterOf(item, query))}
            />
          )
        }
      />
    </ReportScreen>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -SPACE.tight },
  // Reaches past the header's padding, to join the rows.
  head: { marginHorizontal: -SPACE.gutter, marginBottom: -SPACE.tight },
});
