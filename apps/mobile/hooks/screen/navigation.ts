import { t } from '@fundbook/shared';
import { router, useIsFocused, useLocalSearchParams, useNavigation, type Href } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { ask } from '@/context/questions';
import { useSession } from '@/context/session';
import { useBrowserBack, useUnloadGuard } from './browser-exits';

/** A screen opened by a link has nothing behind it. */
export function goBack(otherwise: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

/** The `[id]` in this screen's address. */
export const useRouteId = () => useLocalSearchParams<{ id: string }>().id;

export const askToDiscard = () =>
  ask({
    title: t('Discard what you typed?'),
    message: t('It has not been saved.'),
    action: t('Discard'),
    cancel: t('Keep editing'),
    isDestructive: true,
  });

/**
 * Asks before typed input is thrown away, by any way back. Answers a function that runs a navigation
 * without the question, for after a save.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  onDiscard?: () => void,
): (leave: () => void) => void {
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const isFocused = useIsFocused();
  useBrowserBack(() => goBack(), hasUnsavedInput && isFocused);
  useUnloadGuard(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isAllowed.current && useSession.getState().account) {
      if (!(await askToDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return (leave) => {
    isAllowed.current = true;
    leave();
  };
}
