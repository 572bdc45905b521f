import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/screen/theme';

interface ProgressBarProps {
  /** For screen readers. Put the figures in words beside it. */
  label: string;
  done: number;
  total: number;
  tone?: 'link' | 'income' | 'expense';
}

export function ProgressBar({ label, done, total, tone = 'link' }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.min(100, Math.max(0, (100 * done) / (total || 1)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: colors.cardBorder }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.badge } });
