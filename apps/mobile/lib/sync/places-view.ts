import {
  personFinder,
  placesWithBalances,
  shownName,
  sumsByKeyWithin,
  t,
  type FundParts,
  type Place,
} from '@fundbook/shared';
import type { FundView } from './overlay';

export function placeNameIn({ places, people }: FundParts, placeId: string, userId: string): string {
  const place = places.find(({ id }) => id === placeId);
  if (place) return place.name;
  const person = personFinder(people)(placeId);
  if (!person) return t('A deleted place');
  return person.userId === userId ? t('My pocket') : t('{name}’s pocket', { name: shownName(person.name) });
}

/** Places, then the pockets that are not zero. */
export function viewPlaces({ replica: { parts }, totals }: FundView): Place[] {
  return placesWithBalances(
    parts.places,
    parts.people,
    sumsByKeyWithin(totals, { dimension: 'place', grain: 'all' }),
  );
}
