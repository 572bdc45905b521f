import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { hundredthsOf, moneyText, type MoneyValue } from '@/lib/i18n/format';
import { FitText, type FitTextProps } from './FitText';
import { Tap } from './Tap';
import { Text, type Tone } from './Text';

interface MoneyProps extends FitTextProps {
  value: MoneyValue;
  currency: string;
  /** A movement, with its sign, and green if it is income. Otherwise a balance, which is red when negative. */
  signed?: boolean;
}

function toneOf(value: bigint, signed: boolean): Tone | undefined {
  if (signed) return value > 0n ? 'income' : undefined;
  return value < 0n ? 'expense' : undefined;
}

export function Money({ value, currency, signed = false, variant = 'name', tone, ...props }: MoneyProps) {
  return (
    <FitText
      {...props}
      variant={variant}
      tone={tone ?? toneOf(hundredthsOf(value), signed)}
      style={styles.digits}
    >
      {moneyText(value, currency, { signed })}
    </FitText>
  );
}

interface FigureProps extends Pick<MoneyProps, 'value' | 'currency' | 'signed' | 'variant' | 'atEnd'> {
  label: string;
  /** Opens the entries behind it. */
  onPress?(): void;
  style?: ViewProps['style'];
  /** A caption. */
  children?: ReactNode;
}

/** An amount under its label. */
export function Figure({ label, variant = 'label', onPress, style, children, ...money }: FigureProps) {
  const content = (
    <View style={money.atEnd && styles.atEnd}>
      <Text variant="meta">{label}</Text>
      <Money {...money} variant={variant} />
      {children}
    </View>
  );
  return (
    <View role="group" aria-label={label} style={[styles.figure, style]}>
      {onPress ? <Tap onPress={onPress}>{content}</Tap> : content}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1, minWidth: 0 },
  atEnd: { alignItems: 'flex-end' },
  digits: { fontVariant: ['tabular-nums'] },
});
