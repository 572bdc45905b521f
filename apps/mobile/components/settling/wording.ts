import { magnitude, t, type Position, type SettlementPayment } from '@fundbook/shared';
import type { NameOf } from '@/hooks/data/people';
import { moneyText } from '@/lib/i18n/format';

export function paymentText(
  { fromId, toId }: SettlementPayment,
  ownId: string | undefined,
  nameOf: NameOf,
): string {
  const [from, to] = [nameOf(fromId ?? ''), nameOf(toId ?? '')];
  if (fromId === null) return toId === ownId ? t('The fund pays you') : t('The fund pays {to}', { to });
  if (toId === null) return fromId === ownId ? t('You pay the fund') : t('{from} pays the fund', { from });
  if (fromId === ownId) return t('You pay {to}', { to });
  return toId === ownId ? t('{from} pays you', { from }) : t('{from} pays {to}', { from, to });
}

/** The two figures that are netted, on a line each. */
export function positionText({ arrears, pocket }: Position, currency: string): string {
  const amount = moneyText(magnitude(pocket), currency);
  return [
    pocket < 0n && t('{amount} out of pocket', { amount }),
    pocket > 0n && t('Holds {amount}', { amount }),
    arrears > 0n && t('{amount} due', { amount: moneyText(arrears, currency) }),
  ]
    .filter(Boolean)
    .join('\n');
}
