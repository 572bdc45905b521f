import { viewCategories } from '@/lib/sync/parts-view';
import { useFromFund } from './fund-view';

/** All of a fund's categories. */
export const useFundCategories = (fundId: string) => useFromFund(fundId, viewCategories);
