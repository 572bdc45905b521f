import { linesTotal, sumOf, t, type Entry, type Hundredths } from '@fundbook/shared';
import { lineText } from '@/components/entry-facts/wording';
import { Card, Column, Inline, Money, SectionLabel, Text, figuresAtEnd } from '@/components/ui';

export function LineItemsCard({ lines, currency }: { lines: Entry['lineItems']; currency: string }) {
  if (lines.length === 0) return null;
  // The entry's amount is rounded once, and each line here by itself.
  const rounding = linesTotal(lines) - sumOf(lines.map((line) => linesTotal([line])));
  const figure = (value: Hundredths) => (
    <Column style={figuresAtEnd}>
      <Money atEnd variant="label" tone="text" value={value} currency={currency} />
    </Column>
  );
  return (
    <Card role="group" aria-label={t('Line items')}>
      <SectionLabel>{t('Line items')}</SectionLabel>
      {lines.map((line) => (
        <Inline key={line.id} gap="cards">
          <Column gap="hair" grow>
            <Text>{line.product}</Text>
            <Text variant="meta">{lineText(line)}</Text>
          </Column>
          {figure(linesTotal([line]))}
        </Inline>
      ))}
      {rounding !== 0n && (
        <Inline spread>
          <Text tone="muted">{t('Rounding')}</Text>
          {figure(rounding)}
        </Inline>
      )}
    </Card>
  );
}
