import { magnitude, t, type Hundredths } from '@fundbook/shared';
import { Text, type Tone } from '@/components/ui';
import { useOwnDebt } from '@/hooks/data/positions';
import { moneyText } from '@/lib/i18n/format';

export const debtTone = (debt: Hundredths): Tone => (debt > 0n ? 'expense' : debt < 0n ? 'income' : 'muted');

export function debtText(debt: Hundredths, currency: string): string {
  if (debt === 0n) return t('You are settled up');
  const amount = moneyText(magnitude(debt), currency);
  return debt > 0n ? t('You owe {amount}', { amount }) : t('You are owed {amount}', { amount });
}

/** What the user owes in a fund or is owed there, if anything. */
export function OwnDebt({ fund }: { fund: { id: string; currency: string } }) {
  const debt = useOwnDebt(fund.id);
  return (
    debt !== 0n && (
      <Text variant="badge" tone={debtTone(debt)}>
        {debtText(debt, fund.currency)}
      </Text>
    )
  );
}
