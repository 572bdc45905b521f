import { serverRoutes, type Health } from '@fundbook/shared';
import { useEffect, useState } from 'react';
import { authApi, useSession } from '@/context/session';

/** What the chosen server says of itself, once it has answered. */
export function useServerHealth(): Health | undefined {
  const origin = useSession((session) => session.origin);
  const [answer, setAnswer] = useState<{ origin: string; health: Health }>();
  useEffect(() => {
    if (!origin) return;
    authApi(origin)
      .call(serverRoutes.health, {})
      .then((health) => setAnswer({ origin, health }))
      .catch(() => {});
  }, [origin]);
  return answer?.origin === origin ? answer?.health : undefined;
}
