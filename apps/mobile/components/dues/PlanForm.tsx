import {
  duesPlanInput,
  duesRoutes,
  endsAfterStart,
  firstDayOf,
  groupedLines,
  monthOf,
  rateAmountField,
  t,
  type ChargeLine,
  type FundPlan,
} from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { Controller, useForm, useFormContext } from 'react-hook-form';
import * as z from 'zod';
import { Field, FormInput, Segments, optionsOf, typedAmountField } from '@/components/ui';
import { useChargeSources } from '@/hooks/data/dues';
import { useCurrentPeople } from '@/hooks/data/people';
import { useChangedFields } from '@/hooks/screen/changed-fields';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { amountValuesOf, amountValuesSchema, oneAmountFor, readAmounts, usualPayers } from './amount-values';
import { AmountFields } from './AmountFields';
import { ChargingScreen } from './ChargingScreen';
import { FormDate, chosenDayField } from './FormDate';
import { gridAddress } from './links';
import { PaidIntoField, paidIntoValue, usePaidInto } from './PaidIntoField';
import { INTERVAL_LABELS } from './wording';

const termsSchema = z.object({
  name: duesPlanInput.shape.name,
  every: duesPlanInput.shape.every,
  startsOn: chosenDayField,
});

function TermsFields() {
  const { control } = useFormContext<z.input<typeof termsSchema>>();
  return (
    <>
      <FormInput control={control} name="name" label={t('Name')} />
      <Controller
        control={control}
        name="every"
        render={({ field: { value, onChange } }) => (
          <Field label={t('How often')}>
            <Segments label={t('How often')} options={optionsOf(INTERVAL_LABELS)} {...{ value, onChange }} />
          </Field>
        )}
      />
      <FormDate control={control} name="startsOn" label={t('First due on')} />
    </>
  );
}

/** `rates` come from a list that has just been pasted. */
export function NewPlan({ fund, rates }: { fund: ShownFund; rates?: ChargeLine[] }) {
  const sources = useChargeSources(fund.id);
  const people = useCurrentPeople(fund.id);
  const { categoryFor } = usePaidInto(fund.id);
  const rule = typedAmountField(fund.currency, rateAmountField);
  const schema = termsSchema
    .extend({ ...amountValuesSchema.shape, categoryId: paidIntoValue })
    .transform(({ name, every, startsOn, categoryId, ...amounts }, context) => ({
      ...{ name, every, startsOn, endsOn: null },
      categoryId: categoryFor(name, categoryId),
      rates: readAmounts(amounts, rule, context).map((line) => ({ ...line, from: null })),
    }));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...(rates ? amountValuesOf(rates) : oneAmountFor(usualPayers(people, fund.ownerId))),
      name: sources.duesPlans.length > 0 ? '' : t('Dues'),
      every: 'month' as const,
      startsOn: firstDayOf(monthOf(useToday())),
      categoryId: null,
    },
  });
  return (
    <ChargingScreen
      {...{ fund, form, schema }}
      title={t('Set up dues')}
      propose={(body) => ({
        sources: {
          ...sources,
          categoryId: body.categoryId,
          duesPlans: [...sources.duesPlans, { ...body, id: '', rates: groupedLines(body.rates) }],
        },
        send: ({ call }) => call(duesRoutes.add, { params: { id: fund.id }, body }),
      })}
      onDone={() => router.dismissTo(gridAddress(fund.id))}
    >
      <TermsFields />
      <PaidIntoField fund={fund} namedBy="name" />
      <AmountFields {...{ fund, rule }} label={t('Rate')} />
    </ChargingScreen>
  );
}

const editedTermsSchema = termsSchema
  .extend({
    endsOn: z
      .string()
      .transform((day) => day || null)
      .pipe(chosenDayField.nullable()),
  })
  .check(endsAfterStart);

export function EditPlan({ fund, plan }: { fund: ShownFund; plan: FundPlan }) {
  const sources = useChargeSources(fund.id);
  const { id, name, every, startsOn, endsOn } = plan;
  const others = sources.duesPlans.filter((other) => other.id !== id);
  const form = useForm({
    resolver: zodResolver(editedTermsSchema),
    defaultValues: { name, every, startsOn, endsOn: endsOn ?? '' },
  });
  const changedIn = useChangedFields(form);
  return (
    <ChargingScreen
      {...{ fund, form }}
      schema={editedTermsSchema}
      title={t('Edit dues')}
      propose={(terms) => ({
        sources: { ...sources, duesPlans: [...others, { ...plan, ...terms }] },
        send: ({ call }) => call(duesRoutes.edit, { params: { id }, body: changedIn(terms) }),
      })}
      removal={{
        label: t('Delete these dues'),
        question: t('Delete {name}?', { name }),
        sources: { ...sources, duesPlans: others },
        send: ({ call }) => call(duesRoutes.remove, { params: { id } }),
      }}
    >
      <TermsFields />
      <FormDate
        control={form.control}
        name="endsOn"
        label={t('Ends on')}
        hint={t('Nothing is charged after this day. What is owed stays owed.')}
        clearLabel={t('No end')}
      />
    </ChargingScreen>
  );
}
