import { Stack, router } from 'expo-router';
import { useEffect } from 'react';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { takeHeldInvite } from '@/context/invite-link';
import { useAccountUpdates } from '@/hooks/account';
import { useDashboardUpdates } from '@/hooks/funds';

export const unstable_settings = { anchor: '(tabs)' };

function Screens() {
  useAccountUpdates();
  useDashboardUpdates();
  useEffect(() => {
    void takeHeldInvite().then((code) => code && router.navigate(`/join/${code}`));
  }, []);
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function SignedIn() {
  return (
    <AccountProvider>
      <Screens />
    </AccountProvider>
  );
}
