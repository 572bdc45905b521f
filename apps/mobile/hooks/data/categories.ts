import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account';

/** All of a fund's categories. Kept for offline. */
export function useFundCategories(fundId: string) {
  return useQuery(useAccount().sync.queries.categories(fundId));
}
