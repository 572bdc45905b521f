import { splitWayOf, t, type Entry } from '@fundbook/shared';
import { SomeAtATime } from '@/components/dues/PersonSearch';
import { SPLIT_LABELS } from '@/components/entry-form/split-values';
import { Card, Column, Inline, Money, SectionLabel, Text, figuresAtEnd, typedDecimal } from '@/components/ui';
import type { NameOf } from '@/hooks/data/people';

export function SharesCard({ entry, currency, nameOf }: { entry: Entry; currency: string; nameOf: NameOf }) {
  if (entry.shares.length === 0) return null;
  const way = splitWayOf(entry);
  return (
    <Card role="group" aria-label={t('Split')}>
      <SectionLabel end={<Text variant="meta">{SPLIT_LABELS[way]}</Text>}>{t('Split')}</SectionLabel>
      <SomeAtATime items={entry.shares}>
        {({ personId, weight, amount }) => (
          <Inline key={personId} gap="cards">
            <Inline grow wrap>
              <Text>{nameOf(personId)}</Text>
              {way === 'weight' && (
                <Text variant="meta">{t('weight {weight}', { weight: typedDecimal(weight) })}</Text>
              )}
            </Inline>
            <Column style={figuresAtEnd}>
              <Money atEnd variant="label" value={amount} currency={currency} />
            </Column>
          </Inline>
        )}
      </SomeAtATime>
    </Card>
  );
}
