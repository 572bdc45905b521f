import { amountField, readTypedNumber, t } from '@fundbook/shared';
import * as z from 'zod';
import { SEPARATORS } from '@/lib/i18n/locale';

/** A plain decimal as it is typed on this device. */
export const typedDecimal = (decimal: string) => decimal.replace('.', SEPARATORS.decimal);

/** Reads a number as people type it, and leaves its range and places to the rule that the server uses. */
export function typedNumberField(rule: z.ZodType<string, string | number>, _currency?: string) {
  return z
    .string()
    .transform((typed, context): string | number => {
      const number = readTypedNumber(typed, SEPARATORS);
      if (number.ok) return number.value;
      context.addIssue(typed.trim() ? number.message : t('Required'));
      return z.NEVER;
    })
    .pipe(rule);
}

/** For a form's schema: what a MoneyInput holds, as an amount above 0 such as "1250.00". */
export const typedAmountField = (currency: string) => typedNumberField(amountField, currency);

export type TypedNumberField = ReturnType<typeof typedNumberField>;
