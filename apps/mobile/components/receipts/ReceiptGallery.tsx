import { t, type Entry } from '@fundbook/shared';
import { Badge, Button, Card, Inline, SectionLabel, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useSettling } from '@/hooks/data/pending';
import { sourceOf } from '@/hooks/data/receipts';
import { failureText } from '@/lib/sync/failure-text';
import type { PendingChange } from '@/lib/sync/pending-change';
import { ReceiptThumbnail } from './ReceiptThumbnail';

function QueuedBadge({ status }: Pick<PendingChange, 'status'>) {
  switch (status.state) {
    case 'waiting':
      return <Badge tone="warning" label={t('Pending')} />;
    case 'parked':
      return <Badge tone="warning" label={t('Not sent')} />;
    case 'failed':
      return <Badge tone="error" label={status.cause === 'entry_full' ? t('No room') : t('Failed')} />;
    case 'applied':
      return <Badge label={t('Uploaded')} />;
  }
}

function QueuedStatus({ change, number }: { change: PendingChange; number: number }) {
  const { retry, discard } = useSettling(change);
  return (
    <>
      <QueuedBadge status={change.status} />
      {retry && <Button kind="link" label={t('Retry')} onPress={retry} />}
      {change.status.state !== 'applied' && (
        <Button
          kind="dangerLink"
          label={t('Remove')}
          aria-label={t('Remove receipt {number}', { number })}
          onPress={discard.run}
        />
      )}
    </>
  );
}

export function ReceiptGallery({
  entry,
  queued,
}: {
  entry: Pick<Entry, 'fundId' | 'receipts'>;
  queued: PendingChange[];
}) {
  const { fundId, receipts } = entry;
  if (receipts.length + queued.length === 0) return null;
  return (
    <Card>
      <SectionLabel>{t('Receipts')}</SectionLabel>
      <Inline wrap align="flex-start" style={{ rowGap: SPACE.tiles }}>
        {receipts.map((receipt, index) => (
          <ReceiptThumbnail
            key={receipt.id}
            fundId={fundId}
            source={sourceOf(receipt)}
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
            <QueuedStatus change={change} number={receipts.length + index + 1} />
          </ReceiptThumbnail>
        ))}
      </Inline>
      {[...new Set(queued.flatMap((change) => failureText(change) ?? []))].map((text) => (
        <Text key={text} tone="error">
          {text}
        </Text>
      ))}
    </Card>
  );
}
