import { getPendingResultAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import * as z from 'zod';
import { dropPickerCopies } from './photo-copies';
import type { Photo } from './photos';
import { storedValue } from './stored-value';

/** The screen that waits for the picker, and its user. */
const pickingScreenSchema = z.object({ userId: z.string(), address: z.string() });
export type PickingScreen = z.infer<typeof pickingScreenSchema>;

const waitingScreen = storedValue('picking-screen', pickingScreenSchema);

/** Android may end the app while the camera or the gallery covers it, so it first notes where to come back to. */
export async function withWayBack<T>(screen: PickingScreen, pick: () => Promise<T>): Promise<T> {
  if (Platform.OS !== 'android') return pick();
  await waitingScreen.save(screen);
  try {
    return await pick();
  } finally {
    await waitingScreen.clear();
  }
}

export interface RecoveredPick {
  address: string;
  photos: Photo[];
}

/** At start: what this user picked while the app was gone. All else that the picker left behind is deleted. */
export async function recoverPick(userId: string): Promise<RecoveredPick | null> {
  const [screen, result] = await Promise.all([waitingScreen.load(), getPendingResultAsync()]);
  await waitingScreen.clear();
  const photos = (screen?.userId === userId && result && 'assets' in result && result.assets) || [];
  dropPickerCopies({ except: photos.map(({ uri }) => uri) });
  return screen && photos.length > 0 ? { address: screen.address, photos } : null;
}
