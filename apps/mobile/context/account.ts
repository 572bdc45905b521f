import { createContext, use } from 'react';
import type { Account } from './session';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in user and their data, on any screen that needs a sign-in. */
export function useAccount(): Account {
  const account = use(AccountContext);
  // eslint-disable-next-line lingui/no-unlocalized-strings -- never shown
  if (!account) throw new Error('This screen needs a signed-in user');
  return account;
}
