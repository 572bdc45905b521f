import { flowFromAmounts, t } from '@fundbook/shared';
import { View } from 'react-native';
import { MonthFigures, TodaysBalance } from '@/components/funds/FundFigures';
import { Chips, Inline, Money, Tile } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { chooseCurrency } from '@/context/shown-currency';
import { dotted, moneyText } from '@/lib/i18n/format';
import type { SectionProps } from './section';

/** One currency's total and month, over the totals of the others. */
export function Hero({ view: { currencies }, summary, onOpen }: SectionProps) {
  const { currency, balance } = summary;
  const options = currencies.map((each) => {
    const total = moneyText(each.balance, each.currency);
    return {
      value: each.currency,
      label: total.includes(each.currency) ? total : dotted(each.currency, total),
    };
  });
  return (
    <View style={{ gap: SPACE.tight }}>
      <Tile hero label={t('Total balance · {currency}', { currency })}>
        <Money variant="hero" value={balance} currency={currency} />
        <TodaysBalance {...summary} />
        <Inline spread style={{ marginBottom: -SPACE.tiles }}>
          <MonthFigures
            isSpread
            flow={flowFromAmounts(summary.monthToDate)}
            currency={currency}
            onOpen={onOpen}
          />
        </Inline>
      </Tile>
      {options.length > 1 && (
        <Chips label={t('Currency')} options={options} value={currency} onChange={chooseCurrency} />
      )}
    </View>
  );
}
