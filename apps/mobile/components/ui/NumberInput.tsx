import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormInput, type FormInputProps } from './Field';
import { Text } from './Text';
import { typedAmountField, typedDecimal, type TypedNumberField } from './typed-numbers';

/** "0" and "1 2" are no mistakes while they can still become "0.5" and "1 250". */
const isUnfinished = (text: string, rule: TypedNumberField) =>
  ['1', '11'].some((digits) => rule.safeParse(text + digits).success);

/** A form's field for a number. What `rule` refuses is marked as it is typed, before any Save. */
export function NumberInput<Values extends FieldValues, Output>({
  rule,
  onFocus,
  onBlur,
  style,
  ...props
}: FormInputProps<Values, Output> & { rule: TypedNumberField }) {
  const text: string = useWatch({ control: props.control, name: props.name }) ?? '';
  const [isTyping, setIsTyping] = useState(false);
  const isJudged = text.trim() !== '' && !(isTyping && isUnfinished(text, rule));
  return (
    <FormInput
      inputMode="decimal"
      autoComplete="off"
      {...props}
      error={isJudged ? rule.safeParse(text).error?.issues[0]?.message : undefined}
      onFocus={(event) => {
        setIsTyping(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsTyping(false);
        onBlur?.(event);
      }}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
    />
  );
}

export function CurrencyCode({ currency }: { currency: string }) {
  return (
    <Text variant="label" tone="secondary" maxFontSizeMultiplier={1.2}>
      {currency}
    </Text>
  );
}

/** A form's field for an amount. Give the form's schema `typedAmountField`, or the same `rule` as here. */
export function MoneyInput<Values extends FieldValues, Output>({
  currency,
  rule = typedAmountField(currency),
  ...props
}: FormInputProps<Values, Output> & { currency: string; rule?: TypedNumberField }) {
  return (
    <NumberInput
      placeholder={typedDecimal('0.00')}
      end={<CurrencyCode currency={currency} />}
      rule={rule}
      {...props}
    />
  );
}
