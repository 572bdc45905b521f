// What a fund's past entries, newest first, suggest for its next one.
import { nameKeyOf, type Category, type EntryContent, type EntryKind } from '@fundbook/shared';

/** A change of habit shows after a few entries. */
const RECENT = 10;

export const suitsKind = (category: Category, kind: EntryKind) => [kind, 'both'].includes(category.kind);

/** The most frequent first, and of those the one that comes first. */
function byFrequency(values: string[]): string[] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a).map(([value]) => value);
}

const categoryIdsOf = (entries: EntryContent[]) => entries.flatMap(({ categoryId }) => categoryId ?? []);

/** The categories that suit a kind: those used lately, those used at all, then those made for it. */
export function likeliestCategories(
  categories: Category[],
  entries: EntryContent[],
  kind: EntryKind,
): Category[] {
  const used = byFrequency(categoryIdsOf(entries.filter((entry) => entry.kind === kind))).reverse();
  return categories
    .filter((category) => suitsKind(category, kind))
    .sort(
      (a, b) =>
        used.indexOf(b.id) - used.indexOf(a.id) ||
        b.entryCount - a.entryCount ||
        Number(b.kind === kind) - Number(a.kind === kind),
    );
}

/** Of one beneficiary's entries. */
export const usualCategoryId = (entries: EntryContent[]): string | undefined =>
  byFrequency(categoryIdsOf(entries).slice(0, RECENT))[0];

/** The place that a category's money usually goes through, and whose it usually is. */
export function categoryHabit(entries: EntryContent[], kind: EntryKind, categoryId: string | null) {
  const alike = entries
    .filter((entry) => categoryId && entry.categoryId === categoryId && entry.kind === kind)
    .slice(0, RECENT);
  const usual = (name: 'placeId' | 'memberId') => byFrequency(alike.map((entry) => entry[name]))[0];
  return { placeId: usual('placeId'), memberId: usual('memberId') };
}

export function lastPrice(entries: EntryContent[], product: string): string | undefined {
  const lines = entries.flatMap(({ lineItems }) => lineItems);
  return lines.find((line) => nameKeyOf(line.product) === nameKeyOf(product))?.unitPrice;
}
