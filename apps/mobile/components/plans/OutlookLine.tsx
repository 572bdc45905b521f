import { OUTLOOK_DAYS, t, type Outlook } from '@fundbook/shared';
import { Banner, Inline, Money, Text } from '@/components/ui';
import { moneyText, shortDayText } from '@/lib/i18n/format';

/** Where the next 30 days lead, and a warning if it is below zero on the way. */
export function OutlookLine({
  outlook: { balance, shortfall },
  currency,
}: {
  outlook: Outlook;
  currency: string;
}) {
  const label = t('Balance in {days} days', { days: OUTLOOK_DAYS });
  return (
    <>
      <Inline spread wrap role="group" aria-label={label}>
        <Text tone="secondary">{label}</Text>
        <Money atEnd value={balance} currency={currency} />
      </Inline>
      {shortfall && (
        <Banner
          tone="warning"
          icon="exclamation-triangle"
          message={t('It would fall below zero on {day}, by {amount}.', {
            day: shortDayText(shortfall.date),
            amount: moneyText(-shortfall.balance, currency),
          })}
        />
      )}
    </>
  );
}
