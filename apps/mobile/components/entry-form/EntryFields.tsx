import { t } from '@fundbook/shared';
import { useWatch } from 'react-hook-form';
import { Chip, FormInput } from '@/components/ui';
import { AmountField } from './AmountField';
import { BeneficiaryField } from './BeneficiaryField';
import { CategoryField } from './CategoryField';
import { EntryDateField } from './EntryDateField';
import type { EntryFieldProps } from './field-props';
import { FieldRow } from './FieldRow';
import { putsFirst } from './fund-types';
import { KindField } from './KindField';
import { BLANK_LINE } from './line-values';
import { LineItemsField, type LineRows } from './LineItemsField';
import { MemberField, usePayers } from './MemberField';
import { MoreFields, type RareField } from './MoreFields';
import { CameraButton, ReceiptsField, type FormReceipts } from './ReceiptsField';

interface EntryFieldsProps extends EntryFieldProps {
  isNew: boolean;
  lines: LineRows;
  receipts: FormReceipts;
  onSave(): void;
}

/** The Entry form's controls, in the order that the fund's type gives them. */
export function EntryFields({ form, fund, isNew, lines, receipts, onSave }: EntryFieldsProps) {
  const field = { form, fund };
  const { control } = form;
  const memberId = useWatch({ control, name: 'memberId' });
  // A fund of one has nobody to ask about.
  const member = usePayers(field).some(({ userId }) => userId !== memberId) && <MemberField {...field} />;
  const lineItems = <LineItemsField {...field} lines={lines} />;
  const rareFields: RareField[] = [
    {
      name: 'invoiceNo',
      isUsual: putsFirst(fund, 'invoiceNo'),
      control: (wasAskedFor) => (
        <FormInput
          control={control}
          name="invoiceNo"
          label={t('Invoice number')}
          autoFocus={wasAskedFor}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      ),
    },
  ];

  return (
    <>
      <KindField key={fund.id} {...field} />
      <AmountField
        {...field}
        autoFocus={isNew}
        beside={<CameraButton receipts={receipts} />}
        onSubmit={onSave}
      />
      <ReceiptsField fundId={fund.id} receipts={receipts} />
      <CategoryField {...field} />
      {putsFirst(fund, 'memberId') && member}
      {putsFirst(fund, 'lineItems') && lineItems}
      <BeneficiaryField {...field} />
      <FieldRow>
        <EntryDateField {...field} />
        {!putsFirst(fund, 'memberId') && member}
      </FieldRow>
      <FormInput control={control} name="note" label={t('Note')} multiline />
      {!putsFirst(fund, 'lineItems') && lineItems}
      <MoreFields form={form} fields={rareFields}>
        {receipts.hasRoom && (
          <Chip
            acts
            icon="image"
            label={t('Gallery')}
            disabled={receipts.picker.isBusy}
            onPress={() => receipts.picker.pick('gallery')}
          />
        )}
        {lines.fields.length === 0 && (
          <Chip
            acts
            icon="plus"
            label={t('Line items')}
            aria-label={t('Add line items')}
            onPress={() => lines.append(BLANK_LINE)}
          />
        )}
      </MoreFields>
    </>
  );
}
