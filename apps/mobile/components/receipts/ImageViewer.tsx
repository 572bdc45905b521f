import { isRightToLeft, t } from '@fundbook/shared';
import { useRef, useState } from 'react';
import {
  Image,
  Modal,
  Platform,
  ScrollView,
  View,
  useWindowDimensions,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Inline, Text } from '@/components/ui';
import { PALETTES, SPACE } from '@/constants/theme';
import { useBrowserBack } from '@/hooks/screen/browser-exits';

const ZOOM = 2.5;
const BAR_HEIGHT = 56;

/** Scrolls to the middle whenever its content changes size: a photo of another shape leaves the corners empty. */
function FromMiddle({ room, ...props }: ScrollViewProps & { room: { width: number; height: number } }) {
  const scroller = useRef<ScrollView>(null);
  // A mirrored page counts down from zero.
  const towardsEnd = Platform.OS === 'web' && isRightToLeft() ? -1 : 1;
  const centre = (width: number, height: number) =>
    scroller.current?.scrollTo({
      ...(props.horizontal
        ? { x: (towardsEnd * (width - room.width)) / 2 }
        : { y: (height - room.height) / 2 }),
      animated: false,
    });
  return <ScrollView ref={scroller} tabIndex={0} onContentSizeChange={centre} {...props} />;
}

/** Fills the screen. Zooming is by a button, since only iOS pinches a scroll view. */
export function ImageViewer({ uri, label, onClose }: { uri: string; label: string; onClose(): void }) {
  const [isZoomed, setIsZoomed] = useState(false);
  const insets = useSafeAreaInsets();
  useBrowserBack(onClose);
  const { width, height } = useWindowDimensions();
  const scale = isZoomed ? ZOOM : 1;
  const room = { width, height: height - insets.top - insets.bottom - BAR_HEIGHT };
  const size = { width: room.width * scale, height: room.height * scale };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          backgroundColor: PALETTES.dark.page,
        }}
      >
        <Inline style={{ height: BAR_HEIGHT, paddingStart: SPACE.gutter, paddingEnd: SPACE.tight }}>
          <Text variant="sheetTitle" tone="onFill" numberOfLines={1} style={{ flex: 1 }}>
            {label}
          </Text>
          <IconButton
            label={isZoomed ? t('Zoom out') : t('Zoom in')}
            icon={isZoomed ? 'search-minus' : 'search-plus'}
            tone="onFill"
            onPress={() => setIsZoomed(!isZoomed)}
          />
          <IconButton label={t('Close')} icon="close" tone="onFill" onPress={onClose} />
        </Inline>
        <FromMiddle room={room} maximumZoomScale={ZOOM}>
          <FromMiddle room={room} horizontal>
            <Image source={{ uri }} accessibilityLabel={label} resizeMode="contain" style={size} />
          </FromMiddle>
        </FromMiddle>
      </View>
    </Modal>
  );
}
