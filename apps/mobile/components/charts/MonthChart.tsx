import {
  firstDayOf,
  lastDayOf,
  listText,
  t,
  type EntryFilter,
  type EntryKind,
  type Hundredths,
  type Month,
} from '@fundbook/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure, Inline, Tap, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { usePaneWidth } from '@/hooks/screen/layout';
import { useColors } from '@/hooks/screen/theme';
import { moneyText, monthText, shortMonthText } from '@/lib/i18n/format';
import { AxisLabel } from './AxisLabel';
import { Chart, Swatch } from './Chart';
import { axisTicks, heightOf, lineChartShapes } from './geometry';

const LABEL_HEIGHT = 17;
/** With more months than this, every other one is named. */
const ALL_NAMED = 6;
/** The same below this width, in a language that does not shorten its months. */
const WIDTH_FOR_WHOLE_NAMES = 375;
const SHORT_NAME = 4;

export const daysOf = (month: Month) => ({ from: firstDayOf(month), to: lastDayOf(month) });

export interface MonthSeries {
  kind: EntryKind | 'balance';
  values: Hundredths[];
}

function labelOf(kind: MonthSeries['kind'], month: string): string {
  if (kind === 'balance') return t('Closing balance in {month}', { month });
  return kind === 'income' ? t('Income in {month}', { month }) : t('Expense in {month}', { month });
}

function inWords(kind: MonthSeries['kind'], amount: string): string {
  if (kind === 'balance') return t('closing balance {amount}', { amount });
  return kind === 'income' ? t('income {amount}', { amount }) : t('expense {amount}', { amount });
}

interface MonthChartProps {
  months: Month[];
  series: MonthSeries[];
  currency: string;
  height: number;
  onOpen(filter: EntryFilter): void;
}

/** Lines over months. Touching the chart reads a month out below it, and a month's name opens its entries. */
export function MonthChart({ months, series, currency, height, onOpen }: MonthChartProps) {
  const colors = useColors();
  const [touched, setTouched] = useState(Infinity);
  const chosen = Math.min(touched, months.length - 1);
  const read = months[chosen];
  const isCrowded =
    usePaneWidth() < WIDTH_FOR_WHOLE_NAMES &&
    months.some((month) => shortMonthText(month).length > SHORT_NAME);
  const areAllNamed = months.length <= (isCrowded ? ALL_NAMED / 2 : ALL_NAMED);
  const ticks = axisTicks(series.flatMap(({ values }) => values));
  const lines = series.map((line) => ({
    ...line,
    color: colors[line.kind === 'balance' ? 'link' : line.kind],
  }));
  const rules = { strong: colors.inputBorder, faint: colors.cardBorder };
  const summary = months.map((month, index) => {
    const figures = series.map(({ kind, values }) => inWords(kind, moneyText(values[index] ?? 0n, currency)));
    return t('{month}: {figures}.', { month: monthText(month), figures: listText(figures) });
  });

  return (
    <>
      <Inline gap="tight" align="flex-start">
        <View style={styles.axis}>
          {ticks.map((tick) => (
            <AxisLabel
              key={tick}
              value={tick}
              style={[styles.tick, { top: heightOf(ticks, tick, height) - LABEL_HEIGHT / 2 }]}
            />
          ))}
        </View>
        <View style={styles.fill}>
          <Chart
            height={height}
            summary={summary.join('\n')}
            shapesFor={(size) => lineChartShapes({ series: lines, ticks, chosen, rules }, size)}
            onTouch={(across) => setTouched(Math.floor(across * months.length))}
          />
          <View style={styles.months}>
            {months.map((month, index) => (
              <Tap
                key={month}
                aria-label={monthText(month)}
                onHoverIn={() => setTouched(index)}
                onFocus={() => setTouched(index)}
                onPress={() => onOpen(daysOf(month))}
                style={styles.month}
              >
                {(areAllNamed || (months.length - index) % 2 === 1) && (
                  <Text
                    variant={index === chosen ? 'badge' : 'meta'}
                    centred
                    maxFontSizeMultiplier={1.2}
                    style={styles.name}
                  >
                    {shortMonthText(month)}
                  </Text>
                )}
              </Tap>
            ))}
          </View>
        </View>
      </Inline>
      {read && (
        <Inline>
          {lines.map(({ kind, values, color }) => (
            <Inline key={kind} grow>
              <Swatch color={color} />
              <Figure
                label={labelOf(kind, shortMonthText(read))}
                value={values[chosen] ?? 0n}
                currency={currency}
                onPress={() =>
                  onOpen(kind === 'balance' ? { to: lastDayOf(read) } : { kind, ...daysOf(read) })
                }
              />
            </Inline>
          ))}
        </Inline>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  axis: { alignItems: 'flex-end' },
  // Each takes no height, and the widest gives the axis its width.
  tick: { marginBottom: -LABEL_HEIGHT },
  fill: { flex: 1 },
  months: { flexDirection: 'row' },
  month: { flex: 1, minWidth: 0, justifyContent: 'flex-start', paddingTop: SPACE.tiles },
  name: { marginHorizontal: -SPACE.gutter },
});
