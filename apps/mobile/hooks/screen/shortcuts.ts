import { useEffect, useEffectEvent } from 'react';
import { onShortcut, type Shortcut } from '@/lib/platform/keys';

export function useShortcut(shortcut: Shortcut, run: (() => unknown) | undefined, isActive = true): void {
  const handle = useEffectEvent(() => void run?.());
  const listens = isActive && run !== undefined;
  useEffect(() => (listens ? onShortcut(shortcut, () => handle()) : undefined), [shortcut, listens]);
}
