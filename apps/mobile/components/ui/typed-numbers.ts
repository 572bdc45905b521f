import {
  amountField,
  currentLanguage,
  inChosenDigits,
  qtyField,
  readTypedNumber,
  readTypedQuantity,
  t,
  type TypedNumber,
} from '@fundbook/shared';
import * as z from 'zod';
import { SEPARATORS } from '@/lib/i18n/locale';

/** A plain decimal as it is typed on this device. */
export const typedDecimal = (decimal: string) =>
  inChosenDigits(decimal.replace('.', currentLanguage().digits === 'arab' ? '٫' : SEPARATORS.decimal));

type Rule = z.ZodType<string, string | number>;

/** Reads a number as people type it, and leaves its range and places to the rule that the server uses. */
function typedNumberField(read: (typed: string) => TypedNumber, rule: Rule) {
  return z
    .string()
    .transform((typed, context): string | number => {
      const number = read(typed);
      if (number.ok) return number.value;
      context.addIssue(typed.trim() ? number.message : t('Required'));
      return z.NEVER;
    })
    .pipe(rule);
}

/** For a form's schema: what a MoneyInput holds, as a plain decimal such as "1250.00". By default it is above 0. */
export const typedAmountField = (currency: string, rule: Rule = amountField) =>
  typedNumberField((typed) => readTypedNumber(typed, SEPARATORS, currency), rule);

export const typedQuantityField = typedNumberField((typed) => readTypedQuantity(typed, SEPARATORS), qtyField);

export type TypedNumberField = ReturnType<typeof typedNumberField>;
