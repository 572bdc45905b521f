import { t } from '@fundbook/shared';
import { StyleSheet, View } from 'react-native';
import { Icon, SectionLabel, Tap, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/screen/theme';

export function LedgerHeading({ children }: { children: string }) {
  return (
    <View style={styles.heading}>
      <SectionLabel>{children}</SectionLabel>
    </View>
  );
}

export function UpcomingFold({
  count,
  isOpen,
  onPress,
}: {
  count: number;
  isOpen: boolean;
  onPress(): void;
}) {
  const label = t('Coming up · {count, number}', { count });
  return (
    <Tap
      aria-label={label}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.fold, { borderColor: useColors().cardBorder }]}
    >
      <Text variant="section">{label}</Text>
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
