import { create } from 'zustand';

/** The currency that the user chose on the Dashboard, if they have. */
const useChosenCurrency = create<string | null>(() => null);

export const chooseCurrency = (currency: string) => useChosenCurrency.setState(currency, true);

/** The one of the Dashboard's currencies that it shows. */
export function useShownCurrency<T extends { currency: string }>(currencies: T[] = []): T | undefined {
  const chosen = useChosenCurrency();
  return currencies.find(({ currency }) => currency === chosen) ?? currencies[0];
}
