import type { PageRequest } from '@fundbook/api-client';
import type { Page } from '@fundbook/shared';
import { useInfiniteQuery, type QueryKey, type QueryMeta } from '@tanstack/react-query';

/** A list that is read a page at a time. `data` is all the items so far. Show it with PagedList. */
export function usePaged<T>(
  queryKey: QueryKey,
  read: (page: PageRequest) => Promise<Page<T>>,
  options: { enabled?: boolean; meta?: QueryMeta } = {},
) {
  return useInfiniteQuery({
    queryKey,
    ...options,
    queryFn: ({ pageParam }) => read({ cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
