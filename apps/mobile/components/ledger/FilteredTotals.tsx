import { netOf, t, type EntryFilter } from '@fundbook/shared';
import { View } from 'react-native';
import { Figure, Inline, Text } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { SPACE } from '@/constants/theme';
import { useFilteredTotals } from '@/hooks/data/entries';
import { themedStyles } from '@/hooks/screen/theme';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export function FilteredTotals({ fund, filter }: { fund: ShownFund; filter: EntryFilter }) {
  const styles = useStyles();
  const totals = useFilteredTotals(fund.id, filter);
  if (!totals?.count) return null;
  const figures = [
    { label: KIND_LABELS.income, value: totals.income },
    { label: KIND_LABELS.expense, value: -totals.expense },
    { label: t('Net'), value: netOf(totals) },
  ];
  const others = [
    { label: t('Starting balance'), value: totals.opening },
    { label: t('Moved'), value: totals.moved },
  ].filter(({ value }) => value !== 0n);
  // With these the net alone would pass for the place's balance.
  if (others.length > 0)
    figures.splice(2, 1, ...others, {
      label: t('Total'),
      value: netOf(totals) + totals.opening + totals.moved,
    });
  return (
    <Inline wrap role="group" aria-label={t('Filtered totals')} style={styles.totals}>
      <View style={styles.count}>
        <Text variant="section">
          {t('{count, plural, one {# entry matches} other {# entries match}}', { count: totals.count })}
        </Text>
        {totals.isPartial && (
          <Text variant="meta" tone="warning">
            {t('Only the entries on this device are counted.')}
          </Text>
        )}
      </View>
      <Inline wrap={others.length > 0} style={[styles.figures, { flexBasis: 127 * figures.length }]}>
        {figures.map((figure) => (
          <Figure
            key={figure.label}
            {...figure}
            signed
            currency={fund.currency}
            style={[styles.figure, others.length > 0 && styles.wrapping]}
          />
        ))}
      </Inline>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  totals: {
    rowGap: SPACE.tight,
    paddingVertical: SPACE.tiles,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  count: { flexGrow: 100, flexBasis: 200 },
  figures: { flexGrow: 1, flexShrink: 1, rowGap: SPACE.tight },
  figure: { flex: 1 },
  wrapping: { minWidth: 108, maxWidth: 108 },
}));
