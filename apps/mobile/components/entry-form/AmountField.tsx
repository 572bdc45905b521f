import { t, toAmount } from '@fundbook/shared';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { CurrencyCode, Input, MoneyInput, typedDecimal } from '@/components/ui';
import { TYPE } from '@/constants/theme';
import { useTextScale } from '@/lib/platform/text-size';
import type { EntryFieldProps } from './field-props';
import { isFilled, typedLinesTotal } from './line-values';

/** As many as fit the narrowest phone in large type. */
const LARGE_DIGITS = 9;
export const AMOUNT_HEIGHT = 56;

const lookOf = (text: string, textScale: number) => [
  text.length * textScale > LARGE_DIGITS ? TYPE.sheetTitle : TYPE.hero,
  { minHeight: AMOUNT_HEIGHT },
];

interface AmountFieldProps extends EntryFieldProps {
  autoFocus: boolean;
  beside: ReactNode;
  onSubmit(): void;
}

export function AmountField({
  form: { control },
  fund: { currency },
  autoFocus,
  beside,
  onSubmit,
}: AmountFieldProps) {
  const [amount, lines] = useWatch({ control, name: ['amount', 'lineItems'] });
  const { errors } = useFormState({ control, name: 'amount' });
  const [hadLines, setHadLines] = useState(false);
  const textScale = useTextScale();

  if (lines.some(isFilled)) {
    if (!hadLines) setHadLines(true);
    const total = typedLinesTotal(lines, currency);
    const text = total === null ? '' : typedDecimal(toAmount(total));
    return (
      <Input
        readOnly
        label={t('Amount')}
        value={text}
        hint={t('Worked out from the line items')}
        error={errors.amount?.message}
        style={lookOf(text, textScale)}
        end={<CurrencyCode currency={currency} />}
        beside={beside}
      />
    );
  }
  return (
    <MoneyInput
      {...{ control, currency, beside }}
      name="amount"
      label={t('Amount')}
      // Not when it returns because the only line was emptied.
      autoFocus={autoFocus && !hadLines}
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      style={lookOf(amount, textScale)}
    />
  );
}
