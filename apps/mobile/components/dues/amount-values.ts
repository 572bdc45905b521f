import { t, type ChargeLine, type FundPerson } from '@fundbook/shared';
import * as z from 'zod';
import { typedDecimal, type TypedNumberField } from '@/components/ui';

/** The part of a form that says who pays how much, as typed. */
export const amountValuesSchema = z.object({
  isEach: z.boolean(),
  /** One amount, for these people. */
  amount: z.string(),
  personIds: z.array(z.string()),
  /** Or one for each person, by id. */
  amounts: z.record(z.string(), z.string().optional()),
});
export type AmountValues = z.infer<typeof amountValuesSchema>;

export const oneAmountFor = (personIds: string[]): AmountValues => ({
  isEach: false,
  amount: '',
  personIds,
  amounts: {},
});

export function amountValuesOf(lines: ChargeLine[]): AmountValues {
  const isEach = new Set(lines.map(({ amount }) => amount)).size > 1;
  return {
    isEach,
    amount: isEach ? '' : typedDecimal(lines[0]?.amount ?? ''),
    personIds: lines.map(({ personId }) => personId),
    amounts: Object.fromEntries(lines.map(({ personId, amount }) => [personId, typedDecimal(amount)])),
  };
}

/** Everyone, but for an owner who keeps the books of people without accounts: they are on that list already. */
export function usualPayers(people: FundPerson[], ownerId: string): string[] {
  const current = people.filter(({ retired }) => !retired);
  const keepsList = current.some(({ userId }) => !userId);
  return current.flatMap(({ id }) => (keepsList && id === ownerId ? [] : id));
}

/** For a schema's transform: the lines that were typed, with each mistake reported at its field. */
export function readAmounts(
  values: AmountValues,
  rule: TypedNumberField,
  context: z.RefinementCtx,
): ChargeLine[] {
  const report = (path: string[], message: string) => context.addIssue({ code: 'custom', path, message });
  function read(typed: string, ...path: string[]): string {
    const { data = '0.00', error } = rule.safeParse(typed);
    if (error) report(path, error.issues[0]?.message ?? '');
    return data;
  }
  if (!values.isEach) {
    const amount = read(values.amount, 'amount');
    if (values.personIds.length === 0) report(['personIds'], t('Choose at least one person'));
    return values.personIds.map((personId) => ({ personId, amount }));
  }
  const lines = Object.entries(values.amounts).flatMap(([personId, typed]) =>
    typed?.trim() ? { personId, amount: read(typed, 'amounts', personId) } : [],
  );
  if (lines.length === 0) report(['personIds'], t('Enter an amount for at least one person'));
  return lines;
}
