import type { ProfilePatch } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/context/account';
import { noteUser } from '@/context/session';
import { ACCOUNT_KEY } from '@/lib/sync/queries';

/** Keeps the stored user level with the server's, whose plan and name can change on another device. */
export function useAccountUpdates(): void {
  const { sync } = useAccount();
  const { data } = useQuery({ queryKey: ACCOUNT_KEY, queryFn: sync.api.account.read, staleTime: Infinity });
  useEffect(() => {
    if (data) void noteUser(data);
  }, [data]);
}

export function useEditProfile() {
  const { sync } = useAccount();
  return async (patch: ProfilePatch) => {
    const user = await sync.api.account.edit(patch);
    await sync.client.cancelQueries({ queryKey: ACCOUNT_KEY });
    sync.client.setQueryData(ACCOUNT_KEY, user);
    await noteUser(user);
  };
}
