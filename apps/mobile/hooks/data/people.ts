import { namesOfPeople, personFinder, shownName, t } from '@fundbook/shared';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { viewMembers } from '@/lib/sync/parts-view';
import { useFromFund, useSynced } from './fund-view';

/** A fund's members, then its former members, who have `leftAt`. */
export const usePeople = (fundId: string) => useFromFund(fundId, viewMembers);

export type NameOf = (id: string, otherwise?: string) => string;

/** What to call someone in a fund: "You", or a name that tells namesakes apart. */
export function useNameOf(fundId: string): NameOf {
  const { user, sync } = useAccount();
  const people = useSynced(() => sync.views.of(fundId)?.replica.parts.people);
  return useMemo(() => {
    const names = namesOfPeople(people ?? []);
    const ownIds = [user.id, people && personFinder(people)(user.id)?.id];
    return (id, otherwise = '') => (ownIds.includes(id) ? t('You') : (names.get(id) ?? shownName(otherwise)));
  }, [people, user.id]);
}
