import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const USUAL_FONT_SIZE = 16;

// react-native-web writes sizes in pixels, which the browser's font size setting does not reach.
const SCALE = Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE);

export const useTextScale = (): number => SCALE;

export function atReadersSize(style: StyleProp<TextStyle>, most?: number | null): StyleProp<TextStyle> {
  const scale = Math.min(SCALE, most ?? SCALE);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
