import type { FundbookApi } from '@fundbook/api-client';
import { accountRoutes, t, type User } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { storeUser, signOut } from '@/context/session';
import { ACCOUNT_KEY } from '@/lib/sync/queries';
import { useAction } from '@/hooks/screen/actions';
import { useCarefulApi } from '@/hooks/screen/careful-api';

async function offerNewRecoveryCode(): Promise<void> {
  const wantsOne = await ask({
    title: t('Make a recovery code'),
    message: t(
      'You never confirmed that you saved your latest one. Without it, a forgotten password locks you out for good.',
    ),
    action: t('Make a new code'),
    cancel: t('Remind me next time'),
  });
  if (wantsOne) router.push('/account/recovery-code');
}

/** Keeps the stored user level with the server's, whose plan and name can change on another device. */
export function useAccountUpdates(): void {
  const { sync } = useAccount();
  const { data } = useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => sync.api.call(accountRoutes.read, {}),
    staleTime: Infinity,
  });
  const wasRead = useRef(false);
  useEffect(() => {
    if (!data) return;
    void storeUser(data);
    // Only at the start: a code made later may be on screen at that moment.
    if (!wasRead.current && !data.recoveryCodeConfirmed) void offerNewRecoveryCode();
    wasRead.current = true;
  }, [data]);
}

/** Makes a request that answers the changed account, and shows that everywhere. */
export function useAccountChange() {
  const { sync } = useAccount();
  const api = useCarefulApi();
  return async (request: (api: FundbookApi) => Promise<User>) => {
    const user = await request(api);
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
      title: t('Sign out with {count, plural, one {# unsent change} other {# unsent changes}}?', {
        count: unsent,
      }),
      message: t(
        'Unsent changes stay on this device, and are sent the next time this account signs in here.',
      ),
      action: t('Sign out'),
    };
    if (unsent > 0 && !(await ask(question))) return;
    await signOut();
  });
}
