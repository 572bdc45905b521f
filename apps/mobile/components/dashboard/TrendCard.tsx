import { magnitude, t, toHundredths } from '@fundbook/shared';
import { useState } from 'react';
import { MonthChart } from '@/components/charts/MonthChart';
import { Card, Chips, SectionLabel, Text, optionsOf } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useIsWide } from '@/hooks/screen/layout';
import { moneyText, shortDayText } from '@/lib/i18n/format';
import type { ShownCurrency } from '@/lib/sync/dashboard-view';
import type { SectionProps } from './section';

const VIEWS = { flow: ['income', 'expense'], balance: ['balance'] } as const;

function comparisonText({ comparison, currency }: ShownCurrency): string | undefined {
  if (!comparison) return undefined;
  function stepText(step: bigint): string {
    const amount = moneyText(magnitude(step), currency);
    if (step === 0n) return t('the same');
    return step > 0n ? t('{amount} more', { amount }) : t('{amount} less', { amount });
  }
  return t('Against last month up to {day}, income is {income} and expense is {expense}.', {
    day: shortDayText(comparison.lastMonth.to),
    income: stepText(comparison.income),
    expense: stepText(comparison.expense),
  });
}

export function TrendCard({ summary, onOpen }: SectionProps) {
  const [view, setView] = useState<keyof typeof VIEWS>('flow');
  const { months } = summary;
  const comparison = comparisonText(summary);
  const choice = (
    <Chips
      label={t('Chart')}
      options={optionsOf({ flow: t('In and out'), balance: t('Balance') })}
      value={view}
      onChange={setView}
    />
  );
  return (
    <Card role="group" aria-label={t('Last 6 months')} style={{ gap: 0, paddingTop: SPACE.tight }}>
      <SectionLabel end={choice}>{t('6 months')}</SectionLabel>
      <MonthChart
        months={months.map(({ month }) => month)}
        series={VIEWS[view].map((kind) => ({
          kind,
          values: months.map((month) => toHundredths(month[kind])),
        }))}
        currency={summary.currency}
        height={useIsWide() ? 190 : 130}
        onOpen={onOpen}
      />
      {comparison && (
        <Text variant="meta" style={{ marginTop: SPACE.tight }}>
          {comparison}
        </Text>
      )}
    </Card>
  );
}
