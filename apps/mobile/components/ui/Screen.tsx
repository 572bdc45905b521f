import { type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '@/constants/theme';
import { goBack, useCoveredProps } from '@/hooks/screen/navigation';
import { themedStyles } from '@/hooks/screen/theme';
import { ADD_BUTTON_ROOM, IconButton } from './Button';
import { AboveKeyboard, FieldScroller } from './KeyboardRoom';
import { Inline } from './Layout';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  /** `tab` and `alone` have no way back; a `form` closes; a `page` goes back. */
  kind?: 'page' | 'form' | 'tab' | 'alone';
  /** Where back leads when the screen was opened by a link. */
  parent?: Href;
  /** At the end of the header. */
  actions?: ReactNode;
  /** Fixed under the header. */
  strip?: ReactNode;
  /** Fixed above the keyboard, for the main button. */
  footer?: ReactNode;
  /** An AddButton. */
  floating?: ReactNode;
  /** The children are a list that scrolls by itself. */
  list?: boolean;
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
  title,
  kind = 'page',
  parent,
  actions,
  strip,
  footer,
  floating,
  list,
  onRefresh,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const hasBack = kind === 'page' || kind === 'form';
  // The tab bar keeps clear of the home bar by itself.
  const bottom = kind === 'tab' ? 0 : insets.bottom;
  const covered = useCoveredProps();

  return (
    <AboveKeyboard bottomInset={bottom} style={styles.page} {...covered}>
      <View role="banner" style={[styles.header, { paddingTop: insets.top }]}>
        <Inline gap="tight" wrap={!hasBack} style={[styles.headerRow, !hasBack && styles.inset]}>
          {hasBack && (
            <IconButton
              label={kind === 'form' ? 'Cancel' : 'Back'}
              icon={kind === 'form' ? 'close' : 'arrow-left'}
              onPress={() => goBack(parent)}
            />
          )}
          <Text
            variant="title"
            role="heading"
            aria-level={1}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={hasBack ? styles.fill : styles.wholeTitle}
          >
            {title}
          </Text>
          {actions}
        </Inline>
      </View>
      <View role="main" style={[styles.fill, { marginBottom: footer ? 0 : bottom }]}>
        {strip}
        <View style={styles.body}>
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
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  // With large text, a tab's actions move under its title.
  wholeTitle: { flexGrow: 1 },
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  headerRow: { ...COLUMN, minHeight: 56, alignContent: 'center', paddingHorizontal: SPACE.tight },
  inset: { paddingStart: SPACE.gutter },
  body: { ...COLUMN, flex: 1 },
  content: { padding: SPACE.gutter, gap: SPACE.cards },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  footerContent: {
    ...COLUMN,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.cards,
    gap: SPACE.tiles,
  },
}));
