import { t } from '@fundbook/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE } from '@/constants/theme';
import { useBrowserBack } from '@/hooks/screen/browser-exits';
import { useIsWide } from '@/hooks/screen/layout';
import { themedStyles } from '@/hooks/screen/theme';
import { IconButton } from './Button';
import { AboveKeyboard, FieldScroller } from './KeyboardRoom';
import { Inline } from './Layout';
import { TapShield } from './TapShield';
import { Text } from './Text';

const IOS_DISMISSAL_MS = 400;
let lastClosedAt = 0;

/** iOS never shows a modal that is opened while another is still closing. */
function useMayPresent(): boolean {
  const [mayPresent, setMayPresent] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setMayPresent(true), lastClosedAt + IOS_DISMISSAL_MS - Date.now());
    return () => {
      clearTimeout(timer);
      lastClosedAt = Date.now();
    };
  }, []);
  return mayPresent;
}

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays above the scrolling part, such as a search box. */
  top?: ReactNode;
  /** No padding, for rows. */
  flush?: boolean;
  children: ReactNode;
}

/** Rises from the bottom over a dimmed page for as long as it is rendered. On a wide window it is centred. */
export function Sheet({ title, onClose, top, flush, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  useBrowserBack(onClose);
  useEffect(() => {
    // The keyboard of the page behind would cover the sheet.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={useMayPresent()}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard
        bottomInset={insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + SPACE.wide }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, isWide && styles.centred, { paddingBottom: insets.bottom }]}>
          <Inline style={styles.header}>
            <Text variant="sheetTitle" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton label={t('Close')} icon="close" tone="muted" onPress={onClose} />
          </Inline>
          {top && <View style={styles.top}>{top}</View>}
          <FieldScroller contentContainerStyle={!flush && styles.content}>{children}</FieldScroller>
        </View>
      </AboveKeyboard>
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
  centred: {
    maxWidth: 480,
    maxHeight: '80%',
    marginVertical: 'auto',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  header: { paddingStart: SPACE.gutter, paddingEnd: SPACE.tight, paddingVertical: SPACE.tiles },
  title: { flex: 1 },
  top: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tiles },
  content: { padding: SPACE.gutter, paddingTop: SPACE.tight, gap: SPACE.cards },
}));
