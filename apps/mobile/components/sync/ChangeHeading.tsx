import type { Entry } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { entryTitle, signedAmount } from '@/components/entry-facts/wording';
import { Column, Inline, Money, Text, figuresAtEnd } from '@/components/ui';
import { dayText, dotted } from '@/lib/i18n/format';
import { isStuck, type PendingChange } from '@/lib/sync/pending-change';
import { changeName } from './wording';

/** Names a change and its entry. */
export function ChangeHeading({
  change,
  entry,
  badge,
}: {
  change: PendingChange;
  entry: Entry;
  badge: ReactNode;
}) {
  const { fund, table } = change;
  return (
    <Inline gap="cards">
      <Column gap="hair" grow>
        <Text variant="name" numberOfLines={2}>
          {entryTitle(entry)}
        </Text>
        <Text variant="meta">{dotted(changeName(change), dayText(entry.date), fund.name)}</Text>
      </Column>
      <Column gap="tight" style={figuresAtEnd}>
        {table === 'entries' && (
          <Money
            atEnd
            signed
            tone={isStuck(change) || entry.deleted ? 'muted' : undefined}
            value={signedAmount(entry)}
            currency={fund.currency}
          />
        )}
        {badge}
      </Column>
    </Inline>
  );
}
