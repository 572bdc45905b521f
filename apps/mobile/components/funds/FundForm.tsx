import {
  ARCHIVED_DENIAL,
  FUND_TYPES,
  fundInput,
  fundRoutes,
  fundSchema,
  labels,
  may,
  msg,
  t,
  type Fund,
  type FundStatus,
  type FundType,
} from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { Controller, useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  Button,
  Chips,
  CurrencyField,
  DraftNote,
  Failure,
  Field,
  FormInput,
  FormKeys,
  OfflineNote,
  Screen,
} from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { useAccount } from '@/context/account';
import { absorbSecondTap } from '@/context/tap-shield';
import { useDraft } from '@/hooks/data/drafts';
import { useFundChange } from '@/hooks/data/funds';
import { useSubmit } from '@/hooks/screen/actions';
import { useChangedFields } from '@/hooks/screen/changed-fields';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { FundLifecycle } from './FundLifecycle';
import { OPENING_NAMES, OPENING_SHAPE, OpeningFields, readOpening } from './OpeningFields';
import { YearStartField } from './YearStartField';

const TYPE_HINTS = labels<FundType>({
  personal: msg('Your own money, with the shortest entry form.'),
  household: msg('A home’s money. Entries ask whose payment it was.'),
  business: msg('Entries start with line items and an invoice number.'),
  project: msg('Money for one goal. Entries start with an invoice number.'),
  shared: msg('A group’s money. Entries ask whose payment it was.'),
});

const draftShape = fundSchema
  .pick({ name: true, type: true, currency: true, description: true, yearStartMonth: true })
  .extend(OPENING_SHAPE);

const fundFormSchema = fundInput
  .extend(OPENING_SHAPE)
  .transform(({ openingAmount, openingDate, ...fund }, context) => ({
    ...fund,
    opening: readOpening({ openingAmount, openingDate }, fund.currency, context),
  }));

/** Creates a fund, or edits the one given. */
export function FundForm({ fund }: { fund?: ShownFund }) {
  const { user } = useAccount();
  const api = useCarefulApi();
  const changeFund = useFundChange();
  const form = useForm({
    resolver: zodResolver(fundFormSchema),
    defaultValues: {
      name: fund?.name ?? '',
      type: fund?.type ?? 'personal',
      currency: fund?.currency ?? user.defaultCurrency,
      description: fund?.description ?? '',
      yearStartMonth: fund?.yearStartMonth ?? 1,
      openingAmount: '',
      openingDate: useToday(),
    },
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const changedIn = useChangedFields(form);
  const draft = useDraft(form, { shape: draftShape });

  const { submit, isBusy, failure } = useSubmit(form, async (values, status?: FundStatus) => {
    const saved = await changeFund(
      ({ id }: Fund) => id,
      () =>
        fund
          ? api.call(fundRoutes.edit, { params: { id: fund.id }, body: { ...changedIn(values), status } })
          : api.call(fundRoutes.create, { body: values }),
    );
    absorbSecondTap();
    draft.leave(() => router.dismissTo(`/fund/${saved.id}`));
  });
  const isEditable = !fund || may('editFund', fund);

  return (
    <FormKeys onSave={submit}>
      <Screen
        kind="form"
        title={fund ? t('Edit fund') : t('New fund')}
        footer={isEditable && <Button label={t('Save')} busy={isBusy} needsServer onPress={submit} />}
      >
        <OfflineNote />
        <DraftNote draft={draft} />
        <Failure message={failure} />
        {isEditable ? (
          <>
            <FormInput
              control={control}
              name="name"
              label={t('Name')}
              autoFocus={!fund}
              onSubmitEditing={() => submit()}
            />
            <Controller
              control={control}
              name="type"
              render={({ field: { value, onChange } }) => (
                <Field label={t('Type')} hint={TYPE_HINTS[value]}>
                  <Chips
                    label={t('Type')}
                    options={FUND_TYPES.map((type) => ({ value: type, ...FUND_TYPE_LOOKS[type] }))}
                    {...{ value, onChange }}
                  />
                </Field>
              )}
            />
            <Controller
              control={control}
              name="currency"
              render={({ field: { value, onChange }, fieldState }) => (
                <CurrencyField
                  {...{ value, onChange }}
                  disabled={fund?.currencyFixed && value === fund.currency}
                  error={fieldState.error?.message}
                  hint={
                    fund?.currencyFixed
                      ? t('Fixed, because this fund has had entries.')
                      : t('It cannot change after the first entry.')
                  }
                />
              )}
            />
            {fund && (
              <Controller
                control={control}
                name="yearStartMonth"
                render={({ field: { value = 1, onChange } }) => <YearStartField {...{ value, onChange }} />}
              />
            )}
            {!fund && <OpeningFields {...{ control, currency }} names={OPENING_NAMES} />}
            <FormInput
              control={control}
              name="description"
              label={t('Description')}
              placeholder={t('Optional')}
              multiline
            />
          </>
        ) : (
          <Banner tone="warning" icon="archive" message={ARCHIVED_DENIAL.message} />
        )}
        {fund && (
          <FundLifecycle
            fund={fund}
            isSaving={isBusy}
            saveAndArchive={() => submit('archived')}
            leave={draft.leave}
          />
        )}
      </Screen>
    </FormKeys>
  );
}
