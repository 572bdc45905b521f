import { t } from '@fundbook/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { monthSoFar } from '@/components/funds/FundFigures';
import { groupName } from '@/components/ledger/wording';
import { Button, Card, Inline, Money, SectionLabel, Tap, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { useToday } from '@/hooks/screen/today';
import type { SectionProps } from './section';

const TOP = 5;

export function SpendingCard({ summary: { spending, currency }, onOpen }: SectionProps) {
  const styles = useStyles();
  const days = monthSoFar(useToday());
  const [showsAll, setShowsAll] = useState(false);
  const rows = showsAll ? spending : spending.slice(0, TOP);
  const largest = Number(spending[0]?.expense);

  return (
    <Card role="group" aria-label={t('Where it went')} style={styles.spaced}>
      <SectionLabel>{t('Where it went this month')}</SectionLabel>
      {rows.length === 0 && <Text tone="muted">{t('No expenses yet this month.')}</Text>}
      {rows.map(({ name, expense }) => (
        <Tap
          key={name ?? ''}
          onPress={() => onOpen({ kind: 'expense', categoryName: name, ...days })}
          style={styles.spaced}
        >
          <Inline>
            <Text numberOfLines={1} style={styles.name}>
              {groupName('category', name)}
            </Text>
            <Money atEnd variant="label" value={expense} currency={currency} />
          </Inline>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * Number(expense)) / largest}%` }]} />
          </View>
        </Tap>
      ))}
      {rows.length < spending.length && (
        <Button kind="link" label={t('Show all categories')} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  spaced: { gap: SPACE.tight },
  name: { flex: 1, minWidth: '30%' },
  track: { height: 6, borderRadius: RADIUS.badge, backgroundColor: colors.divider },
  bar: { height: 6, minWidth: 6, borderRadius: RADIUS.badge, backgroundColor: colors.link },
}));
