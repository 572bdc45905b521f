import type { ReportGroup, ReportRow } from '@fundbook/shared';
import { StyleSheet, View } from 'react-native';
import { Chart, Swatch } from '@/components/charts/Chart';
import { Card, Column, Inline, SectionLabel, Text } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { useColors } from '@/hooks/screen/theme';
import { charted, flowBarShapes } from './chart-bars';
import { rowInWords } from './ReportTable';

const ROW_HEIGHT = 28;

export function ReportChart(report: { rows: ReportRow[]; group: ReportGroup; currency: string }) {
  const colors = useColors();
  const { rows, title } = charted(report.rows, report.group);
  const legend = (
    <Inline aria-hidden>
      {(['income', 'expense'] as const).map((kind) => (
        <Inline key={kind} gap="tight">
          <Swatch color={colors[kind]} />
          <Text variant="meta">{KIND_LABELS[kind]}</Text>
        </Inline>
      ))}
    </Inline>
  );
  return (
    <Card>
      <SectionLabel end={legend}>{title}</SectionLabel>
      <Inline align="flex-start">
        <View aria-hidden style={styles.labels}>
          {rows.map(({ key, label }) => (
            <View key={key ?? ''} style={styles.label}>
              <Text variant="meta" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        <Column grow>
          <Chart
            height={rows.length * ROW_HEIGHT}
            summary={rows.map((row) => `${rowInWords(row, report.currency)}.`).join('\n')}
            shapesFor={(size) => flowBarShapes(rows, { ...colors, rule: colors.inputBorder }, size)}
          />
        </Column>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { maxWidth: '42%' },
  label: { height: ROW_HEIGHT, justifyContent: 'center' },
});
