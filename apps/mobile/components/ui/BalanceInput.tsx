import { balanceField, t } from '@fundbook/shared';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from './Choices';
import type { FormInputProps } from './Field';
import { MoneyInput } from './NumberInput';
import { typedAmountField } from './typed-numbers';

const MINUS = /^\s*[-−]/;

/** For a form's schema: what a BalanceInput holds, which may be zero or negative. */
export const typedBalanceField = (currency: string) => typedAmountField(currency, balanceField);

/** A form's field for a balance. It has a button for the minus, which a phone's number pad lacks. */
export function BalanceInput<Values extends FieldValues, Output>(
  props: FormInputProps<Values, Output> & { currency: string },
) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const text: string = value ?? '';
  const isNegative = MINUS.test(text);
  return (
    <MoneyInput
      {...props}
      rule={typedBalanceField(props.currency)}
      beside={
        text !== '' && (
          <Chip
            role="checkbox"
            aria-checked={isNegative}
            chosen={isNegative}
            label={t('Overdrawn')}
            onPress={() => onChange(isNegative ? text.replace(MINUS, '') : `-${text}`)}
          />
        )
      }
    />
  );
}
