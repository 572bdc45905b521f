import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AccountContext } from '@/context/account';
import { useSession } from '@/context/session';

export function AccountProvider({ children }: { children: ReactNode }) {
  const current = useSession((session) => session.account);
  // Screens render once more while they are being taken down at sign-out.
  const [first] = useState(current);
  const account = current ?? first;
  if (!account) return null;
  return (
    <AccountContext key={account.user.id} value={account}>
      <QueryClientProvider client={account.sync.client}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
