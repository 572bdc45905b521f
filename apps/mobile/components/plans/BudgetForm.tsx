import {
  budgetInput,
  budgetPatch,
  budgetRoutes,
  financialYear,
  firstDayOf,
  monthOf,
  t,
  type BudgetPatch,
  type BudgetTerms,
  type Day,
  type FundBudget,
} from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import {
  Button,
  DateField,
  Empty,
  Failure,
  FormInput,
  MoneyInput,
  OfflineNote,
  PickerField,
  Prompt,
  Screen,
  Segments,
  optionsOf,
  typedAmountField,
  typedDecimal,
} from '@/components/ui';
import { ask } from '@/context/questions';
import { useFundCategories } from '@/hooks/data/categories';
import { useFundView } from '@/hooks/data/fund-view';
import { useFundChange } from '@/hooks/data/funds';
import { useHeldEntries } from '@/hooks/data/past-entries';
import { useFundParts } from '@/hooks/data/places';
import { useBudgetProposals } from '@/hooks/data/plans';
import { useAction, useSubmit } from '@/hooks/screen/actions';
import { useAddressState } from '@/hooks/screen/address-state';
import { goBack, useDiscardGuard } from '@/hooks/screen/navigation';
import { useToday } from '@/hooks/screen/today';
import { moneyText, rangeText, shortDayText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { EndDateField } from './EndDateField';
import { EVERY_LABELS, subjectText } from './wording';

const budgetFormSchema = (currency: string) =>
  budgetInput.extend({
    amount: typedAmountField(currency),
    endsOn: z.string().transform((day) => day || null),
  });

/** A project's target counts all that it has ever raised. Anything else starts with this month or year. */
function useUsualStart(fund: ShownFund): (every: BudgetTerms['every']) => Day {
  const today = useToday();
  const years =
    useFundView(fund.id)?.totals.flatMap(({ grain, period }) => (grain === 'year' ? period : [])) ?? [];
  const thisYear = today.slice(0, 4);
  return (every) => {
    if (every === 'once' && fund.type === 'project') return `${[thisYear, ...years].sort()[0]}-01-01`;
    return every === 'year' ? financialYear(today, fund.yearStartMonth).from : firstDayOf(monthOf(today));
  };
}

function Form({ fund, budget, start }: { fund: ShownFund; budget?: FundBudget; start: BudgetPatch }) {
  const { id, currency } = fund;
  const changeFund = useFundChange();
  const query = { today: useToday() };
  const usualStart = useUsualStart(fund);
  const form = useForm({
    resolver: zodResolver(budgetFormSchema(currency)),
    defaultValues: {
      kind: start.kind ?? 'expense',
      categoryId: start.categoryId ?? null,
      name: start.name ?? '',
      amount: start.amount ? typedDecimal(start.amount) : '',
      every: start.every ?? 'month',
      startsOn: start.startsOn ?? usualStart(start.every ?? 'month'),
      endsOn: start.endsOn ?? '',
    },
  });
  const { control, setValue } = form;
  const { errors, isDirty } = form.formState;
  const [kind, categoryId = null, every, startsOn, endsOn] = useWatch({
    control,
    name: ['kind', 'categoryId', 'every', 'startsOn', 'endsOn'],
  });
  const edited = { shouldDirty: true };
  const leave = useDiscardGuard(isDirty);
  const close = () => leave(() => goBack(`/fund/${id}/plans`));

  const { submit, isBusy, failure } = useSubmit(form, async (body) => {
    await changeFund(id, ({ call }) =>
      budget
        ? call(budgetRoutes.edit, { params: { id: budget.id }, query, body })
        : call(budgetRoutes.add, { params: { id }, query, body }),
    );
    close();
  });
  const remove = useAction(async (params: { id: string }) => {
    const title = kind === 'income' ? t('Delete this target?') : t('Delete this budget?');
    if (!(await ask({ title, message: t('No entry changes.'), action: t('Delete'), isDestructive: true })))
      return;
    await changeFund(id, ({ call }) => call(budgetRoutes.remove, { params }));
    close();
  });

  const categories = (useFundCategories(id).data ?? []).filter(
    (one) => one.id === categoryId || [kind, 'both'].includes(one.kind),
  );
  const proposal = useBudgetProposals(id).find((one) => one.kind === kind && one.categoryId === categoryId);
  const first = useHeldEntries(id).findLast(
    (entry) => entry.kind === kind && entry.categoryId === categoryId,
  );

  function chooseEvery(next: BudgetTerms['every']) {
    if (!budget && startsOn === usualStart(every)) setValue('startsOn', usualStart(next));
    setValue('every', next, edited);
  }
  function chooseKind(next: BudgetTerms['kind']) {
    if (next === kind) return;
    if (categories.find((one) => one.id === categoryId)?.kind !== 'both') setValue('categoryId', null);
    if (!budget) chooseEvery(next === 'income' ? 'once' : 'month');
    setValue('kind', next, edited);
  }

  const titles = budget
    ? { expense: t('Edit budget'), income: t('Edit target') }
    : { expense: t('New budget'), income: t('New target') };
  return (
    <Screen
      kind="form"
      title={titles[kind]}
      parent={`/fund/${id}/plans`}
      footer={
        <>
          <Failure message={failure} />
          <Button label={t('Save')} busy={isBusy} needsServer onPress={submit} />
        </>
      }
    >
      <OfflineNote />
      <Segments
        label={t('Kind')}
        options={optionsOf({ expense: t('Spending budget'), income: t('Income target') })}
        value={kind}
        onChange={chooseKind}
      />
      <PickerField
        label={t('Category')}
        options={[
          { value: null, label: subjectText({ kind, categoryId: null }) },
          ...categories.map((one) => ({ value: one.id, label: one.name })),
        ]}
        value={categoryId}
        error={errors.categoryId?.message}
        onChange={(next) => setValue('categoryId', next, edited)}
      />
      <Segments
        label={t('How often')}
        options={optionsOf({ month: EVERY_LABELS.month, year: EVERY_LABELS.year, once: EVERY_LABELS.once })}
        value={every}
        onChange={chooseEvery}
      />
      <MoneyInput
        {...{ control, currency }}
        name="amount"
        label={t('Amount')}
        hint={budget && every !== 'once' ? t('A new amount holds from this period on.') : undefined}
        onSubmitEditing={() => submit()}
      />
      {proposal && every !== 'once' && (
        <Prompt
          message={t('{range} came to {actual}.', {
            range: rangeText(proposal),
            actual: moneyText(proposal.actual, currency),
          })}
          action={t('Use {amount}', { amount: moneyText(proposal[every], currency) })}
          onPress={() => setValue('amount', typedDecimal(proposal[every]), edited)}
        />
      )}
      <FormInput
        control={control}
        name="name"
        label={t('Name')}
        placeholder={t('Optional, such as “Roof appeal”')}
      />
      <DateField
        label={t('Counts from')}
        hint={every === 'once' ? undefined : t('Each period begins on this day.')}
        value={startsOn}
        error={errors.startsOn?.message}
        onChange={(day) => setValue('startsOn', day, edited)}
      />
      {every === 'once' && categoryId && first && first.date < startsOn && (
        <Prompt
          message={t('This category has earlier entries, which will not count.')}
          action={t('Count from {day}', { day: shortDayText(first.date) })}
          onPress={() => setValue('startsOn', first.date, edited)}
        />
      )}
      <EndDateField
        value={endsOn}
        startsOn={startsOn}
        error={errors.endsOn?.message}
        onChange={(day) => setValue('endsOn', day, edited)}
      />
      {budget && (
        <Button
          kind="dangerLink"
          icon="trash"
          label={t('Delete')}
          busy={remove.isBusy}
          needsServer
          onPress={() => remove.run({ id: budget.id })}
        />
      )}
    </Screen>
  );
}

export function NewBudget({ fund }: { fund: ShownFund }) {
  const [start] = useAddressState(budgetPatch);
  return <Form {...{ fund, start }} />;
}

export function EditBudget({ fund }: { fund: ShownFund }) {
  const { budgetId } = useLocalSearchParams<{ budgetId: string }>();
  // Held from the opening, so that the form stays while it slides away after Delete.
  const [budget, setBudget] = useState<FundBudget>();
  const found = useFundParts(fund.id)?.budgets.find(({ id }) => id === budgetId);
  if (found && !budget) setBudget(found);
  if (budget) return <Form {...{ fund, budget }} start={budget} />;
  return (
    <Screen title={t('Edit budget')} parent={`/fund/${fund.id}/plans`}>
      <Empty message={t('This budget was not found.')} />
    </Screen>
  );
}
