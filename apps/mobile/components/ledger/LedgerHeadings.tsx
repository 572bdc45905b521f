import { firstDayOf, isClosed, lastDayOf, t, type Fund, type Month } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, SectionLabel, Tap, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/screen/theme';
import { monthText, shortDayText } from '@/lib/i18n/format';

export function LedgerHeading({ children, end }: { children: string; end?: ReactNode }) {
  return (
    <View style={styles.heading}>
      <SectionLabel end={end}>{children}</SectionLabel>
    </View>
  );
}

export function MonthHeading({ fund, month }: { fund: Fund; month: Month }) {
  const { closedThrough } = fund;
  const mark = closedThrough && isClosed(fund, firstDayOf(month)) && (
    <Inline gap="tight">
      <Icon name="lock" size={13} tone="muted" />
      <Text variant="meta">
        {isClosed(fund, lastDayOf(month))
          ? t('Closed|of a month')
          : t('Closed through {day}', { day: shortDayText(closedThrough) })}
      </Text>
    </Inline>
  );
  return <LedgerHeading end={mark}>{monthText(month)}</LedgerHeading>;
}

export function UpcomingFold({
  count,
  isOpen,
  onPress,
  children,
}: {
  count: number;
  isOpen: boolean;
  onPress(): void;
  /** Marks beside its label. */
  children?: ReactNode;
}) {
  const label = count > 0 ? t('Coming up · {count, number}', { count }) : t('Coming up');
  return (
    <Tap
      aria-label={label}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.fold, { borderColor: useColors().cardBorder }]}
    >
      <Inline wrap grow>
        <Text variant="section">{label}</Text>
        {children}
      </Inline>
      <Icon name={isOpen ? 'angle-up' : 'angle-down'} size={18} tone="muted" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.gutter, paddingVertical: 7 },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
  },
});
