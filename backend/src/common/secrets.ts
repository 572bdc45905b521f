import { createHash, randomInt } from 'node:crypto';

/** No 0, O, 1, I or L, which people mistake for each other. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
}

/** For secrets that are long and random, where a slow hash adds nothing. */
export const fingerprint = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');
