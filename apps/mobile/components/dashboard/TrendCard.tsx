import { toHundredths } from '@fundbook/shared';
import { useState } from 'react';
import { Chart, Swatch } from '@/components/charts/Chart';
import { Card, Chips, Column, Inline, Money, SectionLabel, Tap, Text, optionsOf } from '@/components/ui';
import { useColors } from '@/hooks/screen/theme';
import { lineChartShapes } from '@/components/charts/geometry';
import { moneyText, monthText, shortMonthText } from '@/lib/i18n/format';
import type { ShownCurrency } from '@/lib/sync/dashboard-view';

const VIEWS = {
  flow: [
    { field: 'income', label: 'Income', tone: 'income' },
    { field: 'expense', label: 'Expense', tone: 'expense' },
  ],
  balance: [{ field: 'balance', label: 'Closing balance', tone: 'link' }],
} as const;

export function TrendCard({ summary: { months, currency } }: { summary: ShownCurrency }) {
  const colors = useColors();
  const [view, setView] = useState<keyof typeof VIEWS>('flow');
  const [chosen, setChosen] = useState(months.length - 1);
  const lines = VIEWS[view];
  const series = lines.map(({ field, tone }) => ({
    color: colors[tone],
    values: months.map((month) => toHundredths(month[field])),
  }));
  const inWords = months.map((month) => {
    const figures = lines.map(
      ({ field, label }) => `${label.toLowerCase()} ${moneyText(month[field], currency)}`,
    );
    return `${monthText(month.month)}: ${figures.join(', ')}.`;
  });
  const read = months[chosen];

  return (
    <Card role="group" aria-label="Last 6 months" style={{ gap: 0, paddingTop: 4 }}>
      <SectionLabel
        end={
          <Chips
            label="Chart"
            options={optionsOf({ flow: 'In and out', balance: 'Balance' })}
            value={view}
            onChange={setView}
          />
        }
      >
        6 months
      </SectionLabel>
      <Chart
        height={140}
        summary={inWords.join('\n')}
        shapesFor={(size) => lineChartShapes({ series, chosen, ruleColor: colors.inputBorder }, size)}
        onTouch={(across) => setChosen(Math.floor(across * months.length))}
      />
      <Inline gap="hair" role="radiogroup" aria-label="Month" style={{ columnGap: 0 }}>
        {months.map(({ month }, index) => (
          <Tap
            key={month}
            role="radio"
            aria-checked={index === chosen}
            aria-label={monthText(month)}
            onPress={() => setChosen(index)}
            style={{ flex: 1, minWidth: 0 }}
          >
            <Text
              variant={index === chosen ? 'badge' : 'meta'}
              centred
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {shortMonthText(month)}
            </Text>
          </Tap>
        ))}
      </Inline>
      {read && (
        <Inline aria-live="polite">
          {lines.map(({ field, label, tone }) => (
            <Column key={field} gap="hair" grow>
              <Inline gap="tight">
                <Swatch color={colors[tone]} />
                <Text variant="meta" style={{ flex: 1 }}>{`${label} in ${shortMonthText(read.month)}`}</Text>
              </Inline>
              <Money value={read[field]} currency={currency} variant="label" />
            </Column>
          ))}
        </Inline>
      )}
    </Card>
  );
}
