import {
  NO_PERSON,
  alphabetical,
  currentLanguage,
  distinctNames,
  namesOfPeople,
  personFinder,
  shownName,
  t,
  type FundPerson,
} from '@fundbook/shared';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { viewMembers } from '@/lib/sync/parts-view';
import { useFromFund, useFundView } from './fund-view';
import { useFundParts } from './places';

/** A fund's members, then its former members, who have `leftAt`. */
export const useMembers = (fundId: string) => useFromFund(fundId, viewMembers);

const NOBODY: FundPerson[] = [];
const listings = new WeakMap<
  FundPerson[],
  { language: unknown; names: Map<string, string>; sorted: FundPerson[] }
>();

/** Many components ask, and a fund can have thousands of people to sort. */
function listingOf(people: FundPerson[]) {
  const language = currentLanguage();
  const earlier = listings.get(people);
  if (earlier?.language === language) return earlier;
  const names = namesOfPeople(people);
  const named = people.map((person) => ({ ...person, name: names.get(person.id) ?? '' }));
  const listing = { language, names, sorted: alphabetical(named, ({ name }) => name) };
  listings.set(people, listing);
  return listing;
}

/** Everyone whose payments a fund records, in order, and with names that tell namesakes apart. */
export const usePeople = (fundId: string): FundPerson[] =>
  listingOf(useFundParts(fundId)?.people ?? NOBODY).sorted;

export const useCurrentPeople = (fundId: string) => usePeople(fundId).filter(({ retired }) => !retired);

export function useIsMember(fundId: string): (person: FundPerson) => boolean {
  const present = new Set(
    useFundParts(fundId)?.members.flatMap(({ userId, leftAt }) => (leftAt ? [] : userId)),
  );
  return ({ userId }) => userId !== null && present.has(userId);
}

export type NameOf = (id: string, otherwise?: string) => string;

/** What to call someone in a fund: "You", or a name that tells namesakes apart. */
export function useNameOf(fundId: string): NameOf {
  const { user } = useAccount();
  const { people = NOBODY, members } = useFundParts(fundId) ?? {};
  return useMemo(() => {
    const [{ names }, accountNames, personOf] = [
      listingOf(people),
      distinctNames(members ?? []),
      personFinder(people),
    ];
    const ownIds = [user.id, personOf(user.id)?.id];
    return (id, otherwise = '') => {
      if (ownIds.includes(id)) return t('You');
      // The member who is "Flat 12" in the books still acts under their own name.
      const accountName = personOf(id)?.id === id ? undefined : accountNames.get(id);
      return accountName ?? names.get(id) ?? shownName(otherwise);
    };
  }, [people, members, user.id]);
}

/** Whose an entry can be: the user, the others, those who have gone but may still pay, and nobody's. */
export function usePersonOptions(fundId: string) {
  const [people, nameOf, isMember] = [usePeople(fundId), useNameOf(fundId), useIsMember(fundId)];
  const own = personFinder(people)(useAccount().user.id);
  const isForGroup = useFundView(fundId)?.fund.type === 'shared';
  const hasGone = (person: FundPerson) =>
    person.retired || (person.id === person.userId && !isMember(person));
  const placeOf = (person: FundPerson) => (person === own ? 0 : hasGone(person) ? 2 : 1);
  const options = [...people]
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((person) => ({
      value: person.id,
      label: nameOf(person.id),
      keywords: person.name,
      ...(hasGone(person) && { detail: person.retired ? t('Retired|a person') : t('Former member') }),
    }));
  return people.length > 1 || isForGroup
    ? [...options, { value: NO_PERSON, label: nameOf(NO_PERSON) }]
    : options;
}
