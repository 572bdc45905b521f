import { accountRoutes, counted, type ProfilePatch } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { storeUser, signOut } from '@/context/session';
import { ACCOUNT_KEY } from '@/lib/sync/queries';
import { useAction } from '@/hooks/screen/actions';

/** Keeps the stored user level with the server's, whose plan and name can change on another device. */
export function useAccountUpdates(): void {
  const { sync } = useAccount();
  const { data } = useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => sync.api.call(accountRoutes.read, {}),
    staleTime: Infinity,
  });
  useEffect(() => {
    if (data) void storeUser(data);
  }, [data]);
}

export function useEditProfile() {
  const { sync } = useAccount();
  return async (patch: ProfilePatch) => {
    const user = await sync.api.call(accountRoutes.edit, { body: patch });
    await sync.client.cancelQueries({ queryKey: ACCOUNT_KEY });
    sync.client.setQueryData(ACCOUNT_KEY, user);
    await storeUser(user);
  };
}

/** Asks first if the device holds changes that the server does not. */
export function useSignOut() {
  const { sync } = useAccount();
  return useAction(async () => {
    const unsent = sync.unsentCount();
    const question = {
      title: `Sign out with ${counted(unsent, 'unsent change')}?`,
      message: 'Unsent changes stay on this device, and are sent the next time this account signs in here.',
      action: 'Sign out',
    };
    if (unsent > 0 && !(await ask(question))) return;
    await signOut();
  });
}
