import { isRightToLeft } from '@fundbook/shared';
import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import { TYPE, type Colors, type Notice } from '@/constants/theme';
import { useColors } from '@/hooks/screen/theme';
import { sideOf } from '@/lib/i18n/layout-direction';
import { atReadersSize } from '@/lib/platform/text-size';

export type Tone = 'text' | 'secondary' | 'muted' | 'link' | 'income' | 'expense' | 'onFill' | Notice;

export interface TextProps extends NativeProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

export function colorOf(colors: Colors, tone: Tone): string {
  const color = colors[tone];
  return typeof color === 'string' ? color : color.text;
}

export function Text({ variant = 'body', tone, centred, style, ...props }: TextProps) {
  const color = colorOf(
    useColors(),
    tone ?? (variant === 'meta' || variant === 'section' ? 'muted' : 'text'),
  );
  return (
    <NativeText
      {...props}
      style={atReadersSize(
        [
          styles[variant],
          centred ? styles.centred : styles[sideOf('start')],
          isRightToLeft() && styles.joined,
          { color },
          style,
        ],
        props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier,
      )}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  // Without a side, text in the other direction would align itself to the far end.
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  centred: { textAlign: 'center' },
  // Spacing would pull Arabic's joined letters apart.
  joined: { letterSpacing: 0 },
});
