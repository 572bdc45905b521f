import { reportChoices, t, type CurrencyReport, type ReportRow } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, PagedList, Sheet, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { EXPORTS } from '@/hooks/data/exports';
import { useFundsReport } from '@/hooks/data/reports';
import { useAddressState } from '@/hooks/screen/address-state';
import { dotted, moneyText, rangeText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { busiestFirst } from './chart-bars';
import { ExportChoices } from './ExportChoices';
import { ReportBars } from './ReportChart';
import { ReportFields, ReportScreen } from './ReportFrame';
import { ReportLine, ReportTotal, useReportTable } from './ReportTable';

interface FundsProps {
  funds: ShownFund[];
  onChoose(fundId: string): void;
}

function CurrencyTable({ currency, rows, totals, balances, funds, onChoose }: CurrencyReport & FundsProps) {
  const table = useReportTable(totals, currency);
  const charted = busiestFirst(rows);
  const open = ({ key }: ReportRow) => key && onChoose(key);
  const balanceText = ({ opening, closing }: typeof balances) =>
    t('Opening {opening}, closing {closing}', {
      opening: moneyText(opening, currency),
      closing: moneyText(closing, currency),
    });
  const isArchived = (fundId: string) =>
    funds.some(({ id, status }) => id === fundId && status === 'archived');
  return (
    <Column gap="tight" role="group" aria-label={currency} style={styles.currency}>
      {charted.length > 1 && (
        <Column style={styles.chart}>
          <ReportBars rows={charted} currency={currency} onPress={open} />
        </Column>
      )}
      <Column style={styles.rows}>
        <ReportTotal
          label={t('Total in {currency}', { currency })}
          totals={totals}
          detail={balanceText(balances)}
          {...table}
        />
        {rows.map((row) => (
          <ReportLine
            key={row.key}
            row={row}
            detail={dotted(isArchived(row.key) && t('Archived'), balanceText(row.balances))}
            {...table}
            onPress={() => open(row)}
          />
        ))}
      </Column>
    </Column>
  );
}

/** All funds side by side, in a table for each currency. */
export function FundsReport({ picker, funds, onChoose }: FundsProps & { picker: ReactNode }) {
  const [range, choose] = useAddressState(reportChoices);
  const { data, ...read } = useFundsReport(range);
  const [yearStartMonth, anotherStart] = new Set(funds.map((fund) => fund.yearStartMonth));
  const mostFundsFirst = data && [...data].sort((a, b) => b.rows.length - a.rows.length);

  const exportSheet = (close: () => void) => (
    <Sheet title={t('Export')} onClose={close}>
      <Text tone="secondary">{dotted(t('All funds'), rangeText(range))}</Text>
      <ExportChoices
        sheets={[{ label: t('This report'), icon: 'table', ...EXPORTS.funds(range) }]}
        unsent={funds.reduce((count, { waiting }) => count + waiting.count, 0)}
        onDone={close}
      />
    </Sheet>
  );
  return (
    <ReportScreen kind="tab" exportSheet={exportSheet}>
      <PagedList
        read={{ ...read, data: mostFundsFirst, hasNextPage: false, fetchNextPage: read.refetch }}
        header={
          <ReportFields
            fundPicker={picker}
            range={range}
            yearStartMonth={anotherStart ? undefined : yearStartMonth}
            onRange={choose}
          />
        }
        empty={null}
        keyExtractor={({ currency }) => currency}
        renderItem={({ item }) => <CurrencyTable {...item} funds={funds} onChoose={onChoose} />}
      />
    </ReportScreen>
  );
}

const styles = StyleSheet.create({
  currency: { paddingTop: SPACE.tiles, paddingBottom: SPACE.gutter },
  chart: { paddingHorizontal: SPACE.gutter },
  rows: { gap: 0 },
});
