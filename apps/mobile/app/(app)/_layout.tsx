import { Stack, router, type NativeStackNavigationOptions } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { takeHeldInvite } from '@/context/invite-link';
import { useAccountUpdates } from '@/hooks/data/account';
import { useDraftReminder } from '@/hooks/data/drafts';
import { useReturnToPicking } from '@/hooks/screen/photo-recovery';

export const unstable_settings = { anchor: '(tabs)' };

/** A browser would otherwise hide the ledger behind the Entry form, and lay it all out again at Save. */
function optionsFor({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  const keepsLayout = Platform.OS === 'web' && route.name === 'entry/new';
  return { headerShown: false, ...(keepsLayout && { presentation: 'transparentModal' }) };
}

function Screens() {
  useAccountUpdates();
  useReturnToPicking();
  useDraftReminder();
  useEffect(() => {
    void takeHeldInvite().then((code) => code && router.navigate(`/join/${code}`));
  }, []);
  return <Stack screenOptions={optionsFor} />;
}

export default function SignedIn() {
  return (
    <AccountProvider>
      <Screens />
    </AccountProvider>
  );
}
