import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '@/constants/theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** Anything that can be tapped: big enough for a thumb, and it shows that it was pressed. */
export function Tap({ style, onPress, disabled, ...props }: TapProps) {
  return (
    <Pressable
      role="button"
      {...props}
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
