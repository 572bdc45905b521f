import type { tokenVault as phoneVault } from './token-vault';

/** A browser stores no token where a script could read it: the refresh token is an HttpOnly cookie. */
export const tokenVault: typeof phoneVault = {
  usesCookie: true,
  load: async () => ({ accessToken: null, refreshToken: null }),
  save: async () => {},
  clear: async () => {},
};
