import { StyleSheet } from 'react-native';
import { hundredthsOf, moneyText, type MoneyValue } from '@/lib/i18n/format';
import { FitText, type FitTextProps } from './FitText';
import type { Tone } from './Text';

interface MoneyProps extends FitTextProps {
  value: MoneyValue;
  currency: string;
  /** A movement, with its sign and colour. Otherwise it is a balance, which is coloured only when negative. */
  signed?: boolean;
}

function toneOf(value: bigint, signed: boolean): Tone | undefined {
  if (value < 0n) return 'expense';
  return signed && value > 0n ? 'income' : undefined;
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

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
