import { shiftDay, type Day } from '../dates';
import { isWithin } from '../held-totals';
import { netOf, toHundredths, type Hundredths } from '../money';
import { signedHundredths } from '../postings';
import type { Fund } from '../schemas/fund';
import type { Total } from '../tally';
import type { Occurrence } from './waiting';

export const OUTLOOK_DAYS = 30;

export interface Outlook {
  to: Day;
  /** At the end of that day, if all that waits is recorded. */
  balance: Hundredths;
  /** The first day that would begin at or above zero and end below it. */
  shortfall: { date: Day; balance: Hundredths } | null;
}

/** What an occurrence would add to a fund, which may be either end of a move, or both. */
export function netIn(fundId: string, { entry, schedule }: Occurrence): Hundredths {
  const arriving =
    entry.otherSide?.fundId === fundId ? toHundredths(entry.otherSide.amount ?? entry.amount) : 0n;
  return arriving + (schedule.fundId === fundId ? signedHundredths(entry) : 0n);
}

/** The next 30 days: entries dated ahead on their days, and what is overdue as if it were paid today. */
export function outlookOf(
  fund: Pick<Fund, 'id' | 'balance'>,
  totals: Total[],
  waiting: Occurrence[],
  today: Day,
): Outlook {
  const to = shiftDay(today, OUTLOOK_DAYS);
  const ahead = { dimension: 'place', grain: 'day', from: shiftDay(today, 1) } as const;
  const nets = new Map<Day, Hundredths>();
  const add = (day: Day, net: Hundredths) => day <= to && nets.set(day, (nets.get(day) ?? 0n) + net);

  let balance = toHundredths(fund.balance);
  for (const total of totals.filter((one) => isWithin(one, ahead))) {
    balance -= netOf(total);
    add(total.period, netOf(total));
  }
  for (const one of waiting) add(one.date < today ? today : one.date, netIn(fund.id, one));

  let shortfall: Outlook['shortfall'] = null;
  for (const [date, net] of [...nets].sort(([a], [b]) => (a < b ? -1 : 1))) {
    if (balance >= 0n && balance + net < 0n) shortfall ??= { date, balance: balance + net };
    balance += net;
  }
  return { to, balance, shortfall };
}
