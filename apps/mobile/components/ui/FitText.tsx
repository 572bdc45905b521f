import { Text, type TextProps } from './Text';

export type FitTextProps = TextProps & { atEnd?: boolean };

// iOS also fits the height. A fixed one that layout has rounded down never fits, and the font drops to 4 pt.
const HEIGHT_OF_FONT = { lineHeight: undefined };

/** One line that shrinks to fit and is never cut. */
export function FitText({ atEnd, style, ...props }: FitTextProps) {
  return (
    <Text
      {...props}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[style, HEIGHT_OF_FONT, atEnd && { textAlign: 'right' }]}
    />
  );
}
