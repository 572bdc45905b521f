import { counted, netOf, type EntryFilter } from '@fundbook/shared';
import { Card, Column, Inline, Money, Text } from '@/components/ui';
import { useFilteredTotals } from '@/hooks/data/entries';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export function FilteredTotals({ fund, filter }: { fund: ShownFund; filter: EntryFilter }) {
  const totals = useFilteredTotals(fund.id, filter);
  if (!totals?.count) return null;
  const figures = { Income: totals.income, Expense: -totals.expense, Net: netOf(totals) };
  return (
    <Card role="group" aria-label="Filtered totals">
      <Text variant="section">{counted(totals.count, 'entry matches', 'entries match')}</Text>
      <Inline>
        {Object.entries(figures).map(([label, value]) => (
          <Column key={label} gap="hair" grow>
            <Text variant="meta">{label}</Text>
            <Money signed variant="label" value={value} currency={fund.currency} />
          </Column>
        ))}
      </Inline>
    </Card>
  );
}
