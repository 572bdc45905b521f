import { isolated, type Entry, type EntrySnapshot } from '@fundbook/shared';
import { Banner, Button, Column, Inline, Text } from '@/components/ui';
import { useSettling } from '@/hooks/data/pending';
import { useNameOf } from '@/hooks/data/people';
import { ENTRY_FIELDS, entryTitle, fieldsChanged, linesText } from '@/components/entry-facts/wording';
import { dotted } from '@/lib/i18n/format';
import type { EntryChange } from '@/lib/sync/pending-change';
import { reapplied } from '@/lib/sync/writes';

interface ConflictBannerProps {
  change: EntryChange;
  serverEntry: Entry;
  /** The user's copy, with any later changes that they made to it. */
  mine: Entry;
}

function SideBySide({ cells, variant }: { cells: string[]; variant?: 'section' }) {
  return (
    <Inline gap="gutter" align="flex-start">
      {cells.map((cell, index) => (
        <Column key={index} grow>
          <Text tone="warning" variant={variant}>
            {cell}
          </Text>
        </Column>
      ))}
    </Inline>
  );
}

/** The server's copy stands. The user's is shown beside it, to re-apply or discard. */
export function ConflictBanner({ change, serverEntry, mine }: ConflictBannerProps) {
  const nameOf = useNameOf(change.fund.id);
  const { reapply, discard, heldReceipts } = useSettling(change);

  // Exactly what Re-apply would save, so that nothing which it replaces goes unseen.
  const outcome = { ...mine, ...reapplied(serverEntry, change.payload.before ?? serverEntry, mine) };
  const replaced = fieldsChanged(serverEntry, outcome);
  const rows = [...new Set([...fieldsChanged(serverEntry, mine), ...replaced])].map((field) => {
    const { label, of } = ENTRY_FIELDS[field];
    const textOf = (entry: EntrySnapshot) =>
      (field === 'lineItems' ? linesText(entry.lineItems, '\n') : of(entry, nameOf)) ?? '(none)';
    return {
      label,
      cells: [textOf(serverEntry), replaced.includes(field) ? textOf(outcome) : '(not changed)'],
    };
  });
  if (serverEntry.deleted !== mine.deleted) {
    rows.unshift({
      label: 'Entry',
      cells: [serverEntry, mine].map(({ deleted }) => (deleted ? 'Deleted' : 'Kept')),
    });
  }
  const { added, removed } = heldReceipts;
  if (added + removed > 0) {
    const edits = dotted(added > 0 && `${added} added`, removed > 0 && `${removed} removed`);
    rows.push({ label: 'Receipts', cells: [String(serverEntry.receipts.length), edits] });
  }
  const what = serverEntry.deleted ? 'deleted' : 'changed';
  const effect =
    serverEntry.deleted && !mine.deleted
      ? 'restores it with your changes'
      : 'saves the values under “Your copy”, and keeps the rest';

  return (
    <Banner
      tone="warning"
      icon="exchange"
      message={`“${isolated(entryTitle(serverEntry))}” was ${what} elsewhere before your change arrived.`}
    >
      <SideBySide variant="section" cells={['Saved copy', 'Your copy']} />
      {rows.map(({ label, cells }) => (
        <Column key={label} gap="hair">
          <Text variant="badge" tone="warning">
            {label}
          </Text>
          <SideBySide cells={cells} />
        </Column>
      ))}
      <Text variant="meta" tone="warning">{`Re-applying ${effect}.`}</Text>
      <Inline>
        <Button label="Re-apply" onPress={reapply} style={{ flex: 1 }} />
        <Button kind="secondary" label="Discard" onPress={discard} style={{ flex: 1 }} />
      </Inline>
    </Banner>
  );
}
