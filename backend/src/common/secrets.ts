import { createHash, randomBytes } from 'node:crypto';

/** No 0, O, 1, I or L, which people mistake for each other. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Spells 32 random bytes as a code of up to 40 characters. */
export function codeFrom(bytes: Buffer, length: number): string {
  const number = BigInt(`0x${bytes.toString('hex')}`);
  const base = BigInt(CODE_ALPHABET.length);
  const letterAt = (place: number) => CODE_ALPHABET.charAt(Number((number / base ** BigInt(place)) % base));
  return Array.from({ length }, (_, place) => letterAt(place)).join('');
}

export const randomCode = (length: number) => codeFrom(randomBytes(32), length);

/** For secrets that are long and random, where a slow hash adds nothing. */
export const fingerprint = (secret: string | Buffer): string =>
  createHash('sha256').update(secret).digest('base64url');
