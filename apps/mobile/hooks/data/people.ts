import { distinctNames, shownName, t } from '@fundbook/shared';
import { useCallback, useMemo } from 'react';
import { useAccount } from '@/context/account';
import { viewMembers } from '@/lib/sync/parts-view';
import { useFromFund, useSynced } from './fund-view';

/** A fund's members, then its former members, who have `leftAt`. */
export const usePeople = (fundId: string) => useFromFund(fundId, viewMembers);

export type NameOf = (userId: string, otherwise?: string) => string;

/** What to call someone in a fund: "You", or a name that tells namesakes apart. */
export function useNameOf(fundId: string): NameOf {
  const { user, sync } = useAccount();
  const members = useSynced(() => sync.views.of(fundId)?.replica.parts.members);
  const names = useMemo(() => distinctNames(members ?? []), [members]);
  return useCallback(
    (userId, otherwise = '') => (userId === user.id ? t('You') : (names.get(userId) ?? shownName(otherwise))),
    [names, user.id],
  );
}
