import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { sideOf } from '@/lib/i18n/layout-direction';
import type { FitTextProps } from './FitText';
import { Text } from './Text';

const widths = new WeakMap<Element, number>();

/** One for every figure, and it sets the scale itself: a list has too many to measure and render each again. */
const fitter = new ResizeObserver((changes) => {
  for (const { target, contentRect } of changes) widths.set(target, contentRect.width);
  for (const { target } of changes) {
    const frame = target.closest('[data-fit]');
    const line = frame?.firstElementChild;
    if (!frame || !(line instanceof HTMLElement)) continue;
    const [room = 0, needed = 0] = [widths.get(frame), widths.get(line)];
    line.style.transform = needed > room + 1 ? `scale(${room / needed})` : '';
  }
});

/** Browsers have no `adjustsFontSizeToFit`, so the line is measured and scaled. */
export function FitText({ atEnd, style, ...props }: FitTextProps) {
  const ref = useRef<View>(null);
  useLayoutEffect(() => {
    const frame = ref.current as unknown as HTMLElement;
    frame.dataset.fit = '';
    const boxes = [frame, ...frame.children];
    for (const box of boxes) fitter.observe(box);
    return () => boxes.forEach((box) => fitter.unobserve(box));
  }, []);
  return (
    <View ref={ref} style={[styles.frame, atEnd && styles.atEnd]}>
      <Text {...props} style={[style, styles.line, styles[sideOf(atEnd ? 'end' : 'start')]]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  atEnd: { justifyContent: 'flex-end' },
  line: { flexShrink: 0, whiteSpace: 'pre' } as TextStyle,
  left: { transformOrigin: 'left' },
  right: { transformOrigin: 'right' },
});
