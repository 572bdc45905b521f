import { t } from '@fundbook/shared';
import type { Href } from 'expo-router';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE, TARGET } from '@/constants/theme';
import { FrameContext, PaneContext } from '@/hooks/screen/layout';
import { goBack } from '@/hooks/screen/navigation';
import { themedStyles } from '@/hooks/screen/theme';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** `tab` and `alone` have no way back; a `form` closes; a `page` goes back. */
  kind?: 'page' | 'form' | 'tab' | 'alone';
  /** Where back leads when the screen was opened by a link. */
  parent?: Href;
  /** At the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, kind = 'page', parent, actions }: ScreenHeaderProps) {
  const styles = useStyles();
  const frame = use(FrameContext);
  const pane = use(PaneContext);
  const isPanel = pane?.place === 'panel';
  const hasBack = kind === 'tab' ? !frame : kind !== 'alone';
  const backLabel = isPanel ? t('Close') : t('Back');
  return (
    <View
      role={isPanel ? undefined : 'banner'}
      style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}
    >
      <Inline gap="tight" wrap={!hasBack} style={[styles.row, !pane && COLUMN, !hasBack && styles.inset]}>
        {hasBack && (
          <IconButton
            label={kind === 'form' ? t('Cancel') : backLabel}
            icon={kind === 'form' || isPanel ? 'close' : 'arrow-left'}
            onPress={frame?.onBack ?? (() => goBack(parent))}
          />
        )}
        <View style={hasBack ? styles.fill : styles.wholeTitle}>
          <Text
            variant={frame?.subtitle ? 'sheetTitle' : 'title'}
            role="heading"
            aria-level={isPanel ? 2 : 1}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {frame?.title ?? title}
          </Text>
          {frame?.subtitle && (
            <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {frame.subtitle}
            </Text>
          )}
        </View>
        {actions}
        {frame?.end}
      </Inline>
    </View>
  );
}

/** In place of the header, under tabs that have their own. */
export function ScreenToolbar({ title, actions }: ScreenHeaderProps) {
  const styles = useStyles();
  if (!actions) return null;
  return (
    <Inline gap="tight" style={styles.toolbar}>
      <Text variant="sheetTitle" role="heading" aria-level={2} style={styles.fill}>
        {title}
      </Text>
      {actions}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  row: { minHeight: 56, alignContent: 'center', paddingHorizontal: SPACE.tight },
  inset: { paddingStart: SPACE.gutter },
  fill: { flex: 1 },
  // With large text, a tab's actions move under its title.
  wholeTitle: { flexGrow: 1 },
  toolbar: { minHeight: TARGET, marginTop: SPACE.tiles, paddingStart: SPACE.gutter, paddingEnd: SPACE.tight },
}));
