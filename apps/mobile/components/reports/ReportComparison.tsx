import {
  divideRounded,
  magnitude,
  numberText,
  t,
  toHundredths,
  type DayRange,
  type EntryFilter,
  type ReportAmounts,
} from '@fundbook/shared';
import { StyleSheet } from 'react-native';
import { Card, Figure, Inline, Text } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { moneyText, rangeText } from '@/lib/i18n/format';
import { KINDS } from './chart-bars';

interface ReportComparisonProps {
  now: ReportAmounts;
  before: ReportAmounts;
  earlier: DayRange;
  currency: string;
  onOpen(filter: EntryFilter): void;
}

function changeText(now: bigint, before: bigint, currency: string): string {
  if (now === before) return t('The same as before');
  const amount = moneyText(before, currency);
  const hundredths = before > 0n ? divideRounded(magnitude(now - before) * 100n, before) : 0n;
  if (hundredths === 0n) return t('{amount} before', { amount });
  const percent = numberText(Number(hundredths) / 100, { style: 'percent' });
  return now > before
    ? t('Up {percent} from {amount}', { percent, amount })
    : t('Down {percent} from {amount}', { percent, amount });
}

export function ReportComparison({ now, before, earlier, currency, onOpen }: ReportComparisonProps) {
  return (
    <Card role="group" aria-label={t('Comparison')}>
      <Text variant="label" tone="secondary">
        {t('Compared with {range}', { range: rangeText(earlier) })}
      </Text>
      <Inline wrap align="flex-start">
        {KINDS.map((kind) => (
          <Figure
            key={kind}
            variant="figure"
            label={KIND_LABELS[kind]}
            value={now[kind]}
            currency={currency}
            style={styles.figure}
            onPress={() => onOpen({ kind })}
          >
            <Text variant="meta">
              {changeText(toHundredths(now[kind]), toHundredths(before[kind]), currency)}
            </Text>
          </Figure>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: 120 } });
