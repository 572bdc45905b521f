import type { PeriodState } from '@fundbook/shared';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Inline, Text, type IconName, type Tone } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { STATE_LABELS } from './wording';

const SIGNS: Partial<Record<PeriodState, { name: IconName; tone: Tone }>> = {
  paid: { name: 'check', tone: 'income' },
  part: { name: 'adjust', tone: 'warning' },
  due: { name: 'exclamation', tone: 'expense' },
  ahead: { name: 'angle-double-right', tone: 'income' },
};

/** Each state has a shape of its own, so that none depends on its colour. */
export const StateMark = memo(function StateMark({ state, small }: { state: PeriodState; small?: boolean }) {
  const styles = useStyles();
  const sign = SIGNS[state];
  return (
    <View style={[styles.mark, styles[state], small && styles.small]}>
      {sign && <Icon {...sign} size={small ? 11 : 15} />}
    </View>
  );
});

const EXPLAINED = ['paid', 'part', 'due', 'ahead', 'coming'] as const;

export function Legend() {
  return (
    <Inline wrap gap="gutter" style={useStyles().legend}>
      {EXPLAINED.map((state) => (
        <Inline key={state} gap="tight">
          <StateMark small state={state} />
          <Text variant="meta">{STATE_LABELS[state]}</Text>
        </Inline>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.base },
  small: { width: 20, height: 20, borderRadius: RADIUS.badge },
  paid: { backgroundColor: colors.incomeTint },
  part: { backgroundColor: colors.warning.fill },
  due: { backgroundColor: colors.error.fill },
  ahead: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.income },
  coming: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
  none: { width: 8, height: 2, backgroundColor: colors.inputBorder },
  legend: { justifyContent: 'center', rowGap: SPACE.tiles, padding: SPACE.gutter },
}));
