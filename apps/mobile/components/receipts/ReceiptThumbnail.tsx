import { FILE_TYPES, fileWords, t } from '@fundbook/shared';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { Column, Icon, Tap, Text } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useReceiptFile, type ReceiptSource } from '@/hooks/data/receipts';
import { useAction } from '@/hooks/screen/actions';
import { themedStyles } from '@/hooks/screen/theme';
import { saveFile } from '@/lib/platform/save-file';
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
  const { data, error, refetch } = useReceiptFile(fundId, source);
  const uri = data?.imageUri;
  const isPdf = source.contentType === FILE_TYPES.pdf || data?.pdf !== undefined;
  const [isOpen, setIsOpen] = useState(false);

  const open = useAction(async () => {
    const file = data ?? (await refetch({ throwOnError: true })).data;
    // A PDF can hold scripts, so it is handed to the device's own viewer.
    if (file?.pdf) await saveFile(fileWords(label), 'pdf', file.pdf);
    else setIsOpen(true);
  });

  return (
    <Column gap="tight" style={styles.column}>
      <Tap
        aria-label={isPdf ? t('{receipt}, a PDF', { receipt: label }) : label}
        onPress={open.run}
        style={styles.frame}
      >
        {isPdf ? (
          <Column gap="tight" style={styles.pdf}>
            {open.isBusy ? <ActivityIndicator aria-hidden size={28} /> : <Icon name="file-pdf-o" size={28} />}
            <Text variant="badge" tone="secondary">
              {t('PDF')}
            </Text>
          </Column>
        ) : uri ? (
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
  pdf: { alignItems: 'center' },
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
