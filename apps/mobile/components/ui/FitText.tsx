import { Text, type TextProps } from './Text';

export type FitTextProps = TextProps & { atEnd?: boolean };

/** One line that shrinks to fit and is never cut. */
export function FitText({ atEnd, style, ...props }: FitTextProps) {
  return (
    <Text
      {...props}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[style, atEnd && { textAlign: 'right' }]}
    />
  );
}
