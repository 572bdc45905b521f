import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

/** A small JSON value that outlasts the app. One that does not fit its schema reads as absent. */
export function storedValue<T>(name: string, schema: z.ZodType<T>) {
  const key = `fundbook.${name}`;
  return {
    async load(): Promise<T | null> {
      const json = await AsyncStorage.getItem(key);
      try {
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },
    save: (value: T) => AsyncStorage.setItem(key, JSON.stringify(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}

/** The id of the fund that a user last recorded in, on this device. */
export const lastFundOf = (userId: string) => storedValue(`last-fund.${userId}`, z.string());
