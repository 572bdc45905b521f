import { router } from 'expo-router';
import { useShownCurrency } from '@/context/shown-currency';
import { useDashboard } from './funds';
import { useLastFund, writableFunds } from './last-fund';

const openForm = (fund: string | undefined) => router.push({ pathname: '/entry/new', params: { fund } });

/**
 * Opens the Entry form in this fund, or else in the last-used fund of the currency that the Dashboard shows.
 * Undefined where the user may not write.
 */
export function useAddEntry(fundId?: string): (() => unknown) | undefined {
  const { data } = useDashboard();
  const shown = useShownCurrency(data?.currencies);
  const lastFund = useLastFund();
  const writable = writableFunds(data?.funds ?? []);
  if (fundId) return writable.some(({ id }) => id === fundId) ? () => openForm(fundId) : undefined;
  if (writable.length === 0) return undefined;
  const inShown = writable.filter(({ currency }) => currency === shown?.currency);
  return async () => openForm((await lastFund.among(inShown.length > 0 ? inShown : writable))?.id);
}
