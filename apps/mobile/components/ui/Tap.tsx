import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '@/constants/theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** Anything that can be tapped: big enough for a thumb, and it shows that it was pressed. */
export function Tap({ style, onPress, disabled, ...props }: TapProps) {
  // react-native-web gives Space to buttons alone, though it is the usual key for a checkbox or a radio.
  const needsSpace = Platform.OS === 'web' && props['aria-checked'] !== undefined && !disabled;
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role="button"
      {...props}
      {...(needsSpace && { onKeyDown })}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
