import { LIMITS, isolated } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  Column,
  DateField,
  Failure,
  FormInput,
  Inline,
  Screen,
  Segments,
  optionsOf,
} from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { toast } from '@/context/toasts';
import { useSubmit } from '@/hooks/screen/actions';
import { useFundCategories } from '@/hooks/data/categories';
import { useDiscardGuard } from '@/hooks/screen/navigation';
import { usePeople } from '@/hooks/data/people';
import { usePhotoPicker } from '@/hooks/screen/photos';
import type { ReceiptSource } from '@/hooks/data/receipts';
import { entryFormSchema, formValuesOf, type EntryFormValues } from './form-values';
import { signedAmount } from '@/components/entry-facts/wording';
import { moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import type { ReceiptEdits } from '@/lib/sync/outbox';
import type { NamedContent } from '@/lib/sync/writes';
import { AmountField } from './AmountField';
import { BeneficiaryField } from './BeneficiaryField';
import { CategoryField } from './CategoryField';
import { LineItemsField } from './LineItemsField';
import { MemberField } from './MemberField';
import { ReceiptsField, receiptsAfter } from './ReceiptsField';

interface EntryFormProps {
  fund: ShownFund;
  start: EntryFormValues;
  /** The entry's receipts so far. Left out for a new entry. */
  existingReceipts?: ReceiptSource[];
  /** Why the user can no longer save. */
  lostBecause: string | undefined;
  /** Shows the choice of fund. Call `onSwitch` when it changes. */
  fundChoice?(onSwitch: () => void): ReactNode;
  save(content: NamedContent, receipts: ReceiptEdits): Promise<unknown>;
}

export function EntryForm({ fund, start, existingReceipts, lostBecause, fundChoice, save }: EntryFormProps) {
  const { user } = useAccount();
  const isNew = !existingReceipts;
  const categories = useFundCategories(fund.id).data ?? [];
  const people = usePeople(fund.id).data ?? [];
  const form = useForm({ resolver: zodResolver(entryFormSchema), defaultValues: start });
  const { control } = form;
  const leave = useDiscardGuard(form.formState.isDirty);
  const isClosing = useRef(false);

  const receipts = useController({ control, name: 'receipts' }).field;
  const shownReceipts = receiptsAfter(existingReceipts ?? [], receipts.value);
  const picker = usePhotoPicker(LIMITS.receipts - shownReceipts.length, (uris) => {
    const edits = form.getValues('receipts');
    receipts.onChange({ ...edits, added: [...edits.added, ...uris] });
  });

  const { submit, failure } = useSubmit(form, async ({ content, receipts }, andAnother?: boolean) => {
    // A second tap can land while the form is still sliding away.
    if (isClosing.current) return;
    const categoryName = categories.find(({ id }) => id === content.categoryId)?.name ?? null;
    const memberName =
      people.find(({ userId }) => userId === content.memberId)?.displayName ?? user.displayName ?? '';
    await save({ ...content, categoryName, memberName }, receipts);
    if (!andAnother) {
      isClosing.current = true;
      return leave(() => router.dismissTo(`/fund/${fund.id}`));
    }
    const whose =
      people.length > 1 ? ` for ${content.memberId === user.id ? 'you' : isolated(memberName)}` : '';
    toast(`Saved ${moneyText(signedAmount(content), fund.currency, { signed: true })}${whose}`);
    const { kind, date, categoryId } = content;
    form.reset(formValuesOf({ kind, date, categoryId, memberId: user.id }), { keepFieldsRef: true });
    form.setFocus('amount');
  });

  /** A chosen category that does not suit the new kind would otherwise stay unnoticed. */
  function dropUnsuitedCategory(kind: string) {
    const chosen = categories.find(({ id }) => id === form.getValues('categoryId'));
    if (chosen && chosen.kind !== 'both' && chosen.kind !== kind) form.setValue('categoryId', null);
  }

  function forgetFundsOwnChoices() {
    form.setValue('categoryId', null);
    form.setValue('memberId', user.id);
  }

  // Side by side where there is room for a whole date.
  const half = { minWidth: Math.min(160 * useWindowDimensions().fontScale, 280) };
  const cannotSave = Boolean(lostBecause) || picker.isBusy;
  const footer = (
    <>
      <Failure message={lostBecause ?? failure} />
      <Inline gap="gutter" wrap>
        {isNew && (
          <Button
            kind="link"
            label="Save and add another"
            disabled={cannotSave}
            onPress={() => submit(true)}
          />
        )}
        <Button label="Save" disabled={cannotSave} onPress={() => submit()} style={{ flexGrow: 1 }} />
      </Inline>
    </>
  );

  return (
    <Screen
      kind="form"
      title={isNew ? 'New entry' : 'Edit entry'}
      parent={`/fund/${fund.id}`}
      actions={fundChoice?.(forgetFundsOwnChoices)}
      footer={footer}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Segments
            label="Kind"
            options={optionsOf(KIND_LABELS)}
            value={field.value}
            onChange={(kind) => {
              field.onChange(kind);
              dropUnsuitedCategory(kind);
            }}
          />
        )}
      />
      <AmountField
        control={control}
        currency={fund.currency}
        autoFocus={isNew}
        onSubmit={() => cannotSave || submit()}
      />
      <CategoryField control={control} fundId={fund.id} />
      <MemberField control={control} fundId={fund.id} />
      <BeneficiaryField control={control} fundId={fund.id} />
      <Inline wrap align="flex-start" style={{ rowGap: SPACE.cards }}>
        <Column grow style={half}>
          <Controller
            control={control}
            name="date"
            render={({ field: { value, onChange }, fieldState }) => (
              <DateField label="Date" error={fieldState.error?.message} {...{ value, onChange }} />
            )}
          />
        </Column>
        <Column grow style={half}>
          <FormInput
            control={control}
            name="invoiceNo"
            label="Invoice number"
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
          />
        </Column>
      </Inline>
      <FormInput control={control} name="note" label="Note" multiline />
      <LineItemsField control={control} currency={fund.currency} />
      <ReceiptsField
        fundId={fund.id}
        shown={shownReceipts}
        picker={picker}
        edits={receipts.value}
        onChange={receipts.onChange}
      />
    </Screen>
  );
}
