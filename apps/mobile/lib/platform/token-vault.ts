import type { Tokens } from '@fundbook/api-client';
import { keychain } from './keychain';

const KEY = 'fundbook.tokens';

export const tokenVault = {
  usesCookie: false,
  async load(): Promise<Tokens> {
    const stored = await keychain.get(KEY);
    return stored ? JSON.parse(stored) : { accessToken: null, refreshToken: null };
  },
  save: ({ accessToken, refreshToken }: Tokens) =>
    keychain.set(KEY, JSON.stringify({ accessToken, refreshToken })),
  clear: () => keychain.remove(KEY),
};
