import { t } from '@fundbook/shared';
import { Badge, Button, Card, Inline } from '@/components/ui';
import { useDeletion } from '@/hooks/data/deletion';
import { usePendingChanges, useSettling } from '@/hooks/data/pending';
import { isPhoto, unsentChangesTo, type PendingChange } from '@/lib/sync/pending-change';
import { ChangeHeading } from './ChangeHeading';
import { ConflictBanner } from './ConflictBanner';
import { FailedCard } from './FailedCard';
import { QueuedPhotos } from './QueuedPhotos';

function WaitingCard({ change, isLatest }: { change: PendingChange; isLatest: boolean }) {
  const { entry } = change.payload;
  const { discard } = useSettling(change);
  const { restore } = useDeletion(change.fund);
  return (
    <Card testID="pending-change">
      <ChangeHeading {...{ change, entry }} badge={<Badge tone="warning" label={t('Waiting')} />} />
      {isPhoto(change) && (
        <Inline gap="gutter">
          <QueuedPhotos photos={[change]} />
          <Button kind="dangerLink" icon="trash" label={t('Remove')} onPress={discard.run} />
        </Inline>
      )}
      {isLatest && entry.deleted && (
        <Inline>
          <Button kind="link" icon="undo" label={t('Restore')} onPress={() => restore.run(entry)} />
        </Inline>
      )}
    </Card>
  );
}

/** One unsent change. A stuck one stands for all that was made on top of it, and has the ways to settle it. */
export function ChangeCard({ change, onDiscarded }: { change: PendingChange; onDiscarded?(): void }) {
  const chain = unsentChangesTo(change.payload.entry.id, usePendingChanges());
  const latest = (change.table === 'entries' && chain.at(-1)) || change;
  const { status } = change;
  if (status.state === 'conflict' && change.table === 'entries')
    return <ConflictBanner change={change} serverEntry={status.serverEntry} mine={latest.payload.entry} />;
  if (status.state === 'failed')
    return <FailedCard change={change} entry={latest.payload.entry} onGone={onDiscarded} />;
  return <WaitingCard change={change} isLatest={latest.id === change.id} />;
}
