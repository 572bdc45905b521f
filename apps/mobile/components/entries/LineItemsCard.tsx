import { lineShares, type Entry } from '@fundbook/shared';
import { Card, Column, Inline, Money, SectionLabel, Text, figuresAtEnd } from '@/components/ui';
import { lineText } from '@/components/entry-facts/wording';

export function LineItemsCard({ lines, currency }: { lines: Entry['lineItems']; currency: string }) {
  if (lines.length === 0) return null;
  const shares = lineShares(lines);
  return (
    <Card>
      <SectionLabel>Line items</SectionLabel>
      {lines.map((line, index) => (
        <Inline key={line.id} gap="cards">
          <Column gap="hair" grow>
            <Text>{line.product}</Text>
            <Text variant="meta">{lineText(line)}</Text>
          </Column>
          <Column style={figuresAtEnd}>
            <Money atEnd variant="label" value={shares[index] ?? 0n} currency={currency} />
          </Column>
        </Inline>
      ))}
    </Card>
  );
}
