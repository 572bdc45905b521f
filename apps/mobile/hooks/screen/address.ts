import { useLocalSearchParams, usePathname, useSegments, type Href } from 'expo-router';

export const isInApp = (address: string): address is Extract<Href, string> => /^\/\w/.test(address);

/** The address that reopens this screen, for as long as it is the one on top. */
export function useAddress(): string {
  const segments: string[] = useSegments();
  const query = Object.entries(useLocalSearchParams<Record<string, string>>()).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  return `${usePathname()}?${new URLSearchParams(query.sort())}`;
}
