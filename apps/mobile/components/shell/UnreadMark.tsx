import { numberText, t } from '@fundbook/shared';
import { View, type ViewProps } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';

const MOST = 99;

/** The accessible name of what carries the mark. */
export const withUnread = (label: string, count: number) =>
  count > 0 ? t('{label}, {count, number} unread', { label, count }) : label;

export function UnreadMark({ count, style }: { count: number; style?: ViewProps['style'] }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.mark, style]}>
      <Text variant="badge" tone="onFill" allowFontScaling={false} style={styles.count}>
        {numberText(Math.min(count, MOST))}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  count: { fontSize: 11 },
}));
