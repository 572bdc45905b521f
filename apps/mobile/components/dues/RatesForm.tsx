import {
  Recurrence,
  dayField,
  duesRoutes,
  groupedLines,
  rateAmountField,
  ratesOn,
  t,
  ungroupedLines,
  withRateChanges,
  type ChargeLine,
  type FundPlan,
  type RateChange,
} from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Text, typedAmountField } from '@/components/ui';
import { useChargeSources } from '@/hooks/data/dues';
import { useToday } from '@/hooks/screen/today';
import { dayText, dotted } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { amountValuesOf, amountValuesSchema, oneAmountFor, readAmounts } from './amount-values';
import { AmountFields } from './AmountFields';
import { ChargingScreen, type Proposal } from './ChargingScreen';
import { FormDate, chosenDayField } from './FormDate';
import { planTermsText } from './wording';

/** Sets rates from a day on. With `from` in its address, it corrects the rates that begin on that day. */
export function RatesForm({
  fund,
  plan,
  listed,
}: {
  fund: ShownFund;
  plan: FundPlan;
  listed?: ChargeLine[];
}) {
  const params = useLocalSearchParams<{ from?: string; personId?: string }>();
  const sources = useChargeSources(fund.id);
  const today = useToday();
  const rates = useMemo(() => ungroupedLines(plan.rates), [plan.rates]);
  const days = new Recurrence(plan.startsOn, plan.every);
  const firstDay = dayField.safeParse(params.from).data ?? days.dayAt(days.countThrough(today));
  const corrected = rates.filter(({ from }) => (from ?? plan.startsOn) === params.from);

  function firstAmounts() {
    if (corrected.length > 0) return amountValuesOf(corrected);
    if (listed) return amountValuesOf(listed);
    if (params.personId) return oneAmountFor([params.personId]);
    const paying = [...ratesOn(rates, firstDay)].filter(([, amount]) => amount !== '0.00');
    return {
      ...oneAmountFor(paying.map(([id]) => id)),
      isEach: new Set(paying.map(([, amount]) => amount)).size > 1,
    };
  }

  const rule = typedAmountField(fund.currency, rateAmountField);
  const schema = amountValuesSchema
    .extend({ from: chosenDayField })
    .transform(({ from, ...amounts }, context) => {
      // A rate from the first day follows the plan if that day is moved.
      const isFromStart =
        from <= plan.startsOn && !rates.some((rate) => rate.from && rate.from <= plan.startsOn);
      return {
        rates: readAmounts(amounts, rule, context).map((line) => ({
          ...line,
          from: isFromStart ? null : from,
        })),
      };
    });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...firstAmounts(), from: firstDay },
  });
  const from = dayField.safeParse(useWatch({ control: form.control, name: 'from' })).data ?? firstDay;

  /** The rates that are being corrected give way to these. */
  function replacingWith(typed: RateChange[]): Proposal {
    const retyped = new Map(typed.map(({ personId, from }) => [personId, from]));
    const dropped = corrected.filter(({ personId, from }) => retyped.get(personId) !== from);
    const rateChanges = [...dropped.map((rate) => ({ ...rate, amount: null })), ...typed];
    const changed = { ...plan, rates: groupedLines(withRateChanges(rates, rateChanges)) };
    return {
      sources: {
        ...sources,
        duesPlans: sources.duesPlans.map((other) => (other.id === plan.id ? changed : other)),
      },
      send: ({ call }) => call(duesRoutes.edit, { params: { id: plan.id }, body: { rateChanges } }),
    };
  }

  const isCorrecting = corrected.length > 0;
  const question = t('Delete the rates from {day}?', { day: dayText(firstDay) });
  const otherwise = isCorrecting
    ? withRateChanges(
        rates,
        corrected.map((rate) => ({ ...rate, amount: null })),
      )
    : rates;
  return (
    <ChargingScreen
      {...{ fund, form, schema }}
      title={isCorrecting ? t('Rates from {day}', { day: dayText(firstDay) }) : t('Change rates')}
      propose={(typed) => replacingWith(typed.rates)}
      removal={isCorrecting ? { ...replacingWith([]), label: t('Delete these rates'), question } : undefined}
    >
      <Text tone="secondary">{dotted(plan.name, planTermsText(plan))}</Text>
      {!isCorrecting && (
        <FormDate
          control={form.control}
          name="from"
          label={t('New rates from')}
          hint={t('First charged on {day}. Earlier periods stay as they are, and 0 stops someone’s dues.', {
            day: dayText(days.dayAt(days.countBefore(from))),
          })}
        />
      )}
      <AmountFields {...{ fund, rule }} label={t('Rate')} unchanged={ratesOn(otherwise, from)} />
    </ChargingScreen>
  );
}
