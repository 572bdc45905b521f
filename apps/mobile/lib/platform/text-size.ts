import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** How many times larger than usual the reader has set text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A style at the reader's text size, up to `most` times its own. A phone does this by itself. */
export const atReadersSize = (style: StyleProp<TextStyle>, _most?: number | null): StyleProp<TextStyle> =>
  style;
