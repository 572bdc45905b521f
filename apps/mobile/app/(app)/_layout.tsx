import { Stack, router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { Panes } from '@/components/shell/Panes';
import { takeHeldInvite } from '@/context/invite-link';
import { useAccountUpdates } from '@/hooks/data/account';
import { useDashboard } from '@/hooks/data/funds';
import { useDraftReminder } from '@/hooks/data/drafts';
import { useReturnToPicking } from '@/hooks/screen/photo-recovery';
import { loadRarerScreens, useRarerScreens } from '@/rarer-screens';
import { LatePartsContext } from '@/components/ledger/late-parts';

export const unstable_settings = { anchor: '(tabs)' };

/** Once the figures show, so that the other screens open at once, and offline. */
function RarerScreensLoader() {
  const hasFigures = useDashboard().data !== undefined;
  useEffect(() => {
    if (hasFigures) requestAnimationFrame(loadRarerScreens);
  }, [hasFigures]);
  return null;
}

function LatePartsProvider({ children }: { children: ReactNode }) {
  return <LatePartsContext value={useRarerScreens()}>{children}</LatePartsContext>;
}

function Screens() {
  useAccountUpdates();
  useReturnToPicking();
  useDraftReminder();
  useEffect(() => {
    void takeHeldInvite().then((code) => code && router.navigate(`/join/${code}`));
  }, []);
  return (
    <Stack screenOptions={{ headerShown: false }} layout={(stack) => <Panes {...stack} />}>
      <Stack.Screen name="(tabs)" />
      {/* Beside an open panel, another row or a second Add entry must not pile up more of them. */}
      <Stack.Screen name="fund/[id]/entry/[entryId]/index" dangerouslySingular={(name) => name} />
      <Stack.Screen name="entry/new" dangerouslySingular={(_name, { fund }) => String(fund)} />
    </Stack>
  );
}

export default function SignedIn() {
  return (
    <AccountProvider>
      <LatePartsProvider>
        <Screens />
      </LatePartsProvider>
      <RarerScreensLoader />
    </AccountProvider>
  );
}
