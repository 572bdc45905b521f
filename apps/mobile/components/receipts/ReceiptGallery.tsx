import { t, type Entry } from '@fundbook/shared';
import { Badge, Button, Card, Inline, SectionLabel } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { isStuck, isUnsent, type PendingChange } from '@/lib/sync/pending-change';
import { ReceiptThumbnail } from './ReceiptThumbnail';

function QueuedStatus({ change }: { change: PendingChange }) {
  const { outbox } = useAccount().sync;
  if (!isStuck(change))
    return isUnsent(change) ? <Badge tone="warning" label={t('Pending')} /> : <Badge label={t('Uploaded')} />;
  return (
    <>
      <Badge tone="error" label={t('Failed')} />
      <Button kind="link" label={t('Retry')} onPress={() => outbox.retry(change)} />
    </>
  );
}

export function ReceiptGallery({ entry, queued }: { entry: Entry; queued: PendingChange[] }) {
  const { fundId, receipts } = entry;
  if (receipts.length + queued.length === 0) return null;
  return (
    <Card>
      <SectionLabel>{t('Receipts')}</SectionLabel>
      <Inline wrap style={{ rowGap: SPACE.tiles }}>
        {receipts.map(({ id }, index) => (
          <ReceiptThumbnail
            key={id}
            fundId={fundId}
            source={{ place: 'server', id }}
            label={t('Receipt {number}', { number: index + 1 })}
          >
            <Badge label={t('Uploaded')} />
          </ReceiptThumbnail>
        ))}
        {queued.map((change, index) => (
          <ReceiptThumbnail
            key={change.id}
            fundId={fundId}
            source={{ place: 'queue', id: change.id }}
            label={t('Receipt {number}', { number: receipts.length + index + 1 })}
          >
            <QueuedStatus change={change} />
          </ReceiptThumbnail>
        ))}
      </Inline>
    </Card>
  );
}
