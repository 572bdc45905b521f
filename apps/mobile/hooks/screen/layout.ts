import { useIsFocused, useNavigation } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { WIDTHS } from '@/constants/theme';
import { useTextScale } from '@/lib/platform/text-size';

/** Whether there is room for the sidebar, tables, and an entry beside its list. Large text needs more. */
export function useIsWide(): boolean {
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  return width >= WIDTHS.wide * fontScale;
}

/** The part of the window that a screen has. `beside` is the page next to an open `panel`. */
export interface Pane {
  place: 'whole' | 'beside' | 'panel';
  width: number;
}

export const PaneContext = createContext<Pane | null>(null);

/** The width of this screen, which on a wide window is less than the window's. */
export function usePaneWidth(): number {
  const window = useWindowDimensions();
  return use(PaneContext)?.width ?? window.width;
}

/** Like `useIsFocused`, and also true for the page beside an open panel. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  const { key } = useRoute();
  const state = useNavigation().getState();
  const isHiddenTab = state?.type === 'tab' && state.routes[state.index]?.key !== key;
  return isFocused || (use(PaneContext)?.place === 'beside' && !isHiddenTab);
}

/** A covered screen stays mounted. These props keep it from screen readers and the Tab key. */
export const useCoveredProps = () => (useIsInView() ? {} : { 'aria-hidden': true, inert: true });

/** What a set of tabs puts in the header of each of its screens. */
export interface Frame {
  /** In place of the screen's own title. */
  title?: string;
  subtitle?: string;
  onBack?(): void;
  /** After the screen's own actions. */
  end?: ReactNode;
  /** The tabs stand above the screen, under a header of their own. */
  isAbove?: boolean;
}

export const FrameContext = createContext<Frame | null>(null);
