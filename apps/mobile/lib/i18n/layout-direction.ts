import { isRightToLeft } from '@fundbook/shared';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import * as z from 'zod';
import { storedValue } from '../platform/stored-value';

const restartedFor = storedValue('restarted-for', z.object({ isMirrored: z.boolean() }));

/** A phone takes its direction when the app starts, so a change of direction starts it again. */
export async function followLanguageDirection(): Promise<void> {
  const isMirrored = isRightToLeft();
  I18nManager.allowRTL(isMirrored);
  I18nManager.forceRTL(isMirrored);
  if (I18nManager.isRTL === isMirrored) return restartedFor.clear();
  // Expo Go puts the direction back at each start, and would start again for ever.
  if ((await restartedFor.load())?.isMirrored === isMirrored) return;
  await restartedFor.save({ isMirrored });
  await reloadAppAsync();
}

/** For `textAlign`, whose sides React Native swaps by itself in a mirrored layout. */
export const sideOf = (edge: 'start' | 'end'): 'left' | 'right' => (edge === 'start' ? 'left' : 'right');
