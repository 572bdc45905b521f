import { createContext, use, useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useRefusalCount } from '@/context/refusals';

export const RevealContext = createContext<(view: View) => void>(() => {});

/** A ref for a view that can show an error. The scroller around it then brings it into view. */
export function useErrorInView(hasError: boolean) {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  const refusals = useRefusalCount((count) => (hasError ? count : null));
  useEffect(() => {
    if (refusals !== null && view.current) reveal(view.current);
  }, [refusals, reveal]);
  return view;
}

function edgesOf(view: Pick<View, 'measureInWindow'>): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** The value of RevealContext for a scroller. Of the views that ask together, the topmost is shown. */
export function useReveal(scroller: RefObject<ScrollView | null>, offset: RefObject<number>) {
  const asking = useRef<View[]>([]);
  return useCallback(
    (view: View) => {
      if (asking.current.push(view) > 1) return;
      requestAnimationFrame(async () => {
        const views = asking.current.splice(0);
        const frame = scroller.current?.getNativeScrollRef();
        if (!frame) return;
        const [room, ...boxes] = await Promise.all([edgesOf(frame), ...views.map(edgesOf)]);
        const { top, bottom } = boxes.reduce((first, box) => (box.top < first.top ? box : first));
        const below = Math.max(0, bottom + SPACE.gutter - room.bottom);
        const distance = Math.min(below, top - SPACE.gutter - room.top);
        if (distance !== 0) scroller.current?.scrollTo({ y: Math.max(0, offset.current + distance) });
      });
    },
    [scroller, offset],
  );
}
