import { t } from '@fundbook/shared';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { ImageViewer } from '@/components/receipts/ImageViewer';
import { Loaded, Tap } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useListingImage } from '@/hooks/data/listings';

const HEIGHT = 200;

/** Cropped to a band. A tap shows the whole of it. */
export function ImageBand({ uri }: { uri: string }) {
  const label = t('Service image');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tap aria-label={label} onPress={() => setIsOpen(true)} style={styles.band}>
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      </Tap>
      {isOpen && <ImageViewer uri={uri} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function ListingImage({ listingId, imageKey }: { listingId: string; imageKey: string }) {
  return (
    <Loaded read={useListingImage(listingId, imageKey)} heights={[HEIGHT]}>
      {(uri) => <ImageBand uri={uri} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({ band: { height: HEIGHT, overflow: 'hidden', borderRadius: RADIUS.base } });
