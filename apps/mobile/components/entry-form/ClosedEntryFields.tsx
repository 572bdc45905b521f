import { closedThroughPhrase, t, type Fund } from '@fundbook/shared';
import { Banner, Chip, Inline } from '@/components/ui';
import { GalleryChip } from './GalleryChip';
import { ReceiptsField, type FormReceipts } from './ReceiptsField';

/** All that the form offers for an entry in a closed period. */
export function ClosedEntryFields({ fund, receipts }: { fund: Fund; receipts: FormReceipts }) {
  const { hasRoom, picker } = receipts;
  return (
    <>
      <Banner
        icon="lock"
        message={`${closedThroughPhrase(fund)()} ${t('Receipts can be added there, but not removed.')}`}
      />
      <ReceiptsField keepsSaved fundId={fund.id} receipts={receipts} />
      <Inline wrap gap="tight">
        {hasRoom && (
          <Chip
            acts
            icon="camera"
            label={t('Camera')}
            disabled={picker.isBusy}
            onPress={() => picker.pick('camera')}
          />
        )}
        <GalleryChip receipts={receipts} />
      </Inline>
    </>
  );
}
