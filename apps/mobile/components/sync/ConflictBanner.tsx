import { isolated, type Entry } from '@fundbook/shared';
import { Banner, Button, Inline, Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useAction } from '@/hooks/actions';
import { useNameOf } from '@/hooks/people';
import { ENTRY_FIELDS, entryTitle, fieldsChanged } from '@/lib/entry-text';
import type { EntryChange } from '@/lib/sync/pending-change';

interface ConflictBannerProps {
  change: EntryChange;
  serverEntry: Entry;
  /** The user's copy, with any later changes that they made to it. */
  mine: Entry;
}

function Columns({ cells, variant = 'body' }: { cells: string[]; variant?: 'body' | 'badge' }) {
  return (
    <Inline align="flex-start">
      {cells.map((cell, index) => (
        <Text
          key={index}
          tone="warning"
          variant={index === 0 ? 'badge' : variant}
          style={{ flex: 1, lineHeight: 20 }}
        >
          {cell}
        </Text>
      ))}
    </Inline>
  );
}

/** The server's copy stands. The user's is shown beside it, to re-apply or discard. */
export function ConflictBanner({ change, serverEntry, mine }: ConflictBannerProps) {
  const { outbox } = useAccount().sync;
  const nameOf = useNameOf(change.fund.id);
  const reapply = useAction(() => outbox.reapply(mine.id));
  const discard = useAction(() => outbox.discard(change));

  const rows = fieldsChanged(serverEntry, mine).map((field) => {
    const { label, of } = ENTRY_FIELDS[field];
    return [label, ...[serverEntry, mine].map((entry) => of(entry, nameOf) ?? '(none)')];
  });
  if (serverEntry.deleted !== mine.deleted)
    rows.unshift(['Entry', ...[serverEntry, mine].map(({ deleted }) => (deleted ? 'Deleted' : 'Kept'))]);
  const what = serverEntry.deleted ? 'deleted' : 'changed';
  const effect =
    serverEntry.deleted && !mine.deleted ? 'restores it with your changes' : 'sends only what you changed';

  return (
    <Banner
      tone="warning"
      icon="exchange"
      message={`“${isolated(entryTitle(serverEntry))}” was ${what} elsewhere before your change arrived.`}
    >
      <Columns variant="badge" cells={['', 'Saved copy', 'Your copy']} />
      {rows.map((cells) => (
        <Columns key={cells[0]} cells={cells} />
      ))}
      <Text variant="meta" tone="warning">{`Re-applying ${effect}.`}</Text>
      <Inline>
        <Button label="Re-apply" onPress={reapply.run} style={{ flex: 1 }} />
        <Button kind="secondary" label="Discard" onPress={discard.run} style={{ flex: 1 }} />
      </Inline>
    </Banner>
  );
}
