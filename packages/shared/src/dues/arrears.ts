import type { Day } from '../dates';
import type { Hundredths } from '../money';
import { NO_CHARGES, type DatedCharge, type PersonCharges } from './charges';
import { compareDays } from './rates';

/** What one person has been charged and has paid, up to a day. */
export interface DuesAccount {
  charges: PersonCharges;
  /** Less waivers. */
  charged: Hundredths;
  paid: Hundredths;
  /** Payments and waivers. They cover the oldest charges first. */
  cover: Hundredths;
  /** Below zero is credit. */
  arrears: Hundredths;
  owingSince: Day | null;
}

export function duesAccountOf(
  charges: PersonCharges = NO_CHARGES,
  paid: Hundredths = 0n,
  today: Day,
): DuesAccount {
  const waived = charges.waivedThrough(today);
  const charged = charges.chargedThrough(today) - waived;
  const [cover, arrears] = [paid + waived, charged - paid];
  return {
    charges,
    charged,
    paid,
    cover,
    arrears,
    // A search, which ranking thousands of people does not need.
    get owingSince() {
      return arrears > 0n ? (charges.firstDayBeyond(cover) ?? null) : null;
    },
  };
}

/** What the arrears are for, oldest first. The first may be the rest of a charge that is part paid. */
export function unpaidCharges({ charges, arrears, owingSince }: DuesAccount, today: Day): DatedCharge[] {
  const unpaid: DatedCharge[] = [];
  let left = arrears;
  for (const charge of owingSince ? charges.list({ from: owingSince, to: today }).reverse() : []) {
    const amount = charge.amount < left ? charge.amount : left;
    if (amount <= 0n) continue;
    unpaid.push({ ...charge, amount });
    left -= amount;
  }
  return unpaid.reverse();
}

/** What would clear the oldest day's charges that are not covered, be they due or still to come. */
export function nextInstalment({ charges, cover }: DuesAccount): Hundredths {
  const day = charges.firstDayBeyond(cover);
  return day ? charges.chargedThrough(day) - cover : 0n;
}

export type AccountLine<Payment> = ({ charge: DatedCharge } | { payment: Payment }) & {
  date: Day;
  /** What it adds to the arrears. */
  change: Hundredths;
  /** The arrears after it. */
  owed: Hundredths;
};

/** Charges (oldest first) and payments (newest first) as one list, newest first, counted back from `closing`. */
export function accountLines<Payment extends { date: Day; paid: Hundredths }>(
  charges: DatedCharge[],
  payments: Payment[],
  closing: Hundredths,
): AccountLine<Payment>[] {
  // On one day the charge comes before its payment.
  const lines = [
    ...payments.map((payment) => ({ payment, date: payment.date, change: -payment.paid })),
    ...charges.map((charge) => ({ charge, date: charge.date, change: charge.amount })).reverse(),
  ].sort((a, b) => compareDays(b.date, a.date));
  let before = closing;
  return lines.map((line) => {
    const owed = before;
    before -= line.change;
    return { ...line, owed };
  });
}
