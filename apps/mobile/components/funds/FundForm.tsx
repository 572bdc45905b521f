import { ARCHIVED_DENIAL, FUND_TYPES, fundInput, fundRoutes, may } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  Chips,
  CurrencyField,
  Failure,
  Field,
  FormInput,
  OfflineNote,
  Screen,
} from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { useAccount } from '@/context/account';
import { useSubmit } from '@/hooks/screen/actions';
import { useFundChange } from '@/hooks/data/funds';
import { useDiscardGuard } from '@/hooks/screen/navigation';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { FundLifecycle } from './FundLifecycle';

const TYPE_OPTIONS = FUND_TYPES.map((value) => ({ value, ...FUND_TYPE_LOOKS[value] }));

/** Creates a fund, or edits the one given. */
export function FundForm({ fund }: { fund?: ShownFund }) {
  const { user } = useAccount();
  const changeFund = useFundChange();
  const form = useForm({
    resolver: zodResolver(fundInput),
    defaultValues: {
      name: fund?.name ?? '',
      type: fund?.type ?? 'personal',
      currency: fund?.currency ?? user.defaultCurrency,
      description: fund?.description ?? '',
    },
  });
  const { control } = form;
  const leave = useDiscardGuard(form.formState.isDirty);
  const { submit, isBusy, failure } = useSubmit(form, async (body) => {
    const saved = await changeFund(
      ({ id }: { id: string }) => id,
      ({ call }) =>
        fund ? call(fundRoutes.edit, { params: { id: fund.id }, body }) : call(fundRoutes.create, { body }),
    );
    leave(() => router.dismissTo(`/fund/${saved.id}`));
  });
  const isEditable = !fund || may('editFund', fund);

  return (
    <Screen
      kind="form"
      title={fund ? 'Edit fund' : 'New fund'}
      footer={isEditable && <Button label="Save" busy={isBusy} needsServer onPress={submit} />}
    >
      <OfflineNote />
      <Failure message={failure} />
      {isEditable ? (
        <>
          <FormInput
            control={control}
            name="name"
            label="Name"
            autoFocus={!fund}
            onSubmitEditing={() => submit()}
          />
          <Field label="Type">
            <Controller
              control={control}
              name="type"
              render={({ field: { value, onChange } }) => (
                <Chips label="Type" options={TYPE_OPTIONS} {...{ value, onChange }} />
              )}
            />
          </Field>
          <Controller
            control={control}
            name="currency"
            render={({ field: { value, onChange }, fieldState }) => (
              <CurrencyField
                {...{ value, onChange }}
                disabled={fund?.currencyFixed}
                error={fieldState.error?.message}
                hint={
                  fund?.currencyFixed
                    ? 'Fixed, because this fund has had entries.'
                    : 'It cannot change after the first entry.'
                }
              />
            )}
          />
          <FormInput
            control={control}
            name="description"
            label="Description"
            placeholder="Optional"
            multiline
          />
        </>
      ) : (
        <Banner tone="warning" icon="archive" message={ARCHIVED_DENIAL.message} />
      )}
      {fund && <FundLifecycle fund={fund} leave={leave} />}
    </Screen>
  );
}
