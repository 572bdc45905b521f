import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, Tap, Text } from '@/components/ui';
import { COLUMN, RADIUS, SPACE, TARGET } from '@/constants/theme';
import { dismissToast, useToast } from '@/context/toasts';
import { themedStyles } from '@/hooks/screen/theme';
import { keyboardHeight, onKeyboardChange } from '@/lib/platform/keyboard-height';

/** Clear of the tab bar and of a form's Save button. */
const ABOVE_CONTROLS = 88;

export function ToastHost() {
  const styles = useStyles();
  const shown = useToast();
  const keyboard = useSyncExternalStore(onKeyboardChange, keyboardHeight);
  const bottom = Math.max(keyboard, useSafeAreaInsets().bottom) + ABOVE_CONTROLS;
  useEffect(() => {
    // iOS has no live regions.
    if (shown && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(shown.message);
  }, [shown]);

  return (
    <View
      testID="toasts"
      role="status"
      aria-live="polite"
      pointerEvents="box-none"
      style={[styles.place, { bottom }]}
    >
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
    maxWidth: 480,
    minHeight: TARGET,
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.base,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: SPACE.cards },
  action: { color: colors.toastAction },
}));
