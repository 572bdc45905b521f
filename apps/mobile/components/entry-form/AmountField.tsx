import { useController, useWatch } from 'react-hook-form';
import { Input, Text } from '@/components/ui';
import { TYPE } from '@/constants/theme';
import { amountFromLines } from './form-values';
import { typedDecimal } from '@/components/entry-facts/wording';
import type { EntryControl } from './control';

/** As many as fit the narrowest phone in large type. */
const LARGE_DIGITS = 12;

interface AmountFieldProps {
  control: EntryControl;
  currency: string;
  autoFocus: boolean;
  onSubmit(): void;
}

export function AmountField({ control, currency, autoFocus, onSubmit }: AmountFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'amount' });
  const computed = amountFromLines(useWatch({ control, name: 'lineItems' }));
  const text = computed === null ? value : typedDecimal(computed);
  return (
    <Input
      ref={ref}
      label="Amount"
      autoFocus={autoFocus}
      inputMode="decimal"
      autoComplete="off"
      placeholder={typedDecimal('0.00')}
      readOnly={computed !== null}
      value={text}
      hint={computed === null ? undefined : 'Worked out from the line items'}
      error={error?.message}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      style={[text.length > LARGE_DIGITS ? TYPE.sheetTitle : TYPE.hero, { fontVariant: ['tabular-nums'] }]}
      end={
        <Text variant="label" tone="secondary" maxFontSizeMultiplier={1.2}>
          {currency}
        </Text>
      }
    />
  );
}
