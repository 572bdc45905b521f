import { everyPage, type FundbookApi, type RequestOf } from '@fundbook/api-client';
import { linkRoutes, type Link, type Route } from '@fundbook/shared';
import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useAccount } from '@/context/account';
import { useSession } from '@/context/session';
import { useIsInView } from '@/hooks/screen/layout';
import { changedByEvents, fundKey } from '@/lib/sync/queries';
import { useFundChange } from './funds';

/** A page's HTML. It is made again when the fund changes, and is not kept. */
export function usePage<R extends Route & { produces: string[] }>(
  fundId: string,
  route: R,
  request: RequestOf<R>,
  isNeeded = true,
) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: fundKey(fundId, 'page', route.path, request),
    queryFn: async () => new TextDecoder().decode(await api.download(route, request)),
    enabled: useIsInView() && isNeeded,
    gcTime: 0,
  });
}

export type PageRead = ReturnType<typeof usePage>;

/** For the owner alone. Links are never stored on the device. */
export function useLinks(fundId: string) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: fundKey(fundId, 'links'),
    meta: changedByEvents(/^(link|people|person)_/),
    queryFn: () => everyPage((query) => api.call(linkRoutes.list, { params: { id: fundId }, query })),
  });
}

export function useLinkAddress(): (link: Link) => string {
  const origin = useSession((session) => session.origin);
  return ({ path }) => origin + path;
}

/** Answers the function that gives a person's link, made if they have none, or a new one to the fund's summary. */
export function useLinkMaker(fundId: string): (personId?: string) => Promise<Link> {
  const changeFund = useFundChange();
  const params = { id: fundId };
  return (personId) =>
    changeFund(fundId, async ({ call }: FundbookApi) => {
      const [own] = personId ? (await call(linkRoutes.list, { params, query: { personId } })).items : [];
      return (
        own ??
        call(linkRoutes.create, {
          params,
          body: { personId, timeZone: getCalendars()[0].timeZone ?? undefined },
        })
      );
    });
}
