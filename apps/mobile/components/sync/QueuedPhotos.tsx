import { t } from '@fundbook/shared';
import { ReceiptThumbnail } from '@/components/receipts/ReceiptThumbnail';
import { Inline } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { PendingChange } from '@/lib/sync/pending-change';

export function QueuedPhotos({ photos }: { photos: PendingChange[] }) {
  if (photos.length === 0) return null;
  return (
    <Inline wrap style={{ rowGap: SPACE.tiles }}>
      {photos.map(({ id, fund }, index) => (
        <ReceiptThumbnail
          key={id}
          fundId={fund.id}
          source={{ place: 'queue', id }}
          label={t('Receipt {number}', { number: index + 1 })}
        />
      ))}
    </Inline>
  );
}
