import { denialOf, entryChangeBy, t, type Entry } from '@fundbook/shared';
import { router } from 'expo-router';
import { EntryFacts } from '@/components/entry-facts/EntryFacts';
import { Badge, Button, Card, Failure, Inline, Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useFundView } from '@/hooks/data/fund-view';
import { useSettling } from '@/hooks/data/pending';
import { useNameOf } from '@/hooks/data/people';
import { Remedy } from './Remedy';
import { failureText } from '@/lib/sync/failure-text';
import type { PendingChange } from '@/lib/sync/pending-change';
import { ChangeHeading } from './ChangeHeading';
import { OtherFundButton } from './OtherFundButton';
import { QueuedPhotos } from './QueuedPhotos';
import { uncountedText } from './wording';

interface FailedCardProps {
  change: PendingChange;
  /** The user's copy, with any later changes that they made to it. */
  entry: Entry;
  /** It was discarded, or sent to another fund. */
  onGone?(): void;
}

/** Shows all that was typed, since it may exist nowhere else. */
export function FailedCard({ change, entry, onGone }: FailedCardProps) {
  const { user } = useAccount();
  const fund = useFundView(change.fund.id)?.fund;
  const nameOf = useNameOf(change.fund.id);
  const { photos, retry, discard } = useSettling(change, onGone);
  const isEntry = change.table === 'entries';
  const isNew = isEntry && change.op === 'insert';
  const denial = fund && denialOf(isNew ? 'addEntry' : entryChangeBy(user.id, entry), fund);
  const mayWrite = denial === null;
  const address = `/fund/${change.fund.id}/entry/${entry.id}` as const;

  return (
    <Card testID="pending-change">
      <ChangeHeading {...{ change, entry }} badge={<Badge tone="error" label={t('Failed')} />} />
      <Failure message={denial?.message ?? failureText(change)} />
      {isEntry && <Text variant="label">{uncountedText(change)}</Text>}
      {isEntry && <EntryFacts withLines entry={entry} nameOf={nameOf} />}
      <QueuedPhotos photos={photos} />
      {fund && mayWrite && <Remedy {...{ change, fund }} />}
      <Inline gap="gutter" wrap>
        {retry && <Button kind="link" icon="refresh" label={t('Retry')} onPress={retry} />}
        {mayWrite && isEntry && retry && !entry.deleted && (
          <Button
            kind="link"
            icon="pencil"
            label={t('Edit')}
            onPress={() => router.push(`${address}/edit`)}
          />
        )}
        {fund && change.table === 'receipts' && (
          <Button
            kind="link"
            icon="file-text-o"
            label={t('Open entry')}
            onPress={() => router.push(address)}
          />
        )}
        {!mayWrite && isNew && entry.nature === 'ordinary' && !entry.deleted && (
          <OtherFundButton change={change} onSent={onGone} />
        )}
        <Button
          kind="dangerLink"
          icon="trash"
          label={t('Discard')}
          busy={discard.isBusy}
          onPress={discard.run}
        />
      </Inline>
    </Card>
  );
}
