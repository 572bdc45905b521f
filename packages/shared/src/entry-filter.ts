import { isInRange } from './dates';
import { holdsWords, nameKeyOf, searchWords, searchableFields } from './folding';
import { postingsOf, type CountedEntry } from './postings';
import { NO_CATEGORY, type EntryContent, type EntryFilter, type Nature } from './schemas/entry';
import type { Dimension } from './schemas/total';

export function entrySearchText(entry: EntryContent): string {
  const products = entry.lineItems.map((line) => line.product);
  return searchableFields([entry.beneficiary, entry.note, entry.invoiceNo, ...products, entry.amount]);
}

export interface TotalKey {
  dimension: Exclude<Dimension, 'payment' | 'quantity' | 'millions'>;
  key: string;
}

/** The totals that an entry must count in to pass the filter. */
export function keysOfFilter(filter: EntryFilter): TotalKey[] {
  const named = (name?: string, isWithout?: boolean) => (isWithout ? '' : name ? nameKeyOf(name) : undefined);
  const keys: [TotalKey['dimension'], string | undefined][] = [
    ['category', filter.categoryId === NO_CATEGORY ? '' : filter.categoryId],
    ['member', filter.memberId],
    ['share', filter.sharedBy],
    ['place', filter.placeId],
    ['beneficiary', named(filter.beneficiary, filter.withoutBeneficiary)],
    ['product', named(filter.product, filter.withoutProduct)],
  ];
  return keys.flatMap(([dimension, key]) => (key === undefined ? [] : { dimension, key }));
}

/** Starting balances and moves have a place and a date. They are not income or expense, and in no other group. */
export function naturesOfFilter(filter: EntryFilter): Nature[] {
  const isGrouped = keysOfFilter(filter).some(({ dimension }) => dimension !== 'place');
  if (filter.nature) return isGrouped && filter.nature !== 'ordinary' ? [] : [filter.nature];
  return isGrouped || filter.kind ? ['ordinary'] : ['ordinary', 'opening', 'move'];
}

export const isUnfiltered = (filter: EntryFilter): boolean => !Object.values(filter).some(Boolean);

/** The test of a filter. The server has its twin in SQL. */
export function matcherOf(filter: EntryFilter): (entry: CountedEntry) => boolean {
  const wanted = keysOfFilter(filter);
  const natures = naturesOfFilter(filter);
  const words = searchWords(filter.q ?? '');
  function countsInWanted(entry: CountedEntry): boolean {
    const postings = postingsOf({ ...entry, deleted: false });
    return wanted.every(({ dimension, key }) =>
      postings.some((posting) => posting.dimension === dimension && posting.key === key),
    );
  }
  return (entry) =>
    Boolean(entry.deleted) === Boolean(filter.deleted) &&
    (!filter.kind || entry.kind === filter.kind) &&
    natures.includes(entry.nature) &&
    !(filter.unreconciled && entry.reconciliationId) &&
    isInRange(entry.date, filter) &&
    (wanted.length === 0 || countsInWanted(entry)) &&
    (words.length === 0 || holdsWords(entrySearchText(entry), words));
}
