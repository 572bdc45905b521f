import { isRightToLeft } from '@fundbook/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { Component, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/ui';
import type { Shape, Size } from './geometry';
import { prepareSkia } from '@/lib/platform/skia';

/** A query, so that a load which failed offline is tried again with everything else. */
const SKIA = queryOptions({
  queryKey: ['skia'],
  queryFn: () => prepareSkia().then(() => import('./SkiaCanvas')),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

class Fallible extends Component<{ fallback: ReactNode; children: ReactNode }> {
  override state = { hasFailed: false };
  static getDerivedStateFromError = () => ({ hasFailed: true });
  override render() {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}

interface ChartProps {
  height: number;
  /** The figures in words, for screen readers, and for everyone if Skia cannot load or draw. */
  summary: string;
  shapesFor(size: Size): Shape[];
  /** Told where a finger is, from 0 at the start to 1 at the end. */
  onTouch?(across: number): void;
}

export function Chart({ height, summary, shapesFor, onTouch }: ChartProps) {
  const { data: skia, errorUpdateCount } = useQuery(SKIA);
  const [width, setWidth] = useState(0);
  const size = { width, height };
  function report({ nativeEvent }: GestureResponderEvent) {
    const fromLeft = nativeEvent.locationX / width;
    onTouch?.(Math.min(Math.max(isRightToLeft() ? 1 - fromLeft : fromLeft, 0), 0.999));
  }

  const inWords = <Text tone="secondary">{summary}</Text>;
  if (!skia && errorUpdateCount > 0) return inWords;

  return (
    <Fallible fallback={inWords}>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
        onStartShouldSetResponder={() => Boolean(onTouch)}
        onResponderGrant={report}
        onResponderMove={report}
      >
        <View
          pointerEvents="none"
          style={{ position: 'absolute', transform: [{ scaleX: isRightToLeft() ? -1 : 1 }] }}
        >
          {skia && width > 0 && <skia.default size={size} shapes={shapesFor(size)} />}
        </View>
      </View>
    </Fallible>
  );
}

/** A series' colour, before its name. */
export function Swatch({ color }: { color: string }) {
  return <View style={{ width: 8, height: 8, borderRadius: 4, backgroundColor: color }} />;
}
