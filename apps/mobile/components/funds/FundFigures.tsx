import { firstDayOf, monthOf, t, type Day, type EntryFilter, type Flow } from '@fundbook/shared';
import { StyleSheet } from 'react-native';
import { openEntries } from '@/components/ledger/links';
import { Figure, Inline, Money, Tap, Text } from '@/components/ui';
import { useIsWide } from '@/hooks/screen/layout';
import { useToday } from '@/hooks/screen/today';
import { moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export const monthSoFar = (today: Day) => ({ from: firstDayOf(monthOf(today)), to: today });

/** A balance counts what is dated ahead, so this stands under one that differs from today's. */
export function TodaysBalance({
  balance,
  balanceToday,
  currency,
}: Pick<ShownFund, 'balance' | 'balanceToday' | 'currency'>) {
  if (balanceToday === balance) return null;
  return (
    <Text variant="meta">{t('{amount} as of today', { amount: moneyText(balanceToday, currency) })}</Text>
  );
}

interface MonthFiguresProps {
  flow: Flow;
  currency: string;
  /** They stand at the two ends of their row. */
  isSpread?: boolean;
  onOpen(filter: EntryFilter): void;
}

/** This month's income and expense up to today. */
export function MonthFigures({ flow, currency, isSpread, onOpen }: MonthFiguresProps) {
  const days = monthSoFar(useToday());
  const figures = [
    { kind: 'income', label: t('Income this month'), value: flow.income },
    { kind: 'expense', label: t('Expense this month'), value: -flow.expense, atEnd: isSpread },
  ] as const;
  return figures.map(({ kind, ...figure }) => (
    <Figure key={kind} {...figure} signed currency={currency} onPress={() => onOpen({ kind, ...days })} />
  ));
}

/** A fund's balance, and this month's totals. */
export function FundFigures({ fund }: { fund: ShownFund }) {
  const { id, currency, waiting, thisMonth } = fund;
  const isWide = useIsWide();
  const today = useToday();
  const balance = (
    <Figure
      label={t('Balance')}
      variant={isWide ? 'figure' : 'hero'}
      value={fund.balance}
      currency={currency}
    >
      <TodaysBalance {...fund} />
      {waiting.net !== 0n && !isWide && (
        <Text variant="meta">
          {t('Includes {amount} waiting to sync', {
            amount: moneyText(waiting.net, currency, { signed: true }),
          })}
        </Text>
      )}
    </Figure>
  );
  if (isWide) {
    return (
      <>
        {balance}
        <MonthFigures flow={thisMonth} currency={currency} onOpen={(filter) => openEntries(id, filter)} />
      </>
    );
  }
  return (
    <Inline spread gap="cards" style={styles.figures}>
      {balance}
      <Tap testID="this-month" onPress={() => openEntries(id, monthSoFar(today))} style={styles.month}>
        <Text variant="meta">{t('This month')}</Text>
        {[
          { label: t('In|money received'), value: thisMonth.income },
          { label: t('Out|money spent'), value: -thisMonth.expense },
        ].map(({ label, value }) => (
          <Inline key={label} gap="tight" style={styles.line}>
            <Text variant="meta">{label}</Text>
            <Money atEnd signed variant="label" value={value} currency={currency} />
          </Inline>
        ))}
      </Tap>
    </Inline>
  );
}

const styles = StyleSheet.create({
  // As tall with a caption as without, so that the rows stay still while an entry is sent.
  figures: { minHeight: 72 },
  month: { alignItems: 'flex-end', maxWidth: '46%' },
  line: { maxWidth: '100%' },
});
