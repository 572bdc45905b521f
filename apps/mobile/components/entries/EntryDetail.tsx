import { may, signedHundredths, t, type Entry } from '@fundbook/shared';
import { FundGate } from '@/components/fund-gate/FundGate';
import { ReceiptGallery } from '@/components/receipts/ReceiptGallery';
import { ChangeCard } from '@/components/sync/ChangeCard';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Badge, Banner, Card, Fact, Inline, Money, Screen, Text, Tile } from '@/components/ui';
import { useAccount } from '@/context/account';
import type { EntryRead } from '@/hooks/data/entries';
import { goBack } from '@/hooks/screen/navigation';
import { useNameOf } from '@/hooks/data/people';
import { entryTitle, sortOf } from '@/components/entry-facts/wording';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import type { ShownEntry } from '@/lib/sync/overlay';
import { LockNote, NatureLink, PocketPrompt } from './BookNotes';
import { EntryActions } from './EntryActions';
import { EntryFacts } from '@/components/entry-facts/EntryFacts';
import { HistoryCard } from './HistoryCard';
import { LineItemsCard } from './LineItemsCard';
import { SharesCard } from './SharesCard';
import { EntryPlans } from './EntryPlans';

function Details({ fund, entry, read }: { fund: ShownFund; entry: ShownEntry; read: EntryRead }) {
  const nameOf = useNameOf(fund.id);
  const { user } = useAccount();
  const hasOthers = fund.memberCount > 1 || entry.memberId !== user.id || entry.authorId !== user.id;
  const [stuck] = read.stuck;
  return (
    <Screen title={entryTitle(entry)} parent={`/fund/${fund.id}`} strip={<SyncStrip />}>
      {stuck && (
        <ChangeCard change={stuck} onDiscarded={() => stuck.op === 'insert' && goBack(`/fund/${fund.id}`)} />
      )}
      {entry.deleted && (
        <Banner tone="warning" icon="trash" message={t('This entry is deleted, and counts in no total.')} />
      )}
      <Tile hero label={sortOf(entry)}>
        <Money
          signed
          variant="hero"
          tone={entry.nature === 'ordinary' ? undefined : 'text'}
          value={signedHundredths(entry)}
          currency={fund.currency}
        />
        <Inline wrap>
          <Text variant="meta">{t('In {fund}', { fund: fund.name })}</Text>
          {entry.isWaiting && <Badge tone="warning" label={t('Waiting to sync')} />}
        </Inline>
      </Tile>
      <LockNote {...{ fund, entry }} />
      {!stuck && <PocketPrompt {...{ fund, entry }} />}
      {/* A new change would wait behind the stuck one, unseen. */}
      {!stuck && may('addEntry', fund) && <EntryActions fund={fund} entry={entry} />}
      {!stuck && may('addEntry', fund) && <EntryPlans fund={fund} entry={entry} />}
      <Card role="group" aria-label={t('Details')}>
        <EntryFacts entry={entry} nameOf={nameOf} withMember={hasOthers} />
        {hasOthers && <Fact label={t('Recorded by')} value={nameOf(entry.authorId, entry.authorName)} />}
        {!stuck && <NatureLink {...{ fund, entry }} />}
      </Card>
      <SharesCard entry={entry} currency={fund.currency} nameOf={nameOf} />
      <LineItemsCard lines={entry.lineItems} currency={fund.currency} />
      <ReceiptGallery entry={entry} queued={read.queuedReceipts} />
      {read.isOnServer && <HistoryCard entry={entry} nameOf={nameOf} />}
    </Screen>
  );
}

export function EntryDetail({ entry, read }: { entry: Entry; read: EntryRead }) {
  return (
    <FundGate fundId={entry.fundId} title={t('Entry')}>
      {(fund) => <Details fund={fund} entry={entry} read={read} />}
    </FundGate>
  );
}
