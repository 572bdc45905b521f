import type { FundbookApi } from '@fundbook/api-client';
import { listingRoutes, type ListingFilter } from '@fundbook/shared';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import { jpegUri } from '@/lib/platform/jpeg-uri';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import { useReadOnReturn } from '@/hooks/screen/focus';
import { usePaged } from './paged';

const LISTINGS_KEY = ['listings'] as const;

export function useListings(filter: ListingFilter) {
  const { api } = useAccount().sync;
  useReadOnReturn(LISTINGS_KEY);
  return usePaged([...LISTINGS_KEY, 'list', filter], (page) =>
    api.call(listingRoutes.list, { query: { ...filter, ...page } }),
  );
}

export function useListing(id: string | undefined) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: [...LISTINGS_KEY, 'one', id],
    queryFn: id ? () => api.call(listingRoutes.read, { params: { id } }) : skipToken,
  });
}

export function useListingImage(listingId: string, imageKey: string) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: ['listing-image', imageKey],
    queryFn: async () => jpegUri(await api.download(listingRoutes.image, { params: { id: listingId } })),
    // A new image has a new key, and an image is too large to hold for long.
    staleTime: 'static',
    gcTime: 60_000,
  });
}

/** Resolves when every open list shows the change. A request that fails may have made part of it. */
export function useListingChange() {
  const { refresher } = useAccount().sync;
  const api = useCarefulApi();
  return <T>(request: (api: FundbookApi) => Promise<T>): Promise<T> =>
    request(api).finally(() => refresher.refresh({ queryKey: LISTINGS_KEY }, { atOnce: true }));
}
