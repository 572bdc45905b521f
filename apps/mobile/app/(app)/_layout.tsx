import { Stack, router } from 'expo-router';
import { useEffect } from 'react';
import { SelectionBarContext } from '@/components/ledger/selection';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { Panes } from '@/components/shell/Panes';
import { takeHeldInvite } from '@/context/invite-link';
import { useAccountUpdates } from '@/hooks/data/account';
import { useDashboard } from '@/hooks/data/funds';
import { useDraftReminder } from '@/hooks/data/drafts';
import { useReturnToPicking } from '@/hooks/screen/photo-recovery';
import { loadRarerScreens, rarer } from '@/rarer-screens';

export const unstable_settings = { anchor: '(tabs)' };

const SelectionBar = rarer((screens) => screens.SelectionBar, null);

/** Once the figures show, so that the other screens open at once, and offline. */
function RarerScreensLoader() {
  const hasFigures = useDashboard().data !== undefined;
  useEffect(() => {
    if (hasFigures) requestAnimationFrame(loadRarerScreens);
  }, [hasFigures]);
  return null;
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
      <SelectionBarContext value={SelectionBar}>
        <Screens />
      </SelectionBarContext>
      <RarerScreensLoader />
    </AccountProvider>
  );
}
