import { createCarefulApi } from '@fundbook/api-client';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { authApi, useSession } from '@/context/session';
import { newId } from '@/lib/platform/ids';

/** What a screen makes its changes through: each has a key, and a lost reply is asked for again. */
export function useCarefulApi() {
  const { api } = useAccount().sync;
  return useMemo(() => createCarefulApi(api, { newKey: newId }), [api]);
}

/** The same before sign-in. */
export function useCarefulAuthApi() {
  const origin = useSession((session) => session.origin);
  return useMemo(() => createCarefulApi(authApi(origin), { newKey: newId }), [origin]);
}
