import { OWN_NAME, distinctNames } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccount } from '@/context/account';

/** A fund's members, then its former members, who have `leftAt`. Kept for offline. */
export function usePeople(fundId: string) {
  return useQuery(useAccount().sync.queries.people(fundId));
}

export type NameOf = (userId: string, otherwise?: string) => string;

/** What to call someone in a fund: "You", or a name that tells namesakes apart. */
export function useNameOf(fundId: string): NameOf {
  const { user } = useAccount();
  const { data } = usePeople(fundId);
  const names = useMemo(() => distinctNames(data ?? []), [data]);
  return useCallback(
    (userId, otherwise = '') => (userId === user.id ? OWN_NAME : (names.get(userId) ?? otherwise)),
    [names, user.id],
  );
}
