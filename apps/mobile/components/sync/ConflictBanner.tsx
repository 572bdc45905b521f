import { t, type Entry } from '@fundbook/shared';
import { entryTitle, signedAmount } from '@/components/entry-facts/wording';
import { Banner, Button, Column, Inline, Text } from '@/components/ui';
import { useSettling } from '@/hooks/data/pending';
import { useNameOf } from '@/hooks/data/people';
import { usePlaceOf } from '@/hooks/data/places';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import type { EntryChange } from '@/lib/sync/pending-change';
import { differences, reapplyingText, receiptsRow } from './conflict-wording';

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
  const { fund, payload } = change;
  const nameOf = useNameOf(fund.id);
  const placeOf = usePlaceOf(fund.id);
  const { reapply, discard, photos, removals } = useSettling(change);
  const rows = [
    ...differences({ server: serverEntry, seen: payload.before ?? serverEntry, mine }, nameOf, placeOf),
    ...receiptsRow(serverEntry, photos.length, removals),
  ];
  const title = entryTitle(serverEntry);
  const amount = moneyText(signedAmount(serverEntry), fund.currency, { signed: true });

  return (
    <Banner
      tone="warning"
      icon="exchange"
      message={
        serverEntry.deleted
          ? t('“{title}” was deleted elsewhere before your change arrived.', { title })
          : t('“{title}” was changed elsewhere before your change arrived.', { title })
      }
    >
      <Text variant="label" tone="warning">
        {dotted(amount, dayText(serverEntry.date), fund.name)}
      </Text>
      <SideBySide variant="section" cells={[t('Saved copy'), t('Your copy')]} />
      {rows.map(({ label, cells }) => (
        <Column key={label} gap="hair">
          <Text variant="badge" tone="warning">
            {label}
          </Text>
          <SideBySide cells={cells} />
        </Column>
      ))}
      <Text variant="meta" tone="warning">
        {reapplyingText(serverEntry, mine)}
      </Text>
      <Inline>
        <Button
          kind={mine.deleted ? 'destructive' : 'primary'}
          label={t('Re-apply')}
          onPress={reapply}
          style={{ flex: 1 }}
        />
        <Button kind="secondary" label={t('Discard')} onPress={discard.run} style={{ flex: 1 }} />
      </Inline>
    </Banner>
  );
}
