import {
  chargeInput,
  chargeRoutes,
  groupedLines,
  labels,
  msg,
  shiftDay,
  balanceField,
  t,
  toAmount,
  toHundredths,
  ungroupedLines,
  type ChargeLine,
  type FundCharge,
} from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { FormInput, Text, typedAmountField } from '@/components/ui';
import { useChargeSources } from '@/hooks/data/dues';
import { useCurrentPeople } from '@/hooks/data/people';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { amountValuesOf, amountValuesSchema, oneAmountFor, readAmounts, usualPayers } from './amount-values';
import { AmountFields } from './AmountFields';
import { ChargingScreen } from './ChargingScreen';
import { FormDate, chosenDayField } from './FormDate';
import { CHARGE_KINDS, type ChargeKind } from './links';
import { PaidIntoField, paidIntoValue, usePaidInto } from './PaidIntoField';

export const CHARGE_TITLES = labels<ChargeKind>({
  levy: msg('One-off charge'),
  debt: msg('Debts brought forward'),
  waiver: msg('Waiver'),
});
const EXPLANATIONS = labels<ChargeKind>({
  levy: msg('A levy or a fee. It adds to what people owe, and does not move the balance.'),
  debt: msg('What people owed before these books began. Put a minus before a credit.'),
  waiver: msg('Lets people off this much of what they owe. It does not move the balance.'),
});

const negated = (lines: ChargeLine[]) =>
  lines.map((line) => ({ ...line, amount: toAmount(-toHundredths(line.amount)) }));

export function ChargeForm({ fund, charge }: { fund: ShownFund; charge?: FundCharge }) {
  const params = useLocalSearchParams<{ kind?: string; personId?: string }>();
  const sources = useChargeSources(fund.id);
  const people = useCurrentPeople(fund.id);
  const { categoryFor } = usePaidInto(fund.id);
  const today = useToday();
  const isWaiver = charge
    ? charge.lines.every(({ amount }) => amount.startsWith('-'))
    : params.kind === 'waiver';
  const kind = isWaiver ? 'waiver' : (CHARGE_KINDS.find((known) => known === params.kind) ?? 'levy');
  const asksCategory = !charge && !isWaiver;
  // A waiver is typed without its minus.
  const asTyped = (lines: ChargeLine[]) => (isWaiver ? negated(lines) : lines);

  function firstValues() {
    if (charge)
      return {
        ...amountValuesOf(asTyped(ungroupedLines(charge.lines))),
        label: charge.label,
        date: charge.date,
      };
    const everyone = kind === 'levy' ? usualPayers(people, fund.ownerId) : [];
    const amounts = oneAmountFor(params.personId ? [params.personId] : everyone);
    if (kind !== 'debt') return { ...amounts, label: isWaiver ? t('Waiver') : '', date: today };
    const [begun = today] = [
      today,
      ...sources.duesPlans.map(({ startsOn }) => shiftDay(startsOn, -1)),
    ].sort();
    return { ...amounts, isEach: true, label: t('Brought forward'), date: begun };
  }

  const rule = isWaiver ? typedAmountField(fund.currency) : typedAmountField(fund.currency, balanceField);
  const schema = amountValuesSchema
    .extend({ label: chargeInput.shape.label, date: chosenDayField, categoryId: paidIntoValue })
    .transform(({ label, date, categoryId, ...amounts }, context) => {
      // In a pasted list, 0 stands beside those who owe nothing.
      const lines = asTyped(readAmounts(amounts, rule, context)).filter(({ amount }) => amount !== '0.00');
      if (lines.length === 0 && context.issues.length === 0)
        context.addIssue({
          code: 'custom',
          path: [amounts.isEach ? 'personIds' : 'amount'],
          message: t('Must not be 0'),
        });
      return { label, date, categoryId: asksCategory ? categoryFor(label, categoryId) : undefined, lines };
    });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...firstValues(), categoryId: null },
  });
  const others = sources.charges.filter(({ id }) => id !== charge?.id);

  return (
    <ChargingScreen
      {...{ fund, form, schema }}
      title={CHARGE_TITLES[kind]}
      propose={(body) => ({
        sources: {
          ...sources,
          categoryId: body.categoryId,
          charges: [...others, { ...body, id: '', lines: groupedLines(body.lines) }],
        },
        send: ({ call }) =>
          charge
            ? call(chargeRoutes.edit, { params: { id: charge.id }, body })
            : call(chargeRoutes.add, { params: { id: fund.id }, body }),
      })}
      removal={
        charge && {
          label: t('Delete'),
          question: t('Delete {name}?', { name: charge.label }),
          sources: { ...sources, charges: others },
          send: ({ call }) => call(chargeRoutes.remove, { params: { id: charge.id } }),
        }
      }
    >
      {!charge && <Text tone="secondary">{EXPLANATIONS[kind]}</Text>}
      <FormInput control={form.control} name="label" label={t('What it is for')} />
      <FormDate control={form.control} name="date" label={t('Date')} />
      {asksCategory && <PaidIntoField fund={fund} namedBy="label" />}
      <AmountFields {...{ fund, rule }} label={t('Amount')} takesMinus={kind === 'debt'} />
    </ChargingScreen>
  );
}
