import { t } from '@fundbook/shared';
import { EntryRow } from '@/components/ledger/EntryRow';
import { Card, SectionLabel } from '@/components/ui';
import type { SectionProps } from './section';

export function LatestEntries({ view: { latest, funds } }: SectionProps) {
  if (latest.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('Latest entries')}</SectionLabel>
      <Card flush>
        {latest.map((entry) => {
          const fund = funds.find(({ id }) => id === entry.fundId);
          return fund && <EntryRow key={entry.id} entry={entry} currency={fund.currency} whose={fund.name} />;
        })}
      </Card>
    </>
  );
}
