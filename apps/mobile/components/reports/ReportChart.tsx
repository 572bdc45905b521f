import { t, toHundredths, type EntryFilter, type ReportQuery, type ReportRow } from '@fundbook/shared';
import { StyleSheet, View } from 'react-native';
import { AxisLabel } from '@/components/charts/AxisLabel';
import { Chart, Swatch } from '@/components/charts/Chart';
import { axisTicks } from '@/components/charts/geometry';
import { MonthChart } from '@/components/charts/MonthChart';
import { Card, Inline, Money, SectionLabel, Tap, Text } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/screen/theme';
import { useToday } from '@/hooks/screen/today';
import { BAR_PITCH, KINDS, LATEST, chartedMonths, flowBarShapes } from './chart-bars';
import { filterOf, labelled } from './report-rows';
import { rowInWords } from './ReportTable';

const LARGEST = 6;
const TICK_WIDTH = 72;

interface ReportChartProps {
  rows: ReportRow[];
  query: ReportQuery;
  currency: string;
  onOpen(filter: EntryFilter): void;
}

function Months({ rows, query, ...chart }: ReportChartProps) {
  const months = chartedMonths(rows, query, useToday());
  const series = KINDS.map((kind) => ({
    kind,
    values: months.map((month) => toHundredths(rows.find(({ key }) => key === month)?.[kind] ?? '0')),
  }));
  const isWhole = rows.every(({ key }) => key && months.includes(key));
  return (
    <Card>
      <SectionLabel>{isWhole ? t('In and out') : t('Latest {count} months', { count: LATEST })}</SectionLabel>
      <View>
        <MonthChart {...chart} months={months} series={series} height={160} />
      </View>
    </Card>
  );
}

interface ReportBarsProps extends Pick<ReportChartProps, 'rows' | 'currency'> {
  labelOf?(row: ReportRow): string;
  onPress(row: ReportRow): unknown;
}

/** `rows` come largest first. */
export function ReportBars({
  rows: all,
  currency,
  labelOf = ({ label }) => label,
  onPress,
}: ReportBarsProps) {
  const theme = useColors();
  const rows = all.slice(0, LARGEST);
  const ticks = axisTicks(rows.flatMap((row) => KINDS.map((kind) => toHundredths(row[kind]))));
  const colors = { ...theme, strong: theme.inputBorder, faint: theme.cardBorder };
  const legend = (
    <Inline aria-hidden>
      {KINDS.map((kind) => (
        <Inline key={kind} gap="tight">
          <Swatch color={colors[kind]} />
          <Text variant="meta">{KIND_LABELS[kind]}</Text>
        </Inline>
      ))}
    </Inline>
  );
  return (
    <Card>
      <SectionLabel end={legend}>
        {rows.length === all.length ? t('In and out') : t('Largest {count}', { count: LARGEST })}
      </SectionLabel>
      <View>
        <View style={styles.plot}>
          <Chart
            height={rows.length * TARGET}
            summary={rows.map((row) => rowInWords({ ...row, label: labelOf(row) }, currency)).join('\n')}
            shapesFor={(size) => flowBarShapes({ rows, ticks, colors }, size)}
          />
          <View style={styles.axis}>
            {ticks.map((tick) => (
              <AxisLabel key={tick} centred value={tick} style={styles.tick} />
            ))}
          </View>
        </View>
        {/* For the finger and the pointer. The table's rows open the same entries for everyone. */}
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {rows.map((row) => (
            <Tap key={row.key ?? ''} tabIndex={-1} onPress={() => onPress(row)} style={styles.row}>
              <Text
                variant="meta"
                tone="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {labelOf(row)}
              </Text>
              <View style={styles.values}>
                {KINDS.filter((kind) => toHundredths(row[kind]) !== 0n).map((kind) => (
                  <View key={kind} style={styles.value}>
                    <Money
                      atEnd
                      variant="meta"
                      tone={kind}
                      allowFontScaling={false}
                      value={row[kind]}
                      currency={currency}
                    />
                  </View>
                ))}
              </View>
            </Tap>
          ))}
        </View>
      </View>
    </Card>
  );
}

export function ReportChart(props: ReportChartProps) {
  const { query, onOpen } = props;
  if (query.group === 'month') return <Months {...props} />;
  return (
    <ReportBars
      {...props}
      labelOf={(row) => labelled(row, query.group).label}
      onPress={(row) => onOpen(filterOf(row, query))}
    />
  );
}

const styles = StyleSheet.create({
  plot: { width: '46%', marginStart: '29%' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { width: TICK_WIDTH, marginHorizontal: -TICK_WIDTH / 2 },
  row: { height: TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { width: '28%' },
  values: { width: '23%' },
  value: { height: BAR_PITCH, justifyContent: 'center' },
});
