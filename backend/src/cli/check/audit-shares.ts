import { canBeSplit, personFinder, type EntryContent, type FundPerson } from '@fundbook/shared';

/** What is wrong with an entry's shares, if anything. Their amounts are checked with the totals. */
export function sharesProblemOf(
  { shares, ...entry }: EntryContent,
  people: FundPerson[],
): string | undefined {
  if (shares.length === 0) return undefined;
  if (!canBeSplit(entry)) return 'is split, but is no expense';
  const ids = shares.map(({ personId }) => personId);
  const stranger = ids.find((id) => personFinder(people)(id)?.id !== id);
  if (stranger) return `has a share for ${stranger}, who is none of its people`;
  return new Set(ids).size < ids.length ? 'has two shares for one person' : undefined;
}
