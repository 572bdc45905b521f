import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Column, Icon, Tap } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { toast } from '@/context/toasts';
import { useReceiptUri, type ReceiptSource } from '@/hooks/data/receipts';
import { themedStyles } from '@/hooks/screen/theme';
import { messageOf } from '@/lib/i18n/format';
import { ImageViewer } from './ImageViewer';

export const THUMBNAIL_SIZE = 80;

interface ReceiptThumbnailProps {
  fundId: string;
  source: ReceiptSource;
  label: string;
  /** Under the image: its status, or a button. */
  children?: ReactNode;
}

export function ReceiptThumbnail({ fundId, source, label, children }: ReceiptThumbnailProps) {
  const styles = useStyles();
  const { data: uri, error, refetch } = useReceiptUri(fundId, source);
  const [isOpen, setIsOpen] = useState(false);

  async function open() {
    const read = uri ? undefined : await refetch();
    if (read?.error) toast(messageOf(read.error));
    else setIsOpen(true);
  }

  return (
    <Column gap="tight" style={styles.column}>
      <Tap aria-label={label} onPress={open} style={styles.frame}>
        {uri ? (
          <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={error ? 'refresh' : 'file-image-o'} size={22} tone="muted" />
        )}
      </Tap>
      {children}
      {isOpen && uri && <ImageViewer uri={uri} label={label} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { alignItems: 'center', alignSelf: 'flex-start' },
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.base,
    backgroundColor: colors.divider,
  },
}));
