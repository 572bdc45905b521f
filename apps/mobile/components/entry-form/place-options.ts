import { alphabetical, personFinder, type FundParts } from '@fundbook/shared';

/** The places and pockets that an entry can be put in: those in use, and any that it is in already. */
export function placeIdsOf(
  { places, people }: FundParts,
  userId: string,
  kept: (string | undefined)[],
): string[] {
  const isOffered = ({ id, retired }: { id: string; retired: boolean }) => !retired || kept.includes(id);
  const own = personFinder(people)(userId);
  const others = alphabetical(
    people.filter((person) => person !== own),
    ({ name }) => name,
  );
  const pockets = [...(own ? [own] : []), ...others].filter(isOffered);
  return [
    ...places.filter(isOffered),
    ...pockets.filter(({ id }) => pockets.length > 1 || kept.includes(id)),
  ].map(({ id }) => id);
}
