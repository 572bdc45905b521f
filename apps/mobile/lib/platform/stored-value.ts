import AsyncStorage from '@react-native-async-storage/async-storage';

/** A small JSON value that outlasts the app. */
export function storedValue<T>(name: string) {
  const key = `fundbook.${name}`;
  return {
    load: async (): Promise<T | null> => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
    save: (value: T) => AsyncStorage.setItem(key, JSON.stringify(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}

/** The id of the fund that a user last recorded in, on this device. */
export const lastFundOf = (userId: string) => storedValue<string>(`last-fund.${userId}`);
