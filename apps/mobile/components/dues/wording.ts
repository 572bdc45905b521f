import {
  Recurrence,
  calendarText,
  labels,
  lacksShareDays,
  magnitude,
  monthOf,
  msg,
  netOwed,
  periodAt,
  sumOf,
  t,
  unpaidCharges,
  type DatedCharge,
  type Day,
  type DuesAccount,
  type Hundredths,
  type Interval,
  type Period,
  type PeriodState,
  type PersonCharges,
  type PlanTerms,
} from '@fundbook/shared';
import { dayText, dotted, moneyText, monthText, rangeText, shortDayText } from '@/lib/i18n/format';

export const INTERVAL_LABELS = labels<Interval>({
  week: msg('Weekly'),
  month: msg('Monthly'),
  quarter: msg('Quarterly'),
  year: msg('Yearly'),
});

export const STATE_LABELS = labels<PeriodState>({
  paid: msg('Paid'),
  part: msg('Part paid'),
  due: msg('Due'),
  ahead: msg('Paid ahead'),
  coming: msg('Not due yet'),
  none: msg('Not charged'),
});

export const peopleCount = (count: number) =>
  t('{count, plural, one {# person} other {# people}}', { count });

export const planTermsText = ({ every, startsOn, endsOn }: PlanTerms) =>
  dotted(INTERVAL_LABELS[every], rangeText({ from: startsOn, to: endsOn ?? undefined }));

/** "January 2027" or "2027" for a period that is one, and otherwise its days. */
export function periodText(period: Period, every: Interval): string {
  if (every === 'month' && period.from.endsWith('-01')) return monthText(monthOf(period.from));
  if (every === 'year' && period.from.endsWith('-01-01'))
    return calendarText(period.from, { year: 'numeric' });
  return t('{from} – {to}', { from: shortDayText(period.from, period.to), to: dayText(period.to) });
}

/** The two short lines over a column of the grid. */
export function periodHeading({ from }: Period, every: Interval): [string, string] {
  const [month, year] = [calendarText(from, { month: 'short' }), calendarText(from, { year: 'numeric' })];
  if (every === 'week') return [calendarText(from, { day: 'numeric' }), month];
  return every === 'year' ? [year, month] : [month, year];
}

/** The month stands in for the day while the device holds only that month's sum of shares. */
export const sinceText = (charges: PersonCharges, day: Day, textOf: (day: Day) => string = dayText) =>
  lacksShareDays(charges, monthOf(day)) ? monthText(monthOf(day)) : textOf(day);

export function chargeLabel({ label, isShare }: DatedCharge): string {
  if (!isShare) return label;
  return label ? t('Share of {label}', { label }) : t('Shared expenses');
}

export function standingText({ charges, arrears, owingSince }: DuesAccount, currency: string): string {
  if (owingSince)
    return t('Owes {amount} since {day}', {
      amount: moneyText(arrears, currency),
      day: sinceText(charges, owingSince, shortDayText),
    });
  return arrears < 0n
    ? t('{amount} in credit', { amount: moneyText(-arrears, currency) })
    : t('Owes nothing');
}

/** The same for someone whose pocket counts too, as it does when they settle up. */
export function netStandingText(account: DuesAccount, pocket: Hundredths, currency: string): string {
  if (pocket === 0n) return standingText(account, currency);
  const debt = netOwed({ ...account, pocket });
  const amount = moneyText(magnitude(debt), currency);
  if (debt === 0n) return t('Owes nothing');
  return debt > 0n ? t('Owes {amount}', { amount }) : t('Is owed {amount}', { amount });
}

/** What a charge is for: its period, or the day of a one-off. */
export function chargeTimeText({ date, every }: DatedCharge): string {
  return every ? periodText(periodAt(new Recurrence(date, every), 0), every) : dayText(date);
}

/** Up to this many periods of a plan are listed one by one. */
const PERIODS_LISTED = 6;

export function reminderText(
  name: string,
  fund: { name: string; currency: string },
  account: DuesAccount,
  today: Day,
  pocket: Hundredths,
) {
  const unpaid = unpaidCharges(account, today);
  const line = (label: string, time: string, amount: bigint) =>
    t('• {label}, {time}: {amount}', { label, time, amount: moneyText(amount, fund.currency) });
  const bySource = new Map<string, DatedCharge[]>(unpaid.map(({ sourceId }) => [sourceId, []]));
  for (const charge of unpaid) bySource.get(charge.sourceId)?.push(charge);
  const lines = unpaid.flatMap((charge) => {
    const alike = bySource.get(charge.sourceId) ?? [];
    if (alike.length <= PERIODS_LISTED)
      return line(chargeLabel(charge), chargeTimeText(charge), charge.amount);
    if (charge !== alike[0]) return [];
    const span = t('{from} – {to}', {
      from: chargeTimeText(charge),
      to: chargeTimeText(alike.at(-1) ?? charge),
    });
    return line(chargeLabel(charge), span, sumOf(alike.map(({ amount }) => amount)));
  });
  const inPocket = moneyText(pocket, fund.currency);
  if (pocket < 0n) lines.push(t('• Paid from your pocket: {amount}', { amount: inPocket }));
  if (pocket > 0n) lines.push(t('• The fund’s money that you hold: {amount}', { amount: inPocket }));
  const amount = moneyText(netOwed({ ...account, pocket }), fund.currency);
  return [
    t('Hello {name},', { name }),
    [t('A friendly reminder from {fund} that {amount} is due:', { fund: fund.name, amount }), ...lines].join(
      '\n',
    ),
    t('If you have paid already, please let us know. Thank you.'),
  ].join('\n\n');
}
