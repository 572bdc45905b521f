import type { Flow } from '@fundbook/shared';
import { Inline, Money, Text, Tile } from '@/components/ui';

interface MonthTilesProps {
  flow: Flow;
  currency: string;
  captionFor?(kind: keyof Flow): string | undefined;
}

export function MonthTiles({ flow, currency, captionFor }: MonthTilesProps) {
  const tiles = [
    { kind: 'income', label: 'Income this month', value: flow.income },
    { kind: 'expense', label: 'Expense this month', value: -flow.expense },
  ] as const;
  return (
    <Inline align="stretch">
      {tiles.map(({ kind, label, value }) => (
        <Tile key={kind} label={label}>
          <Money signed variant="sheetTitle" value={value} currency={currency} />
          {captionFor?.(kind) && <Text variant="meta">{captionFor(kind)}</Text>}
        </Tile>
      ))}
    </Inline>
  );
}
