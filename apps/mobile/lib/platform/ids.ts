import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** From random bytes, because a browser has `randomUUID` only over HTTPS. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
