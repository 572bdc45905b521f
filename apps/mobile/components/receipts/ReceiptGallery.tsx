import type { Entry } from '@fundbook/shared';
import { Badge, Button, Card, Inline, SectionLabel } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { isStuck, isUnsent, type PendingChange } from '@/lib/sync/pending-change';
import { ReceiptThumbnail } from './ReceiptThumbnail';

function QueuedStatus({ change }: { change: PendingChange }) {
  const { outbox } = useAccount().sync;
  if (!isStuck(change))
    return isUnsent(change) ? <Badge tone="warning" label="Pending" /> : <Badge label="Uploaded" />;
  return (
    <>
      <Badge tone="error" label="Failed" />
      <Button kind="link" label="Retry" onPress={() => outbox.retry(change)} />
    </>
  );
}

export function ReceiptGallery({ entry, queued }: { entry: Entry; queued: PendingChange[] }) {
  const { fundId, receipts } = entry;
  if (receipts.length + queued.length === 0) return null;
  return (
    <Card>
      <SectionLabel>Receipts</SectionLabel>
      <Inline wrap style={{ rowGap: SPACE.tiles }}>
        {receipts.map(({ id }, index) => (
          <ReceiptThumbnail
            key={id}
            fundId={fundId}
            source={{ place: 'server', id }}
            label={`Receipt ${index + 1}`}
          >
            <Badge label="Uploaded" />
          </ReceiptThumbnail>
        ))}
        {queued.map((change, index) => (
          <ReceiptThumbnail
            key={change.id}
            fundId={fundId}
            source={{ place: 'queue', id: change.id }}
            label={`Receipt ${receipts.length + index + 1}`}
          >
            <QueuedStatus change={change} />
          </ReceiptThumbnail>
        ))}
      </Inline>
    </Card>
  );
}
