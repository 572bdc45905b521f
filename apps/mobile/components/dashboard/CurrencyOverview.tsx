import { flowFromAmounts, magnitude, type Flow } from '@fundbook/shared';
import { MonthTiles } from '@/components/funds/MonthTiles';
import { Inline, Money, Text, Tile } from '@/components/ui';
import { moneyText, shortDayText } from '@/lib/i18n/format';
import type { ShownCurrency } from '@/lib/sync/dashboard-view';

export function CurrencyOverview({
  summary: { currency, balance, month, comparison },
}: {
  summary: ShownCurrency;
}) {
  const flow = flowFromAmounts(month);

  function captionFor(kind: keyof Flow): string | undefined {
    if (!comparison) return undefined;
    const { lastMonth, [kind]: step } = comparison;
    // Joined so that the range is never split over two lines.
    const days = `${lastMonth.from === lastMonth.to ? '' : '1\u2060–\u2060'}${shortDayText(lastMonth.to).replace(' ', '\u00a0')}`;

    if (step === 0n) return `So far the same as ${days}`;
    return `So far ${moneyText(magnitude(step), currency)} ${step > 0n ? 'more' : 'less'} than ${days}`;
  }

  return (
    <>
      <Tile hero label={`Total balance · ${currency}`}>
        <Money variant="hero" value={balance} currency={currency} />
        <Inline gap="tight" wrap>
          <Money signed variant="badge" value={month.net} currency={currency} />
          <Text variant="meta">net this month</Text>
        </Inline>
      </Tile>
      <MonthTiles flow={flow} currency={currency} captionFor={captionFor} />
    </>
  );
}
