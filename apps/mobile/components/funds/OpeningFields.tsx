import { dayField, t, type Day, type OpeningInput } from '@fundbook/shared';
import { useController, useWatch, type Control, type Path } from 'react-hook-form';
import * as z from 'zod';
import { BalanceInput, DateField, typedBalanceField } from '@/components/ui';

export interface OpeningValues {
  openingAmount: string;
  openingDate: Day;
}

export const OPENING_SHAPE = { openingAmount: z.string(), openingDate: z.string() };

/** For a form's schema. No amount means no starting balance. */
export function readOpening(
  values: OpeningValues,
  currency: string,
  context: z.RefinementCtx,
): OpeningInput | null {
  if (!values.openingAmount.trim()) return null;
  function read(name: keyof OpeningValues, rule: z.ZodType<string>): string {
    const { data = '', error } = rule.safeParse(values[name]);
    for (const { message } of error?.issues ?? [])
      context.addIssue({ code: 'custom', path: [name], message });
    return data;
  }
  return { amount: read('openingAmount', typedBalanceField(currency)), date: read('openingDate', dayField) };
}

interface OpeningFieldsProps<Values extends OpeningValues, Output> {
  control: Control<Values, unknown, Output>;
  names: { amount: Path<Values>; date: Path<Values> };
  currency: string;
}

export const OPENING_NAMES = { amount: 'openingAmount', date: 'openingDate' } as const;

/** The starting balance of a new fund or place. Its date shows once there is an amount. */
export function OpeningFields<Values extends OpeningValues, Output>({
  control,
  names,
  currency,
}: OpeningFieldsProps<Values, Output>) {
  const amount: string = useWatch({ control, name: names.amount });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: names.date });
  return (
    <>
      <BalanceInput
        {...{ control, currency }}
        name={names.amount}
        label={t('Starting balance')}
        placeholder={t('Optional')}
        hint={t('The money that is already there. It is not counted as income.')}
      />
      {amount.trim() !== '' && (
        <DateField label={t('At the start of')} error={error?.message} {...{ value, onChange }} />
      )}
    </>
  );
}
