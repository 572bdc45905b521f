import { counted, isolated, type Hundredths } from '@fundbook/shared';
import { router } from 'expo-router';
import { memo } from 'react';
import { Badge, Column, Icon, Inline, Money, Row, Text, figuresAtEnd } from '@/components/ui';
import { entryTitle, signedAmount } from '@/components/entry-facts/wording';
import { dotted, shortDayText } from '@/lib/i18n/format';
import type { ShownEntry } from '@/lib/sync/overlay';

interface EntryRowProps {
  entry: ShownEntry;
  currency: string;
  /** The member's name in a shared fund, or the fund's on the dashboard. */
  whose?: string;
  runningBalance?: Hundredths | null;
}

export const EntryRow = memo(function EntryRow({
  entry,
  currency,
  whose,
  runningBalance = null,
}: EntryRowProps) {
  const title = entryTitle(entry);
  const category = entry.categoryName !== title && entry.categoryName;
  const receipts = entry.receipts.length + (entry.queuedReceipts ?? 0);
  const facts = dotted(
    shortDayText(entry.date),
    category && isolated(category),
    whose && isolated(whose),
    entry.version > 1 && !entry.deleted && 'edited',
  );

  return (
    <Row
      testID="entry-row"
      title={title}
      titleLines={1}
      onPress={() => router.push(`/fund/${entry.fundId}/entry/${entry.id}`)}
      detail={
        <Inline wrap>
          <Text variant="meta" numberOfLines={2} style={{ flexShrink: 1 }}>
            {facts}
          </Text>
          {receipts > 0 && (
            <Inline gap="hair" role="img" aria-label={counted(receipts, 'receipt')}>
              <Icon name="paperclip" size={12} tone="muted" />
              <Text variant="meta">{receipts}</Text>
            </Inline>
          )}
          {entry.isWaiting && <Badge tone="warning" label="Waiting to sync" />}
        </Inline>
      }
      end={
        <Column gap="hair" style={figuresAtEnd}>
          <Money
            atEnd
            signed
            value={signedAmount(entry)}
            currency={currency}
            tone={entry.isWaiting || entry.deleted ? 'muted' : undefined}
          />
          {runningBalance !== null && (
            <Money atEnd variant="meta" tone="muted" value={runningBalance} currency={currency} />
          )}
        </Column>
      }
    />
  );
});
