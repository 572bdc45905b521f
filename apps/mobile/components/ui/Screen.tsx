import { use, useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '@/constants/theme';
import { FrameContext, PaneContext, useCoveredProps, useIsWide } from '@/hooks/screen/layout';
import { themedStyles } from '@/hooks/screen/theme';
import { ADD_BUTTON_ROOM } from './Button';
import { AboveKeyboard, FieldScroller } from './KeyboardRoom';
import { ScreenHeader, ScreenToolbar, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** Fixed under the header. */
  strip?: ReactNode;
  /** Fixed above the keyboard, for the main button. */
  footer?: ReactNode;
  /** An AddButton. */
  floating?: ReactNode;
  /** The children are a list that scrolls by itself. */
  list?: boolean;
  /** Takes the whole width of a wide window, for tables and grids. */
  spreads?: boolean;
  onRefresh?(): Promise<unknown>;
  children?: ReactNode;
}

/** Props for a list's pull to refresh. It spins for the pull alone, not for reads in the background. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

export function Screen({
  strip,
  footer,
  floating,
  list,
  spreads,
  onRefresh,
  children,
  ...header
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const frame = use(FrameContext);
  const pane = use(PaneContext);
  const isPanel = pane?.place === 'panel';
  const isBesideSidebar = useIsWide() && pane !== null && !isPanel;
  const column = [COLUMN, isBesideSidebar && styles.underTitle];
  // A tab bar keeps clear of the home bar by itself.
  const bottom = frame && !frame.isAbove ? 0 : insets.bottom;

  return (
    <AboveKeyboard
      bottomInset={bottom}
      style={styles.page}
      {...useCoveredProps()}
      {...(isPanel && { role: 'complementary', 'aria-label': header.title })}
    >
      {!frame?.isAbove && <ScreenHeader {...header} />}
      <View role={isPanel ? undefined : 'main'} style={[styles.fill, { marginBottom: footer ? 0 : bottom }]}>
        {strip}
        <View style={[styles.fill, !spreads && [column, isBesideSidebar && list && styles.edged]]}>
          {frame?.isAbove && <ScreenToolbar {...header} />}
          {list ? (
            children
          ) : (
            <FieldScroller
              tabIndex={0}
              refreshControl={onRefresh && <RefreshControl {...pull} />}
              contentContainerStyle={[styles.content, floating ? { paddingBottom: ADD_BUTTON_ROOM } : null]}
            >
              {children}
            </FieldScroller>
          )}
          {floating}
        </View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  underTitle: { maxWidth: 810, alignSelf: 'flex-start' },
  edged: { borderEndWidth: 1, borderColor: colors.cardBorder },
  content: { padding: SPACE.gutter, gap: SPACE.cards },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  footerContent: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.cards,
    gap: SPACE.tiles,
  },
}));
