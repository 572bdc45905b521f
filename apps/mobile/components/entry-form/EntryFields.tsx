import { t, type Entry } from '@fundbook/shared';
import { useWatch } from 'react-hook-form';
import { Chip, FormInput, Inline } from '@/components/ui';
import { AmountField } from './AmountField';
import { BeforeOpeningField } from './BeforeOpeningField';
import { BeneficiaryField } from './BeneficiaryField';
import { CategoryField } from './CategoryField';
import { EntryDateField } from './EntryDateField';
import type { EntryFieldProps } from './field-props';
import { FieldRow } from './FieldRow';
import { putsFirst } from './fund-types';
import { GalleryChip } from './GalleryChip';
import { KindField } from './KindField';
import { BLANK_LINE } from './line-values';
import { LineItemsField, type LineRows } from './LineItemsField';
import { MemberField } from './MemberField';
import { MoreFields, type RareField } from './MoreFields';
import { MoveFields } from './MoveFields';
import { PlaceField } from './PlaceField';
import { CameraButton, ReceiptsField, type FormReceipts } from './ReceiptsField';
import { usePeople } from '@/hooks/data/people';
import { SplitField } from './SplitField';

interface EntryFieldsProps extends EntryFieldProps {
  isNew: boolean;
  recorded: Entry | undefined;
  lines: LineRows;
  receipts: FormReceipts;
  onSave(): void;
}

/** The Entry form's controls, in the order that the fund's type gives them. */
export function EntryFields({ form, fund, isNew, recorded, lines, receipts, onSave }: EntryFieldsProps) {
  const field = { form, fund };
  const { control } = form;
  const [memberId, nature] = useWatch({ control, name: ['memberId', 'nature'] });
  const hasOthers = usePeople(fund.id).some(({ id, aliases }) => ![id, ...aliases].includes(memberId));
  // A fund of one has nobody to ask about, but a group's collections are not its treasurer's.
  const member = (hasOthers || fund.type === 'shared') && <MemberField {...field} />;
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

  const head = (
    <>
      <KindField key={fund.id} {...field} isNew={isNew} />
      <AmountField
        {...field}
        autoFocus={isNew}
        beside={<CameraButton receipts={receipts} />}
        onSubmit={onSave}
      />
      <ReceiptsField fundId={fund.id} receipts={receipts} />
    </>
  );
  const isUnpaid = useWatch({ control, name: 'plan.isUnpaid' });
  const beforeOpening = !isUnpaid && <BeforeOpeningField {...field} recorded={recorded} />;
  const note = <FormInput control={control} name="note" label={t('Note')} multiline />;

  if (nature !== 'ordinary') {
    return (
      <>
        {head}
        {nature === 'move' ? <MoveFields {...field} isNew={isNew} /> : <PlaceField {...field} />}
        <EntryDateField {...field} />
        {beforeOpening}
        {note}
        <Inline>
          <GalleryChip receipts={receipts} />
        </Inline>
      </>
    );
  }
  return (
    <>
      {head}
      <CategoryField {...field} />
      {putsFirst(fund, 'memberId') && member}
      {putsFirst(fund, 'lineItems') && lineItems}
      <BeneficiaryField {...field} />
      <FieldRow>
        <EntryDateField {...field} />
        {!putsFirst(fund, 'memberId') && member}
      </FieldRow>
      <PlaceField {...field} />
      {beforeOpening}
      <SplitField {...field} />
      {note}
      {!putsFirst(fund, 'lineItems') && lineItems}
      <MoreFields form={form} fields={rareFields}>
        <GalleryChip receipts={receipts} />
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
