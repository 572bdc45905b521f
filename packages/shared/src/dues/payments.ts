import { inEveryLanguage, nameKeyOf } from '../folding';
import { t } from '../language';
import type { Hundredths } from '../money';
import { postingsOf, readPaymentKey, type CountedEntry } from '../postings';
import type { Sums } from '../tally';

type Marked = { id: string; paysDues: boolean }[];

export const duesCategoryIds = (categories: Marked): string[] =>
  categories.flatMap(({ id, paysDues }) => (paysDues ? id : []));

export const isNamedDues = ({ name }: { name: string }): boolean =>
  inEveryLanguage(() => t('Dues'))
    .map(nameKeyOf)
    .includes(nameKeyOf(name));

/** Whether an entry counts against its person's charges. */
export function isPayment(entry: CountedEntry, categoryIds: string[]): boolean {
  return (
    categoryIds.includes(entry.categoryId ?? '') &&
    postingsOf(entry).some(({ dimension }) => dimension === 'payment')
  );
}

/** What each person has paid, from the sums of the `payment` totals by key. */
export function paidByPerson(sums: Map<string, Sums>, categoryIds: string[]): Map<string, Hundredths> {
  const paid = new Map<string, Hundredths>();
  for (const [key, { income }] of sums) {
    const { categoryId, personId } = readPaymentKey(key);
    if (income && categoryIds.includes(categoryId)) paid.set(personId, (paid.get(personId) ?? 0n) + income);
  }
  return paid;
}
