import { useNavigation } from 'expo-router';
import { CommonActions, useRoute } from 'expo-router/react-navigation';
import { useMemo } from 'react';
import type * as z from 'zod';

/** Reads what it can of an address, which anyone may have typed. */
function validPart<State>(schema: z.ZodType<State>, params: [string, unknown][]): State {
  const { success, data, error } = schema.safeParse(Object.fromEntries(params));
  if (success) return data;
  const valid = params.filter(([name]) => !error.issues.some(({ path }) => path[0] === name));
  return valid.length < params.length ? validPart(schema, valid) : schema.parse({});
}

/** The values as an address holds them. An undefined one is taken out of it. */
export const asParams = (state: object) =>
  Object.fromEntries(Object.entries(state).map(([name, value]) => [name, value ? String(value) : undefined]));

/** State that lives in this screen's address, so that it survives a reload and can be linked to. */
export function useAddressState<State extends object>(schema: z.ZodType<State>) {
  // `useLocalSearchParams` would decode a typed "%" a second time.
  const { params } = useRoute();
  const navigation = useNavigation();
  const state = useMemo(
    () =>
      validPart(
        schema,
        Object.entries(params ?? {}).filter(([, value]) => value),
      ),
    [schema, params],
  );
  const change = (changes: Partial<State>) => navigation.dispatch(CommonActions.setParams(asParams(changes)));
  return [state, change] as const;
}
