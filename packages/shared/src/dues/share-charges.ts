import { firstDayOf, monthOf } from '../dates';
import type { Hundredths } from '../money';
import type { Total } from '../tally';
import type { DatedCharge, PersonCharges } from './charges';

export type ShareCharge = DatedCharge & { personId: string };

/** The `sourceId` of a charge that stands for several shares of one day or month. */
export const SUMMED_SHARES = 'shares';

/**
 * People's shares as charges, in as much detail as is at hand. The month totals are all that it needs: the `known`
 * shares are taken out of their days, the days out of their months, and what is left of each is one charge.
 */
export function shareCharges(
  totals: Pick<Total, 'grain' | 'period' | 'key' | 'expense'>[],
  known: ShareCharge[] = [],
): ShareCharge[] {
  const charges: ShareCharge[] = [];
  const told = new Map<string, Hundredths>();
  function add(charge: ShareCharge) {
    charges.push(charge);
    for (const period of [charge.date, monthOf(charge.date)]) {
      const slot = `${charge.personId} ${period}`;
      told.set(slot, (told.get(slot) ?? 0n) + charge.amount);
    }
  }
  known.forEach(add);
  const daysFirst = ['day', 'month'].flatMap((grain) => totals.filter((total) => total.grain === grain));
  for (const { grain, period, key: personId, expense } of daysFirst) {
    const amount = expense - (told.get(`${personId} ${period}`) ?? 0n);
    const time = grain === 'month' ? { date: firstDayOf(period), every: grain } : { date: period };
    if (amount > 0n) add({ sourceId: SUMMED_SHARES, label: '', isShare: true, personId, amount, ...time });
  }
  return charges;
}

/** Whether some of a month's shares are known only as their sum, and so have no day. */
export function lacksShareDays(charges: PersonCharges, month: string): boolean {
  const day = firstDayOf(month);
  return charges.list({ from: day, to: day }).some(({ isShare, every }) => isShare && every);
}
