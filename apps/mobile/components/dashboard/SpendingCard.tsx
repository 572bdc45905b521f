import { UNCATEGORISED, sumOf } from '@fundbook/shared';
import { View } from 'react-native';
import { Card, Column, Inline, Money, SectionLabel, Text } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import type { ShownCurrency } from '@/lib/sync/dashboard-view';

const TOP = 5;

export function SpendingCard({ summary: { spending, currency } }: { summary: ShownCurrency }) {
  const styles = useStyles();
  const rows = spending.slice(0, TOP).map(({ name, expense }) => ({ label: name ?? UNCATEGORISED, expense }));
  const rest = sumOf(spending.slice(TOP).map(({ expense }) => expense));
  if (rest > 0n) rows.push({ label: 'Everything else', expense: rest });
  const largest = Math.max(...rows.map(({ expense }) => Number(expense)));

  return (
    <Card role="group" aria-label="Where it went" style={styles.card}>
      <SectionLabel>Where it went this month</SectionLabel>
      {rows.length === 0 && <Text tone="muted">No expenses yet this month.</Text>}
      {rows.map(({ label, expense }, index) => (
        <Column key={index} gap="tight">
          <Inline>
            <Text numberOfLines={1} style={styles.name}>
              {label}
            </Text>
            <Money atEnd variant="label" value={expense} currency={currency} />
          </Inline>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * Number(expense)) / largest}%` }]} />
          </View>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 12 },
  name: { flex: 1, minWidth: '30%' },
  track: { height: 6, borderRadius: RADIUS.badge, backgroundColor: colors.divider },
  bar: { height: 6, minWidth: 6, borderRadius: RADIUS.badge, backgroundColor: colors.link },
}));
