import { numberText, t, type Hundredths } from '@fundbook/shared';
import { Text, type TextProps } from '@/components/ui';

/** Hermes has no compact notation. */
function shortNumber(value: number): string {
  const size = Math.abs(value);
  if (size >= 1e12) return t('{n, number}T|trillions', { n: value / 1e12 });
  if (size >= 1e9) return t('{n, number}B|billions', { n: value / 1e9 });
  if (size >= 1e6) return t('{n, number}M|millions', { n: value / 1e6 });
  return size >= 1e3 ? t('{n, number}k|thousands', { n: value / 1e3 }) : numberText(value);
}

export function AxisLabel({ value, ...props }: TextProps & { value: Hundredths }) {
  return (
    <Text aria-hidden testID="axis-label" variant="meta" allowFontScaling={false} {...props}>
      {shortNumber(Number(value) / 100)}
    </Text>
  );
}
