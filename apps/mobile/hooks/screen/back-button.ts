import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useBrowserBack } from './browser-exits';

/** Has Back, Android's or a browser's, do this in place of leaving the screen. */
export function useBackButton(onBack: () => void, isActive: boolean): void {
  useBrowserBack(onBack, isActive);
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => handle()).remove;
  }, [isActive]);
}
