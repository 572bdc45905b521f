import { useEffect, useEffectEvent } from 'react';
import { askBeforeUnload, interceptBrowserBack } from '@/lib/platform/browser-exits';

/** Gives a browser's Back button the meaning that a phone's has. */
export function useBrowserBack(onBack: () => void, isActive = true): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => (isActive ? interceptBrowserBack(() => handle()) : undefined), [isActive]);
}

/** Has a browser ask before it reloads or closes the page. */
export function useUnloadGuard(isActive: boolean): void {
  useEffect(() => (isActive ? askBeforeUnload() : undefined), [isActive]);
}
