import { gridCell, t, type Day, type GridPeriod } from '@fundbook/shared';
import { memo } from 'react';
import { View } from 'react-native';
import { Column, FitText, Inline, Money, Text, figuresAtEnd } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { moneyText } from '@/lib/i18n/format';
import type { Payer } from './GridRow';

interface GridSummaryProps {
  payers: Payer[];
  period: GridPeriod & { text: string };
  today: Day;
  currency: string;
}

/** One period's collected against expected, and everyone's arrears. Nobody's credit is set against those. */
export const GridSummary = memo(function GridSummary({ payers, period, today, currency }: GridSummaryProps) {
  const styles = useStyles();
  let [collected, expected, arrears] = [0n, 0n, 0n];
  for (const { account } of payers) {
    const cell = gridCell(account, period, today);
    collected += cell.collected;
    expected += cell.expected;
    if (account.arrears > 0n) arrears += account.arrears;
  }
  const label = t('Collected for {period}', { period: period.text });
  return (
    <Column gap="tiles">
      <Inline align="flex-start">
        <Column grow gap="hair" role="group" aria-label={label}>
          <Text variant="meta">{label}</Text>
          <FitText variant="name">
            {t('{collected} of {expected}', {
              collected: moneyText(collected, currency),
              expected: moneyText(expected, currency),
            })}
          </FitText>
        </Column>
        <Column gap="hair" role="group" aria-label={t('In arrears')} style={figuresAtEnd}>
          <Text variant="meta">{t('In arrears')}</Text>
          <Money atEnd value={arrears} currency={currency} tone={arrears > 0n ? 'expense' : 'text'} />
        </Column>
      </Inline>
      <View style={styles.track}>
        <View
          style={[styles.filled, { width: `${expected ? Number((100n * collected) / expected) : 0}%` }]}
        />
      </View>
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', height: 6, borderRadius: RADIUS.round, backgroundColor: colors.cardBorder },
  filled: { borderRadius: RADIUS.round, backgroundColor: colors.income },
}));
