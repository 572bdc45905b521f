import { t } from '@fundbook/shared';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useAccount } from '@/context/account';
import { toast } from '@/context/toasts';
import { recoverPick, type PickingScreen, type RecoveredPick } from '@/lib/platform/photo-recovery';
import type { Photo } from '@/lib/platform/photos';
import { isInApp, useAddress } from './address';

const useRecoveredPick = create<RecoveredPick | null>(() => null);

/** At start: reopens the screen whose photo arrived after Android had ended the app. */
export function useReturnToPicking(): void {
  const userId = useAccount().user.id;
  useEffect(() => {
    recoverPick(userId).then(
      (pick) => {
        useRecoveredPick.setState(pick, true);
        if (pick && isInApp(pick.address)) router.navigate(pick.address);
      },
      () => toast(t('The photo was lost when the system closed Fundbook. Please add it again.')),
    );
  }, [userId]);
}

/** Answers the way back to this screen, and hands it any photos that it was reopened for. */
export function usePickingScreen(onRecovered: (photos: Photo[]) => unknown): PickingScreen {
  const path = usePathname();
  const pick = useRecoveredPick();
  const take = useEffectEvent(onRecovered);
  useEffect(() => {
    if (!pick?.address.startsWith(`${path}?`)) return;
    useRecoveredPick.setState(null, true);
    take(pick.photos);
  }, [pick, path]);
  return { userId: useAccount().user.id, address: useAddress() };
}
