import Constants from 'expo-constants';

/** A phone can keep its books on any server. */
export const CAN_CHOOSE_SERVER: boolean = true;

/** The address given to the build or, under Expo's dev server, the same computer. Otherwise Sign-in asks. */
export function defaultServerOrigin(): string {
  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  const devOrigin = devHost ? `http://${devHost}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8000}` : '';
  return process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || devOrigin;
}
