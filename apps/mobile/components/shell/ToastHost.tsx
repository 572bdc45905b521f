import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, Tap, Text } from '@/components/ui';
import { COLUMN, RADIUS, SPACE, TARGET } from '@/constants/theme';
import { dismissToast, useToast } from '@/context/toasts';
import { themedStyles } from '@/hooks/screen/theme';

/** Clear of the tab bar, a form's Save button and the add button. */
const ABOVE_CONTROLS = 140;

export function ToastHost() {
  const styles = useStyles();
  const shown = useToast();
  const bottom = useSafeAreaInsets().bottom + ABOVE_CONTROLS;
  useEffect(() => {
    // iOS has no live regions.
    if (shown && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(shown.message);
  }, [shown]);

  return (
    <View role="status" aria-live="polite" pointerEvents="box-none" style={[styles.place, { bottom }]}>
      {shown && (
        <Inline pointerEvents={shown.action ? 'auto' : 'none'} style={styles.toast}>
          <Text tone="onFill" style={styles.message}>
            {shown.message}
          </Text>
          {shown.action && (
            <Tap
              onPress={() => {
                dismissToast();
                shown.action?.run();
              }}
            >
              <Text variant="label" centred style={styles.action}>
                {shown.action.label}
              </Text>
            </Tap>
          )}
        </Inline>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', start: SPACE.gutter, end: SPACE.gutter },
  toast: {
    ...COLUMN,
    minHeight: TARGET,
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.base,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: SPACE.cards },
  action: { color: colors.toastAction },
}));
