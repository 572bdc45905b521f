import type { FundbookApi } from '@fundbook/api-client';
import type { ListingFilter } from '@fundbook/shared';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import { jpegUri } from '@/lib/jpeg-uri';
import { useReadOnReturn } from './focus';
import { usePaged } from './paged';

const LISTINGS_KEY = ['listings'] as const;

export function useListings(filter: ListingFilter) {
  const { api } = useAccount().sync;
  useReadOnReturn(LISTINGS_KEY);
  return usePaged([...LISTINGS_KEY, 'list', filter], (page) => api.listings.list({ ...filter, ...page }));
}

export function useListing(id: string | undefined) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: [...LISTINGS_KEY, 'one', id],
    queryFn: id ? () => api.listings.read(id) : skipToken,
  });
}

export function useListingImage(listingId: string, imageKey: string) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: ['listing-image', imageKey],
    queryFn: async () => jpegUri(await api.listings.image(listingId)),
    // A new image has a new key, and an image is too large to hold for long.
    staleTime: 'static',
    gcTime: 60_000,
  });
}

/** Resolves when every open list shows the change. A request that fails may have made part of it. */
export function useListingChange() {
  const { api, refresher } = useAccount().sync;
  return <T>(request: (listings: FundbookApi['listings']) => Promise<T>): Promise<T> =>
    request(api.listings).finally(() => refresher.refresh({ queryKey: LISTINGS_KEY }, { atOnce: true }));
}
