import { t } from '@fundbook/shared';
import { Chip } from '@/components/ui';
import type { FormReceipts } from './ReceiptsField';

export function GalleryChip({ receipts: { hasRoom, picker } }: { receipts: FormReceipts }) {
  return (
    hasRoom && (
      <>
        <Chip
          acts
          icon="image"
          label={t('Gallery')}
          disabled={picker.isBusy}
          onPress={() => picker.pick('gallery')}
        />
        <Chip
          acts
          icon="file-pdf-o"
          label={t('PDF')}
          aria-label={t('Attach a PDF')}
          disabled={picker.isBusy}
          onPress={() => picker.pick('files')}
        />
      </>
    )
  );
}
