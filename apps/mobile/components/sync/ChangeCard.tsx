import { isolated } from '@fundbook/shared';
import { router } from 'expo-router';
import { EntryFacts } from '@/components/entry-facts/EntryFacts';
import { ReceiptThumbnail } from '@/components/receipts/ReceiptThumbnail';
import { Badge, Button, Card, Column, Failure, Inline, Money, Text, figuresAtEnd } from '@/components/ui';
import { usePendingChanges, useSettling } from '@/hooks/data/pending';
import { entryTitle, signedAmount } from '@/components/entry-facts/wording';
import { dotted } from '@/lib/i18n/format';
import { unsentChangesTo, type PendingChange } from '@/lib/sync/pending-change';
import { ConflictBanner } from './ConflictBanner';

const CHANGE_NAMES = {
  entries: { insert: 'New entry', update: 'Edit', delete: 'Deletion' },
  receipts: { insert: 'New receipt', update: '', delete: 'Receipt removal' },
};

/** One unsent change. A failed one shows all that was typed, with the ways to settle it. */
export function ChangeCard({ change, onDiscarded }: { change: PendingChange; onDiscarded?(): void }) {
  const { status, fund, table, op } = change;
  const chain = unsentChangesTo(change.payload.entry.id, usePendingChanges());
  const { entry } = ((status.state !== 'waiting' && table === 'entries' && chain.at(-1)) || change).payload;
  const { retry, discard } = useSettling(change, onDiscarded);

  if (status.state === 'conflict' && change.table === 'entries') {
    return <ConflictBanner change={change} serverEntry={status.serverEntry} mine={entry} />;
  }
  return (
    <Card testID="pending-change">
      <Inline gap="cards">
        <Column gap="hair" grow>
          <Text variant="name" numberOfLines={2}>
            {entryTitle(entry)}
          </Text>
          <Text variant="meta">{dotted(CHANGE_NAMES[table][op], isolated(fund.name))}</Text>
        </Column>
        <Column gap="tight" style={figuresAtEnd}>
          <Money atEnd signed value={signedAmount(entry)} currency={fund.currency} />
          <Badge
            {...(status.state === 'failed'
              ? { tone: 'error', label: 'Failed' }
              : { tone: 'warning', label: 'Waiting' })}
          />
        </Column>
      </Inline>
      {status.state === 'failed' && (
        <>
          <Failure message={status.reason} />
          {table === 'entries' && <EntryFacts withLines entry={entry} nameOf={(_id, name = '') => name} />}
          {table === 'receipts' && op === 'insert' && (
            <ReceiptThumbnail fundId={fund.id} source={{ place: 'queue', id: change.id }} label="Receipt" />
          )}
          <Inline gap="gutter" wrap>
            <Button kind="link" icon="refresh" label="Retry" onPress={retry} />
            {table === 'entries' && !entry.deleted && (
              <Button
                kind="link"
                icon="pencil"
                label="Edit"
                onPress={() => router.push(`/fund/${fund.id}/entry/${entry.id}/edit`)}
              />
            )}
            <Button kind="dangerLink" icon="trash" label="Discard" onPress={discard} />
          </Inline>
        </>
      )}
    </Card>
  );
}
